"""Cookie flags, CSRF protection and response headers. None of them applies to the API, which uses bearer tokens."""

from flask import Flask, Response, request
from flask_wtf import CSRFProtect

from countersign.auth.sessions import IDLE_TIMEOUT
from countersign.core.runtime import CONSOLE_PATH
from countersign.core.settings import Settings

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

csrf = CSRFProtect()


def init_security(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="countersign_console",
        SESSION_COOKIE_PATH=CONSOLE_PATH,
        SESSION_COOKIE_HTTPONLY=True,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.public_url.startswith("https:"),
        PERMANENT_SESSION_LIFETIME=IDLE_TIMEOUT,
        # Every page of an organization renews the cookie. A static file must not overwrite it with older contents.
        SESSION_REFRESH_EACH_REQUEST=False,
        WTF_CSRF_CHECK_DEFAULT=False,
        # The token lasts as long as the cookie, so that a form left open overnight keeps its input.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)


def verify_csrf_token() -> None:
    csrf.protect()


def add_security_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    if request.endpoint != "console.static":
        response.cache_control.no_store = True
    return response
