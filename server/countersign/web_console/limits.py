"""Rate limits of the console, as context managers that count per user. They bound mail and requests to Meta."""

from contextlib import AbstractContextManager

from countersign.api.rate_limits import limiter
from countersign.web_console.login_session import get_login_user


def get_user_key() -> str:
    return str(get_login_user().id)


def limit_invitations(address_count: int) -> AbstractContextManager[None]:
    return limiter.shared_limit("200 per day", "invitations", key_func=get_user_key, cost=address_count)


def limit_credential_checks() -> AbstractContextManager[None]:
    return limiter.shared_limit("30 per hour", "credential-checks", key_func=get_user_key)


def limit_created_organizations() -> AbstractContextManager[None]:
    return limiter.shared_limit("20 per day", "organizations", key_func=get_user_key)
