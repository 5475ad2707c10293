"""Each test fails if one step of adding a metric is missing."""

from dataclasses import fields

import pytest
from sqlalchemy import select, text

from countersign.api.schemas.base import convert_to_camel_case
from countersign.assistant.tools.values import describe_totals
from countersign.core.database import db
from countersign.metrics.definitions import ADDITIVE_METRICS, RATIOS, SORT_METRICS, TOTAL_NAMES, Metric, Totals
from countersign.metrics.models import CampaignPeriodMetrics
from tests.support.insights import fetch_summary, set_daily_insights, sync_accounts

# No two metrics have the same value, so a value that is read from the wrong field shows.
SUMS = {name: 7**exponent + 1 for exponent, name in enumerate(TOTAL_NAMES, start=1)}


@pytest.fixture
def synced_sums(graph, account, campaign):
    set_daily_insights(graph, campaign.external_id, [1], **SUMS)
    sync_accounts(account)


def compute_expected_value(metric):
    if ratio := RATIOS.get(metric):
        return pytest.approx(ratio.scale * SUMS[ratio.numerator] / SUMS[ratio.denominator])
    return SUMS[metric]


def test_fields_of_totals_are_the_additive_metrics_in_order():
    assert tuple(field.name for field in fields(Totals)) == ADDITIVE_METRICS


@pytest.mark.usefixtures("synced_sums")
def test_every_metric_is_reported_from_metas_rows(member):
    expected = {convert_to_camel_case(metric): compute_expected_value(metric) for metric in Metric}
    assert fetch_summary(member)["totals"] == expected


@pytest.mark.usefixtures("synced_sums")
def test_every_sort_column_holds_its_metric():
    rollup = db.session.scalars(select(CampaignPeriodMetrics).filter_by(period="7d")).one()
    expected = {metric: compute_expected_value(metric) for metric in SORT_METRICS}
    assert {metric: getattr(rollup, metric) for metric in SORT_METRICS} == expected


@pytest.mark.usefixtures("account")
def test_every_sort_index_is_migrated():
    index_names = set(db.session.scalars(text("SELECT indexname FROM pg_indexes")))
    assert {index.name for index in CampaignPeriodMetrics.__table__.indexes} <= index_names


def test_assistant_reads_every_metric():
    assert [name.removesuffix("_percent") for name in describe_totals(Totals())] == list(Metric)
