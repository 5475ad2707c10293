"""Sync step: cached objects that their list omitted. Most were archived, and no list contains deleted objects."""

import logging
import math
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, exists, func, select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import mark_archived_with_parent, set_read_issue
from countersign.campaigns.models import Ad, AdSet, CachedObject, Campaign, ObjectStatus, ReadIssue
from countersign.core.database import commit_before_request, db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError, GraphErrorKind, UnreadableObjectError
from countersign.meta_api.objects import ARCHIVE_FILTER
from countersign.proposals.cache_updates import store_deletions
from countersign.sync.object_lists import AD_SETS, ADS, CAMPAIGNS, ObjectList, ObjectType, commit_list

# Above this count, the list of archived objects is likely to take fewer requests than a read of each.
MAX_COUNT_WITHOUT_LIST = 2
# A mass deletion must not delay the totals, so further objects wait for the last step.
MAX_EARLY_READ_COUNT = 10
# Allows for a difference between Meta's clock and this server's.
CLOCK_MARGIN = timedelta(minutes=5)
# The account's list has been read, so these concern only the requested object.
OBJECT_REFUSAL_KINDS = (GraphErrorKind.PERMISSION_MISSING, GraphErrorKind.REJECTED)
PARENT_COLUMNS = {AdSet: (AdSet.campaign_id, Campaign), Ad: (Ad.ad_set_id, AdSet)}

logger = logging.getLogger(__name__)


def commit_missing_object_sync(
    object_type: ObjectType,
    account: AdAccount,
    client: GraphClient,
    *,
    max_read_count: int | None = MAX_EARLY_READ_COUNT,
) -> None:
    """Take the status from the parent or from the archive where possible, and read the other objects by id."""
    model = object_type.model
    is_omitted = (model.ad_account_id == account.id) & (model.read_issue == ReadIssue.OMITTED)
    if not db.session.scalar(select(exists().where(is_omitted))):
        return
    commit_parent_statuses(account, model, is_omitted)
    count, last_read_at = db.session.execute(select(func.count(), func.min(model.synced_at)).where(is_omitted)).one()
    if count > MAX_COUNT_WITHOUT_LIST:
        commit_newly_archived_list(object_type, account, client, last_read_at - CLOCK_MARGIN)
    external_ids = db.session.scalars(select(model.external_id).where(is_omitted).limit(max_read_count)).all()
    commit_before_request()
    for external_id in external_ids:
        commit_object_read(object_type, account, client, external_id)


def commit_all_missing_object_sync(account: AdAccount, client: GraphClient) -> None:
    for object_type in (CAMPAIGNS, AD_SETS, ADS):
        commit_missing_object_sync(object_type, account, client, max_read_count=None)


def commit_parent_statuses(account: AdAccount, model: type[CachedObject], is_omitted: ColumnElement[bool]) -> None:
    """The children of a deleted or archived object have its status, and need no request."""
    if model not in PARENT_COLUMNS:
        return
    parent_id, parent = PARENT_COLUMNS[model]
    parent_ids = select(parent.id).filter_by(ad_account_id=account.id)
    has_deleted_parent = parent_id.in_(parent_ids.filter_by(effective_status=ObjectStatus.DELETED))
    store_deletions(account, model, is_omitted & has_deleted_parent, get_now())
    db.session.commit()
    has_archived_parent = parent_id.in_(parent_ids.filter_by(effective_status=ObjectStatus.ARCHIVED))
    mark_archived_with_parent(model, account, is_omitted & has_archived_parent, get_now())
    db.session.commit()


def commit_newly_archived_list(
    object_type: ObjectType, account: AdAccount, client: GraphClient, since: datetime
) -> None:
    edge = object_type.edge
    filters = {**ARCHIVE_FILTER, "updated_since": math.floor(since.timestamp()) if edge.takes_updated_since else None}
    progress = commit_list(account, client, ObjectList(f"newly_archived_{edge.name}", object_type, filters))
    progress.delete_pages()


def commit_object_read(object_type: ObjectType, account: AdAccount, client: GraphClient, external_id: str) -> None:
    model, edge, read_started_at = object_type.model, object_type.edge, get_now()
    try:
        platform_object = client.fetch_object(external_id, {"fields": edge.fields}, edge.parse)
    except GraphError as error:
        if error.kind is GraphErrorKind.NOT_FOUND:
            row_filter = (model.org_id == account.org_id) & (model.external_id == external_id)
            store_deletions(account, model, row_filter, read_started_at)
        elif isinstance(error, UnreadableObjectError) or error.kind in OBJECT_REFUSAL_KINDS:
            logger.warning("Skipped external_id=%s of ad_account_id=%s: %s", external_id, account.id, error)
            set_read_issue(model, account, [external_id], ReadIssue.UNREADABLE, read_started_at)
        else:
            raise
    else:
        object_type.store_objects(account, [platform_object], read_started_at)
    db.session.commit()
