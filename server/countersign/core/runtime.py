"""Access to the settings, adapters and request id of the current Flask application."""

import hmac
from contextvars import ContextVar
from dataclasses import dataclass, field
from datetime import datetime

import httpx
from flask import Flask, current_app

from countersign.core.interfaces import Adapters
from countersign.core.settings import Settings

CONSOLE_PATH = "/console"

# Connects the log lines of a request, and of the tasks that it queues.
current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    adapters: Adapters
    http_client: httpx.Client = field(default_factory=httpx.Client)


def init_runtime(app: Flask, settings: Settings, adapters: Adapters) -> None:
    app.extensions["countersign"] = Runtime(settings, adapters)


def get_runtime() -> Runtime:
    runtime: Runtime = current_app.extensions["countersign"]
    return runtime


def get_settings() -> Settings:
    return get_runtime().settings


def get_adapters() -> Adapters:
    return get_runtime().adapters


def get_now() -> datetime:
    """Return the current time in UTC. Queries take it as a parameter and never call SQL now()."""
    return get_adapters().clock()


def build_console_url(path: str = "") -> str:
    """Return the absolute URL of a console page. It is based on PUBLIC_URL, never on a request's Host header."""
    return f"{get_settings().public_url.rstrip('/')}{CONSOLE_PATH}{path}"


def hash_with_secret_key(text: str) -> str:
    """For a value such as a code or an IP address, whose unkeyed hash can be reversed by trying every value."""
    return hmac.new(get_settings().secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()
