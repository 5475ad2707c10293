"""The results of a business manager's last check, as the console and the command show them."""

import math
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager

from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.quota import SCORE_WINDOW, SYNC_SHARE
from countersign.core.database import JsonObject, db
from countersign.meta_api.client import PAGE_SIZE
from countersign.meta_api.objects import OBJECT_EDGES
from countersign.meta_api.usage import FULL_TIER_POINTS, LIMITED_TIER, LIMITED_TIER_POINTS
from countersign.sync.connection_check.models import ConnectionCheck, Outcome, ProbeResult
from countersign.sync.insights.due_days import AD_POLICY, TOTALS_POLICY
from countersign.sync.scheduling import SYNC_INTERVAL

# The account itself and its change history.
FIXED_REQUEST_COUNT = 2


@dataclass(frozen=True)
class TierFit:
    """Requests per SYNC_INTERVAL: about how many a routine sync needs, and how many the tier leaves it."""

    tier_name: str
    needed_request_count: int
    available_request_count: int

    @property
    def is_sufficient(self) -> bool:
        return self.needed_request_count <= self.available_request_count

    def describe(self) -> str:
        counts = f"an update takes about {self.needed_request_count:,} of the {self.available_request_count:,} requests"
        if self.is_sufficient:
            return f"Fits the {self.tier_name} tier: {counts} available every 15 minutes."
        return f"Too large for the {self.tier_name} tier: {counts} available every 15 minutes, so it will update later."


@dataclass(frozen=True)
class CheckReport:
    check: ConnectionCheck
    results: list[ProbeResult]
    # Both are None if Meta's responses did not state what they need.
    tier_name: str | None
    fit: TierFit | None

    @property
    def problems(self) -> list[ProbeResult]:
        return self.filter_results(Outcome.FAILED) + self.filter_results(Outcome.WARNING)

    @property
    def outcome(self) -> Outcome:
        if self.filter_results(Outcome.FAILED):
            return Outcome.FAILED
        return Outcome.WARNING if self.problems or (self.fit and not self.fit.is_sufficient) else Outcome.WORKS

    def filter_results(self, outcome: Outcome) -> list[ProbeResult]:
        return [result for result in self.results if result.outcome == outcome]

    def describe_tier(self) -> str | None:
        if self.fit:
            return self.fit.describe()
        if self.tier_name:
            return f"{self.tier_name} tier. Without the account’s size, it is not known whether the account fits it."
        return "Meta did not state the access tier." if self.check.account and self.outcome != Outcome.FAILED else None


def list_check_reports(business_manager_id: UUID) -> list[CheckReport]:
    """The business manager's own report comes first, then those of its accounts by name."""
    statement = (
        select(ConnectionCheck)
        .filter_by(bm_id=business_manager_id)
        .outerjoin(ConnectionCheck.account)
        .options(contains_eager(ConnectionCheck.account))
        .order_by(func.lower(AdAccount.name).nulls_first(), AdAccount.id)
    )
    return [build_report(check) for check in db.session.scalars(statement.execution_options(populate_existing=True))]


def find_check_time(business_manager_id: UUID) -> datetime | None:
    return db.session.scalar(select(ConnectionCheck.requested_at).filter_by(bm_id=business_manager_id).limit(1))


def build_report(check: ConnectionCheck) -> CheckReport:
    tier, fit = check.values.get("access_tier"), None
    tier_name, point_limit = ("Limited", LIMITED_TIER_POINTS) if tier == LIMITED_TIER else ("Full", FULL_TIER_POINTS)
    if tier and "counts" in check.values:
        available_count = (point_limit - SYNC_SHARE.reserved_points) * (SYNC_INTERVAL // SCORE_WINDOW)
        fit = TierFit(tier_name, estimate_request_count(check.values), available_count)
    return CheckReport(check, check.list_results(), tier_name if tier else None, fit)


def estimate_request_count(values: JsonObject) -> int:
    """Count the pages of the three lists, and of the recent days' rows of every active ad set and ad."""
    counts = values["counts"]
    row_counts = {edge.name: counts[edge.name] for edge in OBJECT_EDGES}
    for policy, active_count in ((TOTALS_POLICY, counts["active_adsets"]), (AD_POLICY, counts["active_ads"])):
        row_counts[f"{policy.level}_insights"] = active_count * (policy.refresh_age.days + 1)
    return FIXED_REQUEST_COUNT + sum(
        max(1, math.ceil(row_count / values.get(f"{name}_page_size", PAGE_SIZE)))
        for name, row_count in row_counts.items()
    )
