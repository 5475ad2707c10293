"""Meta refuses to reduce an ad set's daily budget to less than 110% of what the ad set has spent today."""

import logging
import math
from decimal import Decimal

from sqlalchemy import select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.meta_api.insights import list_campaign_day_rows
from countersign.metrics.models import AdSetDayMetrics
from countersign.metrics.periods import get_local_day

logger = logging.getLogger(__name__)

SPEND_FACTOR = Decimal("1.1")


def load_spend_floors(campaign: Campaign) -> dict[str, int]:
    """Return the lowest reduced budget of each ad set that has spent today, by its external id."""
    if not any(ad_set.daily_budget_minor for ad_set in campaign.ad_sets):
        return {}
    today = get_local_day(campaign.account.timezone_name, get_now())
    rows = select(AdSetDayMetrics.external_id, AdSetDayMetrics.spend).filter_by(campaign_id=campaign.id, day=today)
    return {
        external_id: compute_spend_floor(campaign.account, spend) for external_id, spend in db.session.execute(rows)
    }


def fetch_spend_floors(client: GraphClient, campaign: Campaign) -> dict[str, int] | None:
    """Like load_spend_floors, from Meta. Return None on an error: failing insights must not block a budget cut."""
    today = get_local_day(campaign.account.timezone_name, get_now())
    try:
        rows = list_campaign_day_rows(client, campaign.external_id, today)
    except GraphError as error:
        logger.warning("Could not read today's spend of campaign_id=%s: %s", campaign.id, error)
        return None
    return {row.external_id: compute_spend_floor(campaign.account, row.totals.spend) for row in rows}


def compute_spend_floor(account: AdAccount, spend: Decimal) -> int:
    return math.ceil(spend * SPEND_FACTOR * (account.currency_offset or 0))
