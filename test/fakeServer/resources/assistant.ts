import type { AssistantStatus, ChatMessage, Draft } from "@/services/assistant";
import type { ProposalDetail } from "@/services/proposals";

import { CURRENT_USER } from "../../support/identity";
import { findById, selectPage } from "../lookups";
import { defineRoute } from "../route";
import { defineState } from "../state";
import { buildPlanFields } from "./plans";
import { addProposal, buildProposal, setProposalState } from "./proposals";

export const assistantState = defineState(() => ({
  status: { providerName: "Example AI", hasConsent: true } as AssistantStatus,
  /** The latest comes first. */
  messages: [] as ChatMessage[],
  hasHiddenMessages: false,
}));

export function addMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  const message: ChatMessage = {
    id: `message-${assistantState.messages.length + 1}`,
    role: "assistant",
    text: "",
    imageId: null,
    state: "complete",
    revision: 1,
    activity: null,
    failure: null,
    notices: [],
    drafts: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  assistantState.messages.unshift(message);
  return message;
}

/** Raises the budget of the default campaign from $1,000 to $1,250. */
export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  const { adAccountId, campaignId, adSetId, account, campaign, adSet, type, before, after, reason } = buildProposal();
  const change = { adAccountId, campaignId, adSetId, account, campaign, adSet, type, before, after, reason };
  const draft = { id: "draft-1", ...change, plan: null, proposalId: null, canSend: true, ...overrides };
  const needsConfirmation = (draft.after.dailyBudgetMinor ?? 0) >= 2 * (draft.before.dailyBudgetMinor ?? Infinity);
  return { needsConfirmation, isReplaced: false, ...draft };
}

function findDraft(draftId: string): Draft {
  return findById(
    assistantState.messages.flatMap(({ drafts }) => drafts),
    draftId,
  );
}

function sendDraft(draftId: string, values: Partial<ProposalDetail>): ProposalDetail {
  Object.assign(findDraft(draftId), { proposalId: draftId, canSend: false });
  return addProposal({ id: draftId, source: "assistant", proposedBy: CURRENT_USER, allowedActions: [], ...values });
}

function selectChatPage(cursor?: Parameters<typeof selectPage>[1]) {
  return { ...selectPage(assistantState.messages, cursor), hasHiddenMessages: assistantState.hasHiddenMessages };
}

function setReplyState(replyId: string, state: ChatMessage["state"]) {
  Object.assign(findById(assistantState.messages, replyId), { state, failure: null });
  return selectChatPage();
}

export const routes = [
  defineRoute("get", "/assistant", () => assistantState.status),
  defineRoute("put", "/assistant/consent", () => Object.assign(assistantState.status, { hasConsent: true })),
  defineRoute("delete", "/assistant/consent", () => Object.assign(assistantState.status, { hasConsent: false })),
  defineRoute("get", "/assistant/messages", ({ query }) => selectChatPage(query.cursor)),
  defineRoute("post", "/assistant/messages", ({ body: { id, text, imageId } }) => {
    addMessage({ id, role: "user", text, imageId: imageId ?? null });
    addMessage({ state: "queued" });
    return selectChatPage();
  }),
  defineRoute("delete", "/assistant/messages", () => {
    assistantState.messages = [];
    return selectChatPage();
  }),
  defineRoute("post", "/assistant/messages/{message_id}/cancel", ({ pathParams }) =>
    setReplyState(pathParams.message_id, "cancelled"),
  ),
  defineRoute("post", "/assistant/messages/{message_id}/retry", ({ pathParams }) =>
    setReplyState(pathParams.message_id, "queued"),
  ),
  defineRoute("get", "/assistant/drafts/{draft_id}", ({ pathParams }) => findDraft(pathParams.draft_id)),
  defineRoute("post", "/assistant/drafts/{draft_id}/send", ({ pathParams }) =>
    sendDraft(pathParams.draft_id, { after: findDraft(pathParams.draft_id).after }),
  ),
  defineRoute("post", "/assistant/drafts/{draft_id}/send-edited", ({ pathParams, body }) =>
    sendDraft(pathParams.draft_id, body.type === "campaign_plan" ? buildPlanFields(body.after) : { after: body.after }),
  ),
  defineRoute("post", "/proposals/{proposal_id}/allow-assistant-apply", ({ pathParams }) =>
    setProposalState(pathParams.proposal_id, "applied", { assistantApplyAllowed: true }),
  ),
];
