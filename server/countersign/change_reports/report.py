"""The changes to one ad account in one month of its time zone."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from countersign.ad_accounts.models import AdAccount
from countersign.audit.names import NameGetter, NameHistory, load_name_history
from countersign.change_reports.coverage import MonthCoverage, load_month_coverage
from countersign.core.database import build_id_filter, db
from countersign.external_changes.models import ExternalChange, RevertLink
from countersign.external_changes.queries import CHANGES_WITH_NAMES
from countersign.external_changes.reverts import load_revert_proposals
from countersign.impact.queries import CheckView, list_change_impacts
from countersign.metrics.days import load_account_days
from countersign.metrics.periods import DayRange
from countersign.monthly_budgets.forecast import get_month_bounds
from countersign.proposals.models import FailureCode, Proposal
from countersign.proposals.queries import PROPOSALS_WITH_NAMES


@dataclass(frozen=True)
class ApprovedEntry:
    """proposal is applied, or was sent with an unknown outcome."""

    proposal: Proposal
    checks: Sequence[CheckView]
    is_revert: bool
    # Gives the names at the time of the write.
    get_name: NameGetter


@dataclass(frozen=True)
class ExternalEntry:
    change: ExternalChange
    revert: Proposal | None
    # Gives the names at the time of the read that showed the change.
    get_name: NameGetter


@dataclass(frozen=True)
class ChangeReport:
    account: AdAccount
    # The account's name at the end of month.
    account_name: str
    month: DayRange
    coverage: MonthCoverage
    # In major units, over the month's stored days. synced_day_count of them have no unreadable row.
    spend: Decimal
    synced_day_count: int
    approved_entries: list[ApprovedEntry]
    external_entries: list[ExternalEntry]

    @property
    def applied_count(self) -> int:
        return sum(entry.proposal.applied_at is not None for entry in self.approved_entries)

    @property
    def change_count(self) -> int:
        return self.applied_count + len(self.external_entries)

    @property
    def approved_percent(self) -> int | None:
        """Rounded down, so that 100 means every known change. None if there is none, or no edit could be detected."""
        if not self.change_count or not self.coverage.has_monitored_time:
            return None
        return 100 * self.applied_count // self.change_count


def load_change_report(account: AdAccount, month: DayRange) -> ChangeReport:
    """The caller has checked access. Entries are sorted earliest first."""
    start, end = get_month_bounds(account, month)
    proposal_statement = PROPOSALS_WITH_NAMES.where(
        Proposal.ad_account_id == account.id,
        Proposal.state_changed_at >= start,
        Proposal.state_changed_at < end,
        Proposal.applied_at.is_not(None) | (Proposal.failure_code == FailureCode.OUTCOME_UNKNOWN),
    )
    proposals = db.session.scalars(proposal_statement.order_by(Proposal.state_changed_at)).all()
    change_statement = CHANGES_WITH_NAMES.where(
        ExternalChange.ad_account_id == account.id, ExternalChange.changed_at >= start, ExternalChange.changed_at < end
    )
    changes = db.session.scalars(change_statement.order_by(ExternalChange.changed_at, ExternalChange.read_at)).all()
    reverts = load_revert_proposals(RevertLink.external_change_id, [change.id for change in changes])
    days = load_account_days(account.id, month)
    rows: list[Proposal | ExternalChange] = [*proposals, *changes]
    target_ids = {target_id for row in rows for target_id in (row.campaign_id, row.ad_set_id) if target_id}
    names = load_name_history({account.id, *target_ids})
    return ChangeReport(
        account=account,
        account_name=names.build_name_getter(end)(account),
        month=month,
        coverage=load_month_coverage(account, month),
        spend=sum((day.totals.spend for day in days.values()), Decimal(0)),
        synced_day_count=sum(not day.has_unreadable_rows for day in days.values()),
        approved_entries=build_approved_entries(proposals, names),
        external_entries=[
            ExternalEntry(change, reverts.get(change.id), names.build_name_getter(change.read_at)) for change in changes
        ],
    )


def build_approved_entries(proposals: Sequence[Proposal], names: NameHistory) -> list[ApprovedEntry]:
    ids = [proposal.id for proposal in proposals]
    impacts = list_change_impacts(build_id_filter(Proposal.id, ids), None, max(len(ids), 1)).items
    checks = {impact.row.id: impact.checks for impact in impacts}
    links = select(RevertLink.proposal_id).where(build_id_filter(RevertLink.proposal_id, ids))
    revert_ids = set(db.session.scalars(links))
    return [
        ApprovedEntry(row, checks.get(row.id, ()), row.id in revert_ids, names.build_name_getter(row.state_changed_at))
        for row in proposals
    ]
