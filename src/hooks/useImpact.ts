import { useQuery } from "@tanstack/react-query";

import { fetchCampaignImpacts, fetchProposalImpact } from "@/services/impact";
import { useOrgId } from "@/stores/sessionStore";

import { CAMPAIGNS_KEY } from "./useCampaigns";
import { usePaginatedQuery } from "./usePaginatedQuery";

/** Under CAMPAIGNS_KEY, which every apply and every sync invalidates. */
const IMPACT_KEY = [...CAMPAIGNS_KEY, "impact"] as const;

export function useCampaignImpactsQuery(campaignId: string) {
  return usePaginatedQuery({
    queryKey: [...IMPACT_KEY, useOrgId(), "campaign", campaignId],
    fetchPage: (cursor) => fetchCampaignImpacts(campaignId, cursor),
  });
}

export function useProposalImpactQuery(proposalId: string) {
  return useQuery({
    queryKey: [...IMPACT_KEY, useOrgId(), "proposal", proposalId],
    queryFn: () => fetchProposalImpact(proposalId),
  });
}
