from countersign.auth.sessions import commit_new_session
from countersign.core.runtime import get_adapters
from tests.access.route_case import Ownership, RouteCase
from tests.support.sign_up import get_last_code
from tests.support.user_requests import post_confirmation


def build_confirmation_code(_tenant, member):
    post_confirmation(member.client)
    return {"json": {"code": get_last_code(get_adapters().mailer)}}


CASES = [
    RouteCase("GET /health", Ownership.PUBLIC),
    RouteCase("GET /health/ready", Ownership.PUBLIC),
    RouteCase("GET /server-info", Ownership.PUBLIC),
    RouteCase("POST /auth/signup", Ownership.PUBLIC),
    RouteCase("POST /auth/resend", Ownership.PUBLIC),
    RouteCase("POST /auth/verify", Ownership.PUBLIC),
    RouteCase("POST /auth/login", Ownership.PUBLIC),
    RouteCase("POST /auth/logout", Ownership.USER),
    RouteCase("GET /me", Ownership.USER),
    RouteCase("PATCH /me", Ownership.USER, lambda _tenant, _member: {"json": {"name": "New name"}}),
    RouteCase("POST /me/device-confirmation", Ownership.USER),
    RouteCase("POST /me/device-confirmation/confirm", Ownership.USER, build_confirmation_code),
    RouteCase("GET /me/devices", Ownership.USER),
    RouteCase("POST /me/devices/sign-out-others", Ownership.USER),
    RouteCase(
        "DELETE /me/devices/{device_id}",
        Ownership.ORGANIZATION,
        lambda _tenant, member: {"device_id": commit_new_session(member.user, "Tablet", "ios").id},
    ),
]
