import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { type LiveEventName, subscribeToLiveEvent } from "@/services/liveConnection";
import { coalesceCalls, spreadCalls } from "@/utils/callScheduling";

import { AD_ACCOUNTS_KEY } from "./useAdAccounts";
import { ASSISTANT_KEY } from "./useAssistant";
import { BATCHES_KEY } from "./useBatches";
import { CAMPAIGNS_KEY } from "./useCampaigns";
import { FINDINGS_KEY } from "./useFindings";
import { METRICS_KEY } from "./useMetrics";
import { NOTIFICATIONS_KEY } from "./useNotifications";
import { INVITATIONS_KEY, ORGANIZATIONS_KEY } from "./useOrganizations";
import { PROPOSALS_KEY } from "./useProposals";

const EVERY_QUERY_KEY: QueryKey = [];

const INVALIDATED_KEYS: Record<LiveEventName, QueryKey[]> = {
  connected: [EVERY_QUERY_KEY],
  "membership.changed": [EVERY_QUERY_KEY],
  "organization.changed": [ORGANIZATIONS_KEY, PROPOSALS_KEY, NOTIFICATIONS_KEY],
  "account.changed": [AD_ACCOUNTS_KEY, CAMPAIGNS_KEY, METRICS_KEY, NOTIFICATIONS_KEY],
  "account.synced": [AD_ACCOUNTS_KEY, CAMPAIGNS_KEY, METRICS_KEY],
  "batch.changed": [BATCHES_KEY],
  "proposal.changed": [PROPOSALS_KEY, BATCHES_KEY, CAMPAIGNS_KEY, NOTIFICATIONS_KEY],
  "finding.changed": [FINDINGS_KEY, NOTIFICATIONS_KEY],
  "invitation.changed": [INVITATIONS_KEY],
  "assistant.changed": [ASSISTANT_KEY],
  "inbox.changed": [NOTIFICATIONS_KEY],
  "assistant.progress": [],
  "notification.pushed": [],
};

async function refetchAfterChange(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // A request in flight may have been answered before the change, so it finishes first and is then repeated.
  await queryClient.refetchQueries({ queryKey, fetchStatus: "fetching" }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey });
}

/** Refetches the queries that each live event affects. Returns a function that stops doing so. */
export function startLiveInvalidation(queryClient: QueryClient): () => void {
  // The events that name a key share its function, so that a burst of different events refetches it once.
  const refetchFunctions = new Map<QueryKey, () => void>();
  function getRefetchFunction(queryKey: QueryKey): () => void {
    const requestRefetch =
      refetchFunctions.get(queryKey) ?? coalesceCalls(() => refetchAfterChange(queryClient, queryKey));
    refetchFunctions.set(queryKey, requestRefetch);
    return requestRefetch;
  }

  const unsubscribeFunctions: (() => void)[] = [];
  for (const eventName of Object.keys(INVALIDATED_KEYS) as LiveEventName[]) {
    for (const queryKey of INVALIDATED_KEYS[eventName]) {
      const scheduleRefetch = spreadCalls(getRefetchFunction(queryKey));
      unsubscribeFunctions.push(subscribeToLiveEvent(eventName, (event) => scheduleRefetch(event.refetchWindowMs)));
    }
  }
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
