from datetime import date

from countersign.core.runtime import get_now
from countersign.findings.models import Finding, FindingCode
from tests.access.route_case import Ownership, RouteCase, build_org_query
from tests.support.factories import save_row


def build_finding_path(tenant, _member):
    finding = Finding(
        org_id=tenant.organization.id,
        ad_account_id=tenant.account.id,
        campaign_id=tenant.campaign.id,
        code=FindingCode.SPEND_SPIKE,
        priority=0,
        fired_at=get_now(),
        first_day=date(2027, 1, 11),
        last_day=date(2027, 1, 11),
        value=100,
    )
    return {"finding_id": save_row(finding).id}


CASES = [
    RouteCase("GET /findings", Ownership.ORGANIZATION, build_org_query),
    RouteCase(
        "POST /findings/{finding_id}/suppress",
        Ownership.ACCOUNT,
        lambda tenant, member: build_finding_path(tenant, member) | {"json": {"dayCount": 1}},
    ),
    RouteCase("POST /findings/{finding_id}/unsuppress", Ownership.ACCOUNT, build_finding_path),
    RouteCase(
        "GET /campaigns/{campaign_id}/impact", Ownership.ACCOUNT, lambda tenant, _: {"campaign_id": tenant.campaign.id}
    ),
    RouteCase(
        "GET /proposals/{proposal_id}/impact",
        Ownership.ACCOUNT,
        lambda tenant, _: {"proposal_id": tenant.create_waiting_proposal()},
    ),
]
