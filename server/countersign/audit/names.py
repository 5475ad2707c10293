"""Names as they were. Code that replaces a name which history shows records the former one here."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable
from datetime import datetime
from typing import Protocol
from uuid import UUID, uuid4

from sqlalchemy import select

from countersign.audit.models import FormerName
from countersign.core.database import ANY_ID, JsonObject, db
from countersign.core.runtime import get_now

SELECT_FORMER_NAMES = select(FormerName).where(FormerName.object_id == ANY_ID).order_by(FormerName.replaced_at)
FORMER_NAME_KEY = "former_name_id"


class NamedRow(Protocol):
    @property
    def id(self) -> UUID: ...

    name: str


# Returns the name that a row had at one point in time.
NameGetter = Callable[[NamedRow], str]


class NameHistory:
    """The former names of a set of rows."""

    def __init__(self, former_names: Iterable[FormerName]) -> None:
        """former_names is sorted by replaced_at."""
        self._names_by_object_id: dict[UUID, list[FormerName]] = defaultdict(list)
        self._names_by_id: dict[str, str] = {}
        for former_name in former_names:
            self._names_by_object_id[former_name.object_id].append(former_name)
            self._names_by_id[str(former_name.id)] = former_name.name

    def build_name_getter(self, timestamp: datetime) -> NameGetter:
        return lambda row: get_name_at(row.name, self._names_by_object_id.get(row.id, ()), timestamp)

    def find_replaced_name(self, details: JsonObject) -> str | None:
        """Return the name that the event with details replaced, or None if it replaced none or the name is erased."""
        return self._names_by_id.get(details.get(FORMER_NAME_KEY, ""))


def load_name_history(object_ids: Collection[UUID]) -> NameHistory:
    return NameHistory(db.session.scalars(SELECT_FORMER_NAMES, {"ids": list(object_ids)}))


def get_name_at(current_name: str, former_names: Iterable[FormerName], timestamp: datetime) -> str:
    """former_names belongs to one row, and is sorted by replaced_at."""
    return next((former.name for former in former_names if former.replaced_at > timestamp), current_name)


def record_former_name(
    object_id: UUID, name: str, *, org_id: UUID | None = None, user_id: UUID | None = None
) -> FormerName:
    """Record that name ends now, in the caller's transaction. Deleting org_id or user_id erases it."""
    former_name = FormerName(
        id=uuid4(), object_id=object_id, org_id=org_id, user_id=user_id, name=name, replaced_at=get_now()
    )
    db.session.add(former_name)
    return former_name


def rename_row(row: NamedRow, name: str, org_id: UUID) -> FormerName | None:
    """Set the name of a row that belongs to org_id. Return None if the row is new or already has that name."""
    former_name = None if row.name in (None, name) else record_former_name(row.id, row.name, org_id=org_id)
    row.name = name
    return former_name


def describe_rename(former_name: FormerName | None) -> JsonObject:
    """Return the audit event details that NameHistory.find_replaced_name reads."""
    return {FORMER_NAME_KEY: str(former_name.id)} if former_name else {}
