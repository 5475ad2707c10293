import pytest

from countersign.ad_accounts.connections import commit_disconnection
from countersign.core.runtime import get_settings
from countersign.proposals.tasks import recover_applies
from tests.fakes.graph_api import ACCESS_TOKEN, APP_SECRET
from tests.support.factories import update_row
from tests.support.proposal_requests import fetch_proposal, get_refusal, post_action


def test_platform_error_fails_with_metas_user_message(applier, approved_id, graph):
    graph.add_fault(method="POST", error="budget_too_low")

    proposal = post_action(applier, approved_id, "apply").json

    assert proposal["state"] == "failed"
    assert proposal["failureCode"] == "platform_error"
    assert proposal["failureMessage"] == "Budget is too low: Your budget is below the minimum for this ad account."


def test_failed_proposal_is_not_sent_again(applier, approved_id, graph, clock):
    graph.add_fault(method="POST", error="rate_limited")
    post_action(applier, approved_id, "apply")

    clock.advance(minutes=1)
    recover_applies()
    response = post_action(applier, approved_id, "apply")

    assert get_refusal(response) == (409, "proposal_state_changed")
    assert len(graph.writes) == 1


def test_secrets_in_a_platform_error_do_not_leak(applier, approved_id, graph, caplog):
    caplog.set_level("DEBUG")
    secrets = [ACCESS_TOKEN, APP_SECRET, graph.credentials.compute_proof()]
    graph.add_fault(method="POST", error={"code": 100, "message": f"Bad request {' '.join(secrets)}"})

    response = post_action(applier, approved_id, "apply")

    assert response.json["state"] == "failed"
    assert [secret for secret in secrets if secret in response.text + caplog.text] == []


@pytest.mark.parametrize(
    ("error", "code"), [("rate_limited", "meta_rate_limited"), ("server_error", "meta_unavailable")]
)
def test_temporary_error_in_the_meta_read_keeps_the_approval(applier, approved_id, graph, error, code):
    graph.add_fault(method="GET", error=error)

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, code)
    assert graph.writes == []
    assert post_action(applier, approved_id, "apply").json["state"] == "applied"


def test_refused_meta_read_fails_without_a_write(applier, approved_id, graph):
    graph.add_fault(method="GET", error="token_expired")

    assert post_action(applier, approved_id, "apply").json["state"] == "failed"
    assert graph.writes == []


def test_disconnected_business_manager_keeps_the_approval(applier, approved_id, account, graph):
    update_row(account.business_manager, connected=False, access_token_ciphertext=None, app_secret_ciphertext=None)

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "account_disconnected")
    assert fetch_proposal(applier, approved_id)["state"] == "approved"
    assert graph.writes == []


def test_disconnect_during_the_meta_read_sends_no_write(approved_id, account, suspend_apply, graph):
    with suspend_apply(approved_id, "GET") as future:
        commit_disconnection(account.business_manager)

    assert get_refusal(future.result()) == (409, "account_disconnected")
    assert graph.writes == []


def test_timed_out_write_that_took_effect_is_applied_without_a_retry(applier, approved_id, graph, monkeypatch):
    monkeypatch.setattr(get_settings(), "meta_write_timeout_seconds", 1)
    graph.add_fault(method="POST", is_silent=True, takes_effect=True)

    assert post_action(applier, approved_id, "apply").json["state"] == "applied"
    assert len(graph.writes) == 1


def test_recovery_confirms_a_write_whose_verification_failed(applier, approved_id, campaign, graph, clock):
    graph.add_fault(method="GET", path=campaign.external_id, error="server_error", skip_count=1)
    assert post_action(applier, approved_id, "apply").json["state"] == "applying"

    clock.advance(minutes=1)
    recover_applies()

    assert fetch_proposal(applier, approved_id)["state"] == "applied"
    assert len(graph.writes) == 1


@pytest.mark.parametrize(
    "fault", [{"is_ignored": True}, {"error": "server_error"}, {"body": "<html>", "http_status": 502}]
)
def test_write_that_no_read_shows_ends_as_outcome_unknown(applier, approved_id, graph, clock, fault):
    graph.add_fault(method="POST", **fault)
    post_action(applier, approved_id, "apply")

    clock.advance(minutes=14)
    recover_applies()
    assert fetch_proposal(applier, approved_id)["state"] == "applying"

    clock.advance(minutes=2)
    recover_applies()
    assert fetch_proposal(applier, approved_id)["failureCode"] == "outcome_unknown"
    assert len(graph.writes) == 1


def test_recovery_releases_an_attempt_that_sent_nothing(applier, approved_id, suspend_apply, graph, clock):
    with suspend_apply(approved_id, "GET"):
        clock.advance(minutes=1)
        recover_applies()

    assert fetch_proposal(applier, approved_id)["state"] == "approved"
    assert graph.writes == []


def test_released_attempt_cannot_write_during_a_newer_attempt(approved_id, suspend_apply, graph, clock):
    with suspend_apply(approved_id, "GET") as stalled_apply:
        stalled_fault = graph.faults[-1]
        clock.advance(minutes=1)
        recover_applies()
        with suspend_apply(approved_id, "GET"):
            stalled_fault.release.set()

            assert get_refusal(stalled_apply.result()) == (409, "proposal_state_changed")
            assert graph.writes == []


def test_recovery_leaves_a_recent_attempt_running(approved_id, suspend_apply):
    with suspend_apply(approved_id, "GET") as pending_apply:
        recover_applies()

    assert pending_apply.result().json["state"] == "applied"
