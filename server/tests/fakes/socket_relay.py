from collections.abc import Callable

from countersign.core.interfaces import SocketMessage


class InMemorySocketRelay:
    """Delivers each message to the sockets of this process before publish returns."""

    def __init__(self) -> None:
        self.error: Exception | None = None
        self._handle_message: Callable[[SocketMessage], None] | None = None

    def publish(self, message: SocketMessage) -> None:
        if self.error:
            raise self.error
        if self._handle_message:
            self._handle_message(message)

    def subscribe(self, handle_message: Callable[[SocketMessage], None], handle_gap: Callable[[], None]) -> None:
        self._handle_message = handle_message

    def reset(self) -> None:
        self.error = None
