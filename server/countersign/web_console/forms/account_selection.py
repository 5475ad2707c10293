from collections.abc import Sequence
from typing import Any
from uuid import UUID

from wtforms import RadioField, SelectChoice, SelectMultipleField
from wtforms.validators import InputRequired

from countersign.ad_accounts.models import AdAccount
from countersign.web_console.forms.base import ConsoleForm, build_choices

ACCOUNTS_REQUIRED_TEXT = "Select at least one account."


class AccountSelectionForm(ConsoleForm):
    """Chooses all ad accounts or some of accounts. Rendered by account_selection.html."""

    account_access = RadioField(
        "Ad accounts", [InputRequired("Choose the accounts.")], choices=[SelectChoice("all"), SelectChoice("selected")]
    )
    account_ids = SelectMultipleField("Selected accounts", coerce=UUID)

    def __init__(self, accounts: Sequence[AdAccount], **initial_values: Any) -> None:
        account_ids = initial_values.get("account_ids")
        initial_values["account_access"] = "all" if account_ids is None else "selected"
        initial_values["account_ids"] = [*map(str, account_ids or [])]
        super().__init__(data=None if self.is_submitted() else initial_values)
        self.accounts = accounts
        self.account_ids.choices = build_choices({account.id: account.name for account in accounts})

    def get_account_ids(self) -> list[UUID] | None:
        return None if self.account_access.data == "all" else self.account_ids.data or []
