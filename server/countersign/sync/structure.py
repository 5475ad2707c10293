"""Sync steps: the lists of an account's campaigns, ad sets and ads.

Parents are read before their children. A child that was created in between is left for the next sync.
"""

from datetime import datetime

from sqlalchemy import ColumnElement, select

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import set_read_issue
from countersign.campaigns.models import UNLISTED_STATUSES, ObjectStatus, ReadIssue
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.objects import ARCHIVE_FILTER
from countersign.metrics.periods import get_local_day
from countersign.sync.object_lists import AD_SETS, ADS, CAMPAIGNS, ObjectList, ObjectType, commit_list


def commit_current_list_sync(object_type: ObjectType, account: AdAccount, client: GraphClient) -> None:
    """Without a filter, Meta lists every status but ARCHIVED and DELETED, those that it adds later included."""
    model, object_list = object_type.model, ObjectList(object_type.edge.name, object_type, {})
    started_at = commit_whole_list(account, client, object_list, model.effective_status.not_in(UNLISTED_STATUSES))
    setattr(account, model.list_time_name, started_at)


def commit_archive_sync(account: AdAccount, client: GraphClient) -> None:
    """Read each list of archived objects in the first sync of the account's day."""
    today = get_local_day(account.timezone_name, get_now())
    for object_type in (CAMPAIGNS, AD_SETS, ADS):
        model, edge_name = object_type.model, object_type.edge.name
        synced_at = getattr(account, model.archive_time_name)
        if synced_at is None or get_local_day(account.timezone_name, synced_at) < today:
            object_list = ObjectList(f"archived_{edge_name}", object_type, ARCHIVE_FILTER)
            started_at = commit_whole_list(
                account, client, object_list, model.effective_status == ObjectStatus.ARCHIVED
            )
            setattr(account, model.archive_time_name, started_at)
            db.session.commit()


def commit_whole_list(
    account: AdAccount, client: GraphClient, object_list: ObjectList, is_expected: ColumnElement[bool]
) -> datetime:
    """Store the list, and mark the expected rows that it omitted. Return when its first read started."""
    model, progress = object_list.object_type.model, commit_list(account, client, object_list)
    started_at = progress.load_start_time()
    expected_ids = db.session.scalars(select(model.external_id).where(model.ad_account_id == account.id, is_expected))
    omitted_ids = set(expected_ids) - progress.load_external_ids()
    set_read_issue(model, account, omitted_ids, ReadIssue.OMITTED, started_at)
    progress.delete_pages()
    db.session.commit()
    return started_at
