import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from countersign.ad_accounts.connections import commit_disconnection
from countersign.core.database import db
from countersign.notifications.push import list_pushable_notifications
from countersign.proposals.batches.tasks import continue_batch, continue_batches
from countersign.proposals.tasks import recover_applies
from tests.support.ad_factories import create_account
from tests.support.batch_requests import fetch_results, post_batch
from tests.support.concurrency import suspend_at_request
from tests.support.proposal_requests import (
    build_pause_body,
    post_action,
    set_write_stop,
    submit_approved_proposal,
)


class WorkerKilledError(BaseException):
    pass


@pytest.fixture
def start_unqueued_batch(applier, monkeypatch):
    """Start an apply batch whose task message is lost, and return its id."""

    def refuse_message(*_arguments):
        raise OperationalError

    def start_batch(*proposal_ids):
        with monkeypatch.context() as patch:
            patch.setattr(continue_batch, "delay", refuse_message)
            return post_batch(applier, "apply", proposal_ids).json["id"]

    return start_batch


def suspend_at_write(graph, function, skip_count=0):
    return suspend_at_request(graph, function, method="POST", skip_count=skip_count)


def end_advisory_lock_connections():
    """Release the advisory locks of the test's database, as a restart of PostgreSQL does."""
    statement = """
        SELECT pg_terminate_backend(pid, 30000) FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
        WHERE locktype = 'advisory' AND datname = current_database()
    """
    assert db.session.scalars(text(statement)).all() == [True]


def test_periodic_task_runs_a_batch_whose_message_was_lost(applier, add_approved, start_unqueued_batch):
    proposal_id, _ = add_approved()
    batch_id = start_unqueued_batch(proposal_id)

    continue_batches()

    assert fetch_results(applier, batch_id) == {proposal_id: "succeeded"}


def test_redelivered_task_skips_a_running_batch(graph, applier, add_approved, start_unqueued_batch):
    first_id, second_id = add_approved(build_pause_body)[0], add_approved()[0]
    batch_id = start_unqueued_batch(first_id, second_id)

    with suspend_at_write(graph, lambda: continue_batch(batch_id)):
        continue_batch(batch_id)
        results = fetch_results(applier, batch_id)

    assert results == {first_id: "running", second_id: "pending"}
    assert len(graph.writes) == 2


def test_worker_that_lost_its_lock_skips_the_next_item(graph, applier, add_approved, start_unqueued_batch):
    first_id, second_id = add_approved(build_pause_body)[0], add_approved()[0]
    batch_id = start_unqueued_batch(first_id, second_id)

    def run_first_worker():
        with pytest.raises(DBAPIError):
            continue_batch(batch_id)

    with suspend_at_write(graph, run_first_worker):
        end_advisory_lock_connections()
        continue_batch(batch_id)

    assert fetch_results(applier, batch_id) == {first_id: "succeeded", second_id: "succeeded"}


def test_disconnect_during_a_batch_sends_no_further_write(graph, account, add_approved, start_unqueued_batch):
    batch_id = start_unqueued_batch(add_approved()[0], add_approved()[0])

    with suspend_at_write(graph, lambda: continue_batch(batch_id)) as worker:
        commit_disconnection(account.business_manager)

    assert worker.exception() is None
    assert len(graph.writes) == 1


def test_killed_worker_does_not_repeat_its_item(graph, applier, add_approved, start_unqueued_batch, monkeypatch, clock):
    first_id, second_id = add_approved(build_pause_body)[0], add_approved()[0]
    batch_id = start_unqueued_batch(first_id, second_id)

    def kill_worker(*_arguments):
        raise WorkerKilledError

    with monkeypatch.context() as patch:
        patch.setattr("countersign.proposals.apply.procedure.commit_verification", kill_worker)
        with pytest.raises(WorkerKilledError):
            continue_batch(batch_id)
    continue_batches()
    results_before_recovery = fetch_results(applier, batch_id)
    clock.advance(minutes=1)
    recover_applies()

    assert results_before_recovery == {first_id: "unconfirmed", second_id: "succeeded"}
    assert fetch_results(applier, batch_id)[first_id] == "succeeded"
    assert len(graph.writes) == 2


def test_stop_halts_the_remaining_items(graph, admin, applier, add_approved):
    first_id, second_id = add_approved(build_pause_body)[0], add_approved()[0]

    with suspend_at_write(graph, lambda: post_batch(applier, "apply", [first_id, second_id])) as future:
        set_write_stop(admin)

    expected = {first_id: "succeeded", second_id: "writes_stopped"}
    assert fetch_results(applier, future.result().json["id"]) == expected
    assert len(graph.writes) == 1


def test_lifted_stop_still_ends_the_batch(graph, admin, applier, add_approved, start_unqueued_batch):
    proposal_id, _ = add_approved()
    batch_id = start_unqueued_batch(proposal_id)
    stopped_at = set_write_stop(admin).json["stoppedAt"]
    admin.client.post(f"/orgs/{admin.membership.org_id}/stop", json={"writeStopped": False, "stoppedAt": stopped_at})

    continue_batches()

    assert fetch_results(applier, batch_id) == {proposal_id: "writes_stopped"}
    assert graph.writes == []


def test_batch_ends_after_30_minutes(graph, applier, add_approved, start_unqueued_batch, clock):
    proposal_id, _ = add_approved()
    batch_id = start_unqueued_batch(proposal_id)
    clock.advance(minutes=31)

    continue_batches()

    assert fetch_results(applier, batch_id) == {proposal_id: "batch_timed_out"}
    assert graph.writes == []


def test_low_quota_defers_only_its_account(graph, organization, account, applier, add_approved, clock):
    deferred_id, other_id = add_approved()[0], add_approved(account=create_account(graph, organization))[0]
    graph.quotas.set_usage(account.external_id, 85, clock())

    batch_id = post_batch(applier, "apply", [deferred_id, other_id]).json["id"]
    results_before_reset = fetch_results(applier, batch_id)
    clock.advance(minutes=6)
    continue_batches()

    assert results_before_reset == {deferred_id: "quota", other_id: "succeeded"}
    assert fetch_results(applier, batch_id)[deferred_id] == "succeeded"


def test_single_apply_runs_while_a_batch_waits_for_quota(graph, account, applier, add_approved, clock):
    batch_item_id, single_id = add_approved()[0], add_approved()[0]
    graph.quotas.set_usage(account.external_id, 85, clock())
    post_batch(applier, "apply", [batch_item_id])

    assert post_action(applier, single_id, "apply").json["state"] == "applied"


def test_pause_of_a_busy_campaign_defers_the_later_items(graph, member, approver, applier, add_approved, clock):
    single_id, campaign = add_approved()
    pause_id = submit_approved_proposal(member, approver, build_pause_body(campaign))
    later_id, _ = add_approved()

    with suspend_at_write(graph, lambda: post_action(applier, single_id, "apply")):
        batch_id = post_batch(applier, "apply", [pause_id, later_id]).json["id"]
        results_while_busy = fetch_results(applier, batch_id)
    clock.advance(seconds=30)
    continue_batches()

    assert results_while_busy == {pause_id: "campaign_busy", later_id: "pending"}
    assert fetch_results(applier, batch_id) == {pause_id: "proposal_out_of_date", later_id: "succeeded"}


def test_pushes_are_released_together(graph, member, applier, add_approved):
    proposal_ids = [add_approved()[0] for _ in range(3)]

    def count_applied_pushes():
        notifications = list_pushable_notifications(member.membership.user_id)
        return sum(notification.parameters["proposalState"] == "applied" for notification in notifications)

    with suspend_at_write(graph, lambda: post_batch(applier, "apply", proposal_ids), skip_count=2):
        count_during_batch = count_applied_pushes()

    assert count_during_batch == 0
    assert count_applied_pushes() == 3
