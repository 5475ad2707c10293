from tests.access.route_case import Ownership, RouteCase
from tests.support.factories import PASSWORD
from tests.support.user_requests import NEW_PASSWORD, invite_to_new_organization


def build_invitation_path(_tenant, member):
    return {"invitation_id": invite_to_new_organization(member.user)}


CASES = [
    RouteCase("POST /auth/password-reset", Ownership.PUBLIC),
    RouteCase("POST /auth/password-reset/resend", Ownership.PUBLIC),
    RouteCase("POST /auth/password-reset/confirm", Ownership.PUBLIC),
    RouteCase(
        "POST /me/password",
        Ownership.USER,
        lambda _tenant, _member: {"json": {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}},
    ),
    RouteCase("GET /me/deletion", Ownership.USER),
    RouteCase("POST /me/deletion", Ownership.USER, lambda _tenant, _member: {"json": {"password": PASSWORD}}),
    RouteCase("GET /me/invitations", Ownership.USER),
    RouteCase("POST /me/invitations/{invitation_id}/accept", Ownership.ORGANIZATION, build_invitation_path),
    RouteCase("POST /me/invitations/{invitation_id}/decline", Ownership.ORGANIZATION, build_invitation_path),
]
