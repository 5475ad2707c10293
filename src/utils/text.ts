import { isolateText, markDirection } from "@/locales/formatting";
import { getLanguage, i18n } from "@/locales/i18n";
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

/** Join the texts of a control into one accessible name, omitting the absent ones. */
export function joinLabels(...labels: OptionalText[]): string {
  return labels.filter(Boolean).join(", ");
}

/** Returns the name to show for user. The API sends an empty name for a deleted user. */
export const getUserName = (user: { name: string }): string => user.name || i18n.t("user.deletedUser");
