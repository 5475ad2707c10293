"""Proof that each queue is consumed: the scheduler sends a task through it, which stores the time of its run."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, db
from countersign.core.runtime import get_now
from countersign.core.tasks import QUEUES

MAX_HEARTBEAT_AGE = timedelta(minutes=2)


class QueueHeartbeat(Base):
    __tablename__ = "queue_heartbeats"

    queue: Mapped[str] = mapped_column(primary_key=True)
    consumed_at: Mapped[datetime]


def commit_heartbeat(queue: str) -> None:
    values = {"queue": queue, "consumed_at": get_now()}
    statement = insert(QueueHeartbeat).values(values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["queue"], set_=values))
    db.session.commit()


def list_unconsumed_queues() -> list[str]:
    """List the queues without a recent heartbeat. While Redis or the scheduler is down, that is all of them."""
    statement = select(QueueHeartbeat.queue).where(QueueHeartbeat.consumed_at >= get_now() - MAX_HEARTBEAT_AGE)
    consumed_queues = set(db.session.scalars(statement))
    return [queue for queue in QUEUES if queue not in consumed_queues]
