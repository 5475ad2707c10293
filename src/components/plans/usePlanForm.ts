import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";

import { usePlanOptionsQuery } from "@/hooks/usePlans";
import type { AdAccount } from "@/services/adAccounts";
import type { PlanOptions } from "@/services/plans";

import { buildFormValues, type PlanPrefill } from "./planFormValues";
import { createPlanSchema, type PlanFormOutput, type PlanFormValues } from "./planSchema";

export type PlanControl = Control<PlanFormValues, unknown, PlanFormOutput>;

const AD_ACCOUNT_ASSET_FIELDS = ["pageId", "instagramUserId", "pixelId"] as const;
const DISCLOSURE_FIELDS = ["dsaBeneficiary", "dsaPayor"] as const;

const getOnlyAssetId = (assets: PlanOptions["pages"]) => (assets.length === 1 ? assets[0].externalId : "");

export function usePlanForm(prefill: PlanPrefill, adAccounts: AdAccount[]) {
  const findAdAccount = (adAccountId: string) => adAccounts.find(({ id }) => id === adAccountId);
  const form = useForm<PlanFormValues, unknown, PlanFormOutput>({
    defaultValues: buildFormValues(prefill, adAccounts),
    resolver: (values, context, resolverOptions) =>
      zodResolver(createPlanSchema(findAdAccount(values.adAccountId)))(values, context, resolverOptions),
  });
  const { control, getValues, setValue, getFieldState, clearErrors } = form;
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
