from datetime import timedelta

import pytest

from countersign.assistant.tools import performance
from countersign.campaigns.delivery import DeliveryStatus
from tests.fakes.clock import START_TIME
from tests.support.syncs import run_due_sync


@pytest.fixture(autouse=True)
def ended_campaign(graph, clock, account, campaign):
    """It ends after the last sync."""
    graph.add_ad(graph.add_ad_set(campaign.external_id, end_time=START_TIME + timedelta(hours=1)).id)
    run_due_sync(account)
    clock.advance(hours=2)


def test_search_gives_the_delivery_status(owner):
    [row] = performance.find_campaigns(owner.membership, performance.NameSearch())["campaigns"]

    assert row["delivery_status"] == "completed"


@pytest.mark.parametrize(("delivery_status", "expected_count"), [("delivering", 0), ("completed", 1)])
def test_ranking_filters_by_delivery_status(owner, delivery_status, expected_count):
    arguments = performance.RankingArguments(delivery_status=DeliveryStatus(delivery_status))

    assert len(performance.rank_campaigns(owner.membership, arguments)["campaigns"]) == expected_count


def test_comparison_gives_the_delivery_status_of_each_ad_set(campaign, owner):
    arguments = performance.ComparisonArguments(campaign_ids=[campaign.id])

    [row] = performance.compare_campaigns(owner.membership, arguments)["campaigns"]

    assert [ad_set["delivery_status"] for ad_set in row["ad_sets"]] == ["completed"]
