"""The messages and chunks of the OpenAI-compatible chat completions protocol."""

import json
from base64 import b64encode
from collections.abc import Generator, Iterable
from contextlib import closing
from dataclasses import dataclass
from typing import Any, cast
from uuid import uuid4

from openai.types.chat import (
    ChatCompletionAssistantMessageParam,
    ChatCompletionChunk,
    ChatCompletionFunctionToolParam,
    ChatCompletionMessageFunctionToolCallParam,
    ChatCompletionMessageParam,
)
from openai.types.chat.chat_completion_chunk import ChoiceDelta, ChoiceDeltaToolCall

from countersign.assistant.chat_connection import stream_chunks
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

MAX_ARGUMENTS_LENGTH = 50_000


@dataclass
class PartialToolCall:
    index: int | None
    id: str = ""
    name: str = ""
    arguments: str = ""
    extra_content: dict[str, Any] | None = None

    def is_continued_by(self, fragment: ChoiceDeltaToolCall) -> bool:
        """Gemini gives parallel calls no index or the same one, and sometimes no id. Each starts with its name."""
        if not (self.name and fragment.function and fragment.function.name):
            return True
        return fragment.id == self.id if fragment.id else not is_json(self.arguments)

    def add_fragment(self, fragment: ChoiceDeltaToolCall) -> None:
        self.id = fragment.id or self.id
        self.extra_content = getattr(fragment, "extra_content", None) or self.extra_content
        if fragment.function:
            self.name = fragment.function.name or self.name
            self.arguments += fragment.function.arguments or ""

    def build_call(self) -> ToolCall:
        return ToolCall(self.id or f"call_{uuid4().hex}", self.name, self.arguments, self.extra_content)


def stream_completion(settings: Settings, request: ModelRequest) -> Generator[str | ToolCall]:
    messages: list[ChatCompletionMessageParam] = [
        {"role": "system", "content": request.instructions},
        *map(build_message, request.turns),
    ]
    with closing(stream_chunks(settings, messages, [*map(build_tool, request.tools)])) as chunks:
        yield from read_chunks(chunks)


def read_chunks(chunks: Iterable[ChatCompletionChunk | None]) -> Generator[str | ToolCall]:
    """Tool calls arrive as fragments. They are complete only once a chunk has a finish_reason."""
    calls: list[PartialToolCall] = []
    finish_reason = None
    for chunk in chunks:
        # The package does not validate chunks: a usage chunk can lack choices, and Azure's filter results lack delta.
        if chunk is None or not chunk.choices:
            yield ""
            continue
        choice = chunk.choices[0]
        delta = choice.delta or ChoiceDelta()
        for fragment in delta.tool_calls or ():
            add_call_fragment(calls, fragment)
        finish_reason = choice.finish_reason or finish_reason
        yield delta.content or delta.refusal or ""

    match finish_reason:
        case None:
            raise ModelError(ModelErrorKind.UNAVAILABLE, "The stream ended without a finish_reason")
        case "length":
            raise ModelError(ModelErrorKind.TOO_LONG, "finish_reason=length")
        case "content_filter":
            raise ModelError(ModelErrorKind.REFUSED, "finish_reason=content_filter")
    yield from (call.build_call() for call in calls)


def add_call_fragment(calls: list[PartialToolCall], fragment: ChoiceDeltaToolCall) -> None:
    call = next((call for call in reversed(calls) if call.index == fragment.index), None)
    if call is None or not call.is_continued_by(fragment):
        call = PartialToolCall(fragment.index)
        calls.append(call)
    call.add_fragment(fragment)
    if sum(len(call.arguments) for call in calls) > MAX_ARGUMENTS_LENGTH:
        raise ModelError(ModelErrorKind.TOO_LONG, f"Tool arguments exceed {MAX_ARGUMENTS_LENGTH} characters")


def is_json(text: str) -> bool:
    try:
        json.loads(text)
    except json.JSONDecodeError:
        return False
    return True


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
        message["tool_calls"] = [*map(build_tool_call, turn.tool_calls)]
    return message


def build_tool_call(call: ToolCall) -> ChatCompletionMessageFunctionToolCallParam:
    fields = {"type": "function", "id": call.id, "function": {"name": call.name, "arguments": call.arguments}}
    extra_fields = {"extra_content": call.extra_content} if call.extra_content else {}
    return cast(ChatCompletionMessageFunctionToolCallParam, fields | extra_fields)
