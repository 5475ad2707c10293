import signal
import sys

import pytest

from dev.processes import ManagedProcess, ProcessExitedError, wait_until

IGNORE_SIGTERM = "import signal, time; signal.signal(signal.SIGTERM, signal.SIG_IGN); print('ready'); time.sleep(600)"


def build_python_command(script):
    return [sys.executable, "-u", "-c", script]


def test_start_raises_if_the_process_exits_before_it_is_ready():
    process = ManagedProcess("The server", build_python_command("raise SystemExit(3)"), is_ready=lambda: False)

    with pytest.raises(ProcessExitedError, match="The server exited with status 3"):
        process.start()


def test_stop_kills_a_process_that_ignores_the_stop_signal(tmp_path):
    log_path = tmp_path / "server.log"
    options = {"log_path": log_path, "is_ready": lambda: "ready" in log_path.read_text(), "stop_timeout_seconds": 0.1}

    with ManagedProcess("The server", build_python_command(IGNORE_SIGTERM), **options) as process:
        popen = process.popen

    assert popen.returncode == -signal.SIGKILL


def test_wait_until_raises_after_the_timeout():
    with pytest.raises(TimeoutError, match="Waited 0 s for the server"):
        wait_until(lambda: False, "the server", timeout_seconds=0)
