import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { radii, shadows, spacing } from "@/constants/theme";
import { useIsMotionReduced } from "@/hooks/useAccessibility";

import { Notice } from "./Notice";

type ToastTone = "success" | "info" | "warning" | "danger";

type ToastContent = { tone?: ToastTone; title: string; message?: string };

const TOAST_DURATIONS_MS: Record<ToastTone, number> = {
  success: 3500,
  info: 3500,
  warning: 5000,
  danger: 5000,
};

export function showToast({ tone = "success", title, message }: ToastContent): void {
  Toast.show({ type: tone, text1: title, text2: message, visibilityTime: TOAST_DURATIONS_MS[tone] });
}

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
