"""Rate limits of the sign-in routes.

An agency shares one client address, so successful logins are not counted and the limits per address are high.
The keys read the request body: apply the decorators below the route's argument validation.
The console has no JSON bodies, and sets g.attempt_email, g.device_session and g.error_code instead.
"""

import math
import time
from hashlib import sha256
from uuid import UUID

from flask import Flask, Response, g, request
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from countersign.api.authentication import get_request_session
from countersign.api.error_handlers import create_error_response
from countersign.auth.errors import (
    CodeAttemptsExceededError,
    CodeIncorrectError,
    InvalidCredentialsError,
    PasswordIncorrectError,
)
from countersign.auth.models import EmailCode
from countersign.auth.users import normalize_email
from countersign.core.database import db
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


def get_email_key() -> str:
    """Return a hash of the email that the request concerns, so that Redis stores no addresses."""
    email: str = g.get("attempt_email") or get_body_email()
    return sha256(email.encode()).hexdigest()


def get_body_email() -> str:
    body = request.get_json()
    if "email" in body:
        return normalize_email(body["email"])
    code_id: str = body.get("signUpId") or body["resetId"]
    email_code = db.session.get(EmailCode, UUID(code_id))
    return email_code.email if email_code else code_id


def get_email_and_address_key() -> str:
    return f"{get_email_key()}:{get_remote_address()}"


def get_session_key() -> str:
    device_session = g.get("device_session") or get_request_session()
    return str(device_session.id)


def get_error_code(response: Response) -> str | None:
    is_json_error = response.is_json and response.status_code >= 400
    error_code: str | None = response.get_json()["code"] if is_json_error else g.get("error_code")
    return error_code


def is_failed_login(response: Response) -> bool:
    return get_error_code(response) in (InvalidCredentialsError.code, PasswordIncorrectError.code)


def is_failed_code(response: Response) -> bool:
    return get_error_code(response) in (CodeIncorrectError.code, CodeAttemptsExceededError.code)


def is_code_sent(response: Response) -> bool:
    return get_error_code(response) is None


# A conditional limit counts a request when it ends. This one counts at the start, which bounds a concurrent burst.
limit_bursts_per_email = limiter.limit("20 per second", key_func=get_email_key)
# The lowest login limit is per email and address, so that failures from one address cannot lock the user out.
limit_failed_logins_per_email_and_address = limiter.shared_limit(
    "10 per 15 minutes", "failed-logins", key_func=get_email_and_address_key, deduct_when=is_failed_login
)
limit_failed_logins_per_email = limiter.shared_limit(
    "50 per hour", "failed-logins", key_func=get_email_key, deduct_when=is_failed_login
)
limit_failed_logins_per_address = limiter.shared_limit(
    "100 per 15 minutes", "failed-logins", deduct_when=is_failed_login
)
# Per session, so that failures on a stolen device cannot stop the user from changing the password on another.
limit_failed_passwords_per_session = limiter.shared_limit(
    "10 per hour", "failed-passwords", key_func=get_session_key, deduct_when=is_failed_login
)
limit_failed_codes_per_email = limiter.shared_limit(
    "20 per hour", "failed-codes", key_func=get_email_key, deduct_when=is_failed_code
)
limit_failed_codes_per_address = limiter.shared_limit("100 per 15 minutes", "failed-codes", deduct_when=is_failed_code)
limit_sent_codes_per_email = limiter.shared_limit(
    "6 per hour; 20 per day", "sent-codes", key_func=get_email_key, deduct_when=is_code_sent
)
limit_code_requests_per_address = limiter.shared_limit("200 per hour", "code-requests")
