from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from countersign.core.database import db
from countersign.external_changes.monitoring import MonitoredPeriod
from tests.support.ad_factories import create_account
from tests.support.console import get_text, sign_in
from tests.support.oversight import apply_change
from tests.support.proposal_requests import build_pause_body
from tests.support.syncs import run_due_sync


@pytest.fixture
def account(graph, organization):
    return create_account(graph, organization, timezone_name="UTC")


def fetch_report_text(member, account, month="2027-01"):
    return get_text(sign_in(member).get(f"/reports/{account.id}", month=month))


def monitor_until(clock, account, end):
    """Sync now and at end, with a stand-in for the regular syncs between them."""
    run_due_sync(account)
    clock.now = end
    db.session.execute(update(MonitoredPeriod).values(ended_at=end))
    db.session.commit()
    run_due_sync(account)


@pytest.mark.parametrize("claim", ["No changes", "None were found"])
def test_account_that_was_never_read_gets_no_claim(owner, account, claim):
    assert claim not in fetch_report_text(owner, account)


@pytest.mark.parametrize("month", ["2026-12", "2027-01"])
@pytest.mark.parametrize("claim", ["No changes", "None were found"])
def test_month_with_days_before_the_connection_gets_no_claim(clock, owner, account, month, claim):
    monitor_until(clock, account, datetime(2027, 2, 2, tzinfo=UTC))

    assert claim not in fetch_report_text(owner, account, month)


def test_month_before_the_connection_is_stated_as_not_monitored(owner, account):
    run_due_sync(account)

    assert "Not monitored Dec 1\N{EN DASH}31" in fetch_report_text(owner, account, "2026-12")


def test_monitored_days_are_stated(clock, owner, account):
    monitor_until(clock, account, datetime(2027, 1, 20, 9, tzinfo=UTC))

    assert (
        "Monitored all day Jan 13\N{EN DASH}19 "
        "Monitored for part of the day Jan 12, Jan 20 "
        "Not monitored Jan 1\N{EN DASH}11 "
    ) in fetch_report_text(owner, account)


def test_regular_syncs_make_a_whole_day_monitored(clock, owner, account):
    clock.now = datetime(2027, 1, 12, 23, tzinfo=UTC)
    for _ in range(15):
        run_due_sync(account)
        clock.advance(minutes=110)

    assert "Monitored all day Jan 13 " in fetch_report_text(owner, account)


@pytest.mark.parametrize("error", ["token_expired", "rate_limited"])
def test_day_on_which_every_read_failed_is_not_monitored(graph, clock, owner, account, error):
    run_due_sync(account)
    clock.advance(days=1)
    graph.add_fault(method="GET", error=error)
    run_due_sync(account)
    clock.advance(days=1)
    run_due_sync(account)

    assert "Not monitored Jan 1\N{EN DASH}11, Jan 13 " in fetch_report_text(owner, account)


def test_fully_monitored_month_reports_that_nothing_was_found(clock, owner, account):
    monitor_until(clock, account, datetime(2027, 3, 1, 1, tzinfo=UTC))

    assert "None were found in this month." in fetch_report_text(owner, account, "2027-02")


def test_share_approved_first_is_unknown_without_monitoring(owner, account, campaign):
    apply_change(owner, build_pause_body(campaign))

    assert "Approved first \N{EN DASH} Not monitored" in fetch_report_text(owner, account)


def test_kinds_of_edit_are_stated(owner, account):
    assert "It does not watch ads, creatives, audiences, bids" in fetch_report_text(owner, account)
