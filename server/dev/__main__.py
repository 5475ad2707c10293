"""Runs the API, a Celery worker with its scheduler, FakeGraphApi and a mail inbox, until SIGINT or SIGTERM."""

import logging
import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event, Thread

import flask_migrate
from flask import Flask
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.application import API_PORT, FAKE_GRAPH_API_PORT, create_dev_app
from dev.graph_state import load_cached_objects
from dev.mail_inbox import MailInbox
from dev.prerequisites import create_missing_database, require_free_port, require_redis
from dev.seed import SeedClock, is_database_empty, seed_database
from tests.fakes.graph_api import FakeGraphApi, FakeGraphServer

SERVER_DIRECTORY = Path(__file__).parent.parent
POLL_INTERVAL_SECONDS = 0.2
WORKER_STOP_TIMEOUT_SECONDS = 10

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
        inbox = stack.enter_context(MailInbox())
        graph_server = stack.enter_context(FakeGraphServer(graph, FAKE_GRAPH_API_PORT))
        app = create_dev_app(inbox.smtp_port, clock)
        inbox.register_route(app)
        # Only the browser preview needs CORS. It sends a bearer token, so cookies stay excluded.
        CORS(app)
        prepare_database(app, graph, clock)

        worker = stack.enter_context(run_worker(inbox.smtp_port))
        stack.enter_context(serve_api(app))
        logger.info("API: http://localhost:%d  FakeGraphApi: %s", API_PORT, graph_server.base_url)
        logger.info("Sign in with a user from dev/logins.json. Mail is printed here.")
        while not stop_requested.wait(POLL_INTERVAL_SECONDS):
            if worker.poll() is not None:
                sys.exit(f"The Celery worker exited with status {worker.returncode}")


def prepare_database(app: Flask, graph: FakeGraphApi, clock: SeedClock) -> None:
    with app.app_context():
        flask_migrate.upgrade()
        if is_database_empty():
            logger.info("Seeding the database")
            seed_database(graph, clock)
        load_cached_objects(graph)


@contextmanager
def run_worker(smtp_port: int) -> Iterator[subprocess.Popen[bytes]]:
    with TemporaryDirectory() as schedule_directory:
        command = [
            *(sys.executable, "-m", "celery", "--app=dev.worker:celery", "--quiet", "worker"),
            *("--pool=threads", "--concurrency=4", "--without-gossip", "--without-mingle", "--without-heartbeat"),
            *("--beat", f"--schedule={schedule_directory}/schedule"),
        ]
        worker = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ | {"SMTP_PORT": str(smtp_port)})
        try:
            yield worker
        finally:
            worker.terminate()
            try:
                worker.wait(WORKER_STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                worker.kill()


@contextmanager
def serve_api(app: Flask) -> Iterator[None]:
    """Listen on every interface, so that a phone on the local network can connect."""
    server = make_server("0.0.0.0", API_PORT, app, threaded=True)
    Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()
    try:
        yield
    finally:
        server.shutdown()


if __name__ == "__main__":
    run_servers()
