"""Password change and reset. Both revoke the user's other sessions and cancel pending resets."""

from uuid import UUID

from sqlalchemy import ColumnElement

from countersign.audit.events import record_audit_event
from countersign.auth.devices import revoke_sessions
from countersign.auth.email_codes import (
    commit_and_send_email_code,
    commit_code_attempt,
    create_email_code,
    delete_email_codes,
    lock_email_code,
)
from countersign.auth.errors import CodeRequestNotFoundError, PasswordIncorrectError
from countersign.auth.models import CodePurpose, DeviceSession, EmailCode, SecurityNoticeKind, User
from countersign.auth.passwords import (
    hash_password,
    lock_unchanged_password,
    require_uncommon_password,
    verify_password,
)
from countersign.auth.security_notices import add_security_notice
from countersign.auth.users import find_user_by_email, normalize_email
from countersign.core.database import db


def require_password(user: User, password: str) -> None:
    """The password stays the same until the caller's transaction ends."""
    if not (verify_password(user.password_hash, password) and lock_unchanged_password(user)):
        raise PasswordIncorrectError(f"Incorrect password for user id={user.id}")


def change_password(current_session: DeviceSession, current_password: str, new_password: str) -> None:
    user = current_session.user
    require_password(user, current_password)
    add_security_notice(user, SecurityNoticeKind.PASSWORD_CHANGED, current_session.device_name)
    commit_password(user, new_password, "user.password_changed", DeviceSession.id != current_session.id)


def commit_password_reset_start(email: str, locale: str) -> EmailCode:
    email_code = create_email_code(CodePurpose.PASSWORD_RESET, normalize_email(email), locale)
    db.session.commit()
    return send_password_reset_code(email_code.id)


def send_password_reset_code(reset_id: UUID) -> EmailCode:
    """Mail a code, or a notice without one if the address has no user.

    Both cases run the same queries and one SMTP exchange, so the result, errors and duration reveal nothing.
    """
    has_user = find_user_by_email(lock_email_code(reset_id, CodePurpose.PASSWORD_RESET).email) is not None
    template_name = "password_reset_code" if has_user else "password_reset_no_account"
    return commit_and_send_email_code(reset_id, CodePurpose.PASSWORD_RESET, template_name)


def complete_password_reset(reset_id: UUID, code: str, new_password: str, device_name: str) -> User:
    """Store new_password and revoke every session. The caller signs the requesting device in."""
    user = find_user_by_email(commit_code_attempt(reset_id, CodePurpose.PASSWORD_RESET, code).email)
    if user is None:
        raise CodeRequestNotFoundError(f"Password reset id={reset_id} has no user")
    add_security_notice(user, SecurityNoticeKind.PASSWORD_CHANGED, device_name)
    commit_password(user, new_password, "user.password_reset")
    return user


def commit_password(user: User, password: str, event_kind: str, *session_conditions: ColumnElement[bool]) -> None:
    require_uncommon_password(password)
    user.password_hash = hash_password(password)
    # The UPDATE waits for a login that holds the row lock, so that the revocation includes its session.
    db.session.flush()
    record_audit_event(event_kind, subject_id=user.id, actor_id=user.id)
    revoke_sessions(user.id, *session_conditions, actor_id=user.id)
    delete_email_codes(CodePurpose.PASSWORD_RESET, user.email)
    db.session.commit()
