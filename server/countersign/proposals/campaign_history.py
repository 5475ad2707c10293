"""The proposals of one campaign."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.core.pagination import Page, select_page
from countersign.metrics.periods import DayRange, get_day_end, get_local_day
from countersign.proposals.models import IS_DECIDED, Proposal, ProposalState
from countersign.proposals.queries import LATEST_CHANGE_FIRST, PROPOSAL_LIST


@dataclass(frozen=True)
class AppliedChange:
    proposal_id: UUID
    day: date


def list_decided_proposals(campaign: Campaign, cursor: str | None, limit: int) -> Page[Proposal]:
    statement = PROPOSAL_LIST.where(Proposal.campaign_id == campaign.id, IS_DECIDED)
    return select_page(statement, LATEST_CHANGE_FIRST, cursor, limit)


def list_applied_changes(campaign: Campaign, day_range: DayRange) -> list[AppliedChange]:
    """Return the changes applied on the account-local days of day_range, earliest first."""
    timezone_name = campaign.account.timezone_name
    statement = select(Proposal.id, Proposal.applied_at).where(
        Proposal.campaign_id == campaign.id,
        Proposal.state == ProposalState.APPLIED,
        Proposal.applied_at >= get_day_end(timezone_name, day_range.first_day - timedelta(days=1)),
        Proposal.applied_at < get_day_end(timezone_name, day_range.last_day),
    )
    rows = db.session.execute(statement.order_by(Proposal.applied_at))
    return [AppliedChange(row.id, get_local_day(timezone_name, row.applied_at)) for row in rows]
