import pytest
from sqlalchemy import func, select

from countersign.core.database import db
from countersign.metrics.models import AccountAdDay, AccountDayMetrics, AdDayMetrics, AdSetDayMetrics, RowFormat
from tests.releases import release_0_1_0 as release


def fetch_campaign_report(deployment):
    return deployment.fetch_json(f"/campaigns/{release.PROSPECTING_CAMPAIGN_ID}/metrics", period="7d")


@pytest.mark.parametrize(
    ("currency", "expected_totals"),
    [
        ("USD", {"spend": 1260, "purchases": 206, "purchaseValue": 4140, "impressions": 280_000, "clicks": 5600}),
        ("JPY", {"spend": 21_000, "purchases": 56, "purchaseValue": 84_000, "impressions": 70_000, "clicks": 1400}),
    ],
)
def test_summary_keeps_its_totals(deployment, currency, expected_totals):
    totals = deployment.fetch_json("/metrics/summary", orgId=release.ORG_ID, period="7d", currency=currency)["totals"]

    assert {name: totals[name] for name in expected_totals} == expected_totals


def test_campaign_list_keeps_its_spend(deployment):
    campaigns = deployment.fetch_items("/campaigns", period="7d")
    spend_by_name = {campaign["name"]: campaign["metrics"]["spend"] for campaign in campaigns if campaign["metrics"]}

    assert {name: spend for name, spend in spend_by_name.items() if spend} == {
        "Prospecting": 700,
        "Retargeting": 280,
        "Brand": 280,
        "新茶 Launch": 21_000,
    }


def test_campaign_keeps_its_daily_figures(deployment):
    trend = fetch_campaign_report(deployment)["trend"]

    assert [point["purchaseValue"] for point in trend] == [400, 400, 400, 400, 100, 100, 100]


def test_ad_keeps_its_spend(deployment):
    assert fetch_campaign_report(deployment)["spendByAdId"] == {"e9d481e6-56b0-49d9-97b8-82936c55836e": 700}


def test_ad_figures_are_current(deployment):
    assert fetch_campaign_report(deployment)["adFigures"]["state"] == "current"


@pytest.mark.usefixtures("deployment")
def test_ad_sets_have_the_spend_of_their_ads():
    ad_spend, ad_set_spend = (db.session.scalar(func.sum(model.spend)) for model in (AdDayMetrics, AdSetDayMetrics))

    assert ad_set_spend == ad_spend > 0


@pytest.mark.parametrize("model", [AccountDayMetrics, AccountAdDay])
@pytest.mark.usefixtures("deployment")
def test_every_day_is_due_to_be_read_again(model):
    assert set(db.session.scalars(select(model.row_format))) == {RowFormat.LEGACY}


def test_impact_checks_keep_their_results(deployment):
    [impact] = deployment.fetch_json(f"/proposals/{release.APPLIED_BUDGET_ID}/impact")["items"]

    assert {check["horizonHours"]: check["roasAfter"] for check in impact["checks"]} == {24: 2.5, 72: 1.5}


def test_finding_keeps_its_values(deployment):
    [finding] = [item for item in deployment.fetch_items("/findings") if item["code"] == "roas_drop"]

    assert finding["value"] == 1
    assert finding["referenceValue"] == 4


def test_monthly_budgets_keep_their_amounts(deployment):
    budgets = deployment.fetch_items("/monthly-budgets")

    assert {budget["account"]["currency"]: budget["amount"] for budget in budgets} == {"USD": 4500, "JPY": 120_000}
