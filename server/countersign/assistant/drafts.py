"""Drafts as their user sees them, and the step from a draft to a waiting proposal."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from countersign.ad_accounts.scope import require_accessible_accounts
from countersign.assistant.errors import DraftReplacedError, DraftTargetChangedError
from countersign.assistant.models import ChatMessage, Draft, build_readable_filter
from countersign.core.database import JsonObject, build_id_filter, db
from countersign.core.errors import NotFoundError
from countersign.organizations.access import build_access_filter, get_accessible_resource
from countersign.organizations.live_events import emit_to_user
from countersign.organizations.models import Membership, Permission
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.creation import ChangeRequest, create_proposal
from countersign.proposals.errors import CampaignChangedError
from countersign.proposals.expiry import commit_due_expiry
from countersign.proposals.models import CHANGE_TYPES, Proposal, ProposalSource, ProposalType
from countersign.proposals.plans.creation import PlanRequest, create_plan_proposal
from countersign.proposals.plans.plan import CampaignPlan, parse_plan
from countersign.proposals.targets import get_target, get_target_ids, has_target_ids
from countersign.proposals.views import CampaignReference


@dataclass(frozen=True)
class DraftView:
    row: Draft
    viewer: Membership

    @property
    def proposal_id(self) -> UUID | None:
        return self.row.proposal.id if self.row.proposal else None

    @property
    def can_send(self) -> bool:
        return not (self.row.proposal or self.row.is_replaced) and self.viewer.has_permission(Permission.PROPOSE)

    @property
    def needs_confirmation(self) -> bool:
        draft = self.row
        return draft.type in CHANGE_TYPES and get_change_definition(draft.type).needs_confirmation(
            draft.before, draft.after
        )

    @property
    def campaign(self) -> CampaignReference:
        campaign = self.row.campaign
        if campaign is None:
            return CampaignReference(self.row.after["name"], external_id=None)
        return CampaignReference(campaign.name, campaign.external_id)

    @property
    def plan(self) -> CampaignPlan | None:
        return parse_plan(self.row.after) if self.row.type == ProposalType.CAMPAIGN_PLAN else None


def load_draft_views(viewer: Membership, message_ids: Sequence[UUID]) -> dict[UUID, list[DraftView]]:
    """Map message ids to their drafts. Drafts in accounts that viewer can no longer access are omitted."""
    statement = (
        select(Draft)
        .options(joinedload(Draft.account), joinedload(Draft.campaign), joinedload(Draft.ad_set))
        .options(joinedload(Draft.proposal).load_only(Proposal.id))
        .where(build_id_filter(Draft.message_id, message_ids))
        .where(build_access_filter(viewer, Draft.org_id, Draft.ad_account_id))
        .order_by(Draft.sequence_number)
    )
    views = defaultdict(list)
    for draft in db.session.scalars(statement):
        views[draft.message_id].append(DraftView(draft, viewer))
    return views


def get_draft_view(user_id: UUID, draft_id: UUID) -> DraftView:
    draft, membership = get_accessible_resource(user_id, Draft, draft_id)
    own_message = select(ChatMessage.id).filter_by(id=draft.message_id, user_id=user_id)
    if not db.session.scalar(own_message.where(build_readable_filter(membership.account_ids))):
        raise NotFoundError(f"Draft id={draft_id} was not found")
    return DraftView(draft, membership)


def require_current_draft(draft: Draft) -> None:
    if draft.is_replaced and draft.proposal is None:
        raise DraftReplacedError(f"A later draft replaced draft_id={draft.id}")


def send_draft(user_id: UUID, draft_id: UUID, shown_budget_minor: int | None = None) -> Proposal:
    """Propose the stored values. A draft that was already sent returns its proposal.

    shown_budget_minor is the current budget on the user's card. A refusal on another device can have updated the draft.
    """
    draft = get_draft_view(user_id, draft_id).row
    if draft.proposal:
        proposal, _ = get_accessible_resource(user_id, Proposal, draft.proposal.id)
        commit_due_expiry(proposal)
        return proposal
    require_current_draft(draft)
    if draft.type is ProposalType.SET_DAILY_BUDGET:
        return commit_budget_proposal(user_id, draft, shown_budget_minor or draft.before["daily_budget_minor"])
    return commit_draft_proposal(user_id, build_request(draft, draft.before))


def commit_budget_proposal(user_id: UUID, draft: Draft, before_minor: int) -> Proposal:
    """If the budget in Meta differs from before_minor, refuse and store it, so that the draft can be sent again."""
    try:
        return commit_draft_proposal(user_id, build_request(draft, {"daily_budget_minor": before_minor}))
    except CampaignChangedError as error:
        if current_minor := error.details["daily_budget_minor"]:
            draft.before = {"daily_budget_minor": current_minor}
            emit_to_user("assistant.changed", user_id, draft.org_id)
            db.session.commit()
        raise


def build_request(draft: Draft, before: JsonObject) -> ChangeRequest | PlanRequest:
    if draft.type is ProposalType.CAMPAIGN_PLAN:
        return PlanRequest(draft.id, draft.ad_account_id, parse_plan(draft.after), draft.reason)
    target_ids = get_target_ids(get_target(draft))
    return ChangeRequest(draft.id, draft.type, target_ids, before, draft.after, draft.reason)


def send_edited_draft(user_id: UUID, draft_id: UUID, request: ChangeRequest | PlanRequest) -> Proposal:
    """Propose the values of request. The proposal takes the id of the draft instead of request.id."""
    view = get_draft_view(user_id, draft_id)
    draft = view.row
    require_current_draft(draft)
    if isinstance(request, PlanRequest):
        require_accessible_accounts(view.viewer, [request.ad_account_id])
        has_same_target = draft.type == ProposalType.CAMPAIGN_PLAN
    else:
        has_same_target = request.type == draft.type and has_target_ids(draft, request.target_ids)
    if not has_same_target:
        raise DraftTargetChangedError(f"The request has another type or target than draft_id={draft_id}")
    return commit_draft_proposal(user_id, replace(request, id=draft_id))


def commit_draft_proposal(user_id: UUID, request: ChangeRequest | PlanRequest) -> Proposal:
    if isinstance(request, PlanRequest):
        proposal = create_plan_proposal(user_id, request, ProposalSource.ASSISTANT)
    else:
        proposal = create_proposal(user_id, request, ProposalSource.ASSISTANT)
    emit_to_user("assistant.changed", user_id, proposal.org_id)
    db.session.commit()
    return proposal
