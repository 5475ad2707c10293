"""Runs the API, two Celery workers and their scheduler, FakeGraphApi and a mail inbox, until SIGINT or SIGTERM."""

import logging
import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event

import flask_migrate
from flask import Flask

from countersign.core.tasks import DEFAULT_QUEUE, TASK_PATTERNS_BY_QUEUE
from dev.application import API_PORT, FAKE_GRAPH_API_PORT, create_dev_app
from dev.graph_state import load_cached_objects
from dev.mail_inbox import MailInbox
from dev.prerequisites import create_missing_database, require_free_port, require_redis
from dev.seed import SeedClock, is_database_empty, seed_database
from tests.fakes.graph_api import FakeGraphApi, FakeGraphServer

SERVER_DIRECTORY = Path(__file__).parent.parent
POLL_INTERVAL_SECONDS = 0.2
STOP_TIMEOUT_SECONDS = 10
PROPOSAL_QUEUES = ("proposals", "batches")
OTHER_QUEUES = [queue for queue in (DEFAULT_QUEUE, *TASK_PATTERNS_BY_QUEUE) if queue not in PROPOSAL_QUEUES]

logger = logging.getLogger("dev")


def run_servers() -> None:
    logging.basicConfig(format="%(message)s")
    logger.setLevel(logging.INFO)
    require_free_port("API_PORT", API_PORT)
    require_free_port("FAKE_GRAPH_API_PORT", FAKE_GRAPH_API_PORT)
    require_redis()
    create_missing_database()

    # A signal takes effect only after the seed, which would otherwise be left incomplete.
    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    clock = SeedClock()
    graph = FakeGraphApi(clock)
    with ExitStack() as stack:
        state_directory = Path(stack.enter_context(TemporaryDirectory()))
        inbox = stack.enter_context(MailInbox(state_directory / "mail.jsonl"))
        graph_server = stack.enter_context(FakeGraphServer(graph, FAKE_GRAPH_API_PORT))
        prepare_database(create_dev_app(inbox.smtp_port, clock), graph, clock)

        environment = {"SMTP_PORT": str(inbox.smtp_port), "MAIL_INBOX_PATH": str(inbox.path)}
        commands = {
            "The Celery worker for proposals": build_worker_command(
                ",".join(PROPOSAL_QUEUES), "--beat", f"--schedule={state_directory / 'schedule'}"
            ),
            "The default Celery worker": build_worker_command(",".join(OTHER_QUEUES)),
            "gunicorn": build_api_command(),
        }
        processes = {name: stack.enter_context(run_module(command, environment)) for name, command in commands.items()}
        logger.info("API: http://localhost:%d  FakeGraphApi: %s", API_PORT, graph_server.base_url)
        logger.info("Sign in with a user from dev/logins.json. Mail is printed here.")
        while not stop_requested.wait(POLL_INTERVAL_SECONDS):
            for name, process in processes.items():
                if process.poll() is not None and not stop_requested.is_set():
                    sys.exit(f"{name} exited with status {process.returncode}")


def prepare_database(app: Flask, graph: FakeGraphApi, clock: SeedClock) -> None:
    with app.app_context():
        flask_migrate.upgrade()
        if is_database_empty():
            logger.info("Seeding the database")
            seed_database(graph, clock)
        load_cached_objects(graph)


def build_worker_command(queues: str, *options: str) -> list[str]:
    return [
        *("celery", "--app=dev.worker:celery", "--quiet", "worker"),
        *("--pool=threads", "--concurrency=4", "--without-gossip", "--without-mingle", "--without-heartbeat"),
        *(f"--queues={queues}", f"--hostname={queues.replace(',', '-')}@%h", *options),
    ]


def build_api_command() -> list[str]:
    """Two processes, as in production, on every interface so that a phone on the local network can connect."""
    return [
        *("gunicorn", "dev.wsgi:app", "--workers=2", f"--bind=0.0.0.0:{API_PORT}"),
        *("--graceful-timeout=1", "--log-level=warning"),
    ]


@contextmanager
def run_module(command: list[str], environment: dict[str, str]) -> Iterator[subprocess.Popen[bytes]]:
    process = subprocess.Popen([sys.executable, "-m", *command], cwd=SERVER_DIRECTORY, env=os.environ | environment)
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()


if __name__ == "__main__":
    run_servers()
