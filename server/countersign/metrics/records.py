"""Bulk replacement of one account's daily rows, which writes only the rows that differ."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, cast
from uuid import UUID

from psycopg import Connection, sql

from countersign.core.database import db

# A day, and the id of an object.
RecordKey = tuple[date, Any]
Records = dict[RecordKey, tuple[Any, ...]]


@dataclass(frozen=True)
class DayTable:
    """A table with one row per account, day and object. Its methods run in the session's transaction.

    Rows are compared here, because an upsert that skips an equal row still locks it, which writes to the WAL.
    """

    name: str
    id_name: str
    value_names: Sequence[str]

    def load_records(self, ad_account_id: UUID, days: Collection[date]) -> Records:
        statement = self._format("SELECT day, {id}, {values} FROM {table} WHERE ad_account_id = %s AND day = ANY(%s)")
        return {row[:2]: row[2:] for row in get_connection().execute(statement, (ad_account_id, list(days)))}

    def write_changes(self, ad_account_id: UUID, stored: Mapping[RecordKey, object], records: Records) -> None:
        """Replace the rows in stored, as load_records returned them, with records."""
        outdated_ids: dict[date, list[object]] = {}
        for key, values in stored.items():
            if records.get(key) != values:
                outdated_ids.setdefault(key[0], []).append(key[1])
        with get_connection().cursor() as cursor:
            cursor.executemany(
                self._format("DELETE FROM {table} WHERE ad_account_id = %s AND day = %s AND {id} = ANY(%s)"),
                [(ad_account_id, day, ids) for day, ids in outdated_ids.items()],
            )
            with cursor.copy(self._format("COPY {table} (ad_account_id, day, {id}, {values}) FROM STDIN")) as copy:
                for key, values in records.items():
                    if stored.get(key) != values:
                        copy.write_row((ad_account_id, *key, *values))

    def _format(self, template: str) -> sql.Composed:
        values = sql.SQL(", ").join(map(sql.Identifier, self.value_names))
        return sql.SQL(template).format(table=sql.Identifier(self.name), id=sql.Identifier(self.id_name), values=values)


def get_connection() -> Connection:
    return cast(Connection, db.session.connection().connection.driver_connection)
