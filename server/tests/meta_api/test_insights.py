from datetime import date, timedelta
from decimal import Decimal

import pytest

from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.insights import (
    InsightTotals,
    fetch_campaign_day_totals,
    list_ad_insights,
    list_campaign_insights,
)

DAY = date(2027, 1, 4)


def add_days(graph, campaign, day_count):
    days = [DAY + timedelta(days=index) for index in range(day_count)]
    for day in days:
        graph.set_insights(campaign.id, day, spend=1)
    return days


def test_purchases_reported_under_several_types_count_once(client, graph, campaign):
    counts = {"impressions": 900, "clicks": 30, "link_clicks": 20, "purchases": 2}
    graph.set_insights(campaign.id, DAY, spend="12.5", purchase_value="80.10", **counts)

    assert fetch_campaign_day_totals(client, campaign.id, DAY) == InsightTotals(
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
    row = {
        "date_start": DAY.isoformat(),
        "campaign_id": campaign.id,
        "actions": [{"action_type": name, "value": str(count)} for name, count in counts_by_type.items()],
        "action_values": [{"action_type": name, "value": str(count * 10)} for name, count in counts_by_type.items()],
    }
    graph.add_fault(body={"data": [row]})

    totals = fetch_campaign_day_totals(client, campaign.id, DAY)

    assert totals.purchases == expected_count
    assert totals.purchase_value == expected_count * 10


def test_range_of_one_day_returns_that_day(client, graph, account, campaign):
    add_days(graph, campaign, 2)

    assert [row.day for row in list_campaign_insights(client, account.id, DAY, DAY)] == [DAY]


def test_absent_metrics_are_zero(client, graph, campaign):
    graph.set_insights(campaign.id, DAY, spend=3)

    assert fetch_campaign_day_totals(client, campaign.id, DAY) == InsightTotals(spend=Decimal(3))


def test_day_without_delivery_has_zero_totals(client, graph, account, campaign):
    graph.set_insights(graph.add_campaign(account.id).id, DAY, spend=3)

    assert fetch_campaign_day_totals(client, campaign.id, DAY) == InsightTotals()


@pytest.mark.parametrize("list_insights", [list_campaign_insights, list_ad_insights])
@pytest.mark.parametrize("status", ["ARCHIVED", "DELETED"])
def test_rows_include_removed_campaigns(client, graph, account, list_insights, status):
    campaign = graph.add_campaign(account.id, "Removed", status=status)
    graph.set_insights(graph.add_ad(graph.add_ad_set(campaign.id).id).id, DAY, spend=40)

    (row,) = list_insights(client, account.id, DAY, DAY)

    assert row.campaign_external_id == campaign.id
    assert row.campaign_name == "Removed"
    assert row.totals.spend == 40


def test_ad_rows_identify_each_ad(client, graph, account, campaign):
    ad_set = graph.add_ad_set(campaign.id)
    ad_ids = [graph.add_ad(ad_set.id).id for _ in range(2)]
    for ad_id in ad_ids:
        graph.set_insights(ad_id, DAY, spend=5)

    rows = list_ad_insights(client, account.id, DAY, DAY)

    assert [(row.ad_set_external_id, row.ad_external_id) for row in rows] == [(ad_set.id, ad_id) for ad_id in ad_ids]


@pytest.mark.parametrize(
    ("limit_name", "limit"),
    [("max_page_size", 200), ("max_page_size", 1), ("max_insight_days", 3), ("max_insight_days", 1)],
)
def test_smaller_requests_return_each_row_once(client, graph, account, campaign, limit_name, limit):
    days = add_days(graph, campaign, 7)
    setattr(graph, limit_name, limit)

    assert [row.day for row in list_campaign_insights(client, account.id, days[0], days[-1])] == days


def test_refusal_of_a_single_day_raises(client, graph, account):
    graph.max_insight_days = 0

    with pytest.raises(GraphError) as raised:
        list_campaign_insights(client, account.id, DAY, DAY + timedelta(days=1))

    assert raised.value.kind is GraphErrorKind.TOO_MUCH_DATA


def test_rate_limit_does_not_split_the_range(client, graph, account):
    graph.add_fault(error="rate_limited")

    with pytest.raises(GraphError):
        list_campaign_insights(client, account.id, DAY, DAY + timedelta(days=6))

    assert len(graph.requests) == 1
