from collections.abc import Sequence
from datetime import date, timedelta

from flask import request
from wtforms import SelectField

from countersign.ad_accounts.models import AdAccount
from countersign.monthly_budgets.forecast import get_current_month
from countersign.web_console.forms.base import ConsoleForm, build_choices

MONTH_COUNT = 24
MONTH_FORMAT = "%Y-%m"


class ReportMonthForm(ConsoleForm):
    """Reads the query string. The default is the account's current month."""

    month = SelectField("Month")

    def __init__(self, account: AdAccount) -> None:
        first_days = list_first_days(get_current_month(account).first_day)
        super().__init__(request.args or None, month=first_days[0].strftime(MONTH_FORMAT))
        self.month.choices = build_choices({day.strftime(MONTH_FORMAT): f"{day:%B %Y}" for day in first_days})

    def get_first_day(self) -> date:
        return date.fromisoformat(f"{self.month.data}-01")


def list_first_days(latest_first_day: date) -> Sequence[date]:
    first_days = [latest_first_day]
    while len(first_days) < MONTH_COUNT:
        first_days.append((first_days[-1] - timedelta(days=1)).replace(day=1))
    return first_days
