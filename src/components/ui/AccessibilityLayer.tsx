import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOverlayStore } from "@/stores/overlayStore";

type AccessibilityLayerProps = {
  /** Omitted for the layer that holds the screens. */
  overlayId?: string;
  children: ReactNode;
};

/**
 * Hides its children from screen readers while an overlay covers them. accessibilityViewIsModal is not enough:
 * Android ignores it, and on iOS it hides only siblings, which a portal's content does not have.
 */
export function AccessibilityLayer({ overlayId, children }: AccessibilityLayerProps) {
  const isCovered = useOverlayStore(({ overlayIds }) => overlayIds.at(-1) !== overlayId);
  return (
    <View
      // Without it, the props below would change the native hierarchy, and a focused input would lose its focus.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: "box-none" } });
