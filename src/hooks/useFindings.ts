import { useMutation, useQueryClient } from "@tanstack/react-query";

import { fetchFindings, type FindingFilter, suppressFinding, unsuppressFinding } from "@/services/findings";
import { useOrgId } from "@/stores/sessionStore";

import { CAMPAIGNS_KEY } from "./useCampaigns";
import { usePaginatedQuery } from "./usePaginatedQuery";

/** Under CAMPAIGNS_KEY, because every sync and proposal that changes a campaign can change its findings. */
export const FINDINGS_KEY = [...CAMPAIGNS_KEY, "findings"] as const;

export function useFindingsQuery(filter: FindingFilter) {
  const orgId = useOrgId();
  return usePaginatedQuery({
    queryKey: [...FINDINGS_KEY, orgId, filter],
    fetchPage: (cursor) => fetchFindings(orgId, filter, cursor),
  });
}

export function useInvalidateFindings(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: FINDINGS_KEY });
}

export function useSuppressFindingMutation(findingId: string) {
  const invalidateFindings = useInvalidateFindings();
  return useMutation({
    mutationFn: (dayCount: number) => suppressFinding(findingId, dayCount),
    onSettled: () => void invalidateFindings(),
  });
}

export function useUnsuppressFindingMutation() {
  return useMutation({ mutationFn: unsuppressFinding, onSettled: useInvalidateFindings() });
}
