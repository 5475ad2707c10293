"""Delays the pushes of a series of changes, so that a phone receives them together and shows one summary."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import update

from countersign.core.database import db
from countersign.core.transactions import run_after_commit
from countersign.notifications.inbox import INBOX_EVENT
from countersign.notifications.models import Notification
from countersign.notifications.tasks import enqueue_push_delivery
from countersign.organizations.live_events import emit_to_users

HOLD_ID_KEY = "push_hold_id"


@contextmanager
def hold_pushes(hold_id: UUID) -> Iterator[None]:
    """Hold the pushes of the notifications that the block creates, then commit their release.

    The inbox lists them at once. If the block raises or the process dies, the hold ends after push.MAX_HOLD_DURATION.
    """
    db.session.info[HOLD_ID_KEY] = hold_id
    try:
        yield
    finally:
        del db.session.info[HOLD_ID_KEY]
    statement = update(Notification).where(Notification.hold_id == hold_id).values(hold_id=None)
    if user_ids := set(db.session.scalars(statement.returning(Notification.user_id))):
        emit_to_users(INBOX_EVENT, user_ids)
        run_after_commit(enqueue_push_delivery)
    db.session.commit()


def get_hold_id() -> UUID | None:
    hold_id: UUID | None = db.session.info.get(HOLD_ID_KEY)
    return hold_id
