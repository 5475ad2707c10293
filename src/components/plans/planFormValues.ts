import { DEFAULT_EXPIRY_HOURS } from "@/components/proposalForm/proposeSchema";
import type { AdAccount } from "@/services/adAccounts";
import type { CampaignPlan, PlanInput, PlannedAd } from "@/services/plans";
import { formatBudgetInput } from "@/utils/money";

import { AGE_LIMITS } from "./planLabels";
import type { PlanFormValues } from "./planSchema";

/** Any part of a plan, to prefill the form. */
export type PlanPrefill = Partial<Omit<PlanInput, "after">> & {
  after?: Partial<Omit<CampaignPlan, "ads">> & { ads?: Partial<PlannedAd>[] };
};

export function buildAdValues(ad: Partial<PlannedAd> = {}): PlannedAd {
  return { imageId: "", text: "", headline: "", link: "", callToAction: "SHOP_NOW", ...ad };
}

export function buildFormValues(prefill: PlanPrefill, adAccounts: AdAccount[]): PlanFormValues {
  const plan = prefill.after ?? {};
  const defaultAdAccountId = adAccounts.length === 1 ? adAccounts[0].id : undefined;
  const adAccount = adAccounts.find(({ id }) => id === (prefill.adAccountId ?? defaultAdAccountId));
  return {
    adAccountId: adAccount?.id ?? "",
    name: plan.name ?? "",
    objective: plan.objective ?? "OUTCOME_SALES",
    dailyBudgetMinor: adAccount && plan.dailyBudgetMinor ? formatBudgetInput(plan.dailyBudgetMinor, adAccount) : "",
    specialAdCategories: plan.specialAdCategories ?? [],
    countries: plan.countries ?? [],
    ageMin: String(plan.ageMin ?? AGE_LIMITS.min),
    ageMax: String(plan.ageMax ?? AGE_LIMITS.max),
    dsaBeneficiary: plan.dsaBeneficiary ?? "",
    dsaPayor: plan.dsaPayor ?? "",
    pageId: plan.pageId ?? "",
    instagramUserId: plan.instagramUserId ?? "",
    pixelId: plan.pixelId ?? "",
    ads: plan.ads?.length ? plan.ads.map((ad) => buildAdValues(ad)) : [buildAdValues()],
    reason: prefill.reason ?? "",
    expiresInHours: String(prefill.expiresInHours ?? DEFAULT_EXPIRY_HOURS),
  };
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
