import { create } from "zustand";

/** The open sheets and dialogs. The last one is on top. */
export const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Puts overlayId on top, and returns the function that removes it. */
export function registerOverlay(overlayId: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((id) => id !== overlayId) }));
}

/** The system's biometric or passcode prompt, which covers every overlay. */
export const useDeviceCheckStore = create(() => ({ isPromptOpen: false }));
