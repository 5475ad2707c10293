import { useSyncExternalStore } from "react";

let locales = [{ languageTag: "en-US" }];
const listeners = new Set<() => void>();

function subscribeToLocales(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const getLocales = () => locales;
export const useLocales = () => useSyncExternalStore(subscribeToLocales, getLocales);

/** Sets the device's preferred languages, in order. */
export function setDeviceLanguages(...languageTags: string[]): void {
  locales = languageTags.map((languageTag) => ({ languageTag }));
  listeners.forEach((listener) => listener());
}
