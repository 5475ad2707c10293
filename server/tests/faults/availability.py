"""Conditions under which the stop, a pause and a batch must still work. They run with the default settings.

Each function yields one message for each violation. They compare the order of responses, never a duration.
"""

import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from random import Random

from tests.faults.agency import create_agency_with_same_account, create_small_agency
from tests.faults.journal import JournalingClient
from tests.faults.team import Team
from tests.support.concurrency import run_concurrently
from tests.support.image_requests import encode_jpeg_with_repeated_scan

TIMEOUT_SECONDS = 300
REFRESH_COUNT = 40
BATCH_COUNT = 50
# The first file is refused for its scan count. The second passes that check, and is decoded for many seconds.
REFUSED_SCAN_COUNT, DECODED_SCAN_COUNT = 20_000, 490
# Lets concurrent requests reach the server before the stop does.
HEAD_START_SECONDS = 1
MAX_EDIT_WAIT_SECONDS = 30


class AvailabilityRun:
    def __init__(self, graph, redis, journal):
        """Creates the run's organizations, and so needs the database session."""
        self._graph, self._redis, self._journal = graph, redis, journal
        self._agencies = [create_small_agency(graph, count) for count in (BATCH_COUNT, 1, 2)]
        self._agencies.append(create_agency_with_same_account(graph, self._agencies[-1]))
        self.fault_names = []

    def run_faults(self, deployment):
        """The pauses wait for Meta's edit interval, so they run beside the other faults."""
        deadline = time.monotonic() + TIMEOUT_SECONDS
        client = JournalingClient(deployment.web_urls, self._journal, lambda: time.monotonic() > deadline)
        busy_team, stop_team, budget_team, other_team = (Team(agency, self._graph, client) for agency in self._agencies)
        pause_faults = {
            "pause after a budget write's 5xx": pause_after_server_error(self._graph, budget_team, budget_team, 0),
            "pause after another tenant's 5xx": pause_after_server_error(self._graph, budget_team, other_team, 1),
        }
        sequential_faults = {
            # First, while the account that the refreshes queue is still due.
            "stop while Redis is suspended": stop_without_redis(self._redis, busy_team, stop_team),
            "stop during slow image uploads": stop_during_uploads(busy_team, stop_team),
            "50 approve batches at once": approve_concurrent_batches(busy_team),
        }
        groups = [sequential_faults, *({name: violations} for name, violations in pause_faults.items())]
        run_concurrently(*(partial(self._record_violations, group) for group in groups))

    def _record_violations(self, violations_by_name):
        for name, violations in violations_by_name.items():
            self._journal.availability_violations.extend([f"{name}: {message}" for message in violations])
            self._journal.fault_names.append(name)
            self.fault_names.append(name)


def stop_during_uploads(upload_team, stop_team):
    """Each web process gets both files."""
    files = [encode_jpeg_with_repeated_scan(count) for count in (REFUSED_SCAN_COUNT, DECODED_SCAN_COUNT)]
    with ThreadPoolExecutor(4) as executor:
        refused_uploads, decoded_uploads = (
            [executor.submit(upload_team.post_image, file, web_index) for web_index in (0, 1)] for file in files
        )
        time.sleep(HEAD_START_SECONDS)
        stop = stop_team.set_stop()
    stop_team.lift_stop(stop)
    if any(upload.result().ended_at < stop.ended_at for upload in decoded_uploads):
        yield "the stop was answered after an upload that preceded it"
    for exchange in (upload.result() for upload in refused_uploads):
        if exchange.status_code != 422:
            yield f"an upload with scan_count={REFUSED_SCAN_COUNT} got status_code={exchange.status_code}"


def stop_without_redis(redis, refresh_team, stop_team):
    """An exhausted connection pool gives 503, which find_server_errors reports."""
    pause_id = stop_team.propose_status(stop_team.agency.targets[0], Random(0))
    stop_team.approve_proposal(pause_id)
    with redis.suspend(), ThreadPoolExecutor(REFRESH_COUNT) as executor:
        refreshes = [executor.submit(refresh_team.request_sync) for _ in range(REFRESH_COUNT)]
        time.sleep(HEAD_START_SECONDS)
        stop_team.lift_stop(stop_team.set_stop())
        pause = stop_team.apply_proposal(pause_id)
    if pause.response_body.get("state") != "applied":
        yield f"the pause got {describe_exchange(pause)}"
    for exchange in (refresh.result() for refresh in refreshes):
        if exchange.status_code != 202:
            yield f"a refresh got {describe_exchange(exchange)}"


def approve_concurrent_batches(team):
    """One web process gets them all. The checks of the records cover a batch that a worker finishes."""
    proposal_ids = [team.propose_budget(target, Random(0)) for target in team.agency.targets]
    for exchange in run_concurrently(*(partial(team.start_batch, "approve", [id_], 0) for id_ in proposal_ids)):
        if not exchange.is_acknowledged or exchange.response_body["items"][0]["status"] in ("refused", "failed"):
            yield f"a batch got {describe_exchange(exchange)}"


def pause_after_server_error(graph, budget_team, pause_team, target_index):
    """The budget write has no effect, so it stays unconfirmed for 15 minutes."""
    target = budget_team.agency.targets[target_index]
    budget_id = budget_team.propose_budget(target, Random(0))
    pause_id = pause_team.propose_status(pause_team.agency.targets[target_index], Random(0))
    budget_team.approve_proposal(budget_id)
    pause_team.approve_proposal(pause_id)
    graph.add_fault(method="POST", path=target.external_id, error="server_error")
    if (budget := budget_team.apply_proposal(budget_id)).response_body.get("state") != "applying":
        yield f"the budget got {describe_exchange(budget)}"

    pause = pause_team.apply_proposal(pause_id, 1)
    if wait_seconds := pause.response_body.get("details", {}).get("retryAfterSeconds"):
        time.sleep(min(wait_seconds, MAX_EDIT_WAIT_SECONDS))
        pause = pause_team.apply_proposal(pause_id, 1)
    if pause.response_body.get("state") != "applied":
        yield f"the pause got {describe_exchange(pause)}"


def describe_exchange(exchange):
    return f"status_code={exchange.status_code} with {str(exchange.response_body)[:200]}"
