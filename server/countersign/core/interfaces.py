"""Interfaces of the external services that an entry point passes to create_app."""

from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from flask_mail import Message

from countersign.core.assistant_model import AssistantModel


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


class PushSender(Protocol):
    def send(self, user_id: UUID, kind: str, payload: dict[str, Any]) -> None:
        """Deliver a stored notification. After a ConnectionError it is sent again later."""


@dataclass(frozen=True)
class SocketMessage:
    session_ids: list[str]
    # None disconnects the sockets.
    event_name: str | None
    data: dict[str, Any] = field(default_factory=dict)


class SocketRelay(Protocol):
    """Carries messages from any process to the web processes, which hold the sockets."""

    def publish(self, message: SocketMessage) -> None:
        """Raise ConnectionError if the message was not accepted."""

    def subscribe(self, handle_message: Callable[[SocketMessage], None], handle_gap: Callable[[], None]) -> None:
        """Start receiving, unless already started. handle_gap is called when messages may have been missed."""


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    push_sender: PushSender
    socket_relay: SocketRelay
    clock: Callable[[], datetime]
    # None if the operator has not set up the assistant.
    assistant_model: AssistantModel | None = None
    # Runs after-commit callbacks in order and outside the request, which therefore never waits for Redis.
    executor: Executor = field(default_factory=lambda: ThreadPoolExecutor(max_workers=1))
