import { useLocales } from "expo-localization";
import { useEffect, useState } from "react";

import { useDeviceServices } from "@/device/DeviceServices";
import { i18n } from "@/locales/i18n";
import { type Language, LANGUAGES, matchLanguage } from "@/locales/languages";
import { isTransportError } from "@/services/apiError";
import { patchProfile } from "@/services/profile";
import { useIsOffline } from "@/stores/connectivityStore";
import { restoreLanguage, useLanguageStore } from "@/stores/languageStore";
import { updateSessionUser, useSessionStore } from "@/stores/sessionStore";

export function useDeviceLanguage(): Language {
  return matchLanguage(useLocales());
}

export function useLanguage(): Language {
  const deviceLanguage = useDeviceLanguage();
  return useLanguageStore((state) => state.selectedLanguage) ?? deviceLanguage;
}

/** Keeps i18next and the layout direction on the current language. Returns true once text can be translated. */
export function useLanguageStartup(): boolean {
  const { reportError, setLayoutDirection } = useDeviceServices();
  const language = useLanguage();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreLanguage(reportError).then(() => setIsRestored(true));
  }, [reportError]);

  useEffect(() => {
    if (!isRestored) return;
    if (i18n.language !== language) void i18n.changeLanguage(language);
    setLayoutDirection(LANGUAGES[language].direction).catch(reportError);
  }, [isRestored, language, reportError, setLayoutDirection]);

  return isRestored;
}

/** Saves the language in the user's profile, for mail. A failed request is repeated at the next start or reconnection. */
export function useProfileLanguageSync(): void {
  const { reportError } = useDeviceServices();
  const language = useLanguage();
  const profileLanguage = useSessionStore((state) => state.user?.locale);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline || !profileLanguage || profileLanguage === language) return;
    patchProfile({ locale: language }).then(updateSessionUser, (error: unknown) => {
      if (!isTransportError(error)) reportError(error);
    });
  }, [isOffline, language, profileLanguage, reportError]);
}
