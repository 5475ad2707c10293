"""Delivery in the fake Graph API, and the figures that the API reports for it."""

from datetime import timedelta

from countersign.sync.refresh import sync_organization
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


def fetch_json(member, path, **query):
    response = member.client.get(path, query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def fetch_summary(member, period="7d", **query):
    return fetch_json(member, "/metrics/summary", orgId=member.membership.org_id, period=period, **query)


def fetch_campaigns(member, **query):
    return fetch_json(member, "/campaigns", orgId=member.membership.org_id, **query)
