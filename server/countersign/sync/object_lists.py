"""Reads one list of campaigns, ad sets or ads into the cache, page by page, from where the last sync stopped."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import set_read_issue, store_ads
from countersign.campaigns.models import Ad, AdSet, CachedObject, Campaign, ReadIssue
from countersign.core.database import commit_before_request, db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient, Parameters
from countersign.meta_api.errors import CURSOR_ERROR_KINDS, GraphError, GraphErrorKind
from countersign.meta_api.objects import AD_EDGE, AD_SET_EDGE, CAMPAIGN_EDGE, ObjectEdge
from countersign.meta_api.pages import Page
from countersign.meta_api.values import parse_id, parse_or_none
from countersign.proposals.cache_updates import store_ad_sets, store_campaigns
from countersign.sync.list_progress import ListProgress, load_page_size, store_page_size

# A sync gives up after a few socket timeouts, so the next one starts with this page size and can go lower.
PAGE_SIZE_AFTER_TIMEOUT = 100

logger = logging.getLogger(__name__)


class StoreObjects(Protocol):
    def __call__(
        self, account: AdAccount, objects: Sequence[Any], read_started_at: datetime, /, *, skips_unchanged: bool = False
    ) -> None: ...


@dataclass(frozen=True)
class ObjectType:
    model: type[CachedObject]
    edge: ObjectEdge[Any]
    store_objects: StoreObjects


CAMPAIGNS = ObjectType(Campaign, CAMPAIGN_EDGE, store_campaigns)
AD_SETS = ObjectType(AdSet, AD_SET_EDGE, store_ad_sets)
ADS = ObjectType(Ad, AD_EDGE, store_ads)


@dataclass(frozen=True)
class ObjectList:
    """`name` identifies the stored progress, so lists with different filters have different names."""

    name: str
    object_type: ObjectType
    filters: Parameters


def commit_list(account: AdAccount, client: GraphClient, object_list: ObjectList) -> ListProgress:
    """Store the list up to its last page. The returned progress has every page, until the list is read again."""
    progress = ListProgress(account.id, object_list.name)
    if cursor := progress.load_cursor():
        try:
            commit_pages(account, client, object_list, cursor)
        except GraphError as error:
            if error.kind not in CURSOR_ERROR_KINDS:
                raise
            logger.info("The list=%s of ad_account_id=%s starts again: %s", object_list.name, account.id, error)
        else:
            return progress
    progress.delete_pages()
    commit_pages(account, client, object_list, None)
    return progress


def commit_pages(account: AdAccount, client: GraphClient, object_list: ObjectList, cursor: str | None) -> None:
    """Each page has its own transaction, so that an apply waits for the row locks of one page at most."""
    edge = object_list.object_type.edge
    page_size = load_page_size(account.id, edge.name)
    commit_before_request()
    path, parameters = f"{account.external_id}/{edge.name}", {"fields": edge.fields, **object_list.filters}
    read_started_at = get_now()
    try:
        for page in client.iterate_pages(path, parameters, edge.parse, cursor=cursor, page_size=page_size):
            if page.page_size < page_size:
                page_size = page.page_size
                store_page_size(account.id, edge.name, page_size)
            commit_page(account, object_list, page, read_started_at)
            read_started_at = get_now()
    except GraphError as error:
        if error.kind is GraphErrorKind.TIMED_OUT and page_size > PAGE_SIZE_AFTER_TIMEOUT:
            store_page_size(account.id, edge.name, PAGE_SIZE_AFTER_TIMEOUT)
            db.session.commit()
        raise


def commit_page(account: AdAccount, object_list: ObjectList, page: Page[Any], read_started_at: datetime) -> None:
    object_type = object_list.object_type
    unreadable_ids = [
        external_id for row in page.unreadable_rows if (external_id := parse_or_none(row, "id", parse_id))
    ]
    if unreadable_ids:
        set_read_issue(object_type.model, account, unreadable_ids, ReadIssue.UNREADABLE, read_started_at)
        db.session.commit()
    object_type.store_objects(account, page.rows, read_started_at, skips_unchanged=True)
    external_ids = [row.external_id for row in page.rows] + unreadable_ids
    ListProgress(account.id, object_list.name).add_page(read_started_at, external_ids, page.next_cursor)
    db.session.commit()
