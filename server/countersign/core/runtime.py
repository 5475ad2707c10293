"""Access to the settings and adapters of the current Flask application."""

from dataclasses import dataclass, field
from datetime import datetime

import httpx
from flask import Flask, current_app

from countersign.core.adapters import Adapters
from countersign.core.settings import Settings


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
