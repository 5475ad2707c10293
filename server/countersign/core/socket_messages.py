"""Messages to the sockets of device sessions, in whichever web process holds them."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from countersign.core.database import JsonObject
from countersign.core.interfaces import SocketMessage
from countersign.core.runtime import get_adapters
from countersign.core.transactions import run_after_commit


def emit_to_sessions(session_ids: Iterable[UUID], event_name: str, data: JsonObject) -> None:
    """Send the event after the caller's commit."""
    publish_after_commit(SocketMessage([*map(str, session_ids)], event_name, data))


def close_session_sockets(session_ids: Iterable[UUID]) -> None:
    """Disconnect the sockets of session_ids after the caller's commit."""
    publish_after_commit(SocketMessage([*map(str, session_ids)], event_name=None))


def publish_after_commit(message: SocketMessage) -> None:
    if message.session_ids:
        run_after_commit(partial(get_adapters().socket_relay.publish, message))
