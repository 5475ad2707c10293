import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowDisplay(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

export function useIsRtl(): boolean {
  return useTranslation().i18n.dir() === "rtl";
}

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // iOS announces the keyboard before it moves; Android sends only the "Did" events.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardWillHide", () => setIsVisible(false)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
