"""The production entries and Redis, as child processes on loopback."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx
from pydantic import SecretStr

from tests.support.smtp_server import LOOPBACK_ADDRESS

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


class RedisServer:
    def __init__(self):
        with socket.create_server((LOOPBACK_ADDRESS, 0)) as probe:
            self.port = probe.getsockname()[1]
        self.url = f"redis://{LOOPBACK_ADDRESS}:{self.port}/0"

    def start(self):
        command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(lambda: self.process.poll() is not None or self.is_listening())

    def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex((LOOPBACK_ADDRESS, self.port)) == 0

    def stop(self):
        self.process.kill()
        self.process.wait()


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def build_environment(settings):
    """Return the variables from which a production process reads settings."""
    values = {name: value.get_secret_value() if isinstance(value, SecretStr) else value for name, value in settings}
    return os.environ | {name.upper(): str(value) for name, value in values.items() if value is not None}


def run_python(environment, *arguments):
    options = {"env": environment, "cwd": SERVER_DIRECTORY, "timeout": TIMEOUT_SECONDS}
    return subprocess.run([sys.executable, *arguments], capture_output=True, text=True, **options)


@contextmanager
def start_module(environment, *arguments, **options):
    process = subprocess.Popen([sys.executable, "-m", *arguments], env=environment, cwd=SERVER_DIRECTORY, **options)
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_gunicorn(environment, *arguments, **options):
    """Yield a client and the process. The socket already listens, so the first request waits for the worker."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        base_url = f"http://{LOOPBACK_ADDRESS}:{listener.getsockname()[1]}"
        command = ["gunicorn", "--bind", f"fd://{listener.fileno()}", *arguments]
        with start_module(environment, *command, pass_fds=[listener.fileno()], **options) as process:
            listener.close()
            with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
                yield client, process
