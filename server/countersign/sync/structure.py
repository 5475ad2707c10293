"""Sync step: the lists of an account's campaigns, ad sets and ads."""

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.cache import store_ads
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.objects import list_account_ad_sets, list_account_ads, list_account_campaigns
from countersign.proposals.cache_updates import store_ad_sets, store_campaigns
from countersign.proposals.invalidation import mark_changed_proposals
from countersign.sync.scheduling import require_quota_headroom


def commit_structure_sync(account: AdAccount, client: GraphClient) -> None:
    """Children are read before their parents, so that an object created meanwhile never lacks its parent."""
    ads_read_at = get_now()
    ads = list_account_ads(client, account.external_id)
    require_quota_headroom(client)
    ad_sets_read_at = get_now()
    ad_sets = list_account_ad_sets(client, account.external_id)
    require_quota_headroom(client)
    campaigns_read_at = get_now()
    campaigns = list_account_campaigns(client, account.external_id)

    store_campaigns(account, campaigns, campaigns_read_at)
    store_ad_sets(account, ad_sets, ad_sets_read_at)
    store_ads(account, ads, ads_read_at)
    db.session.commit()
    mark_changed_proposals(account.id)
