import pytest

from tests.support.concurrency import suspend_at_request
from tests.support.proposal_requests import build_budget_body, post_action, submit_approved_proposal, submit_proposal


@pytest.fixture
def waiting_id(member, campaign):
    """A waiting proposal to change the campaign's daily budget from 5000 to 7000."""
    return submit_proposal(member, build_budget_body(campaign))


@pytest.fixture
def approved_id(member, approver, campaign):
    """An approved proposal to change the campaign's daily budget from 5000 to 7000."""
    return submit_approved_proposal(member, approver, build_budget_body(campaign))


@pytest.fixture
def suspend_apply(graph, applier):
    """Start an apply in a thread and block its next Graph request of `method` for the duration of the with block."""

    def suspend_at_method(proposal_id, method):
        return suspend_at_request(graph, lambda: post_action(applier, proposal_id, "apply"), method=method)

    return suspend_at_method
