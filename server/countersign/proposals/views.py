"""Proposals as one member sees them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.auth.models import User, UserReference, find_reference_at
from countersign.campaigns.models import build_ads_manager_url
from countersign.core.database import db
from countersign.metrics.campaign_list import load_period_totals
from countersign.metrics.definitions import Totals
from countersign.metrics.deliveries import load_delivery_resolver
from countersign.metrics.periods import Period
from countersign.organizations.models import Membership
from countersign.proposals.campaign_lock import find_campaign_wait
from countersign.proposals.changes.registry import stops_delivery
from countersign.proposals.models import OPEN_STATES, Proposal, ProposalEvent, ProposalState
from countersign.proposals.permissions import (
    ProposalAction,
    WaitingFor,
    can_propose_again,
    get_batch_action,
    get_waiting_for,
    list_allowed_actions,
)
from countersign.proposals.plans.views import PlanView, build_plan_view
from countersign.proposals.queries import reload_with_names
from countersign.proposals.targets import get_target

UNLISTED_EVENTS = (ProposalEvent.WRITE_STARTED, ProposalEvent.LINKED_AS_REVERT, ProposalEvent.APPROVAL_REVOKED)
TIMELINE_EVENTS = tuple(event for event in ProposalEvent if event not in UNLISTED_EVENTS)
# A revocation is listed as a release whose cause is approval_revoked.
TIMELINE_EVENTS_BY_AUDIT_KIND = {event.audit_kind: event for event in TIMELINE_EVENTS} | {
    ProposalEvent.APPROVAL_REVOKED.audit_kind: ProposalEvent.RELEASED
}
UNAPPLIED_END_STATES = (ProposalState.FAILED, ProposalState.OUT_OF_DATE, ProposalState.EXPIRED)


@dataclass(frozen=True)
class TimelineEvent:
    kind: ProposalEvent
    actor: UserReference | None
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
    def proposed_by(self) -> UserReference:
        return self.row.proposed_by_reference

    @property
    def decided_by(self) -> UserReference | None:
        return self.row.decided_by_reference

    @property
    def applied_by(self) -> UserReference | None:
        return self.row.applied_by_reference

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
    may_still_spend: bool
    may_spend_until_applied: bool

    @property
    def ads_manager_url(self) -> str:
        external_id = self.plan.created_campaign_external_id if self.plan else self.row.campaign_external_id
        return build_ads_manager_url(self.row.account, external_id)


def build_views(proposals: Sequence[Proposal], viewer: Membership) -> list[ProposalView]:
    approvers = load_approvers(proposals, viewer.org_id)
    campaign_ids = [row.campaign_id for row in proposals if row.campaign_id and row.state in OPEN_STATES]
    weeks = load_period_totals(campaign_ids, Period.LAST_7_DAYS)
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
    timeline = load_timeline(proposal.id)
    return ProposalDetailView(
        **vars(view),
        timeline=timeline,
        plan=build_plan_view(proposal, viewer),
        can_propose_again=can_propose_again(proposal, viewer),
        may_still_spend=may_still_spend(proposal, is_apply_refused=is_apply_blocked(view, timeline)),
        may_spend_until_applied=may_spend_until_applied(proposal),
    )


def may_spend_until_applied(proposal: Proposal) -> bool:
    """Return whether proposal is an unapplied pause of a target that was active when it was last read."""
    if not stops_delivery(proposal.type) or proposal.state is ProposalState.APPLIED:
        return False
    target = get_target(proposal)
    return load_delivery_resolver([target.campaign]).resolve(target.campaign, target.ad_object).can_spend


def may_still_spend(proposal: Proposal, *, is_apply_refused: bool) -> bool:
    """Return whether a pause could not be applied, so that its target may still be spending."""
    return may_spend_until_applied(proposal) and (is_apply_refused or proposal.state in UNAPPLIED_END_STATES)


def is_apply_blocked(view: ProposalView, timeline: Sequence[TimelineEvent]) -> bool:
    """Return whether the latest apply of an approved proposal was refused, or an apply would be now."""
    if view.row.state is not ProposalState.APPROVED:
        return False
    is_released = bool(timeline) and timeline[-1].kind is ProposalEvent.RELEASED
    return is_released or view.waiting_for is not WaitingFor.APPLY or bool(find_campaign_wait(view.row))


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
        .where(AuditEvent.subject_id == proposal_id, AuditEvent.kind.in_(TIMELINE_EVENTS_BY_AUDIT_KIND))
        .order_by(AuditEvent.id)
    )
    return [
        TimelineEvent(
            kind=TIMELINE_EVENTS_BY_AUDIT_KIND[event.kind],
            actor=find_reference_at(actor, event.created_at),
            cause=event.details.get("cause"),
            created_at=event.created_at,
        )
        for event, actor in db.session.execute(statement)
    ]
