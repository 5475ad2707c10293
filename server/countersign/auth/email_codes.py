"""Numeric codes sent by email. An operation creates an EmailCode, and gives its id only to the requester."""

import hmac
import math
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select

from countersign.audit.events import record_audit_event
from countersign.auth.errors import (
    CodeAttemptsExceededError,
    CodeExpiredError,
    CodeIncorrectError,
    CodeRequestNotFoundError,
    ResendTooSoonError,
)
from countersign.auth.models import CODE_LENGTH, LONG_CODE_LENGTH, CodePurpose, EmailCode
from countersign.core.database import commit_before_request, db
from countersign.core.errors import ApiError
from countersign.core.mail import send_mail
from countersign.core.runtime import get_now, hash_with_secret_key

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
RESEND_INTERVAL = timedelta(seconds=60)
# After this time a request can no longer be confirmed or resent, and a periodic task deletes it.
REQUEST_LIFETIME = timedelta(days=1)
MAX_SHORT_RESET_CODES = 6


def create_email_code(purpose: CodePurpose, email: str, locale: str, code_id: UUID | None = None) -> EmailCode:
    """Add an unsent code to the caller's transaction."""
    now = get_now()
    email_code = EmailCode(
        id=code_id or uuid4(), purpose=purpose, email=email, locale=locale, resend_available_at=now, created_at=now
    )
    db.session.add(email_code)
    record_audit_event("email_code.requested", subject_id=email_code.id, actor_id=None, details={"purpose": purpose})
    return email_code


def commit_and_send_email_code(code_id: UUID, purpose: CodePurpose, template_name: str | None = None) -> EmailCode:
    """Mail a new code. The previous code stays valid if the mail fails, and no lock is held during SMTP."""
    email_code = lock_email_code(code_id, purpose)
    if wait_seconds := get_resend_wait_seconds(email_code):
        raise ResendTooSoonError(f"A new code is available in {wait_seconds} s", retry_after_seconds=wait_seconds)
    email_code.resend_available_at = get_now() + RESEND_INTERVAL
    email_code.sent_count += 1
    db.session.commit()

    code_length = choose_code_length(email_code)
    commit_before_request()
    code = f"{secrets.randbelow(10**code_length):0{code_length}}"
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    template_name = template_name or f"{purpose}_code"
    try:
        send_mail(template_name, email_code.email, email_code.locale, code=code, lifetime_minutes=lifetime_minutes)
    except ApiError:
        email_code = lock_email_code(code_id, purpose)
        email_code.resend_available_at = get_now()
        email_code.sent_count -= 1
        db.session.commit()
        raise

    email_code = lock_email_code(code_id, purpose)
    email_code.code_hash = hash_code(code_id, code)
    email_code.code_length = code_length
    email_code.expires_at = get_now() + CODE_LIFETIME
    email_code.failed_attempt_count = 0
    record_audit_event("email_code.sent", subject_id=code_id, actor_id=None)
    db.session.commit()
    return email_code


def choose_code_length(email_code: EmailCode) -> int:
    """Give a long code once the pending resets of the email have had MAX_SHORT_RESET_CODES.

    Refusing further resets would let a stranger block the mailbox's owner, so the length bounds guessing instead.
    Each request has committed its own count, so concurrent requests cannot exceed the maximum.
    """
    if email_code.purpose != CodePurpose.PASSWORD_RESET:
        return CODE_LENGTH
    statement = select(func.sum(EmailCode.sent_count)).where(
        EmailCode.email == email_code.email,
        EmailCode.purpose == email_code.purpose,
        EmailCode.created_at > get_now() - REQUEST_LIFETIME,
    )
    return LONG_CODE_LENGTH if (db.session.scalar(statement) or 0) > MAX_SHORT_RESET_CODES else CODE_LENGTH


def commit_code_attempt(code_id: UUID, purpose: CodePurpose, code: str) -> EmailCode:
    """Return the locked row if code is correct. The caller deletes it in the same transaction."""
    email_code = lock_email_code(code_id, purpose)
    if email_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise CodeAttemptsExceededError(f"Code id={code_id} has {MAX_FAILED_ATTEMPTS} failed attempts")
    if email_code.code_hash is None or email_code.expires_at is None or email_code.expires_at <= get_now():
        raise CodeExpiredError(f"Code id={code_id} has expires_at={email_code.expires_at}")
    if hmac.compare_digest(email_code.code_hash, hash_code(code_id, code)):
        return email_code

    email_code.failed_attempt_count += 1
    record_audit_event("email_code.attempt_failed", subject_id=code_id, actor_id=None)
    db.session.commit()
    attempts_left = MAX_FAILED_ATTEMPTS - email_code.failed_attempt_count
    if attempts_left == 0:
        raise CodeAttemptsExceededError(f"Code id={code_id} has {MAX_FAILED_ATTEMPTS} failed attempts")
    raise CodeIncorrectError(f"Incorrect value for code id={code_id}", attempts_left=attempts_left)


def delete_email_codes(purpose: CodePurpose, email: str) -> None:
    """Delete every request of email for purpose. A row that a concurrent confirmation has locked is skipped."""
    code_ids = select(EmailCode.id).filter_by(purpose=purpose, email=email).with_for_update(skip_locked=True)
    db.session.execute(delete(EmailCode).where(EmailCode.id.in_(code_ids)))


def commit_expired_request_deletion() -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.created_at <= get_now() - REQUEST_LIFETIME))
    db.session.commit()


def lock_email_code(code_id: UUID, purpose: CodePurpose) -> EmailCode:
    """Select the row FOR UPDATE, so that concurrent requests cannot exceed the attempt and resend limits."""
    email_code = db.session.get(EmailCode, code_id, with_for_update=True, populate_existing=True)
    if email_code is None or email_code.purpose != purpose or email_code.created_at <= get_now() - REQUEST_LIFETIME:
        raise CodeRequestNotFoundError(f"No pending request has id={code_id} and purpose={purpose}")
    return email_code


def find_code_email(code_id: UUID) -> str | None:
    return db.session.scalar(select(EmailCode.email).filter_by(id=code_id))


def get_resend_wait_seconds(email_code: EmailCode) -> int:
    return max(0, math.ceil((email_code.resend_available_at - get_now()).total_seconds()))


def hash_code(code_id: UUID, code: str) -> str:
    return hash_with_secret_key(f"email-code:{code_id}:{code}")
