"""Whether a member may approve or apply a proposal, whatever its state."""

from countersign.organizations.models import Membership, Permission, Role
from countersign.proposals.models import Proposal


def can_approve(membership: Membership | None, proposal: Proposal) -> bool:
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
