"""The production AssistantModel: a server that speaks the OpenAI-compatible chat protocol."""

from collections.abc import Generator
from urllib.parse import urlsplit

from countersign.core.assistant_model import AssistantModel, ModelRequest, ToolCall
from countersign.core.settings import Settings


class HostedModel:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.provider_name = settings.assistant_provider_name or str(urlsplit(settings.assistant_base_url).hostname)

    def stream_turn(self, request: ModelRequest) -> Generator[str | ToolCall]:
        # The openai package is slow to import, and only a worker that writes a reply needs it.
        from countersign.assistant.chat_protocol import stream_completion

        return stream_completion(self.settings, request)


def create_hosted_model(settings: Settings) -> AssistantModel | None:
    return HostedModel(settings) if settings.assistant_base_url else None
