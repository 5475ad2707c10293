"""Open findings as one member sees them."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import assert_never
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, func, select
from sqlalchemy.orm import contains_eager, joinedload, undefer

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.delivery import Delivery
from countersign.campaigns.delivery_models import CampaignDelivery
from countersign.core.database import db
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.findings.models import Finding
from countersign.findings.suggestions import suggest_change
from countersign.findings.suppression import SUPPRESSION_PERMISSION
from countersign.organizations.access import build_access_filter, build_scope_filter
from countersign.organizations.models import Membership
from countersign.proposals.changes.registry import SuggestedChange

MOST_URGENT_FIRST = SortOrder("finding_priority", (Finding.priority, Finding.fired_at, Finding.id), is_descending=True)
# Counting stops here, so that a page costs the same with any number of findings. The app shows "99+".
MAX_COUNT = 100
IS_SWITCHED_ON = CampaignDelivery.delivery.in_([delivery for delivery in Delivery if delivery.is_switched_on])


class FindingFilter(StrEnum):
    ACTIVE = "active"
    SUPPRESSED = "suppressed"
    ALL = "all"


class FindingAction(StrEnum):
    SUPPRESS = "suppress"
    UNSUPPRESS = "unsuppress"


@dataclass(frozen=True)
class FindingView:
    row: Finding
    suppressed_until: datetime | None
    daily_budget_minor: int | None
    suggested_change: SuggestedChange | None
    allowed_actions: list[FindingAction]


@dataclass(frozen=True, kw_only=True)
class FindingPage(Page[FindingView]):
    active_count: int
    suppressed_count: int


def list_findings(
    viewer: Membership,
    *,
    campaign_id: UUID | None,
    state: FindingFilter,
    cursor: str | None,
    limit: int,
    all_accounts: bool = False,
) -> FindingPage:
    """List the member's scope. campaign_id and all_accounts select accessible accounts whatever the scope.

    Call commit_stale_deliveries first.
    """
    build_filter = build_access_filter if campaign_id or all_accounts else build_scope_filter
    # A pause or the end of a schedule hides findings before the next evaluation clears them.
    # An unreadable account has no current data.
    statement = (
        select(Finding)
        .outerjoin(CampaignDelivery, CampaignDelivery.campaign_id == Finding.campaign_id)
        .join(Finding.account)
        .where(build_filter(viewer, Finding.org_id, Finding.ad_account_id), Finding.cleared_at.is_(None))
        .where(Finding.campaign_id.is_(None) | IS_SWITCHED_ON, AdAccount.readable)
    )
    if campaign_id:
        statement = statement.where(Finding.campaign_id == campaign_id)

    now = get_now()
    is_suppressed = Finding.suppressed_until.is_not(None) & (Finding.suppressed_until > now)
    counts = select(
        build_count_subquery(statement.where(~is_suppressed)), build_count_subquery(statement.where(is_suppressed))
    )
    active_count, suppressed_count = db.session.execute(counts).one()

    match state:
        case FindingFilter.ACTIVE:
            statement = statement.where(~is_suppressed)
        case FindingFilter.SUPPRESSED:
            statement = statement.where(is_suppressed)
        case FindingFilter.ALL:
            pass
        case _:
            assert_never(state)
    statement = statement.options(
        joinedload(Finding.campaign),
        contains_eager(Finding.account),
        joinedload(Finding.rule),
        undefer(Finding.open_proposal_id),
    )
    page = select_page(statement, MOST_URGENT_FIRST, cursor, limit)
    views = [build_finding_view(finding, viewer, now) for finding in page.items]
    return FindingPage(views, page.next_cursor, active_count=active_count, suppressed_count=suppressed_count)


def build_count_subquery(statement: Select[Finding]) -> ScalarSelect[int]:
    """The order makes the planner follow a partial index and stop at the limit."""
    rows = statement.with_only_columns(Finding.id).order_by(*MOST_URGENT_FIRST.columns).limit(MAX_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


def build_finding_view(finding: Finding, viewer: Membership, now: datetime) -> FindingView:
    is_suppressed = finding.is_suppressed(now)
    action = FindingAction.UNSUPPRESS if is_suppressed else FindingAction.SUPPRESS
    return FindingView(
        row=finding,
        suppressed_until=finding.suppressed_until if is_suppressed else None,
        daily_budget_minor=finding.campaign.daily_budget_minor if finding.campaign else None,
        suggested_change=suggest_change(finding, viewer),
        allowed_actions=[action] if viewer.has_permission(SUPPRESSION_PERMISSION) else [],
    )
