"""Refusals of the service functions, in the user's words."""

import math
from collections.abc import Iterator
from contextlib import contextmanager

from flask import flash
from flask_limiter import RateLimitExceeded
from wtforms import Form

from countersign.api.rate_limits import get_retry_seconds
from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.web_console.formatting import format_count

# Each text is formatted with the error's details. An error without a text is shown as an error page.
REFUSAL_TEXTS = {
    "invalid_credentials": "The email or password is incorrect.",
    "password_incorrect": "This password is incorrect.",
    "password_too_common": "This password is too easy to guess. A few unrelated words work well.",
    "email_already_used": "This email already has an account. Sign in, or reset your password.",
    "email_undeliverable": "Our mail server can’t deliver to this address. Check the spelling.",
    "mail_unavailable": "We couldn’t send the email. Try again in a minute.",
    "code_incorrect": "This code is incorrect. Attempts left: {attempts_left}.",
    "code_expired": "This code has expired. Ask for a new one.",
    "code_attempts_exceeded": "Too many incorrect codes. Ask for a new one.",
    "code_request_not_found": "This request is no longer valid. Start again.",
    "resend_too_soon": "You can ask for a new code in {retry_after_seconds} s.",
    "last_owner": "An organization needs an owner. Make another member an owner first.",
    "invitation_expired": "This invitation has expired. Ask an admin to send it again.",
    "apply_in_progress": "A change is being applied to Meta right now. Try again when it has finished.",
    "alert_rule_limit_reached": "At most {max_count} rules can be on. Turn another one off first.",
    "connection_refused": "Meta refused the check: {meta_message}",
    "connection_check_unavailable": "Meta isn’t answering, so nothing was saved. Try again in a few minutes.",
    "app_credentials_invalid": "Meta doesn’t accept this app ID with this secret. Copy both from App settings, Basic.",
    "token_invalid": "Meta doesn’t accept this token. It is incomplete or was revoked: generate a new one.",
    "token_expired": "This token expired on {expired_at:%b %d, %Y}. Generate a new one.",
    "token_app_mismatch": "This token was issued by another Meta app. Generate one for app {app_id}.",
    "token_scopes_missing": "This token lacks {scopes}. Generate a new one and select every listed permission.",
    "business_inaccessible": "Meta has no business manager with this ID that the token’s system user belongs to.",
}


@contextmanager
def report_refusal(form: Form | None = None, **field_names: str) -> Iterator[None]:
    """Suppress a refusal and show it: in the form, or as a flashed message if form is None.

    field_names maps an error code to the field that shows it. Other codes are shown above the form.
    """
    try:
        yield
    except RateLimitExceeded:
        show_text(form, "rate_limited", describe_rate_limit(), field_names)
    except ApiError as error:
        if error.code not in REFUSAL_TEXTS:
            raise
        db.session.rollback()
        show_text(form, error.code, describe_refusal(error), field_names)


def describe_refusal(error: ApiError) -> str:
    details = {
        name: ", ".join(map(str, value)) if isinstance(value, list) else value for name, value in error.details.items()
    }
    return REFUSAL_TEXTS[error.code].format(**details)


def describe_rate_limit() -> str:
    return f"Too many attempts. Try again in {format_count(math.ceil(get_retry_seconds() / 60), 'minute')}."


def show_text(form: Form | None, error_code: str, text: str, field_names: dict[str, str]) -> None:
    if form is None:
        flash(text, "danger")
    elif error_code in field_names:
        form[field_names[error_code]].errors = [text]
    else:
        form.form_errors.append(text)
