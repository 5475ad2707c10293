"""What proposed changes would do to the month-end projection of their accounts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Campaign
from countersign.core.database import JsonObject, build_id_filter, db
from countersign.core.errors import NotFoundError
from countersign.core.runtime import get_now
from countersign.organizations.access import build_access_filter
from countersign.organizations.models import Membership
from countersign.oversight.models import MonthlyBudget
from countersign.oversight.projection import get_current_month, load_forecast
from countersign.proposals.active_budgets import Changes
from countersign.proposals.models import IS_OPEN, OPEN_STATES, Proposal, ProposalState


@dataclass(frozen=True)
class ProposedValues:
    campaign_id: UUID | None
    ad_set_id: UUID | None
    after: JsonObject
    # None for a change that is not a proposal yet.
    id: UUID | None = None


@dataclass(frozen=True)
class ChangeProjection:
    """Amounts are in major units. before and after both count the account's other approved proposals."""

    account: AdAccount
    amount: Decimal
    before: Decimal
    after: Decimal
    approved_count: int

    @property
    def is_overrun(self) -> bool:
        return self.after > self.amount


def project_campaign_change(campaign: Campaign, ad_set_id: UUID | None, after: JsonObject) -> list[ChangeProjection]:
    if ad_set_id and ad_set_id not in [ad_set.id for ad_set in campaign.ad_sets]:
        raise NotFoundError(f"AdSet id={ad_set_id} was not found in campaign_id={campaign.id}")
    return _project_accounts({campaign.ad_account_id: [ProposedValues(campaign.id, ad_set_id, after)]})


def project_proposals(viewer: Membership, proposal_ids: Sequence[UUID]) -> list[ChangeProjection]:
    """Decided proposals are left out, and so are plans, whose campaigns are created paused."""
    access_filter = build_access_filter(viewer, Proposal.org_id, Proposal.ad_account_id)
    proposals = db.session.scalars(select(Proposal).where(access_filter, build_id_filter(Proposal.id, proposal_ids)))
    proposals_by_id = {proposal.id: proposal for proposal in proposals}
    changes_by_account: defaultdict[UUID, list[ProposedValues]] = defaultdict(list)
    for proposal_id in proposal_ids:
        if (proposal := proposals_by_id.get(proposal_id)) is None:
            raise NotFoundError(f"Proposal id={proposal_id} was not found")
        if proposal.campaign_id and proposal.state in OPEN_STATES:
            changes_by_account[proposal.ad_account_id].append(_get_values(proposal))
    return _project_accounts(changes_by_account)


def _project_accounts(changes_by_account: dict[UUID, list[ProposedValues]]) -> list[ChangeProjection]:
    """An account without a monthly budget, or whose month is not imported, is omitted."""
    statement = select(MonthlyBudget).where(build_id_filter(MonthlyBudget.ad_account_id, list(changes_by_account)))
    budgets = db.session.scalars(statement.options(joinedload(MonthlyBudget.account))).all()
    projections = (_project_account(budget, changes_by_account[budget.ad_account_id]) for budget in budgets)
    return sorted(filter(None, projections), key=lambda projection: projection.account.name)


def _project_account(budget: MonthlyBudget, changes: Sequence[ProposedValues]) -> ChangeProjection | None:
    account, own_ids = budget.account, {change.id for change in changes}
    statement = select(Proposal.campaign_id, Proposal.ad_set_id, Proposal.after, Proposal.id).where(
        IS_OPEN,
        Proposal.org_id == account.org_id,
        Proposal.ad_account_id == account.id,
        Proposal.state == ProposalState.APPROVED,
        Proposal.expires_at > get_now(),
        Proposal.campaign_id.is_not(None),
    )
    rows = db.session.execute(statement.order_by(Proposal.decided_at))
    approved = [ProposedValues(*row) for row in rows if row.id not in own_ids]
    campaign_ids = {change.campaign_id for change in (*approved, *changes) if change.campaign_id}
    forecast = load_forecast(account, get_current_month(account), campaign_ids)
    if forecast is None:
        return None
    before = forecast.project_spend(_index_changes(approved))
    after = forecast.project_spend(_index_changes([*approved, *changes]))
    return ChangeProjection(account, budget.amount, before, after, len(approved))


def _get_values(proposal: Proposal) -> ProposedValues:
    return ProposedValues(proposal.campaign_id, proposal.ad_set_id, proposal.after, proposal.id)


def _index_changes(changes: Sequence[ProposedValues]) -> Changes:
    """Only one open proposal per object can be applied, so the last one replaces the others."""
    return {change.ad_set_id or change.campaign_id: change.after for change in changes}
