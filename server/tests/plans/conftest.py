import pytest

from countersign.proposals.plans.tasks import run_plan
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import post_action, submit_approved_proposal


@pytest.fixture
def body(graph, account, member):
    return build_plan_body(graph, account, member)


@pytest.fixture
def approved_id(member, approver, body):
    return submit_approved_proposal(member, approver, body)


@pytest.fixture
def applying_id(applier, approved_id, monkeypatch):
    """A plan whose apply was accepted and whose queue message was lost. continue_plans runs it."""
    with monkeypatch.context() as patch:
        patch.setattr(run_plan, "delay", lambda *_arguments: None)
        assert post_action(applier, approved_id, "apply").json["state"] == "applying"
    return approved_id
