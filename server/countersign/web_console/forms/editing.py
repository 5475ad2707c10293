"""The base of every form that shows stored values and saves them again."""

import hashlib
from collections.abc import Mapping
from typing import Any, Generic, TypeVar

from wtforms import Field, HiddenField

from countersign.web_console.forms.base import ConsoleForm

Row = TypeVar("Row")

DIGEST_LENGTH = 16
STALE_FORM_TEXT = (
    "Nothing was saved, because this was changed after you opened the page. Now saved: {changes}. "
    "Your own edits are still in the form. Check it and save again."
)


class EditForm(ConsoleForm, Generic[Row]):
    """Refuses to overwrite an edit that its user has not seen. Call check_unchanged before saving."""

    # One digest per field, of the stored value that the page was rendered with.
    version = HiddenField()

    def __init__(self, *, row: Row) -> None:
        if self.is_submitted():
            super().__init__()
        else:
            stored_values = self.read_values(row)
            super().__init__(data=stored_values, version=build_version(stored_values))

    def read_values(self, row: Row) -> dict[str, Any]:
        """Return the stored value of every field except version, by field name."""
        raise NotImplementedError

    def check_unchanged(self, locked_row: Row) -> bool:
        """Return whether the form may be saved. The caller must save in the transaction that holds the lock.

        A refused form gets the current version, and the stored value in each field that its user did not edit. Saving
        it again therefore overwrites only the fields that they edited.
        """
        stored_values = self.read_values(locked_row)
        opened_digests = (self.version.data or "").split()
        changed_names = [
            name
            for name, value in stored_values.items()
            if compute_digest(name, value) not in [*opened_digests, compute_digest(name, self[name].data)]
        ]
        if not changed_names:
            return True
        for name in changed_names:
            if compute_digest(name, self[name].data) in opened_digests:
                self[name].process(None, stored_values[name])
        self.version.data = build_version(stored_values)
        changes = "; ".join(describe_value(self[name], stored_values[name]) for name in changed_names)
        self.form_errors.append(STALE_FORM_TEXT.format(changes=changes))
        return False


def build_version(values: Mapping[str, Any]) -> str:
    return " ".join(compute_digest(name, value) for name, value in values.items())


def compute_digest(name: str, value: object) -> str:
    return hashlib.sha256(repr((name, convert_to_texts(value))).encode()).hexdigest()[:DIGEST_LENGTH]


def convert_to_texts(value: object) -> list[str]:
    """Give a stored value and the same submitted value one representation."""
    if isinstance(value, bool):
        return ["on" if value else "off"]
    items = value if isinstance(value, list) else [value]
    return sorted(str(item) for item in items if item not in (None, ""))


def describe_value(field: Field, value: object) -> str:
    labels = {choice.value: choice.label for choice in getattr(field, "choices", [])}
    text = ", ".join(labels.get(item, item) for item in convert_to_texts(value))
    return f"{field.label.text} “{text or 'none'}”"
