import { create } from "zustand";

interface DeviceConfirmationState {
  /** Why the sheet is open: it is offered after sign-in, or required by a refused request. */
  reason: "offered" | "required" | null;
  onClose: ((isConfirmed: boolean) => void) | null;
}

const CLOSED_STATE: DeviceConfirmationState = { reason: null, onClose: null };

export const useDeviceConfirmationStore = create<DeviceConfirmationState>(() => CLOSED_STATE);

export function offerDeviceConfirmation(): void {
  useDeviceConfirmationStore.setState({ reason: "offered" });
}

/** Opens the sheet, and resolves to whether the user confirmed the device. An earlier caller gets false. */
export function requireDeviceConfirmation(): Promise<boolean> {
  closeDeviceConfirmation(false);
  return new Promise((resolve) => useDeviceConfirmationStore.setState({ reason: "required", onClose: resolve }));
}

export function closeDeviceConfirmation(isConfirmed: boolean): void {
  useDeviceConfirmationStore.getState().onClose?.(isConfirmed);
  useDeviceConfirmationStore.setState(CLOSED_STATE);
}
