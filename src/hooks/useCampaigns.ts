import { useQuery } from "@tanstack/react-query";

import { type CampaignFilter, fetchCampaign, fetchCampaigns } from "@/services/campaigns";
import { useOrgId } from "@/stores/sessionStore";

import { usePaginatedQuery } from "./usePaginatedQuery";

export const CAMPAIGNS_KEY = ["campaigns"] as const;

export function useCampaignsQuery(filter: CampaignFilter) {
  const orgId = useOrgId();
  return usePaginatedQuery({
    queryKey: [...CAMPAIGNS_KEY, orgId, "list", filter],
    fetchPage: (cursor) => fetchCampaigns(orgId, filter, cursor),
  });
}

export function useCampaignQuery(campaignId: string) {
  const orgId = useOrgId();
  return useQuery({
    queryKey: [...CAMPAIGNS_KEY, orgId, "detail", campaignId],
    queryFn: () => fetchCampaign(campaignId),
  });
}
