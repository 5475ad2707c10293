import type { Schemas } from "@/types/schemas";

import { defineRoute } from "../route";
import { defineState } from "../state";

type Plan = Schemas["CampaignPlan"];
type PlanDetail = Schemas["PlanDetail"];
type StepStatus = Schemas["PlanStep"]["status"];

const STEP_KINDS = ["image", "creative", "campaign", "ad_set", "ad"] as const;

export const PLAN: Plan = {
  name: "Winter launch",
  objective: "OUTCOME_SALES",
  specialAdCategories: [],
  dailyBudgetMinor: 5000,
  countries: ["US"],
  ageMin: 18,
  ageMax: 65,
  pageId: "page-1",
  instagramUserId: "instagram-1",
  pixelId: "pixel-1",
  dsaBeneficiary: null,
  dsaPayor: null,
  ads: [
    {
      imageId: "image-1",
      text: "Warm, light and packable.",
      headline: "Down jackets",
      link: "https://example.com/jackets",
      callToAction: "SHOP_NOW",
    },
  ],
};

/** The steps of a plan with one ad. Those after statuses are not sent. */
export function buildSteps(...statuses: StepStatus[]): PlanDetail["steps"] {
  return STEP_KINDS.map((kind, position) => {
    const status = statuses[position] ?? "not_sent";
    return { kind, adIndex: 0, status, externalId: status === "created" ? `900${position}` : null };
  });
}

/** The fields in which a plan proposal differs from a change. */
export function buildPlanFields(values: Plan = PLAN, overrides: Partial<PlanDetail> = {}) {
  return {
    type: "campaign_plan",
    campaignId: null,
    campaign: { name: values.name, externalId: null },
    before: {},
    after: { dailyBudgetMinor: values.dailyBudgetMinor },
    plan: {
      values,
      pageName: "Brand page",
      instagramName: "brand",
      pixelName: "Web shop",
      steps: buildSteps(),
      createdCampaignId: null,
      canProposeResume: false,
      ...overrides,
    },
  } satisfies Partial<Schemas["ProposalDetail"]>;
}

export const plansState = defineState<{ options: Schemas["PlanOptions"]; imageCount: number }>(() => ({
  options: {
    pages: [{ externalId: "page-1", name: "Brand page" }],
    instagramProfiles: [{ externalId: "instagram-1", name: "brand" }],
    pixels: [{ externalId: "pixel-1", name: "Web shop" }],
    minDailyBudgetMinor: 100,
    budgetLimits: { largestMinor: 5000, maxMinor: 50_000, confirmAtOrAboveMinor: 10_000 },
    defaultDsaBeneficiary: null,
    defaultDsaPayor: null,
  },
  imageCount: 0,
}));

export const routes = [
  defineRoute("get", "/accounts/{account_id}/plan-options", () => plansState.options),
  defineRoute("get", "/countries", () => ({
    items: [
      { code: "AT", name: "Austria", requiresDisclosure: true },
      { code: "CI", name: "Côte d’Ivoire", requiresDisclosure: false },
      { code: "US", name: "United States", requiresDisclosure: false },
    ],
    nextCursor: null,
  })),
  defineRoute("post", "/images", () => ({ id: `image-${++plansState.imageCount}`, width: 1080, height: 1080 })),
];
