"""Who is told about each event of a proposal."""

from collections.abc import Callable, Sequence
from uuid import UUID

from countersign.notifications.creation import notify_members
from countersign.notifications.inbox import mark_subject_read
from countersign.notifications.kinds import NotificationKind as Kind
from countersign.organizations.live_events import emit_to_account
from countersign.organizations.models import Membership, Permission
from countersign.proposals.authorization import can_apply, can_approve
from countersign.proposals.models import Proposal
from countersign.proposals.models import ProposalState as State

FINAL_STATES = (State.REJECTED, State.WITHDRAWN, State.APPLIED, State.FAILED, State.EXPIRED, State.OUT_OF_DATE)


def announce_proposal_event(proposal: Proposal, event_name: str, actor_id: UUID | None) -> None:
    """Add the live event and the notifications of event_name to the caller's transaction."""
    if event_name == "write_started":
        return
    emit_to_account("proposal.changed", proposal.org_id, proposal.ad_account_id, proposal.id)
    if actor_id and event_name != "created":
        mark_subject_read(actor_id, proposal.id)

    match event_name:
        case "created":
            notify_next_actors(Kind.PROPOSAL_WAITING, proposal, actor_id)
        case State.APPROVED:
            if proposal.proposed_by_id not in notify_next_actors(Kind.PROPOSAL_APPROVED, proposal, actor_id):
                notify_proposer(proposal, actor_id)
        case State.FAILED:
            # The applier is included: a batch or an unconfirmed write fails after the applier's request has ended.
            user_ids = (proposal.proposed_by_id, proposal.decided_by_id, proposal.applied_by_id)
            _notify(Kind.PROPOSAL_FAILED, proposal, actor_id, lambda member: member.user_id in user_ids)
        case State.REJECTED | State.APPLIED | State.EXPIRED | State.OUT_OF_DATE:
            notify_proposer(proposal, actor_id)


def notify_next_actors(kind: Kind, proposal: Proposal, actor_id: UUID | None = None) -> list[UUID]:
    """Notify those who may approve a waiting proposal, or apply an approved one. Return their user ids."""
    if proposal.state == State.WAITING:
        can_act, permission, next_states = can_approve, Permission.APPROVE, [State.APPROVED, *FINAL_STATES]
    else:
        can_act, permission, next_states = can_apply, Permission.APPLY, list(FINAL_STATES)
    return _notify(kind, proposal, actor_id, lambda member: can_act(member, proposal), permission, next_states)


def notify_proposer(proposal: Proposal, actor_id: UUID | None) -> None:
    _notify(Kind.PROPOSAL_OUTCOME, proposal, actor_id, lambda member: member.user_id == proposal.proposed_by_id)


def _notify(
    kind: Kind,
    proposal: Proposal,
    actor_id: UUID | None,
    is_recipient: Callable[[Membership], bool],
    required_permission: Permission | None = None,
    resolving_states: Sequence[State] = (),
) -> list[UUID]:
    return notify_members(
        kind,
        org_id=proposal.org_id,
        ad_account_id=proposal.ad_account_id,
        subject_id=proposal.id,
        actor_id=actor_id,
        is_recipient=is_recipient,
        required_permission=required_permission,
        parameters={
            "accountName": proposal.account.name,
            "campaignName": proposal.campaign_name,
            "proposalType": proposal.type,
            "proposalState": proposal.state,
        },
        resolving_audit_kinds=[f"proposal.{state}" for state in resolving_states],
    )
