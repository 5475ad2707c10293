"""marshmallow fields for a type whose fields and limits are declared with pydantic."""

from collections.abc import Mapping
from enum import StrEnum
from types import NoneType
from typing import Any, get_args, get_origin, get_type_hints
from uuid import UUID

from marshmallow import Schema, ValidationError, fields, validate
from pydantic import TypeAdapter

from countersign.api.schemas.base import Text
from countersign.core.database import JsonObject


def derive_fields(declaring_type: type, nested_schemas: Mapping[type, type[Schema]]) -> dict[str, fields.Field[Any]]:
    """A field is required unless it accepts None. nested_schemas has the schema of each nested type."""
    json_schema = TypeAdapter[Any](declaring_type).json_schema()
    annotations = get_type_hints(declaring_type)
    return {
        name: derive_field(annotations[name], field_schema, nested_schemas)
        for name, field_schema in json_schema["properties"].items()
    }


def derive_field(
    annotation: Any, field_schema: JsonObject, nested_schemas: Mapping[type, type[Schema]]
) -> fields.Field[Any]:
    metadata = {"description": field_schema["description"]} if "description" in field_schema else None
    if NoneType in get_args(annotation):
        value_type, value_schema = get_args(annotation)[0], field_schema["anyOf"][0]
        return build_field(value_type, value_schema, nested_schemas, load_default=None, metadata=metadata)
    return build_field(annotation, field_schema, nested_schemas, required=True, metadata=metadata)


def build_field(
    value_type: Any, limits: JsonObject, nested_schemas: Mapping[type, type[Schema]], **options: Any
) -> fields.Field[Any]:
    """limits is the JSON Schema of value_type."""
    if get_origin(value_type) is tuple:
        item_type = get_args(value_type)[0]
        validators: list[Any] = [] if item_type in nested_schemas else [validate_unique]
        if "maxItems" in limits:
            validators.insert(0, validate.Length(min=limits["minItems"], max=limits["maxItems"]))
        return fields.List(build_field(item_type, limits["items"], nested_schemas), validate=validators, **options)
    if value_type in nested_schemas:
        return fields.Nested(nested_schemas[value_type], **options)
    if issubclass(value_type, StrEnum):
        return fields.Enum(value_type, by_value=True, **options)
    if value_type is str:
        return Text(min_length=limits["minLength"], max_length=limits["maxLength"], **options)
    if value_type is int:
        return fields.Integer(
            strict=True, validate=validate.Range(min=limits["minimum"], max=limits["maximum"]), **options
        )
    if value_type is UUID:
        return fields.UUID(**options)
    raise TypeError(f"value_type={value_type} has no marshmallow field")


def validate_unique(values: list[str]) -> None:
    if len(set(values)) != len(values):
        raise ValidationError("Must not contain a value twice.")
