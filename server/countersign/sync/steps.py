"""Runs the steps of an account's sync in order, and remembers the finished ones across a stop for quota."""

import logging
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, delete, select
from sqlalchemy.orm import Mapped, mapped_column

from countersign.ad_accounts.health import get_unreadable_reason
from countersign.ad_accounts.models import AdAccount
from countersign.core.database import Base, commit_before_request, db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import UNANSWERED_KINDS, GraphError, GraphErrorKind

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SyncStep:
    """`run` has no transaction open during a request, and raises GraphError if it cannot finish."""

    name: str
    run: Callable[[AdAccount, GraphClient], None]
    # A sync that continues after a stop for quota skips the step for this long, so that later steps get quota.
    repeat_interval: timedelta = timedelta(0)
    # The later steps do not run after its failure.
    is_required: bool = False


class FinishedStep(Base):
    """A finished step of a sync that has stopped for quota."""

    __tablename__ = "finished_sync_steps"

    ad_account_id: Mapped[UUID] = mapped_column(ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]


def commit_steps(account: AdAccount, client: GraphClient, steps: Sequence[SyncStep]) -> None:
    """Raise the error that ended the sync, or else the first error of a step that is not required."""
    statement = select(FinishedStep.name, FinishedStep.finished_at).filter_by(ad_account_id=account.id)
    finish_times = dict(db.session.execute(statement).all())
    commit_before_request()
    errors: list[GraphError] = []
    for step in steps:
        if step.name in finish_times and get_now() < finish_times[step.name] + step.repeat_interval:
            continue
        try:
            step.run(account, client)
        except GraphError as error:
            db.session.rollback()
            if error.kind is GraphErrorKind.RATE_LIMITED:
                commit_finished_steps(account, finish_times)
                raise_first_refusal(errors, error)
                raise
            if step.is_required or get_unreadable_reason(error):
                commit_finished_steps(account, {})
                raise
            logger.warning("Sync step=%s of ad_account_id=%s failed: %s", step.name, account.id, error)
            errors.append(error)
            db.session.refresh(account)
        else:
            finish_times[step.name] = get_now()
        db.session.commit()
    commit_finished_steps(account, {})
    if errors:
        raise errors[0]


def raise_first_refusal(errors: Sequence[GraphError], quota_stop: GraphError) -> None:
    """Raise the first of errors that Meta answered, with the wait of quota_stop.

    Every sync of a long import stops for quota, which must not hide a refused step. Timeouts and server errors are
    left out: no such sync resets the failure count, so occasional ones would add up to a sync_error.
    """
    for error in errors:
        if error.kind not in UNANSWERED_KINDS:
            error.retry_after_seconds = quota_stop.retry_after_seconds
            raise error from quota_stop


def commit_finished_steps(account: AdAccount, finish_times: Mapping[str, datetime]) -> None:
    db.session.execute(delete(FinishedStep).filter_by(ad_account_id=account.id))
    db.session.add_all(
        FinishedStep(ad_account_id=account.id, name=name, finished_at=finished_at)
        for name, finished_at in finish_times.items()
    )
    db.session.commit()
