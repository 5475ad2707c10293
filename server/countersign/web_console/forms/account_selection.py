from collections.abc import Sequence
from typing import Any
from uuid import UUID

from wtforms import RadioField, SelectMultipleField
from wtforms.validators import InputRequired

from countersign.ad_accounts.models import AdAccount
from countersign.web_console.forms.base import ConsoleForm, build_choices

ACCOUNTS_REQUIRED_TEXT = "Select at least one account."


class AccountSelectionForm(ConsoleForm):
    """Chooses all ad accounts or some of accounts. Rendered by account_selection.html."""

    account_access = RadioField(
        "Ad accounts",
        [InputRequired("Choose the accounts.")],
        choices=build_choices({"all": "All accounts", "selected": "Selected accounts"}),
        default="all",
    )
    account_ids = SelectMultipleField("Selected accounts", coerce=UUID)

    def __init__(self, accounts: Sequence[AdAccount], **options: Any) -> None:
        super().__init__(**options)
        self.accounts = accounts
        self.account_ids.choices = build_choices({account.id: account.name for account in accounts})

    def get_account_ids(self) -> list[UUID] | None:
        return None if self.account_access.data == "all" else self.account_ids.data or []


def build_selection_values(account_ids: list[UUID] | None) -> dict[str, Any]:
    """Return the field values for which get_account_ids gives account_ids."""
    return {
        "account_access": "all" if account_ids is None else "selected",
        "account_ids": [*map(str, account_ids or [])],
    }
