from datetime import UTC, date, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

import pytest
from marshmallow import Schema, fields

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
