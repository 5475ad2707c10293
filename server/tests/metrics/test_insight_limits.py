"""Totals arrive whatever size of request Meta refuses. Covers entries 17, 18, 19 and 22 of the bug log."""

from datetime import timedelta

import pytest

from countersign.core.runtime import get_settings
from tests.support.factories import reload_row
from tests.support.findings import create_running_campaign, fetch_finding_codes
from tests.support.insights import (
    fetch_json,
    fetch_summary,
    get_past_day,
    list_insight_requests,
    record_next_sync,
    run_scheduled_syncs,
    set_daily_insights,
    sync_accounts,
)

SIZE_ERRORS = ["unknown_error", "request_timeout", "service_timeout", "too_much_data", "too_many_rows"]
WEEK_SPEND = 70


@pytest.fixture
def ad(graph, campaign):
    ad = graph.add_ad(graph.add_ad_set(campaign.external_id).id)
    set_daily_insights(graph, ad.id, range(8), spend=10, purchases=1)
    return ad


@pytest.fixture
def refused_synchronous_reads(graph, ad):
    graph.add_fault(method="GET", path="act_*/insights", error="too_much_data", count=None)


def fetch_report(member, campaign, period="7d"):
    return fetch_json(member, f"/campaigns/{campaign.id}/metrics", period=period)


def count_started_reports(graph):
    return sum(request.method == "POST" for request in graph.requests)


@pytest.mark.parametrize("error", ["unknown_error", "server_error", "permission_missing", {"code": 100}], ids=str)
@pytest.mark.usefixtures("ad")
def test_failing_ad_rows_leave_the_totals_complete(graph, account, member, error):
    graph.add_fault(parameters={"level": "ad"}, error=error, count=None)
    sync_accounts(account)
    assert fetch_summary(member)["totals"]["spend"] == WEEK_SPEND


@pytest.mark.parametrize("error", ["unknown_error", "permission_missing"])
def test_failing_ad_rows_do_not_fail_the_sync(graph, account, error):
    graph.add_fault(parameters={"level": "ad"}, error=error, count=None)
    sync_accounts(account)
    assert reload_row(account).last_synced_at is not None


@pytest.mark.usefixtures("ad")
def test_ad_figures_that_were_never_read_are_missing(graph, account, campaign, member):
    graph.add_fault(parameters={"level": "ad"}, error="unknown_error", count=None)
    sync_accounts(account)
    assert fetch_report(member, campaign)["adFigures"] == {"state": "missing", "readAt": None}


@pytest.mark.parametrize(("period", "expected_state"), [("today", "old"), ("7d", "current")])
@pytest.mark.usefixtures("ad")
def test_failed_refresh_makes_only_running_days_of_ad_figures_old(
    graph, clock, account, campaign, member, period, expected_state
):
    sync_accounts(account)
    graph.add_fault(parameters={"level": "ad"}, error="server_error", count=None)
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_report(member, campaign, period)["adFigures"]["state"] == expected_state


@pytest.mark.usefixtures("ad")
def test_ad_figures_that_lack_a_day_of_the_period_are_partial(graph, account, campaign, member):
    graph.add_fault(parameters={"level": "ad"}, error="server_error", skip_count=1, count=None)
    sync_accounts(account)
    assert fetch_report(member, campaign, "30d")["adFigures"]["state"] == "partial"


@pytest.mark.usefixtures("ad")
def test_ad_figures_return_when_meta_answers_again(graph, clock, account, campaign, member):
    graph.add_fault(parameters={"level": "ad"}, error="unknown_error", count=None)
    sync_accounts(account)
    graph.clear_faults()
    record_next_sync(graph, clock, account, hours=1)
    assert [*fetch_report(member, campaign)["spendByAdId"].values()] == [WEEK_SPEND]


@pytest.mark.parametrize("error", SIZE_ERRORS)
@pytest.mark.usefixtures("ad")
def test_refused_range_is_read_in_single_days(graph, account, member, error):
    graph.max_synchronous_insight_days, graph.insight_timeout_error = 1, error
    sync_accounts(account)
    assert fetch_summary(member)["totals"]["spend"] == WEEK_SPEND


@pytest.mark.usefixtures("ad")
def test_range_that_gets_no_response_is_split(graph, account, member, monkeypatch):
    monkeypatch.setattr(get_settings(), "meta_sync_timeout_seconds", 1)
    whole_week = f'{{"since":"{get_past_day(7)}","until":"{get_past_day(0)}"}}'
    fault = graph.add_fault(parameters={"level": "adset", "time_range": whole_week}, is_silent=True, count=None)
    sync_accounts(account)
    assert fault.reached.is_set()
    assert fetch_summary(member)["totals"]["spend"] == WEEK_SPEND


@pytest.mark.parametrize(("limit_name", "limit"), [("max_page_size", 125), ("max_synchronous_insight_days", 3)])
@pytest.mark.usefixtures("ad")
def test_later_sync_repeats_no_refused_request(graph, clock, account, limit_name, limit):
    setattr(graph, limit_name, limit)
    sync_accounts(account)
    record_next_sync(graph, clock, account, minutes=15)
    assert {"error" in request.response for request in list_insight_requests(graph)} == {False}


def test_reduced_limits_are_lifted_after_a_week(graph, clock, account):
    graph.add_fault(path="*/insights", error="request_timeout")
    sync_accounts(account)
    record_next_sync(graph, clock, account, days=7)
    assert list_insight_requests(graph)[0].parameters["limit"] == "500"


@pytest.mark.parametrize("error", SIZE_ERRORS)
@pytest.mark.usefixtures("ad")
def test_account_too_large_for_synchronous_reads_gets_totals_from_a_report(graph, clock, account, member, error):
    graph.add_fault(method="GET", path="act_*/insights", error=error, count=None)
    sync_accounts(account)
    run_scheduled_syncs(clock, account, minute_count=1)
    assert fetch_summary(member)["totals"]["spend"] == WEEK_SPEND


@pytest.mark.usefixtures("refused_synchronous_reads")
def test_import_by_reports_completes(clock, account, campaign, member):
    sync_accounts(account)
    run_scheduled_syncs(clock, account, minute_count=20)
    assert reload_row(account).last_synced_at is not None
    assert fetch_summary(member)["coverage"]["backfillProgress"] is None
    assert fetch_report(member, campaign, "30d")["adFigures"]["state"] == "current"


@pytest.mark.usefixtures("refused_synchronous_reads")
def test_running_report_is_polled_once_per_sync(graph, clock, account):
    graph.report_duration = timedelta(minutes=30)
    sync_accounts(account)
    [report_run_id] = graph.report_runs
    run_scheduled_syncs(clock, account, minute_count=3)
    assert sum(request.object_id == report_run_id for request in graph.requests) == 3
    assert count_started_reports(graph) == 1


@pytest.mark.usefixtures("refused_synchronous_reads")
def test_sync_that_waits_for_a_report_is_not_complete(account):
    sync_accounts(account)
    assert reload_row(account).last_synced_at is None


@pytest.mark.parametrize("status", ["Job Skipped", "Job Failed"])
@pytest.mark.usefixtures("refused_synchronous_reads")
def test_unfinished_report_is_replaced(graph, clock, account, member, status):
    graph.report_statuses = [status]
    sync_accounts(account)
    run_scheduled_syncs(clock, account, minute_count=3)
    assert fetch_summary(member)["totals"]["spend"] == WEEK_SPEND


@pytest.mark.usefixtures("refused_synchronous_reads")
def test_report_that_never_ends_is_replaced(graph, clock, account):
    graph.report_duration = timedelta(days=1)
    sync_accounts(account)
    record_next_sync(graph, clock, account, hours=2)
    assert count_started_reports(graph) == 1


@pytest.mark.usefixtures("refused_synchronous_reads")
def test_lost_report_leaves_the_account_readable(graph, clock, account):
    sync_accounts(account)
    graph.report_runs.clear()
    run_scheduled_syncs(clock, account, minute_count=1)
    assert reload_row(account).readable


@pytest.mark.usefixtures("refused_synchronous_reads")
def test_report_is_paged_down_to_single_rows(graph, clock, account, member):
    sync_accounts(account)
    graph.max_page_size = 1
    run_scheduled_syncs(clock, account, minute_count=1)
    assert fetch_summary(member)["totals"]["spend"] == WEEK_SPEND


@pytest.fixture
def mixed_campaign(graph, account):
    """It has spent enough in the last week for the finding "Spend without purchases", were they withheld."""
    campaign = create_running_campaign(graph, account)
    ad_set = graph.add_ad_set(campaign.external_id, attribution_setting="1d_click")
    set_daily_insights(graph, campaign.external_id, range(30))
    set_daily_insights(graph, ad_set.id, range(30), spend=100, impressions=10_000, purchases=4, purchase_value=400)
    sync_accounts(account)
    return campaign


def test_campaign_with_mixed_attribution_has_its_ad_sets_purchases(member, mixed_campaign):
    assert fetch_report(member, mixed_campaign)["totals"]["purchases"] == 28


@pytest.mark.usefixtures("mixed_campaign")
def test_campaign_with_mixed_attribution_has_no_finding(member):
    assert fetch_finding_codes(member) == []
