"""SQLAlchemy base class, column types and the request-scoped session."""

import logging
from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Connection,
    DateTime,
    Engine,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    Uuid,
    any_,
    bindparam,
    literal,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute, mapped_column

JsonObject = dict[str, Any]
UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=lambda enum: [*map(str, enum)]),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB(none_as_null=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
    }


class AppSession(Session):
    def get_bind(self, *args: Any, **kwargs: Any) -> Engine | Connection:
        """Prefer the connection that share_session_connection assigns to bind, which the base class ignores."""
        return self.bind if isinstance(self.bind, Connection) else super().get_bind(*args, **kwargs)

    def close(self) -> None:
        """A lost connection has rolled back already. No error handler runs after a request's response is built."""
        try:
            super().close()
        except OperationalError as error:
            logger.warning("The connection was lost before its session was closed: %s", error)


# With expire_on_commit, reading an attribute after a commit would hold a connection during a request to Meta.
# A query that locks a row must therefore pass populate_existing to replace the values that the session holds.
db = SQLAlchemy(metadata=Base.metadata, session_options={"class_": AppSession, "expire_on_commit": False})

# build_id_filter for a statement that is built once, at import. Execute it with {"ids": [...]}.
ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))


def build_id_filter(column: QueryableAttribute[Any], ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Match column against one array parameter, so that the statement text does not depend on the number of ids.

    One id is matched by equality, which lets the planner take the order of a page from an index on column.
    """
    if len(ids) == 1:
        return column == ids[0]
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def list_foreign_keys_to(table_name: str) -> list[ForeignKey]:
    target_table = Base.metadata.tables[table_name]
    return [
        foreign_key
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(target_table)
    ]


def commit_before_request() -> None:
    """End the transaction, so that no connection or lock is held while another service answers."""
    db.session.commit()
