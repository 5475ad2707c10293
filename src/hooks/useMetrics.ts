import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import {
  fetchCampaignImpacts,
  fetchCampaignReport,
  fetchProposalImpact,
  fetchSummary,
  type MetricsSummary,
  type Period,
  postSyncRequest,
} from "@/services/metrics";
import { useOrgId } from "@/stores/sessionStore";

import { CAMPAIGNS_KEY } from "./useCampaigns";
import { usePaginatedQuery } from "./usePaginatedQuery";

export const METRICS_KEY = ["metrics"] as const;
const BACKFILL_POLL_INTERVAL_MS = 5000;

const isBackfilling = ({ coverage }: MetricsSummary) => coverage.isSyncing && coverage.backfillProgress !== null;
/** Under CAMPAIGNS_KEY, which every apply and every sync invalidates. */
const IMPACT_KEY = [...CAMPAIGNS_KEY, "impact"] as const;

export function useSummaryQuery(period: Period, currency: string | undefined) {
  const orgId = useOrgId();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...METRICS_KEY, orgId, "summary", period, currency],
    queryFn: () => fetchSummary(orgId, period, currency),
    // Another organization's figures never stand in.
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey.includes(orgId) ? previous : undefined),
    // A sync emits its live event only at the end, which is too late for the progress of a backfill.
    refetchInterval: ({ state: { data } }) => isFocused && !!data && isBackfilling(data) && BACKFILL_POLL_INTERVAL_MS,
  });
}

export function useCampaignReportQuery(campaignId: string, period: Period) {
  const orgId = useOrgId();
  return useQuery({
    queryKey: [...CAMPAIGNS_KEY, orgId, "report", campaignId, period],
    queryFn: () => fetchCampaignReport(campaignId, period),
    placeholderData: keepPreviousData,
  });
}

/** Asks the server to read Meta again, then refetches what is on screen. The server throttles the request. */
export function useSyncMutation() {
  const orgId = useOrgId();
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => postSyncRequest(orgId), onSettled: () => queryClient.invalidateQueries() });
}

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
