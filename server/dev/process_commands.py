"""The commands and environment of a deployment's processes: web, workers and the scheduler."""

import os
import sys
from collections.abc import Sequence
from pathlib import Path

from pydantic import SecretStr

from countersign.core.settings import Settings
from countersign.core.tasks import QUEUES

PRODUCTION_CELERY_APP = "countersign.worker:celery"
# The worker starts sooner, and exchanges no events with other workers.
STANDALONE_WORKER_OPTIONS = ("--without-gossip", "--without-mingle", "--without-heartbeat")


def list_queues_except(excluded_queues: Sequence[str]) -> list[str]:
    return [queue for queue in QUEUES if queue not in excluded_queues]


def build_web_command(bind_address: str, *arguments: str) -> list[str]:
    """Unless arguments name an application, gunicorn takes the production entry from gunicorn.conf.py."""
    return [sys.executable, "-m", "gunicorn", f"--bind={bind_address}", *arguments]


def build_worker_command(
    queues: Sequence[str], concurrency: int, *options: str, app: str = PRODUCTION_CELERY_APP, is_quiet: bool = False
) -> list[str]:
    return [
        *(sys.executable, "-m", "celery", f"--app={app}", *(["--quiet"] if is_quiet else []), "worker"),
        *(f"--queues={','.join(queues)}", f"--hostname={'-'.join(queues)}@%h", f"--concurrency={concurrency}"),
        *options,
    ]


def build_scheduler_command(schedule_path: Path) -> list[str]:
    return [sys.executable, "-m", "celery", f"--app={PRODUCTION_CELERY_APP}", "beat", f"--schedule={schedule_path}"]


def build_environment(settings: Settings) -> dict[str, str]:
    """Return this process's environment, with the variables from which a production process reads settings."""
    return os.environ | {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
