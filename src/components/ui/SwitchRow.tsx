import { Switch } from "react-native-paper";

import type { Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { IconComponent } from "./Icon";
import { ListRow } from "./ListRow";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Defaults to `tone`, which also colours the switch. */
  iconTone?: Tone;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  tone = "primary",
  iconTone = tone,
  ...rowProps
}: SwitchRowProps) {
  const { tones } = useTheme();
  return (
    <ListRow
      {...rowProps}
      tone={iconTone}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          color={tones[tone].solid}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={12}
        />
      }
    />
  );
}
