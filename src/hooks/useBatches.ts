import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { hasErrorCode, isTransportError } from "@/services/apiError";
import {
  type Batch,
  type BatchAction,
  createBatch,
  fetchBatch,
  fetchBatchSummary,
  fetchRecentBatches,
} from "@/services/batches";
import { useOrgId } from "@/stores/sessionStore";

import { ORGANIZATIONS_KEY } from "./useOrganizations";
import { PROPOSALS_KEY, useInvalidateProposals } from "./useProposals";

export const BATCHES_KEY = ["batches"] as const;

const buildBatchKey = (orgId: string, batchId: string) => [...BATCHES_KEY, orgId, "detail", batchId] as const;

export function useBatchSummaryQuery(
  action: BatchAction,
  proposalIds: string[],
  { isEnabled }: { isEnabled: boolean },
) {
  const orgId = useOrgId();
  // People decide on this data, so it is never shown from an earlier visit.
  return useQuery({
    queryKey: [...PROPOSALS_KEY, orgId, "batchSummary", action, proposalIds],
    queryFn: () => fetchBatchSummary({ orgId, action, proposalIds }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useBatchQuery(batchId: string) {
  return useQuery({ queryKey: buildBatchKey(useOrgId(), batchId), queryFn: () => fetchBatch(batchId), staleTime: 0 });
}

export function useRecentBatchesQuery() {
  const orgId = useOrgId();
  return useQuery({
    queryKey: [...BATCHES_KEY, orgId, "recent"],
    queryFn: () => fetchRecentBatches(orgId),
    meta: { persist: false },
  });
}

/** Without a batch, isOutcomeUnknown says that the server could not be asked whether it stored the request. */
type BatchStartResult = { batch: Batch } | { batch: null; error: unknown; isOutcomeUnknown: boolean };

/** "send" sends the request once. "check" only reads whether an earlier request with batchId was stored. */
export type BatchCommand = { type: "send"; skippedProposalIds: string[] } | { type: "check"; error: unknown };

async function findStoredBatch(batchId: string, error: unknown): Promise<BatchStartResult> {
  try {
    return { batch: await fetchBatch(batchId) };
  } catch (readError) {
    return { batch: null, error, isOutcomeUnknown: !hasErrorCode(readError, "not_found") };
  }
}

export function useStartBatchMutation(batchId: string, action: BatchAction, proposalIds: string[]) {
  const orgId = useOrgId();
  const queryClient = useQueryClient();
  const invalidateProposals = useInvalidateProposals();

  async function runCommand(command: BatchCommand): Promise<BatchStartResult> {
    if (command.type === "check") return findStoredBatch(batchId, command.error);
    const { skippedProposalIds } = command;
    try {
      return { batch: await createBatch({ id: batchId, orgId, action, proposalIds, skippedProposalIds }) };
    } catch (error) {
      if (isTransportError(error) || hasErrorCode(error, "batch_id_conflict")) return findStoredBatch(batchId, error);
      if (hasErrorCode(error, "writes_stopped")) await queryClient.invalidateQueries({ queryKey: ORGANIZATIONS_KEY });
      return { batch: null, error, isOutcomeUnknown: false };
    }
  }

  return useMutation({
    mutationFn: runCommand,
    onSuccess: ({ batch }) => {
      if (batch) queryClient.setQueryData(buildBatchKey(orgId, batchId), batch);
      void queryClient.invalidateQueries({ queryKey: BATCHES_KEY });
      void invalidateProposals();
    },
  });
}
