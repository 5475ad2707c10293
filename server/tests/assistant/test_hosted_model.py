"""The production adapter, over HTTP against a local stub of the chat completions endpoint."""

import json
import subprocess
import sys
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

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

REQUEST = ModelRequest("Be brief", [UserTurn("Hello")], [ToolDefinition("find", "Finds", {"type": "object"})])


def build_event(finish_reason=None, **delta):
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    chunk = {"id": "chatcmpl-1", "object": "chat.completion.chunk", "created": 1, "model": "m", "choices": [choice]}
    return f"data: {json.dumps(chunk)}\n\n"


def build_fragment_event(index, call_id=None, **function):
    return build_event(tool_calls=[{"index": index, "id": call_id, "function": function}])


class StubHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        stub = self.server
        stub.requests.append(
            (self.path, self.headers, json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        )
        self.send_response(stub.status)
        for name, value in {"Content-Type": "text/event-stream", **stub.headers}.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            self.wfile.write("".join(stub.events).encode())
        stub.may_close.wait()

    def log_message(self, *_arguments):
        pass


@pytest.fixture
def stub():
    with ThreadingHTTPServer(("127.0.0.1", 0), StubHandler) as server:
        server.requests, server.status, server.headers, server.may_close = [], 200, {}, Event()
        server.events = [build_event(content="Hi"), build_event("stop"), "data: [DONE]\n\n"]
        server.base_url = f"http://127.0.0.1:{server.server_port}/v1"
        server.may_close.set()
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.may_close.set()
        server.shutdown()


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


def test_silent_stream_times_out(stub):
    stub.events = [build_event(content="Hi")]
    stub.may_close.clear()

    assert read_error(stub, assistant_timeout_seconds=0.2).kind == ModelErrorKind.TIMED_OUT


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
