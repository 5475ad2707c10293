from celery import shared_task

from countersign.metrics.retention import commit_old_metric_deletion
from countersign.metrics.rollups import commit_expired_rollups


@shared_task(name="roll-over-periods")
def roll_over_periods() -> None:
    """Refresh expired rollups ahead of the first read after midnight, which would otherwise do it."""
    commit_expired_rollups()


@shared_task(name="prune-metrics")
def prune_metrics() -> None:
    commit_old_metric_deletion()
