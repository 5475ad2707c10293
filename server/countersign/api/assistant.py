"""The assistant's consent, chat and drafts, and an applier's permission for it to apply."""

from typing import Any
from uuid import UUID

from countersign.api.authentication import (
    create_blueprint,
    get_request_membership,
    get_request_session,
    get_request_user,
)
from countersign.api.proposals import respond_with_proposal
from countersign.api.rate_limits import get_request_user_key, limiter
from countersign.api.schemas.assistant import (
    AssistantStatusSchema,
    ChatMessagePageSchema,
    ChatQuerySchema,
    ConsentRequestSchema,
    DraftSchema,
    DraftSendRequestSchema,
    QuestionSchema,
    ReplyRequestSchema,
)
from countersign.api.schemas.base import DEFAULT_PAGE_SIZE, OrgQuerySchema
from countersign.api.schemas.proposal_union import PROPOSAL_REQUEST_BODY, select_proposal_schema
from countersign.api.schemas.proposals import ProposalDetailSchema
from countersign.assistant import chat
from countersign.assistant.chat import ChatPage, Question
from countersign.assistant.consent import AssistantStatus, grant_consent, load_assistant_status, revoke_consent
from countersign.assistant.drafts import DraftView, get_draft_view, send_draft, send_edited_draft
from countersign.assistant.reply_states import commit_stalled_reply_failures
from countersign.device_confirmation import require_confirmation_to_decide
from countersign.organizations.models import Permission
from countersign.proposals.apply.assistant_permission import commit_assistant_permission
from countersign.proposals.apply.procedure import apply_proposal
from countersign.proposals.creation import ChangeRequest
from countersign.proposals.plans.creation import PlanRequest
from countersign.proposals.views import ProposalDetailView

blueprint = create_blueprint("assistant")

limit_replies_per_user = limiter.shared_limit(
    "10 per minute; 300 per day", "assistant-replies", key_func=get_request_user_key
)
limit_replies_per_address = limiter.shared_limit("1000 per hour", "assistant-replies")


@blueprint.get("/assistant")
@blueprint.response(200, AssistantStatusSchema)
def get_assistant_status() -> AssistantStatus:
    return load_assistant_status(get_request_user().id)


@blueprint.put("/assistant/consent")
@blueprint.arguments(ConsentRequestSchema, as_kwargs=True)
@blueprint.response(200, AssistantStatusSchema)
def put_consent(provider_name: str) -> AssistantStatus:
    grant_consent(get_request_user().id, provider_name)
    return load_assistant_status(get_request_user().id)


@blueprint.delete("/assistant/consent")
@blueprint.response(200, AssistantStatusSchema)
def delete_consent() -> AssistantStatus:
    revoke_consent(get_request_user().id)
    return load_assistant_status(get_request_user().id)


@blueprint.get("/assistant/messages")
@blueprint.arguments(ChatQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ChatMessagePageSchema)
def get_messages(org_id: UUID, cursor: str | None, limit: int) -> ChatPage:
    """List the user's chat in the organization, latest first."""
    membership = get_request_membership(org_id)
    # The periodic task does the same, but not while every worker is down.
    commit_stalled_reply_failures(chat.build_chat_filter(membership))
    return chat.list_messages(membership, cursor, limit)


@blueprint.post("/assistant/messages")
@limit_replies_per_user
@limit_replies_per_address
@blueprint.arguments(QuestionSchema, as_kwargs=True)
@blueprint.response(202, ChatMessagePageSchema)
def post_message(org_id: UUID, locale: str | None, **values: Any) -> ChatPage:
    """Ask a question and return the chat's first page. The reply follows as assistant.progress socket events."""
    question = Question(locale=locale or get_request_user().locale, **values)
    chat.ask_question(get_request_membership(org_id), question)
    return list_latest_messages(org_id)


@blueprint.delete("/assistant/messages")
@blueprint.arguments(OrgQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ChatMessagePageSchema)
def delete_messages(org_id: UUID) -> ChatPage:
    """Delete the chat with its drafts. Proposals that were sent from it remain."""
    chat.commit_chat_deletion(get_request_membership(org_id))
    return list_latest_messages(org_id)


@blueprint.post("/assistant/messages/<uuid:message_id>/cancel")
@blueprint.response(200, ChatMessagePageSchema)
def post_cancellation(message_id: UUID) -> ChatPage:
    reply = chat.get_reply(get_request_user().id, message_id)
    chat.commit_reply_cancellation(reply)
    return list_latest_messages(reply.org_id)


@blueprint.post("/assistant/messages/<uuid:message_id>/retry")
@limit_replies_per_user
@limit_replies_per_address
@blueprint.arguments(ReplyRequestSchema, as_kwargs=True, required=False)
@blueprint.response(202, ChatMessagePageSchema)
def post_retry(message_id: UUID, locale: str | None) -> ChatPage:
    """Write the latest reply again after it failed or was cancelled."""
    reply = chat.get_reply(get_request_user().id, message_id)
    chat.retry_reply(get_request_membership(reply.org_id), reply, locale or get_request_user().locale)
    return list_latest_messages(reply.org_id)


@blueprint.get("/assistant/drafts/<uuid:draft_id>")
@blueprint.response(200, DraftSchema)
def get_draft(draft_id: UUID) -> DraftView:
    return get_draft_view(get_request_user().id, draft_id)


@blueprint.post("/assistant/drafts/<uuid:draft_id>/send")
@blueprint.arguments(DraftSendRequestSchema, as_kwargs=True, required=False)
@blueprint.response(201, ProposalDetailSchema)
def post_draft(draft_id: UUID, shown_budget_minor: int | None) -> ProposalDetailView:
    """Create a waiting proposal with the draft's id and values. A repeated request returns the same proposal."""
    return respond_with_proposal(send_draft(get_request_user().id, draft_id, shown_budget_minor))


@blueprint.post("/assistant/drafts/<uuid:draft_id>/send-edited")
@blueprint.ARGUMENTS_PARSER.use_args(select_proposal_schema)
@blueprint.doc(requestBody=PROPOSAL_REQUEST_BODY)
@blueprint.response(201, ProposalDetailSchema)
def post_edited_draft(request: ChangeRequest | PlanRequest, draft_id: UUID) -> ProposalDetailView:
    """Create a waiting proposal with the draft's id and the body's values. The body's id is ignored."""
    return respond_with_proposal(send_edited_draft(get_request_user().id, draft_id, request))


@blueprint.post("/proposals/<uuid:proposal_id>/allow-assistant-apply")
@blueprint.response(200, ProposalDetailSchema)
def post_assistant_apply(proposal_id: UUID) -> ProposalDetailView:
    """Set assistantApplyAllowed on this approved assistant proposal, then apply it with every check of Apply."""
    user_id = get_request_user().id
    require_confirmation_to_decide(get_request_session(), Permission.APPLY, [proposal_id])
    commit_assistant_permission(user_id, proposal_id)
    return respond_with_proposal(apply_proposal(user_id, proposal_id))


def list_latest_messages(org_id: UUID) -> ChatPage:
    return chat.list_messages(get_request_membership(org_id), cursor=None, limit=DEFAULT_PAGE_SIZE)
