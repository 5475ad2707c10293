"""What the reads of an account's lists remember between syncs. The caller commits."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Identity, Index, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, db
from countersign.core.runtime import get_now
from countersign.meta_api.client import PAGE_SIZE

# A list whose last page is older than this starts again, because its cursor and its earlier pages are out of date.
MAX_PAGE_AGE = timedelta(hours=6)
# Meta reports an outage like a timeout, so a reduced page size is kept neither for long nor below this size.
PAGE_SIZE_LIFETIME = timedelta(hours=6)
MIN_REMEMBERED_PAGE_SIZE = 25


class ListedPage(Base):
    """A stored page of an unfinished list. Unlogged, because after a crash the list can start again."""

    __tablename__ = "listed_pages"
    __table_args__ = (Index(None, "ad_account_id", "list_name"), {"prefixes": ["UNLOGGED"]})

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"))
    list_name: Mapped[str]
    read_started_at: Mapped[datetime]
    external_ids: Mapped[list[str]]
    # None on the last page.
    next_cursor: Mapped[str | None]


class ReducedPageSize(Base):
    __tablename__ = "reduced_page_sizes"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    edge_name: Mapped[str] = mapped_column(primary_key=True)
    page_size: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class ListProgress:
    ad_account_id: UUID
    list_name: str

    @property
    def page_filter(self) -> ColumnElement[bool]:
        return (ListedPage.ad_account_id == self.ad_account_id) & (ListedPage.list_name == self.list_name)

    def load_cursor(self) -> str | None:
        """Return where the list continues, or None if it must start again."""
        statement = select(ListedPage.next_cursor).where(
            self.page_filter, ListedPage.read_started_at > get_now() - MAX_PAGE_AGE
        )
        return db.session.scalar(statement.order_by(ListedPage.id.desc()).limit(1))

    def load_start_time(self) -> datetime:
        return db.session.execute(select(func.min(ListedPage.read_started_at)).where(self.page_filter)).scalar_one()

    def load_external_ids(self) -> set[str]:
        return set(db.session.scalars(select(func.unnest(ListedPage.external_ids)).where(self.page_filter)))

    def add_page(self, read_started_at: datetime, external_ids: list[str], next_cursor: str | None) -> None:
        values = {"read_started_at": read_started_at, "external_ids": external_ids, "next_cursor": next_cursor}
        db.session.execute(insert(ListedPage).values(vars(self) | values))

    def delete_pages(self) -> None:
        db.session.execute(delete(ListedPage).where(self.page_filter))


def load_page_size(ad_account_id: UUID, edge_name: str) -> int:
    statement = select(ReducedPageSize.page_size).filter_by(ad_account_id=ad_account_id, edge_name=edge_name)
    return db.session.scalar(statement.where(ReducedPageSize.expires_at > get_now())) or PAGE_SIZE


def store_page_size(ad_account_id: UUID, edge_name: str, page_size: int) -> None:
    key = {"ad_account_id": ad_account_id, "edge_name": edge_name}
    values = {"page_size": max(page_size, MIN_REMEMBERED_PAGE_SIZE), "expires_at": get_now() + PAGE_SIZE_LIFETIME}
    statement = insert(ReducedPageSize).values(key | values)
    db.session.execute(statement.on_conflict_do_update(index_elements=list(key), set_=values))
