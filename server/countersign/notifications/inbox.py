"""A user's notifications, across the organizations and ad accounts that the user can access now."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, func, select, update
from sqlalchemy.orm import joinedload

from countersign.core.database import db
from countersign.core.errors import NotFoundError
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.notifications.models import Notification
from countersign.organizations.access import build_member_access_filter
from countersign.organizations.live_events import emit_to_user
from countersign.organizations.models import Membership

INBOX_EVENT = "inbox.changed"
RETENTION_PERIOD = timedelta(days=90)
INBOX_ORDER = SortOrder("notifications", [Notification.created_at, Notification.id], is_descending=True)
IS_UNREAD = Notification.read_at.is_(None)
IS_ACCESSIBLE = exists().where(
    Membership.user_id == Notification.user_id,
    Membership.org_id == Notification.org_id,
    Notification.ad_account_id.is_(None) | build_member_access_filter(Notification.ad_account_id),
)


@dataclass(frozen=True)
class UnreadCount:
    org_id: UUID
    count: int


def select_notifications(user_id: UUID) -> Select[Notification]:
    names = joinedload(Notification.organization, innerjoin=True), joinedload(Notification.actor)
    return select(Notification).where(Notification.user_id == user_id, IS_ACCESSIBLE).options(*names)


def list_notifications(
    user_id: UUID, org_id: UUID | None, is_unread: bool, cursor: str | None, limit: int
) -> Page[Notification]:
    statement = select_notifications(user_id)
    if org_id:
        statement = statement.where(Notification.org_id == org_id)
    if is_unread:
        statement = statement.where(IS_UNREAD)
    return select_page(statement, INBOX_ORDER, cursor, limit)


def count_unread_notifications(user_id: UUID) -> Sequence[UnreadCount]:
    statement = (
        select(Notification.org_id, func.count())
        .where(Notification.user_id == user_id, IS_UNREAD, IS_ACCESSIBLE)
        .group_by(Notification.org_id)
    )
    return [UnreadCount(org_id, count) for org_id, count in db.session.execute(statement)]


def commit_notification_read(user_id: UUID, notification_id: UUID) -> None:
    is_requested = Notification.id == notification_id
    if db.session.scalar(select_notifications(user_id).where(is_requested)) is None:
        raise NotFoundError(f"Notification id={notification_id} was not found")
    mark_read(user_id, is_requested)
    db.session.commit()


def commit_inbox_read(user_id: UUID, created_until: datetime) -> None:
    """created_until is the time of the newest notification that the user saw. Later ones stay unread."""
    mark_read(user_id, Notification.created_at <= created_until)
    db.session.commit()


def mark_subject_read(user_id: UUID, subject_id: UUID) -> None:
    """Mark the notifications about a subject on which user_id has acted. It waits for no lock; the caller commits."""
    unlocked_ids = (
        select(Notification.id)
        .where(Notification.user_id == user_id, Notification.subject_id == subject_id, IS_UNREAD)
        .with_for_update(key_share=True, skip_locked=True)
    )
    mark_read(user_id, Notification.id.in_(unlocked_ids))


def mark_read(user_id: UUID, condition: ColumnElement[bool]) -> None:
    statement = update(Notification).where(Notification.user_id == user_id, IS_UNREAD, condition)
    if db.session.scalars(statement.values(read_at=get_now()).returning(Notification.id)).all():
        emit_to_user(INBOX_EVENT, user_id)


def commit_old_notification_deletion() -> None:
    db.session.execute(delete(Notification).where(Notification.created_at < get_now() - RETENTION_PERIOD))
    db.session.commit()
