"""Applied changes with their impact checks."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from countersign.core.database import build_id_filter, db
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.impact.capture import MAX_READ_OFFSET
from countersign.impact.checks import get_whole_day_window
from countersign.impact.models import HORIZON_HOURS, IS_APPLIED_CHANGE, ApplyTotals, ImpactCheck, ImpactMethod
from countersign.metrics.periods import get_day_end
from countersign.proposals.models import Proposal

LATEST_APPLY_FIRST = SortOrder("applied_at", (Proposal.applied_at, Proposal.id), is_descending=True)


class ImpactState(StrEnum):
    PENDING = "pending"
    COMPUTED = "computed"
    INSUFFICIENT_DATA = "insufficient_data"


@dataclass(frozen=True)
class CheckView:
    horizon_hours: int
    state: ImpactState
    method: ImpactMethod
    # The end of the measured window.
    due_at: datetime
    spend_after: Decimal | None = None
    roas_after: Decimal | None = None
    spend_baseline: Decimal | None = None
    roas_baseline: Decimal | None = None
    computed_at: datetime | None = None


@dataclass(frozen=True)
class ChangeImpact:
    row: Proposal
    checks: Sequence[CheckView]


def list_change_impacts(condition: ColumnElement[bool], cursor: str | None, limit: int) -> Page[ChangeImpact]:
    """List the applied changes that meet condition, latest first. The caller has checked access."""
    statement = select(Proposal).where(IS_APPLIED_CHANGE, condition)
    statement = statement.options(joinedload(Proposal.account), joinedload(Proposal.ad_set))
    page = select_page(statement, LATEST_APPLY_FIRST, cursor, limit)
    if not page.items:
        return Page([])
    proposal_ids = [proposal.id for proposal in page.items]
    stored_checks = db.session.scalars(
        select(ImpactCheck).where(build_id_filter(ImpactCheck.proposal_id, proposal_ids))
    )
    checks = {(check.proposal_id, check.horizon_hours): check for check in stored_checks}
    captured_ids = select_captured_ids(proposal_ids)
    impacts = [
        ChangeImpact(
            proposal,
            [
                build_check_view(proposal, hours, checks.get((proposal.id, hours)), proposal.id in captured_ids)
                for hours in HORIZON_HOURS
            ],
        )
        for proposal in page.items
    ]
    return Page(impacts, page.next_cursor)


def select_captured_ids(proposal_ids: Sequence[UUID]) -> set[UUID]:
    statement = select(ApplyTotals.proposal_id).where(build_id_filter(ApplyTotals.proposal_id, proposal_ids))
    return set(db.session.scalars(statement))


def build_check_view(proposal: Proposal, hours: int, check: ImpactCheck | None, is_captured: bool) -> CheckView:
    applied_at, timezone_name = proposal.applied_at or proposal.state_changed_at, proposal.account.timezone_name
    due_at = applied_at + timedelta(hours=hours)
    if check:
        method = check.method
    else:
        next_read_deadline = (due_at if is_captured else applied_at) + MAX_READ_OFFSET
        method = ImpactMethod.RUNNING_TOTALS if get_now() <= next_read_deadline else ImpactMethod.WHOLE_DAYS
    if method is ImpactMethod.WHOLE_DAYS:
        due_at = get_day_end(timezone_name, get_whole_day_window(timezone_name, applied_at, hours).last_day)
    if check is None:
        return CheckView(hours, ImpactState.PENDING, method, due_at)

    is_comparable = check.spend_after is not None and bool(check.spend_baseline)
    state = ImpactState.COMPUTED if is_comparable else ImpactState.INSUFFICIENT_DATA
    figures = (check.spend_after, check.roas_after, check.spend_baseline, check.roas_baseline)
    return CheckView(hours, state, method, due_at, *figures, check.computed_at)
