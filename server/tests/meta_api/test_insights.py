from datetime import date, timedelta
from decimal import Decimal

import pytest

from countersign.meta_api.errors import GraphError
from countersign.meta_api.insight_rows import InsightLevel, InsightTotals
from countersign.meta_api.insights import list_campaign_day_rows
from countersign.meta_api.results import Result
from tests.support.insights import list_insight_rows

DAY = date(2027, 1, 4)


def add_days(graph, campaign, day_count):
    days = [DAY + timedelta(days=index) for index in range(day_count)]
    for day in days:
        graph.set_insights(campaign.id, day, spend=1)
    return days


def fetch_day_row(client, campaign):
    [row] = list_campaign_day_rows(client, campaign.id, DAY)
    return row


def respond_with_row(graph, campaign, **fields):
    row = {"date_start": DAY.isoformat(), "campaign_id": campaign.id, "adset_id": "1", "spend": "1"}
    graph.add_fault(body={"data": [row | fields]})


def test_purchases_reported_under_several_types_count_once(client, graph, campaign):
    counts = {"impressions": 900, "clicks": 30, "link_clicks": 20, "purchases": 2}
    graph.set_insights(campaign.id, DAY, spend="12.5", purchase_value="80.10", **counts)

    assert fetch_day_row(client, campaign).totals == InsightTotals(
        spend=Decimal("12.5"), purchase_value=Decimal("80.10"), **counts
    )


@pytest.mark.parametrize(
    ("counts_by_type", "expected_count"),
    [
        ({"offsite_conversion.fb_pixel_purchase": 1, "purchase": 2, "omni_purchase": 3}, 3),
        ({"offsite_conversion.fb_pixel_purchase": 1, "purchase": 2}, 2),
        ({"onsite_web_purchase": 9, "offsite_conversion.fb_pixel_purchase": 1}, 1),
        ({"onsite_web_purchase": 9}, 0),
    ],
)
def test_purchase_totals_use_the_first_exact_purchase_type(client, graph, campaign, counts_by_type, expected_count):
    actions = [{"action_type": name, "value": str(count)} for name, count in counts_by_type.items()]
    values = [{"action_type": name, "value": str(count * 10)} for name, count in counts_by_type.items()]
    respond_with_row(graph, campaign, actions=actions, action_values=values)

    totals = fetch_day_row(client, campaign).totals

    assert totals.purchases == expected_count
    assert totals.purchase_value == expected_count * 10


def test_range_of_one_day_returns_that_day(client, graph, account, campaign):
    add_days(graph, campaign, 2)

    assert [row.day for row in list_insight_rows(client, account.id, DAY, DAY)] == [DAY]


def test_absent_metrics_are_zero(client, graph, campaign):
    graph.set_insights(campaign.id, DAY, spend=3)

    assert fetch_day_row(client, campaign).totals == InsightTotals(spend=Decimal(3))


def test_day_without_delivery_has_no_rows(client, graph, account, campaign):
    graph.set_insights(graph.add_campaign(account.id).id, DAY, spend=3)

    assert list_campaign_day_rows(client, campaign.id, DAY) == []


@pytest.mark.parametrize("level", InsightLevel)
@pytest.mark.parametrize("status", ["ARCHIVED", "DELETED"])
def test_rows_include_removed_campaigns(client, graph, account, level, status):
    campaign = graph.add_campaign(account.id, "Removed", status=status)
    graph.set_insights(graph.add_ad(graph.add_ad_set(campaign.id).id).id, DAY, spend=40)

    (row,) = list_insight_rows(client, account.id, DAY, DAY, level)

    assert row.campaign_external_id == campaign.id
    assert row.campaign_name == "Removed"
    assert row.totals.spend == 40


def test_ad_rows_identify_each_ad(client, graph, account, campaign):
    ad_set = graph.add_ad_set(campaign.id)
    ad_ids = [graph.add_ad(ad_set.id).id for _ in range(2)]
    for ad_id in ad_ids:
        graph.set_insights(ad_id, DAY, spend=5)

    rows = list_insight_rows(client, account.id, DAY, DAY, InsightLevel.AD)

    assert [row.external_id for row in rows] == ad_ids


@pytest.mark.parametrize("fields", [{"spend": "n/a"}, {"adset_id": None}], ids=str)
def test_running_totals_with_an_unreadable_row_raise(client, graph, campaign, fields):
    respond_with_row(graph, campaign, **fields)

    with pytest.raises(GraphError):
        list_campaign_day_rows(client, campaign.id, DAY)


@pytest.mark.parametrize("reports_results", [True, False], ids=["results", "fallback"])
@pytest.mark.parametrize(
    ("objective", "goal", "event", "expected_result"),
    [
        ("OUTCOME_SALES", "OFFSITE_CONVERSIONS", "PURCHASE", Result("purchases", 2)),
        ("OUTCOME_LEADS", "OFFSITE_CONVERSIONS", "LEAD", Result("leads", 12)),
        ("OUTCOME_LEADS", "LEAD_GENERATION", "", Result("leads", 12)),
        ("OUTCOME_ENGAGEMENT", "CONVERSATIONS", "", Result("messaging_conversations", 12)),
        ("OUTCOME_APP_PROMOTION", "APP_INSTALLS", "", Result("app_installs", 12)),
        ("OUTCOME_TRAFFIC", "LINK_CLICKS", "", Result("link_clicks", 30)),
        ("OUTCOME_TRAFFIC", "LANDING_PAGE_VIEWS", "", Result("landing_page_views", 12)),
        ("OUTCOME_AWARENESS", "THRUPLAY", "", Result("video_plays", 12)),
        ("OUTCOME_ENGAGEMENT", "POST_ENGAGEMENT", "", Result("engagements", 12)),
        ("OUTCOME_ENGAGEMENT", "PAGE_LIKES", "", Result("actions:like", 12)),
        ("OUTCOME_AWARENESS", "IMPRESSIONS", "", Result("impressions", 900)),
        ("OUTCOME_AWARENESS", "REACH", "", Result("impressions", 900)),
    ],
)
def test_result_follows_the_optimization_goal(
    client, graph, campaign, reports_results, objective, goal, event, expected_result
):
    graph.reports_results, campaign.objective = reports_results, objective
    ad_set = graph.add_ad_set(campaign.id, optimization_goal=goal, custom_event_type=event)
    graph.set_insights(ad_set.id, DAY, spend=5, impressions=900, link_clicks=30, purchases=2, results=12)

    assert fetch_day_row(client, campaign).result == expected_result


@pytest.mark.parametrize(
    ("results", "expected_result"),
    [
        ([{"indicator": "profile_visit_view", "values": [{"value": "7"}]}], Result("profile_visit_view", 7)),
        ([{"indicator": "actions:link_click"}], Result("link_clicks", 0)),
        (
            [
                {
                    "indicator": "actions:lead",
                    "values": [{"value": "9"}, {"value": "4", "attribution_windows": ["default"]}],
                }
            ],
            Result("leads", 4),
        ),
        ([{"indicator": "mixed"}], None),
        ("7", None),
    ],
    ids=["unknown_indicator", "no_values", "several_windows", "mixed", "not_a_list"],
)
def test_every_shape_of_results_is_read(client, graph, campaign, results, expected_result):
    respond_with_row(graph, campaign, results=results)

    assert fetch_day_row(client, campaign).result == expected_result
