"""Registration of the console. A new section needs a module in pages/, an entry here and one in navigation.py."""

from typing import NoReturn

from flask import Blueprint, Flask, abort, request
from flask_limiter import RateLimitExceeded
from werkzeug.exceptions import HTTPException

from countersign.ad_accounts.amounts import format_money
from countersign.core.errors import ApiError
from countersign.core.runtime import CONSOLE_PATH, get_now
from countersign.core.settings import Settings
from countersign.device_confirmation import DeviceConfirmationRequiredError
from countersign.organizations.models import ADMIN_ROLES, DEFAULT_PERMISSIONS
from countersign.web_console import formatting
from countersign.web_console.login_session import get_next_url, resume_login
from countersign.web_console.navigation import load_navigation
from countersign.web_console.pages import (
    alert_rules,
    audit,
    auth,
    budgets,
    connections,
    device_confirmation,
    home,
    members,
    overview,
    profile,
    reports,
    settings,
)
from countersign.web_console.rendering import render_error
from countersign.web_console.security import add_security_headers, init_security, verify_csrf_token

BLUEPRINTS = [
    profile.blueprint,
    alert_rules.blueprint,
    audit.blueprint,
    auth.blueprint,
    budgets.blueprint,
    connections.blueprint,
    device_confirmation.blueprint,
    home.blueprint,
    members.blueprint,
    overview.blueprint,
    reports.blueprint,
    settings.blueprint,
]
TEMPLATE_FILTERS = {
    "date": formatting.format_date,
    "time": formatting.format_time,
    "relative_time": formatting.format_relative_time,
    "sync_error": formatting.format_sync_error,
    "money": format_money,
    "count_of": formatting.format_count,
    "initials": formatting.get_initials,
}
TEMPLATE_GLOBALS = {
    "ADMIN_ROLES": ADMIN_ROLES,
    "DEFAULT_PERMISSIONS": DEFAULT_PERMISSIONS,
    "DELETED_USER_NAME": formatting.DELETED_USER_NAME,
    "PERMISSION_LABELS": formatting.PERMISSION_LABELS,
    "RESTRICTION_TEXTS": formatting.RESTRICTION_TEXTS,
    "ROLE_DESCRIPTIONS": formatting.ROLE_DESCRIPTIONS,
    "UNREADABLE_REASON_TEXTS": formatting.UNREADABLE_REASON_TEXTS,
    "get_next_url": get_next_url,
    "get_now": get_now,
    "get_viewer_timezone": formatting.get_viewer_timezone,
    "load_navigation": load_navigation,
}


def init_console(app: Flask, app_settings: Settings) -> None:
    init_security(app, app_settings)
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.jinja_env.globals.update(TEMPLATE_GLOBALS)

    console = Blueprint("console", __name__, url_prefix=CONSOLE_PATH, static_folder="static")
    console.before_request(prepare_request)
    console.after_request(add_security_headers)
    # RateLimitExceeded is listed because the API's handler for its status code would take precedence.
    for error_type in (ApiError, HTTPException, RateLimitExceeded):
        console.register_error_handler(error_type, render_error)
    console.register_error_handler(DeviceConfirmationRequiredError, device_confirmation.redirect_refused_form)
    # Flask reports an unmatched URL outside any blueprint, which would give the API's JSON error.
    console.add_url_rule("/<path:path>", view_func=refuse_unknown_path)
    for blueprint in BLUEPRINTS:
        console.register_blueprint(blueprint)
    app.register_blueprint(console)


def prepare_request() -> None:
    if request.endpoint != "console.static":
        resume_login()
        verify_csrf_token()


def refuse_unknown_path(path: str) -> NoReturn:
    abort(404)
