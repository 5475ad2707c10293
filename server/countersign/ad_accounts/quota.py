"""The last known use of each ad account's quota at Meta, shared by all processes, and the check before a request."""

import logging
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, db
from countersign.core.runtime import get_now
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.usage import GraphUsage, get_point_limit

# Up to three reads before the write, the write, and the read that verifies it.
APPLY_POINTS = 7
# The period of an account's score. It also stands in for the hourly quotas, which state a wait only once used up.
SCORE_WINDOW = timedelta(seconds=300)
RETENTION = timedelta(days=1)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class QuotaShare:
    """A request must leave reserved_points of the score, and is not sent once any quota has reached max_percent."""

    reserved_points: int
    max_percent: int


# For work that a person waits for. It leaves two pauses.
FOREGROUND_SHARE = QuotaShare(reserved_points=2 * APPLY_POINTS, max_percent=80)
# An import uses its share for hours, so it also leaves enough for a proposal, plan options or one item of a batch.
SYNC_SHARE = QuotaShare(reserved_points=3 * APPLY_POINTS + 1, max_percent=75)


class QuotaReservedError(GraphError):
    """The request was not sent, because the rest of the quota is kept for more urgent ones."""


class QuotaUsage(Base):
    """Unlogged, so that a request waits for no disk. After a crash, the next response from Meta restores the row."""

    __tablename__ = "quota_usages"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    # Meta keeps a quota per app and ad account, whichever organization uses them.
    app_id: Mapped[str] = mapped_column(primary_key=True)
    account_external_id: Mapped[str] = mapped_column(primary_key=True)
    # Counted here before each request, and corrected by each response that reports the score.
    score_points: Mapped[int]
    score_point_limit: Mapped[int]
    score_resets_at: Mapped[datetime]
    # The highest usage among all quotas, the hourly ones included.
    percent: Mapped[float]
    percent_resets_at: Mapped[datetime]


@dataclass(frozen=True)
class QuotaLedger:
    """A QuotaGuard that refuses a request beyond share. With share=None it only counts.

    It uses its own short transactions, so that it neither commits the caller's work nor holds a lock during a request.
    """

    app_id: str
    account_external_id: str
    share: QuotaShare | None

    def reserve_points(self, point_count: int) -> None:
        if self.share is not None:
            self._add_points(point_count, self.share)

    def record_usage(self, usage: GraphUsage) -> None:
        """A database failure is only logged, because the caller must still get the response to a write."""
        now, point_limit = get_now(), get_point_limit(usage)
        resets_at = now + (timedelta(seconds=usage.wait_seconds) or SCORE_WINDOW)
        reported = {"score_point_limit": point_limit, "percent": usage.percent, "percent_resets_at": resets_at}
        score = {"score_points": 1, "score_resets_at": now + SCORE_WINDOW}
        if usage.score_percent is not None:
            reported |= {"score_points": round(usage.score_percent * point_limit / 100), "score_resets_at": resets_at}
        key = {"app_id": self.app_id, "account_external_id": self.account_external_id}
        statement = insert(QuotaUsage).values(key | score | reported)
        try:
            with db.engine.begin() as connection:
                connection.execute(statement.on_conflict_do_update(index_elements=list(key), set_=reported))
        except SQLAlchemyError:
            logger.warning("Quota usage of account_external_id=%s was not stored", self.account_external_id)

    def _add_points(self, point_count: int, share: QuotaShare) -> None:
        now = get_now()
        row_filter = (QuotaUsage.app_id == self.app_id) & (QuotaUsage.account_external_id == self.account_external_id)
        with db.engine.begin() as connection:
            usage = connection.execute(select(QuotaUsage).where(row_filter).with_for_update()).first()
            if usage is None:
                return
            is_reset = usage.score_resets_at <= now
            points = point_count + (0 if is_reset else usage.score_points)
            resets_at = now + SCORE_WINDOW if is_reset else usage.score_resets_at
            if points + share.reserved_points > usage.score_point_limit:
                raise build_reserved_error(f"score_points={points}", resets_at - now)
            if usage.percent >= share.max_percent and usage.percent_resets_at > now:
                raise build_reserved_error(f"usage_percent={usage.percent}", usage.percent_resets_at - now)
            connection.execute(
                update(QuotaUsage).where(row_filter).values(score_points=points, score_resets_at=resets_at)
            )


def build_reserved_error(description: str, wait: timedelta) -> QuotaReservedError:
    return QuotaReservedError(
        GraphErrorKind.RATE_LIMITED,
        f"The rest of the ad account's quota is reserved for pauses ({description})",
        retry_after_seconds=math.ceil(wait.total_seconds()),
    )


def delete_old_quota_usages() -> None:
    """No foreign key removes the row of an account that is no longer read. The caller commits."""
    db.session.execute(delete(QuotaUsage).where(QuotaUsage.percent_resets_at < get_now() - RETENTION))
