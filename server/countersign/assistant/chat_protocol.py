"""One streamed request of the OpenAI-compatible chat completions protocol."""

from base64 import b64encode
from collections import defaultdict
from collections.abc import Generator, Iterable
from dataclasses import dataclass
from functools import partial
from json import JSONDecodeError
from typing import TYPE_CHECKING

import openai
from openai.types.chat import (
    ChatCompletionAssistantMessageParam,
    ChatCompletionChunk,
    ChatCompletionFunctionToolParam,
    ChatCompletionMessageParam,
)
from openai.types.chat.chat_completion_chunk import ChoiceDeltaToolCall
from pydantic import SecretStr

from countersign.core.assistant_model import (
    ModelError,
    ModelErrorKind,
    ModelRequest,
    ModelTurn,
    ToolCall,
    ToolDefinition,
    ToolTurn,
    Turn,
)
from countersign.core.settings import Settings

if TYPE_CHECKING:
    from httpx2 import Request

MAX_ARGUMENTS_LENGTH = 50_000
CONNECT_TIMEOUT_SECONDS = 5
TRANSPORT_HEADERS = {"accept", "accept-encoding", "content-length", "content-type", "host", "user-agent"}


@dataclass
class PartialToolCall:
    id: str = ""
    name: str = ""
    arguments: str = ""

    def add_fragment(self, fragment: ChoiceDeltaToolCall) -> None:
        self.id = fragment.id or self.id
        if fragment.function:
            self.name = fragment.function.name or self.name
            self.arguments += fragment.function.arguments or ""


def stream_completion(settings: Settings, request: ModelRequest) -> Generator[str | ToolCall]:
    try:
        with (
            create_client(settings) as client,
            client.chat.completions.create(
                model=settings.assistant_model_name,
                messages=[{"role": "system", "content": request.instructions}, *map(build_message, request.turns)],
                tools=[*map(build_tool, request.tools)],
                stream=True,
            ) as chunks,
        ):
            yield from read_chunks(chunks)
    except openai.APIError as error:
        status_code = error.status_code if isinstance(error, openai.APIStatusError) else None
        raise ModelError(classify_error(error), f"{type(error).__name__}, status_code={status_code}") from None
    except JSONDecodeError:
        raise ModelError(ModelErrorKind.UNAVAILABLE, "An event of the stream is not JSON") from None


def create_client(settings: Settings) -> openai.OpenAI:
    """The client sends each request once, and only to assistant_base_url."""
    request_hook = partial(replace_headers, settings.assistant_api_key)
    return openai.OpenAI(
        base_url=settings.assistant_base_url,
        api_key="set-by-replace-headers",
        max_retries=0,
        timeout=openai.Timeout(settings.assistant_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS),
        http_client=openai.DefaultHttpxClient(follow_redirects=False, event_hooks={"request": [request_hook]}),
    )


def replace_headers(api_key: SecretStr | None, request: "Request") -> None:
    """Remove the headers that the package takes from OPENAI_* variables, which belong to another provider's account."""
    for name in request.headers.keys() - TRANSPORT_HEADERS:
        del request.headers[name]
    if api_key:
        request.headers["authorization"] = f"Bearer {api_key.get_secret_value()}"


def read_chunks(chunks: Iterable[ChatCompletionChunk]) -> Generator[str | ToolCall]:
    """Tool calls arrive as fragments with an index. They are complete only once a chunk has a finish_reason."""
    calls_by_index: dict[int, PartialToolCall] = defaultdict(PartialToolCall)
    finish_reason = None
    for choice in (choice for chunk in chunks for choice in chunk.choices):
        for fragment in choice.delta.tool_calls or ():
            calls_by_index[fragment.index].add_fragment(fragment)
        if sum(len(call.arguments) for call in calls_by_index.values()) > MAX_ARGUMENTS_LENGTH:
            raise ModelError(ModelErrorKind.TOO_LONG, f"Tool arguments exceed {MAX_ARGUMENTS_LENGTH} characters")
        finish_reason = choice.finish_reason or finish_reason
        yield choice.delta.content or choice.delta.refusal or ""

    match finish_reason:
        case None:
            raise ModelError(ModelErrorKind.UNAVAILABLE, "The stream ended without a finish_reason")
        case "length":
            raise ModelError(ModelErrorKind.TOO_LONG, "finish_reason=length")
        case "content_filter":
            raise ModelError(ModelErrorKind.REFUSED, "finish_reason=content_filter")
    yield from (ToolCall(call.id, call.name, call.arguments) for call in calls_by_index.values())


def classify_error(error: openai.APIError) -> ModelErrorKind:
    if isinstance(error, openai.APITimeoutError):
        return ModelErrorKind.TIMED_OUT
    if isinstance(error, openai.RateLimitError):
        return ModelErrorKind.BUSY
    if isinstance(error, openai.APIStatusError) and error.status_code < 500:
        return ModelErrorKind.REFUSED
    return ModelErrorKind.UNAVAILABLE


def build_tool(tool: ToolDefinition) -> ChatCompletionFunctionToolParam:
    return {
        "type": "function",
        "function": {"name": tool.name, "description": tool.description, "parameters": tool.parameters},
    }


def build_message(turn: Turn) -> ChatCompletionMessageParam:
    if isinstance(turn, ToolTurn):
        return {"role": "tool", "tool_call_id": turn.call_id, "content": turn.result_json}
    if isinstance(turn, ModelTurn):
        return build_model_message(turn)
    if turn.jpeg_image is None:
        return {"role": "user", "content": turn.text}
    image_url = f"data:image/jpeg;base64,{b64encode(turn.jpeg_image).decode()}"
    return {
        "role": "user",
        "content": [{"type": "text", "text": turn.text}, {"type": "image_url", "image_url": {"url": image_url}}],
    }


def build_model_message(turn: ModelTurn) -> ChatCompletionAssistantMessageParam:
    message: ChatCompletionAssistantMessageParam = {"role": "assistant", "content": turn.text or None}
    if turn.tool_calls:
        message["tool_calls"] = [
            {"type": "function", "id": call.id, "function": {"name": call.name, "arguments": call.arguments}}
            for call in turn.tool_calls
        ]
    return message
