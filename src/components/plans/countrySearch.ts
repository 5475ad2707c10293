import type { Country } from "@/services/plans";
import { filterByName } from "@/utils/search";

// Short names in the app's languages that are not part of a country's full name, in upper case without punctuation.
const ALIASES_BY_CODE: Record<string, string[]> = {
  AE: ["UAE", "EAU", "VAE", "UEA"],
  GB: ["UK", "BRITAIN", "GREATBRITAIN", "ENGLAND", "SCOTLAND", "WALES"],
  NL: ["HOLLAND"],
  SA: ["KSA"],
  US: ["USA", "AMERICA", "EEUU", "EUA"],
};

/** A country whose code or short name is searchText comes before the countries with a similar name. */
export function filterCountries(countries: Country[], searchText: string): Country[] {
  const alias = searchText.replace(/[.\s]/g, "").toUpperCase();
  const exactMatches = countries.filter(({ code }) => code === alias || ALIASES_BY_CODE[code]?.includes(alias));
  return [...new Set([...exactMatches, ...filterByName(countries, searchText)])];
}
