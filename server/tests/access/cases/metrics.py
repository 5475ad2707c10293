from tests.access.route_case import Ownership, RouteCase, build_org_query


def build_campaign_path(tenant, _member):
    return {"campaign_id": tenant.campaign.id}


CASES = [
    RouteCase("GET /metrics/summary", Ownership.ORGANIZATION, build_org_query),
    RouteCase("GET /campaigns/index", Ownership.ORGANIZATION, build_org_query),
    RouteCase("GET /campaigns/{campaign_id}/metrics", Ownership.ACCOUNT, build_campaign_path),
    RouteCase("GET /campaigns/{campaign_id}/history", Ownership.ACCOUNT, build_campaign_path),
]
