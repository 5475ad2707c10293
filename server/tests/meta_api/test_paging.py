import pytest

from countersign.meta_api import client as client_module
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import list_account_campaigns


def add_campaigns(graph, account, count):
    return [graph.add_campaign(account.id).id for _ in range(count)]


def list_campaign_ids(client, account):
    return [campaign.external_id for campaign in list_account_campaigns(client, account.id)]


def build_empty_page(cursor):
    return {"data": [], "paging": {"cursors": {"after": cursor}, "next": "?next-page"}}


def test_later_pages_are_authenticated(client, graph, account):
    campaign_ids = add_campaigns(graph, account, 1001)

    assert list_campaign_ids(client, account) == campaign_ids
    assert len(graph.requests) == 3


def test_cursor_on_the_last_page_is_not_requested(client, graph, account):
    campaign_ids = add_campaigns(graph, account, 500)

    assert list_campaign_ids(client, account) == campaign_ids
    assert len(graph.requests) == 1


def test_response_without_paging_is_an_empty_list(client, account):
    assert list_campaign_ids(client, account) == []


def test_empty_page_with_next_is_not_the_end(client, graph, account, campaign):
    first_row_cursor = "MA=="
    graph.add_fault(body=build_empty_page(first_row_cursor))

    assert list_campaign_ids(client, account) == [campaign.id]


def test_repeated_cursor_raises(client, graph, account):
    graph.add_fault(body=build_empty_page("A"), count=None)

    with pytest.raises(GraphError, match="repeated a cursor"):
        list_campaign_ids(client, account)
    assert len(graph.requests) == 2


def test_page_count_above_the_limit_raises(client, graph, account, monkeypatch):
    monkeypatch.setattr(client_module, "MAX_PAGE_COUNT", 2)
    add_campaigns(graph, account, 1001)

    with pytest.raises(GraphError, match="exceeded page_count=2"):
        list_campaign_ids(client, account)


def test_failure_of_a_later_page_returns_no_partial_list(client, graph, account):
    add_campaigns(graph, account, 501)
    graph.add_fault(error="server_error", skip_count=1)

    with pytest.raises(GraphError) as raised:
        list_campaign_ids(client, account)
    assert raised.value.kind is GraphErrorKind.UNAVAILABLE


def test_oversized_page_is_requested_again_from_the_same_cursor_with_half_the_limit(client, graph, account):
    campaign_ids = add_campaigns(graph, account, 800)
    graph.add_fault(error="too_much_data", skip_count=1)

    assert list_campaign_ids(client, account) == campaign_ids
    assert [request.parameters["limit"] for request in graph.requests] == ["500", "500", "250", "250"]


def test_page_size_falls_to_one_row(client, graph, account):
    campaign_ids = add_campaigns(graph, account, 3)
    graph.max_page_size = 1

    assert list_campaign_ids(client, account) == campaign_ids


def test_refusal_of_a_single_row_raises(client, graph, account):
    graph.max_page_size = 0

    with pytest.raises(GraphError) as raised:
        list_campaign_ids(client, account)
    assert raised.value.kind is GraphErrorKind.TOO_MUCH_DATA
