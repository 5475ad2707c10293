"""Starts and stops the child processes of the development server, the tests, the fault run and the benchmark."""

import os
import signal
import socket
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, nullcontext, suppress
from pathlib import Path
from subprocess import DEVNULL, Popen, TimeoutExpired
from typing import Any, Self

from redis import Redis, RedisError

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_ADDRESS = "127.0.0.1"
START_TIMEOUT_SECONDS = 180
STOP_TIMEOUT_SECONDS = 10
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


class ProcessExitedError(Exception):
    pass


class ManagedProcess:
    """A context manager for a command that can be stopped and started again.

    Output is appended to log_path, or inherited if it is None. With has_own_group, stop_signal also reaches the
    command's children, and the terminal's signals reach none of them. popen_options are passed to Popen.
    """

    def __init__(
        self,
        name: str,
        command: Sequence[str | Path],
        *,
        log_path: Path | None = None,
        is_ready: Callable[[], bool] = lambda: True,
        stop_signal: signal.Signals = signal.SIGTERM,
        stop_timeout_seconds: float = STOP_TIMEOUT_SECONDS,
        has_own_group: bool = False,
        **popen_options: Any,
    ) -> None:
        self.name = name
        self.log_path = log_path
        self._command = command
        self._is_ready = is_ready
        self._stop_signal = stop_signal
        self._stop_timeout_seconds = stop_timeout_seconds
        self._has_own_group = has_own_group
        self._popen_options = {"cwd": SERVER_DIRECTORY, "start_new_session": has_own_group, **popen_options}
        self._popen: Popen[bytes] | None = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop()

    @property
    def popen(self) -> Popen[bytes]:
        if self._popen is None:
            raise RuntimeError(f"{self.name} is not started")
        return self._popen

    def start(self) -> None:
        """Return when is_ready is true. If the process exits or the wait times out, stop it and raise."""
        with self.log_path.open("ab") if self.log_path else nullcontext() as log_file:
            self._popen = Popen(self._command, stdin=DEVNULL, stdout=log_file, stderr=log_file, **self._popen_options)
        try:
            wait_until(self._check_readiness, self._add_log_path(f"{self.name} to be ready"), START_TIMEOUT_SECONDS)
        except BaseException:
            self.stop()
            raise

    def stop(self) -> None:
        """Send stop_signal, and SIGKILL if the process has not exited after stop_timeout_seconds."""
        popen, self._popen = self._popen, None
        if popen is None:
            return
        self._send_signal(popen, self._stop_signal)
        try:
            popen.wait(self._stop_timeout_seconds)
        except TimeoutExpired:
            self._send_signal(popen, signal.SIGKILL)
            popen.wait()

    @contextmanager
    def suspend(self) -> Iterator[None]:
        """The process keeps its sockets open during the block, and answers nothing."""
        popen = self.popen
        self._send_signal(popen, signal.SIGSTOP)
        try:
            yield
        finally:
            self._send_signal(popen, signal.SIGCONT)

    def require_running(self) -> None:
        """Raise if the process has exited without a call of stop, which another thread may be making."""
        popen = self._popen
        if popen is not None and popen.poll() is not None and popen is self._popen:
            raise ProcessExitedError(self._add_log_path(f"{self.name} exited with status {popen.returncode}"))

    def _check_readiness(self) -> bool:
        self.require_running()
        return self._is_ready()

    def _send_signal(self, popen: Popen[bytes], signal_number: signal.Signals) -> None:
        if self._has_own_group:
            with suppress(ProcessLookupError):
                os.killpg(popen.pid, signal_number)
        else:
            popen.send_signal(signal_number)

    def _add_log_path(self, message: str) -> str:
        return f"{message} (log: {self.log_path})" if self.log_path else message


class RedisServer(ManagedProcess):
    """An empty server on port, or on a free one. It saves nothing, so each restart loses every queued task."""

    def __init__(self, port: int | None = None, log_path: Path = Path(os.devnull), **options: Any) -> None:
        port = port or find_free_port()
        self.url = f"redis://{LOOPBACK_ADDRESS}:{port}/0"
        command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
        super().__init__(
            "Redis", command, log_path=log_path, is_ready=self._send_ping, stop_signal=signal.SIGKILL, **options
        )

    def _send_ping(self) -> bool:
        try:
            with Redis.from_url(self.url) as client:
                return bool(client.ping())
        except RedisError:
            return False


def wait_until(
    condition: Callable[[], object], description: str, timeout_seconds: float = WAIT_TIMEOUT_SECONDS
) -> None:
    """Raise a TimeoutError that contains description, unless condition becomes true within timeout_seconds."""
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def reserve_port() -> Iterator[int]:
    """Yield a free port. The socket never listens: it keeps other programs from the port while its server restarts."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind((LOOPBACK_ADDRESS, 0))
        yield reservation.getsockname()[1]


def find_free_port() -> int:
    with reserve_port() as port:
        return port


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0
