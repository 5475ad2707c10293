"""Delivery in the fake Graph API, and the figures that the API reports for it."""

import json
from datetime import date, timedelta

from countersign.meta_api.insight_rows import InsightLevel
from countersign.meta_api.insights import InsightQuery, iterate_insight_pages
from countersign.metrics.periods import DayRange
from countersign.sync.refresh import sync_organization
from countersign.sync.tasks import run_account_sync
from tests.fakes.clock import START_TIME
from tests.support.factories import reload_row, update_row

# The first day of every test, in each time zone from UTC-10 to UTC+13.
TODAY = START_TIME.date()


def get_past_day(day_count):
    return TODAY - timedelta(days=day_count)


def set_daily_insights(graph, external_id, ages, **metrics):
    """Set the same metrics on each day that lies one of ages days before TODAY."""
    for age in ages:
        graph.set_insights(external_id, get_past_day(age), **metrics)


def sync_accounts(*accounts):
    for account in accounts:
        update_row(reload_row(account), next_sync_at=START_TIME)
    sync_organization(accounts[0].org_id)


def record_next_sync(graph, clock, account, **duration):
    clock.advance(**duration)
    graph.requests.clear()
    sync_accounts(account)


def run_scheduled_syncs(clock, account, minute_count):
    """Run the account's task every minute, as the scheduler does. It does nothing while no sync is due."""
    for _ in range(minute_count):
        clock.advance(minutes=1)
        run_account_sync(str(account.id))


def list_insight_requests(graph, level="adset"):
    return [request for request in graph.requests if request.parameters.get("level") == level]


def list_requested_days(graph, level="adset"):
    time_ranges = [json.loads(request.parameters["time_range"]) for request in list_insight_requests(graph, level)]
    day_ranges = [DayRange(*map(date.fromisoformat, (item["since"], item["until"]))) for item in time_ranges]
    return sorted(day for day_range in day_ranges for day in day_range.list_days())


def list_insight_rows(client, node_id, since, until, level=InsightLevel.AD_SET):
    pages = iterate_insight_pages(client, InsightQuery(node_id, level, since, until))
    return [row for page in pages for row in page.rows]


def fetch_json(member, path, **query):
    response = member.client.get(path, query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def fetch_summary(member, period="7d", **query):
    return fetch_json(member, "/metrics/summary", orgId=member.membership.org_id, period=period, **query)


def fetch_campaigns(member, **query):
    return fetch_json(member, "/campaigns", orgId=member.membership.org_id, **query)
