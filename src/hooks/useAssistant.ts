import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  type AssistantStatus,
  type ChatPage,
  deleteMessages,
  type Draft,
  fetchAssistantStatus,
  fetchDraft,
  fetchMessages,
  grantConsent,
  postQuestion,
  postReplyAction,
  type ReplyAction,
  revokeConsent,
  sendDraft,
} from "@/services/assistant";
import { useOrgId } from "@/stores/sessionStore";

import { usePaginatedQuery } from "./usePaginatedQuery";
import { buildProposalKey, useInvalidateProposals } from "./useProposals";

export const ASSISTANT_KEY = ["assistant"] as const;

const STATUS_KEY = [...ASSISTANT_KEY, "status"] as const;
const buildMessagesKey = (orgId: string) => [...ASSISTANT_KEY, orgId, "messages"] as const;

export function useAssistantStatusQuery() {
  return useQuery({ queryKey: STATUS_KEY, queryFn: fetchAssistantStatus });
}

/** The latest message comes first. */
export function useMessagesQuery() {
  const orgId = useOrgId();
  return usePaginatedQuery({ queryKey: buildMessagesKey(orgId), fetchPage: (cursor) => fetchMessages(orgId, cursor) });
}

export function useDraftQuery(draftId: string) {
  const queryKey = [...ASSISTANT_KEY, useOrgId(), "draft", draftId];
  return useQuery({ queryKey, queryFn: () => fetchDraft(draftId), meta: { persist: false } });
}

export function useInvalidateAssistant(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ASSISTANT_KEY });
}

function useStatusMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<AssistantStatus>) {
  const queryClient = useQueryClient();
  const invalidateAssistant = useInvalidateAssistant();
  return useMutation({
    mutationFn,
    onSuccess: (status) => queryClient.setQueryData(STATUS_KEY, status),
    onSettled: () => void invalidateAssistant(),
  });
}

export const useGrantConsentMutation = () => useStatusMutation(grantConsent);

export const useRevokeConsentMutation = () => useStatusMutation(revokeConsent);

/** Each call that changes the chat returns its first page, which replaces the loaded pages. */
function useChatMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<ChatPage>) {
  const queryKey = buildMessagesKey(useOrgId());
  const queryClient = useQueryClient();
  const invalidateAssistant = useInvalidateAssistant();
  return useMutation({
    mutationFn,
    onSuccess: async (page) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { pages: [page], pageParams: [null] });
    },
    onError: () => void invalidateAssistant(),
  });
}

export const useQuestionMutation = () => useChatMutation(postQuestion);

export const useReplyActionMutation = () =>
  useChatMutation(({ replyId, action }: { replyId: string; action: ReplyAction }) => postReplyAction(replyId, action));

export function useClearChatMutation() {
  const orgId = useOrgId();
  return useChatMutation(() => deleteMessages(orgId));
}

export function useSendDraftMutation(draft: Draft) {
  const orgId = useOrgId();
  const queryClient = useQueryClient();
  const invalidateAssistant = useInvalidateAssistant();
  const invalidateProposals = useInvalidateProposals();
  return useMutation({
    mutationFn: () => sendDraft(draft),
    onSuccess: (proposal) => queryClient.setQueryData(buildProposalKey(orgId, proposal.id), proposal),
    // A lost response can hide a success, and a refusal can mean that the campaign changed.
    onSettled: () => void Promise.all([invalidateAssistant(), invalidateProposals()]),
  });
}
