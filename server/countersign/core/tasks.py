"""Celery set-up. Redis can redeliver or lose a task, so tasks are idempotent and periodic tasks find due work."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu import Queue
from kombu.exceptions import OperationalError

from countersign.core.settings import Settings

DEFAULT_QUEUE = "default"
# With its own worker for each queue, a backlog in one never delays another. The patterns match task names.
TASK_PATTERNS_BY_QUEUE = {
    "proposals": ("proposals.*", "plans.*", "notifications.deliver-pushes"),
    "batches": ("batches.*",),
    "assistant": ("assistant.*",),
}

logger = logging.getLogger(__name__)


def init_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, broker=settings.redis_url.get_secret_value(), task_cls=AppContextTask)
    celery.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, *TASK_PATTERNS_BY_QUEUE)],
        task_routes={
            pattern: {"queue": queue} for queue, patterns in TASK_PATTERNS_BY_QUEUE.items() for pattern in patterns
        },
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={
            # Without this, queuing a task waits until the broker is back. The worker still reconnects without limit.
            "max_retries": 0,
            "socket_connect_timeout": 2,
            "socket_timeout": 5,
            # With the emulation, a Celery 5.7 worker exits if it loses Redis while it runs a task. Without it, the
            # message of a killed worker is not redelivered, and a periodic task queues the work again.
            "ack_emulation": False,
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
    return celery


def enqueue_task(task: "Task[..., Any]", *args: str | int | bool) -> None:
    """Queue task after the caller's commit. A broker outage only delays the work until a periodic task finds it."""
    try:
        task.delay(*args)
    except OperationalError:
        logger.warning("Broker is unreachable: task=%s was not queued", task.name)
