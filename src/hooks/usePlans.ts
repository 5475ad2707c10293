import { skipToken, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { type Country, fetchCountries, fetchPlanOptions } from "@/services/plans";
import { useOrgId } from "@/stores/sessionStore";
import { formatList } from "@/utils/text";

// Each read of the options uses the ad account's request quota at Meta.
const OPTIONS_STALE_TIME_MS = 5 * 60 * 1000;
const COUNTRIES_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function usePlanOptionsQuery(adAccountId: string | undefined) {
  const orgId = useOrgId();
  return useQuery({
    queryKey: ["planOptions", orgId, adAccountId],
    queryFn: adAccountId ? () => fetchPlanOptions(adAccountId) : skipToken,
    staleTime: OPTIONS_STALE_TIME_MS,
    meta: { persist: false },
  });
}

/** The countries that a plan can target, named and sorted in the app's language. */
export function useCountriesQuery() {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ["countries", language],
    queryFn: async () => {
      const collator = new Intl.Collator(language);
      return (await fetchCountries(language)).sort((first, second) => collator.compare(first.name, second.name));
    },
    staleTime: COUNTRIES_STALE_TIME_MS,
  });
}

/** The code stands for the name until the countries are loaded. */
export function findCountryName(countries: Country[] | undefined, code: string): string {
  return countries?.find((country) => country.code === code)?.name ?? code;
}

export function useCountryNames(codes: string[]): string {
  const countries = useCountriesQuery().data;
  return formatList(codes.map((code) => findCountryName(countries, code)));
}
