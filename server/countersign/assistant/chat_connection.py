"""The HTTP connection of one streamed chat completion, which the caller can close at any time."""

import asyncio
import re
from collections import deque
from collections.abc import Generator
from functools import partial
from json import JSONDecodeError
from typing import TYPE_CHECKING

import openai
from openai.types.chat import ChatCompletionChunk, ChatCompletionFunctionToolParam, ChatCompletionMessageParam
from pydantic import SecretStr

from countersign.core.assistant_model import ErrorResponse, ModelError, ModelErrorKind
from countersign.core.settings import Settings

if TYPE_CHECKING:
    from httpx2 import Request

CONNECT_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.1
TRANSPORT_HEADERS = {"accept", "accept-encoding", "content-length", "content-type", "host", "user-agent"}
IDENTIFIER_PATTERN = re.compile(r"[\w.\[\]-]{1,80}", re.ASCII)


def stream_chunks(
    settings: Settings, messages: list[ChatCompletionMessageParam], tools: list[ChatCompletionFunctionToolParam]
) -> Generator[ChatCompletionChunk | None]:
    """Yield each chunk, and None after each POLL_INTERVAL_SECONDS.

    The synchronous client blocks while a provider is silent or sends only keep-alive comments. A task can be cancelled
    in any phase: closing this generator closes the runner, which cancels the download and so closes the connection.
    """
    chunks: deque[ChatCompletionChunk] = deque()
    with asyncio.Runner() as runner:
        download = runner.get_loop().create_task(download_chunks(settings, messages, tools, chunks))
        while not download.done():
            runner.run(asyncio.wait([download], timeout=POLL_INTERVAL_SECONDS))
            while chunks:
                yield chunks.popleft()
            yield None
        download.result()


async def download_chunks(
    settings: Settings,
    messages: list[ChatCompletionMessageParam],
    tools: list[ChatCompletionFunctionToolParam],
    chunks: deque[ChatCompletionChunk],
) -> None:
    """Append to chunks. Only a chunk restarts the timeout; a keep-alive comment does not."""
    timeout_seconds = settings.assistant_timeout_seconds
    try:
        async with (
            create_client(settings) as client,
            asyncio.timeout(timeout_seconds) as timeout,
            await client.chat.completions.create(
                model=settings.assistant_model_name,
                messages=messages,
                tools=tools,
                stream=True,
                extra_body=settings.assistant_extra_body,
            ) as stream,
        ):
            async for chunk in stream:
                chunks.append(chunk)
                timeout.reschedule(asyncio.get_running_loop().time() + timeout_seconds)
    except TimeoutError:
        raise ModelError(ModelErrorKind.TIMED_OUT, f"No chunk within timeout_seconds={timeout_seconds}") from None
    except openai.APIConnectionError as error:
        raise ModelError(ModelErrorKind.UNAVAILABLE, type(error).__name__) from None
    except openai.APIError as error:
        raise ModelError(classify_error(error), type(error).__name__, parse_error_response(error)) from None
    except JSONDecodeError:
        raise ModelError(ModelErrorKind.UNAVAILABLE, "An event of the stream is not JSON") from None


def create_client(settings: Settings) -> openai.AsyncOpenAI:
    """The client sends each request once, and only to assistant_base_url."""
    request_hook = partial(replace_headers, settings.assistant_api_key)
    return openai.AsyncOpenAI(
        base_url=settings.assistant_base_url,
        api_key="set-by-replace-headers",
        max_retries=0,
        timeout=openai.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
        http_client=openai.DefaultAsyncHttpxClient(follow_redirects=False, event_hooks={"request": [request_hook]}),
    )


async def replace_headers(api_key: SecretStr | None, request: "Request") -> None:
    """Remove the headers that the package takes from OPENAI_* variables, which belong to another provider's account."""
    for name in request.headers.keys() - TRANSPORT_HEADERS:
        del request.headers[name]
    if api_key:
        request.headers["authorization"] = f"Bearer {api_key.get_secret_value()}"


def classify_error(error: openai.APIError) -> ModelErrorKind:
    if isinstance(error, openai.RateLimitError):
        return ModelErrorKind.BUSY
    if isinstance(error, openai.APIStatusError) and error.status_code < 500:
        return ModelErrorKind.REFUSED
    return ModelErrorKind.UNAVAILABLE


def parse_error_response(error: openai.APIError) -> ErrorResponse:
    status_code = error.status_code if isinstance(error, openai.APIStatusError) else None
    match error.body:
        # Gemini wraps its error in a list, and names it in status.
        case [{"error": {"status": code}}]:
            return ErrorResponse(status_code, parse_identifier(code))
        case _:
            return ErrorResponse(status_code, parse_identifier(error.code or error.type), parse_identifier(error.param))


def parse_identifier(value: object) -> str | None:
    """Discard free text, which can repeat the conversation."""
    return str(value) if value and IDENTIFIER_PATTERN.fullmatch(str(value)) else None
