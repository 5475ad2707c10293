"""The sequence of requests that creates a plan's objects."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from countersign.core.database import db
from countersign.proposals.models import Proposal
from countersign.proposals.plans.models import PlanStep, StepKind
from countersign.proposals.plans.plan import CampaignPlan, parse_plan


@dataclass(frozen=True)
class PlanProgress:
    proposal: Proposal
    plan: CampaignPlan
    steps: Sequence[PlanStep]

    def find_next_step(self) -> PlanStep | None:
        return next((step for step in self.steps if step.external_id is None), None)

    def get_step(self, kind: StepKind, ad_index: int = 0) -> PlanStep:
        return next(step for step in self.steps if (step.kind, step.ad_index) == (kind, ad_index))

    def get_created_id(self, kind: StepKind, ad_index: int = 0) -> str:
        external_id = self.get_step(kind, ad_index).external_id
        if external_id is None:
            raise ValueError(f"The step with kind={kind} and ad_index={ad_index} has not created its object")
        return external_id

    def get_image_hash(self, ad_index: int) -> str:
        return self.get_created_id(StepKind.IMAGE, map_first_ad_indexes(self.plan)[self.plan.ads[ad_index].image_id])

    def get_image_content(self, step: PlanStep) -> bytes:
        if step.image is None:
            raise ValueError(f"The step with kind={step.kind} has no image")
        return step.image.content

    def get_object_name(self, step: PlanStep) -> str:
        """Each name is unique in its parent, so a read can find the object after a request with an unknown outcome."""
        match step.kind:
            case StepKind.CREATIVE:
                return f"Countersign {self.proposal.id} #{step.ad_index + 1}"
            case StepKind.AD:
                return f"{self.plan.name} #{step.ad_index + 1}"
            case StepKind.IMAGE | StepKind.CAMPAIGN | StepKind.AD_SET:
                return self.plan.name


def build_steps(proposal: Proposal, plan: CampaignPlan) -> list[PlanStep]:
    """Images and creatives come first, so that a refusal of the ads' content leaves no incomplete campaign."""
    ad_indexes = range(len(plan.ads))
    steps = [
        *(
            PlanStep(kind=StepKind.IMAGE, ad_index=ad_index, image_id=image_id)
            for image_id, ad_index in map_first_ad_indexes(plan).items()
        ),
        *(PlanStep(kind=StepKind.CREATIVE, ad_index=ad_index) for ad_index in ad_indexes),
        PlanStep(kind=StepKind.CAMPAIGN, ad_index=0),
        PlanStep(kind=StepKind.AD_SET, ad_index=0),
        *(PlanStep(kind=StepKind.AD, ad_index=ad_index) for ad_index in ad_indexes),
    ]
    for position, step in enumerate(steps):
        step.proposal, step.position = proposal, position
    return steps


def map_first_ad_indexes(plan: CampaignPlan) -> dict[UUID, int]:
    image_ids = [ad.image_id for ad in plan.ads]
    return {image_id: image_ids.index(image_id) for image_id in image_ids}


def load_progress(proposal: Proposal) -> PlanProgress:
    statement = select(PlanStep).filter_by(proposal_id=proposal.id).order_by(PlanStep.position)
    steps = db.session.scalars(statement.execution_options(populate_existing=True)).all()
    return PlanProgress(proposal, parse_plan(proposal.after), steps)
