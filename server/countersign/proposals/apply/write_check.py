"""The check that precedes every write to Meta, for changes and for each step of a plan."""

from uuid import UUID

from sqlalchemy import select

from countersign.ad_accounts.models import BusinessManager
from countersign.core.database import db
from countersign.core.errors import ApiError, PermissionDeniedError
from countersign.organizations.models import Organization
from countersign.proposals.approvals import has_valid_approval, lock_membership
from countersign.proposals.errors import AccountDisconnectedError, ApprovalRevokedError, ProposalExpiredError
from countersign.proposals.models import Proposal
from countersign.proposals.permissions import can_apply


class WritesStoppedError(ApiError):
    status_code, code = 409, "writes_stopped"


def require_writes_allowed(org_id: UUID) -> None:
    """Raise during a stop. Otherwise the share lock delays a new stop until the caller's transaction ends."""
    organization = db.session.get_one(Organization, org_id, with_for_update={"read": True}, populate_existing=True)
    if organization.write_stopped:
        raise WritesStoppedError("Writes stopped by admin")


def require_write_authorization(proposal: Proposal, applier_id: UUID | None) -> None:
    """Check the stop, the applier, the approval, the expiry and the connection of the locked proposal.

    Share locks keep the results true until the transaction ends.
    """
    require_writes_allowed(proposal.org_id)
    if not can_apply(lock_membership(proposal.org_id, applier_id), proposal):
        raise PermissionDeniedError(f"user_id={applier_id} may not apply proposal_id={proposal.id}")
    if not has_valid_approval(proposal):
        raise ApprovalRevokedError(f"user_id={proposal.decided_by_id} may no longer approve proposal_id={proposal.id}")
    if proposal.is_past_expiry:
        raise ProposalExpiredError(f"proposal_id={proposal.id} has expires_at={proposal.expires_at}")
    if not db.session.scalar(select(BusinessManager.connected).filter_by(id=proposal.account.bm_id)):
        raise AccountDisconnectedError(
            f"The business manager of ad_account_id={proposal.ad_account_id} is disconnected"
        )
