import { StyleSheet, View } from "react-native";

import { radii, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconComponent } from "./Icon";

const ICON_SIZES = { 28: 14, 32: 16, 36: 18, 44: 20, 52: 24, 64: 30, 72: 32 } as const;

type TintedIconProps = {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
  shape?: "rounded" | "circle";
};

export function TintedIcon({ icon, tone = "primary", size = 44, shape = "rounded" }: TintedIconProps) {
  const toneColors = useTheme().tones[tone];
  const borderRadius = shape === "circle" ? radii.pill : radii.md;
  return (
    <View style={[styles.container, { width: size, height: size, borderRadius, backgroundColor: toneColors.iconFill }]}>
      <Icon icon={icon} size={ICON_SIZES[size]} color={toneColors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: "center", justifyContent: "center" } });
