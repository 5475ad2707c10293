from datetime import timedelta

from sqlalchemy import update

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.notifications.models import Notification


def settle_notifications() -> None:
    """Record the back-dated notifications as delivered, and those older than a day as read."""
    db.session.execute(update(Notification).values(is_push_pending=False, is_mail_pending=False))
    is_old = Notification.created_at < get_now() - timedelta(days=1)
    db.session.execute(update(Notification).where(is_old).values(read_at=Notification.created_at))
    db.session.commit()
