"""Proposals as one member sees them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.auth.models import User
from countersign.campaigns.links import build_ads_manager_url
from countersign.core.database import db
from countersign.metrics.campaign_list import load_period_totals
from countersign.metrics.periods import Period
from countersign.metrics.totals import Totals
from countersign.organizations.models import Membership
from countersign.proposals.actions import (
    ProposalAction,
    WaitingFor,
    can_propose_again,
    get_batch_action,
    get_waiting_for,
    list_allowed_actions,
)
from countersign.proposals.models import OPEN_STATES, Proposal, ProposalState
from countersign.proposals.plans.views import PlanView, build_plan_view
from countersign.proposals.queries import reload_with_names


class TimelineKind(StrEnum):
    CREATED = "created"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    ASSISTANT_APPLY_ALLOWED = "assistant_apply_allowed"
    APPLYING = "applying"
    RELEASED = "released"
    APPLIED = "applied"
    FAILED = "failed"
    EXPIRED = "expired"
    OUT_OF_DATE = "out_of_date"


TIMELINE_KINDS_BY_AUDIT_KIND = {f"proposal.{kind}": kind for kind in TimelineKind}


@dataclass(frozen=True)
class TimelineEvent:
    kind: TimelineKind
    actor: User | None
    # For a released attempt: the error code of the refusal, or "interrupted".
    cause: str | None
    created_at: datetime


@dataclass(frozen=True)
class CampaignReference:
    name: str
    external_id: str | None


@dataclass(frozen=True)
class ProposalView:
    row: Proposal
    allowed_actions: list[ProposalAction]
    waiting_for: WaitingFor | None
    campaign_week: Totals | None

    @property
    def campaign(self) -> CampaignReference:
        return CampaignReference(self.row.campaign_name, self.row.campaign_external_id)

    @property
    def batch_action(self) -> ProposalAction | None:
        return get_batch_action(self.row, self.allowed_actions)

    @property
    def is_self_approved(self) -> bool:
        return self.row.decided_by_id == self.row.proposed_by_id and self.row.state != ProposalState.REJECTED


@dataclass(frozen=True)
class ProposalDetailView(ProposalView):
    timeline: list[TimelineEvent]
    plan: PlanView | None
    can_propose_again: bool

    @property
    def ads_manager_url(self) -> str:
        external_id = self.plan.created_campaign_external_id if self.plan else self.row.campaign_external_id
        return build_ads_manager_url(self.row.account, external_id)


def build_views(proposals: Sequence[Proposal], viewer: Membership) -> list[ProposalView]:
    approvers = load_approvers(proposals, viewer.org_id)
    campaign_ids = [row.campaign_id for row in proposals if row.campaign_id and row.state in OPEN_STATES]
    weeks = load_period_totals(viewer.org_id, campaign_ids, Period.LAST_7_DAYS)
    views = []
    for proposal in proposals:
        approver = approvers.get(proposal.decided_by_id)
        allowed_actions = list_allowed_actions(proposal, viewer, approver)
        waiting_for = get_waiting_for(proposal, viewer, approver)
        week = weeks.get(proposal.campaign_id) if proposal.campaign_id and proposal.state in OPEN_STATES else None
        views.append(ProposalView(proposal, allowed_actions, waiting_for, week))
    return views


def build_detail_view(proposal: Proposal, viewer: Membership) -> ProposalDetailView:
    [view] = build_views([reload_with_names(proposal)], viewer)
    return ProposalDetailView(
        **vars(view),
        timeline=load_timeline(proposal.id),
        plan=build_plan_view(proposal, viewer),
        can_propose_again=can_propose_again(proposal, viewer),
    )


def load_approvers(proposals: Sequence[Proposal], org_id: UUID) -> dict[UUID | None, Membership]:
    user_ids = {proposal.decided_by_id for proposal in proposals if proposal.state == ProposalState.APPROVED}
    if not user_ids:
        return {}
    statement = select(Membership).where(Membership.org_id == org_id, Membership.user_id.in_(user_ids))
    return {membership.user_id: membership for membership in db.session.scalars(statement)}


def load_timeline(proposal_id: UUID) -> list[TimelineEvent]:
    statement = (
        select(AuditEvent, User)
        .outerjoin(User, User.id == AuditEvent.actor_id)
        .where(AuditEvent.subject_id == proposal_id, AuditEvent.kind.in_(TIMELINE_KINDS_BY_AUDIT_KIND))
        .order_by(AuditEvent.id)
    )
    return [
        TimelineEvent(TIMELINE_KINDS_BY_AUDIT_KIND[event.kind], actor, event.details.get("cause"), event.created_at)
        for event, actor in db.session.execute(statement)
    ]
