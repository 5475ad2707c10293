"""The production entries: two web processes, two workers and the scheduler."""

import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from countersign.core.tasks import DEFAULT_QUEUE, TASK_PATTERNS_BY_QUEUE
from tests.faults.processes import LOOPBACK_ADDRESS, ManagedProcess, reserve_port
from tests.support.smtp_server import run_smtp_server

SERVER_DIRECTORY = Path(__file__).parents[2]
CELERY_COMMAND = [sys.executable, "-m", "celery", "-A", "countersign.worker:celery"]
# Recovery starts before a live apply has timed out, so the two also race.
SHORT_PERIODS = {"APPLY_RECOVERY_SECONDS": "3", "APPLY_VERIFICATION_SECONDS": "8", "META_PLAN_TIMEOUT_SECONDS": "4"}


@dataclass
class Deployment:
    web_urls: list[str]
    web_processes: list[ManagedProcess]
    batch_worker: ManagedProcess
    # Consumes every other queue, and so runs plans, recovery and syncs.
    plan_worker: ManagedProcess
    scheduler: ManagedProcess

    @property
    def processes(self):
        return [*self.web_processes, self.batch_worker, self.plan_worker, self.scheduler]


@contextmanager
def run_deployment(settings, redis_url, log_directory):
    """Start every process with the database, secrets and Meta address of settings. It does not wait for them."""
    with ExitStack() as stack:
        environment = build_environment(settings, redis_url, stack.enter_context(run_smtp_server()).port)
        # A worker that loses Redis writes its unacknowledged messages to a temporary file.
        environment["TMPDIR"] = str(log_directory)

        def start_process(name, command, **options):
            process = ManagedProcess(name, command, log_directory, env=environment, cwd=SERVER_DIRECTORY, **options)
            return stack.enter_context(process)

        def start_web_process(name, address):
            command = [sys.executable, "-m", "gunicorn", "--bind", address, "--workers", 1]
            return start_process(name, command, is_ready=lambda: is_web_ready(f"http://{address}"))

        def start_worker(name, queues):
            options = ["--queues", ",".join(queues), "--hostname", name, "--concurrency", 3]
            return start_process(name, [*CELERY_COMMAND, "worker", *options])

        addresses = [f"{LOOPBACK_ADDRESS}:{stack.enter_context(reserve_port())}" for _ in range(2)]
        yield Deployment(
            web_urls=[f"http://{address}" for address in addresses],
            web_processes=[start_web_process(f"web-{index}", address) for index, address in enumerate(addresses)],
            batch_worker=start_worker("batch-worker", ["batches"]),
            plan_worker=start_worker("plan-worker", {DEFAULT_QUEUE, *TASK_PATTERNS_BY_QUEUE} - {"batches"}),
            scheduler=start_process("scheduler", [*CELERY_COMMAND, "beat", "--schedule", log_directory / "schedule"]),
        )


def build_environment(settings, redis_url, smtp_port):
    """Nothing is inherited, so no variable of the caller can direct a process to a real service."""
    return SHORT_PERIODS | {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "REDIS_URL": redis_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "TOKEN_ENCRYPTION_KEYS": settings.token_encryption_keys.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": LOOPBACK_ADDRESS,
        "SMTP_PORT": str(smtp_port),
        "SMTP_USE_TLS": "false",
        "MAIL_SENDER": settings.mail_sender,
        "META_BASE_URL": settings.meta_base_url,
    }


def is_web_ready(base_url):
    try:
        return httpx.get(f"{base_url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False
