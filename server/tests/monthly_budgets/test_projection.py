"""Expected figures are literals, with their arithmetic in comments.

The clock is at 12:00 UTC on January 12, so 19.5 days of the month remain in a UTC account.
"""

from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from countersign.findings.budget_overruns import commit_monthly_budget
from tests.support.ad_factories import create_account, create_ad_set, create_campaign
from tests.support.findings import fetch_finding_codes, fetch_findings
from tests.support.insights import fetch_json
from tests.support.oversight import apply_change
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    submit_approved_proposal,
    submit_proposal,
)
from tests.support.syncs import run_due_sync


@pytest.fixture
def account(graph, clock, organization):
    clock.now = datetime(2027, 1, 12, 12, tzinfo=UTC)
    return create_account(graph, organization, timezone_name="UTC")


def sync_with_budget(owner, account, amount=2000):
    run_due_sync(account)
    commit_monthly_budget(owner.membership, account.id, Decimal(amount))


def fetch_figures(member):
    [budget] = fetch_json(member, "/monthly-budgets", orgId=member.membership.org_id)["items"]
    return budget["spend"], budget["projectedSpend"]


def fetch_projections(member, *proposal_ids):
    query = {"orgId": member.membership.org_id, "proposalIds": ",".join(proposal_ids)}
    return [get_projection_figures(item) for item in fetch_json(member, "/budget-projections", **query)["items"]]


def get_projection_figures(item):
    return item["before"], item["after"], item["approvedCount"], item["isOverrun"]


def test_daily_budget_runs_until_the_end_of_the_month(graph, account, campaign, owner):
    for day, spend in ((date(2026, 12, 31), 999), (date(2027, 1, 1), 300), (date(2027, 1, 12), 20)):
        graph.set_insights(campaign.external_id, day, spend=spend)

    sync_with_budget(owner, account)

    # 320 + 50 * 19.5
    assert fetch_figures(owner) == (320, 1295)


def test_only_running_ad_sets_count_until_their_end_dates(graph, account, owner):
    campaign = create_campaign(graph, account, daily_budget=None)
    create_ad_set(graph, campaign, daily_budget=1000)
    create_ad_set(graph, campaign, daily_budget=2000, end_time=datetime(2027, 1, 15, tzinfo=UTC))
    create_ad_set(graph, campaign, daily_budget=4000, end_time=datetime(2027, 1, 10, tzinfo=UTC))
    create_ad_set(graph, campaign, daily_budget=8000, status="PAUSED")

    sync_with_budget(owner, account)

    # 10 * 19.5 + 20 * 2.5
    assert fetch_figures(owner) == (0, 245)


def test_scheduled_budget_counts_from_its_start(graph, account, campaign, owner):
    create_ad_set(graph, campaign, start_time=datetime(2027, 1, 22, tzinfo=UTC))

    sync_with_budget(owner, account)

    # 50 * 10
    assert fetch_figures(owner) == (0, 500)


@pytest.mark.parametrize(
    ("ad_fields", "expected_spend"),
    [
        ({"status": "PAUSED"}, 0),
        ({"review_feedback": {"Policy": "Not allowed."}}, 0),
        # 50 * 19.5
        ({"active_status": "PENDING_REVIEW"}, 975),
        ({"active_status": "THROTTLED"}, 975),
    ],
)
def test_budget_counts_unless_its_ads_are_known_not_to_spend(
    graph, account, campaign, owner, ad_fields, expected_spend
):
    graph.add_ad(graph.add_ad_set(campaign.external_id).id, **ad_fields)

    sync_with_budget(owner, account)

    assert fetch_figures(owner) == (0, expected_spend)


def test_account_at_its_spend_cap_spends_no_more(graph, account, campaign, owner):
    vars(graph.accounts[account.external_id]).update(spend_cap=9000, amount_spent=9000)

    sync_with_budget(owner, account)

    assert fetch_figures(owner) == (0, 0)


def test_campaign_budget_ends_with_its_last_ad_set(graph, account, campaign, owner):
    for day in (14, 20):
        create_ad_set(graph, campaign, end_time=datetime(2027, 1, day, tzinfo=UTC))

    sync_with_budget(owner, account)

    # 50 * 7.5
    assert fetch_figures(owner) == (0, 375)


@pytest.mark.parametrize(
    ("stop_time", "expected_spend"),
    [
        # 100 + all of the unspent 1000 - 120 - 100 = 780
        (datetime(2027, 1, 20, tzinfo=UTC), 880),
        # 100 + 780 * 19.5 / 39
        (datetime(2027, 2, 20, 12, tzinfo=UTC), 490),
    ],
)
def test_unspent_lifetime_budget_is_spread_until_its_end(graph, account, owner, stop_time, expected_spend):
    campaign = create_campaign(graph, account, daily_budget=None, lifetime_budget=100_000, stop_time=stop_time)
    graph.set_insights(campaign.external_id, date(2026, 12, 30), spend=120)
    graph.set_insights(campaign.external_id, date(2027, 1, 5), spend=100)

    sync_with_budget(owner, account)

    assert fetch_figures(owner) == (100, expected_spend)


@pytest.mark.parametrize(
    ("timezone_name", "now", "expected_figures"),
    [
        # 18:00 on January 31: 70 + 48 * 0.25
        ("America/Los_Angeles", datetime(2027, 2, 1, 2, tzinfo=UTC), (70, 82)),
        # 06:00 on February 1: 5 + 48 * 27.75
        ("Asia/Tokyo", datetime(2027, 1, 31, 21, tzinfo=UTC), (5, 1337)),
        # 12:00 on March 1. March 14 has 23 hours and one daily budget: 48 * 30.5
        ("America/New_York", datetime(2027, 3, 1, 17, tzinfo=UTC), (0, 1464)),
        # 12:00 on February 28 of a leap year: 48 * 1.5
        ("UTC", datetime(2028, 2, 28, 12, tzinfo=UTC), (0, 72)),
    ],
)
def test_month_follows_the_account_time_zone(graph, clock, organization, request, timezone_name, now, expected_figures):
    clock.now = now
    owner, account = request.getfixturevalue("owner"), create_account(graph, organization, timezone_name=timezone_name)
    campaign = create_campaign(graph, account, daily_budget=4800)
    graph.set_insights(campaign.external_id, date(2027, 1, 31), spend=70)
    graph.set_insights(campaign.external_id, date(2027, 2, 1), spend=5)

    sync_with_budget(owner, account)

    assert fetch_figures(owner) == expected_figures


def test_new_month_starts_without_a_sync(graph, clock, account, campaign, owner):
    graph.set_insights(campaign.external_id, date(2027, 1, 5), spend=300)
    sync_with_budget(owner, account)

    clock.now = datetime(2027, 2, 1, 0, 5, tzinfo=UTC)

    # 50 * 28
    assert fetch_figures(owner) == (0, 1400)


def test_account_without_an_import_has_no_projection(account, campaign, owner):
    commit_monthly_budget(owner.membership, account.id, Decimal(1))

    assert fetch_figures(owner) == (None, None)


def test_apply_changes_the_projection_without_a_sync(account, campaign, owner):
    sync_with_budget(owner, account)

    apply_change(owner, build_budget_body(campaign, 8000))

    # 80 * 19.5
    assert fetch_figures(owner) == (0, 1560)


def test_draft_counts_only_approved_proposals(graph, account, campaign, owner):
    second, third = (create_campaign(graph, account, name, daily_budget=1000) for name in ("Second", "Third"))
    sync_with_budget(owner, account)
    submit_approved_proposal(owner, owner, build_budget_body(second, 3000))
    submit_proposal(owner, build_pause_body(third))

    [item] = fetch_json(owner, f"/campaigns/{campaign.id}/budget-projection", dailyBudgetMinor=7000)["items"]

    # (50 + 30 + 10) * 19.5, then (70 + 30 + 10) * 19.5
    assert get_projection_figures(item) == (1755, 2145, 1, True)


def test_resume_adds_the_budget_of_a_paused_campaign(graph, account, owner):
    campaign = create_campaign(graph, account, daily_budget=2000, status="PAUSED")
    sync_with_budget(owner, account)

    [item] = fetch_json(owner, f"/campaigns/{campaign.id}/budget-projection", status="ACTIVE")["items"]

    # 20 * 19.5
    assert get_projection_figures(item) == (0, 390, 0, False)


def test_batch_counts_its_own_approved_proposals_only_after(graph, account, campaign, owner):
    second = create_campaign(graph, account, "Second", daily_budget=1000)
    sync_with_budget(owner, account)
    bodies = (build_budget_body(campaign, 7000), build_pause_body(second))

    proposal_ids = [submit_approved_proposal(owner, owner, body) for body in bodies]

    # (50 + 10) * 19.5, then 70 * 19.5
    assert fetch_projections(owner, *proposal_ids) == [(1170, 1365, 0, False)]


def test_account_without_a_budget_has_no_change_projection(campaign, owner):
    assert fetch_projections(owner, submit_proposal(owner, build_pause_body(campaign))) == []


def test_overrun_is_a_finding(account, campaign, owner):
    sync_with_budget(owner, account, 900)

    [finding] = fetch_findings(owner)
    assert finding["code"] == "budget_overrun"
    assert finding["value"] == 975
    assert finding["referenceValue"] == 900


def test_overrun_finding_stays_after_a_sync(account, campaign, owner):
    sync_with_budget(owner, account, 900)
    [finding] = fetch_findings(owner)

    run_due_sync(account)

    assert [row["firedAt"] for row in fetch_findings(owner)] == [finding["firedAt"]]


@pytest.mark.parametrize("amount", [Decimal(975), None])
def test_overrun_finding_clears_with_a_sufficient_or_removed_budget(account, campaign, owner, amount):
    sync_with_budget(owner, account, 900)

    commit_monthly_budget(owner.membership, account.id, amount)

    assert fetch_finding_codes(owner) == []
