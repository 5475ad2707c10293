"""Quota usage, as reported in the response headers."""

import json
import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from countersign.meta_api.values import PARSE_ERRORS, parse_decimal, parse_or_none

logger = logging.getLogger(__name__)

POINTS_BY_METHOD = {"GET": 1, "POST": 3}
# Meta accepts one edit of an object in this time.
EDIT_INTERVAL = timedelta(seconds=30)
# The hourly quota's header states a wait only once the quota is used up.
DEFAULT_WAIT_SECONDS = 60
LIMITED_TIER = "development_access"
LIMITED_TIER_POINTS, FULL_TIER_POINTS = 60, 9000
SCORE_HEADER = "X-Ad-Account-Usage"
FLAT_HEADERS = (SCORE_HEADER, "X-FB-Ads-Insights-Throttle", "X-App-Usage")
BUSINESS_HEADER = "X-Business-Use-Case-Usage"
PERCENT_KEYS = ("call_count", "total_cputime", "total_time", "acc_id_util_pct", "app_id_util_pct")
MAX_WAIT_SECONDS = 24 * 3600


@dataclass(frozen=True)
class GraphUsage:
    """`percent` is the highest usage among the quotas; `wait_seconds` is the longest time until one resets."""

    percent: float
    wait_seconds: int
    access_tier: str | None
    # The usage of the account's score alone. Meta does not always report it.
    score_percent: float | None = None


def parse_usage(headers: Mapping[str, str]) -> GraphUsage | None:
    """Return None if the headers are absent or malformed: they are advisory and must not fail a request."""
    try:
        quotas = parse_quotas(headers)
        if not quotas:
            return None
        return GraphUsage(
            percent=max(parse_percent(quota.get(key, 0)) for quota in quotas for key in PERCENT_KEYS),
            wait_seconds=min(max(0, *map(get_wait_seconds, quotas)), MAX_WAIT_SECONDS),
            access_tier=next(filter(None, (quota.get("ads_api_access_tier") for quota in quotas)), None),
            score_percent=parse_or_none(json.loads(headers.get(SCORE_HEADER, "{}")), "acc_id_util_pct", parse_percent),
        )
    except PARSE_ERRORS:
        logger.warning("Ignored a malformed Graph API usage header")
        return None


def parse_quotas(headers: Mapping[str, str]) -> list[dict[str, Any]]:
    quotas = [json.loads(headers[name]) for name in FLAT_HEADERS if name in headers]
    for use_cases in json.loads(headers.get(BUSINESS_HEADER, "{}")).values():
        quotas.extend(use_cases)
    return quotas


def parse_percent(value: object) -> float:
    return float(parse_decimal(value))


def get_wait_seconds(quota: Mapping[str, Any]) -> int:
    regain_access_minutes = int(quota.get("estimated_time_to_regain_access", 0))
    return max(regain_access_minutes * 60, int(quota.get("reset_time_duration", 0)))


def get_point_limit(usage: GraphUsage) -> int:
    """Return the points that an ad account may use in 300 s."""
    return LIMITED_TIER_POINTS if usage.access_tier == LIMITED_TIER else FULL_TIER_POINTS
