import pytest

from tests.support.ad_factories import create_account, create_ad_set, create_campaign
from tests.support.batch_requests import build_selection_body
from tests.support.proposal_requests import build_budget_body, build_pause_body, build_resume_body, submit_proposal


@pytest.fixture
def summarize_proposals(member, approver):
    """Submit each proposal body, and return the summary of their approval."""

    def fetch_summary(*bodies):
        proposal_ids = [submit_proposal(member, body) for body in bodies]
        body = build_selection_body(approver.membership.org_id, "approve", proposal_ids)
        return approver.client.post("/batches/summary", json=body).json

    return fetch_summary


def get_net_changes(summary):
    return {change["currency"]: change["netMinor"] for change in summary["budgetChanges"]}


def test_net_change_is_summed_per_currency(graph, organization, account, campaign, summarize_proposals):
    paused_campaign = create_campaign(graph, account, daily_budget=3000, status="PAUSED")
    euro_campaign = create_campaign(graph, create_account(graph, organization, currency="EUR"), daily_budget=4000)

    summary = summarize_proposals(
        build_budget_body(campaign, 7000), build_resume_body(paused_campaign), build_pause_body(euro_campaign)
    )

    assert get_net_changes(summary) == {"EUR": -4000, "USD": 5000}


def test_budget_of_a_paused_campaign_adds_nothing(graph, account, summarize_proposals):
    campaign = create_campaign(graph, account, daily_budget=3000, status="PAUSED")

    assert get_net_changes(summarize_proposals(build_budget_body(campaign))) == {"USD": 0}


def test_campaign_pause_counts_only_active_ad_sets(graph, account, summarize_proposals):
    campaign = create_campaign(graph, account, daily_budget=None)
    create_ad_set(graph, campaign, daily_budget=2000)
    create_ad_set(graph, campaign, daily_budget=9000, status="PAUSED")

    assert get_net_changes(summarize_proposals(build_pause_body(campaign))) == {"USD": -2000}


def test_ad_set_pause_keeps_the_campaign_budget(graph, campaign, summarize_proposals):
    ad_set, _ = create_ad_set(graph, campaign), create_ad_set(graph, campaign)

    assert get_net_changes(summarize_proposals(build_pause_body(campaign, ad_set=ad_set))) == {"USD": 0}


def test_lifetime_budget_is_counted_separately(graph, account, summarize_proposals):
    campaign = create_campaign(graph, account, daily_budget=None, lifetime_budget=90000)

    [change] = summarize_proposals(build_pause_body(campaign))["budgetChanges"]

    assert change["netMinor"] == 0
    assert change["lifetimeBudgetCount"] == 1


def test_later_change_to_the_same_campaign_is_a_conflict(campaign, summarize_proposals):
    summary = summarize_proposals(build_budget_body(campaign), build_pause_body(campaign))

    issues = [(item["proposal"]["type"], item["issue"]) for item in summary["items"]]
    assert issues == [("pause", None), ("set_daily_budget", "conflict")]
    assert get_net_changes(summary) == {"USD": -5000}


def test_changes_to_two_ad_sets_do_not_conflict(graph, account, summarize_proposals):
    campaign = create_campaign(graph, account, daily_budget=None)
    ad_sets = [create_ad_set(graph, campaign, daily_budget=2000) for _ in range(2)]

    summary = summarize_proposals(*(build_budget_body(campaign, 2500, ad_set) for ad_set in ad_sets))

    assert [item["issue"] for item in summary["items"]] == [None, None]
    assert get_net_changes(summary) == {"USD": 1000}


def test_expired_proposal_is_excluded_as_unavailable(approver, add_waiting, clock):
    proposal_id, _ = add_waiting(expiresInHours=1)
    clock.advance(hours=2)

    body = build_selection_body(approver.membership.org_id, "approve", [proposal_id])
    summary = approver.client.post("/batches/summary", json=body).json

    assert summary["items"][0]["issue"] == "unavailable"
    assert summary["budgetChanges"] == []
