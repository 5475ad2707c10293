"""A read that is interrupted continues where it was, and shows nothing of a range until it has all of it."""

import pytest

from tests.support.factories import reload_row
from tests.support.insights import (
    fetch_summary,
    list_insight_requests,
    list_requested_days,
    record_next_sync,
    run_scheduled_syncs,
    set_daily_insights,
    sync_accounts,
)

AD_SET_COUNT = 100


@pytest.fixture
def long_day(graph, campaign):
    """Today has one page per ad set, which is more than a quota window of the Limited tier allows."""
    for _ in range(AD_SET_COUNT):
        set_daily_insights(graph, graph.add_ad_set(campaign.external_id, status="DELETED").id, [0], spend=1)
    graph.max_page_size = 1


@pytest.fixture
def stopped_day(graph, account, long_day):
    graph.add_fault(parameters={"level": "adset", "limit": "1"}, error="rate_limited", skip_count=40)
    sync_accounts(account)


@pytest.mark.usefixtures("long_day")
def test_day_longer_than_a_quota_window_is_read_whole(graph, clock, account, member):
    graph.quotas.access_tier = "development_access"
    sync_accounts(account)
    run_scheduled_syncs(clock, account, minute_count=30)
    assert fetch_summary(member, "today")["totals"]["spend"] == AD_SET_COUNT


@pytest.mark.usefixtures("stopped_day")
def test_partly_read_day_is_missing(member):
    assert fetch_summary(member, "today")["totals"] is None


@pytest.mark.usefixtures("stopped_day")
def test_stopped_day_continues_with_its_next_page(graph, clock, account):
    refused_cursor = list_insight_requests(graph)[-1].parameters["after"]
    record_next_sync(graph, clock, account, minutes=5)
    assert list_insight_requests(graph)[0].parameters["after"] == refused_cursor


def test_day_that_ends_during_its_read_is_partial(request, graph, clock, account, member):
    clock.advance(hours=13, minutes=55)
    request.getfixturevalue("stopped_day")
    record_next_sync(graph, clock, account, minutes=10)
    assert fetch_summary(member)["trend"][-1]["isPartial"]


@pytest.mark.usefixtures("stopped_day")
def test_day_whose_cursor_expired_is_read_as_a_report(graph, clock, account, member):
    graph.add_fault(path="act_*/insights", error={"code": 2642, "message": "Invalid cursor"})
    run_scheduled_syncs(clock, account, minute_count=7)
    assert fetch_summary(member, "today")["totals"]["spend"] == AD_SET_COUNT


@pytest.mark.usefixtures("stopped_day")
def test_cursor_refused_as_an_invalid_parameter_does_not_fail_the_sync(graph, clock, account):
    graph.add_fault(path="act_*/insights", error={"code": 100, "message": "(#100) Invalid cursor"})
    record_next_sync(graph, clock, account, minutes=5)
    assert reload_row(account).sync_failure_count == 0


def test_day_that_always_fails_does_not_block_later_days(graph, clock, account, campaign, member):
    graph.add_fault(path="*/insights", error={"code": 100}, skip_count=1, count=None)
    sync_accounts(account)
    graph.clear_faults()
    graph.add_fault(path="*/insights", error={"code": 100}, skip_count=1, count=None)
    set_daily_insights(graph, campaign.external_id, [0], spend=5)
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_summary(member, "today")["totals"]["spend"] == 5


@pytest.mark.parametrize(("minute_count", "is_read"), [(15, False), (60, True)])
def test_costly_ad_rows_are_refreshed_hourly(graph, clock, account, campaign, minute_count, is_read):
    ad_set = graph.add_ad_set(campaign.external_id)
    for _ in range(5):
        graph.add_ad(ad_set.id)
    graph.max_page_size = 1
    sync_accounts(account)
    record_next_sync(graph, clock, account, minutes=minute_count)
    assert bool(list_requested_days(graph, "ad")) is is_read
