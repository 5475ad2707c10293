from uuid import uuid4

import pytest

from tests.support.batch_requests import fetch_results, post_batch
from tests.support.concurrency import run_concurrently
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    get_refusal,
    set_write_stop,
    submit_proposal,
)


def test_approval_stores_a_result_for_each_item(approver, campaign, add_waiting, clock):
    valid_id, _ = add_waiting()
    expired_id, _ = add_waiting(expiresInHours=1)
    own_id = submit_proposal(approver, build_budget_body(campaign))
    clock.advance(hours=2)

    batch = post_batch(approver, "approve", [valid_id, expired_id, own_id]).json

    expected = {valid_id: "succeeded", expired_id: "proposal_expired", own_id: "self_approval_forbidden"}
    assert fetch_results(approver, batch["id"]) == expected
    assert fetch_proposal(approver, valid_id)["state"] == "approved"


def test_mixed_apply_reports_each_item(graph, applier, add_approved, clock):
    valid_id, valid_campaign = add_approved()
    expired_id, _ = add_approved(expiresInHours=1)
    changed_id, changed_campaign = add_approved()
    failing_id, failing_campaign = add_approved()
    graph.edit_object(changed_campaign.external_id, daily_budget=9000)
    graph.add_fault(method="POST", path=f"*{failing_campaign.external_id}", error="budget_too_low")
    clock.advance(hours=2)

    batch = post_batch(applier, "apply", [valid_id, expired_id, changed_id, failing_id]).json

    assert fetch_results(applier, batch["id"]) == {
        valid_id: "succeeded",
        expired_id: "proposal_expired",
        changed_id: "proposal_out_of_date",
        failing_id: "failed",
    }
    assert {write.object_id for write in graph.writes} == {valid_campaign.external_id, failing_campaign.external_id}


def test_pauses_are_applied_first(graph, applier, add_approved):
    budget_id, budget_campaign = add_approved(expiresInHours=1)
    pause_id, pause_campaign = add_approved(build_pause_body)

    post_batch(applier, "apply", [budget_id, pause_id])

    assert [write.object_id for write in graph.writes] == [pause_campaign.external_id, budget_campaign.external_id]


def test_concurrent_repeats_of_a_request_write_once(graph, applier, add_approved):
    proposal_id, batch_id = add_approved()[0], str(uuid4())

    responses = run_concurrently(*[lambda: post_batch(applier, "apply", [proposal_id], batch_id)] * 3)

    assert [response.status_code for response in responses] == [201] * 3
    assert len(graph.writes) == 1


def test_repeated_request_does_not_retry_a_refused_item(graph, applier, add_approved):
    proposal_id, campaign = add_approved()
    graph.add_fault(method="GET", path=f"*{campaign.external_id}", error="server_error")
    batch_id = post_batch(applier, "apply", [proposal_id]).json["id"]

    post_batch(applier, "apply", [proposal_id], batch_id)

    assert fetch_results(applier, batch_id) == {proposal_id: "meta_unavailable"}
    assert graph.writes == []


def test_id_of_a_different_request_is_refused(approver, add_waiting):
    batch_id = post_batch(approver, "approve", [add_waiting()[0]]).json["id"]

    assert get_refusal(post_batch(approver, "approve", [add_waiting()[0]], batch_id)) == (409, "batch_id_conflict")


@pytest.mark.parametrize("size", [0, 51])
def test_size_outside_the_limits_is_refused(approver, size):
    assert post_batch(approver, "approve", [str(uuid4()) for _ in range(size)]).status_code == 422


def test_apply_is_refused_during_a_stop(admin, add_approved):
    proposal_id, _ = add_approved()
    set_write_stop(admin)

    assert get_refusal(post_batch(admin, "apply", [proposal_id])) == (409, "writes_stopped")


def test_batch_of_another_requester_is_not_found(approver, owner, add_waiting):
    batch_id = post_batch(approver, "approve", [add_waiting()[0]]).json["id"]

    assert owner.client.get(f"/batches/{batch_id}").status_code == 404


def test_batch_of_another_requester_is_not_listed(approver, owner, add_waiting):
    post_batch(approver, "approve", [add_waiting()[0]])

    assert owner.client.get(f"/batches?orgId={owner.membership.org_id}").json["items"] == []
