import type { Locale } from "date-fns";
import { enUS } from "date-fns/locale/en-US";

import { i18n } from "@/locales/i18n";

const DATE_LOCALES: Partial<Record<string, Locale>> = { en: enUS };

/** Returns the date-fns locale of the active language. */
export function getDateLocale(): Locale {
  return DATE_LOCALES[i18n.language] ?? enUS;
}
