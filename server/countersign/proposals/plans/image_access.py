"""An image is visible to its uploader, and to the members who may see a plan that uses it."""

from uuid import UUID

from sqlalchemy import select

from countersign.core.database import db
from countersign.core.errors import NotFoundError
from countersign.images.models import Image
from countersign.organizations.access import build_access_filter, find_membership
from countersign.organizations.models import Membership
from countersign.proposals.models import Proposal
from countersign.proposals.plans.models import PlanStep


def get_visible_image(user_id: UUID, image_id: UUID) -> Image:
    image = db.session.get(Image, image_id)
    membership = find_membership(user_id, image.org_id) if image else None
    if image is None or membership is None or not can_view_image(membership, image_id):
        raise NotFoundError(f"Image id={image_id} was not found")
    return image


def can_view_image(membership: Membership, image_id: UUID) -> bool:
    own_upload = select(Image.id).filter_by(id=image_id, org_id=membership.org_id, uploaded_by_id=membership.user_id)
    use_in_plan = (
        select(Proposal.id)
        .join(PlanStep)
        .where(PlanStep.image_id == image_id, build_access_filter(membership, Proposal.org_id, Proposal.ad_account_id))
    )
    return bool(db.session.scalar(select(own_upload.exists() | use_in_plan.exists())))
