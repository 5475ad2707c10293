import { filterCountries } from "@/components/plans/countrySearch";

const NAMES_BY_CODE = { UA: "Ukraine", AE: "United Arab Emirates", GB: "United Kingdom", US: "United States" };
const COUNTRIES = Object.entries(NAMES_BY_CODE).map(([code, name]) => ({ code, name, requiresDisclosure: false }));

test.each([
  ["USA", "US"],
  ["u.s.", "US"],
  ["UAE", "AE"],
  ["uk ", "GB"],
  ["ukr", "UA"],
])("the first match for %s is %s", (searchText, expectedCode) => {
  expect(filterCountries(COUNTRIES, searchText)[0].code).toBe(expectedCode);
});
