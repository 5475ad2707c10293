"""What proposed changes would do to the month-end projection of their accounts."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, load_only

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import ANY_ID, build_id_filter, db
from countersign.core.errors import NotFoundError
from countersign.core.runtime import get_now
from countersign.monthly_budgets.active_budgets import SpendChange, SpendChanges
from countersign.monthly_budgets.forecast import get_current_month, load_forecast
from countersign.monthly_budgets.models import MonthlyBudget
from countersign.organizations.access import build_access_filter
from countersign.organizations.models import Membership
from countersign.proposals.changes.registry import get_change_definition
from countersign.proposals.models import CHANGE_TYPES, IS_OPEN, OPEN_STATES, Proposal, ProposalState
from countersign.proposals.targets import Target, get_target

SELECT_CHANGES = select(Proposal).options(
    load_only(Proposal.ad_account_id, Proposal.type, Proposal.after, Proposal.state),
    joinedload(Proposal.campaign).load_only(Campaign.id),
    joinedload(Proposal.ad_set).load_only(AdSet.id),
)
SELECT_APPROVED_CHANGES = SELECT_CHANGES.where(
    IS_OPEN,
    Proposal.org_id == bindparam("org_id"),
    Proposal.ad_account_id == bindparam("ad_account_id"),
    Proposal.state == ProposalState.APPROVED,
    Proposal.expires_at > bindparam("now"),
    Proposal.campaign_id.is_not(None),
).order_by(Proposal.decided_at)
SELECT_MONTHLY_BUDGETS = (
    select(MonthlyBudget).where(MonthlyBudget.ad_account_id == ANY_ID).options(joinedload(MonthlyBudget.account))
)


@dataclass(frozen=True)
class ProposedChange:
    target: Target
    spend_change: SpendChange
    # None for a change that is not a proposal yet.
    proposal_id: UUID | None = None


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


def project_change(target: Target, spend_change: SpendChange) -> list[ChangeProjection]:
    return project_accounts({target.campaign.ad_account_id: [ProposedChange(target, spend_change)]})


def project_proposals(viewer: Membership, proposal_ids: Sequence[UUID]) -> list[ChangeProjection]:
    """Decided proposals are left out, and so are plans, whose campaigns are created paused."""
    access_filter = build_access_filter(viewer, Proposal.org_id, Proposal.ad_account_id)
    proposals = db.session.scalars(SELECT_CHANGES.where(access_filter, build_id_filter(Proposal.id, proposal_ids)))
    proposals_by_id = {proposal.id: proposal for proposal in proposals}
    changes_by_account: defaultdict[UUID, list[ProposedChange]] = defaultdict(list)
    for proposal_id in proposal_ids:
        if (proposal := proposals_by_id.get(proposal_id)) is None:
            raise NotFoundError(f"Proposal id={proposal_id} was not found")
        if proposal.type in CHANGE_TYPES and proposal.state in OPEN_STATES:
            changes_by_account[proposal.ad_account_id].append(get_proposed_change(proposal))
    return project_accounts(changes_by_account)


def project_accounts(changes_by_account: dict[UUID, list[ProposedChange]]) -> list[ChangeProjection]:
    """An account without a monthly budget, or whose month is not imported, is omitted."""
    budgets = db.session.scalars(SELECT_MONTHLY_BUDGETS, {"ids": list(changes_by_account)}).all()
    projections = (project_account(budget, changes_by_account[budget.ad_account_id]) for budget in budgets)
    return sorted(filter(None, projections), key=lambda projection: projection.account.name)


def project_account(budget: MonthlyBudget, changes: Sequence[ProposedChange]) -> ChangeProjection | None:
    account, own_ids = budget.account, {change.proposal_id for change in changes}
    parameters = {"org_id": account.org_id, "ad_account_id": account.id, "now": get_now()}
    proposals = db.session.scalars(SELECT_APPROVED_CHANGES, parameters)
    approved = [get_proposed_change(proposal) for proposal in proposals if proposal.id not in own_ids]
    campaign_ids = {change.target.campaign.id for change in (*approved, *changes)}
    forecast = load_forecast(account, get_current_month(account), campaign_ids)
    if forecast is None:
        return None
    before = forecast.project_spend(map_spend_changes(approved))
    after = forecast.project_spend(map_spend_changes([*approved, *changes]))
    return ChangeProjection(account, budget.amount, before, after, len(approved))


def get_proposed_change(proposal: Proposal) -> ProposedChange:
    spend_change = get_change_definition(proposal.type).get_spend_change(proposal.after)
    return ProposedChange(get_target(proposal), spend_change, proposal.id)


def map_spend_changes(changes: Iterable[ProposedChange]) -> SpendChanges:
    """Only one open proposal per object can be applied, so the last one replaces the others."""
    return {change.target.ad_object.id: change.spend_change for change in changes}
