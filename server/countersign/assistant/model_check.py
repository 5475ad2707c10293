"""A trial of the configured model, with the production instructions and tools but no stored data."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

from countersign.assistant.prompt import build_instructions
from countersign.assistant.tools.registry import list_tool_definitions
from countersign.core.assistant_model import (
    AssistantModel,
    ModelError,
    ModelErrorKind,
    ModelRequest,
    ModelTurn,
    ToolCall,
    ToolTurn,
    Turn,
    UserTurn,
)
from countersign.core.settings import DEFAULT_LOCALE

IMAGE_PATH = Path(__file__).with_suffix(".jpg")
IMAGE_COLOR = "yellow"
CONTEXT_ADVICE = "Raise the model's context length (OLLAMA_CONTEXT_LENGTH for Ollama), or change ASSISTANT_MODEL_NAME"
IMAGE_ADVICE = "Set ASSISTANT_MODEL_NAME to a model with image input. Until then, replies cannot describe photos"


@dataclass(frozen=True)
class CheckResult:
    name: str
    # None if the check passed. Otherwise it names the setting to change.
    problem: str | None


def check_model(model: AssistantModel) -> Iterator[CheckResult]:
    """The image check runs only after the tool check passed, so that its refusal is due to the image."""
    tool_problem = find_problem(check_tool_call, model, get_error_advice)
    yield CheckResult("Tool call", tool_problem)
    if tool_problem is None:
        yield CheckResult("Image", find_problem(check_image, model, get_image_error_advice))


def find_problem(
    check: Callable[[AssistantModel], str | None], model: AssistantModel, get_advice: Callable[[ModelError], str]
) -> str | None:
    try:
        return check(model)
    except ModelError as error:
        return f"{error}. {get_advice(error)}"


def check_tool_call(model: AssistantModel) -> str | None:
    question = UserTurn("Call find_accounts, and tell me how many ad accounts I have.")
    turn = fetch_turn(model, question)
    if not turn.tool_calls:
        return f"The model called no tool. It must support tool calls. {CONTEXT_ADVICE}"
    results = [ToolTurn(call.id, '{"accounts":[],"total_count":0}') for call in turn.tool_calls]
    answer = fetch_turn(model, question, turn, *results)
    return None if answer.text or answer.tool_calls else f"The model ignored the tool result. {CONTEXT_ADVICE}"


def check_image(model: AssistantModel) -> str | None:
    answer = fetch_turn(model, UserTurn("Name the color of this photo in one word.", IMAGE_PATH.read_bytes()))
    return None if IMAGE_COLOR in answer.text.lower() else f"The model did not see the image. {IMAGE_ADVICE}"


def fetch_turn(model: AssistantModel, *turns: Turn) -> ModelTurn:
    outputs = [*model.stream_turn(ModelRequest(build_instructions(DEFAULT_LOCALE), turns, list_tool_definitions()))]
    text = "".join(output for output in outputs if isinstance(output, str))
    return ModelTurn(text, [output for output in outputs if isinstance(output, ToolCall)])


def get_error_advice(error: ModelError) -> str:
    response = error.response
    if error.kind == ModelErrorKind.TIMED_OUT:
        return "Raise ASSISTANT_TIMEOUT_SECONDS, or set ASSISTANT_MODEL_NAME to a faster model"
    if error.kind == ModelErrorKind.BUSY:
        return "Check the quota and billing of ASSISTANT_API_KEY"
    if error.kind == ModelErrorKind.TOO_LONG or response.code == "context_length_exceeded":
        return CONTEXT_ADVICE
    if error.kind == ModelErrorKind.UNAVAILABLE:
        return "Check ASSISTANT_BASE_URL, and that the provider is running"
    if response.status_code in (401, 403):
        return "Check ASSISTANT_API_KEY"
    if response.status_code not in (400, 422):
        return "Check ASSISTANT_BASE_URL and ASSISTANT_MODEL_NAME"
    if response.parameter == "reasoning_effort":
        return 'Set ASSISTANT_EXTRA_BODY to {"reasoning_effort": "none"}, or remove that field if it is set'
    return "Check that ASSISTANT_MODEL_NAME supports tool calls, then ASSISTANT_EXTRA_BODY and ASSISTANT_API_KEY"


def get_image_error_advice(error: ModelError) -> str:
    return get_error_advice(error) if error.kind in (ModelErrorKind.BUSY, ModelErrorKind.TIMED_OUT) else IMAGE_ADVICE
