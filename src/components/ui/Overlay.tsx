import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-paper";

import { useAnnouncement } from "@/hooks/useAccessibility";
import { registerOverlay } from "@/stores/overlayStore";

import { AccessibilityLayer } from "./AccessibilityLayer";

/**
 * The base of sheets and dialogs: shows children above the navigator, and confines screen readers to them.
 * It is hidden while another screen, such as one that a notification opened, is in front of its own.
 */
export function Overlay({ title, children }: { title: string; children: ReactNode }) {
  const overlayId = useId();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? title : undefined);

  useEffect(() => {
    if (!isFocused) return;
    // A sheet avoids the keyboard only for its own inputs.
    Keyboard.dismiss();
    return registerOverlay(overlayId);
  }, [isFocused, overlayId]);

  if (!isFocused) return null;
  return (
    <Portal>
      <AccessibilityLayer overlayId={overlayId}>{children}</AccessibilityLayer>
    </Portal>
  );
}
