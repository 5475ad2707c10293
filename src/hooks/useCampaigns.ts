import { useQuery, useQueryClient } from "@tanstack/react-query";

import {
  type CampaignListQuery,
  fetchCampaign,
  fetchCampaignHistory,
  fetchCampaignIndex,
  fetchCampaigns,
} from "@/services/campaigns";
import { useOrgId } from "@/stores/sessionStore";

import { usePaginatedQuery } from "./usePaginatedQuery";

export const CAMPAIGNS_KEY = ["campaigns"] as const;
const INDEX_STALE_TIME_MS = 5 * 60_000;

export function useCampaignsQuery(listQuery: CampaignListQuery) {
  const orgId = useOrgId();
  return usePaginatedQuery({
    queryKey: [...CAMPAIGNS_KEY, orgId, "list", listQuery],
    fetchPage: (cursor) => fetchCampaigns(orgId, listQuery, cursor),
  });
}

export function useCampaignQuery(campaignId: string) {
  const orgId = useOrgId();
  return useQuery({
    queryKey: [...CAMPAIGNS_KEY, orgId, "detail", campaignId],
    queryFn: () => fetchCampaign(campaignId),
  });
}

/** The index can hold 20,000 names, so its key is outside CAMPAIGNS_KEY, which each proposal and sync invalidates. */
export function useCampaignIndexQuery({ isEnabled }: { isEnabled: boolean }) {
  const orgId = useOrgId();
  const queryClient = useQueryClient();
  const options = {
    queryKey: ["campaignIndex", orgId],
    queryFn: () => fetchCampaignIndex(orgId),
    staleTime: INDEX_STALE_TIME_MS,
  };
  return {
    indexQuery: useQuery({ ...options, enabled: isEnabled }),
    prefetchIndex: () => void queryClient.prefetchQuery(options),
  };
}

export function useCampaignHistoryQuery(campaignId: string) {
  const orgId = useOrgId();
  return usePaginatedQuery({
    queryKey: [...CAMPAIGNS_KEY, orgId, "history", campaignId],
    fetchPage: (cursor) => fetchCampaignHistory(campaignId, cursor),
  });
}
