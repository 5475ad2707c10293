"""Runs the API, two Celery workers and their scheduler, FakeGraphApi and a mail inbox, until SIGINT or SIGTERM."""

import logging
import os
import signal
import sys
from collections.abc import Sequence
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event

import flask_migrate
from flask import Flask

from countersign.core.tasks import DEFAULT_QUEUE
from dev.application import API_PORT, FAKE_GRAPH_API_PORT, create_dev_app
from dev.graph_state import load_cached_objects
from dev.mail_inbox import MailInbox
from dev.prerequisites import create_missing_database, require_free_port, require_redis
from dev.process_commands import STANDALONE_WORKER_OPTIONS, build_web_command, build_worker_command, list_queues_except
from dev.processes import ManagedProcess, ProcessExitedError
from dev.seed import SeedClock, is_database_empty, seed_database
from tests.fakes.graph_api import FakeGraphApi, FakeGraphServer

POLL_INTERVAL_SECONDS = 0.2
# The other worker runs everything that calls Meta.
LOCAL_QUEUES = (DEFAULT_QUEUE, "proposals")
WORKER_CONCURRENCY = 6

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

        environment = os.environ | {"SMTP_PORT": str(inbox.smtp_port), "MAIL_INBOX_PATH": str(inbox.path)}
        processes = [
            stack.enter_context(ManagedProcess(name, command, env=environment))
            for name, command in build_commands(state_directory / "schedule").items()
        ]
        logger.info("API: http://localhost:%d  FakeGraphApi: %s", API_PORT, graph_server.base_url)
        logger.info("Sign in with a user from dev/logins.json. Mail is printed here.")
        wait_for_stop_request(stop_requested, processes)


def prepare_database(app: Flask, graph: FakeGraphApi, clock: SeedClock) -> None:
    with app.app_context():
        flask_migrate.upgrade()
        if is_database_empty():
            logger.info("Seeding the database")
            seed_database(graph, clock)
        load_cached_objects(graph)


def build_commands(schedule_path: Path) -> dict[str, list[str]]:
    """The API has two processes, as in production, and listens on every interface so that a phone can connect."""
    return {
        "The default Celery worker": build_dev_worker_command(LOCAL_QUEUES, "--beat", f"--schedule={schedule_path}"),
        "The Celery worker for Meta": build_dev_worker_command(list_queues_except(LOCAL_QUEUES)),
        "gunicorn": build_web_command(
            f"0.0.0.0:{API_PORT}", "--workers=2", "--graceful-timeout=1", "--log-level=warning", "dev.wsgi:app"
        ),
    }


def build_dev_worker_command(queues: Sequence[str], *options: str) -> list[str]:
    options = ("--pool=threads", *STANDALONE_WORKER_OPTIONS, *options)
    return build_worker_command(queues, WORKER_CONCURRENCY, *options, app="dev.worker:celery", is_quiet=True)


def wait_for_stop_request(stop_requested: Event, processes: Sequence[ManagedProcess]) -> None:
    """Exit with a message if one of processes ends first."""
    try:
        while not stop_requested.wait(POLL_INTERVAL_SECONDS):
            for process in processes:
                process.require_running()
    except ProcessExitedError as error:
        # Ctrl-C also reaches the children, which may exit before this process handles it.
        if not stop_requested.is_set():
            sys.exit(str(error))


if __name__ == "__main__":
    run_servers()
