"""Stores reads of campaigns and ad sets, with the rows that must be written in the same transaction.

A new campaign gets its rollup rows, and each changed value an ObservedChange. The caller commits.
"""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import mark_deleted, upsert_ad_sets, upsert_campaigns
from countersign.campaigns.models import CachedObject
from countersign.meta_api.objects import PlatformAdSet, PlatformCampaign
from countersign.metrics.rollups import insert_campaign_rollups
from countersign.proposals.observed_changes import record_observed_changes
from countersign.proposals.snapshots import MetaSnapshot
from countersign.proposals.targets import Target


def store_campaigns(
    account: AdAccount,
    campaigns: Sequence[PlatformCampaign],
    read_started_at: datetime,
    *,
    skips_unchanged: bool = False,
) -> None:
    updates = upsert_campaigns(account, campaigns, read_started_at, skips_unchanged=skips_unchanged)
    insert_campaign_rollups(account, [update.campaign_id for update in updates if update.before is None])
    record_observed_changes(account, updates, read_started_at)


def store_ad_sets(
    account: AdAccount, ad_sets: Sequence[PlatformAdSet], read_started_at: datetime, *, skips_unchanged: bool = False
) -> None:
    updates = upsert_ad_sets(account, ad_sets, read_started_at, skips_unchanged=skips_unchanged)
    record_observed_changes(account, updates, read_started_at)


def store_deletions(
    account: AdAccount, model: type[CachedObject], row_filter: ColumnElement[bool], read_started_at: datetime
) -> None:
    record_observed_changes(account, mark_deleted(model, account, row_filter, read_started_at), read_started_at)


def store_snapshot(target: Target, snapshot: MetaSnapshot) -> None:
    store_campaigns(target.campaign.account, snapshot.campaigns, snapshot.read_started_at)
    store_ad_sets(target.campaign.account, snapshot.ad_sets, snapshot.read_started_at)
