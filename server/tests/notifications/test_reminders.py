from countersign.proposals.tasks import remind_of_expiry
from tests.support.concurrency import run_concurrently
from tests.support.proposal_requests import post_action


def test_no_reminder_before_the_last_hour(waiting_id, clock, list_notified_roles):
    clock.advance(hours=22, minutes=59)

    remind_of_expiry()

    assert list_notified_roles("proposal_expiring") == []


def test_waiting_proposal_reminds_the_approvers(waiting_id, clock, list_notified_roles):
    clock.advance(hours=23)

    remind_of_expiry()

    assert list_notified_roles("proposal_expiring") == ["admin", "approver", "owner"]


def test_approved_proposal_reminds_the_appliers(approved_id, clock, list_notified_roles):
    clock.advance(hours=23)

    remind_of_expiry()

    assert list_notified_roles("proposal_expiring") == ["admin", "applier", "owner"]


def test_concurrent_tasks_remind_once(waiting_id, clock, list_notified_roles):
    clock.advance(hours=23)

    run_concurrently(remind_of_expiry, remind_of_expiry, remind_of_expiry)

    assert list_notified_roles("proposal_expiring") == ["admin", "approver", "owner"]


def test_repeated_task_reminds_once(waiting_id, clock, list_notified_roles):
    clock.advance(hours=23)

    remind_of_expiry()
    remind_of_expiry()

    assert list_notified_roles("proposal_expiring") == ["admin", "approver", "owner"]


def test_approval_after_the_reminder_causes_no_second_one(approver, waiting_id, clock, list_notified_roles):
    clock.advance(hours=23)
    remind_of_expiry()
    post_action(approver, waiting_id, "approve")

    remind_of_expiry()

    assert list_notified_roles("proposal_expiring") == ["admin", "approver", "owner"]


def test_no_reminder_after_the_expiry(waiting_id, clock, list_notified_roles):
    clock.advance(hours=24, seconds=1)

    remind_of_expiry()

    assert list_notified_roles("proposal_expiring") == []


def test_no_reminder_for_a_decided_proposal(approver, waiting_id, clock, list_notified_roles):
    post_action(approver, waiting_id, "reject")
    clock.advance(hours=23)

    remind_of_expiry()

    assert list_notified_roles("proposal_expiring") == []
