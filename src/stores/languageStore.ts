import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";

import { i18n } from "@/locales/i18n";
import { type Language, LANGUAGE_CODES, matchLanguage } from "@/locales/languages";

export const LANGUAGE_STORAGE_KEY = "language";

/** With selectedLanguage=null, the app follows the device. */
export const useLanguageStore = create<{ selectedLanguage: Language | null }>(() => ({ selectedLanguage: null }));

/** Stores the selection before it takes effect, because a change of direction reloads the app. */
export async function selectLanguage(selectedLanguage: Language | null): Promise<void> {
  if (selectedLanguage) await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, selectedLanguage);
  else await AsyncStorage.removeItem(LANGUAGE_STORAGE_KEY);
  useLanguageStore.setState({ selectedLanguage });
}

/** Activates the stored selection, or the device's language if there is none or the storage fails. */
export async function restoreLanguage(reportError: (error: unknown) => void): Promise<void> {
  const storedCode = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY).catch(reportError);
  const selectedLanguage = LANGUAGE_CODES.find((code) => code === storedCode) ?? null;
  useLanguageStore.setState({ selectedLanguage });
  await i18n.changeLanguage(selectedLanguage ?? matchLanguage(getLocales()));
}
