import * as Haptics from "expo-haptics";

import type { HapticKind } from "./DeviceServices";

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(kind: HapticKind): void {
  void (kind === "selection" ? Haptics.selectionAsync() : Haptics.notificationAsync(FEEDBACK_TYPES[kind]));
}
