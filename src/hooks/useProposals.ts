import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { hasErrorCode, isTransportError } from "@/services/apiError";
import {
  createProposal,
  fetchOpenProposals,
  fetchProposal,
  fetchProposalCounts,
  fetchProposals,
  fetchProposers,
  type ProposalCommand,
  type ProposalDetail,
  type ProposalFilter,
  sendProposalCommand,
} from "@/services/proposals";
import { useOrgId } from "@/stores/sessionStore";

import { CAMPAIGNS_KEY } from "./useCampaigns";
import { ORGANIZATIONS_KEY, useCurrentOrganization } from "./useOrganizations";
import { usePaginatedQuery } from "./usePaginatedQuery";

export const PROPOSALS_KEY = ["proposals"] as const;

const PLAN_POLL_INTERVAL_MS = 1500;

export const buildProposalKey = (orgId: string, proposalId: string) =>
  [...PROPOSALS_KEY, orgId, "detail", proposalId] as const;

export function useProposalsQuery(filter: ProposalFilter) {
  const orgId = useOrgId();
  return usePaginatedQuery({
    queryKey: [...PROPOSALS_KEY, orgId, "list", filter],
    fetchPage: (cursor) => fetchProposals(orgId, filter, cursor),
  });
}

export type ProposalsQuery = ReturnType<typeof useProposalsQuery>;

export function useProposersQuery() {
  const orgId = useOrgId();
  return useQuery({ queryKey: [...PROPOSALS_KEY, orgId, "proposers"], queryFn: () => fetchProposers(orgId) });
}

export function useOpenProposalsQuery(campaignId: string) {
  const orgId = useOrgId();
  return useQuery({
    queryKey: [...PROPOSALS_KEY, orgId, "open", campaignId],
    queryFn: () => fetchOpenProposals(campaignId),
  });
}

export function useProposalCountsQuery() {
  const orgId = useOrgId();
  return useQuery({ queryKey: [...PROPOSALS_KEY, orgId, "counts"], queryFn: () => fetchProposalCounts(orgId) });
}

export function useProposalQuery(proposalId: string) {
  const orgId = useOrgId();
  // People decide on this data, so opening the screen always reads it again.
  return useQuery({
    queryKey: buildProposalKey(orgId, proposalId),
    queryFn: () => fetchProposal(proposalId),
    staleTime: 0,
    // The steps of a plan emit no live event.
    refetchInterval: ({ state: { data } }) => (data?.plan && data.state === "applying" ? PLAN_POLL_INTERVAL_MS : false),
  });
}

/** Returns a function that refetches everything that a proposal's state affects. */
export function useInvalidateProposals(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([PROPOSALS_KEY, CAMPAIGNS_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useCreateProposalMutation(postRequest = createProposal) {
  const orgId = useOrgId();
  const queryClient = useQueryClient();
  const invalidateProposals = useInvalidateProposals();
  return useMutation({
    mutationFn: postRequest,
    onSuccess: (proposal) => {
      queryClient.setQueryData(buildProposalKey(orgId, proposal.id), proposal);
      void invalidateProposals();
    },
    // The mutation stays pending until the form has the campaign's current values.
    onError: (error) => (isTransportError(error) ? undefined : invalidateProposals()),
  });
}

interface CommandResult {
  /** The proposal as the server now has it, or null if the read after an error also failed. */
  proposal: ProposalDetail | null;
  error: unknown;
}

/** Sends a command once. A refusal can change the state and a timeout can hide a success, so both read it again. */
export function useProposalCommandMutation(proposalId: string) {
  const queryKey = buildProposalKey(useOrgId(), proposalId);
  const queryClient = useQueryClient();
  const invalidateProposals = useInvalidateProposals();

  async function runCommand(command: ProposalCommand): Promise<CommandResult> {
    try {
      const proposal = await sendProposalCommand(proposalId, command);
      queryClient.setQueryData(queryKey, proposal);
      return { proposal, error: null };
    } catch (error) {
      if (hasErrorCode(error, "writes_stopped")) await queryClient.invalidateQueries({ queryKey: ORGANIZATIONS_KEY });
      await queryClient.refetchQueries({ queryKey });
      const state = queryClient.getQueryState<ProposalDetail>(queryKey);
      return { proposal: state?.status === "success" ? (state.data ?? null) : null, error };
    }
  }

  return useMutation({ mutationFn: runCommand, onSettled: () => void invalidateProposals() });
}

/** Counts the open proposals in the tabs where the user has a permission to act, or undefined for none. */
export function useApprovalsBadge(): number | undefined {
  const permissions = useCurrentOrganization()?.perms ?? [];
  const { waiting = 0, toApply = 0 } = useProposalCountsQuery().data ?? {};
  const count = (permissions.includes("approve") ? waiting : 0) + (permissions.includes("apply") ? toApply : 0);
  return count || undefined;
}
