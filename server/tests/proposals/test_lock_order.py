import time
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import text

from countersign.core.database import db
from countersign.proposals.states import lock_proposal
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.proposal_requests import build_pause_body, get_refusal, post_action, submit_approved_proposal

LOCK_WAITER_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_for_lock_waiters(expected_count):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while (waiter_count := connection.scalar(LOCK_WAITER_COUNT)) < expected_count:
            assert time.monotonic() < deadline, f"Timed out with {waiter_count=}, below {expected_count=}"
            time.sleep(0.01)


def test_apply_that_starts_while_another_is_confirmed_does_not_deadlock(member, owner, applier, approved_id, campaign):
    second_id = submit_approved_proposal(member, owner, build_pause_body(campaign))

    # The second apply gets its row lock just before the first one needs that lock to mark the row out of date.
    with ThreadPoolExecutor() as executor:
        lock_proposal(UUID(second_id))
        try:
            second_apply = executor.submit(post_action, applier, second_id, "apply")
            wait_for_lock_waiters(1)
            first_apply = executor.submit(post_action, applier, approved_id, "apply")
            wait_for_lock_waiters(2)
        finally:
            db.session.rollback()

    assert first_apply.result().json["state"] == "applied"
    assert get_refusal(second_apply.result()) == (409, "campaign_busy")
