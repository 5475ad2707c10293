import Fuse from "fuse.js";

const FUSE_OPTIONS = { keys: ["name"], threshold: 0.3, ignoreLocation: true, ignoreDiacritics: true };
// Above this, a fuzzy search of every name delays each keystroke on a phone.
const MAX_ALWAYS_FUZZY_COUNT = 1000;

/**
 * Returns a function that lists the campaigns that match a pattern. In a long list, the fuzzy search runs only if no
 * name contains every word of the pattern.
 */
export function createCampaignSearch<Item extends { name: string }>(campaigns: Item[]): (pattern: string) => Item[] {
  let fuzzyIndex: Fuse<Item> | undefined;

  function searchFuzzily(pattern: string): Item[] {
    fuzzyIndex ??= new Fuse(campaigns, FUSE_OPTIONS);
    return fuzzyIndex.search(pattern).map(({ item }) => item);
  }

  if (campaigns.length <= MAX_ALWAYS_FUZZY_COUNT) return searchFuzzily;

  const foldedNames = campaigns.map(({ name }) => foldText(name));
  return (pattern) => {
    const words = foldText(pattern).split(/\s+/);
    const matches = campaigns.filter((_, index) => words.every((word) => foldedNames[index].includes(word)));
    return matches.length > 0 ? matches : searchFuzzily(pattern);
  };
}

/** Removes letter case and Latin accents. */
function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
