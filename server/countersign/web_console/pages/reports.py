"""The printable change report of an ad account."""

from uuid import UUID

from flask.typing import ResponseReturnValue

from countersign.ad_accounts.queries import get_accessible_account, list_accounts
from countersign.change_reports.report import load_change_report
from countersign.core.errors import NotFoundError
from countersign.monthly_budgets.forecast import get_month
from countersign.web_console import change_texts
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.forms.reports import MONTH_COUNT, ReportMonthForm
from countersign.web_console.rendering import render_page

blueprint = create_organization_blueprint("reports", "/reports", is_admin_only=False)


@blueprint.get("")
def show_accounts() -> ResponseReturnValue:
    return render_page("reports/list", accounts=list_accounts(get_page_membership()))


@blueprint.get("/<uuid:account_id>")
def show_report(account_id: UUID) -> ResponseReturnValue:
    account = get_accessible_account(get_page_membership(), account_id)
    form = ReportMonthForm(account)
    if not form.validate():
        raise NotFoundError(f"month is not one of the last {MONTH_COUNT} months")
    report = load_change_report(account, get_month(form.get_first_day()))
    return render_page("reports/report", form=form, report=report, texts=change_texts)
