"""Every change type on every kind of target, through each feature that asks its definition."""

from dataclasses import asdict

import pytest

from countersign.proposals.targets import get_target_ids
from tests.fakes.assistant_model import build_call
from tests.support.assistant_requests import ask_with_calls
from tests.support.change_cases import CHANGE_CASES, build_change_body, create_target, parametrize_changes
from tests.support.console import get_text, sign_in
from tests.support.proposal_requests import post_action, submit_approved_proposal

pytestmark = parametrize_changes


@pytest.fixture
def case(change_type):
    return CHANGE_CASES[change_type]


@pytest.fixture
def target(graph, account, change_type, target_kind):
    return create_target(graph, account, change_type, target_kind)


@pytest.fixture
def approved_id(member, approver, change_type, target):
    return submit_approved_proposal(member, approver, build_change_body(change_type, target))


def test_apply_writes_only_the_approved_values_to_the_target(graph, applier, approved_id, case, target):
    response = post_action(applier, approved_id, "apply")

    assert response.json["state"] == "applied"
    assert [(write.path, write.parameters) for write in graph.writes] == [(target.external_id, case.write_parameters)]


def test_edit_of_the_target_in_meta_prevents_the_write(graph, applier, approved_id, target):
    graph.edit_object(target.external_id, daily_budget=9000)

    assert post_action(applier, approved_id, "apply").json["code"] == "proposal_out_of_date"
    assert graph.writes == []


def test_applied_change_offers_its_revert(member, applier, approved_id, case):
    post_action(applier, approved_id, "apply")

    revert = member.client.get(f"/proposals/{approved_id}/related-changes").json["revert"]

    assert revert["suggestedChange"]["type"] == case.revert_type


def test_batch_summary_counts_the_change_in_daily_spend(applier, approved_id, case):
    body = {"orgId": str(applier.membership.org_id), "action": "apply", "proposalIds": [approved_id]}

    [budget_change] = applier.client.post("/batches/summary", json=body).json["budgetChanges"]

    assert budget_change["netMinor"] == case.net_minor


def test_audit_log_describes_the_change(owner, approved_id, case):
    assert f"proposed {case.audit_text}" in get_text(sign_in(owner).get("/audit-log"))


def test_assistant_drafts_the_change(member, case, target):
    call = build_call(case.tool_name, **asdict(get_target_ids(target)), **case.tool_arguments, reason="Results changed")

    [draft] = ask_with_calls(member, call)["drafts"]

    assert draft["before"] == case.before
    assert draft["after"] == case.after
