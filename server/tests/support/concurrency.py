import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Event

from sqlalchemy import text

from countersign.core.database import db

TIMEOUT_SECONDS = 30
LOCK_WAITER_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_concurrently(*functions):
    """Call each function in its own thread, all starting together, and return the results in the same order."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


@contextmanager
def suspend_at_request(graph, function, **fault_fields):
    """Call function in a thread and yield its future. Its Graph request that matches fault_fields is blocked meanwhile.

    Fails unless the request is reached before the with block and function is still running after it.
    """
    release = Event()
    fault = graph.add_fault(release=release, **fault_fields)
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        try:
            assert fault.reached.wait(TIMEOUT_SECONDS), f"No request matched {fault_fields} in {TIMEOUT_SECONDS} s"
            yield future
            assert release.is_set() or not future.done(), "function returned before its request was released"
        finally:
            release.set()
    future.result()


def wait_for_lock_waiters(expected_count):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while (waiter_count := connection.scalar(LOCK_WAITER_COUNT)) < expected_count:
            assert time.monotonic() < deadline, f"Timed out with {waiter_count=}, below {expected_count=}"
            time.sleep(0.01)
