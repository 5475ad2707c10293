from uuid import uuid4

import pytest

from tests.support.factories import update_row
from tests.support.proposal_requests import fetch_proposal, post_action


@pytest.fixture
def failed_id(applier, approved_id, graph):
    graph.add_fault(method="POST", path="*/campaigns", error="budget_too_low")
    post_action(applier, approved_id, "apply")
    return approved_id


def test_open_plan_cannot_be_proposed_again(member, approved_id):
    assert fetch_proposal(member, approved_id)["canProposeAgain"] is False


def test_proposing_again_needs_the_propose_permission(member, failed_id):
    update_row(member.membership, perms=[])

    assert fetch_proposal(member, failed_id)["canProposeAgain"] is False


def test_failed_plan_can_be_proposed_again(approver, failed_id):
    assert fetch_proposal(approver, failed_id)["canProposeAgain"] is True


def test_colleague_proposes_a_failed_plan_again_with_its_photo(approver, body, failed_id):
    values = fetch_proposal(approver, failed_id)["plan"]["values"]

    response = approver.client.post("/proposals", json=body | {"id": str(uuid4()), "after": values})

    assert response.status_code == 201
    assert response.json["state"] == "waiting"
    assert response.json["plan"]["values"] == body["after"]
