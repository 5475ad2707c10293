"""Rate limits of signing in, as context managers. The API and the console share their counters.

An agency shares one client address, so successful logins are not counted and the limits per address are high.
"""

from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from flask import Response, g
from flask_limiter.util import get_remote_address

from countersign.api.rate_limits import limiter
from countersign.auth.email_codes import find_code_email
from countersign.auth.errors import (
    CodeAttemptsExceededError,
    CodeIncorrectError,
    InvalidCredentialsError,
    PasswordIncorrectError,
)
from countersign.auth.models import DeviceSession
from countersign.auth.users import normalize_email
from countersign.core.errors import ApiError


@dataclass
class LimitedAttempt:
    """Flask-Limiter's callbacks take no arguments, so count_attempt keeps this for them until the request ends."""

    key: str
    is_successful: bool = False
    error: ApiError | None = None


def limit_logins(email: str) -> AbstractContextManager[None]:
    return count_attempt(hash_email(email), check_login_limits)


def limit_password_checks(device_session: DeviceSession) -> AbstractContextManager[None]:
    return count_attempt(str(device_session.id), check_password_limits)


def limit_code_mails(email: str) -> AbstractContextManager[None]:
    return count_attempt(hash_email(email), check_code_mail_limits)


def limit_code_resends(code_id: UUID) -> AbstractContextManager[None]:
    return count_attempt(load_code_key(code_id), check_code_mail_limits)


def limit_code_checks(code_id: UUID) -> AbstractContextManager[None]:
    return count_attempt(load_code_key(code_id), check_code_limits)


@contextmanager
def count_attempt(key: str, check_limits: Callable[[], None]) -> Iterator[None]:
    g.limited_attempt = attempt = LimitedAttempt(key)
    check_limits()
    try:
        yield
    except ApiError as error:
        attempt.error = error
        raise
    attempt.is_successful = True


def hash_email(email: str) -> str:
    """Redis stores no addresses."""
    return sha256(normalize_email(email).encode()).hexdigest()


def load_code_key(code_id: UUID) -> str:
    return hash_email(find_code_email(code_id) or str(code_id))


def get_attempt() -> LimitedAttempt:
    attempt: LimitedAttempt = g.limited_attempt
    return attempt


def get_key() -> str:
    return get_attempt().key


def get_key_and_address() -> str:
    return f"{get_key()}:{get_remote_address()}"


def is_failed_login(_response: Response) -> bool:
    return isinstance(get_attempt().error, InvalidCredentialsError | PasswordIncorrectError)


def is_failed_code(_response: Response) -> bool:
    return isinstance(get_attempt().error, CodeIncorrectError | CodeAttemptsExceededError)


def is_successful(_response: Response) -> bool:
    return get_attempt().is_successful


# A conditional limit counts a request when it ends. This one counts at the start, which bounds a concurrent burst.
limit_bursts = limiter.limit("20 per second", key_func=get_key)


@limit_bursts
@limiter.shared_limit("10 per 15 minutes", "failed-logins", key_func=get_key_and_address, deduct_when=is_failed_login)
@limiter.shared_limit("50 per hour", "failed-logins", key_func=get_key, deduct_when=is_failed_login)
@limiter.shared_limit("100 per 15 minutes", "failed-logins", deduct_when=is_failed_login)
def check_login_limits() -> None:
    """The lowest limit is per email and address, so that failures from one address cannot lock the user out."""


@limiter.shared_limit("10 per hour", "failed-passwords", key_func=get_key, deduct_when=is_failed_login)
def check_password_limits() -> None:
    """Per session, so that failures on a stolen device cannot stop the user from changing the password on another."""


@limit_bursts
@limiter.shared_limit("6 per hour; 20 per day", "sent-codes", key_func=get_key, deduct_when=is_successful)
@limiter.shared_limit("200 per hour", "code-requests")
def check_code_mail_limits() -> None:
    """A mail that was not sent does not count against the email."""


@limit_bursts
@limiter.shared_limit("20 per hour", "failed-codes", key_func=get_key, deduct_when=is_failed_code)
@limiter.shared_limit("100 per 15 minutes", "failed-codes", deduct_when=is_failed_code)
def check_code_limits() -> None:
    """Per email, so that requesting more codes gives no more attempts."""
