"""Base schemas and fields. Python names are snake_case and JSON names are camelCase."""

import re
from functools import cached_property
from typing import Any

from marshmallow import Schema, ValidationError, fields, missing, validate
from marshmallow.decorators import POST_DUMP, PRE_DUMP

from countersign.api.schemas.conversion import Converter, find_converter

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

    def __init_subclass__(cls) -> None:
        if cls.resolve_hooks().keys() & {PRE_DUMP, POST_DUMP}:
            raise TypeError(f"{cls.__name__} declares a dump hook, which ResponseSchema.dump would not call")

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        if field_obj.dump_default is not missing:
            raise TypeError(f"field_name={field_name} has a dump_default, which ResponseSchema.dump would not use")
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if "." in attr or hasattr(obj, "__getitem__"):
            return super().get_attribute(obj, attr, default)
        return getattr(obj, attr, default)

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Give the result of Schema.dump in about half its time."""
        if many or self.many:
            return super().dump(obj, many=many)
        result = {}
        for name, key, convert in self.field_converters:
            if convert is None:
                value = self.dump_fields[name].serialize(name, obj, accessor=self.get_attribute)
            elif (value := self.get_attribute(obj, name, missing)) is not None and value is not missing:
                value = convert(value)
            if value is not missing:
                result[key] = value
        return result

    @cached_property
    def field_converters(self) -> list[tuple[str, str | None, Converter | None]]:
        return [
            (name, field.data_key, None if field.attribute else find_converter(field))
            for name, field in self.dump_fields.items()
        ]


class ViewSchema(ResponseSchema):
    """Dumps a view: an object with computed attributes, and with the database row for all others in `row`."""

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        value = getattr(obj, attr, missing)
        return getattr(obj.row, attr) if value is missing else value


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
