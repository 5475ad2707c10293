"""The conversion of a field's value to JSON, chosen once per field instead of once per value."""

from collections.abc import Callable
from datetime import date, datetime
from operator import attrgetter
from typing import Any

from marshmallow import fields

# Never receives None.
Converter = Callable[[Any], Any]

# Matched by exact type, because a subclass may serialize differently.
SCALAR_CONVERTERS: dict[type, Converter] = {
    fields.Boolean: bool,
    fields.Date: date.isoformat,
    fields.DateTime: datetime.isoformat,
    fields.Float: float,
    fields.Integer: int,
    fields.String: str,
    fields.UUID: str,
}


def find_converter(field: fields.Field[Any]) -> Converter | None:
    """Return None for a field that marshmallow must serialize."""
    if type(field) is fields.Nested and not field.many:
        return field.schema.dump
    if type(field) is fields.List and (convert_item := find_converter(field.inner)):
        return lambda items: [None if item is None else convert_item(item) for item in items]
    if type(field) is fields.Enum and field.by_value is True:
        return attrgetter("value")
    has_custom_format = getattr(field, "as_string", False) or getattr(field, "format", "iso") != "iso"
    return None if has_custom_format else SCALAR_CONVERTERS.get(type(field))
