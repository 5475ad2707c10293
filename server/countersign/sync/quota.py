"""Backoff that leaves a share of Meta's quota for applies."""

from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError, GraphErrorKind

MAX_USAGE_PERCENT = 75
# The hourly quota's header states a wait only once the quota is used up.
DEFAULT_WAIT_SECONDS = 300


def require_spare_quota(client: GraphClient) -> None:
    """Raise a rate limit error if the last response reported usage of MAX_USAGE_PERCENT or more."""
    usage = client.last_usage
    if usage is not None and usage.percent >= MAX_USAGE_PERCENT:
        raise GraphError(
            GraphErrorKind.RATE_LIMITED,
            f"usage_percent={usage.percent} has reached the sync's limit of {MAX_USAGE_PERCENT}",
            retry_after_seconds=usage.wait_seconds or DEFAULT_WAIT_SECONDS,
        )
