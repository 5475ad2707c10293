import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { useIsRtl } from "@/hooks/useDisplay";
import { useTheme } from "@/hooks/useTheme";

export type IconComponent = LucideIcon;

type IconProps = {
  icon: IconComponent;
  size?: number;
  color?: string;
  /** Mirror the icon in right-to-left languages, for chevrons and arrows. */
  isDirectional?: boolean;
};

/** A decorative icon. The surrounding control or text carries the accessible name. */
export function Icon({ icon: Glyph, size = 18, color, isDirectional }: IconProps) {
  const { colors } = useTheme();
  const isRtl = useIsRtl();
  return (
    <View aria-hidden style={isDirectional && isRtl && styles.mirrored}>
      <Glyph size={size} color={color ?? colors.textSecondary} strokeWidth={2.2} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
