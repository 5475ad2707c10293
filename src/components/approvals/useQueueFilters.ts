import { useState } from "react";

import { useDebouncedValue } from "@/hooks/useTimers";
import type { ProposalType, StateGroup } from "@/services/proposals";

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

type NamedReference = { id: string; name: string };

/** The filters of Approvals. They hold the names, so that their chips need no request. */
export interface QueueFilters {
  adAccount?: NamedReference;
  proposer?: NamedReference;
  type?: ProposalType;
}

export const hasFilters = (filters: QueueFilters): boolean => Object.values(filters).some(Boolean);

/** The filters apply to every tab of Approvals, and the search only to Decided. */
export function useQueueFilters(stateGroup: StateGroup) {
  const [filters, setFilters] = useState<QueueFilters>({});
  const [searchText, setSearchText] = useState("");
  const debouncedText = useDebouncedValue([...searchText.trim()].slice(0, MAX_SEARCH_LENGTH).join(""), SEARCH_DELAY_MS);
  const search = stateGroup === "decided" && debouncedText ? debouncedText : undefined;
  const parameters = {
    accountId: filters.adAccount?.id,
    proposedById: filters.proposer?.id,
    type: filters.type,
    search,
  };

  function clearFilters(): void {
    setFilters({});
    setSearchText("");
  }

  return {
    filters,
    setFilters,
    searchText,
    setSearchText,
    parameters,
    isNarrowed: hasFilters(filters) || !!search,
    clearFilters,
  };
}
