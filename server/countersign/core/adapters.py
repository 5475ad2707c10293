"""Interfaces of the external services that an entry point passes to create_app."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from flask_mail import Message


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


@dataclass(frozen=True)
class Adapters:
    mailer: Mailer
    clock: Callable[[], datetime]
