from datetime import date, timedelta

import pytest

from countersign.metrics import rollups
from countersign.metrics.periods import get_day_end
from countersign.metrics.tasks import roll_over_periods
from tests.support.insights import fetch_json, sync_accounts


@pytest.fixture
def synced_day(monkeypatch, clock, account, campaign):
    """The account's day has just ended, and one account is more than a read may refresh."""
    monkeypatch.setattr(rollups, "MAX_REFRESHES_PER_READ", 0)
    sync_accounts(account)
    day = clock().date()
    clock.now = get_day_end(account.timezone_name, day)
    return day


def fetch_today(member):
    summary = fetch_json(member, "/metrics/summary", orgId=member.membership.org_id, period="today")
    return date.fromisoformat(summary["lastDay"])


def test_read_leaves_many_expired_accounts_to_the_periodic_task(member, synced_day):
    assert fetch_today(member) == synced_day

    roll_over_periods()

    assert fetch_today(member) == synced_day + timedelta(days=1)


def test_read_refreshes_many_expired_accounts_when_the_periodic_task_is_late(member, synced_day, clock):
    clock.now += rollups.MAX_ROLLOVER_DELAY + timedelta(seconds=1)

    assert fetch_today(member) == synced_day + timedelta(days=1)
