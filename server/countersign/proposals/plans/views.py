"""A plan and its progress as one member sees them."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.organizations.models import Membership
from countersign.proposals.changes.registry import list_allowed_changes
from countersign.proposals.models import Proposal, ProposalState, ProposalType
from countersign.proposals.plans.models import PlanStep, StepKind
from countersign.proposals.plans.plan import CampaignPlan
from countersign.proposals.plans.steps import load_progress
from countersign.proposals.targets import build_campaign_target


class StepStatus(StrEnum):
    NOT_SENT = "not_sent"
    SENDING = "sending"
    CREATED = "created"
    REFUSED = "refused"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class StepView:
    row: PlanStep
    status: StepStatus


@dataclass(frozen=True)
class PlanView:
    values: CampaignPlan
    page_name: str
    instagram_name: str | None
    pixel_name: str | None
    steps: list[StepView]
    created_campaign_external_id: str | None
    # Set once the created campaign is in the cache.
    created_campaign_id: UUID | None
    can_propose_resume: bool


def build_plan_view(proposal: Proposal, viewer: Membership) -> PlanView | None:
    if proposal.type != ProposalType.CAMPAIGN_PLAN:
        return None
    progress = load_progress(proposal)
    plan, asset_names = progress.plan, proposal.after["asset_names"]
    external_id = progress.get_step(StepKind.CAMPAIGN).external_id
    campaign_query = select(Campaign).filter_by(org_id=proposal.org_id, external_id=external_id)
    campaign = db.session.scalar(campaign_query) if external_id else None
    allowed_changes = list_allowed_changes(viewer, build_campaign_target(campaign)) if campaign else []
    return PlanView(
        values=plan,
        page_name=asset_names[plan.page_id],
        instagram_name=asset_names.get(plan.instagram_user_id),
        pixel_name=asset_names.get(plan.pixel_id),
        steps=[StepView(step, get_step_status(step, proposal)) for step in progress.steps],
        created_campaign_external_id=external_id,
        created_campaign_id=campaign.id if campaign else None,
        can_propose_resume=proposal.state == ProposalState.APPLIED and ProposalType.RESUME in allowed_changes,
    )


def get_step_status(step: PlanStep, proposal: Proposal) -> StepStatus:
    if step.external_id is not None:
        return StepStatus.CREATED
    if step.write_started_at is None:
        return StepStatus.NOT_SENT
    if step.is_refused:
        return StepStatus.REFUSED
    return StepStatus.SENDING if proposal.state == ProposalState.APPLYING else StepStatus.UNKNOWN
