import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { radii, shadows, spacing } from "@/constants/theme";
import { useIsMotionReduced } from "@/hooks/useIsMotionReduced";
import { Notice } from "./Notice";
import type { ToastTone } from "./showToast";

function renderToast(tone: ToastTone, { text1, text2, isVisible }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Notice tone={tone} title={text1} message={text2} isAnnounced={isVisible} />
    </View>
  );
}

const TOAST_CONFIG: Pick<ToastConfig, ToastTone> = {
  success: (params) => renderToast("success", params),
  info: (params) => renderToast("info", params),
  warning: (params) => renderToast("warning", params),
  danger: (params) => renderToast("danger", params),
};

const NO_ANIMATION = { type: "timing", duration: 0 } as const;

export function ToastHost() {
  const animationConfig = useIsMotionReduced() ? NO_ANIMATION : undefined;
  return (
    <Toast config={TOAST_CONFIG} animationConfig={animationConfig} topOffset={useSafeAreaInsets().top + spacing.sm} />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    borderRadius: radii.field,
    boxShadow: shadows.toast,
  },
});
