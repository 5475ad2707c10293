"""Who may do what with a proposal. The app shows these results and does not repeat the rules."""

from enum import StrEnum

from countersign.organizations.models import Membership, Permission, Role
from countersign.proposals.changes.registry import list_allowed_changes
from countersign.proposals.models import OPEN_STATES, Proposal, ProposalSource, ProposalState, ProposalType
from countersign.proposals.targets import find_target

REPEATABLE_STATES = (ProposalState.EXPIRED, ProposalState.OUT_OF_DATE, ProposalState.REJECTED, ProposalState.FAILED)


class ProposalAction(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    APPLY = "apply"
    ALLOW_ASSISTANT_APPLY = "allow_assistant_apply"
    WITHDRAW = "withdraw"


class WaitingFor(StrEnum):
    APPROVAL = "approval"
    APPLY = "apply"
    STOP_LIFT = "stop_lift"
    # The approver lost the permission or the account, so the approval cannot be applied.
    APPROVER_ACCESS = "approver_access"
    META_CONFIRMATION = "meta_confirmation"


def can_approve(membership: Membership | None, proposal: Proposal) -> bool:
    """Like can_apply, it ignores the proposal's state."""
    return (
        membership is not None
        and membership.has_permission(Permission.APPROVE)
        and membership.can_access_account(proposal.ad_account_id)
        and (membership.user_id != proposal.proposed_by_id or membership.role == Role.OWNER)
    )


def can_apply(membership: Membership | None, proposal: Proposal) -> bool:
    return (
        membership is not None
        and membership.has_permission(Permission.APPLY)
        and membership.can_access_account(proposal.ad_account_id)
    )


def list_allowed_actions(proposal: Proposal, viewer: Membership, approver: Membership | None) -> list[ProposalAction]:
    """Apply stays listed during an emergency stop, so that the user sees the refusal."""
    if proposal.state not in OPEN_STATES or proposal.is_past_expiry:
        return []
    is_approved = proposal.state == ProposalState.APPROVED
    is_applicable = is_approved and can_apply(viewer, proposal) and can_approve(approver, proposal)
    conditions = {
        ProposalAction.APPROVE: not is_approved and can_approve(viewer, proposal),
        ProposalAction.REJECT: viewer.has_permission(Permission.APPROVE),
        ProposalAction.APPLY: is_applicable,
        ProposalAction.ALLOW_ASSISTANT_APPLY: is_applicable and proposal.source == ProposalSource.ASSISTANT,
        ProposalAction.WITHDRAW: viewer.user_id == proposal.proposed_by_id,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def get_batch_action(proposal: Proposal, allowed_actions: list[ProposalAction]) -> ProposalAction | None:
    """Return the action that may be taken in a batch. A plan is approved on its own, so that its ads are seen."""
    if ProposalAction.APPLY in allowed_actions:
        return ProposalAction.APPLY
    if ProposalAction.APPROVE in allowed_actions and proposal.type != ProposalType.CAMPAIGN_PLAN:
        return ProposalAction.APPROVE
    return None


def can_propose_again(proposal: Proposal, viewer: Membership) -> bool:
    """Return whether the proposal ended without its change, and viewer may propose that change on current values."""
    if proposal.state not in REPEATABLE_STATES:
        return False
    if target := find_target(proposal):
        return proposal.type in list_allowed_changes(viewer, target)
    return viewer.has_permission(Permission.PROPOSE) and proposal.account.is_editable


def get_waiting_for(proposal: Proposal, viewer: Membership, approver: Membership | None) -> WaitingFor | None:
    match proposal.state:
        case ProposalState.WAITING:
            return WaitingFor.APPROVAL
        case ProposalState.APPROVED if not can_approve(approver, proposal):
            return WaitingFor.APPROVER_ACCESS
        case ProposalState.APPROVED:
            return WaitingFor.STOP_LIFT if viewer.organization.write_stopped else WaitingFor.APPLY
        case ProposalState.APPLYING:
            return WaitingFor.META_CONFIRMATION
        case _:
            return None
