from typing import Any
from uuid import UUID

from wtforms import RadioField, StringField, ValidationError
from wtforms.validators import InputRequired

from countersign.api.schemas.base import Text
from countersign.organizations.members import MAX_NAME_LENGTH
from countersign.organizations.models import Organization
from countersign.web_console.forms.base import ConsoleForm, SchemaField
from countersign.web_console.forms.editing import EditForm


class OrganizationForm(ConsoleForm):
    name = SchemaField(
        "Organization name", Text(max_length=MAX_NAME_LENGTH), f"Enter a name of up to {MAX_NAME_LENGTH} characters."
    )


class OrganizationSettingsForm(OrganizationForm, EditForm[Organization]):
    def read_values(self, row: Organization) -> dict[str, Any]:
        return {"name": row.name}


class TransferForm(ConsoleForm):
    user_id = RadioField("New owner", [InputRequired("Choose a member.")], coerce=UUID)


class DeleteOrganizationForm(ConsoleForm):
    name = StringField("Type the organization’s name to confirm")

    def __init__(self, organization_name: str) -> None:
        super().__init__()
        self.organization_name = organization_name

    def validate_name(self, field: StringField) -> None:
        if (field.data or "").casefold().split() != self.organization_name.casefold().split():
            raise ValidationError(f"Type “{self.organization_name}” to confirm.")
