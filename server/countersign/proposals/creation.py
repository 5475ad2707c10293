"""Creation of a proposal to change a campaign or an ad set."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject, db
from countersign.core.errors import NotFoundError
from countersign.core.runtime import get_now
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Membership, Permission
from countersign.proposals.baseline import Snapshot, Target, build_baseline, get_cached_snapshot, has_values
from countersign.proposals.change_rules import list_allowed_changes, validate_budget
from countersign.proposals.errors import (
    AccountUnreadableError,
    CampaignChangedError,
    ChangeNotAvailableError,
    ProposalIdConflictError,
)
from countersign.proposals.invalidation import mark_changed_proposals
from countersign.proposals.live_read import fetch_live_snapshot
from countersign.proposals.models import Proposal, ProposalSource, ProposalState, ProposalType
from countersign.proposals.states import record_proposal_event

DEFAULT_EXPIRY_HOURS = 24
MAX_EXPIRY_HOURS = 168


@dataclass(frozen=True)
class ChangeRequest:
    # Chosen by the client, so that a repeated request does not create a second proposal.
    id: UUID
    type: ProposalType
    campaign_id: UUID
    before: JsonObject
    after: JsonObject
    reason: str
    ad_set_id: UUID | None = None
    expires_in_hours: int = DEFAULT_EXPIRY_HOURS


def create_proposal(user_id: UUID, request: ChangeRequest, source: ProposalSource = ProposalSource.USER) -> Proposal:
    campaign, membership = get_accessible_resource(user_id, Campaign, request.campaign_id)
    require_permission(membership, Permission.PROPOSE)
    if stored_proposal := db.session.get(Proposal, request.id):
        return require_same_request(stored_proposal, user_id, request)

    target = resolve_target(campaign, request)
    snapshot = read_baseline_snapshot(target)
    validate_change(membership, target, snapshot, request)

    now = get_now()
    proposal = Proposal(
        id=request.id,
        org_id=campaign.org_id,
        ad_account_id=campaign.ad_account_id,
        campaign_id=campaign.id,
        campaign_external_id=campaign.external_id,
        ad_set_id=request.ad_set_id,
        type=request.type,
        before=request.before,
        after=request.after,
        reason=request.reason,
        proposed_by_id=user_id,
        source=source,
        created_at=now,
        expires_at=now + timedelta(hours=request.expires_in_hours),
        baseline=build_baseline(target, snapshot),
        baseline_read_at=snapshot.read_started_at,
        state=ProposalState.WAITING,
        state_changed_at=now,
    )
    if not insert_proposal(proposal):
        return require_same_request(db.session.get_one(Proposal, request.id), user_id, request)
    return proposal


def insert_proposal(proposal: Proposal) -> bool:
    """Commit the new proposal with its audit event. Return False if a concurrent request stored the same id."""
    db.session.add(proposal)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        if not isinstance(error.orig, UniqueViolation):
            raise
        return False
    details = {"type": proposal.type, "before": proposal.before, "after": proposal.after, "source": proposal.source}
    record_proposal_event(proposal, "created", proposal.proposed_by_id, details)
    db.session.commit()
    return True


def require_same_request(proposal: Proposal, user_id: UUID, request: ChangeRequest) -> Proposal:
    stored_request = proposal.campaign_id and ChangeRequest(
        id=proposal.id,
        type=proposal.type,
        campaign_id=proposal.campaign_id,
        before=proposal.before,
        after=proposal.after,
        reason=proposal.reason,
        ad_set_id=proposal.ad_set_id,
        expires_in_hours=(proposal.expires_at - proposal.created_at) // timedelta(hours=1),
    )
    if proposal.proposed_by_id != user_id or stored_request != request:
        raise ProposalIdConflictError(f"id={request.id} belongs to a proposal with another proposer or body")
    return proposal


def resolve_target(campaign: Campaign, request: ChangeRequest) -> Target:
    ad_set = next((ad_set for ad_set in campaign.ad_sets if ad_set.id == request.ad_set_id), None)
    if request.ad_set_id and ad_set is None:
        raise NotFoundError(f"AdSet id={request.ad_set_id} was not found in campaign_id={campaign.id}")
    return Target(request.type, campaign, ad_set)


def read_baseline_snapshot(target: Target) -> Snapshot:
    """Read the target from Meta, or from the cache if Meta is unreachable. Apply always compares with a live read."""
    campaign = target.campaign
    if not campaign.account.readable:
        raise AccountUnreadableError(f"ad_account_id={campaign.ad_account_id} is marked as unreadable")
    try:
        snapshot = fetch_live_snapshot(target)
    except GraphError as error:
        if error.kind in (GraphErrorKind.UNAVAILABLE, GraphErrorKind.RATE_LIMITED):
            return get_cached_snapshot(campaign)
        raise AccountUnreadableError(f"Meta refused the read of campaign_id={campaign.id}: {error}") from error
    mark_changed_proposals(campaign.ad_account_id, campaign.id)
    db.session.commit()
    return snapshot


def validate_change(membership: Membership, target: Target, snapshot: Snapshot, request: ChangeRequest) -> None:
    account = target.campaign.account
    current = snapshot.get_object(target.external_id)
    if not has_values(current, request.before):
        raise CampaignChangedError(
            f"before={request.before} differs from the value in Meta",
            status=current.status,
            daily_budget_minor=current.daily_budget_minor,
        )
    if request.type not in list_allowed_changes(membership, account, current):
        raise ChangeNotAvailableError(f"type={request.type} is not available for external_id={target.external_id}")
    if request.type == ProposalType.SET_DAILY_BUDGET:
        validate_budget(membership, account, request.before["daily_budget_minor"], request.after["daily_budget_minor"])
