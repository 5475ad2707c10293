"""Parsers for the scalar formats of the Graph API.

Each accepts every JSON type that can represent its value, returns something that PostgreSQL can store, and otherwise
raises one of PARSE_ERRORS. None of them invents a value: parse_or_none is for fields that the product can do without.
"""

import logging
import re
from collections.abc import Callable, Mapping
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any, TypeVar

T = TypeVar("T")

PARSE_ERRORS = (ArithmeticError, AttributeError, LookupError, TypeError, ValueError)
ID_PATTERN = re.compile(r"\w{1,100}", re.ASCII)
# PostgreSQL refuses NUL, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
# Meta allows 400 characters. An index entry in PostgreSQL holds 2,704 bytes, and a character takes up to 4.
MAX_NAME_LENGTH = 600
# Sums of many such numbers still fit a bigint.
MAX_NUMBER = 10**15
# The value that removes a spend cap can be read back.
UNLIMITED_SPEND_CAP = 922337203685478
# An unset time is reported as the Unix epoch, shifted by up to a day.
EARLIEST_TIME = datetime(1970, 1, 3, tzinfo=UTC)
# Later times overflow when they are converted to another time zone.
LATEST_TIME = datetime(9999, 1, 1, tzinfo=UTC)

logger = logging.getLogger(__name__)


def parse_or_none(row: Mapping[str, Any], field_name: str, parse: Callable[[Any], T]) -> T | None:
    """Return None if the field is absent, null or unreadable."""
    if row.get(field_name) is None:
        return None
    try:
        return parse(row[field_name])
    except PARSE_ERRORS:
        logger.warning("Ignored the unreadable field=%s of id=%.100r", field_name, row.get("id"))
        return None


def parse_text(value: object) -> str:
    if isinstance(value, bool) or not isinstance(value, str | int | float):
        raise TypeError(f"A value of type={type(value).__name__} is not text")
    return UNSTORABLE_CHARACTERS.sub("", str(value))


def parse_name(value: object) -> str:
    return parse_text(value)[:MAX_NAME_LENGTH]


def parse_id(value: object) -> str:
    if type(value) not in (str, int) or not ID_PATTERN.fullmatch(str(value)):
        raise ValueError("The value is not an id")
    return str(value)


def parse_enum_value(value: object) -> str:
    """Accept any identifier, because Meta adds values without a version change."""
    if not isinstance(value, str) or not ID_PATTERN.fullmatch(value):
        raise ValueError("The value is not the name of an enum member")
    return value


def parse_decimal(value: object) -> Decimal:
    if isinstance(value, bool) or not isinstance(value, str | int | float):
        raise TypeError(f"A value of type={type(value).__name__} is not a number")
    number = Decimal(str(value))
    if not number.is_finite() or abs(number) >= MAX_NUMBER:
        raise ValueError(f"number={number} is not finite or not below {MAX_NUMBER}")
    return number


def parse_integer(value: object) -> int:
    """Refuse a fraction or a negative number."""
    number = parse_decimal(value)
    if number < 0 or number != int(number):
        raise ValueError(f"number={number} is not a non-negative integer")
    return int(number)


def parse_budget(value: object) -> int | None:
    """An unused budget field is absent, empty or "0"; all give None."""
    return None if value in (None, "") else parse_integer(value) or None


def parse_spend_cap(value: object) -> int | None:
    if value is not None and value != "" and Decimal(parse_text(value)) >= UNLIMITED_SPEND_CAP:
        return None
    return parse_budget(value)


def parse_time(value: object) -> datetime:
    """Accept ISO 8601 with an offset, or Unix time."""
    text = parse_text(value)
    time = datetime.fromtimestamp(parse_integer(text), UTC) if text.isdecimal() else datetime.fromisoformat(text)
    if time.tzinfo is None or time >= LATEST_TIME:
        raise ValueError(f"time={time} has no offset or is not before {LATEST_TIME}")
    return time.astimezone(UTC)


def parse_optional_time(value: object) -> datetime | None:
    """An unset time is absent, empty, 0 or near the Unix epoch; all give None."""
    time = parse_time(value) if value else None
    return time if time and time >= EARLIEST_TIME else None
