"""Rollups against sums of the rows that were read, computed here without the product's date logic."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from countersign.core.database import db
from countersign.meta_api.insight_rows import InsightRow, InsightTotals
from countersign.metrics.periods import DayRange
from countersign.metrics.storage import RangeRows, store_ad_set_insights
from tests.support.ad_factories import create_account, create_campaign
from tests.support.factories import create_member, create_organization
from tests.support.insights import fetch_campaigns, fetch_json, fetch_summary

# Each time is 30 minutes before the midnight that starts the day of a clock change, or of an ordinary day in Kolkata.
# Santiago changes its clocks at midnight, and Lord Howe by 30 minutes.
START_TIMES = [
    datetime(2027, 3, 13, 23, 30, tzinfo=ZoneInfo("America/New_York")),
    datetime(2027, 10, 30, 23, 30, tzinfo=ZoneInfo("Europe/Berlin")),
    datetime(2027, 4, 3, 23, 30, tzinfo=ZoneInfo("America/Santiago")),
    datetime(2027, 9, 4, 23, 30, tzinfo=ZoneInfo("America/Santiago")),
    datetime(2027, 10, 2, 23, 30, tzinfo=ZoneInfo("Australia/Lord_Howe")),
    datetime(2027, 12, 31, 23, 30, tzinfo=ZoneInfo("Asia/Kolkata")),
]
AGES_BY_PERIOD = {"today": range(1), "7d": range(1, 8), "30d": range(1, 31)}
ATTRIBUTES_BY_FIELD = {
    "spend": "spend",
    "purchases": "purchases",
    "purchaseValue": "purchase_value",
    "impressions": "impressions",
    "clicks": "clicks",
}

amounts = st.integers(0, 10**7).map(lambda cents: Decimal(cents) / 100)
counts = st.integers(0, 10**4)
totals = st.builds(
    InsightTotals, spend=amounts, purchase_value=amounts, purchases=counts, impressions=counts, clicks=counts
)
ages = st.sampled_from([0, 1, 2, 6, 7, 8, 29, 30, 31])
steps = st.tuples(
    st.sampled_from([4, 8, 32]),
    st.dictionaries(st.tuples(st.integers(0, 3), ages), totals, min_size=3, max_size=12),
    st.sampled_from([29, 30, 60, 23 * 60 + 29, 23 * 60 + 30, 24 * 60 + 30, 25 * 60 + 29, 25 * 60 + 30, 3 * 24 * 60]),
)


def sum_rows(rows_by_day, days, campaigns):
    if not any(day in rows_by_day for day in days):
        return None
    external_ids = {campaign.external_id for campaign in campaigns}
    rows = [row for day in days for row in rows_by_day.get(day, []) if row.campaign_external_id in external_ids]
    return {field: float(sum(getattr(row.totals, name) for row in rows)) for field, name in ATTRIBUTES_BY_FIELD.items()}


def select_sums(response_totals):
    return response_totals and {field: response_totals[field] for field in ATTRIBUTES_BY_FIELD}


def assert_rollups_match(member, campaigns, rows_by_day, today):
    for period, period_ages in AGES_BY_PERIOD.items():
        days = [today - timedelta(days=age) for age in period_ages]
        expected = [sum_rows(rows_by_day, days, [campaign]) for campaign in campaigns]
        assert [select_sums(item["metrics"]) for item in fetch_campaigns(member, period=period)["items"]] == expected
        assert select_sums(fetch_summary(member, period)["totals"]) == sum_rows(rows_by_day, days, campaigns)
        report = fetch_json(member, f"/campaigns/{campaigns[0].id}/metrics", period=period)
        assert select_sums(report["totals"]) == expected[0]


@seed(2027)
@settings(max_examples=25, deadline=None, database=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(start_time=st.sampled_from(START_TIMES), steps=st.lists(steps, min_size=2, max_size=3))
def test_rollups_equal_sums_of_rows_after_any_sequence_of_reads(graph, clock, start_time, steps):
    clock.now, zone = start_time.astimezone(UTC), start_time.tzinfo
    organization = create_organization()
    member = create_member(organization, "member")
    account = create_account(graph, organization, timezone_name=zone.key)
    campaigns = [create_campaign(graph, account, name) for name in "ab"]
    rows_by_day = {}

    for day_count, totals_by_key, elapsed_minutes in steps:
        today = clock.now.astimezone(zone).date()
        day_range = DayRange.ending_on(today, day_count)
        rows = [
            InsightRow(today - timedelta(days=age), str(index), campaigns[index % 2].external_id, "", row_totals)
            for (index, age), row_totals in totals_by_key.items()
        ]
        store_ad_set_insights(account, RangeRows(day_range, clock(), rows))
        db.session.commit()
        rows_by_day |= {day: [row for row in rows if row.day == day] for day in day_range.list_days()}

        clock.advance(minutes=elapsed_minutes)
        assert_rollups_match(member, campaigns, rows_by_day, clock.now.astimezone(zone).date())
