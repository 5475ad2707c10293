"""Keeps one organization's tasks from occupying every process of a worker.

A task runs while it holds one of its organization's slots, which are advisory locks. Without a slot, it is stored and
returns at once. Each task that releases a slot queues the organization's oldest stored task again.
"""

import math
from collections.abc import Callable
from datetime import datetime
from functools import partial, wraps
from typing import Any
from uuid import UUID

from celery import Task, current_app, current_task
from celery.signals import worker_init
from sqlalchemy import ForeignKey, UniqueConstraint, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, QueryableAttribute, mapped_column

from countersign.core.advisory_locks import try_advisory_lock
from countersign.core.database import Base, UuidPrimaryKey, commit_before_request, db
from countersign.core.runtime import get_now
from countersign.core.tasks import enqueue_task, get_queue_name

TaskFunction = Callable[..., None]

# The part of a worker's processes, rounded up, that one organization leaves to the others.
RESERVED_FRACTION = 0.25


class WaitingTask(Base):
    __tablename__ = "waiting_tasks"
    __table_args__ = (UniqueConstraint("org_id", "queue", "task_name", "arguments"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    queue: Mapped[str]
    task_name: Mapped[str]
    arguments: Mapped[list[str]]
    created_at: Mapped[datetime]


@worker_init.connect
def store_worker_concurrency(sender: Any, **_signal_arguments: object) -> None:
    """Celery does not copy --concurrency or its default to the configuration, which the pool's processes inherit."""
    sender.app.conf.worker_concurrency = sender.concurrency


def limit_per_organization(org_id_column: QueryableAttribute[UUID]) -> Callable[[TaskFunction], TaskFunction]:
    """Decorate a task whose first argument is the id of a row in the table of org_id_column."""

    def decorate(function: TaskFunction) -> TaskFunction:
        @wraps(function)
        def run_limited(row_id: str, *arguments: str) -> None:
            # Outside a worker there are no processes to share.
            if current_app.conf.worker_concurrency is None:
                function(row_id, *arguments)
            elif org_id := db.session.scalar(select(org_id_column).filter_by(id=UUID(row_id))):
                run_or_store_task(current_task, org_id, function, [row_id, *arguments])

        return run_limited

    return decorate


def run_or_store_task(task: "Task[..., None]", org_id: UUID, function: TaskFunction, arguments: list[str]) -> None:
    run_function = partial(function, *arguments)
    if not run_in_free_slot(task, org_id, run_function):
        commit_waiting_task(task, org_id, arguments)
        # A slot that was released meanwhile did not find the row. Tasks are safe to run twice.
        run_in_free_slot(task, org_id, run_function)


def run_in_free_slot(task: "Task[..., None]", org_id: UUID, run_function: Callable[[], None]) -> bool:
    """Return False if the organization holds all its slots of this worker and queue."""
    commit_before_request()
    queue = get_queue_name(task)
    for index in range(count_slots(task.app.conf.worker_concurrency)):
        with try_advisory_lock(f"slot:{task.request.hostname}:{queue}:{org_id}:{index}") as lock:
            if lock is None:
                continue
            run_function()
        commit_waiting_task_release(org_id, queue)
        return True
    return False


def count_slots(concurrency: int) -> int:
    return max(1, concurrency - math.ceil(concurrency * RESERVED_FRACTION))


def commit_waiting_task(task: "Task[..., None]", org_id: UUID, arguments: list[str]) -> None:
    values = {"org_id": org_id, "queue": get_queue_name(task), "task_name": task.name, "arguments": arguments}
    db.session.execute(insert(WaitingTask).values(values | {"created_at": get_now()}).on_conflict_do_nothing())
    db.session.commit()


def commit_waiting_task_release(org_id: UUID, queue: str) -> None:
    """A task that raises or is killed does not reach this. The others then wait for their periodic task."""
    statement = select(WaitingTask).filter_by(org_id=org_id, queue=queue).order_by(WaitingTask.created_at).limit(1)
    if waiting_task := db.session.scalar(statement.with_for_update(skip_locked=True)):
        db.session.delete(waiting_task)
        enqueue_task(current_app.tasks[waiting_task.task_name], *waiting_task.arguments)
    db.session.commit()
