"""Creation of a plan proposal. It reads from Meta and sends nothing."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.proposals.creation import DEFAULT_EXPIRY_HOURS, commit_new_proposal
from countersign.proposals.errors import ProposalIdConflictError
from countersign.proposals.models import Proposal, ProposalSource, ProposalState, ProposalType
from countersign.proposals.plans.options import commit_and_fetch_plan_options, get_account_for_plan
from countersign.proposals.plans.plan import CampaignPlan, parse_plan, serialize_plan
from countersign.proposals.plans.steps import build_steps
from countersign.proposals.plans.validation import validate_plan


@dataclass(frozen=True)
class PlanRequest:
    # Chosen by the client, so that a repeated request does not create a second proposal.
    id: UUID
    ad_account_id: UUID
    after: CampaignPlan
    reason: str
    expires_in_hours: int = DEFAULT_EXPIRY_HOURS


def create_plan_proposal(user_id: UUID, request: PlanRequest, source: ProposalSource = ProposalSource.USER) -> Proposal:
    account, membership = get_account_for_plan(user_id, request.ad_account_id)
    if stored_proposal := db.session.get(Proposal, request.id):
        return require_same_request(stored_proposal, user_id, request)

    plan = request.after
    used_asset_ids = [*filter(None, (plan.page_id, plan.instagram_user_id, plan.pixel_id))]
    options = commit_and_fetch_plan_options(account, membership, used_asset_ids)
    validate_plan(plan, account.id, options, membership)

    asset_names = options.map_asset_names()
    now = get_now()
    proposal = Proposal(
        id=request.id,
        org_id=account.org_id,
        ad_account_id=account.id,
        type=ProposalType.CAMPAIGN_PLAN,
        before={},
        # The names come from Meta, so an approver never sees a name that the proposer chose for an id.
        after=serialize_plan(plan) | {"asset_names": {asset_id: asset_names[asset_id] for asset_id in used_asset_ids}},
        reason=request.reason,
        proposed_by_id=user_id,
        source=source,
        created_at=now,
        expires_at=now + timedelta(hours=request.expires_in_hours),
        baseline={},
        baseline_read_at=now,
        state=ProposalState.WAITING,
        state_changed_at=now,
    )
    db.session.add_all(build_steps(proposal, plan))
    if not commit_new_proposal(proposal):
        return require_same_request(db.session.get_one(Proposal, request.id), user_id, request)
    return proposal


def require_same_request(proposal: Proposal, user_id: UUID, request: PlanRequest) -> Proposal:
    is_own_plan = proposal.type == ProposalType.CAMPAIGN_PLAN and proposal.proposed_by_id == user_id
    if not is_own_plan or rebuild_request(proposal) != request:
        raise ProposalIdConflictError(f"id={request.id} belongs to a proposal with another proposer or body")
    return proposal


def rebuild_request(proposal: Proposal) -> PlanRequest:
    plan = parse_plan(proposal.after)
    return PlanRequest(proposal.id, proposal.ad_account_id, plan, proposal.reason, proposal.expires_in_hours)
