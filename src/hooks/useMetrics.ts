import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import {
  fetchCampaignReport,
  fetchSummary,
  type MetricsSummary,
  type Period,
  postSyncRequest,
} from "@/services/metrics";
import { useOrgId } from "@/stores/sessionStore";

import { CAMPAIGNS_KEY } from "./useCampaigns";

export const METRICS_KEY = ["metrics"] as const;
const BACKFILL_POLL_INTERVAL_MS = 5000;

const isBackfilling = ({ coverage }: MetricsSummary) => coverage.isSyncing && coverage.backfillProgress !== null;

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
