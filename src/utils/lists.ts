import { isolateText, markDirection } from "@/locales/bidi";
import { getLanguage } from "@/locales/i18n";
import { LANGUAGES } from "@/locales/languages";

type OptionalText = string | false | null | undefined;

function joinTexts(texts: OptionalText[], separator: string): string {
  const language = getLanguage();
  const isolatedTexts = texts.flatMap((text) => (text ? [isolateText(text, language)] : []));
  return markDirection(isolatedTexts.join(separator), language);
}

/** "Germany, Austria" or "ドイツ、オーストリア". Hermes has no Intl.ListFormat. */
export const formatList = (items: string[]): string => joinTexts(items, LANGUAGES[getLanguage()].listSeparator);

/** "iOS · Active now", without the absent details. */
export const joinDetails = (...details: OptionalText[]): string => joinTexts(details, " · ");
