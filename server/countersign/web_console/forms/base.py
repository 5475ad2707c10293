from collections.abc import Mapping
from typing import Any

from flask_wtf import FlaskForm
from marshmallow import ValidationError as SchemaError
from marshmallow import fields
from wtforms import SelectChoice, StringField, ValidationError
from wtforms.form import BaseForm


class ConsoleForm(FlaskForm):
    class Meta:
        # The console verifies the token of every request before its view runs.
        csrf = False


class SchemaField(StringField):
    """A text input that schema_field validates and normalizes. A rejected value stays as the user typed it."""

    def __init__(self, label: str, schema_field: fields.Field[Any], error_text: str, **options: Any) -> None:
        super().__init__(label, **options)
        self.schema_field = schema_field
        self.error_text = error_text

    def pre_validate(self, form: BaseForm) -> None:
        try:
            self.data = self.schema_field.deserialize(self.data or "")
        except SchemaError:
            raise ValidationError(self.error_text) from None


def build_choices(labels: Mapping[Any, str]) -> list[SelectChoice]:
    return [SelectChoice(str(value), label) for value, label in labels.items()]
