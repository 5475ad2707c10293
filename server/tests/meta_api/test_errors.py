import logging
import socket
import traceback
from dataclasses import replace

import pytest

from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import fetch_campaign
from countersign.meta_api.tokens import fetch_token_info
from countersign.meta_api.writes import AdWriteClient, update_ad_object
from tests.fakes.graph_api import ACCESS_TOKEN, APP_SECRET


def capture_error(operation, *arguments):
    with pytest.raises(GraphError) as raised:
        operation(*arguments)
    return raised.value


@pytest.mark.parametrize(
    ("error", "expected_kind"),
    [
        ({"code": 80004}, GraphErrorKind.RATE_LIMITED),
        ({"code": 80000}, GraphErrorKind.RATE_LIMITED),
        ({"code": 4, "is_transient": True}, GraphErrorKind.RATE_LIMITED),
        ({"code": 190, "error_subcode": 463}, GraphErrorKind.TOKEN_EXPIRED),
        ({"code": 190, "error_subcode": 460}, GraphErrorKind.TOKEN_INVALID),
        ({"code": 102}, GraphErrorKind.TOKEN_INVALID),
        ({"code": 190, "error_subcode": 459}, GraphErrorKind.USER_CHECKPOINT),
        ({"code": 368}, GraphErrorKind.POLICY_BLOCK),
        ({"code": 10}, GraphErrorKind.PERMISSION_MISSING),
        ({"code": 294}, GraphErrorKind.PERMISSION_MISSING),
        ({"code": 100, "error_subcode": 33}, GraphErrorKind.NOT_FOUND),
        ({"code": 2635}, GraphErrorKind.VERSION_EXPIRED),
        ({"code": 1487534}, GraphErrorKind.TOO_MUCH_DATA),
        ({"code": 100, "error_subcode": 1885272}, GraphErrorKind.REJECTED),
        ({"code": 1487901}, GraphErrorKind.REJECTED),
    ],
)
def test_http_400_is_a_definite_refusal_classified_by_code(client, graph, campaign, error, expected_kind):
    graph.add_fault(error=error)

    failure = capture_error(update_ad_object, client, campaign.id, {"status": "PAUSED"})

    assert failure.kind == expected_kind
    assert failure.is_outcome_unknown is False


@pytest.mark.parametrize(
    "fault",
    [
        {"error": "server_error"},
        {"error": {"code": 1}},
        {"error": {"code": 100}, "http_status": 503},
        {"error": {"code": 100, "is_transient": True}},
        {"body": "<html>Bad gateway</html>", "http_status": 502},
        {"body": "<html>Signed out</html>"},
        {"body": "true"},
        {"body": {}},
        {"body": {"success": False}},
        {"body": {"success": True}, "http_status": 302, "headers": {"Location": "/v27.0/1"}},
        {"drops_connection": True},
    ],
    ids=str,
)
def test_write_without_a_clear_answer_ends_as_unknown_without_a_retry(client, graph, campaign, fault):
    graph.add_fault(**fault)

    failure = capture_error(update_ad_object, client, campaign.id, {"status": "PAUSED"})

    assert failure.kind == GraphErrorKind.UNAVAILABLE
    assert failure.is_outcome_unknown is True
    assert len(graph.requests) == 1


def test_timeout_has_an_unknown_outcome(build_client, graph, campaign):
    fault = graph.add_fault(is_silent=True, takes_effect=True)

    failure = capture_error(update_ad_object, build_client(timeout_seconds=0.5), campaign.id, {"status": "PAUSED"})

    assert fault.reached.wait(10)
    assert failure.is_outcome_unknown is True
    assert campaign.status == "PAUSED"
    assert len(graph.writes) == 1


def test_refused_connection_has_a_known_outcome(http_client, graph):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        api_url = f"http://127.0.0.1:{unlistening_socket.getsockname()[1]}/v27.0"

        failure = capture_error(
            update_ad_object, AdWriteClient(http_client, api_url, graph.credentials, 5), "1", {"status": "PAUSED"}
        )

    assert failure.kind == GraphErrorKind.UNAVAILABLE
    assert failure.is_outcome_unknown is False


def test_object_without_a_required_field_raises(client, graph, campaign):
    graph.add_fault(body={"id": campaign.id})

    assert "missing field 'status'" in capture_error(fetch_campaign, client, campaign.id).user_message


def test_wrong_app_secret_is_distinct_from_a_wrong_token(build_client, graph, campaign):
    client = build_client(replace(graph.credentials, app_secret="other"))

    assert capture_error(fetch_campaign, client, campaign.id).kind is GraphErrorKind.APP_SECRET_INVALID


@pytest.mark.parametrize("access_token", ["", "EAA\nB", "EAA B", "EAAé"])
def test_token_that_is_not_a_header_value_is_refused_without_a_request(build_client, graph, campaign, access_token):
    client = build_client(replace(graph.credentials, access_token=access_token))

    assert capture_error(fetch_campaign, client, campaign.id).kind is GraphErrorKind.TOKEN_INVALID
    assert graph.requests == []


@pytest.mark.parametrize("object_id", ["", "../1", "1?method=delete", "1 2"])
def test_malformed_id_is_refused_without_a_request(client, graph, object_id):
    assert capture_error(fetch_campaign, client, object_id).kind is GraphErrorKind.NOT_FOUND
    assert graph.requests == []


def test_secrets_echoed_by_meta_are_redacted(client, graph, campaign):
    secrets = f"{ACCESS_TOKEN} {APP_SECRET} {graph.credentials.compute_proof()}"
    graph.add_fault(error={"code": 190, "message": f"Malformed access token {secrets}"})

    failure = capture_error(fetch_campaign, client, campaign.id)

    assert failure.user_message == "Malformed access token [redacted] [redacted] [redacted]"


@pytest.mark.parametrize("fault", [{"drops_connection": True}, {"error": "token_invalid"}, {"body": {}}], ids=str)
def test_error_cannot_expose_the_token_in_a_traceback(client, graph, fault):
    graph.add_fault(**fault)

    failure = capture_error(fetch_token_info, client)

    assert failure.__cause__ is None
    assert failure.__context__ is None
    assert ACCESS_TOKEN not in "".join(traceback.format_exception(failure))


def test_debug_logs_contain_no_secret(client, graph, campaign, caplog):
    with caplog.at_level(logging.DEBUG):
        fetch_campaign(client, campaign.id)
        fetch_token_info(client)

    assert ACCESS_TOKEN not in caplog.text
    assert APP_SECRET not in caplog.text
    assert graph.credentials.compute_proof() not in caplog.text


def test_credentials_repr_has_no_values(graph):
    assert repr(graph.credentials) == "GraphCredentials()"
