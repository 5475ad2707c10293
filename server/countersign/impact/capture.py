"""Stores the running totals at an apply. A periodic task does it, so the apply neither waits for it nor fails by it."""

import logging
from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from countersign.ad_accounts.credentials import commit_and_create_guarded_client
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now, get_settings
from countersign.impact.models import IS_APPLIED_CHANGE, ApplyTotals
from countersign.meta_api.errors import GraphError
from countersign.meta_api.insights import list_campaign_day_rows
from countersign.metrics.days import SyncedDay, load_campaign_days
from countersign.metrics.definitions import Totals
from countersign.metrics.periods import DayRange, get_local_day
from countersign.metrics.storage import convert_insight_totals
from countersign.proposals.models import Proposal

# The longest time between a read of running totals and the instant that it stands for.
MAX_READ_OFFSET = timedelta(hours=2)

logger = logging.getLogger(__name__)


def list_uncaptured_proposal_ids() -> Sequence[UUID]:
    statement = select(Proposal.id).where(
        IS_APPLIED_CHANGE,
        Proposal.applied_at > get_now() - MAX_READ_OFFSET,
        ~exists().where(ApplyTotals.proposal_id == Proposal.id),
    )
    return db.session.scalars(statement).all()


def capture_apply_totals(proposal_id: UUID) -> None:
    """Read the totals from Meta, or else take those of the last sync. The caller commits.

    Nothing is stored if they were read more than MAX_READ_OFFSET before or after the apply, or are partial.
    """
    proposal = db.session.get_one(Proposal, proposal_id)
    campaign, applied_at = proposal.campaign, proposal.applied_at
    if campaign is None or applied_at is None or db.session.get(ApplyTotals, proposal_id) is not None:
        return
    day = get_local_day(campaign.account.timezone_name, applied_at)
    synced_day = commit_and_fetch_running_totals(campaign, day)
    synced_day = synced_day or load_campaign_days(campaign, DayRange(day, day)).get(day)
    if synced_day and not synced_day.has_unreadable_rows and abs(synced_day.read_at - applied_at) <= MAX_READ_OFFSET:
        values = {"proposal_id": proposal_id, "day": day, "read_at": synced_day.read_at, **vars(synced_day.totals)}
        db.session.execute(insert(ApplyTotals).values(values).on_conflict_do_nothing())


def commit_and_fetch_running_totals(campaign: Campaign, day: date) -> SyncedDay | None:
    """Send no request while the account's quota is reserved for applies."""
    account, read_at = campaign.account, get_now()
    if not account.readable or (account.sync_deferred_until and account.sync_deferred_until > read_at):
        return None
    try:
        client = commit_and_create_guarded_client(account, get_settings().meta_sync_timeout_seconds)
        rows = list_campaign_day_rows(client, campaign.external_id, day)
    except GraphError as error:
        logger.warning("Running totals of campaign_id=%s were not read: %s", campaign.id, error)
        return None
    return SyncedDay(sum((convert_insight_totals(row.totals) for row in rows), Totals()), read_at, is_complete=False)
