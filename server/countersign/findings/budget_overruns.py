"""Keeps each stored month-end projection current, together with the finding that it exceeds its budget."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select

from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.queries import get_accessible_account
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.findings.check_results import CheckResult, ConditionStatus, Measurement
from countersign.findings.evaluation import FindingKey, store_check_results
from countersign.findings.models import FindingCode
from countersign.monthly_budgets.budgets import lock_budget, store_monthly_budget, store_projection
from countersign.monthly_budgets.models import MonthlyBudget
from countersign.organizations.administration import require_admin
from countersign.organizations.models import Membership
from countersign.proposals.models import IS_DECIDED, Proposal

IS_STALE_AFTER_APPLY = exists().where(
    IS_DECIDED,
    Proposal.ad_account_id == MonthlyBudget.ad_account_id,
    Proposal.state_changed_at > MonthlyBudget.computed_at,
    Proposal.applied_at.is_not(None),
)


def refresh_projection(account: AdAccount) -> None:
    """Do nothing for an account without a monthly budget. The caller commits."""
    if budget := lock_budget(account):
        store_projection(account, budget)
        store_overrun_finding(account, budget)


def commit_stale_projections(org_id: UUID) -> None:
    """Run before projections are read: a month can have ended, or a change been applied, since the last sync."""
    is_stale = (MonthlyBudget.expires_at <= get_now()) | IS_STALE_AFTER_APPLY
    statement = select(MonthlyBudget.ad_account_id).where(MonthlyBudget.org_id == org_id, is_stale)
    for ad_account_id in db.session.scalars(statement).all():
        refresh_projection(db.session.get_one(AdAccount, ad_account_id))
        db.session.commit()


def commit_monthly_budget(actor: Membership, ad_account_id: UUID, amount: Decimal | None) -> None:
    """amount is in major units. None removes the budget."""
    require_admin(actor)
    account = get_accessible_account(actor, ad_account_id)
    store_overrun_finding(account, store_monthly_budget(account, amount, actor.user_id))
    db.session.commit()


def store_overrun_finding(account: AdAccount, budget: MonthlyBudget | None) -> None:
    check_result: CheckResult = ConditionStatus.NOT_MET
    if budget and budget.projected_spend and budget.is_overrun:
        check_result = Measurement(budget.first_day, budget.last_day, budget.projected_spend, budget.amount)
    store_check_results(
        account, {FindingKey(None, FindingCode.BUDGET_OVERRUN): check_result}, [FindingCode.BUDGET_OVERRUN]
    )
