from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from countersign.core.database import db
from countersign.proposals.states import lock_proposal
from tests.support.concurrency import wait_for_lock_waiters
from tests.support.proposal_requests import build_pause_body, get_refusal, post_action, submit_approved_proposal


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
