import argparse
import shutil
import signal
import sys
import time
from contextlib import ExitStack, suppress

import flask_migrate
from sqlalchemy import select

from countersign.core.database import db
from countersign.core.runtime import get_settings
from countersign.proposals.batches.models import IS_UNFINISHED, Batch
from countersign.proposals.models import IS_APPLYING, Proposal
from dev.environment import create_tool_app
from dev.processes import SERVER_DIRECTORY, wait_until
from tests.fakes.graph_api import FakeGraphApi, FakeGraphServer
from tests.faults.agency import create_agency
from tests.faults.availability import AvailabilityRun
from tests.faults.deployment import SHORT_PERIODS, run_deployment, run_postgresql, run_redis
from tests.faults.journal import Journal
from tests.faults.report import print_report
from tests.faults.run_records import RunRecords
from tests.faults.workload import Workload

LOG_DIRECTORY = SERVER_DIRECTORY.parent / ".cache" / "faults"
WORKLOAD_TIMEOUT_SECONDS = 1200
RECOVERY_TIMEOUT_SECONDS = 180
# Meta accepts one edit of an object in 30 s, so with few campaigns most applies would be refused.
MIN_CAMPAIGNS_PER_ACCOUNT = 60


def parse_arguments():
    parser = argparse.ArgumentParser(
        prog="npm run test:faults --", description="Apply proposals under injected faults."
    )
    parser.add_argument("--proposals", type=int, default=1000, help="minimum number of proposals (default: 1000)")
    parser.add_argument("--seed", type=int, default=1, help="selects the order of scenarios and faults (default: 1)")
    return parser.parse_args()


def run_fault_test(proposal_count, seed):
    """Return whether the run passed."""
    graph = FakeGraphApi()
    # A repeated create request must then produce a second object.
    graph.honors_idempotency_keys = False
    with ExitStack() as stack:
        postgresql, database_url = stack.enter_context(run_postgresql(LOG_DIRECTORY))
        redis = stack.enter_context(run_redis(LOG_DIRECTORY))
        meta_base_url = stack.enter_context(FakeGraphServer(graph)).base_url
        app = create_tool_app(database_url=database_url, redis_url="memory://", meta_base_url=meta_base_url)
        stack.enter_context(app.app_context())
        flask_migrate.upgrade()

        journal = Journal()
        availability_run = AvailabilityRun(graph, redis, journal)
        # Detaches the rows, which other threads read.
        db.session.close()
        with run_deployment(get_settings(), redis.url, LOG_DIRECTORY, {}) as deployment:
            availability_run.run_faults(deployment)

        with run_deployment(get_settings(), redis.url, LOG_DIRECTORY, SHORT_PERIODS) as deployment:
            agency = create_agency(graph, max(MIN_CAMPAIGNS_PER_ACCOUNT, proposal_count // 8))
            # Also returns the connection before the restarts.
            db.session.close()
            workload = Workload(graph, agency, deployment, postgresql, redis, journal, proposal_count, seed)
            workload.run_until_complete(WORKLOAD_TIMEOUT_SECONDS)
            # After a timeout, the checks name what is still unfinished.
            with suppress(TimeoutError):
                wait_until(is_work_finished, "every apply and batch to finish", RECOVERY_TIMEOUT_SECONDS)

        records = RunRecords(graph, journal, postgresql.log_path.read_text())
        return print_report(records, [*availability_run.fault_names, *workload.expected_fault_names])


def is_work_finished():
    has_work = select(Proposal).where(IS_APPLYING).exists() | select(Batch).where(IS_UNFINISHED).exists()
    with db.engine.connect() as connection:
        return not connection.scalar(select(has_work))


def main():
    arguments = parse_arguments()
    # The children have their own process groups, so these signals must unwind the stack for them to be killed.
    for signal_number in (signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, signal.default_int_handler)
    shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
    LOG_DIRECTORY.mkdir(parents=True)
    print(f"Fault run: proposals={arguments.proposals} seed={arguments.seed}, logs in {LOG_DIRECTORY}", flush=True)
    started_at = time.monotonic()
    has_passed = run_fault_test(arguments.proposals, arguments.seed)
    print(f"\n{'Passed' if has_passed else 'FAILED'} in {time.monotonic() - started_at:.0f} s")
    sys.exit(0 if has_passed else 1)


main()
