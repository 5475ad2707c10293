"""Every member can read the monthly budgets of their accounts. Only admins change them."""

from uuid import UUID

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue

from countersign.ad_accounts.queries import get_accessible_account, list_accounts
from countersign.findings.budget_overruns import commit_monthly_budget, commit_stale_projections
from countersign.monthly_budgets.budgets import load_accessible_budgets, lock_budget
from countersign.organizations.administration import require_admin
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.forms.budgets import MonthlyBudgetForm
from countersign.web_console.rendering import render_page

blueprint = create_organization_blueprint("budgets", "/budgets", is_admin_only=False)


@blueprint.get("")
def show_budgets() -> ResponseReturnValue:
    membership = get_page_membership()
    commit_stale_projections(membership.org_id)
    budgets = load_accessible_budgets(membership)
    accounts = sorted(list_accounts(membership), key=lambda account: account.id not in budgets)
    return render_page("budgets/list", accounts=accounts, budgets=budgets)


@blueprint.route("/<uuid:account_id>", methods=["GET", "POST"])
def edit_budget(account_id: UUID) -> ResponseReturnValue:
    membership = get_page_membership()
    require_admin(membership)
    account = get_accessible_account(membership, account_id)
    commit_stale_projections(membership.org_id)
    budget = load_accessible_budgets(membership).get(account_id)
    form = MonthlyBudgetForm(account, budget)
    if form.validate_on_submit() and form.check_unchanged(lock_budget(account)):
        commit_monthly_budget(membership, account_id, form.parse_amount())
        flash(f"The monthly budget of {account.name} was saved.", "success")
        return redirect(url_for(".show_budgets"))
    return render_page("budgets/edit", form=form, account=account, budget=budget)


@blueprint.post("/<uuid:account_id>/remove")
def remove_budget(account_id: UUID) -> ResponseReturnValue:
    commit_monthly_budget(get_page_membership(), account_id, None)
    flash("The monthly budget was removed.", "success")
    return redirect(url_for(".show_budgets"))
