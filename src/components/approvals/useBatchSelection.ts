import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/toast";
import { useDeviceServices } from "@/device/DeviceServices";
import type { ProposalsQuery } from "@/hooks/useProposals";
import { getErrorMessage } from "@/services/apiError";
import { type BatchAction, MAX_BATCH_SIZE } from "@/services/batches";
import type { Proposal, StateGroup } from "@/services/proposals";
import { deselectProposal, endSelection, setSelectedIds, useBatchStore } from "@/stores/batchStore";

const ACTIONS_BY_STATE_GROUP = { waiting: "approve", to_apply: "apply", decided: null } as const;

export interface BatchSelectionState {
  /** Null if the list has no proposal that the user can select. */
  action: BatchAction | null;
  isActive: boolean;
  selectedIds: string[];
  isEverythingSelected: boolean;
  isSelectingAll: boolean;
  toggleProposal: (proposalId: string) => void;
  selectAll: () => Promise<void>;
}

const listSelectableIds = (proposals: Proposal[] = []) =>
  proposals.filter(({ batchAction }) => batchAction !== null).map(({ id }) => id);

/** The selection in one tab of Approvals. A proposal that leaves the list also leaves the selection. */
export function useBatchSelection(stateGroup: StateGroup, query: ProposalsQuery): BatchSelectionState {
  const { t } = useTranslation();
  const { playHaptic } = useDeviceServices();
  const storedIds = useBatchStore((state) => state.selectedIds);
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const selectableIds = listSelectableIds(query.items);
  const selectedIds = selectableIds.filter((id) => storedIds?.includes(id));
  const action = selectableIds.length > 0 ? ACTIONS_BY_STATE_GROUP[stateGroup] : null;

  useEffect(() => endSelection, [stateGroup]);

  const showLimit = () => showToast({ tone: "info", title: t("approvals.selection.limit", { limit: MAX_BATCH_SIZE }) });

  function toggleProposal(proposalId: string): void {
    playHaptic("selection");
    if (selectedIds.includes(proposalId)) deselectProposal(proposalId);
    else if (selectedIds.length < MAX_BATCH_SIZE) setSelectedIds([...selectedIds, proposalId]);
    else showLimit();
  }

  async function selectAll(): Promise<void> {
    setIsSelectingAll(true);
    let [ids, hasNextPage] = [selectableIds, query.hasNextPage];
    while (hasNextPage && ids.length <= MAX_BATCH_SIZE) {
      const result = await query.fetchNextPage();
      ids = listSelectableIds(result.data?.pages.flatMap((page) => page.items));
      hasNextPage = result.hasNextPage && !result.isError;
      if (result.isError) showToast({ tone: "warning", title: getErrorMessage(result.error) });
    }
    setIsSelectingAll(false);
    if (useBatchStore.getState().selectedIds === null) return;
    setSelectedIds(ids.slice(0, MAX_BATCH_SIZE));
    if (ids.length > MAX_BATCH_SIZE) showLimit();
  }

  return {
    action,
    isActive: storedIds !== null && action !== null,
    selectedIds,
    isEverythingSelected:
      selectedIds.length === MAX_BATCH_SIZE || (selectedIds.length === selectableIds.length && !query.hasNextPage),
    isSelectingAll,
    toggleProposal,
    selectAll,
  };
}
