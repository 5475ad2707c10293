import pytest

from countersign.proposals.apply.attempts import commit_attempt_start
from countersign.proposals.batches.tasks import continue_batch, continue_batches
from countersign.proposals.plans.tasks import continue_plans, run_plan
from tests.support.batch_requests import fetch_results, post_batch
from tests.support.console import get_text, sign_in
from tests.support.database_copies import restore_database_copy
from tests.support.factories import PASSWORD, create_member, create_organization, create_signed_in_client, reload_row
from tests.support.plan_requests import build_plan_body
from tests.support.processes import run_gunicorn, run_python
from tests.support.proposal_requests import (
    build_pause_body,
    fetch_proposal,
    post_action,
    submit_approved_proposal,
    submit_proposal,
)
from tests.support.sign_up import DEVICE, get_error, get_last_code
from tests.support.user_requests import post_reset, post_reset_confirm


@pytest.fixture
def run_after_restore(run_command, owner):
    """Run the command, then sign owner in again."""

    def run_restore_command():
        result = run_command("after-restore", "--yes")
        assert result.exit_code == 0, result.output
        owner.client = create_signed_in_client(owner.user)

    return run_restore_command


def test_approval_in_a_restored_dump_cannot_be_applied_again(environment, graph, owner, campaign):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))

    with restore_database_copy() as database_url:
        environment |= {"DATABASE_URL": database_url}
        run_python(environment, "-m", "flask", "--app", "countersign.wsgi", "after-restore", "--yes").check_returncode()
        with run_gunicorn(environment) as (client, _process):
            login = client.post("/auth/login", json={"email": owner.user.email, "password": PASSWORD} | DEVICE).json()
            headers = {"Authorization": f"Bearer {login['accessToken']}"}
            response = client.post(f"/proposals/{proposal_id}/apply", headers=headers)

    assert response.json()["code"] == "proposal_expired"
    assert graph.writes == []


def test_every_organization_is_stopped(run_after_restore, organization):
    other_organization = create_organization("Other agency")

    run_after_restore()

    assert [reload_row(row).write_stopped for row in (organization, other_organization)] == [True, True]


def test_console_names_the_restore_as_the_cause_of_the_stop(run_after_restore, owner):
    run_after_restore()

    assert "Writes stopped after a database restore" in get_text(sign_in(owner).get(""))


def test_owner_can_lift_the_stop(run_after_restore, owner, organization):
    run_after_restore()
    body = {"writeStopped": False, "stoppedAt": owner.client.get(f"/orgs/{organization.id}").json["stoppedAt"]}

    assert owner.client.post(f"/orgs/{organization.id}/stop", json=body).json["writeStopped"] is False


def test_open_proposals_expire(run_after_restore, owner, campaign):
    waiting_id = submit_proposal(owner, build_pause_body(campaign))
    approved_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))

    run_after_restore()

    assert fetch_proposal(owner, waiting_id)["state"] == "expired"
    assert fetch_proposal(owner, approved_id)["state"] == "expired"


def test_rejected_proposal_keeps_its_state(run_after_restore, owner, campaign):
    proposal_id = submit_proposal(owner, build_pause_body(campaign))
    post_action(owner, proposal_id, "reject")

    run_after_restore()

    assert fetch_proposal(owner, proposal_id)["state"] == "rejected"


def test_applying_change_fails_as_outcome_unknown(run_after_restore, owner, campaign):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    commit_attempt_start(proposal_id, owner.user.id)

    run_after_restore()

    assert fetch_proposal(owner, proposal_id)["failureCode"] == "outcome_unknown"


def test_queued_plan_ends_without_a_write(run_after_restore, monkeypatch, graph, owner, account):
    proposal_id = submit_approved_proposal(owner, owner, build_plan_body(graph, account, owner))
    with monkeypatch.context() as patch:
        patch.setattr(run_plan, "delay", lambda *_arguments: None)
        post_action(owner, proposal_id, "apply")

    run_after_restore()
    continue_plans()

    assert fetch_proposal(owner, proposal_id)["failureCode"] == "outcome_unknown"
    assert graph.writes == []


def test_queued_batch_ends_without_a_write(run_after_restore, monkeypatch, graph, owner, campaign):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    with monkeypatch.context() as patch:
        patch.setattr(continue_batch, "delay", lambda *_arguments: None)
        batch_id = post_batch(owner, "apply", [proposal_id]).json["id"]

    run_after_restore()
    continue_batches()

    assert fetch_results(owner, batch_id) == {proposal_id: "interrupted"}
    assert graph.writes == []


def test_every_session_is_revoked(run_after_restore, member):
    other_owner = create_member(create_organization("Other agency"), "owner")

    run_after_restore()

    assert [user.client.get("/me").status_code for user in (member, other_owner)] == [401, 401]


def test_emailed_code_is_no_longer_valid(run_after_restore, anonymous_client, mailer, member):
    reset_id = post_reset(anonymous_client, member.user.email).json["resetId"]

    run_after_restore()

    response = post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer))
    assert get_error(response)[1] == "code_request_not_found"


def test_declined_confirmation_changes_nothing(run_command, organization):
    result = run_command("after-restore", input="n\n")

    assert result.exit_code == 1
    assert reload_row(organization).write_stopped is False
