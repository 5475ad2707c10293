import pytest

from countersign.operations.member_access import commit_member_removal
from countersign.proposals.plans.tasks import continue_plans
from tests.support.concurrency import suspend_at_request
from tests.support.factories import create_member, update_row
from tests.support.plan_requests import list_step_statuses
from tests.support.proposal_requests import fetch_proposal, get_refusal, post_action, set_write_stop


def suspend_request(graph, step_index):
    """Run the attempt in a thread, and block the request at step_index for the duration of the with block."""
    return suspend_at_request(graph, continue_plans, method="POST", skip_count=step_index)


def lift_write_stop(admin, stop):
    body = {"writeStopped": False, "stoppedAt": stop["stoppedAt"]}
    assert admin.client.post(f"/orgs/{stop['id']}/stop", json=body).status_code == 200


def test_apply_during_a_stop_is_refused(applier, admin, approved_id, graph):
    set_write_stop(admin)

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "writes_stopped")
    assert graph.writes == []


@pytest.mark.parametrize("step_index", range(4))
def test_stop_between_steps_prevents_the_next_request(admin, applying_id, graph, step_index):
    with suspend_request(graph, step_index):
        set_write_stop(admin)

    proposal = fetch_proposal(admin, applying_id)
    assert proposal["failureCode"] == "writes_stopped"
    assert len(graph.writes) == step_index + 1
    assert list_step_statuses(proposal).count("created") == step_index + 1


def test_stop_lists_the_plan_as_in_flight(admin, applying_id, graph):
    with suspend_request(graph, 2):
        stop = set_write_stop(admin).json

    assert [proposal["campaign"]["name"] for proposal in stop["writesInFlight"]] == ["Winter launch"]


def test_progress_is_visible_during_a_request(member, applying_id, graph):
    with suspend_request(graph, 2):
        proposal = fetch_proposal(member, applying_id)

    assert list_step_statuses(proposal) == ["created", "created", "sending", "not_sent", "not_sent"]


def test_lifted_stop_does_not_restart_a_queued_attempt(admin, applying_id, graph):
    lift_write_stop(admin, set_write_stop(admin).json)

    continue_plans()

    assert fetch_proposal(admin, applying_id)["state"] == "approved"
    assert graph.writes == []


def test_released_plan_can_be_applied_again(admin, applying_id):
    lift_write_stop(admin, set_write_stop(admin).json)
    continue_plans()

    assert post_action(admin, applying_id, "apply").json["state"] == "applied"


@pytest.mark.parametrize("role", ["applier", "approver"])
def test_lost_access_between_steps_prevents_the_next_request(request, member, applying_id, graph, role):
    with suspend_request(graph, 0):
        update_row(request.getfixturevalue(role).membership, account_ids=[])

    assert fetch_proposal(member, applying_id)["failureCode"] == "access_lost"
    assert len(graph.writes) == 1


def test_approver_who_rejoins_between_steps_does_not_restore_the_approval(
    organization, admin, approver, applying_id, graph
):
    with suspend_request(graph, 0):
        commit_member_removal(admin.membership, approver.user.id)
        create_member(organization, "approver", user=approver.user)

    assert fetch_proposal(admin, applying_id)["failureCode"] == "access_lost"
    assert len(graph.writes) == 1


def test_attempt_ends_after_30_minutes(member, applying_id, graph, clock):
    with suspend_request(graph, 0):
        clock.advance(minutes=31)

    assert fetch_proposal(member, applying_id)["failureCode"] == "timed_out"
    assert len(graph.writes) == 1


@pytest.mark.parametrize(("delay_hours", "expected_state"), [(1, "approved"), (25, "expired")])
def test_late_worker_sends_nothing(member, applying_id, graph, clock, delay_hours, expected_state):
    clock.advance(hours=delay_hours)

    continue_plans()

    assert fetch_proposal(member, applying_id)["state"] == expected_state
    assert graph.writes == []


def test_disconnected_business_manager_keeps_the_approval(applier, approved_id, account, graph):
    update_row(account.business_manager, connected=False, access_token_ciphertext=None, app_secret_ciphertext=None)

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "account_disconnected")
    assert fetch_proposal(applier, approved_id)["state"] == "approved"
    assert graph.writes == []
