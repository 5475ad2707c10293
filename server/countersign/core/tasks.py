"""Celery set-up. Redis can redeliver or lose a task, so tasks are idempotent and periodic tasks find due work."""

import logging
import ssl
from functools import partial
from typing import Any
from urllib.parse import urlsplit

from celery import Celery, Task
from flask import Flask
from kombu import Queue
from kombu.exceptions import OperationalError
from redis import RedisError

from countersign.core.settings import Settings
from countersign.core.transactions import run_outside_transaction

DEFAULT_QUEUE = "default"
# With its own worker for each queue, a backlog in one never delays another. The patterns match task names.
TASK_PATTERNS_BY_QUEUE = {
    # These use only PostgreSQL and Redis, so they wait neither for Meta nor for the SMTP server.
    "proposals": (
        "proposals.expire",
        "proposals.remind-of-expiry",
        "proposals.recover-applies",
        "plans.continue-attempts",
        "batches.continue-unfinished",
        "assistant.recover-replies",
        "notifications.deliver-pushes",
    ),
    # Only the tasks of the following queues may call Meta.
    "recovery": ("proposals.recover-apply",),
    "batches": ("batches.continue",),
    "plans": ("plans.run-attempt",),
    "sync": ("sync-*", "impact.capture"),
    "assistant": ("assistant.write-reply",),
}
QUEUES = (DEFAULT_QUEUE, *TASK_PATTERNS_BY_QUEUE)
# Periodic tasks queue their due work at every run, so a queue without a worker would grow until Redis is full.
MAX_QUEUE_LENGTH = 10_000
# Without options, kombu accepts any certificate. With ssl_* parameters in the URL, redis-py verifies it by default.
BROKER_TLS_OPTIONS = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}

logger = logging.getLogger(__name__)


def init_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    broker_url = settings.redis_url.get_secret_value()
    celery: Celery = Celery(app.name, broker=broker_url, task_cls=AppContextTask)
    celery.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(name, routing_key=name) for name in QUEUES],
        task_routes={
            pattern: {"queue": queue} for queue, patterns in TASK_PATTERNS_BY_QUEUE.items() for pattern in patterns
        },
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        broker_use_ssl=BROKER_TLS_OPTIONS if urlsplit(broker_url).scheme == "rediss" else None,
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
    """Queue task in the background, after the caller's transaction. The caller never waits for Redis."""
    run_outside_transaction(partial(publish_task, task, *args))


def publish_task(task: "Task[..., Any]", *args: str | int | bool) -> None:
    """Only for callbacks of core.transactions. A broker outage delays the work until a periodic task finds it."""
    try:
        if count_queued_messages(task) < MAX_QUEUE_LENGTH:
            task.delay(*args)
        else:
            logger.warning("The queue has %d messages: task=%s was not queued", MAX_QUEUE_LENGTH, task.name)
    except (OperationalError, RedisError):
        logger.warning("Broker is unreachable: task=%s was not queued", task.name)


def count_queued_messages(task: "Task[..., Any]") -> int:
    with task.app.producer_pool.acquire(block=True) as producer:
        # The type stubs lack the methods of a channel.
        channel: Any = producer.channel
        return int(channel.queue_declare(get_queue_name(task)).message_count)


def get_queue_name(task: "Task[..., Any]") -> str:
    return str(task.app.amqp.router.route({}, task.name)["queue"].name)
