import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Have the screen reader speak `message` whenever it changes. iOS has no live regions, and Text ignores aria-live. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    // Without queue, VoiceOver speaks only the last of a form's errors.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
