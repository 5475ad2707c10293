from tests.access.route_case import APPLIER_ROLES, APPROVER_ROLES, Ownership, RouteCase, build_org_query
from tests.support.proposal_requests import build_pause_body


def build_list_request(tenant, _member):
    tenant.create_waiting_proposal()
    return {"query_string": {"orgId": tenant.organization.id, "stateGroup": "waiting", "allAccounts": True}}


def build_waiting_request(tenant, _member):
    return {"proposal_id": tenant.create_waiting_proposal()}


CASES = [
    RouteCase("GET /proposals", Ownership.ORGANIZATION, build_list_request),
    RouteCase("GET /proposals/counts", Ownership.ORGANIZATION, build_org_query),
    RouteCase("POST /proposals", Ownership.ACCOUNT, lambda tenant, _: {"json": build_pause_body(tenant.campaign)}),
    RouteCase("GET /proposals/{proposal_id}", Ownership.ACCOUNT, build_waiting_request),
    RouteCase("POST /proposals/{proposal_id}/approve", Ownership.ACCOUNT, build_waiting_request, APPROVER_ROLES),
    RouteCase(
        "POST /proposals/{proposal_id}/reject",
        Ownership.ACCOUNT,
        lambda tenant, _: {"proposal_id": tenant.create_waiting_proposal(), "json": {"note": "Not now"}},
        APPROVER_ROLES,
    ),
    RouteCase(
        "POST /proposals/{proposal_id}/withdraw",
        Ownership.ACCOUNT,
        lambda tenant, member: {"proposal_id": tenant.create_waiting_proposal(member)},
    ),
    RouteCase(
        "POST /proposals/{proposal_id}/apply",
        Ownership.ACCOUNT,
        lambda tenant, _: {"proposal_id": tenant.create_approved_proposal()},
        APPLIER_ROLES,
    ),
]
