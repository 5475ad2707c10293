"""The production adapter, over HTTP against a local stub of the chat completions endpoint."""

import json
import subprocess
import sys

import pytest

from countersign.assistant.hosted_model import create_hosted_model
from countersign.core.assistant_model import (
    ModelError,
    ModelErrorKind,
    ModelRequest,
    ModelTurn,
    ToolCall,
    ToolDefinition,
    ToolTurn,
    UserTurn,
)
from dev.environment import create_dev_settings
from tests.fakes.chat_provider import KEEP_ALIVE_COMMENT, build_call_events, build_event, encode_event

REQUEST = ModelRequest("Be brief", [UserTurn("Hello")], [ToolDefinition("find", "Finds", {"type": "object"})])


def build_fragment_event(index, call_id=None, **function):
    return build_event(tool_calls=[{"index": index, "id": call_id, "function": function}])


def read_outputs(stub, request=REQUEST, **settings):
    defaults = {"assistant_base_url": stub.base_url, "assistant_model_name": "test-model"}
    model = create_hosted_model(create_dev_settings(**defaults | settings))
    return [output for output in model.stream_turn(request) if output]


def read_error(stub, **settings):
    with pytest.raises(ModelError) as raised:
        read_outputs(stub, **settings)
    return raised.value


def test_streamed_text_is_yielded(stub):
    assert read_outputs(stub) == ["Hi"]


def test_request_is_sent_to_the_endpoint_with_the_operators_key(stub):
    read_outputs(stub, assistant_api_key="operator-key")

    [(path, headers, _)] = stub.requests
    assert path == "/v1/chat/completions"
    assert headers["Authorization"] == "Bearer operator-key"


def test_request_body_has_the_chat_completions_format(stub):
    turns = [UserTurn("Look", b"jpeg"), ModelTurn("", [ToolCall("call_1", "find", "{}")]), ToolTurn("call_1", "[]")]

    read_outputs(stub, ModelRequest("Be brief", turns, REQUEST.tools))

    [(_, _, body)] = stub.requests
    image_part = {"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,anBlZw=="}}
    call = {"type": "function", "id": "call_1", "function": {"name": "find", "arguments": "{}"}}
    function = {"name": "find", "description": "Finds", "parameters": {"type": "object"}}
    assert body == {
        "model": "test-model",
        "stream": True,
        "tools": [{"type": "function", "function": function}],
        "messages": [
            {"role": "system", "content": "Be brief"},
            {"role": "user", "content": [{"type": "text", "text": "Look"}, image_part]},
            {"role": "assistant", "content": None, "tool_calls": [call]},
            {"role": "tool", "tool_call_id": "call_1", "content": "[]"},
        ],
    }


def test_interleaved_tool_call_fragments_are_joined_by_index(stub):
    stub.events = [
        build_fragment_event(0, "call_a", name="find", arguments=""),
        build_fragment_event(1, "call_b", name="rank", arguments='{"limit"'),
        build_fragment_event(0, arguments='{"name": "Mü'),
        build_fragment_event(1, arguments=": 3}"),
        build_fragment_event(0, arguments='nchen"}'),
        build_event("tool_calls"),
        'data: {"choices": [], "usage": {"total_tokens": 9}}\n\n',
        "data: [DONE]\n\n",
    ]

    assert read_outputs(stub) == [
        ToolCall("call_a", "find", '{"name": "München"}'),
        ToolCall("call_b", "rank", '{"limit": 3}'),
    ]


@pytest.mark.parametrize(
    ("status", "kind"),
    [(429, "provider_busy"), (500, "provider_unavailable"), (503, "provider_unavailable"), (401, "provider_refused")],
)
def test_error_status_fails_without_a_retry(stub, status, kind):
    stub.status, stub.events = status, ['{"error": {"message": "private text"}}']

    error = read_error(stub)

    assert error.kind == kind
    assert len(stub.requests) == 1


@pytest.mark.parametrize("status", [429, 500, 503, 401])
def test_error_omits_the_response_body(stub, status):
    stub.status, stub.events = status, ['{"error": {"message": "private text"}}']

    assert "private text" not in str(read_error(stub))


def test_redirect_is_not_followed(stub):
    stub.status, stub.headers = 307, {"Location": f"{stub.base_url}/elsewhere"}

    assert read_error(stub).kind == ModelErrorKind.REFUSED
    assert len(stub.requests) == 1


@pytest.mark.parametrize("stall_text", ["", KEEP_ALIVE_COMMENT], ids=["silence", "keep-alive comments"])
def test_stream_without_chunks_times_out(stub, stall_text):
    stub.events, stub.stall_text = [build_event(content="Hi")], stall_text

    assert read_error(stub, assistant_timeout_seconds=0.2).kind == ModelErrorKind.TIMED_OUT


@pytest.mark.parametrize("index_field", [{}, {"index": 0}], ids=["no index", "same index"])
@pytest.mark.parametrize("call_ids", [("call_a", "call_b"), ("", "")], ids=["ids", "empty ids"])
def test_parallel_calls_without_distinct_indexes_stay_separate(stub, index_field, call_ids):
    stub.events = build_call_events(
        {"id": call_ids[0], "function": {"name": "find", "arguments": '{"name": "a"}'}, **index_field},
        {"id": call_ids[1], "function": {"name": "find", "arguments": '{"name": "b"}'}, **index_field},
    )

    calls = read_outputs(stub)

    assert [call.arguments for call in calls] == ['{"name": "a"}', '{"name": "b"}']
    assert calls[0].id != calls[1].id


@pytest.mark.parametrize("call_id", ["call_a", None])
def test_fragment_that_repeats_the_name_continues_its_call(stub, call_id):
    stub.events = [
        build_fragment_event(0, "call_a", name="find", arguments='{"limit"'),
        build_fragment_event(0, call_id, name="find", arguments=": 3}"),
        build_event("tool_calls"),
    ]

    assert read_outputs(stub) == [ToolCall("call_a", "find", '{"limit": 3}')]


@pytest.mark.parametrize(
    "choices", [None, [{"index": 0, "finish_reason": None, "content_filter_results": {}}]], ids=["usage", "filter"]
)
def test_chunk_without_a_delta_is_skipped(stub, choices):
    stub.events = [build_event(content="Hi"), build_event("stop"), encode_event(choices=choices)]

    assert read_outputs(stub) == ["Hi"]


def test_content_filter_without_a_delta_is_a_refusal(stub):
    stub.events = [encode_event(choices=[{"index": 0, "finish_reason": "content_filter"}])]

    assert read_error(stub).kind == ModelErrorKind.REFUSED


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"error": {"code": "model_not_found", "type": "invalid_request_error"}}, "model_not_found"),
        ([{"error": {"code": 400, "status": "INVALID_ARGUMENT"}}], "INVALID_ARGUMENT"),
        ({"error": {"code": "private text"}}, None),
        ({"error": "private text"}, None),
    ],
    ids=["OpenAI", "Gemini", "text as code", "text as error"],
)
def test_error_has_the_providers_code(stub, body, expected_code):
    stub.status, stub.events = 400, [json.dumps(body)]

    assert read_error(stub).response.code == expected_code


@pytest.mark.parametrize("headers", [{}, {"Content-Length": "100000"}], ids=["clean close", "short body"])
def test_cut_stream_is_an_error(stub, headers):
    stub.headers, stub.events = headers, [build_fragment_event(0, "call_a", name="find", arguments="{}")]

    assert read_error(stub).kind == ModelErrorKind.UNAVAILABLE


@pytest.mark.parametrize("event", ['data: {"choices": [\n\n', 'data: {"error": {"message": "overloaded"}}\n\n'])
def test_invalid_or_error_event_is_an_error(stub, event):
    stub.events = [event]

    assert read_error(stub).kind == ModelErrorKind.UNAVAILABLE


def test_answer_at_the_token_limit_is_an_error(stub):
    stub.events = [build_event("length", content="Hi")]

    assert read_error(stub).kind == ModelErrorKind.TOO_LONG


def test_openai_variables_are_ignored(stub, monkeypatch):
    for name in ("OPENAI_API_KEY", "OPENAI_ADMIN_KEY", "OPENAI_ORG_ID", "OPENAI_PROJECT_ID"):
        monkeypatch.setenv(name, "ambient")
    monkeypatch.setenv("OPENAI_CUSTOM_HEADERS", "X-Token: ambient")
    monkeypatch.setenv("OPENAI_BASE_URL", f"{stub.base_url}/ambient")

    read_outputs(stub)

    [(path, headers, _)] = stub.requests
    assert "ambient" not in f"{path} {headers}"
    assert "Authorization" not in headers


def test_there_is_no_default_provider():
    assert create_hosted_model(create_dev_settings()) is None


def test_starting_the_server_does_not_import_openai():
    script = "import sys, countersign.production; sys.exit('openai' in sys.modules)"

    assert subprocess.run([sys.executable, "-c", script], check=False).returncode == 0


def test_empty_extra_body_adds_no_fields():
    assert create_dev_settings(assistant_extra_body="").assistant_extra_body == {}
