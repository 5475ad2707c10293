import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  acknowledgeExternalChange,
  type ExternalChangeFilter,
  fetchExternalChanges,
  fetchMonthlyBudgets,
  fetchPreviewProjections,
  fetchProposalProjections,
  fetchRelatedChanges,
} from "@/services/oversight";
import type { ChangeValues, TargetIds } from "@/services/proposals";
import { useOrgId } from "@/stores/sessionStore";

import { CAMPAIGNS_KEY } from "./useCampaigns";
import { usePaginatedQuery } from "./usePaginatedQuery";

/** Under CAMPAIGNS_KEY, which every sync, proposal event and account event invalidates. */
const OVERSIGHT_KEY = [...CAMPAIGNS_KEY, "oversight"] as const;

export function useInvalidateOversight(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: OVERSIGHT_KEY });
}

export function useExternalChangesQuery(filter: ExternalChangeFilter) {
  const orgId = useOrgId();
  return usePaginatedQuery({
    queryKey: [...OVERSIGHT_KEY, orgId, "externalChanges", filter],
    fetchPage: (cursor) => fetchExternalChanges(orgId, filter, cursor),
  });
}

export function useAcknowledgeMutation() {
  return useMutation({ mutationFn: acknowledgeExternalChange, onSettled: useInvalidateOversight() });
}

export function useRelatedChangesQuery(proposalId: string) {
  return useQuery({
    queryKey: [...OVERSIGHT_KEY, useOrgId(), "relatedChanges", proposalId],
    queryFn: () => fetchRelatedChanges(proposalId),
  });
}

export function useMonthlyBudgetsQuery(limit?: number) {
  const orgId = useOrgId();
  return usePaginatedQuery({
    queryKey: [...OVERSIGHT_KEY, orgId, "monthlyBudgets", { limit }],
    fetchPage: (cursor) => fetchMonthlyBudgets(orgId, limit, cursor),
  });
}

export function useProposalProjectionsQuery(proposalIds: string[]) {
  const orgId = useOrgId();
  return useQuery({
    queryKey: [...OVERSIGHT_KEY, orgId, "proposalProjections", proposalIds],
    queryFn: () => fetchProposalProjections(orgId, proposalIds),
    enabled: proposalIds.length > 0,
  });
}

export function usePreviewProjectionsQuery(targetIds: TargetIds, after: ChangeValues) {
  return useQuery({
    queryKey: [...OVERSIGHT_KEY, useOrgId(), "previewProjections", targetIds, after],
    queryFn: () => fetchPreviewProjections(targetIds, after),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
