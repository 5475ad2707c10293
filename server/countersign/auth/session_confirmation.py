"""Confirmation of a session by a mailed code or an operator. A code has the id of its session."""

from contextlib import suppress

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError

from countersign.audit.events import record_audit_event
from countersign.auth.email_codes import (
    REQUEST_LIFETIME,
    commit_and_send_email_code,
    commit_code_attempt,
    create_email_code,
)
from countersign.auth.models import CodePurpose, DeviceSession, EmailCode
from countersign.core.database import db
from countersign.core.runtime import get_now


def commit_confirmation_start(device_session: DeviceSession) -> EmailCode:
    """Mail a code, which replaces the session's previous one."""
    session_id, user = device_session.id, device_session.user
    is_expired = EmailCode.created_at <= get_now() - REQUEST_LIFETIME
    db.session.execute(delete(EmailCode).filter_by(id=session_id).where(is_expired))
    # The savepoint is rolled back if an earlier or concurrent request has created the code.
    with suppress(IntegrityError), db.session.begin_nested():
        create_email_code(CodePurpose.DEVICE_CONFIRMATION, user.email, user.locale, session_id)
    db.session.commit()
    return commit_and_send_email_code(session_id, CodePurpose.DEVICE_CONFIRMATION)


def has_valid_code(device_session: DeviceSession) -> bool:
    email_code = db.session.get(EmailCode, device_session.id)
    return bool(email_code and email_code.expires_at and email_code.expires_at > get_now())


def confirm_session_by_code(device_session: DeviceSession, code: str) -> None:
    """A request for a confirmed session succeeds, so that it is safe to repeat."""
    if device_session.confirmed_at is None:
        db.session.delete(commit_code_attempt(device_session.id, CodePurpose.DEVICE_CONFIRMATION, code))
        commit_session_confirmation(device_session, is_by_operator=False)


def commit_session_confirmation(device_session: DeviceSession, *, is_by_operator: bool) -> None:
    device_session.confirmed_at = get_now()
    actor_id = None if is_by_operator else device_session.user_id
    record_audit_event("session.confirmed", subject_id=device_session.id, actor_id=actor_id)
    db.session.commit()
