from tests.access.route_case import ADMIN_ROLES, Ownership, RouteCase, build_org_path

CASES = [
    RouteCase("GET /orgs", Ownership.USER),
    RouteCase("GET /orgs/{org_id}", Ownership.ORGANIZATION, build_org_path),
    RouteCase(
        "PUT /orgs/{org_id}/scope",
        Ownership.ACCOUNT,
        lambda tenant, _: {"org_id": tenant.organization.id, "json": {"accountIds": [tenant.account.id]}},
    ),
    RouteCase(
        "POST /orgs/{org_id}/stop",
        Ownership.ORGANIZATION,
        lambda tenant, _: {"org_id": tenant.organization.id, "json": {"writeStopped": True}},
        ADMIN_ROLES,
    ),
]
