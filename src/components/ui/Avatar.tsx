import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";

const TEXT_VARIANTS = { 24: "tab", 32: "footnoteStrong", 44: "value", 56: "subtitle" } as const;

type AvatarProps = { name: string; size?: keyof typeof TEXT_VARIANTS; isOnGradient?: boolean };

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return [initials[0], initials.slice(1).pop()].join("").toUpperCase();
}

export function Avatar({ name, size = 32, isOnGradient }: AvatarProps) {
  const { colors, tones } = useTheme();
  const backgroundColor = isOnGradient ? colors.onGradientFill : tones.primary.tint;
  const color = isOnGradient ? colors.onGradient : tones.primary.onTint;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText variant={TEXT_VARIANTS[size]} maxFontSizeMultiplier={1} style={{ color }}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
