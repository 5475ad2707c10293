"""Base schemas and fields. Python names are snake_case and JSON names are camelCase."""

import re
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

MAX_NOTE_LENGTH = 2000
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 200
# NUL and unpaired surrogates, which PostgreSQL cannot store.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Every field is required. A value that can be absent is declared with allow_none and sent as null."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class ViewSchema(ResponseSchema):
    """Dumps a view: an object with computed attributes, and with the database row for all others in `row`."""

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        return getattr(obj if hasattr(obj, attr) else obj.row, attr)


class Text(fields.String):
    """User-entered text, without surrounding whitespace."""

    def __init__(self, *, max_length: int, min_length: int = 1, **options: Any) -> None:
        super().__init__(validate=validate.Length(min=min_length, max=max_length), **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Must not contain NUL or an unpaired surrogate.")
        return text


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    details = fields.Dict()


class UserReferenceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(metadata={"description": "Empty if the account was deleted."})


class OrgQuerySchema(RequestSchema):
    org_id = fields.UUID(required=True)


class PageQuerySchema(RequestSchema):
    cursor = Text(max_length=2000, load_default=None)
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(min=1, max=MAX_PAGE_SIZE))


class PageSchema(ResponseSchema):
    """A subclass adds the field items."""

    next_cursor = fields.String(allow_none=True)
