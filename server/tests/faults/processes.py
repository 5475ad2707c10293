"""Child processes that the run kills and restarts."""

import os
import signal
import socket
import subprocess
import time
from contextlib import contextmanager, suppress

LOOPBACK_ADDRESS = "127.0.0.1"
START_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.1


class ManagedProcess:
    """A command in its own process group, so that a signal reaches its children and no other process."""

    def __init__(self, name, command, log_directory, is_ready=lambda: True, kill_signal=signal.SIGKILL, **options):
        self.name = name
        self.log_path = log_directory / f"{name}.log"
        self._command = [str(argument) for argument in command]
        self._is_ready = is_ready
        self._kill_signal = kill_signal
        self._options = options
        self._process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.kill()

    def start(self):
        with self.log_path.open("ab") as log:
            streams = {"stdin": subprocess.DEVNULL, "stdout": log, "stderr": log}
            self._process = subprocess.Popen(self._command, start_new_session=True, **streams, **self._options)

    def kill(self):
        process, self._process = self._process, None
        if process is not None:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, self._kill_signal)
            process.wait()

    def require_running(self):
        """Raise if the process has exited without a call of kill."""
        process = self._process
        if process is not None and process.poll() is not None and process is self._process:
            raise RuntimeError(f"{self.name} exited with status={process.returncode}: see {self.log_path}")

    def wait_until_ready(self):
        def is_ready():
            self.require_running()
            return self._is_ready()

        if not wait_until(is_ready, START_TIMEOUT_SECONDS):
            raise TimeoutError(f"{self.name} was not ready within {START_TIMEOUT_SECONDS} s: see {self.log_path}")


def wait_until(condition, timeout_seconds):
    """Return whether condition became true within timeout_seconds."""
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            return False
        time.sleep(POLL_INTERVAL_SECONDS)
    return True


@contextmanager
def reserve_port():
    """Yield a free port. The socket never listens: it keeps other programs from the port while its server restarts."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind((LOOPBACK_ADDRESS, 0))
        yield reservation.getsockname()[1]
