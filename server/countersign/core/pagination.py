"""Keyset pagination."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import Select, SQLColumnExpression, Text, cast, literal, tuple_

from countersign.core.database import db
from countersign.core.errors import InvalidCursorError
from countersign.core.runtime import get_settings

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None = None


@dataclass(frozen=True)
class SortOrder:
    """Columns that are not null and together unique. A cursor is valid only for the order with the same name."""

    name: str
    columns: Sequence[SQLColumnExpression[Any]]
    is_descending: bool = False


def select_page(statement: Select[Item], order: SortOrder, cursor: str | None, limit: int) -> Page[Item]:
    """Return up to limit rows after cursor. The statement selects one entity, column or Bundle."""
    serializer = URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt=f"cursor:{order.name}")
    sort_key = tuple_(*order.columns)
    if cursor is not None:
        try:
            values = serializer.loads(cursor)
        except BadData:
            raise InvalidCursorError(f"cursor was not issued for the order {order.name}") from None
        typed_values = zip(values, sort_key.clauses, strict=True)
        cursor_key = tuple_(*(cast(literal(value, Text), column.type) for value, column in typed_values))
        statement = statement.where(sort_key < cursor_key if order.is_descending else sort_key > cursor_key)

    ordering = [column.desc() if order.is_descending else column.asc() for column in order.columns]
    rows = db.session.execute(statement.add_columns(*order.columns).order_by(*ordering).limit(limit + 1)).all()
    next_cursor = serializer.dumps([str(value) for value in rows[limit - 1][1:]]) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)
