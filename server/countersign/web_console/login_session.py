"""The browser's login: a signed cookie that names a device session."""

import re
from urllib.parse import urlsplit, urlunsplit
from uuid import UUID

from flask import g, redirect, request, session, url_for
from werkzeug import Response

from countersign.api.rate_limits import get_client_network
from countersign.auth.models import DeviceSession, User
from countersign.auth.sessions import commit_new_session, commit_session_use
from countersign.core.runtime import CONSOLE_PATH
from countersign.device_confirmation import CONSOLE_PERMISSIONS, should_offer_confirmation

SESSION_ID_KEY = "device_session_id"
# Excludes dot segments, backslashes and control characters, with which a browser could leave the console.
CONSOLE_URL_PATTERN = re.compile(rf"{CONSOLE_PATH}(/[\w-]+)*/?(\?[\w=&%.+-]*)?", re.ASCII)
# The first match wins: Edge also sends "Chrome", and Chrome also sends "Safari".
BROWSER_NAMES = {
    "Edg": "Edge",
    "Firefox": "Firefox",
    "FxiOS": "Firefox",
    "Chrome": "Chrome",
    "CriOS": "Chrome",
    "Safari": "Safari",
}
SYSTEM_NAMES = {
    "iPhone": "iPhone",
    "iPad": "iPad",
    "Android": "Android",
    "Windows": "Windows",
    "Mac OS": "macOS",
    "Linux": "Linux",
}


def resume_login() -> None:
    session_id = session.get(SESSION_ID_KEY)
    g.device_session = commit_session_use(UUID(session_id)) if session_id else None


def is_signed_in() -> bool:
    return g.get("device_session") is not None


def require_login() -> Response | None:
    if is_signed_in():
        return None
    next_url = request.full_path.rstrip("?") if request.method == "GET" else None
    return redirect(url_for("console.auth.sign_in", next=next_url))


def get_login_session() -> DeviceSession:
    device_session: DeviceSession = g.device_session
    return device_session


def get_login_user() -> User:
    return get_login_session().user


def start_login(user: User, *, is_confirmed: bool) -> Response:
    """Create a device session for this browser. Offer its confirmation, or open the page that required the login."""
    network = get_client_network()
    device_session = commit_new_session(user, get_device_name(), "web", network=network, is_confirmed=is_confirmed)
    # Also discards the CSRF token that was issued before the login.
    session.clear()
    session[SESSION_ID_KEY] = str(device_session.id)
    session.permanent = True
    if should_offer_confirmation(device_session, CONSOLE_PERMISSIONS):
        return redirect(url_for("console.device_confirmation.confirm_browser", next=get_next_url()))
    return redirect_to_next_url()


def get_next_url() -> str | None:
    """Return the query parameter next, if it is a console page."""
    next_url = request.args.get("next", "")
    return next_url if CONSOLE_URL_PATTERN.fullmatch(next_url) else None


def get_referring_url() -> str | None:
    """Return the console page whose form sent this request."""
    url = urlsplit(request.referrer or "")
    referring_url = urlunsplit(("", "", url.path, url.query, ""))
    return referring_url if CONSOLE_URL_PATTERN.fullmatch(referring_url) else None


def redirect_to_next_url() -> Response:
    return redirect(get_next_url() or url_for("console.home.show_home"))


def get_device_name() -> str:
    user_agent = request.user_agent.string
    browser = next((name for token, name in BROWSER_NAMES.items() if token in user_agent), "Browser")
    system = next((name for token, name in SYSTEM_NAMES.items() if token in user_agent), None)
    return f"{browser} on {system}" if system else browser
