import type { ReactNode } from "react";

import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinLabels } from "@/utils/text";

import type { IconComponent } from "./Icon";
import { ListRow } from "./ListRow";
import { SelectionMark, type SelectionRole } from "./SelectionMark";
import { Touchable } from "./Touchable";

type SelectableRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  role?: SelectionRole;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Shown under the subtitle, for example a badge. */
  children?: ReactNode;
  /** The text of `children`, which is added to the accessible name. */
  childrenLabel?: string;
};

export function SelectableRow({
  role = "radio",
  isSelected,
  isDisabled,
  onPress,
  childrenLabel,
  ...rowProps
}: SelectableRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={joinLabels(rowProps.title, rowProps.subtitle, childrenLabel)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <ListRow {...rowProps} trailing={<SelectionMark role={role} isSelected={isSelected} />} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.solid, backgroundColor: tones.primary.iconFill },
  disabled: { opacity: 0.5 },
}));
