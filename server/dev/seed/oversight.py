"""The seeded monthly budgets and external changes."""

from decimal import Decimal
from uuid import UUID

from countersign.ad_accounts.queries import list_accounts
from countersign.findings.budget_overruns import commit_monthly_budget
from countersign.monthly_budgets.forecast import get_current_month, load_forecast
from countersign.organizations.access import get_membership
from dev.seed.clock import SeedClock
from tests.fakes.graph_api import FakeGraphApi

# Each budget is its account's projection times this factor, so that the seed has an overrun on any date.
BUDGET_FACTORS = {
    "Alder & Pine Outdoor": Decimal("1.02"),
    "Lumeva Skincare": Decimal("0.92"),
    "Tidewater Coffee Roasters": Decimal("1.15"),
    "Möbelwerk Lindau": Decimal("1.08"),
}
EDITED_CAMPAIGN_NAME = "Field Notes Blog | Traffic"
EDIT_INCREASE_MINOR = 4000
EDIT_HOURS_AGO = 2.5


def prepare_external_edit(graph: FakeGraphApi) -> None:
    """Undo the edit in graph, so that making it leads to the agency's catalog value."""
    campaign = next(campaign for campaign in graph.campaigns.values() if campaign.name == EDITED_CAMPAIGN_NAME)
    campaign.daily_budget = (campaign.daily_budget or 0) - EDIT_INCREASE_MINOR


def seed_external_edit(graph: FakeGraphApi, clock: SeedClock) -> None:
    campaign = next(campaign for campaign in graph.campaigns.values() if campaign.name == EDITED_CAMPAIGN_NAME)
    clock.set_hours_ago(EDIT_HOURS_AGO)
    graph.edit_object(campaign.id, daily_budget=(campaign.daily_budget or 0) + EDIT_INCREASE_MINOR)


def seed_monthly_budgets(org_id: UUID, owner_id: UUID) -> None:
    owner = get_membership(owner_id, org_id)
    for account in list_accounts(owner):
        if account.name in BUDGET_FACTORS and (forecast := load_forecast(account, get_current_month(account))):
            amount = round(int(forecast.project_spend({}) * BUDGET_FACTORS[account.name]), -3)
            commit_monthly_budget(owner, account.id, Decimal(amount))
