import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { radii } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";

export type SelectionRole = "radio" | "checkbox";

/** The circle or box of a selectable control. The control carries the role and the state. */
export function SelectionMark({ role, isSelected }: { role: SelectionRole; isSelected: boolean }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.mark, styles[role], isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={15} color={tones.primary.onSolid} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: radii.sm },
  selected: { borderColor: tones.primary.solid, backgroundColor: tones.primary.solid },
}));
