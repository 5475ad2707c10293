import { useState } from "react";

import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import type { StateGroup } from "@/services/proposals";

import { hasFilters, type QueueFilters } from "./queueFilters";

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

/** The filters apply to every tab of Approvals, and the search only to Decided. */
export function useQueueFilters(stateGroup: StateGroup) {
  const [filters, setFilters] = useState<QueueFilters>({});
  const [searchText, setSearchText] = useState("");
  const debouncedText = useDebouncedValue([...searchText.trim()].slice(0, MAX_SEARCH_LENGTH).join(""), SEARCH_DELAY_MS);
  const search = stateGroup === "decided" && debouncedText ? debouncedText : undefined;
  const parameters = { accountId: filters.account?.id, proposedById: filters.proposer?.id, type: filters.type, search };

  function clear(): void {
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
    clear,
  };
}
