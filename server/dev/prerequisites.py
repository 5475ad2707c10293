"""Checks of the services that development needs. A failure exits with a one-line message."""

import socket
import sys

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.environment import DATABASE_URL, REDIS_URL, connect_to_maintenance_database

REDIS_TIMEOUT_SECONDS = 3


def require_redis() -> None:
    try:
        with Redis.from_url(REDIS_URL, socket_connect_timeout=REDIS_TIMEOUT_SECONDS) as client:
            client.ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Redis is not available: start it or set REDIS_URL ({get_first_line(error)})")


def require_free_port(variable_name: str, port: int) -> None:
    try:
        socket.create_server(("127.0.0.1", port)).close()
    except OSError as error:
        sys.exit(f"Port {port} is not available: stop what uses it or set {variable_name} ({error.strerror})")


def create_missing_database() -> None:
    name = make_url(DATABASE_URL).database or ""
    try:
        with connect_to_maintenance_database() as connection:
            if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL is not available: start it or set DATABASE_URL ({get_first_line(error)})")
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL could not create the database {name!r} of DATABASE_URL ({get_first_line(error)})")


def get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]
