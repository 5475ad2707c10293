import pytest

from countersign.meta_api import client as client_module
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import list_account_campaigns
from countersign.meta_api.values import parse_id
from tests.fakes.graph_api.serialization import encode_cursor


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
    graph.add_fault(body=build_empty_page(encode_cursor(graph, 0)))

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


def iterate_campaign_pages(client, account, **options):
    return client.iterate_pages(f"{account.id}/campaigns", {}, lambda row: parse_id(row["id"]), **options)


def test_iteration_continues_after_the_given_cursor(client, graph, account):
    campaign_ids = add_campaigns(graph, account, 3)
    first_page = next(iterate_campaign_pages(client, account, page_size=1))

    pages = iterate_campaign_pages(client, account, cursor=first_page.next_cursor)

    assert [page.rows for page in pages] == [campaign_ids[1:]]


def test_page_separates_its_unreadable_rows(client, graph, account, caplog):
    graph.add_fault(body={"data": [{"id": None}, {"id": "1"}, "text"]})

    [page] = iterate_campaign_pages(client, account)

    assert page.rows == ["1"]
    assert page.unreadable_rows == [{"id": None}, {}]
    assert "row_count=2" in caplog.text


@pytest.mark.parametrize("error", ["unknown_error", "request_timeout", "service_timeout"])
def test_timeout_halves_the_page_size(client, graph, account, error):
    graph.add_fault(error=error)

    assert [page.page_size for page in iterate_campaign_pages(client, account)] == [250]


def test_iteration_ends_after_three_socket_timeouts(build_client, graph, account):
    graph.add_fault(is_silent=True, count=None)

    with pytest.raises(GraphError) as raised:
        list(iterate_campaign_pages(build_client(timeout_seconds=0.3), account))

    assert raised.value.kind is GraphErrorKind.TIMED_OUT
    assert len(graph.requests) <= 3


@pytest.mark.parametrize("account_id", ["", "act_1/campaigns", "act_1/campaigns?"])
def test_report_request_cannot_reach_another_edge(client, graph, account_id):
    with pytest.raises(GraphError):
        client.create_insights_report(account_id, {})

    assert graph.requests == []
