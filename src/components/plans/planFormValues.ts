import { DEFAULT_EXPIRY_HOURS } from "@/components/proposalForm/proposeSchema";
import type { AdAccount } from "@/services/accounts";
import type { CampaignPlan, PlanDraft, PlannedAd } from "@/services/plans";
import { formatBudgetInput } from "@/utils/money";

import { AGE_LIMITS } from "./planLabels";
import type { PlanFormValues } from "./planSchema";

/** Any part of a plan, to prefill the form. */
export type InitialPlanDraft = Partial<Omit<PlanDraft, "after">> & {
  after?: Partial<Omit<CampaignPlan, "ads">> & { ads?: Partial<PlannedAd>[] };
};

export function buildAdValues(ad: Partial<PlannedAd> = {}): PlannedAd {
  return { imageId: "", text: "", headline: "", link: "", callToAction: "SHOP_NOW", ...ad };
}

export function buildFormValues(draft: InitialPlanDraft, accounts: AdAccount[]): PlanFormValues {
  const plan = draft.after ?? {};
  const defaultAccountId = accounts.length === 1 ? accounts[0].id : undefined;
  const account = accounts.find(({ id }) => id === (draft.adAccountId ?? defaultAccountId));
  return {
    adAccountId: account?.id ?? "",
    name: plan.name ?? "",
    objective: plan.objective ?? "OUTCOME_SALES",
    dailyBudgetMinor: account && plan.dailyBudgetMinor ? formatBudgetInput(plan.dailyBudgetMinor, account) : "",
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
    reason: draft.reason ?? "",
    expiresInHours: String(draft.expiresInHours ?? DEFAULT_EXPIRY_HOURS),
  };
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
