export interface Catalog {
  [key: string]: string | Catalog;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

/** Returns each text by its dotted key. */
function flattenCatalog(catalog: Catalog, prefix = ""): Map<string, string> {
  return new Map(
    Object.entries(catalog).flatMap(([name, value]): [string, string][] =>
      typeof value === "string" ? [[prefix + name, value]] : [...flattenCatalog(value, `${prefix}${name}.`)],
    ),
  );
}

/** Returns the keys as code writes them, without plural suffixes. */
export function listBaseKeys(catalog: Catalog): string[] {
  return [...new Set([...flattenCatalog(catalog).keys()].map((key) => key.replace(PLURAL_SUFFIX, "")))];
}

/** Returns the distinct placeholders in alphabetical order, and any unpaired brace. */
const listPlaceholders = (text: string): string[] => [...new Set(text.match(/\{\{[^{}]*\}\}|[{}]/g))].sort();

interface ExpectedText {
  placeholders: string[];
  /** A form that only one count selects, such as the Arabic dual, can express the count in words. */
  isCountOptional: boolean;
}

function listExpectedTexts(english: Catalog, language: string): Map<string, ExpectedText> {
  const englishTexts = flattenCatalog(english);
  const pluralRules = new Intl.PluralRules(language);
  const expectedTexts = new Map<string, ExpectedText>();

  for (const [key, text] of englishTexts) {
    if (!PLURAL_SUFFIX.test(key)) {
      expectedTexts.set(key, { placeholders: listPlaceholders(text), isCountOptional: false });
      continue;
    }
    const baseKey = key.replace(PLURAL_SUFFIX, "");
    const placeholders = listPlaceholders(englishTexts.get(`${baseKey}_other`) ?? text);
    for (const category of pluralRules.resolvedOptions().pluralCategories) {
      const isCountOptional = SAMPLE_COUNTS.filter((count) => pluralRules.select(count) === category).length === 1;
      expectedTexts.set(`${baseKey}_${category}`, { placeholders, isCountOptional });
    }
  }
  return expectedTexts;
}

function findTextProblem(key: string, text: string | undefined, expected: ExpectedText): string | null {
  if (!text?.trim()) return `${key}: ${PLURAL_SUFFIX.test(key) ? "missing plural form" : "missing key"}`;

  const joinRequired = (placeholders: string[]) =>
    placeholders.filter((placeholder) => !(expected.isCountOptional && placeholder === "{{count}}")).join(" ");
  const actualPlaceholders = joinRequired(listPlaceholders(text));
  const expectedPlaceholders = joinRequired(expected.placeholders);
  if (actualPlaceholders === expectedPlaceholders) return null;
  return `${key}: placeholders are [${actualPlaceholders}], expected [${expectedPlaceholders}]`;
}

/** Compares catalog with the English one, under the plural rules of language. */
export function findCatalogProblems(catalog: Catalog, english: Catalog, language: string): string[] {
  const texts = flattenCatalog(catalog);
  const expectedTexts = listExpectedTexts(english, language);
  return [
    ...[...expectedTexts].flatMap(([key, expected]) => findTextProblem(key, texts.get(key), expected) ?? []),
    ...[...texts.keys()].filter((key) => !expectedTexts.has(key)).map((key) => `${key}: unexpected key`),
  ];
}
