from countersign.core.runtime import get_now
from countersign.external_changes.models import ExternalChange
from countersign.proposals.observed_changes import ChangeKind
from tests.access.route_case import APPROVER_ROLES, Ownership, RouteCase, build_org_query
from tests.support.factories import save_row
from tests.support.oversight import apply_change
from tests.support.proposal_requests import build_pause_body, build_resume_body


def build_change_path(tenant, _member):
    change = ExternalChange(
        org_id=tenant.organization.id,
        ad_account_id=tenant.account.id,
        campaign_id=tenant.campaign.id,
        kind=ChangeKind.STATUS,
        before={"status": "PAUSED"},
        after={"status": "ACTIVE"},
        read_at=get_now(),
        changed_at=get_now(),
        is_time_exact=False,
    )
    return {"change_id": save_row(change).id}


def build_proposal_revert(tenant, _member):
    proposal = apply_change(tenant.author, build_pause_body(tenant.campaign))
    return {"proposal_id": proposal["id"], "json": build_resume_body(tenant.campaign)}


CASES = [
    RouteCase("GET /external-changes", Ownership.ORGANIZATION, build_org_query),
    RouteCase("POST /external-changes/{change_id}/acknowledge", Ownership.ACCOUNT, build_change_path, APPROVER_ROLES),
    RouteCase(
        "POST /external-changes/{change_id}/revert",
        Ownership.ACCOUNT,
        lambda tenant, member: build_change_path(tenant, member) | {"json": build_pause_body(tenant.campaign)},
    ),
    RouteCase("POST /proposals/{proposal_id}/revert", Ownership.ACCOUNT, build_proposal_revert),
    RouteCase(
        "GET /proposals/{proposal_id}/related-changes",
        Ownership.ACCOUNT,
        lambda tenant, _: {"proposal_id": tenant.create_waiting_proposal()},
    ),
    RouteCase("GET /monthly-budgets", Ownership.ORGANIZATION, build_org_query),
    RouteCase(
        "GET /budget-projections",
        Ownership.ACCOUNT,
        lambda tenant, _: {
            "query_string": {"orgId": tenant.organization.id, "proposalIds": tenant.create_waiting_proposal()}
        },
    ),
    RouteCase(
        "GET /campaigns/{campaign_id}/budget-projection",
        Ownership.ACCOUNT,
        lambda tenant, _: {"campaign_id": tenant.campaign.id, "query_string": {"status": "PAUSED"}},
    ),
]
