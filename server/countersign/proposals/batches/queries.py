from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.organizations.models import Membership
from countersign.proposals.batches.models import IS_UNFINISHED, Batch, BatchItem
from countersign.proposals.queries import NAME_LOADERS

# Twice the longest duration of a batch.
RECENT_PERIOD = timedelta(hours=1)
MAX_RECENT_COUNT = 3

BATCHES_WITH_PROPOSALS = (
    select(Batch)
    .options(selectinload(Batch.items).options(joinedload(BatchItem.proposal).options(*NAME_LOADERS)))
    .execution_options(populate_existing=True)
)


def find_batch(batch_id: UUID) -> Batch | None:
    return db.session.scalar(BATCHES_WITH_PROPOSALS.where(Batch.id == batch_id))


def list_recent_batches(membership: Membership) -> Sequence[Batch]:
    """List the member's own latest batches, newest first."""
    statement = BATCHES_WITH_PROPOSALS.where(
        Batch.org_id == membership.org_id,
        Batch.requested_by_id == membership.user_id,
        Batch.created_at > get_now() - RECENT_PERIOD,
    )
    return db.session.scalars(statement.order_by(Batch.created_at.desc()).limit(MAX_RECENT_COUNT)).all()


def list_unfinished_batch_ids() -> Sequence[UUID]:
    return db.session.scalars(select(Batch.id).where(IS_UNFINISHED).order_by(Batch.created_at)).all()
