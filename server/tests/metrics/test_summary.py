import pytest

from tests.support.ad_factories import create_account, create_campaign
from tests.support.factories import create_member, update_row
from tests.support.insights import fetch_summary, get_past_day, set_daily_insights, sync_accounts


def create_spending_account(graph, organization, spend, **graph_fields):
    account = create_account(graph, organization, **{"timezone_name": "UTC"} | graph_fields)
    set_daily_insights(graph, create_campaign(graph, account).external_id, [1], spend=spend)
    sync_accounts(account)
    return account


def test_ratios_are_computed_from_sums(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, [1], spend=10, purchase_value=100, purchases=1, impressions=100)
    set_daily_insights(graph, campaign.external_id, [2], spend=90, purchases=3, impressions=300, clicks=6)
    sync_accounts(account)
    totals = fetch_summary(member)["totals"]
    assert totals["roas"] == 1
    assert totals["costPerPurchase"] == 25
    assert totals["ctr"] == 1.5


def test_ratio_with_a_zero_denominator_is_null(account, member):
    sync_accounts(account)
    totals = fetch_summary(member)["totals"]
    assert totals["spend"] == 0
    assert totals["roas"] is None
    assert totals["costPerPurchase"] is None
    assert totals["ctr"] is None


def test_account_that_was_never_synced_has_no_totals(account, member):
    summary = fetch_summary(member)
    assert summary["totals"] is None
    assert summary["coverage"]["backfillProgress"] == 0


def test_organization_without_accounts_has_no_currency(member):
    summary = fetch_summary(member)
    assert summary["currency"] is None
    assert summary["totals"] is None
    assert summary["coverage"]["accountCount"] == 0


def test_week_is_compared_with_the_week_before(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, range(8), spend=20)
    set_daily_insights(graph, campaign.external_id, range(8, 20), spend=10)
    sync_accounts(account)
    comparison = fetch_summary(member)["comparison"]
    assert comparison["current"]["spend"] == 140
    assert comparison["previous"]["spend"] == 70


def test_today_is_not_compared_with_a_whole_day(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, [0, 1], spend=20)
    sync_accounts(account)
    assert fetch_summary(member, "today")["comparison"] is None


def test_trend_marks_today_as_partial(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, [0, 1], spend=20)
    sync_accounts(account)
    assert [point["isPartial"] for point in fetch_summary(member, "today")["trend"][-2:]] == [False, True]


def test_day_last_read_before_its_end_is_left_out_of_the_comparison(graph, clock, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, range(1, 20), spend=10)
    set_daily_insights(graph, campaign.external_id, [0], spend=4)
    sync_accounts(account)
    clock.advance(hours=14)
    summary = fetch_summary(member)
    assert summary["totals"]["spend"] == 64
    assert summary["comparison"]["current"]["spend"] == 60
    assert summary["comparison"]["previous"]["spend"] == 60


def test_today_is_missing_before_the_first_sync_after_local_midnight(graph, clock, organization, member):
    create_spending_account(graph, organization, 5, timezone_name="Asia/Tokyo")
    clock.advance(hours=5)
    summary = fetch_summary(member, "today")
    assert summary["firstDay"] == get_past_day(-1).isoformat()
    assert summary["totals"] is None


@pytest.mark.parametrize(
    ("currency", "expected_currency", "expected_spend"), [(None, "USD", 30), ("JPY", "JPY", 900), ("CHF", "USD", 30)]
)
def test_currencies_are_never_added(graph, organization, member, currency, expected_currency, expected_spend):
    for account_currency, spend in [("JPY", 900), ("USD", 10), ("USD", 20)]:
        create_spending_account(graph, organization, spend, currency=account_currency)
    summary = fetch_summary(member, currency=currency)
    assert summary["currency"] == expected_currency
    assert summary["totals"]["spend"] == expected_spend


def test_summary_follows_the_scope(graph, organization, member):
    chosen_account, _ = (create_spending_account(graph, organization, spend) for spend in (10, 20))
    update_row(member.membership, scope_account_ids=[chosen_account.id])
    assert fetch_summary(member)["totals"]["spend"] == 10


def test_summary_omits_accounts_that_the_member_may_not_access(graph, organization):
    accessible_account, _ = (create_spending_account(graph, organization, spend) for spend in (10, 20))
    summary = fetch_summary(create_member(organization, "member", account_ids=[accessible_account.id]))
    assert summary["totals"]["spend"] == 10
    assert summary["trend"][-1]["spend"] == 10


def test_unreadable_account_is_not_covered(graph, organization, account, member):
    sync_accounts(account, create_account(graph, organization, error="permission_missing"))
    coverage = fetch_summary(member)["coverage"]
    assert coverage["coveredAccountCount"] == 1
    assert coverage["accountCount"] == 2


def test_unreadable_account_is_not_backfilling(graph, organization, account, member):
    sync_accounts(account, create_account(graph, organization, error="permission_missing"))
    assert fetch_summary(member)["coverage"]["backfillProgress"] is None
