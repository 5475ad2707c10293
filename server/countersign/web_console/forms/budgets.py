from decimal import Decimal
from typing import Any

from wtforms import StringField, ValidationError

from countersign.ad_accounts.models import AdAccount
from countersign.monthly_budgets.models import MonthlyBudget
from countersign.web_console.forms.decimal_input import NumberInputError, parse_amount
from countersign.web_console.forms.editing import EditForm

MAX_AMOUNT = 10**12


class MonthlyBudgetForm(EditForm[MonthlyBudget | None]):
    amount = StringField("Monthly budget")

    def __init__(self, account: AdAccount, budget: MonthlyBudget | None) -> None:
        super().__init__(row=budget)
        self.account = account
        self.amount.description = f"In {account.currency}, for each calendar month."

    def read_values(self, row: MonthlyBudget | None) -> dict[str, Any]:
        return {"amount": f"{row.amount:f}" if row else ""}

    def validate_amount(self, _field: StringField) -> None:
        if self.account.currency_offset is None:
            raise ValidationError(f"Spend in {self.account.currency} cannot be projected: its budget unit is unknown.")
        try:
            amount = self.parse_amount()
        except NumberInputError as error:
            raise ValidationError(str(error)) from None
        if not 0 < amount <= MAX_AMOUNT:
            raise ValidationError(f"Enter an amount above 0 and up to {MAX_AMOUNT:,}.")

    def parse_amount(self) -> Decimal:
        return parse_amount(self.amount.data or "", self.account)
