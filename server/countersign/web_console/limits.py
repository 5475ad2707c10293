"""Rate limits of the console.

The attempt_ functions share their counters with the API's routes; those per email need g.attempt_email.
The limit_ functions are context managers that count per user. They bound mail and requests to Meta.
"""

from collections.abc import Callable
from contextlib import AbstractContextManager

from countersign.api import rate_limits
from countersign.api.rate_limits import limiter
from countersign.auth.login import authenticate_user
from countersign.auth.models import EmailCode, User
from countersign.web_console.login_session import get_login_user


@rate_limits.limit_bursts_per_email
@rate_limits.limit_failed_logins_per_email_and_address
@rate_limits.limit_failed_logins_per_email
@rate_limits.limit_failed_logins_per_address
def attempt_login(email: str, password: str) -> User:
    return authenticate_user(email, password)


@rate_limits.limit_failed_passwords_per_session
def attempt_password(confirm_password: Callable[[], object]) -> None:
    confirm_password()


@rate_limits.limit_bursts_per_email
@rate_limits.limit_failed_codes_per_email
@rate_limits.limit_failed_codes_per_address
def attempt_code(confirm_code: Callable[[], User]) -> User:
    return confirm_code()


@rate_limits.limit_bursts_per_email
@rate_limits.limit_sent_codes_per_email
@rate_limits.limit_code_requests_per_address
def attempt_code_mail(send_code: Callable[[], EmailCode]) -> EmailCode:
    return send_code()


def get_user_key() -> str:
    return str(get_login_user().id)


def limit_invitations(address_count: int) -> AbstractContextManager[None]:
    return limiter.shared_limit("200 per day", "invitations", key_func=get_user_key, cost=address_count)


def limit_credential_checks() -> AbstractContextManager[None]:
    return limiter.shared_limit("30 per hour", "credential-checks", key_func=get_user_key)


def limit_created_organizations() -> AbstractContextManager[None]:
    return limiter.shared_limit("20 per day", "organizations", key_func=get_user_key)
