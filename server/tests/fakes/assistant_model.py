"""An AssistantModel that plays back prepared turns."""

import json
from collections.abc import Callable, Generator, Iterable
from typing import Any
from uuid import uuid4

from countersign.core.assistant_model import ModelRequest, ToolCall, ToolTurn

# A function runs when its position is reached, so that a test can act in the middle of a reply.
ScriptItem = str | ToolCall | BaseException | Callable[[], object]


def build_call(tool_name: str, /, **arguments: Any) -> ToolCall:
    return ToolCall(f"call_{uuid4().hex}", tool_name, json.dumps(arguments, default=str))


class ScriptedModel:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.provider_name = "Test provider"
        self.requests: list[ModelRequest] = []
        self.script()

    def script(self, *turns: Iterable[ScriptItem]) -> None:
        """Each argument is one turn. After the last, every turn is the text "Done."."""
        self.turns = iter(turns)

    def stream_turn(self, request: ModelRequest) -> Generator[str | ToolCall]:
        self.requests.append(request)
        for item in next(self.turns, ["Done."]):
            if isinstance(item, BaseException):
                raise item
            if callable(item):
                item()
            else:
                yield item

    def list_tool_results(self) -> list[Any]:
        return [json.loads(turn.result_json) for turn in self.requests[-1].turns if isinstance(turn, ToolTurn)]
