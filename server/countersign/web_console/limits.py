"""Rate limits of the console.

The attempt_ functions share their counters with the API's sign-in routes, and need g.attempt_email. The limit_
functions return context managers that count per user: anyone can sign up, so they bound mail and Meta requests.
"""

from collections.abc import Callable
from contextlib import AbstractContextManager
from typing import TypeVar

from countersign.api import rate_limits
from countersign.api.rate_limits import limiter
from countersign.auth.models import EmailCode, User
from countersign.web_console.login_session import get_login_user

Result = TypeVar("Result")


@rate_limits.limit_bursts_per_email
@rate_limits.limit_failed_logins_per_email_and_address
@rate_limits.limit_failed_logins_per_email
@rate_limits.limit_failed_logins_per_address
def attempt_password(check_password: Callable[[], Result]) -> Result:
    return check_password()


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
