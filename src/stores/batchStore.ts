import { create } from "zustand";

interface BatchState {
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  /** The finished batches whose results the user has opened. */
  seenBatchIds: string[];
}

export const useBatchStore = create<BatchState>(() => ({ selectedIds: null, seenBatchIds: [] }));

export const setSelectedIds = (selectedIds: string[]) => useBatchStore.setState({ selectedIds });
export const endSelection = () => useBatchStore.setState({ selectedIds: null });

export function deselectProposal(proposalId: string): void {
  useBatchStore.setState(({ selectedIds }) => ({
    selectedIds: selectedIds?.filter((id) => id !== proposalId) ?? null,
  }));
}

export function markBatchSeen(batchId: string): void {
  useBatchStore.setState(({ seenBatchIds }) => ({ seenBatchIds: [...seenBatchIds, batchId] }));
}
