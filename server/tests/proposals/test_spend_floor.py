"""Meta refuses to reduce an ad set's budget to less than 110% of today's spend."""

import pytest

from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.insights import get_past_day, sync_accounts
from tests.support.proposal_requests import build_budget_body, get_refusal, post_action, submit_approved_proposal


@pytest.fixture
def campaign(graph, account):
    return create_campaign(graph, account)


@pytest.fixture
def ad_set(graph, campaign):
    """It has spent 40.00 of its daily budget of 50.00."""
    ad_set = create_ad_set(graph, campaign, daily_budget=5000)
    graph.set_insights(ad_set.external_id, get_past_day(0), spend=40)
    return ad_set


@pytest.fixture
def approve_budget(member, approver, campaign, ad_set):
    return lambda budget_minor: submit_approved_proposal(
        member, approver, build_budget_body(campaign, budget_minor, ad_set)
    )


def test_campaign_detail_has_the_floor(member, account, campaign, ad_set):
    sync_accounts(account)

    [listed_ad_set] = member.client.get(f"/campaigns/{campaign.id}").json["adSets"]

    assert listed_ad_set["budgetLimits"]["spendFloorMinor"] == 4400


def test_cut_below_the_floor_is_not_sent(applier, approve_budget, graph):
    response = post_action(applier, approve_budget(4399), "apply")

    assert get_refusal(response) == (409, "budget_below_spend")
    assert response.json["details"] == {"minMinor": 4400}
    assert graph.writes == []


def test_cut_to_the_floor_is_applied(applier, approve_budget):
    assert post_action(applier, approve_budget(4400), "apply").json["state"] == "applied"


def test_increase_has_no_floor(applier, ad_set, approve_budget, graph):
    graph.set_insights(ad_set.external_id, get_past_day(0), spend=80)

    assert post_action(applier, approve_budget(5100), "apply").json["state"] == "applied"


def test_refused_cut_is_applied_on_the_next_day(applier, approve_budget, clock):
    proposal_id = approve_budget(1000)
    post_action(applier, proposal_id, "apply")
    clock.advance(hours=23)

    assert post_action(applier, proposal_id, "apply").json["state"] == "applied"


def test_stored_spend_is_used_when_insights_fail(applier, account, approve_budget, graph):
    sync_accounts(account)
    graph.add_fault(path="*/insights", error="server_error")

    assert get_refusal(post_action(applier, approve_budget(1000), "apply")) == (409, "budget_below_spend")


def test_failing_insights_do_not_block_a_cut(applier, approve_budget, graph):
    graph.add_fault(path="*/insights", error="server_error")

    assert post_action(applier, approve_budget(4500), "apply").json["state"] == "applied"
