from countersign.auth.sessions import commit_new_session
from tests.access.route_case import Ownership, RouteCase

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
    RouteCase("GET /me/devices", Ownership.USER),
    RouteCase("POST /me/devices/sign-out-others", Ownership.USER),
    RouteCase(
        "DELETE /me/devices/{device_id}",
        Ownership.ORGANIZATION,
        lambda _tenant, member: {"device_id": commit_new_session(member.user, "Tablet", "ios").id},
    ),
]
