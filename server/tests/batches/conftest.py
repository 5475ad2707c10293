import pytest

from tests.support.ad_factories import create_campaign
from tests.support.proposal_requests import build_budget_body, post_action, submit_proposal


@pytest.fixture
def add_waiting(graph, account, member):
    """Propose a change to a new campaign with a daily budget of 5000. Return the proposal's id and the campaign."""

    def add_waiting_proposal(build_body=build_budget_body, account=account, **overrides):
        campaign = create_campaign(graph, account, daily_budget=5000)
        return submit_proposal(member, build_body(campaign, **overrides)), campaign

    return add_waiting_proposal


@pytest.fixture
def add_approved(add_waiting, approver):
    def add_approved_proposal(*arguments, **options):
        proposal_id, campaign = add_waiting(*arguments, **options)
        post_action(approver, proposal_id, "approve")
        return proposal_id, campaign

    return add_approved_proposal
