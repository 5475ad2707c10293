"""The drafts of earlier replies: how the model receives them, and their replacement by a revised draft."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from countersign.assistant.models import ChatMessage, Draft
from countersign.assistant.tools.change_drafts import draft_budget_change, draft_status_change
from countersign.assistant.tools.plan_drafts import draft_campaign_plan
from countersign.assistant.tools.runner import build_draft_key, encode_result
from countersign.assistant.tools.values import describe_values
from countersign.core.assistant_model import ModelTurn, ToolCall, ToolTurn, Turn
from countersign.core.database import JsonObject, build_id_filter, db
from countersign.proposals.models import Proposal, ProposalType

# Mistral accepts only call ids of nine letters or digits.
CALL_ID_LENGTH = 9


def load_drafts_by_message(message_ids: Sequence[UUID]) -> dict[UUID, list[Draft]]:
    statement = (
        select(Draft)
        .options(joinedload(Draft.account), joinedload(Draft.proposal).load_only(Proposal.id))
        .where(build_id_filter(Draft.message_id, message_ids))
        .order_by(Draft.sequence_number)
    )
    drafts = defaultdict(list)
    for draft in db.session.scalars(statement):
        drafts[draft.message_id].append(draft)
    return drafts


def build_draft_turns(drafts: Sequence[Draft]) -> list[Turn]:
    """Repeat drafts as tool calls. A model would imitate a draft in the reply's text, which creates no card."""
    if not drafts:
        return []
    calls = [*map(build_draft_call, drafts)]
    results = [
        ToolTurn(call.id, encode_result(describe_state(draft))) for call, draft in zip(calls, drafts, strict=True)
    ]
    return [ModelTurn("", calls), *results]


def build_draft_call(draft: Draft) -> ToolCall:
    values = describe_values(draft.account, draft.after)
    target_ids = {"campaign_id": draft.campaign_id, "ad_set_id": draft.ad_set_id}
    match draft.type:
        case ProposalType.CAMPAIGN_PLAN:
            tool_name, arguments = draft_campaign_plan.__name__, {"account_id": draft.ad_account_id, **values}
        case ProposalType.SET_DAILY_BUDGET:
            tool_name, arguments = draft_budget_change.__name__, target_ids | values
        case _:
            tool_name, arguments = draft_status_change.__name__, {**target_ids, "type": draft.type}
    given_arguments = {name: value for name, value in arguments.items() if value is not None}
    return ToolCall(
        draft.id.hex[-CALL_ID_LENGTH:], tool_name, encode_result(given_arguments | {"reason": draft.reason})
    )


def describe_state(draft: Draft) -> JsonObject:
    if draft.proposal:
        return {"status": "The user sent it, possibly after editing it.", "proposal_id": draft.proposal.id}
    if draft.is_replaced:
        return {"status": "A later draft replaced it."}
    return {"status": "The user sees a draft card. It is not sent.", "draft_id": draft.id}


def replace_earlier_drafts(reply: ChatMessage, drafts: Sequence[Draft], revised_ids: Collection[UUID]) -> None:
    """Mark the chat's unsent drafts that are in revised_ids or concern the same change as one of drafts."""
    keys = {*map(build_draft_key, drafts)}
    statement = (
        select(Draft)
        .join(ChatMessage, ChatMessage.id == Draft.message_id)
        .where(ChatMessage.org_id == reply.org_id, ChatMessage.user_id == reply.user_id, ChatMessage.id != reply.id)
        .where(~Draft.is_replaced, ~Draft.proposal.has())
    )
    for draft in db.session.scalars(statement):
        if draft.id in revised_ids or build_draft_key(draft) in keys:
            draft.is_replaced = True
