"""The mail that lists a user's notifications that are still unread and actionable."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from countersign.auth.models import User
from countersign.core.database import build_id_filter, db
from countersign.core.mail import EmailUndeliverableError, MailUnavailableError, send_mail
from countersign.core.runtime import get_now
from countersign.notifications.inbox import IS_UNREAD, select_notifications
from countersign.notifications.models import Notification, NotificationPreference
from countersign.notifications.preferences import build_channel_filter
from countersign.organizations.models import Membership

MAIL_DELAY = timedelta(minutes=5)
MAX_LISTED_COUNT = 20
INBOX_URL = "countersign://notifications"


def list_due_user_ids() -> Sequence[UUID]:
    is_due = Notification.is_mail_pending & (Notification.created_at <= get_now() - MAIL_DELAY)
    return db.session.scalars(select(Notification.user_id).where(is_due).distinct()).all()


def commit_digest_delivery(user_id: UUID) -> None:
    """Mail one digest once an actionable notification is MAIL_DELAY old. An SMTP outage leaves it pending.

    The digest includes the newer ones, so that a stream of proposals causes at most one mail per MAIL_DELAY.
    """
    # An advisory lock, because row locks would make the user's requests wait for the SMTP server.
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtextextended(f"digest:{user_id}", 0)))):
        return
    pending_ids = db.session.scalars(select(Notification.id).filter_by(user_id=user_id, is_mail_pending=True)).all()
    notifications = list_actionable_notifications(user_id, pending_ids)
    processed_ids = set(pending_ids)
    if notifications and notifications[0].created_at <= get_now() - MAIL_DELAY:
        try:
            send_digest(db.session.get_one(User, user_id), notifications)
        except MailUnavailableError:
            db.session.rollback()
            return
    else:
        processed_ids -= {notification.id for notification in notifications}
    is_processed = build_id_filter(Notification.id, list(processed_ids))
    db.session.execute(update(Notification).where(is_processed).values(is_mail_pending=False))
    db.session.commit()


def list_actionable_notifications(user_id: UUID, notification_ids: Sequence[UUID]) -> list[Notification]:
    """Return those of notification_ids on which the user can still act, oldest first."""
    memberships = db.session.scalars(select(Membership).filter_by(user_id=user_id))
    permissions = {(row.org_id, permission) for row in memberships for permission in (None, *row.permissions)}
    statement = select_notifications(user_id).where(
        build_id_filter(Notification.id, notification_ids),
        IS_UNREAD,
        ~Notification.is_resolved,
        build_channel_filter(NotificationPreference.is_mail_enabled),
    )
    notifications = db.session.scalars(statement.order_by(Notification.created_at))
    return [row for row in notifications if (row.org_id, row.required_permission) in permissions]


def send_digest(user: User, notifications: Sequence[Notification]) -> None:
    latest_per_subject = list({notification.subject_id: notification for notification in notifications}.values())
    # A rejected address would be rejected again, so it counts as processed.
    with suppress(EmailUndeliverableError):
        send_mail(
            "notification_digest",
            user.email,
            user.locale,
            notifications=latest_per_subject[:MAX_LISTED_COUNT],
            total_count=len(latest_per_subject),
            inbox_url=INBOX_URL,
        )
