from tests.access.route_case import Ownership, RouteCase, build_org_query


def build_campaign_request(tenant, _member):
    tenant.create_waiting_proposal()
    return {"campaign_id": tenant.campaign.id}


CASES = [
    RouteCase("GET /proposals/proposers", Ownership.ORGANIZATION, build_org_query),
    RouteCase("GET /campaigns/{campaign_id}/open-proposals", Ownership.ACCOUNT, build_campaign_request),
]
