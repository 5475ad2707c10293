import Toast from "react-native-toast-message";

export type ToastTone = "success" | "info" | "warning" | "danger";

type ToastContent = { tone?: ToastTone; title: string; message?: string };

const DURATIONS_MS: Record<ToastTone, number> = {
  success: 3500,
  info: 3500,
  warning: 5000,
  danger: 5000,
};

export function showToast({ tone = "success", title, message }: ToastContent): void {
  Toast.show({ type: tone, text1: title, text2: message, visibilityTime: DURATIONS_MS[tone] });
}
