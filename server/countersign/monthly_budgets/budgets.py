"""Monthly budgets and their stored projections."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from countersign.ad_accounts.models import AdAccount
from countersign.audit.events import record_audit_event
from countersign.core.database import db
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.metrics.rollups import lock_account_metrics
from countersign.monthly_budgets.forecast import get_current_month, get_month_bounds, load_forecast
from countersign.monthly_budgets.models import MonthlyBudget
from countersign.organizations.access import build_access_filter, build_scope_filter
from countersign.organizations.live_events import emit_to_account
from countersign.organizations.models import Membership

HIGHEST_RATIO_FIRST = SortOrder(
    "projected_ratio", (MonthlyBudget.projected_ratio, MonthlyBudget.ad_account_id), is_descending=True
)


def list_scope_budgets(viewer: Membership, cursor: str | None, limit: int) -> Page[MonthlyBudget]:
    statement = select(MonthlyBudget).options(joinedload(MonthlyBudget.account, innerjoin=True))
    scope_filter = build_scope_filter(viewer, MonthlyBudget.org_id, MonthlyBudget.ad_account_id)
    return select_page(statement.where(scope_filter), HIGHEST_RATIO_FIRST, cursor, limit)


def load_accessible_budgets(viewer: Membership) -> dict[UUID, MonthlyBudget]:
    access_filter = build_access_filter(viewer, MonthlyBudget.org_id, MonthlyBudget.ad_account_id)
    return {row.ad_account_id: row for row in db.session.scalars(select(MonthlyBudget).where(access_filter))}


def store_monthly_budget(account: AdAccount, amount: Decimal | None, actor_id: UUID) -> MonthlyBudget | None:
    """Return the budget, or None after amount=None removed it. The caller commits."""
    budget = lock_budget(account)
    previous_amount = budget.amount if budget else None
    if amount == previous_amount:
        return budget
    if amount is None:
        db.session.delete(budget)
        budget = None
    else:
        budget = budget or MonthlyBudget(ad_account_id=account.id, org_id=account.org_id)
        budget.amount = amount
        store_projection(account, budget)
    record_audit_event(
        "ad_account.monthly_budget_changed",
        subject_id=account.id,
        actor_id=actor_id,
        org_id=account.org_id,
        ad_account_id=account.id,
        details={"before": previous_amount and str(previous_amount), "after": amount and str(amount)},
    )
    emit_to_account("account.changed", account.org_id, account.id)
    return budget


def lock_budget(account: AdAccount) -> MonthlyBudget | None:
    lock_account_metrics(account.id)
    return db.session.get(MonthlyBudget, account.id, populate_existing=True)


def store_projection(account: AdAccount, budget: MonthlyBudget) -> None:
    """Recompute the locked budget from the cache. The caller commits."""
    computed_at, month = get_now(), get_current_month(account)
    forecast = load_forecast(account, month)
    budget.first_day, budget.last_day = month.first_day, month.last_day
    budget.computed_at, budget.expires_at = computed_at, get_month_bounds(account, month)[1]
    budget.spend = forecast.spend if forecast else None
    budget.spend_read_at = forecast.spend_read_at if forecast else None
    budget.projected_spend = forecast.project_spend({}) if forecast else None
    budget.projected_ratio = float((budget.projected_spend or 0) / budget.amount)
    db.session.add(budget)
