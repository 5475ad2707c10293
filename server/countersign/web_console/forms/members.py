from collections.abc import Sequence
from typing import Any

from marshmallow import ValidationError as SchemaError
from wtforms import HiddenField, RadioField, SelectMultipleField, TextAreaField, ValidationError
from wtforms.validators import Length

from countersign.ad_accounts.models import AdAccount
from countersign.api.schemas.auth import EmailAddress
from countersign.organizations.invitations import list_invited_emails
from countersign.organizations.models import ADMIN_ROLES, EDITABLE_PERMISSIONS, Membership, Permission, Role
from countersign.web_console.formatting import PERMISSION_LABELS
from countersign.web_console.forms.account_selection import (
    ACCOUNTS_REQUIRED_TEXT,
    AccountSelectionForm,
    build_selection_values,
)
from countersign.web_console.forms.base import build_choices
from countersign.web_console.forms.editing import EditForm
from countersign.web_console.forms.email_list import split_address_list

MAX_INVITATION_COUNT = 50
MAX_LIST_LENGTH = 10_000


class AccessForm(AccountSelectionForm):
    role = RadioField("Role", coerce=Role, default=Role.MEMBER)

    def __init__(self, roles: Sequence[Role], accounts: Sequence[AdAccount], **options: Any) -> None:
        super().__init__(accounts, **options)
        self.role.choices = build_choices({role: role.title() for role in roles})

    def validate_account_ids(self, _field: SelectMultipleField) -> None:
        if self.get_account_ids() == [] and self.role.data not in ADMIN_ROLES:
            raise ValidationError(ACCOUNTS_REQUIRED_TEXT)


class MemberForm(AccessForm, EditForm[Membership]):
    permissions = SelectMultipleField(
        "Permissions",
        coerce=Permission,
        choices=build_choices({permission: PERMISSION_LABELS[permission] for permission in EDITABLE_PERMISSIONS}),
    )
    # A demotion revokes them. As a field, an invitation that the page did not list makes the form stale.
    invited_emails = HiddenField("Invitations that they sent")

    def read_values(self, row: Membership) -> dict[str, Any]:
        return {
            "role": row.role,
            "permissions": [permission for permission in row.permissions if permission in EDITABLE_PERMISSIONS],
            **build_selection_values(row.account_ids),
            "invited_emails": ", ".join(list_invited_emails(row)),
        }


class InvitationForm(AccessForm):
    emails = TextAreaField(
        "Email addresses",
        description=(
            f"Paste up to {MAX_INVITATION_COUNT}, separated by commas, spaces or lines. "
            "With a name, write Sam Lee <sam@agency.com>."
        ),
    )
    addresses: list[str]

    def validate_emails(self, field: TextAreaField) -> None:
        Length(max=MAX_LIST_LENGTH, message="This list is too long. Paste it in parts.")(self, field)
        addresses, invalid_fragments = [], []
        for fragment in split_address_list(field.data or ""):
            try:
                addresses.append(EmailAddress().deserialize(fragment))
            except SchemaError:
                invalid_fragments.append(f"“{fragment}”")
        self.addresses = list(dict.fromkeys(addresses))
        if invalid_fragments:
            raise ValidationError(f"Correct or remove: {', '.join(invalid_fragments)}. Nobody was invited yet.")
        if not 1 <= len(self.addresses) <= MAX_INVITATION_COUNT:
            raise ValidationError(f"Enter 1 to {MAX_INVITATION_COUNT} email addresses.")
