"""Monthly budgets and their stored projections."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from countersign.ad_accounts.models import AdAccount
from countersign.audit.events import record_audit_event
from countersign.core.database import db
from countersign.core.errors import NotFoundError
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.findings.evaluation import FindingKey, store_verdicts
from countersign.findings.models import FindingCode
from countersign.findings.verdicts import Evidence, NoEvidence, Verdict
from countersign.metrics.rollups import lock_account_metrics
from countersign.organizations.access import build_access_filter, build_scope_filter
from countersign.organizations.authority import require_admin
from countersign.organizations.live_events import emit_to_account
from countersign.organizations.models import Membership
from countersign.oversight.models import MonthlyBudget
from countersign.oversight.projection import get_current_month, get_month_bounds, load_forecast
from countersign.proposals.models import IS_DECIDED, Proposal

HIGHEST_RATIO_FIRST = SortOrder(
    "projected_ratio", (MonthlyBudget.projected_ratio, MonthlyBudget.ad_account_id), is_descending=True
)
_IS_STALE_AFTER_APPLY = exists().where(
    IS_DECIDED,
    Proposal.ad_account_id == MonthlyBudget.ad_account_id,
    Proposal.state_changed_at > MonthlyBudget.computed_at,
    Proposal.applied_at.is_not(None),
)


def get_accessible_account(membership: Membership, ad_account_id: UUID) -> AdAccount:
    account = db.session.get(AdAccount, ad_account_id)
    if account is None or account.org_id != membership.org_id or not membership.can_access_account(account.id):
        raise NotFoundError(f"AdAccount id={ad_account_id} was not found")
    return account


def list_scope_budgets(viewer: Membership, cursor: str | None, limit: int) -> Page[MonthlyBudget]:
    _refresh_stale_projections(viewer.org_id)
    statement = select(MonthlyBudget).options(joinedload(MonthlyBudget.account, innerjoin=True))
    scope_filter = build_scope_filter(viewer, MonthlyBudget.org_id, MonthlyBudget.ad_account_id)
    return select_page(statement.where(scope_filter), HIGHEST_RATIO_FIRST, cursor, limit)


def load_accessible_budgets(viewer: Membership) -> dict[UUID, MonthlyBudget]:
    _refresh_stale_projections(viewer.org_id)
    access_filter = build_access_filter(viewer, MonthlyBudget.org_id, MonthlyBudget.ad_account_id)
    return {row.ad_account_id: row for row in db.session.scalars(select(MonthlyBudget).where(access_filter))}


def set_monthly_budget(actor: Membership, ad_account_id: UUID, amount: Decimal | None) -> None:
    """amount is in major units. None removes the budget."""
    require_admin(actor)
    account = get_accessible_account(actor, ad_account_id)
    budget = _lock_budget(account)
    previous_amount = budget.amount if budget else None
    if amount != previous_amount:
        if amount is None:
            db.session.delete(budget)
            budget = None
        else:
            budget = budget or MonthlyBudget(ad_account_id=account.id, org_id=account.org_id)
            budget.amount = amount
        _store_projection(account, budget)
        record_audit_event(
            "ad_account.monthly_budget_changed",
            subject_id=account.id,
            actor_id=actor.user_id,
            org_id=account.org_id,
            ad_account_id=account.id,
            details={"before": previous_amount and str(previous_amount), "after": amount and str(amount)},
        )
        emit_to_account("account.changed", account.org_id, account.id)
    db.session.commit()


def refresh_projection(account: AdAccount) -> None:
    """The caller commits."""
    if budget := _lock_budget(account):
        _store_projection(account, budget)


def _lock_budget(account: AdAccount) -> MonthlyBudget | None:
    lock_account_metrics(account.id)
    return db.session.get(MonthlyBudget, account.id, populate_existing=True)


def _refresh_stale_projections(org_id: UUID) -> None:
    is_stale = (MonthlyBudget.expires_at <= get_now()) | _IS_STALE_AFTER_APPLY
    statement = select(MonthlyBudget.ad_account_id).where(MonthlyBudget.org_id == org_id, is_stale)
    for ad_account_id in db.session.scalars(statement).all():
        refresh_projection(db.session.get_one(AdAccount, ad_account_id))
        db.session.commit()


def _store_projection(account: AdAccount, budget: MonthlyBudget | None) -> None:
    """Recompute budget, and fire or clear the account's overrun finding."""
    verdict: Verdict = NoEvidence.REFUTED
    if budget:
        computed_at, month = get_now(), get_current_month(account)
        forecast = load_forecast(account, month)
        budget.first_day, budget.last_day = month.first_day, month.last_day
        budget.computed_at, budget.expires_at = computed_at, get_month_bounds(account, month)[1]
        budget.spend = forecast.spend if forecast else None
        budget.spend_read_at = forecast.spend_read_at if forecast else None
        budget.projected_spend = forecast.project_spend({}) if forecast else None
        budget.projected_ratio = float((budget.projected_spend or 0) / budget.amount)
        db.session.add(budget)
        if budget.projected_spend and budget.is_overrun:
            verdict = Evidence(month.first_day, month.last_day, budget.projected_spend, budget.amount)
    store_verdicts(account, {FindingKey(None, FindingCode.BUDGET_OVERRUN): verdict}, [FindingCode.BUDGET_OVERRUN])
