from typing import Any

from countersign.auth.models import User
from countersign.web_console.forms.auth import NameField
from countersign.web_console.forms.editing import EditForm


class ProfileForm(EditForm[User]):
    name = NameField(description="Shown on your proposals and decisions.")

    def read_values(self, row: User) -> dict[str, Any]:
        return {"name": row.name}
