import pytest

from countersign.metrics.periods import DayRange
from tests.support.ad_factories import create_account
from tests.support.insights import (
    TODAY,
    fetch_campaigns,
    fetch_json,
    fetch_summary,
    get_past_day,
    list_requested_days,
    record_next_sync,
    set_daily_insights,
    sync_accounts,
)


def test_first_sync_reads_each_of_90_days_once(graph, account):
    sync_accounts(account)
    assert list_requested_days(graph) == DayRange(get_past_day(89), TODAY).list_days()


def test_first_sync_reads_ad_spend_only_for_the_longest_period(graph, account):
    sync_accounts(account)
    assert list_requested_days(graph, "ad") == DayRange(get_past_day(30), TODAY).list_days()


def test_routine_sync_reads_from_3_days_ago(graph, clock, account):
    sync_accounts(account)
    record_next_sync(graph, clock, account, minutes=15)
    assert list_requested_days(graph) == DayRange(get_past_day(3), TODAY).list_days()


def test_first_sync_after_midnight_reads_the_restatement_window(graph, clock, account):
    sync_accounts(account)
    record_next_sync(graph, clock, account, hours=14)
    assert list_requested_days(graph) == DayRange(get_past_day(28), get_past_day(-1)).list_days()


def test_sync_after_an_outage_reads_the_days_that_could_be_restated_at_its_start(graph, clock, account):
    sync_accounts(account)
    record_next_sync(graph, clock, account, days=40)
    assert list_requested_days(graph) == DayRange(get_past_day(28), get_past_day(-40)).list_days()


def test_routine_sync_reads_ad_rows_from_yesterday(graph, clock, account):
    sync_accounts(account)
    record_next_sync(graph, clock, account, minutes=15)
    assert list_requested_days(graph, "ad") == [get_past_day(1), TODAY]


def test_totals_of_each_window_are_read_before_its_ad_rows(graph, account):
    sync_accounts(account)
    levels = [request.parameters["level"] for request in graph.requests if "level" in request.parameters]
    assert levels == ["adset", "ad"] + ["adset"] * 11 + ["ad"] * 3


def test_routine_sync_reads_500_ads_in_100_campaigns_with_at_most_12_requests(graph, clock, account, member):
    ad_ids = []
    for _ in range(100):
        ad_set = graph.add_ad_set(graph.add_campaign(account.external_id).id)
        ad_ids += [graph.add_ad(ad_set.id).id for _ in range(5)]
    sync_accounts(account)
    for ad_id in ad_ids:
        set_daily_insights(graph, ad_id, range(4), spend=1)
    record_next_sync(graph, clock, account, minutes=15)
    assert len(graph.requests) <= 12
    assert fetch_summary(member, "today")["totals"]["spend"] == 500


def test_purchase_reported_under_several_action_types_counts_once(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, [1], spend=10, purchases=2, purchase_value=50)
    sync_accounts(account)
    totals = fetch_summary(member)["totals"]
    assert totals["purchases"] == 2
    assert totals["purchaseValue"] == 50


def test_each_day_holds_only_its_own_spend(graph, account, campaign, member):
    for age in range(31):
        set_daily_insights(graph, campaign.external_id, [age], spend=age + 1)
    sync_accounts(account)
    assert [point["spend"] for point in fetch_summary(member, "30d")["trend"]] == list(range(31, 1, -1))


def test_totals_include_a_campaign_deleted_before_the_first_sync(graph, account, member):
    set_daily_insights(graph, graph.add_campaign(account.external_id, "Gone", status="DELETED").id, [2], spend=40)
    sync_accounts(account)
    [item] = fetch_campaigns(member, status="DELETED")["items"]
    assert item["name"] == "Gone"
    assert item["metrics"]["spend"] == 40
    assert fetch_summary(member)["totals"]["spend"] == 40


def test_campaign_deleted_between_syncs_keeps_its_spend(graph, clock, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, [1], spend=40)
    sync_accounts(account)
    graph.edit_object(campaign.external_id, status="DELETED")
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_campaigns(member)["items"] == []
    assert fetch_summary(member)["totals"]["spend"] == 40


def test_refused_page_is_reread_smaller_without_lost_or_repeated_rows(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, range(31), spend=1)
    graph.max_page_size = 5
    graph.add_fault(path="*/insights", error="too_much_data", skip_count=1, count=2)
    sync_accounts(account)
    assert [point["spend"] for point in fetch_summary(member, "30d")["trend"]] == [1] * 30


def test_refused_date_range_is_split(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, range(31), spend=1)
    graph.max_insight_days = 3
    sync_accounts(account)
    assert fetch_summary(member, "30d")["totals"]["spend"] == 30


def test_failure_on_a_later_page_keeps_the_stored_figures(graph, clock, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, range(4), spend=10)
    sync_accounts(account)
    set_daily_insights(graph, campaign.external_id, range(4), spend=99)
    graph.max_page_size = 2
    graph.add_fault(path="*/insights", error="server_error", skip_count=1)
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_summary(member)["totals"]["spend"] == 30


def test_row_that_meta_withdraws_is_removed(graph, clock, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, [1, 2], spend=10)
    sync_accounts(account)
    set_daily_insights(graph, campaign.external_id, [1], spend=0)
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_summary(member)["totals"]["spend"] == 10


@pytest.fixture
def stopped_backfill(graph, account):
    graph.add_fault(path="*/insights", error="rate_limited", skip_count=1)
    sync_accounts(account)


@pytest.mark.usefixtures("campaign", "stopped_backfill")
def test_stopped_backfill_reports_its_progress(member):
    assert round(fetch_summary(member, "30d")["coverage"]["backfillProgress"] * 90) == 8


@pytest.mark.usefixtures("campaign", "stopped_backfill")
def test_stopped_backfill_reports_unread_days_as_missing(member):
    assert [point["spend"] for point in fetch_summary(member, "30d")["trend"]] == [None] * 23 + [0] * 7


@pytest.mark.usefixtures("stopped_backfill")
def test_stopped_backfill_resumes_without_rereading_old_days(graph, clock, account, member):
    record_next_sync(graph, clock, account, minutes=15)
    assert get_past_day(5) not in list_requested_days(graph)
    assert fetch_summary(member)["coverage"]["backfillProgress"] is None


def test_failing_account_does_not_stop_another(graph, organization, account, campaign, member):
    failing_account = create_account(graph, organization, "Failing")
    graph.add_fault(path=f"*{failing_account.external_id}/insights", error="server_error", count=None)
    set_daily_insights(graph, campaign.external_id, [1], spend=10)
    sync_accounts(failing_account, account)
    summary = fetch_summary(member)
    assert summary["totals"]["spend"] == 10
    assert summary["coverage"]["coveredAccountCount"] == 1


def test_ad_spend_is_summed_over_the_period(graph, account, campaign, member):
    ad = graph.add_ad(graph.add_ad_set(campaign.external_id).id)
    set_daily_insights(graph, ad.id, range(10), spend="1.10")
    sync_accounts(account)
    [cached_ad] = fetch_json(member, f"/campaigns/{campaign.id}")["ads"]
    assert fetch_json(member, f"/campaigns/{campaign.id}/metrics")["spendByAdId"] == {cached_ad["id"]: 7.7}
