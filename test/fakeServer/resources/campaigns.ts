import type { AdSet, CampaignDetail } from "@/services/campaigns";
import type { Totals } from "@/services/metrics";

import { ORG_ID } from "../../support/identity";
import { findById, selectPage } from "../lookups";
import { defineRoute } from "../route";
import { defineState } from "../state";
import { buildAdAccount } from "./adAccounts";
import { buildTotals } from "./metrics";

export function buildAdSet(overrides: Partial<AdSet> = {}): AdSet {
  return {
    id: "ad-set-1",
    externalId: "301",
    name: "Broad US",
    status: "ACTIVE",
    effectiveStatus: "ACTIVE",
    deliveryStatus: "delivering",
    deliveryCause: null,
    dailyBudgetMinor: null,
    lifetimeBudgetMinor: null,
    endAt: null,
    allowedActions: ["pause"],
    budgetLimits: null,
    budgetReadOnlyReason: "owned_by_campaign",
    ...overrides,
  };
}

export function buildCampaign(overrides: Partial<CampaignDetail> = {}): CampaignDetail {
  const account = overrides.account ?? buildAdAccount();
  return {
    id: "campaign-1",
    orgId: ORG_ID,
    adAccountId: account.id,
    account,
    externalId: "201",
    name: "Winter Boots",
    objective: "OUTCOME_SALES",
    status: "ACTIVE",
    effectiveStatus: "ACTIVE",
    deliveryStatus: "delivering",
    deliveryCause: null,
    budgetOwner: "campaign",
    dailyBudgetMinor: 100_000,
    lifetimeBudgetMinor: null,
    adSetsDailyBudgetMinor: null,
    spendCapMinor: null,
    stopAt: null,
    syncedAt: new Date().toISOString(),
    openProposalIds: [],
    allowedActions: ["pause", "set_daily_budget"],
    budgetLimits: {
      minMinor: 100,
      maxMinor: 1_000_000,
      confirmAtOrAboveMinor: 200_000,
      confirmAtOrBelowMinor: 50_000,
      spendFloorMinor: null,
    },
    budgetReadOnlyReason: null,
    adSets: [buildAdSet()],
    ads: [
      {
        id: "ad-1",
        adSetId: "ad-set-1",
        externalId: "401",
        name: "Snow video",
        status: "ACTIVE",
        effectiveStatus: "ACTIVE",
        deliveryStatus: "delivering",
        deliveryCause: null,
        reviewFeedback: null,
      },
    ],
    adsManagerUrl: "https://ads.example.com/campaigns/201",
    ...overrides,
  };
}

export const campaignsState = defineState(() => ({
  campaigns: [buildCampaign()],
  totalsById: {} as Record<string, Totals | null>,
}));

const getTotals = (id: string) => (id in campaignsState.totalsById ? campaignsState.totalsById[id] : buildTotals());

export const routes = [
  defineRoute("get", "/campaigns", ({ query }) => {
    const campaigns = campaignsState.campaigns
      .filter(({ adAccountId }) => !query.accountId || adAccountId === query.accountId)
      .filter(({ deliveryStatus }) => !query.deliveryStatus || deliveryStatus === query.deliveryStatus);
    return selectPage(
      campaigns.map((campaign) => ({ ...campaign, metrics: getTotals(campaign.id), hasUnreadableRows: false })),
      query.cursor,
    );
  }),
  defineRoute("get", "/campaigns/index", () => ({ items: campaignsState.campaigns })),
  defineRoute("get", "/campaigns/{campaign_id}", ({ pathParams }) =>
    findById(campaignsState.campaigns, pathParams.campaign_id),
  ),
];
