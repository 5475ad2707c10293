from collections.abc import Callable, Iterator
from typing import Any

from flask import Flask

class ConnectionRefusedError(Exception): ...  # noqa: A001

class _Manager:
    def get_participants(self, namespace: str, room: str | list[str]) -> Iterator[tuple[str, str]]: ...

class _Server:
    manager: _Manager
    def emit(self, event: str, data: object = ..., to: str | list[str] = ...) -> None: ...
    def disconnect(self, sid: str) -> None: ...

class SocketIO:
    server: _Server
    def __init__(self, app: Flask, **options: Any) -> None: ...
    def on_event(self, message: str, handler: Callable[..., object]) -> None: ...

def join_room(room: str) -> None: ...
