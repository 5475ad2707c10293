import { i18n, type TranslationKey } from "@/locales/i18n";
import type { CampaignPlan, PlannedAd } from "@/services/plans";
import { formatNumber } from "@/utils/numbers";

type SpecialAdCategory = CampaignPlan["specialAdCategories"][number];

/** The maximum stands for that age and over. */
export const AGE_LIMITS = { min: 18, max: 65 };

export const OBJECTIVE_KEYS = {
  OUTCOME_SALES: { title: "plans.objectives.sales", description: "plans.objectives.salesDescription" },
  OUTCOME_TRAFFIC: { title: "plans.objectives.traffic", description: "plans.objectives.trafficDescription" },
} as const;

export const CATEGORY_KEYS = {
  HOUSING: "plans.categories.housing",
  EMPLOYMENT: "plans.categories.employment",
  FINANCIAL_PRODUCTS_SERVICES: "plans.categories.financial",
  ONLINE_GAMBLING_AND_GAMING: "plans.categories.gambling",
} as const satisfies Record<SpecialAdCategory, TranslationKey>;

export const CALL_TO_ACTION_KEYS = {
  SHOP_NOW: "plans.callsToAction.shopNow",
  LEARN_MORE: "plans.callsToAction.learnMore",
  SIGN_UP: "plans.callsToAction.signUp",
  ORDER_NOW: "plans.callsToAction.orderNow",
  GET_OFFER: "plans.callsToAction.getOffer",
  SUBSCRIBE: "plans.callsToAction.subscribe",
  APPLY_NOW: "plans.callsToAction.applyNow",
  CONTACT_US: "plans.callsToAction.contactUs",
} as const satisfies Record<PlannedAd["callToAction"], TranslationKey>;

export const CATEGORIES = Object.keys(CATEGORY_KEYS) as SpecialAdCategory[];
export const CALLS_TO_ACTION = Object.keys(CALL_TO_ACTION_KEYS) as PlannedAd["callToAction"][];

export const getAdTitle = (adIndex: number) => i18n.t("plans.ad.title", { number: formatNumber(adIndex + 1) });

export function formatAgeRange({ ageMin, ageMax }: CampaignPlan): string {
  const ages = { min: formatNumber(ageMin), max: formatNumber(ageMax) };
  return ageMax === AGE_LIMITS.max ? i18n.t("plans.ages.openRange", ages) : i18n.t("plans.ages.range", ages);
}
