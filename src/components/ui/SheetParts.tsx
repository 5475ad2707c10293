// These replace the library's default parts, which have untranslated screen-reader labels.
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { createContext, type PropsWithChildren } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { Extrapolation, FadeOut, interpolate, useAnimatedStyle } from "react-native-reanimated";

import { radii, spacing } from "@/constants/theme";
import { useIsMotionReduced } from "@/hooks/useAccessibility";
import { createThemedStyles } from "@/hooks/useTheme";

const EXIT_DURATION_MS = 180;

/** True inside a `Sheet`, where text inputs must report their focus to the sheet. */
export const SheetContext = createContext(false);

/** Fades the sheet out when it unmounts. */
export function SheetContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Animated.View exiting={isMotionReduced ? undefined : FadeOut.duration(EXIT_DURATION_MS)} style={styles.container}>
      {children}
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function SheetBackdrop({ animatedIndex, style, onPress }: BottomSheetBackdropProps & { onPress: () => void }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));
  return (
    <Animated.View aria-hidden style={[style, fadeStyle]}>
      <Pressable accessible={false} onPress={() => onPress()} style={styles.backdrop} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  background: {
    borderTopStartRadius: radii.hero,
    borderTopEndRadius: radii.hero,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 42,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
