from collections.abc import Sequence
from typing import Any

from marshmallow import ValidationError as SchemaError
from wtforms import RadioField, SelectMultipleField, TextAreaField, ValidationError
from wtforms.validators import Length

from countersign.ad_accounts.models import AdAccount
from countersign.api.schemas.auth import EmailAddress
from countersign.organizations.models import ADMIN_ROLES, EDITABLE_PERMISSIONS, Permission, Role
from countersign.web_console.formatting import PERMISSION_LABELS
from countersign.web_console.forms.account_selection import ACCOUNTS_REQUIRED_TEXT, AccountSelectionForm
from countersign.web_console.forms.base import build_choices
from countersign.web_console.forms.email_list import extract_addresses

MAX_INVITATION_COUNT = 50
MAX_LIST_LENGTH = 10_000


class AccessForm(AccountSelectionForm):
    role = RadioField("Role", coerce=Role, default=Role.MEMBER)

    def __init__(self, roles: Sequence[Role], accounts: Sequence[AdAccount], **initial_values: Any) -> None:
        super().__init__(accounts, **initial_values)
        self.role.choices = build_choices({role: role.title() for role in roles})

    def validate_account_ids(self, _field: SelectMultipleField) -> None:
        if self.get_account_ids() == [] and self.role.data not in ADMIN_ROLES:
            raise ValidationError(ACCOUNTS_REQUIRED_TEXT)


class MemberForm(AccessForm):
    permissions = SelectMultipleField(
        "Permissions",
        coerce=Permission,
        choices=build_choices({permission: PERMISSION_LABELS[permission] for permission in EDITABLE_PERMISSIONS}),
    )


class InvitationForm(AccessForm):
    emails = TextAreaField(
        "Email addresses",
        description=f"Paste up to {MAX_INVITATION_COUNT}, separated by commas, spaces or lines. Names are ignored.",
    )
    addresses: list[str]

    def validate_emails(self, field: TextAreaField) -> None:
        Length(max=MAX_LIST_LENGTH, message="This list is too long. Paste it in parts.")(self, field)
        addresses, invalid_addresses = [], []
        for address in extract_addresses(field.data or ""):
            try:
                addresses.append(EmailAddress().deserialize(address))
            except SchemaError:
                invalid_addresses.append(address)
        self.addresses = list(dict.fromkeys(addresses))
        if invalid_addresses:
            raise ValidationError(f"Correct or remove: {', '.join(invalid_addresses)}. Nobody was invited yet.")
        if not 1 <= len(self.addresses) <= MAX_INVITATION_COUNT:
            raise ValidationError(f"Enter 1 to {MAX_INVITATION_COUNT} email addresses.")
