"""Rate limits of signing in, as context managers. The API and the console share their counters.

An agency shares one client network, so successful logins are not counted and the limits per network are high.
No limit of a password reset counts per email alone, so a stranger cannot keep the mailbox's owner out.
"""

from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from flask import Response, g

from countersign.api.rate_limits import get_client_network, limiter
from countersign.auth.email_codes import find_code_email
from countersign.auth.errors import (
    CodeAttemptsExceededError,
    CodeIncorrectError,
    InvalidCredentialsError,
    PasswordIncorrectError,
)
from countersign.auth.models import DeviceSession
from countersign.auth.sessions import has_signed_in_from
from countersign.auth.users import normalize_email
from countersign.core.errors import ApiError

# The usual allocation to one site, which holds 65,536 client networks.
IPV6_SITE_PREFIX_LENGTH = 48


@dataclass
class LimitedAttempt:
    """Flask-Limiter's callbacks take no arguments, so count_attempt keeps this for them until the request ends."""

    key: str
    is_successful: bool = False
    error: ApiError | None = None


def limit_logins(email: str) -> AbstractContextManager[None]:
    is_known_network = has_signed_in_from(email, get_client_network())
    return count_attempt(hash_email(email), check_login_limits if is_known_network else check_new_network_limits)


def limit_password_checks(device_session: DeviceSession) -> AbstractContextManager[None]:
    return count_attempt(str(device_session.id), check_password_limits)


def limit_sign_up_mails(email: str) -> AbstractContextManager[None]:
    return count_attempt(hash_email(email), check_code_mail_limits)


def limit_sign_up_resends(sign_up_id: UUID) -> AbstractContextManager[None]:
    return count_attempt(load_code_key(sign_up_id), check_code_mail_limits)


def limit_sign_up_checks(sign_up_id: UUID) -> AbstractContextManager[None]:
    return count_attempt(load_code_key(sign_up_id), check_code_limits)


def limit_confirmation_mails(device_session: DeviceSession) -> AbstractContextManager[None]:
    return count_attempt(str(device_session.user_id), check_code_mail_limits)


def limit_confirmation_checks(device_session: DeviceSession) -> AbstractContextManager[None]:
    return count_attempt(str(device_session.user_id), check_code_limits)


def limit_reset_mails(email: str) -> AbstractContextManager[None]:
    return count_attempt(hash_email(email), check_reset_mail_limits)


def limit_reset_resends(reset_id: UUID) -> AbstractContextManager[None]:
    return count_attempt(load_code_key(reset_id), check_reset_mail_limits)


def limit_reset_checks(reset_id: UUID) -> AbstractContextManager[None]:
    return count_attempt(load_code_key(reset_id), check_reset_code_limits)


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


def get_key_and_network() -> str:
    return f"{get_key()}:{get_client_network()}"


def get_key_and_site() -> str:
    return f"{get_key()}:{get_client_network(IPV6_SITE_PREFIX_LENGTH)}"


def is_failed_login(_response: Response) -> bool:
    return isinstance(get_attempt().error, InvalidCredentialsError | PasswordIncorrectError)


def is_failed_code(_response: Response) -> bool:
    return isinstance(get_attempt().error, CodeIncorrectError | CodeAttemptsExceededError)


def is_successful(_response: Response) -> bool:
    return get_attempt().is_successful


# A conditional limit counts a request when it ends. These count at the start, which bounds a concurrent burst.
limit_bursts = limiter.limit("20 per second", key_func=get_key)
limit_network_bursts = limiter.limit("20 per second", key_func=get_key_and_network)

limit_network_code_requests = limiter.shared_limit("200 per hour", "code-requests")
limit_network_failed_codes = limiter.shared_limit("100 per 15 minutes", "failed-codes", deduct_when=is_failed_code)


@limit_network_bursts
@limiter.shared_limit("10 per 15 minutes", "failed-logins", key_func=get_key_and_network, deduct_when=is_failed_login)
@limiter.shared_limit("100 per 15 minutes", "failed-logins", deduct_when=is_failed_login)
def check_login_limits() -> None:
    """The lowest limit is per email and network, so that failures from one network cannot lock the user out."""


@limit_bursts
@limiter.shared_limit("50 per hour", "failed-logins", key_func=get_key, deduct_when=is_failed_login)
def check_new_network_limits() -> None:
    """The networks from which the user has never signed in share one limit, which bounds distributed guessing."""
    check_login_limits()


@limiter.shared_limit("10 per hour", "failed-passwords", key_func=get_key, deduct_when=is_failed_login)
def check_password_limits() -> None:
    """Per session, so that failures on a stolen device cannot stop the user from changing the password on another."""


@limit_bursts
@limiter.shared_limit("6 per hour; 20 per day", "sent-codes", key_func=get_key, deduct_when=is_successful)
@limit_network_code_requests
def check_code_mail_limits() -> None:
    """A mail that was not sent does not count against the recipient."""


@limit_bursts
@limiter.shared_limit("20 per hour", "failed-codes", key_func=get_key, deduct_when=is_failed_code)
@limit_network_failed_codes
def check_code_limits() -> None:
    """Per recipient, so that requesting more codes gives no more attempts."""


@limit_network_bursts
@limiter.shared_limit("6 per hour; 20 per day", "sent-resets", key_func=get_key_and_network, deduct_when=is_successful)
@limiter.shared_limit("30 per hour; 100 per day", "site-resets", key_func=get_key_and_site, deduct_when=is_successful)
@limit_network_code_requests
def check_reset_mail_limits() -> None:
    """These bound the mail to one mailbox. choose_code_length bounds guessing."""


@limit_network_bursts
@limit_network_failed_codes
def check_reset_code_limits() -> None:
    """Each code also has its own limit of attempts."""
