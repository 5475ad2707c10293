"""What a sync writes, what it leaves of days in the legacy format, and how long rows are kept."""

from datetime import date

import pytest
from sqlalchemy import literal_column, select, update

from countersign.core.database import db
from countersign.metrics.models import (
    AccountAdDay,
    AccountDayMetrics,
    AccountPeriodMetrics,
    AdDayMetrics,
    AdSetDayMetrics,
    CampaignDayMetrics,
    CampaignPeriodMetrics,
    RowFormat,
)
from countersign.metrics.tasks import prune_metrics
from tests.support.insights import (
    fetch_summary,
    get_past_day,
    list_requested_days,
    record_next_sync,
    set_daily_insights,
    sync_accounts,
)

METRIC_MODELS = [AdDayMetrics, AdSetDayMetrics, CampaignDayMetrics, CampaignPeriodMetrics, AccountPeriodMetrics]
# Older than the days that Meta may still restate, and within the period of 30 days.
SETTLED_AGE = 30


@pytest.fixture
def ad(graph, account, campaign):
    ad = graph.add_ad(graph.add_ad_set(campaign.external_id, optimization_goal="LEAD_GENERATION").id)
    set_daily_insights(graph, ad.id, [0, 1, SETTLED_AGE], spend="10.50", impressions=900, purchases=1, results=12)
    sync_accounts(account)
    return ad


def list_row_versions(model):
    """ctid changes when a row is rewritten, and xmax also when it is only locked."""
    return set(
        db.session.execute(select(literal_column("ctid::text"), literal_column("xmax::text")).select_from(model))
    )


def list_stored_days(model):
    return db.session.scalars(select(model.day).order_by(model.day)).all()


@pytest.mark.parametrize("model", [AdSetDayMetrics, AdDayMetrics])
@pytest.mark.usefixtures("ad")
def test_row_stores_its_result_with_every_metric(model):
    row = db.session.scalars(select(model).filter_by(day=get_past_day(1))).one()
    assert row.result_type == "leads"
    assert row.result_count == 12
    assert row.totals == db.session.scalars(select(CampaignDayMetrics).filter_by(day=row.day)).one().totals


@pytest.mark.usefixtures("ad")
def test_unchanged_sync_writes_no_metric_row(graph, clock, account):
    versions = {model: list_row_versions(model) for model in METRIC_MODELS}
    record_next_sync(graph, clock, account, minutes=15)
    assert {model: list_row_versions(model) for model in METRIC_MODELS} == versions


def test_changed_day_rewrites_one_row_per_table(graph, clock, account, ad):
    versions = {model: list_row_versions(model) for model in METRIC_MODELS}
    set_daily_insights(graph, ad.id, [0], spend=11)
    record_next_sync(graph, clock, account, minutes=15)
    assert {len(list_row_versions(model) - versions[model]) for model in METRIC_MODELS} == {1}


@pytest.fixture
def legacy_days(ad):
    for model in (AccountDayMetrics, AccountAdDay):
        db.session.execute(update(model).values(row_format=RowFormat.LEGACY))
    db.session.commit()


@pytest.mark.usefixtures("legacy_days")
def test_legacy_day_gets_metas_current_figures(graph, clock, account, member, ad):
    set_daily_insights(graph, ad.id, [SETTLED_AGE], spend=7)
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_summary(member, "30d")["trend"][0]["spend"] == 7


@pytest.mark.usefixtures("legacy_days")
def test_legacy_day_before_the_history_is_read_again(graph, clock, account):
    record_next_sync(graph, clock, account, days=10)
    assert list_requested_days(graph)[0] == get_past_day(89)


@pytest.mark.usefixtures("legacy_days")
def test_legacy_day_stays_on_screen_until_it_is_read_again(graph, clock, account, member):
    summary = fetch_summary(member, "30d")
    graph.add_fault(path="*/insights", error="rate_limited", skip_count=1)
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_summary(member, "30d")["trend"] == summary["trend"]


OLDER_RANGE_RESPONSES = {
    "empty": {"body": {"data": []}},
    "unreadable": {"body": {"data": [{"spend": "10.50"}]}},
    "refused": {"error": {"code": 100, "message": "Invalid parameter"}},
}


@pytest.mark.parametrize("response", OLDER_RANGE_RESPONSES.values(), ids=OLDER_RANGE_RESPONSES)
@pytest.mark.usefixtures("legacy_days")
def test_legacy_day_that_cannot_be_read_again_keeps_its_figures(graph, clock, account, member, response):
    point = fetch_summary(member, "30d")["trend"][0]
    graph.add_fault(parameters={"level": "adset"}, skip_count=1, count=None, **response)
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_summary(member, "30d")["trend"][0] == point


@pytest.mark.parametrize("response", [{}, *OLDER_RANGE_RESPONSES.values()], ids=["whole", *OLDER_RANGE_RESPONSES])
@pytest.mark.usefixtures("legacy_days")
def test_legacy_day_is_read_again_only_once(graph, clock, account, response):
    graph.add_fault(parameters={"level": "adset"}, skip_count=1, count=None, **response)
    record_next_sync(graph, clock, account, minutes=15)
    record_next_sync(graph, clock, account, minutes=15)
    assert list_requested_days(graph)[0] == get_past_day(3)


@pytest.mark.parametrize(
    ("models", "year"),
    [([AdDayMetrics, AccountAdDay], 2028), ([AdSetDayMetrics, CampaignDayMetrics, AccountDayMetrics], 2029)],
    ids=["13_months_of_ad_rows", "25_months_of_totals"],
)
@pytest.mark.usefixtures("ad")
def test_pruning_keeps_whole_months(clock, models, year):
    clock.now = clock.now.replace(year=year, month=2)
    prune_metrics()
    first_days = [list_stored_days(model)[0] for model in models]
    assert {day.replace(day=1) for day in first_days} == {date(2027, 1, 1)}
