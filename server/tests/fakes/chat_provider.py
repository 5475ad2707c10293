"""A local HTTP stand-in for a chat completions endpoint, with the behaviours of real providers."""

import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from select import select
from threading import Event

KEEP_ALIVE_COMMENT = ": keep-alive\n\n"
MAX_STALL_POLL_COUNT = 400


def encode_event(**chunk):
    return f"data: {json.dumps({'id': 'chatcmpl-1', 'object': 'chat.completion.chunk', **chunk})}\n\n"


def build_event(finish_reason=None, **delta):
    return encode_event(choices=[{"index": 0, "delta": delta, "finish_reason": finish_reason}])


def build_text_events(text):
    return [build_event(content=text), build_event("stop"), "data: [DONE]\n\n"]


def build_call_events(*calls):
    """As Gemini does, send each call whole and finish with stop."""
    return [*(build_event(tool_calls=[call]) for call in calls), build_event("stop")]


def build_signed_call(name):
    extra_content = {"google": {"thought_signature": "c2lnbmF0dXJl"}}
    return {"id": "call_a", "function": {"name": name, "arguments": "{}"}, "extra_content": extra_content}


def refuse_unsigned_calls(body):
    """Gemini's rule, which covers the calls after the latest question."""
    question_index = max(index for index, message in enumerate(body["messages"]) if message["role"] == "user")
    calls = [message["tool_calls"][0] for message in body["messages"][question_index:] if "tool_calls" in message]
    if any(call.get("extra_content") != build_signed_call("")["extra_content"] for call in calls):
        return [{"error": {"code": 400, "message": "Missing a thought_signature", "status": "INVALID_ARGUMENT"}}]
    return None


def refuse_tools_with_reasoning(body):
    """The rule of recent OpenAI models."""
    if body["tools"] and body.get("reasoning_effort") != "none":
        return {"error": {"type": "invalid_request_error", "param": "reasoning_effort", "code": None}}
    return None


def refuse_images(body):
    if any(isinstance(message["content"], list) for message in body["messages"]):
        return {"error": {"type": "invalid_request_error", "param": "messages.[1].content.[1].type", "code": None}}
    return None


class ChatProviderHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        provider = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        provider.requests.append((self.path, self.headers, body))
        if error := provider.find_error(body):
            self.send_events(provider.error_status, [json.dumps(error)])
            return
        if provider.status:
            self.send_events(provider.status, provider.turns.pop(0) if provider.turns else provider.events)
        if provider.stall_text is not None:
            self.stall_until_disconnect()

    def send_events(self, status, events):
        self.send_response(status)
        for name, value in {"Content-Type": "text/event-stream", **self.server.headers}.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            self.wfile.write("".join(events).encode())

    def stall_until_disconnect(self):
        self.server.on_stall()
        for _ in range(MAX_STALL_POLL_COUNT):
            with suppress(ConnectionError):
                self.wfile.write(self.server.stall_text.encode())
            # The request has been read, so the socket becomes readable only when the client closes it.
            if select([self.connection], [], [], 0.05)[0]:
                self.server.disconnected.set()
                return

    def log_message(self, *_arguments):
        pass


class FakeChatProvider(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ChatProviderHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        # With status None, not even the headers are sent.
        self.status, self.headers = 200, {}
        # Each request takes the next item of turns, and events once there is none.
        self.turns, self.events = [], build_text_events("Hi")
        # Returns the error body for a request body that the provider refuses.
        self.find_error, self.error_status = lambda _body: None, 400
        # Unless None, it is repeated after the events until the client disconnects.
        self.stall_text = None
        self.on_stall = lambda: None
        self.disconnected = Event()
