"""Parsers for the scalar formats of the Graph API."""

from datetime import UTC, datetime


def parse_time(text: str) -> datetime:
    return datetime.strptime(text, "%Y-%m-%dT%H:%M:%S%z").astimezone(UTC)


def parse_optional_time(text: str | None) -> datetime | None:
    return parse_time(text) if text else None


def parse_budget(text: str | None) -> int | None:
    """An unused budget field is absent or "0"; both give None."""
    return int(text or 0) or None
