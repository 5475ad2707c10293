import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type Control, type FieldPath, useForm, useWatch } from "react-hook-form";

import { useCountriesQuery, usePlanOptionsQuery } from "@/hooks/usePlans";
import type { AdAccount } from "@/services/adAccounts";
import type { PlanOptions } from "@/services/plans";

import { buildFormValues, type PlanPrefill } from "./planFormValues";
import { createPlanSchema, type PlanFormOutput, type PlanFormValues, requiresDisclosure } from "./planSchema";

export type PlanControl = Control<PlanFormValues, unknown, PlanFormOutput>;

const AD_ACCOUNT_ASSET_FIELDS = ["pageId", "instagramUserId", "pixelId"] as const;
const DISCLOSURE_FIELDS = ["dsaBeneficiary", "dsaPayor"] as const;
// A change of the key's field can correct or hide the error of these fields.
const DEPENDENT_FIELDS: Record<string, FieldPath<PlanFormValues>[]> = {
  adAccountId: ["dailyBudgetMinor", ...AD_ACCOUNT_ASSET_FIELDS, ...DISCLOSURE_FIELDS],
  objective: ["pixelId"],
  countries: [...DISCLOSURE_FIELDS],
  specialAdCategories: ["countries", "ageMin", "ageMax"],
  ageMin: ["ageMax"],
};

const getOnlyAssetId = (assets: PlanOptions["pages"]) => (assets.length === 1 ? assets[0].externalId : "");

export function usePlanForm(prefill: PlanPrefill, adAccounts: AdAccount[]) {
  const findAdAccount = (adAccountId: string) => adAccounts.find(({ id }) => id === adAccountId);
  const countries = useCountriesQuery().data;
  const form = useForm<PlanFormValues, unknown, PlanFormOutput>({
    defaultValues: buildFormValues(prefill, adAccounts),
    resolver: (values, context, resolverOptions) => {
      const schema = createPlanSchema(
        findAdAccount(values.adAccountId),
        requiresDisclosure(values.countries, countries),
      );
      return zodResolver(schema)(values, context, resolverOptions);
    },
  });
  const { control, getValues, setValue, getFieldState, clearErrors, subscribe, trigger } = form;
  const adAccount = findAdAccount(useWatch({ control, name: "adAccountId" }));
  const optionsQuery = usePlanOptionsQuery(adAccount?.id);
  const options = optionsQuery.data;

  useEffect(() => {
    if (!options || getValues("pageId")) return;
    setValue("pageId", getOnlyAssetId(options.pages));
    setValue("instagramUserId", getOnlyAssetId(options.instagramProfiles));
    setValue("pixelId", getOnlyAssetId(options.pixels));
    clearErrors(AD_ACCOUNT_ASSET_FIELDS);
    if (!getValues("dsaBeneficiary")) setValue("dsaBeneficiary", options.defaultDsaBeneficiary ?? "");
    if (!getValues("dsaPayor")) setValue("dsaPayor", options.defaultDsaPayor ?? "");
  }, [options, getValues, setValue, clearErrors]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (!name || type !== "change") return;
          const invalidFields = DEPENDENT_FIELDS[name]?.filter((field) => getFieldState(field).invalid);
          if (invalidFields?.length) void trigger(invalidFields);
        },
      }),
    [subscribe, getFieldState, trigger],
  );

  /** Called when the field has the new account and adAccount is still the previous one. */
  function clearAdAccountValues() {
    for (const name of AD_ACCOUNT_ASSET_FIELDS) setValue(name, "");
    // Names that were typed before any account was chosen belong to the first one.
    for (const name of DISCLOSURE_FIELDS) if (adAccount || !getFieldState(name).isDirty) setValue(name, "");
    const newCurrency = findAdAccount(getValues("adAccountId"))?.currency;
    if (adAccount && adAccount.currency !== newCurrency) setValue("dailyBudgetMinor", "");
  }

  return { form, adAccount, optionsQuery, clearAdAccountValues };
}
