from tests.support.batch_requests import build_selection_body, fetch_results, post_batch
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import submit_approved_proposal, submit_proposal


def test_plan_is_not_approved_in_a_batch(graph, account, member, approver):
    plan_id = submit_proposal(member, build_plan_body(graph, account, member))

    batch_id = post_batch(approver, "approve", [plan_id]).json["id"]

    assert fetch_results(approver, batch_id) == {plan_id: "plan_needs_review"}


def test_approved_plan_is_applied_in_a_batch(graph, account, member, approver, applier):
    plan_id = submit_approved_proposal(member, approver, build_plan_body(graph, account, member))

    batch_id = post_batch(applier, "apply", [plan_id]).json["id"]

    assert fetch_results(applier, batch_id) == {plan_id: "succeeded"}


def test_plan_adds_no_daily_budget(graph, account, member, approver, applier):
    plan_id = submit_approved_proposal(member, approver, build_plan_body(graph, account, member))

    body = build_selection_body(applier.membership.org_id, "apply", [plan_id])
    summary = applier.client.post("/batches/summary", json=body).json

    assert summary["planCount"] == 1
    assert summary["budgetChanges"] == []
