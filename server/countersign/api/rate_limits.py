"""The rate limiter, and its response."""

import math
import time
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Any

from flask import Flask, Response, g
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address
from limits.storage import Storage, storage_from_string

from countersign.api.authentication import get_request_user
from countersign.api.error_handlers import create_error_response
from countersign.core.database import commit_before_request, db
from countersign.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 1
OUTSIDE_TRANSACTION_SCHEME = "outside-transaction"
IPV6_CLIENT_PREFIX_LENGTH = 64


class OutsideTransactionStorage(Storage):
    """Commits before each call of the storage at target_uri, so that no request holds a connection while it waits.

    A limit must therefore be checked before the writes that it limits.
    """

    STORAGE_SCHEME = [OUTSIDE_TRANSACTION_SCHEME]  # noqa: RUF012

    def __init__(self, uri: str, target_uri: str, **options: Any) -> None:
        super().__init__(uri)
        target = storage_from_string(target_uri, **options)
        assert isinstance(target, Storage)
        self._target = target

    @property
    def base_exceptions(self) -> type[Exception] | tuple[type[Exception], ...]:
        return self._target.base_exceptions

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        commit_before_request()
        return self._target.incr(key, expiry, amount)

    def get(self, key: str) -> int:
        commit_before_request()
        return self._target.get(key)

    def get_expiry(self, key: str) -> float:
        commit_before_request()
        return self._target.get_expiry(key)

    def check(self) -> bool:
        commit_before_request()
        return self._target.check()

    def clear(self, key: str) -> None:
        commit_before_request()
        self._target.clear(key)

    def reset(self) -> int | None:
        return self._target.reset()


def get_client_network(ipv6_prefix_length: int = IPV6_CLIENT_PREFIX_LENGTH) -> str:
    """Return the client's IPv4 address, or its IPv6 prefix: one connection can use every address of a /64."""
    try:
        address = ip_address(get_remote_address())
    except ValueError:
        return get_remote_address()
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), ipv6_prefix_length), strict=False))
    return str(address)


# During a Redis outage each process counts in its own memory.
limiter = Limiter(
    get_client_network,
    key_prefix="countersign",
    in_memory_fallback_enabled=True,
    swallow_errors=True,
)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = f"{OUTSIDE_TRANSACTION_SCHEME}://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        "target_uri": settings.redis_url.get_secret_value(),
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    }
    limiter.init_app(app)
    # The limiter's own hooks run before enable_limits and after discard_uncommitted_writes.
    app.before_request(enable_limits)
    app.after_request(discard_uncommitted_writes)
    app.register_error_handler(RateLimitExceeded, handle_exceeded_limit)


def enable_limits() -> None:
    g.are_limits_enabled = True


@limiter.request_filter
def is_before_route() -> bool:
    """Skip the limiter's check before every request. In an outage it would make even the stop probe Redis."""
    return "are_limits_enabled" not in g


def discard_uncommitted_writes(response: Response) -> Response:
    """A conditional limit is counted after the request, which must not commit the writes of a refused one."""
    if limiter.current_limits:
        db.session.close()
    return response


def get_request_user_key() -> str:
    """A limit per session could be multiplied by signing in again."""
    return str(get_request_user().id)


def get_retry_seconds() -> int:
    limit = limiter.current_limit
    return max(1, math.ceil(limit.reset_at - time.time())) if limit else 1


def handle_exceeded_limit(error: RateLimitExceeded) -> Response:
    wait_seconds = get_retry_seconds()
    message = f"Exceeded the limit of {error.description}"
    response = create_error_response(429, "rate_limited", message, retry_after_seconds=wait_seconds)
    response.headers["Retry-After"] = str(wait_seconds)
    return response
