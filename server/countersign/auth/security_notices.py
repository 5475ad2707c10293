"""Mail about a sign-in or a password change. The request only stores it, so it waits for neither SMTP nor Redis."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from babel import Locale
from babel.dates import format_datetime
from sqlalchemy import delete, func, select

from countersign.auth.models import SecurityNotice, SecurityNoticeKind, User
from countersign.core.advisory_locks import try_advisory_lock
from countersign.core.database import build_id_filter, commit_before_request, db
from countersign.core.mail import EmailUndeliverableError, MailUnavailableError, send_mail
from countersign.core.runtime import build_console_url, get_now

MAX_LISTED_NOTICES = 10
# A notice that the SMTP server has deferred for this long is dropped.
DELIVERY_TIMEOUT = timedelta(days=7)


def add_security_notice(user: User, kind: SecurityNoticeKind, device_name: str) -> None:
    db.session.add(SecurityNotice(user_id=user.id, kind=kind, device_name=device_name, created_at=get_now()))


def commit_notice_deliveries() -> None:
    """Try one mail per user and kind, so that repeated sign-ins cannot flood a mailbox. A concurrent run returns."""
    with try_advisory_lock("security-notice-mail") as lock:
        if lock is None:
            return
        db.session.execute(delete(SecurityNotice).where(SecurityNotice.created_at < get_now() - DELIVERY_TIMEOUT))
        db.session.commit()
        columns = (SecurityNotice.user_id, SecurityNotice.kind)
        statement = select(*columns).group_by(*columns).order_by(func.min(SecurityNotice.created_at))
        for user_id, kind in db.session.execute(statement).all():
            with suppress(MailUnavailableError):
                commit_notice_delivery(user_id, kind)


def commit_notice_delivery(user_id: UUID, kind: SecurityNoticeKind) -> None:
    statement = select(SecurityNotice).filter_by(user_id=user_id, kind=kind).order_by(SecurityNotice.created_at)
    user, notices = db.session.get_one(User, user_id), db.session.scalars(statement).all()
    commit_before_request()
    # The user can have been deleted during this run.
    if not notices:
        return
    with suppress(EmailUndeliverableError):
        send_notice_mail(user, kind, notices)
    notice_ids = [notice.id for notice in notices]
    db.session.execute(delete(SecurityNotice).where(build_id_filter(SecurityNotice.id, notice_ids)))
    db.session.commit()


def send_notice_mail(user: User, kind: SecurityNoticeKind, notices: Sequence[SecurityNotice]) -> None:
    locale = Locale.parse(user.locale, sep="-")
    events = [
        {"device_name": notice.device_name, "time": format_datetime(notice.created_at, "long", locale=locale)}
        for notice in notices[:MAX_LISTED_NOTICES]
    ]
    send_mail(
        kind,
        user.email,
        user.locale,
        events=events,
        omitted_count=len(notices) - len(events),
        reset_url=build_console_url("/forgot-password"),
    )
