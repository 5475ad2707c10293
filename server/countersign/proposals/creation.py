"""Creation of a proposal to change a campaign or an ad set."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from countersign.ad_accounts.credentials import commit_and_create_guarded_client
from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject, db
from countersign.core.runtime import get_now, get_settings
from countersign.meta_api.errors import UNANSWERED_KINDS, GraphError, GraphErrorKind
from countersign.organizations.access import get_accessible_resource, require_permission
from countersign.organizations.models import Membership, Permission
from countersign.proposals.account_checks import require_editable_account
from countersign.proposals.baseline import build_baseline, has_values
from countersign.proposals.cache_updates import store_snapshot
from countersign.proposals.changes.definition import AdObjectValues, ChangeDefinition
from countersign.proposals.changes.registry import can_propose_change, get_change_definition
from countersign.proposals.errors import (
    AccountUnreadableError,
    CampaignChangedError,
    ChangeNotAvailableError,
    ProposalIdConflictError,
)
from countersign.proposals.invalidation import commit_changed_proposals
from countersign.proposals.models import (
    CHANGE_TYPES,
    Proposal,
    ProposalEvent,
    ProposalSource,
    ProposalState,
    ProposalType,
)
from countersign.proposals.snapshots import (
    CachedSnapshot,
    MetaSnapshot,
    fetch_baseline_snapshot,
    get_cached_snapshot,
)
from countersign.proposals.states import record_proposal_event
from countersign.proposals.targets import Target, TargetIds, get_target, get_target_ids, resolve_target

DEFAULT_EXPIRY_HOURS = 24
MAX_EXPIRY_HOURS = 168


@dataclass(frozen=True)
class ChangeRequest:
    # Chosen by the client, so that a repeated request does not create a second proposal.
    id: UUID
    type: ProposalType
    target_ids: TargetIds
    before: JsonObject
    after: JsonObject
    reason: str
    expires_in_hours: int = DEFAULT_EXPIRY_HOURS


def create_proposal(user_id: UUID, request: ChangeRequest, source: ProposalSource = ProposalSource.USER) -> Proposal:
    campaign, membership = get_accessible_resource(user_id, Campaign, request.target_ids.campaign_id)
    require_permission(membership, Permission.PROPOSE)
    if stored_proposal := db.session.get(Proposal, request.id):
        return require_same_request(stored_proposal, user_id, request)

    target, definition = resolve_target(campaign, request.target_ids), get_change_definition(request.type)
    snapshot = commit_baseline_read(target, definition)
    validate_change(membership, target, snapshot.get_object(target.external_id), request)

    now = get_now()
    proposal = Proposal(
        id=request.id,
        org_id=campaign.org_id,
        ad_account_id=campaign.ad_account_id,
        campaign_id=campaign.id,
        campaign_external_id=campaign.external_id,
        ad_set_id=request.target_ids.ad_set_id,
        type=request.type,
        before=request.before,
        after=request.after,
        reason=request.reason,
        proposed_by_id=user_id,
        source=source,
        created_at=now,
        expires_at=now + timedelta(hours=request.expires_in_hours),
        baseline=build_baseline(target, definition, snapshot, campaign.account.currency),
        baseline_read_at=snapshot.read_started_at,
        state=ProposalState.WAITING,
        state_changed_at=now,
    )
    if not commit_new_proposal(proposal):
        return require_same_request(db.session.get_one(Proposal, request.id), user_id, request)
    return proposal


def commit_new_proposal(proposal: Proposal) -> bool:
    """Commit the new proposal with its audit event. Return False if a concurrent request stored the same id."""
    db.session.add(proposal)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        if not isinstance(error.orig, UniqueViolation):
            raise
        return False
    # A plan's values are free text, which an audit event must not hold.
    values = {"before": proposal.before, "after": proposal.after} if proposal.type in CHANGE_TYPES else {}
    details = {"type": proposal.type, "source": proposal.source, **values}
    record_proposal_event(proposal, ProposalEvent.CREATED, proposal.proposed_by_id, details)
    db.session.commit()
    return True


def require_same_request(proposal: Proposal, user_id: UUID, request: ChangeRequest) -> Proposal:
    is_own_change = proposal.type in CHANGE_TYPES and proposal.proposed_by_id == user_id
    if not is_own_change or rebuild_request(proposal) != request:
        raise ProposalIdConflictError(f"id={request.id} belongs to a proposal with another proposer or body")
    return proposal


def rebuild_request(proposal: Proposal) -> ChangeRequest:
    return ChangeRequest(
        id=proposal.id,
        type=proposal.type,
        target_ids=get_target_ids(get_target(proposal)),
        before=proposal.before,
        after=proposal.after,
        reason=proposal.reason,
        expires_in_hours=proposal.expires_in_hours,
    )


def commit_baseline_read(target: Target, definition: ChangeDefinition) -> MetaSnapshot | CachedSnapshot:
    """Read the target from Meta and cache it, or use the cache if Meta is unreachable. Apply always reads from Meta.

    A pause also uses the cache if Meta refuses the read.
    """
    campaign = target.campaign
    if not definition.stops_delivery:
        require_editable_account(campaign.account)
    try:
        client = commit_and_create_guarded_client(campaign.account, get_settings().meta_read_timeout_seconds)
        snapshot = fetch_baseline_snapshot(client, target, definition)
    except GraphError as error:
        if definition.stops_delivery or error.kind in (*UNANSWERED_KINDS, GraphErrorKind.RATE_LIMITED):
            return get_cached_snapshot(campaign)
        raise AccountUnreadableError(f"Meta refused the read of campaign_id={campaign.id}: {error}") from error
    store_snapshot(target, snapshot)
    commit_changed_proposals(target)
    return snapshot


def validate_change(proposer: Membership, target: Target, current: AdObjectValues, request: ChangeRequest) -> None:
    account, definition = target.campaign.account, get_change_definition(request.type)
    if not has_values(current, request.before):
        raise CampaignChangedError(
            f"before={request.before} differs from the value in Meta",
            status=current.status,
            daily_budget_minor=current.daily_budget_minor,
        )
    if not can_propose_change(proposer, definition, target, current):
        raise ChangeNotAvailableError(f"type={request.type} is not available for external_id={target.external_id}")
    definition.validate_limits(proposer, account, request.before, request.after)
