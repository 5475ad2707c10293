"""FakeGraphApi accepts and refuses what Meta does."""

import pytest

from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import fetch_campaign
from tests.fakes.graph_api import ACCESS_TOKEN
from tests.fakes.graph_api.quotas import LIMITED_TIER


@pytest.fixture
def limited_graph(graph):
    graph.quotas.access_tier = LIMITED_TIER
    return graph


def send_reads(client, campaign, count):
    for _ in range(count):
        fetch_campaign(client, campaign.id)


def test_token_is_accepted_as_a_parameter(fake_server, http_client, graph, campaign):
    parameters = {"access_token": ACCESS_TOKEN, "appsecret_proof": graph.credentials.compute_proof()}

    response = http_client.get(f"{fake_server.api_url}/{campaign.id}", params=parameters)

    assert response.json() == {"id": campaign.id}


@pytest.mark.parametrize("edge", ["", "/campaigns", "/adsets", "/ads", "/activities", "/adspixels"])
def test_read_with_an_unimplemented_parameter_is_refused(client, account, edge):
    with pytest.raises(GraphError, match=r"does not implement.*date_preset"):
        client.fetch_object(f"{account.id}{edge}", {"date_preset": "today"}, dict)


def test_create_with_an_unimplemented_parameter_is_refused(client, account):
    with pytest.raises(GraphError, match=r"does not implement.*buying_type"):
        client.post_form(f"{account.id}/campaigns", {"buying_type": "RESERVED"}, dict)


def test_cursor_expires(client, graph, account, campaign):
    graph.add_campaign(account.id)
    page = next(client.iterate_pages(f"{account.id}/campaigns", {}, dict, page_size=1))
    graph.clock.advance(hours=2)

    with pytest.raises(GraphError) as raised:
        next(client.iterate_pages(f"{account.id}/campaigns", {}, dict, cursor=page.next_cursor))

    assert raised.value.kind is GraphErrorKind.CURSOR_INVALID


def test_limited_tier_counts_the_points_of_the_last_300_seconds(client, limited_graph, campaign):
    send_reads(client, campaign, 1)
    limited_graph.clock.advance(seconds=299)
    send_reads(client, campaign, 59)
    limited_graph.clock.advance(seconds=2)
    send_reads(client, campaign, 1)

    with pytest.raises(GraphError) as raised:
        send_reads(client, campaign, 1)

    assert raised.value.code == 17
    assert raised.value.retry_after_seconds == 300


def test_limited_tier_allows_300_calls_an_hour_without_active_ads(client, limited_graph, campaign):
    for _ in range(5):
        send_reads(client, campaign, 60)
        limited_graph.clock.advance(seconds=300)

    with pytest.raises(GraphError) as raised:
        send_reads(client, campaign, 1)

    assert raised.value.code == 80004
