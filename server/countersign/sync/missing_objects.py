"""Sync step: cached objects that Meta's lists omitted. Lists never contain deleted objects."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import QueryableAttribute

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import store_ads
from countersign.campaigns.models import Ad, AdSet, CachedObject, Campaign, ObjectStatus
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import fetch_ad, fetch_ad_set, fetch_campaign
from countersign.proposals.cache_updates import store_ad_sets, store_campaigns, store_deletions
from countersign.proposals.invalidation import mark_changed_proposals
from countersign.sync.scheduling import require_quota_headroom

PlatformObject = TypeVar("PlatformObject")


def commit_missing_object_sync(account: AdAccount, client: GraphClient) -> None:
    """Read each one by id. The children of a deleted object are deleted too, and need no request."""
    changed_count = commit_object_rereads(account, client, Campaign, fetch_campaign, store_campaigns)
    delete_children(account, AdSet, AdSet.campaign_id, Campaign)
    changed_count += commit_object_rereads(account, client, AdSet, fetch_ad_set, store_ad_sets)
    if changed_count:
        mark_changed_proposals(account.id)
        db.session.commit()
    delete_children(account, Ad, Ad.ad_set_id, AdSet)
    commit_object_rereads(account, client, Ad, fetch_ad, store_ads)


def commit_object_rereads(
    account: AdAccount,
    client: GraphClient,
    model: type[CachedObject],
    fetch_object: Callable[[GraphClient, str], PlatformObject],
    store_objects: Callable[[AdAccount, Sequence[PlatformObject], datetime], None],
) -> int:
    """Return the object count. Each object is committed by itself, so that a deferred sync does not read it again."""
    rows = db.session.execute(select(model.id, model.external_id).where(build_missing_filter(account, model))).all()
    db.session.commit()
    for row in rows:
        require_quota_headroom(client)
        read_started_at = get_now()
        try:
            store_objects(account, [fetch_object(client, row.external_id)], read_started_at)
        except GraphError as error:
            if error.kind is not GraphErrorKind.NOT_FOUND:
                raise
            store_deletions(account, model, model.id == row.id, read_started_at)
        db.session.commit()
    return len(rows)


def delete_children(
    account: AdAccount, model: type[CachedObject], parent_id: QueryableAttribute[UUID], parent: type[CachedObject]
) -> None:
    deleted_parent_ids = select(parent.id).filter_by(ad_account_id=account.id, effective_status=ObjectStatus.DELETED)
    store_deletions(account, model, build_missing_filter(account, model) & parent_id.in_(deleted_parent_ids), get_now())


def build_missing_filter(account: AdAccount, model: type[CachedObject]) -> ColumnElement[bool]:
    return (
        (model.ad_account_id == account.id)
        & (model.synced_at < account.last_sync_started_at)
        & (model.effective_status != ObjectStatus.DELETED)
    )
