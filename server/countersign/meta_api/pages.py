"""Parsing of response bodies: one object, or one page of an edge."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from countersign.meta_api.errors import UnreadableObjectError, build_malformed_response_error
from countersign.meta_api.values import PARSE_ERRORS, parse_text

JsonObject = dict[str, Any]
T = TypeVar("T")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Page(Generic[T]):
    rows: list[T]
    # The rows that the parser refused, as Meta sent them. A row that is not a JSON object is an empty one here.
    unreadable_rows: list[JsonObject]
    # None on the last page.
    next_cursor: str | None
    # The limit that Meta accepted.
    page_size: int


def parse_page(body: JsonObject, path: str, parse: Callable[[JsonObject], T], page_size: int) -> Page[T]:
    if not isinstance(body.get("data"), list):
        raise build_malformed_response_error("data is not a list")
    rows, unreadable_rows = [], []
    for row in body["data"]:
        try:
            rows.append(parse(row))
        except PARSE_ERRORS:
            unreadable_rows.append(row if isinstance(row, dict) else {})
    if unreadable_rows:
        row_ids = [row.get("id") for row in unreadable_rows]
        logger.warning("Unreadable rows in path=%s: row_count=%d ids=%.500r", path, len(unreadable_rows), row_ids)
    return Page(rows, unreadable_rows, parse_body(body, get_next_cursor), page_size)


def get_next_cursor(body: JsonObject) -> str | None:
    """Only the absence of `next` marks the last page: that page still has an `after` cursor."""
    paging = body.get("paging") or {}
    return parse_text(paging["cursors"]["after"]) if paging.get("next") else None


def parse_body(body: JsonObject, parse: Callable[[JsonObject], T]) -> T:
    try:
        return parse(body)
    except PARSE_ERRORS as error:
        description = f"missing field {error}" if isinstance(error, KeyError) else type(error).__name__
    raise build_malformed_response_error(description, UnreadableObjectError)
