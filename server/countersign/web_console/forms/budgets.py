from decimal import Decimal

from wtforms import StringField, ValidationError

from countersign.ad_accounts.models import AdAccount
from countersign.web_console.forms.base import ConsoleForm
from countersign.web_console.forms.decimal_input import parse_decimal

MAX_AMOUNT = 10**12


class MonthlyBudgetForm(ConsoleForm):
    amount = StringField("Monthly budget")

    def __init__(self, account: AdAccount, current_amount: Decimal | None) -> None:
        super().__init__(amount=f"{current_amount:f}" if current_amount else "")
        self.account = account
        self.amount.description = f"In {account.currency}, for each calendar month."

    def validate_amount(self, _field: StringField) -> None:
        if self.account.currency_offset is None:
            raise ValidationError(f"Spend in {self.account.currency} cannot be projected: its budget unit is unknown.")
        try:
            amount = self.parse_amount()
        except ValueError as error:
            raise ValidationError(str(error)) from None
        if not 0 < amount <= MAX_AMOUNT:
            raise ValidationError(f"Enter an amount above 0 and up to {MAX_AMOUNT:,}.")
        if amount * self.account.currency_offset % 1:
            raise ValidationError(f"This amount has too many decimals for {self.account.currency}.")

    def parse_amount(self) -> Decimal:
        amount = parse_decimal(self.amount.data or "")
        # Trailing zeros are dropped, because a stored 1.500 would be ambiguous when the form shows it again.
        return Decimal(f"{amount.normalize():f}")
