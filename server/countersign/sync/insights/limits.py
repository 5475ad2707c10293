"""The size of insights requests. Each refusal reduces it: smaller pages, then shorter ranges, then reports."""

import math
from datetime import timedelta
from uuid import UUID

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import PAGE_SIZE
from countersign.meta_api.insight_rows import InsightLevel
from countersign.sync.insights.models import InsightLimits

MAX_RANGE_DAY_COUNT = 8
# A refusal can be a passing fault of Meta's, so reduced limits do not last.
LIMIT_LIFETIME = timedelta(days=7)
FAILED_LIMIT_LIFETIME = timedelta(hours=1)


def load_limits(ad_account_id: UUID, level: InsightLevel) -> InsightLimits:
    limits = db.session.get(InsightLimits, (ad_account_id, level), populate_existing=True)
    if limits is None or (limits.expires_at and limits.expires_at <= get_now()):
        defaults = {"page_size": PAGE_SIZE, "day_count": MAX_RANGE_DAY_COUNT, "uses_reports": False, "expires_at": None}
        return db.session.merge(InsightLimits(ad_account_id=ad_account_id, level=level, **defaults))
    return limits


def record_page_size(limits: InsightLimits, page_size: int) -> None:
    if page_size < limits.page_size:
        limits.page_size, limits.expires_at = page_size, get_now() + LIMIT_LIFETIME


def reduce_limits(limits: InsightLimits, refused_day_count: int) -> bool:
    """Return False if nothing is left to try, because a report of a single day failed."""
    if refused_day_count == 1:
        return switch_to_reports(limits)
    limits.day_count, limits.expires_at = math.ceil(refused_day_count / 2), get_now() + LIMIT_LIFETIME
    return True


def switch_to_reports(limits: InsightLimits) -> bool:
    """Return False if reports are in use already."""
    if limits.uses_reports:
        return False
    limits.page_size, limits.day_count, limits.uses_reports = PAGE_SIZE, MAX_RANGE_DAY_COUNT, True
    limits.expires_at = get_now() + LIMIT_LIFETIME
    return True


def record_failure(limits: InsightLimits) -> None:
    """Reports that fail are not known to be what the account needs, so the default limits return sooner."""
    if limits.uses_reports and limits.expires_at:
        limits.expires_at = min(limits.expires_at, get_now() + FAILED_LIMIT_LIFETIME)
