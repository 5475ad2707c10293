from datetime import UTC, date, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

import pytest
from marshmallow import Schema, fields, post_dump, pre_dump

from countersign.api.schemas.base import ResponseSchema, UserReferenceSchema
from countersign.metrics.periods import Period

NOW = datetime(2027, 1, 11, 9, 15, tzinfo=UTC)
USER = SimpleNamespace(id=uuid4(), name="Dana")
FIELD_VALUES = [
    (fields.Boolean(), True),
    (fields.Date(), date(2027, 1, 11)),
    (fields.DateTime(), NOW),
    (fields.DateTime(format="timestamp"), NOW),
    (fields.Dict(keys=fields.UUID(), values=fields.Float()), {USER.id: Decimal("1.5")}),
    (fields.Enum(Period), Period.LAST_7_DAYS),
    (fields.Enum(Period, by_value=True), Period.LAST_7_DAYS),
    (fields.Float(), Decimal("12.50")),
    (fields.Integer(), Decimal(3)),
    (fields.Integer(as_string=True), 3),
    (fields.List(fields.Nested(UserReferenceSchema)), [USER, None]),
    (fields.Nested(UserReferenceSchema), vars(USER)),
    (fields.Nested(UserReferenceSchema, many=True), [USER]),
    (fields.String(), Period.TODAY),
    (fields.String(attribute="some_value.name"), USER),
    (fields.UUID(), USER.id),
]


@pytest.mark.parametrize(("field", "value"), FIELD_VALUES)
def test_dump_equals_that_of_marshmallow(field, value):
    schema = ResponseSchema.from_dict({"some_value": field})()
    sources = [SimpleNamespace(some_value=value), {"some_value": value}, {"some_value": None}, {}]

    assert [schema.dump(source) for source in sources] == [Schema.dump(schema, source) for source in sources]


@pytest.mark.parametrize("declare_hook", [pre_dump, post_dump])
def test_dump_hook_is_refused_at_declaration(declare_hook):
    with pytest.raises(TypeError, match="HookedSchema declares a dump hook"):

        class HookedSchema(ResponseSchema):
            @declare_hook
            def change_data(self, data, **_options):
                return data


def test_dump_default_is_refused():
    with pytest.raises(TypeError, match="field_name=row_count has a dump_default"):
        ResponseSchema.from_dict({"row_count": fields.Integer(dump_default=0)})()
