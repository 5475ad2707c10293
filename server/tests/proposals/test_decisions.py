import pytest

from countersign.proposals.tasks import expire_proposals
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_member
from tests.support.proposal_requests import build_pause_body, fetch_proposal, get_refusal, post_action, submit_proposal


def test_approval_records_the_approver_without_a_write(approver, waiting_id, graph):
    proposal = post_action(approver, waiting_id, "approve").json

    assert proposal["state"] == "approved"
    assert proposal["decidedBy"]["id"] == str(approver.user.id)
    assert graph.writes == []


@pytest.mark.parametrize("role", ["approver", "admin"])
def test_proposer_may_not_approve_their_own_proposal(organization, campaign, role):
    proposer = create_member(organization, role)
    proposal_id = submit_proposal(proposer, build_pause_body(campaign))

    assert "approve" not in fetch_proposal(proposer, proposal_id)["allowedActions"]
    assert get_refusal(post_action(proposer, proposal_id, "approve")) == (403, "self_approval_forbidden")


def test_owner_self_approval_is_labelled(owner, campaign):
    proposal_id = submit_proposal(owner, build_pause_body(campaign))

    assert post_action(owner, proposal_id, "approve").json["isSelfApproved"] is True


def test_rejection_stores_the_note(approver, waiting_id):
    proposal = approver.client.post(f"/proposals/{waiting_id}/reject", json={"note": " Too early "}).json

    assert proposal["state"] == "rejected"
    assert proposal["decisionNote"] == "Too early"


def test_rejection_needs_a_note(approver, waiting_id):
    assert approver.client.post(f"/proposals/{waiting_id}/reject", json={"note": ""}).status_code == 422


def test_rejected_approval_cannot_be_applied(approver, applier, approved_id, graph):
    post_action(approver, approved_id, "reject")

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "proposal_state_changed")
    assert graph.writes == []


def test_proposer_can_withdraw_an_approved_proposal(member, approved_id):
    assert post_action(member, approved_id, "withdraw").json["state"] == "withdrawn"


def test_only_the_proposer_can_withdraw(owner, waiting_id):
    assert post_action(owner, waiting_id, "withdraw").status_code == 403


def test_concurrent_approvals_record_one_decision(approver, waiting_id):
    responses = run_concurrently(*[lambda: post_action(approver, waiting_id, "approve")] * 5)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


def test_expired_proposal_cannot_be_approved(approver, waiting_id, clock):
    clock.advance(hours=24)

    assert get_refusal(post_action(approver, waiting_id, "approve")) == (409, "proposal_expired")


def test_read_expires_a_due_proposal(member, waiting_id, clock):
    clock.advance(hours=24)

    assert fetch_proposal(member, waiting_id)["state"] == "expired"


def test_periodic_task_expires_a_due_proposal(member, waiting_id, clock):
    clock.advance(hours=24)
    expire_proposals()
    clock.reset()

    assert fetch_proposal(member, waiting_id)["state"] == "expired"


@pytest.mark.parametrize(
    ("role", "waiting_actions", "approved_actions"),
    [
        ("member", [], []),
        ("approver", ["approve", "reject"], ["reject"]),
        ("applier", [], ["apply"]),
        ("admin", ["approve", "reject"], ["reject", "apply"]),
        ("owner", ["approve", "reject"], ["reject", "apply"]),
    ],
)
def test_allowed_actions_follow_the_role(
    organization, waiting_id, approved_id, role, waiting_actions, approved_actions
):
    viewer = create_member(organization, role)

    assert fetch_proposal(viewer, waiting_id)["allowedActions"] == waiting_actions
    assert fetch_proposal(viewer, approved_id)["allowedActions"] == approved_actions
