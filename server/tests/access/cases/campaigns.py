from tests.access.route_case import Ownership, RouteCase, build_org_path, build_org_query

CASES = [
    RouteCase("GET /business-managers", Ownership.ORGANIZATION, build_org_query),
    RouteCase("GET /accounts", Ownership.ORGANIZATION, build_org_query),
    RouteCase("POST /orgs/{org_id}/sync", Ownership.ORGANIZATION, build_org_path),
    RouteCase("GET /campaigns", Ownership.ORGANIZATION, build_org_query),
    RouteCase("GET /campaigns/{campaign_id}", Ownership.ACCOUNT, lambda tenant, _: {"campaign_id": tenant.campaign.id}),
]
