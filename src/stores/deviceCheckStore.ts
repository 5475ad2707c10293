import { create } from "zustand";

export const useDeviceCheckStore = create(() => ({ isPromptOpen: false }));
