import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { radii, spacing } from "@/constants/theme";
import { useIsMotionReduced } from "@/hooks/useAccessibility";
import { useTheme } from "@/hooks/useTheme";

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: keyof typeof radii };

/** One placeholder block. Compose blocks in the final layout, inside a `SkeletonGroup`. */
export function Skeleton({ width = "100%", height = 16, radius = "md" }: SkeletonProps) {
  const backgroundColor = useTheme().colors.skeleton;
  return <View style={{ width, height, borderRadius: radii[radius], backgroundColor }} />;
}

const PULSE_DURATION_MS = 700;

/** Pulses the skeletons inside it, and presents them to a screen reader as one "Loading". */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.set(isMotionReduced ? 1 : withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={[styles.group, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
