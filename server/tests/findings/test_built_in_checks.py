from datetime import timedelta

import pytest

from tests.fakes.clock import START_TIME
from tests.support.ad_factories import create_account
from tests.support.findings import (
    BASELINE_AGES,
    RECENT_AGES,
    clear_days,
    create_running_campaign,
    fetch_finding_codes,
    fetch_findings,
    set_days,
)
from tests.support.insights import sync_accounts
from tests.support.proposal_requests import build_budget_body, post_action, submit_approved_proposal

NO_PURCHASES = {"purchases": 0, "purchase_value": 0}


def fetch_measurements(member):
    names = ("code", "firstDay", "lastDay", "value", "referenceValue")
    return [tuple(finding[name] for name in names) for finding in fetch_findings(member)]


def get_ad_set(graph, campaign):
    return graph.campaigns[campaign.external_id].ad_sets[0]


def test_steady_campaign_has_no_finding(account, campaign, member):
    sync_accounts(account)

    assert fetch_findings(member) == []


@pytest.mark.parametrize(
    ("ages", "changes", "expected"),
    [
        (RECENT_AGES, NO_PURCHASES, ("spend_without_purchases", "2027-01-09", "2027-01-11", 300, 10)),
        (RECENT_AGES, {"purchase_value": 240}, ("roas_drop", "2027-01-09", "2027-01-11", 2.4, 4)),
        (RECENT_AGES, {"purchases": 5}, ("cost_per_purchase_spike", "2027-01-09", "2027-01-11", 20, 10)),
        (
            [1],
            {"spend": 200, "purchases": 20, "purchase_value": 800},
            ("spend_spike", "2027-01-11", "2027-01-11", 200, 100),
        ),
        ([0], {"spend": 250}, ("spend_spike", "2027-01-12", "2027-01-12", 250, 100)),
    ],
)
def test_finding_states_its_numbers(graph, account, campaign, member, ages, changes, expected):
    set_days(graph, campaign, ages, **changes)

    sync_accounts(account)

    assert fetch_measurements(member) == [expected]


@pytest.mark.parametrize(
    ("ages", "changes"),
    [
        pytest.param(RECENT_AGES, {"purchase_value": 241}, id="roas_down_less_than_40_percent"),
        pytest.param(RECENT_AGES, {"purchases": 7}, id="cost_up_less_than_50_percent"),
        pytest.param([1], {"spend": 199, "purchases": 20, "purchase_value": 800}, id="spend_less_than_double"),
        pytest.param(RECENT_AGES, {"spend": 30, "clicks": 33, **NO_PURCHASES}, id="fewer_than_100_clicks"),
        pytest.param(RECENT_AGES, {"spend": 9, **NO_PURCHASES}, id="spend_below_cost_of_3_purchases"),
        pytest.param(RECENT_AGES, {"spend": 33, "purchases": 1, "purchase_value": 10}, id="spend_below_10_purchases"),
        pytest.param([0], {"spend": 90, **NO_PURCHASES}, id="no_purchase_on_partial_day"),
    ],
)
def test_change_below_threshold_or_volume_gives_no_finding(graph, account, campaign, member, ages, changes):
    set_days(graph, campaign, ages, **changes)

    sync_accounts(account)

    assert fetch_findings(member) == []


def test_roas_drop_needs_10_baseline_purchases(graph, account, campaign, member):
    set_days(graph, campaign, BASELINE_AGES, spend=10, purchases=1, purchase_value=40, impressions=100)
    set_days(graph, campaign, RECENT_AGES, purchases=1, purchase_value=40)

    sync_accounts(account)

    assert "roas_drop" not in fetch_finding_codes(member)


@pytest.mark.parametrize(("currency", "factor"), [("JPY", 150), ("BHD", 0.25)])
def test_minimum_volumes_do_not_depend_on_currency(graph, organization, member, currency, factor):
    account = create_account(graph, organization, currency=currency)
    for name, recent_spend in (("Large", 100), ("Small", 8)):
        campaign = create_running_campaign(graph, account, name)
        set_days(graph, campaign, BASELINE_AGES, spend=100 * factor)
        set_days(graph, campaign, RECENT_AGES, spend=recent_spend * factor, **NO_PURCHASES)

    sync_accounts(account)

    assert [finding["campaign"]["name"] for finding in fetch_findings(member)] == ["Large"]


@pytest.mark.parametrize(
    ("objective", "expected_codes"), [("OUTCOME_SALES", ["spend_without_purchases"]), ("OUTCOME_TRAFFIC", [])]
)
def test_campaign_without_any_purchase_is_reported_only_for_sales(graph, account, member, objective, expected_codes):
    set_days(graph, create_running_campaign(graph, account, objective=objective), range(1, 11), **NO_PURCHASES)

    sync_accounts(account)

    assert fetch_finding_codes(member) == expected_codes


def test_purchase_today_rules_out_spend_without_purchases(graph, account, campaign, member):
    set_days(graph, campaign, RECENT_AGES, **NO_PURCHASES)
    set_days(graph, campaign, [0], purchases=1)

    sync_accounts(account)

    assert fetch_finding_codes(member) == ["roas_drop"]


def test_new_campaign_has_no_spend_spike(graph, account, campaign, member):
    clear_days(graph, campaign, BASELINE_AGES)
    set_days(graph, campaign, [1], spend=500)

    sync_accounts(account)

    assert fetch_findings(member) == []


def test_applied_budget_change_explains_spend_spike(graph, account, campaign, owner):
    post_action(owner, submit_approved_proposal(owner, owner, build_budget_body(campaign, 30_000)), "apply")
    set_days(graph, campaign, [0], spend=250)

    sync_accounts(account)

    assert fetch_findings(owner) == []


def test_no_delivery_names_first_day_without_impressions(graph, account, campaign, member):
    clear_days(graph, campaign, [1, 2])

    sync_accounts(account)

    assert fetch_measurements(member) == [("no_delivery", "2027-01-10", "2027-01-12", 0, 100)]


def test_no_delivery_stays_open_after_baseline_has_passed(graph, clock, account, campaign, member):
    clear_days(graph, campaign, [1, 2])
    sync_accounts(account)

    clock.advance(days=14)
    sync_accounts(account)

    assert fetch_finding_codes(member) == ["no_delivery"]


@pytest.mark.parametrize("changes", [{"status": "PAUSED"}, {"end_time": START_TIME - timedelta(days=2)}])
def test_campaign_without_running_ad_set_is_not_expected_to_deliver(graph, account, campaign, member, changes):
    clear_days(graph, campaign, [1, 2])
    vars(get_ad_set(graph, campaign)).update(changes)

    sync_accounts(account)

    assert fetch_findings(member) == []


def test_recently_resumed_campaign_is_not_expected_to_deliver(graph, account, member):
    clear_days(graph, create_running_campaign(graph, account, updated_time=START_TIME), [1, 2])

    sync_accounts(account)

    assert fetch_findings(member) == []


def test_rejected_ads_counts_only_ads_that_would_deliver(graph, account, campaign, member):
    for name, status in (("Ad B", "ACTIVE"), ("Ad C", "ACTIVE"), ("Ad A", "PAUSED")):
        graph.add_ad(get_ad_set(graph, campaign).id, name, status=status, review_feedback={"Policy": "Not allowed."})

    sync_accounts(account)

    [finding] = fetch_findings(member)
    assert finding["code"] == "rejected_ads"
    assert finding["value"] == 2
    assert finding["adName"] == "Ad B"
    assert "Not allowed." in finding["reviewFeedback"]


def test_days_follow_account_time_zone(graph, clock, organization, member):
    account = create_account(graph, organization, timezone_name="America/Los_Angeles")
    set_days(graph, create_running_campaign(graph, account), range(4), **NO_PURCHASES)
    # 02:00 UTC on January 13 is 18:00 on January 12 in Los Angeles.
    clock.advance(hours=16)

    sync_accounts(account)

    assert fetch_measurements(member) == [("spend_without_purchases", "2027-01-09", "2027-01-11", 300, 10)]
