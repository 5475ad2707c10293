from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from countersign.meta_api.insights import list_campaign_day_rows
from countersign.meta_api.writes import update_ad_object
from dev.agency import fill_agency
from tests.fakes.graph_api import FakeGraphApi
from tests.support.insights import list_insight_rows


def find_campaign(graph, name):
    return next(campaign for campaign in graph.campaigns.values() if campaign.name == name)


@pytest.fixture
def campaign(graph):
    fill_agency(graph)
    return find_campaign(graph, "Down Jackets | Prospecting")


@pytest.fixture
def today(graph, campaign):
    return graph.clock().astimezone(ZoneInfo(campaign.account.timezone_name)).date()


def fetch_day_spend(client, campaign, day):
    return sum(row.totals.spend for row in list_campaign_day_rows(client, campaign.id, day))


def test_same_clock_gives_the_same_insights(graph, campaign):
    other_graph = FakeGraphApi(graph.clock)
    fill_agency(other_graph)

    assert other_graph.accounts[campaign.account.id].insights == campaign.account.insights


def test_insights_cover_91_days_up_to_today(client, campaign, today):
    rows = list_insight_rows(client, campaign.id, today - timedelta(days=120), today + timedelta(days=1))

    days = sorted({row.day for row in rows})
    assert days == [today - timedelta(days=days_ago) for days_ago in range(90, -1, -1)]


@pytest.mark.parametrize(("status", "is_spending"), [("ACTIVE", True), ("PAUSED", False)])
def test_spend_accrues_only_while_the_campaign_is_active(client, graph, campaign, today, status, is_spending):
    update_ad_object(client, campaign.id, {"status": status})
    earlier_spend = fetch_day_spend(client, campaign, today)

    graph.clock.advance(hours=2)

    assert (fetch_day_spend(client, campaign, today) > earlier_spend) is is_spending


def test_reset_route_restores_the_agency(http_client, fake_server, graph, campaign):
    graph.edit_object(campaign.id, status="PAUSED")

    http_client.post(f"{fake_server.base_url}/control/reset")

    assert graph.campaigns[campaign.id].status == "ACTIVE"


@pytest.mark.usefixtures("campaign")
def test_ended_campaign_is_active_without_delivery(client, graph, today):
    ended_campaign = find_campaign(graph, "Literary Festival | Passes")

    graph.clock.advance(hours=2)

    assert ended_campaign.effective_status == "ACTIVE"
    assert ended_campaign.stop_time < graph.clock()
    assert list_insight_rows(client, ended_campaign.id, today - timedelta(days=30), today + timedelta(days=1)) == []


@pytest.mark.parametrize("name", ["Reading Challenge", "Poetry Pamphlets | Test"])
@pytest.mark.usefixtures("campaign")
def test_removed_campaign_has_history(client, graph, today, name):
    assert list_insight_rows(client, find_campaign(graph, name).id, today - timedelta(days=89), today) != []


@pytest.mark.usefixtures("campaign")
def test_one_campaign_mixes_attribution_settings(graph):
    ad_sets = find_campaign(graph, "Merino Base Layers").ad_sets

    assert len({ad_set.attribution_setting for ad_set in ad_sets}) == 2
