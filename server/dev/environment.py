"""Settings and databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

import psycopg
from flask import Flask
from psycopg import sql
from sqlalchemy import make_url

from countersign.app import create_app
from countersign.core.interfaces import Adapters
from countersign.core.settings import Settings
from tests.fakes.mailer import CollectingMailer
from tests.fakes.push_sender import CollectingPushSender
from tests.fakes.socket_relay import InMemorySocketRelay

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///countersign_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


def create_dev_settings(**overrides: Any) -> Settings:
    defaults: dict[str, Any] = {
        "database_url": DATABASE_URL,
        "redis_url": REDIS_URL,
        "secret_key": "development-only-secret-key-0123456789",
        "token_encryption_keys": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
        "public_url": "http://localhost:8000",
        "trusted_proxy_count": 0,
        "smtp_host": "127.0.0.1",
        "smtp_use_tls": False,
        "mail_sender": "Countersign <countersign@example.com>",
        "meta_base_url": "http://127.0.0.1:8001",
    }
    return Settings(**defaults | overrides)


def create_tool_app(**overrides: Any) -> Flask:
    """Create an application for a command that serves no requests and sends nothing."""
    adapters = Adapters(
        mailer=CollectingMailer(),
        push_sender=CollectingPushSender(),
        socket_relay=InMemorySocketRelay(),
        clock=lambda: datetime.now(UTC),
    )
    return create_app(create_dev_settings(**overrides), adapters)


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    url = make_url(DATABASE_URL).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    name = f"countersign_tmp_{uuid4().hex[:12]}"
    with connect_to_maintenance_database() as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        connection.execute(sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(sql.Identifier(name)))
    try:
        yield make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        with connect_to_maintenance_database() as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
