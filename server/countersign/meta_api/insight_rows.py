"""Parsing of one insights row."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any

from countersign.meta_api.actions import PURCHASE_ACTION_TYPES, index_actions, parse_count
from countersign.meta_api.client import JsonObject
from countersign.meta_api.results import Result, parse_result
from countersign.meta_api.values import PARSE_ERRORS, parse_decimal, parse_id, parse_name, parse_or_none

MAX_DECIMAL_PLACES = 6

logger = logging.getLogger(__name__)


class InsightLevel(StrEnum):
    AD_SET = "adset"
    AD = "ad"


@dataclass(frozen=True)
class InsightTotals:
    """Unlike budgets, `spend` and `purchase_value` are in major units."""

    spend: Decimal = Decimal(0)
    impressions: int = 0
    clicks: int = 0
    link_clicks: int = 0
    purchases: int = 0
    purchase_value: Decimal = Decimal(0)


@dataclass(frozen=True)
class InsightRow:
    """One day of an ad set or ad. The object and its campaign may be deleted, and so in no list."""

    day: date
    external_id: str
    campaign_external_id: str
    campaign_name: str
    totals: InsightTotals
    # None if the row does not say what the ad set optimizes for.
    result: Result | None = None
    # Whether a metric was unreadable, and is zero in totals.
    is_partial: bool = False


def parse_insight_row(row: JsonObject, level: InsightLevel) -> InsightRow:
    """Raise one of PARSE_ERRORS if the row's day, object or campaign is unknown."""
    day, external_id, campaign_id = parse_row_day(row), parse_id(row[f"{level}_id"]), parse_id(row["campaign_id"])
    values: dict[str, Any] = {}
    for name, parse_metric in METRIC_PARSERS.items():
        try:
            values[name] = parse_metric(row)
        except PARSE_ERRORS:
            logger.warning("Unreadable metric=%s in the insights of id=%s on day=%s", name, external_id, day)
    return InsightRow(
        day=day,
        external_id=external_id,
        campaign_external_id=campaign_id,
        campaign_name=parse_or_none(row, "campaign_name", parse_name) or campaign_id,
        totals=InsightTotals(**values),
        result=parse_result(row),
        is_partial=len(values) < len(METRIC_PARSERS),
    )


def parse_row_day(row: JsonObject) -> date:
    """A daily row states its day twice, so one readable date is enough."""
    days = {day for name in ("date_start", "date_stop") if (day := parse_or_none(row, name, date.fromisoformat))}
    if len(days) != 1:
        raise ValueError(f"The row's dates={sorted(days)} are not one day")
    return days.pop()


def has_delivery(row: JsonObject) -> bool:
    """Return False only if the row states that nothing was spent, and every other metric is zero too."""
    try:
        return "spend" not in row or any(parse_metric(row) for parse_metric in METRIC_PARSERS.values())
    except PARSE_ERRORS:
        return True


def parse_amount(value: object) -> Decimal:
    amount = parse_decimal(value)
    if amount < 0:
        raise ValueError(f"amount={amount} is negative")
    # PostgreSQL refuses a number with thousands of decimal places.
    return amount if int(amount.as_tuple().exponent) >= -MAX_DECIMAL_PLACES else round(amount, MAX_DECIMAL_PLACES)


def parse_spend(row: JsonObject) -> Decimal:
    """Meta omits metrics that are zero, but impressions without any spend field are not known to be free."""
    has_no_delivery = row.get("spend") is None and row.get("impressions") in (None, "0", 0)
    return Decimal(0) if has_no_delivery else parse_amount(row["spend"])


def parse_count_field(row: JsonObject, field_name: str) -> int:
    return 0 if row.get(field_name) is None else parse_count(row[field_name])


def get_purchase_metric(row: JsonObject, field_name: str) -> object:
    """Take the count and the value from the same action type."""
    counts = index_actions(row.get("actions"))
    action_type = next((name for name in PURCHASE_ACTION_TYPES if name in counts), PURCHASE_ACTION_TYPES[0])
    return index_actions(row.get(field_name)).get(action_type, 0)


METRIC_PARSERS: dict[str, Callable[[JsonObject], Decimal | int]] = {
    "spend": parse_spend,
    "impressions": lambda row: parse_count_field(row, "impressions"),
    "clicks": lambda row: parse_count_field(row, "clicks"),
    "link_clicks": lambda row: parse_count_field(row, "inline_link_clicks"),
    "purchases": lambda row: parse_count(get_purchase_metric(row, "actions")),
    "purchase_value": lambda row: parse_amount(get_purchase_metric(row, "action_values")),
}
