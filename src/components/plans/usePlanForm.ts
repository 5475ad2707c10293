import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";

import { usePlanOptionsQuery } from "@/hooks/usePlans";
import type { AdAccount } from "@/services/accounts";
import type { PlanOptions } from "@/services/plans";

import { buildFormValues, type InitialPlanDraft } from "./planFormValues";
import { createPlanSchema, type PlanFormOutput, type PlanFormValues } from "./planSchema";

export type PlanControl = Control<PlanFormValues, unknown, PlanFormOutput>;

const ACCOUNT_DEPENDENT_FIELDS = ["pageId", "instagramUserId", "pixelId"] as const;

const getOnlyAssetId = (assets: PlanOptions["pages"]) => (assets.length === 1 ? assets[0].externalId : "");

export function usePlanForm(initialDraft: InitialPlanDraft, accounts: AdAccount[]) {
  const findAccount = (accountId: string) => accounts.find(({ id }) => id === accountId);
  const form = useForm<PlanFormValues, unknown, PlanFormOutput>({
    defaultValues: buildFormValues(initialDraft, accounts),
    resolver: (values, context, resolverOptions) =>
      zodResolver(createPlanSchema(findAccount(values.adAccountId)))(values, context, resolverOptions),
  });
  const { control, getValues, setValue, getFieldState, clearErrors } = form;
  const { defaultValues } = form.formState;
  const account = findAccount(useWatch({ control, name: "adAccountId" }));
  const optionsQuery = usePlanOptionsQuery(account?.id);
  const options = optionsQuery.data;

  useEffect(() => {
    if (!options || getValues("pageId")) return;
    setValue("pageId", getOnlyAssetId(options.pages));
    setValue("instagramUserId", getOnlyAssetId(options.instagramProfiles));
    setValue("pixelId", getOnlyAssetId(options.pixels));
    clearErrors(ACCOUNT_DEPENDENT_FIELDS);
    // An account's default disclosure replaces the previous account's, but never what the user typed.
    const defaults = [
      ["dsaBeneficiary", options.defaultDsaBeneficiary],
      ["dsaPayor", options.defaultDsaPayor],
    ] as const;
    for (const [name, defaultText] of defaults) {
      if (!getFieldState(name).isDirty) setValue(name, defaultText ?? defaultValues?.[name] ?? "");
    }
  }, [options, getValues, setValue, getFieldState, clearErrors, defaultValues]);

  function clearAccountAssets() {
    for (const name of ACCOUNT_DEPENDENT_FIELDS) setValue(name, "");
  }

  return { form, account, optionsQuery, clearAccountAssets };
}
