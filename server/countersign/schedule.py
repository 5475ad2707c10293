"""Periodic tasks. Each finds its due work in PostgreSQL, so a missed run only delays that work.

Their messages never expire: in a queue that is slower than the interval, every one would expire before its turn.
"""

from datetime import timedelta
from typing import Any

from celery import Celery, Task

from countersign.assistant.tasks import recover_replies
from countersign.auth.tasks import deliver_security_notices, prune_email_codes, prune_sessions
from countersign.core.settings import Settings
from countersign.core.tasks import QUEUES
from countersign.images.tasks import prune_images
from countersign.impact.tasks import enqueue_captures
from countersign.metrics.tasks import prune_metrics, roll_over_periods
from countersign.notifications.tasks import deliver_pushes, enqueue_digests, prune_notifications
from countersign.operations.tasks import record_queue_heartbeat
from countersign.organizations.tasks import deliver_invitations, prune_invitations
from countersign.proposals.batches.tasks import continue_batches
from countersign.proposals.plans.tasks import continue_plans
from countersign.proposals.tasks import expire_proposals, recover_applies, remind_of_expiry, reopen_unapproved
from countersign.sync.connection_check.tasks import enqueue_due_checks
from countersign.sync.tasks import enqueue_due_syncs

PERIODIC_TASKS: "list[tuple[Task[[], Any], timedelta]]" = [
    (expire_proposals, timedelta(minutes=1)),
    (reopen_unapproved, timedelta(minutes=1)),
    (continue_batches, timedelta(seconds=10)),
    (recover_replies, timedelta(seconds=30)),
    (enqueue_captures, timedelta(seconds=30)),
    (prune_images, timedelta(hours=1)),
    (enqueue_due_syncs, timedelta(seconds=30)),
    (enqueue_due_checks, timedelta(seconds=15)),
    (remind_of_expiry, timedelta(minutes=1)),
    (deliver_pushes, timedelta(seconds=30)),
    (enqueue_digests, timedelta(seconds=30)),
    (prune_notifications, timedelta(hours=1)),
    (roll_over_periods, timedelta(seconds=30)),
    (prune_metrics, timedelta(hours=1)),
    (deliver_invitations, timedelta(seconds=30)),
    (prune_invitations, timedelta(hours=1)),
    (deliver_security_notices, timedelta(seconds=30)),
    (prune_email_codes, timedelta(hours=1)),
    (prune_sessions, timedelta(hours=1)),
]
RECOVERY_TASKS = (recover_applies, continue_plans)
HEARTBEAT_INTERVAL = timedelta(seconds=15)


def register_periodic_tasks(celery: Celery, settings: Settings) -> None:
    recovery_interval = timedelta(seconds=settings.apply_recovery_seconds)
    celery.conf.beat_schedule = {
        task.name: {"task": task.name, "schedule": interval}
        for task, interval in [*PERIODIC_TASKS, *((task, recovery_interval) for task in RECOVERY_TASKS)]
    } | {
        f"{record_queue_heartbeat.name}:{queue}": {
            "task": record_queue_heartbeat.name,
            "schedule": HEARTBEAT_INTERVAL,
            "args": [queue],
            "options": {"queue": queue},
        }
        for queue in QUEUES
    }
