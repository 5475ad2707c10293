import type { TextDirection } from "@/locales/languages";

/** On a phone, textAlign="left" means the start edge. react-native-web does not swap it. */
const TEXT_ALIGNMENT_RULE = '[dir="rtl"] [style*="text-align: left"] { text-align: right !important; }';

/** The browser's stand-in for I18nManager, which does nothing in react-native-web. */
export async function setDocumentDirection(direction: TextDirection): Promise<void> {
  const styleSheet = new CSSStyleSheet();
  await styleSheet.replace(TEXT_ALIGNMENT_RULE);
  document.adoptedStyleSheets = [styleSheet];
  document.documentElement.dir = direction;
}
