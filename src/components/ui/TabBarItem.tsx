import { LinearGradient } from "expo-linear-gradient";
import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DIAGONAL_GRADIENT, radii, shadows, spacing } from "@/constants/theme";
import { MAX_FONT_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { CountBadge } from "./CountBadge";
import { Touchable } from "./Touchable";

type TabBarItemProps = {
  label: string;
  renderIcon: NonNullable<BottomTabNavigationOptions["tabBarIcon"]>;
  badgeCount: number;
  isSelected: boolean;
  isRaised: boolean;
  onPress: () => void;
};

export function TabBarItem({ label, renderIcon, badgeCount, isSelected, isRaised, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const { colors, tones, gradients } = useTheme();
  const color = isSelected ? tones.primary.icon : colors.textSecondary;
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? t("common.labelWithCount", { label, total: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      {isRaised ? (
        <LinearGradient colors={gradients.action} {...DIAGONAL_GRADIENT} style={styles.raisedIcon}>
          {renderIcon({ focused: isSelected, color: colors.onGradient, size: 24 })}
        </LinearGradient>
      ) : (
        <View style={[styles.icon, isSelected && { backgroundColor: tones.primary.iconFill }]}>
          {renderIcon({ focused: isSelected, color, size: 22 })}
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
      )}
      <AppText
        variant="tab"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const centeredPill = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radii.pill,
} as const;

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: "center", gap: spacing.xxs, minHeight: 64 },
  icon: { ...centeredPill, width: 52, height: 30 },
  raisedIcon: { ...centeredPill, width: 54, height: 54, marginTop: -24, boxShadow: shadows.action },
  badge: { position: "absolute", top: -5, start: 31 },
  label: { maxWidth: "100%" },
});
