"""Delivery of stored notifications to phones."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from countersign.auth.devices import build_active_filter
from countersign.auth.models import DeviceSession
from countersign.core.database import JsonObject, build_id_filter, commit_before_request, db
from countersign.core.interfaces import SocketMessage
from countersign.core.runtime import get_adapters, get_now
from countersign.notifications.inbox import IS_ACCESSIBLE, IS_UNREAD, select_notifications
from countersign.notifications.models import Notification, NotificationPreference
from countersign.notifications.preferences import build_channel_filter

PUSH_EVENT = "notification.pushed"
BATCH_SIZE = 100
# The longest lifetime of a proposal.
MAX_PUSH_AGE = timedelta(days=7)
MAX_PUSHABLE_COUNT = 100
MAX_HOLD_DURATION = timedelta(minutes=2)
IS_PUSHABLE = IS_UNREAD & ~Notification.is_resolved & build_channel_filter(NotificationPreference.is_push_enabled)

logger = logging.getLogger(__name__)


class SocketPushSender:
    """The production PushSender. It reaches the user's open apps; a closed app polls list_pushable_notifications."""

    def send(self, user_id: UUID, kind: str, payload: JsonObject) -> None:
        session_ids = db.session.scalars(select(DeviceSession.id).where(build_active_filter(user_id))).all()
        commit_before_request()
        if session_ids:
            message = SocketMessage([*map(str, session_ids)], PUSH_EVENT, {"kind": kind, **payload})
            get_adapters().socket_relay.publish(message)


def commit_push_deliveries() -> None:
    """Send each pending notification once, outside any transaction: a decision or an apply updates the same rows."""
    while (notifications := commit_push_claims()) is not None:
        for index, notification in enumerate(notifications):
            try:
                send_push(notification)
            except ConnectionError as error:
                logger.warning("Pushes stay pending until the next run: %s", error)
                commit_pending_flags([unsent.id for unsent in notifications[index:]], is_pending=True)
                return


def commit_push_claims() -> list[Notification] | None:
    """Take up to BATCH_SIZE pending notifications, and return those to send, or None if none was pending.

    Row locks divide them between concurrent tasks. If this process is killed, phones get them by their poll.
    """
    statement = (
        select(Notification, IS_PUSHABLE & IS_ACCESSIBLE)
        .where(Notification.is_push_pending, build_released_filter())
        .order_by(Notification.created_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Notification, key_share=True, skip_locked=True)
    )
    rows = db.session.execute(statement).all()
    commit_pending_flags([notification.id for notification, _ in rows], is_pending=False)
    return [notification for notification, is_pushable in rows if is_pushable] if rows else None


def commit_pending_flags(notification_ids: list[UUID], *, is_pending: bool) -> None:
    is_listed = build_id_filter(Notification.id, notification_ids)
    db.session.execute(update(Notification).where(is_listed).values(is_push_pending=is_pending))
    db.session.commit()


def send_push(notification: Notification) -> None:
    payload = {
        "notificationId": str(notification.id),
        "orgId": str(notification.org_id),
        "subjectId": str(notification.subject_id),
    }
    get_adapters().push_sender.send(notification.user_id, notification.kind, payload)


def list_pushable_notifications(user_id: UUID) -> Sequence[Notification]:
    """List what a phone of user_id should display now, newest first."""
    statement = select_notifications(user_id).where(IS_PUSHABLE, Notification.created_at > get_now() - MAX_PUSH_AGE)
    statement = statement.where(build_released_filter())
    return db.session.scalars(statement.order_by(Notification.created_at.desc()).limit(MAX_PUSHABLE_COUNT)).all()


def build_released_filter() -> ColumnElement[bool]:
    return Notification.hold_id.is_(None) | (Notification.created_at < get_now() - MAX_HOLD_DURATION)
