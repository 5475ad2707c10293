import { getLanguage } from "@/locales/i18n";
import type { Schemas } from "@/types/schemas";

import { apiClient } from "./apiClient";
import { isTransportError } from "./apiError";
import type { LiveEvent } from "./liveConnection";
import type { PlanRequest } from "./plans";
import type { ChangeRequest, ProposalDetail } from "./proposals";

export type AssistantStatus = Schemas["AssistantStatus"];
export type ChatMessage = Schemas["ChatMessage"];
export type ChatPage = Schemas["ChatMessagePage"];
export type Draft = Schemas["Draft"];
export type Question = Schemas["Question"];
export type ReplyAction = "cancel" | "retry";

/** The data of an assistant.progress event. subjectId is the reply's id, and text is all of it so far. */
export type ReplyProgress = LiveEvent & Pick<ChatMessage, "revision" | "text" | "activity">;

export const MAX_MESSAGE_LENGTH = 8000;

export const isUnfinished = ({ state }: ChatMessage): boolean => state === "queued" || state === "streaming";

export async function fetchAssistantStatus() {
  return (await apiClient.get<AssistantStatus>("/assistant")).data;
}

export async function grantConsent(providerName: string) {
  return (await apiClient.put<AssistantStatus>("/assistant/consent", { providerName })).data;
}

export async function revokeConsent() {
  return (await apiClient.delete<AssistantStatus>("/assistant/consent")).data;
}

export async function fetchMessages(orgId: string, cursor?: string) {
  return (await apiClient.get<ChatPage>("/assistant/messages", { params: { orgId, cursor } })).data;
}

/** If the response is lost, reads the chat to learn whether the server stored the question. */
export async function postQuestion(question: Question) {
  try {
    return (await apiClient.post<ChatPage>("/assistant/messages", question)).data;
  } catch (error) {
    if (!isTransportError(error)) throw error;
    const page = await fetchMessages(question.orgId).catch(() => null);
    if (!page?.items.some(({ id }) => id === question.id)) throw error;
    return page;
  }
}

export async function postReplyAction(replyId: string, action: ReplyAction) {
  const body = action === "retry" ? { locale: getLanguage() } : undefined;
  return (await apiClient.post<ChatPage>(`/assistant/messages/${replyId}/${action}`, body)).data;
}

export async function deleteMessages(orgId: string) {
  return (await apiClient.delete<ChatPage>("/assistant/messages", { params: { orgId } })).data;
}

export async function fetchDraft(draftId: string) {
  return (await apiClient.get<Draft>(`/assistant/drafts/${encodeURIComponent(draftId)}`)).data;
}

export async function sendDraft({ id, before }: Draft) {
  const body = { shownBudgetMinor: before.dailyBudgetMinor };
  return (await apiClient.post<ProposalDetail>(`/assistant/drafts/${id}/send`, body)).data;
}

export async function sendEditedDraft(draftId: string, request: ChangeRequest | PlanRequest) {
  return (await apiClient.post<ProposalDetail>(`/assistant/drafts/${draftId}/send-edited`, request)).data;
}
