"""The rate limiter, and its response."""

import math
import time

from flask import Flask, Response
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from countersign.api.error_handlers import create_error_response
from countersign.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 1

# During a Redis outage each process counts in its own memory.
limiter = Limiter(
    get_remote_address,
    key_prefix="countersign",
    in_memory_fallback_enabled=True,
    swallow_errors=True,
    storage_options={"socket_timeout": REDIS_TIMEOUT_SECONDS, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url.get_secret_value()
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_exceeded_limit)


def get_retry_seconds() -> int:
    limit = limiter.current_limit
    return max(1, math.ceil(limit.reset_at - time.time())) if limit else 1


def handle_exceeded_limit(error: RateLimitExceeded) -> Response:
    wait_seconds = get_retry_seconds()
    message = f"Exceeded the limit of {error.description}"
    response = create_error_response(429, "rate_limited", message, retry_after_seconds=wait_seconds)
    response.headers["Retry-After"] = str(wait_seconds)
    return response
