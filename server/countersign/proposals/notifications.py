"""Who is told about each event of a proposal."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial
from typing import assert_never
from uuid import UUID

from countersign.notifications.creation import notify_members
from countersign.notifications.inbox import mark_subject_read
from countersign.notifications.kinds import NotificationKind as Kind
from countersign.organizations.live_events import emit_to_account
from countersign.organizations.models import Membership, Permission
from countersign.proposals.models import Proposal, ProposalState
from countersign.proposals.models import ProposalEvent as Event
from countersign.proposals.permissions import can_apply, can_approve
from countersign.proposals.targets import find_target

FINAL_EVENTS = (Event.REJECTED, Event.WITHDRAWN, Event.APPLIED, Event.FAILED, Event.EXPIRED, Event.OUT_OF_DATE)


@dataclass(frozen=True)
class Recipients:
    includes: Callable[[Membership], bool]
    required_permission: Permission | None = None
    # After one of these, the recipients have nothing left to do.
    resolving_events: Sequence[Event] = ()


def announce_proposal_event(proposal: Proposal, event: Event, actor_id: UUID | None, push_hold_id: UUID | None) -> None:
    """Add the live event and the notifications of event to the caller's transaction."""
    if event is Event.WRITE_STARTED:
        return
    emit_to_account("proposal.changed", proposal.org_id, proposal.ad_account_id, proposal.id)
    if actor_id and event is not Event.CREATED:
        mark_subject_read(actor_id, proposal.id)

    notify_recipients = partial(notify_of_proposal, proposal, actor_id=actor_id, push_hold_id=push_hold_id)
    match event:
        case Event.CREATED | Event.APPROVAL_REVOKED:
            notify_recipients(Kind.PROPOSAL_WAITING, get_next_actors(proposal))
        case Event.APPROVED:
            applier_ids = notify_recipients(Kind.PROPOSAL_APPROVED, get_next_actors(proposal))
            if proposal.proposed_by_id not in applier_ids:
                notify_recipients(Kind.PROPOSAL_OUTCOME, get_user_recipients(proposal.proposed_by_id))
        case Event.FAILED:
            # The applier is included: a batch or an unconfirmed write fails after the applier's request has ended.
            user_ids = (proposal.proposed_by_id, proposal.decided_by_id, proposal.applied_by_id)
            notify_recipients(Kind.PROPOSAL_FAILED, get_user_recipients(*user_ids))
        case Event.REJECTED | Event.APPLIED | Event.EXPIRED | Event.OUT_OF_DATE:
            notify_recipients(Kind.PROPOSAL_OUTCOME, get_user_recipients(proposal.proposed_by_id))
        case Event.WITHDRAWN | Event.APPLYING | Event.RELEASED | Event.ASSISTANT_APPLY_ALLOWED | Event.LINKED_AS_REVERT:
            pass
        case _:
            assert_never(event)


def get_next_actors(proposal: Proposal) -> Recipients:
    """Return those who may approve a waiting proposal, or apply an approved one."""
    if proposal.state == ProposalState.WAITING:
        return Recipients(partial(can_approve, proposal=proposal), Permission.APPROVE, (Event.APPROVED, *FINAL_EVENTS))
    return Recipients(partial(can_apply, proposal=proposal), Permission.APPLY, (Event.APPROVAL_REVOKED, *FINAL_EVENTS))


def get_user_recipients(*user_ids: UUID | None) -> Recipients:
    return Recipients(lambda membership: membership.user_id in user_ids)


def notify_of_proposal(
    proposal: Proposal,
    kind: Kind,
    recipients: Recipients,
    actor_id: UUID | None = None,
    push_hold_id: UUID | None = None,
) -> list[UUID]:
    """Return the ids of the notified users."""
    return notify_members(
        kind,
        org_id=proposal.org_id,
        ad_account_id=proposal.ad_account_id,
        subject_id=proposal.id,
        actor_id=actor_id,
        is_recipient=recipients.includes,
        required_permission=recipients.required_permission,
        parameters=build_notification_parameters(proposal),
        resolving_audit_kinds=[event.audit_kind for event in recipients.resolving_events],
        push_hold_id=push_hold_id,
    )


def build_notification_parameters(proposal: Proposal) -> dict[str, str]:
    """targetKind and targetName are absent for a plan, and in notifications stored by release 0.1.0."""
    parameters = {
        "accountName": proposal.account.name,
        "campaignName": proposal.campaign_name,
        "proposalType": proposal.type,
        "proposalState": proposal.state,
    }
    if target := find_target(proposal):
        parameters |= {"targetKind": target.kind, "targetName": target.ad_object.name}
    return parameters
