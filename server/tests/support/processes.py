"""The production entries, as child processes on loopback."""

import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx

from dev.process_commands import STANDALONE_WORKER_OPTIONS, build_web_command, build_worker_command
from dev.processes import LOOPBACK_ADDRESS, SERVER_DIRECTORY, ManagedProcess

TIMEOUT_SECONDS = 120


def run_python(environment, *arguments):
    options = {"env": environment, "cwd": SERVER_DIRECTORY, "timeout": TIMEOUT_SECONDS}
    return subprocess.run([sys.executable, *arguments], capture_output=True, text=True, **options)


@contextmanager
def run_gunicorn(environment, *arguments, **options):
    """Yield a client and the Popen. The socket already listens, so the first request waits for the worker."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        base_url = f"http://{LOOPBACK_ADDRESS}:{listener.getsockname()[1]}"
        command = build_web_command(f"fd://{listener.fileno()}", *arguments)
        options |= {"env": environment, "pass_fds": [listener.fileno()], "stop_timeout_seconds": TIMEOUT_SECONDS}
        with ManagedProcess("gunicorn", command, **options) as process:
            listener.close()
            with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
                yield client, process.popen


@contextmanager
def run_worker(environment, queue, log_path, concurrency=1):
    """Yield the Popen of a Celery worker."""
    command = build_worker_command([queue], concurrency, *STANDALONE_WORKER_OPTIONS)
    options = {"env": environment, "log_path": log_path, "stop_timeout_seconds": TIMEOUT_SECONDS}
    with ManagedProcess("The Celery worker", command, **options) as process:
        yield process.popen
