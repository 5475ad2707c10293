"""The faults. Each waits for a request that it affects, and is recorded in the journal only after that."""

import json
import time
from contextlib import contextmanager
from functools import partial
from threading import Event

from tests.faults.agency import BATCH_ID_PREFIX, WEB_ID_PREFIXES
from tests.faults.journal import Period, get_current_time

BATCH_PATH = f"{BATCH_ID_PREFIX}*"
CHANGE_PATH = f"[{''.join(WEB_ID_PREFIXES)}{BATCH_ID_PREFIX}]*"
PLAN_PATH = "act_*"
READ = {"method": "GET", "path": CHANGE_PATH, "count": 3}
WRITE = {"method": "POST", "path": CHANGE_PATH}
CREATE = {"method": "POST", "path": PLAN_PATH}
RATE_LIMIT = {
    "error": "rate_limited",
    "headers": {"X-Ad-Account-Usage": json.dumps({"acc_id_util_pct": 100, "reset_time_duration": 2})},
}
# The arguments of FakeGraphApi.add_fault. The server's timeouts are 3 s for a read and 5 s for a write.
META_FAULTS = {
    "read: slow, with values from before the delay": READ | {"delay_seconds": 2, "takes_effect": True},
    "read: silent": READ | {"is_silent": True, "count": 1},
    "read: rate-limited": READ | RATE_LIMIT,
    "read: server error": READ | {"error": "server_error"},
    "quota read: rate-limited": {"method": "GET", "path": "act_*[0-9]"} | RATE_LIMIT,
    "write: slow": WRITE | {"delay_seconds": 2},
    "write: accepted after the timeout": WRITE | {"delay_seconds": 6},
    "write: rate-limited": WRITE | RATE_LIMIT,
    "write: refused": WRITE | {"error": "budget_too_low"},
    "write: server error": WRITE | {"error": "server_error"},
    "write: accepted, then server error": WRITE | {"error": "server_error", "takes_effect": True},
    "write: accepted, then silent": WRITE | {"is_silent": True, "takes_effect": True},
    "write: accepted, then connection dropped": WRITE | {"drops_connection": True, "takes_effect": True},
    "write: reported as successful and ignored": WRITE | {"is_ignored": True},
}
# A plan of the run has five steps, and skip_count selects the one that a fault affects.
PLAN_STEP_COUNT = 5
PLAN_FAULTS = {
    "plan step: server error": CREATE | {"error": "server_error"},
    "plan step: accepted, then silent": CREATE | {"is_silent": True, "takes_effect": True},
}
STOP_SECONDS = 1
REDIS_OUTAGE_SECONDS = 1
# Lets further requests reach a fault that holds several, or a worker notice an outage.
HOLD_SECONDS = 0.5


class FaultInjector:
    def __init__(self, graph, team, journal, is_cancelled):
        self._graph = graph
        self._team = team
        self._journal = journal
        self._is_cancelled = is_cancelled

    def build_fault_groups(self, deployment, postgresql, redis):
        """Return dicts of name to function. The faults of one group run in sequence, and the groups concurrently."""
        return [
            {f"Meta {name}": partial(self._inject_meta_fault, options) for name, options in META_FAULTS.items()},
            {f"Meta {name}": partial(self._inject_plan_fault, options) for name, options in PLAN_FAULTS.items()},
            {
                "kill web process during a read": partial(self._kill_web_process, deployment, "GET"),
                "kill web process during a write": partial(self._kill_web_process, deployment, "POST"),
            },
            {
                "kill worker during a batch write": partial(self._kill_worker, deployment.batch_worker, BATCH_PATH),
                "kill worker during a plan step": partial(self._kill_worker, deployment.plan_worker, PLAN_PATH),
            },
            {
                "restart Redis during a task": partial(self._restart_redis, redis),
                "restart PostgreSQL during a write": partial(self._restart_postgresql, postgresql),
                "stop during reads": partial(self._toggle_stop, "GET", 8),
                "stop during a write": partial(self._toggle_stop, "POST", 1),
            },
        ]

    def _inject_meta_fault(self, options, _random):
        self._wait_for_request(self._graph.add_fault(**options))

    def _inject_plan_fault(self, options, random):
        self._inject_meta_fault(options | {"skip_count": random.randrange(PLAN_STEP_COUNT)}, random)

    def _kill_web_process(self, deployment, method, random):
        web_index = random.randrange(2)
        path = f"{WEB_ID_PREFIXES[web_index]}*"
        self._restart_during_requests(deployment.web_processes[web_index], method, path, 3 if method == "GET" else 1)

    def _kill_worker(self, worker, path, _random):
        self._restart_during_requests(worker, "POST", path, 1)

    def _restart_redis(self, redis, _random):
        with self._hold_requests("POST", BATCH_PATH, 1):
            redis.stop()
            time.sleep(HOLD_SECONDS)
        time.sleep(REDIS_OUTAGE_SECONDS)
        redis.start()

    def _restart_postgresql(self, postgresql, random):
        """The held write is answered either during the outage, or after it, when its process has lost its locks."""
        is_answered_after_outage = random.random() < 0.5
        with self._hold_requests("POST", CHANGE_PATH, 3) as release:
            started_at = get_current_time()
            postgresql.stop()
            if not is_answered_after_outage:
                release.set()
            postgresql.start()
            self._journal.database_outages.append(Period(started_at, get_current_time()))

    def _toggle_stop(self, method, request_count, _random):
        with self._hold_requests(method, CHANGE_PATH, request_count):
            stop = self._team.set_stop()
        time.sleep(STOP_SECONDS)
        self._team.lift_stop(stop)

    def _restart_during_requests(self, process, method, path, request_count):
        with self._hold_requests(method, path, request_count):
            process.stop()
        process.start()

    @contextmanager
    def _hold_requests(self, method, path, request_count):
        """Enter the block when Meta has handled a matching request, and withhold the responses until it ends."""
        release = Event()
        fault = self._graph.add_fault(method=method, path=path, count=request_count, release=release, takes_effect=True)
        try:
            self._wait_for_request(fault)
            if request_count > 1:
                time.sleep(HOLD_SECONDS)
            yield release
        finally:
            release.set()

    def _wait_for_request(self, fault):
        while not fault.reached.wait(1):
            if self._is_cancelled():
                raise TimeoutError(f"No request with method={fault.method} and path={fault.path} reached its fault")
