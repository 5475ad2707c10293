"""The interface of the language model behind the assistant."""

from collections.abc import Generator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Protocol


@dataclass(frozen=True)
class ToolDefinition:
    name: str
    description: str
    # A JSON Schema.
    parameters: dict[str, Any]


@dataclass(frozen=True)
class ToolCall:
    id: str
    name: str
    # JSON text as the model wrote it, not validated.
    arguments: str
    # Opaque data that the provider needs back with the call, such as Gemini's thought signature.
    extra_content: dict[str, Any] | None = None


@dataclass(frozen=True)
class UserTurn:
    text: str
    jpeg_image: bytes | None = None


@dataclass(frozen=True)
class ModelTurn:
    text: str
    tool_calls: Sequence[ToolCall] = ()


@dataclass(frozen=True)
class ToolTurn:
    call_id: str
    result_json: str


Turn = UserTurn | ModelTurn | ToolTurn


@dataclass(frozen=True)
class ModelRequest:
    instructions: str
    turns: Sequence[Turn]
    tools: Sequence[ToolDefinition]


class ModelErrorKind(StrEnum):
    BUSY = "provider_busy"
    UNAVAILABLE = "provider_unavailable"
    REFUSED = "provider_refused"
    TIMED_OUT = "timed_out"
    TOO_LONG = "too_long"


@dataclass(frozen=True)
class ErrorResponse:
    """The identifiers in a provider's error. status_code is None for an error event within a stream."""

    status_code: int | None = None
    code: str | None = None
    parameter: str | None = None


class ModelError(Exception):
    """The message never contains the provider's own message, which can repeat the conversation."""

    def __init__(self, kind: ModelErrorKind, message: str, response: ErrorResponse | None = None) -> None:
        super().__init__(f"{message}, {response}" if response else message)
        self.kind = kind
        self.response = response or ErrorResponse()


class AssistantModel(Protocol):
    # Who receives the conversation. A consent is valid for this name only.
    provider_name: str

    def stream_turn(self, request: ModelRequest) -> Generator[str | ToolCall]:
        """Yield text fragments and complete tool calls, or raise ModelError.

        While it waits, the generator yields empty fragments, so that the caller can close it and its connection.
        """
