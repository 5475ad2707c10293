"""Puts each bad value into each field of an otherwise valid request, so that no other field masks it."""

import pytest

from tests.bad_input.cases import CASES, RequestSender
from tests.bad_input.values import BAD_JSON_VALUES, BAD_TEXTS
from tests.support.api_client import get_description
from tests.support.proposal_requests import get_refusal


def get_operation(app, case):
    method, path = case.operation.split()
    return get_description(app)["paths"][path][method.lower()]


def list_query_names(app, case):
    return [entry["name"] for entry in get_operation(app, case).get("parameters", []) if entry["in"] == "query"]


def list_body_names(app, case):
    content = get_operation(app, case).get("requestBody", {}).get("content", {})
    schema_name = content.get("application/json", {}).get("schema", {}).get("$ref", "").rpartition("/")[2]
    return list(get_description(app)["components"]["schemas"].get(schema_name, {}).get("properties", {}))


def list_field_paths(value):
    """Return the keys and indexes that lead to each nested value."""
    children = value.items() if isinstance(value, dict) else enumerate(value) if isinstance(value, list) else ()
    return [(key, *path) for key, child in children for path in [(), *list_field_paths(child)]]


def replace_field(container, path, value):
    key, *remaining_path = path
    copy = container.copy()
    copy[key] = replace_field(container[key], remaining_path, value) if remaining_path else value
    return copy


@pytest.mark.parametrize("case", CASES, ids=lambda case: case.operation)
def test_bad_value_in_any_field_gets_a_described_response_below_500(app, graph, case):
    query_names, body_names = list_query_names(app, case), list_body_names(app, case)
    sender = RequestSender(graph, case)
    body_paths = sorted({*list_field_paths(sender.valid_request.get("json")), *zip(body_names)}, key=str)

    for name in query_names:
        for text in BAD_TEXTS:
            sender.send_variant(query_string=sender.valid_request.get("query_string", {}) | {name: text})
    for path in body_paths:
        for value in BAD_JSON_VALUES:
            sender.send_variant(json=replace_field(sender.valid_request["json"], path, value))


def send_to_every_list(app, graph, **query):
    """Add query to a valid request of each paginated operation, and yield the operation with its response."""
    for case in CASES:
        if "cursor" in list_query_names(app, case):
            sender = RequestSender(graph, case)
            yield case.operation, sender.send_variant(query_string=sender.valid_request.get("query_string", {}) | query)


def test_every_list_refuses_a_bad_cursor(app, graph):
    for operation, response in send_to_every_list(app, graph, cursor="WyIxIl0.forged"):
        assert get_refusal(response) == (422, "invalid_cursor"), operation


def test_every_list_refuses_a_page_above_200_rows(app, graph):
    for operation, response in send_to_every_list(app, graph, limit=201):
        assert list(response.json["details"]["fields"]) == ["limit"], operation


@pytest.mark.parametrize("path", ["/auth/login", "/proposals"])
@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"null", b"[]", b"\xff\xfe", b"9" * 100_000, b"[" * 100_000, b'{"id":' * 1000 + b"1" + b"}" * 1000],
    ids=["empty", "truncated", "null", "array", "not UTF-8", "long number", "nested arrays", "nested objects"],
)
def test_malformed_body_is_refused(member, path, body):
    assert member.client.post(path, data=body, content_type="application/json").status_code in (400, 422)


@pytest.mark.parametrize("content_type", ["text/plain", "multipart/form-data", "application/json; charset=unknown"])
def test_body_of_another_media_type_is_refused(anonymous_client, content_type):
    assert anonymous_client.post("/auth/login", data=b"{}", content_type=content_type).status_code == 422


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi", "Bearer " + "e30." * 2000])
def test_malformed_token_gives_401(anonymous_client, header):
    assert get_refusal(anonymous_client.get("/me", headers={"Authorization": header})) == (401, "unauthorized")
