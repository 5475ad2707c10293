"""Reads of a proposal's target from Meta."""

from countersign.ad_accounts.graph_client import create_graph_client
from countersign.campaigns.cache import store_ad_sets, store_campaigns
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now, get_settings
from countersign.meta_api.client import GraphClient
from countersign.meta_api.objects import (
    PlatformAdSet,
    PlatformCampaign,
    fetch_ad_set,
    fetch_campaign,
    list_campaign_ad_sets,
)
from countersign.proposals.baseline import Snapshot, Target


def prepare_graph_client(campaign: Campaign, timeout_seconds: float) -> GraphClient:
    """Create the client and end the transaction, so that no connection or lock is held while Meta answers."""
    business_manager = campaign.account.business_manager
    # The session's copy can hold credentials that were erased or replaced during an earlier request to Meta.
    db.session.refresh(business_manager)
    client = create_graph_client(business_manager, timeout_seconds)
    db.session.commit()
    return client


def fetch_live_snapshot(target: Target) -> Snapshot:
    """Read every object of the target's baseline, and update the cache in a transaction that the caller commits."""
    account = target.campaign.account
    client = prepare_graph_client(target.campaign, get_settings().meta_read_timeout_seconds)
    read_started_at = get_now()
    campaign = fetch_campaign(client, target.campaign.external_id)
    if target.ad_set:
        ad_sets = [fetch_ad_set(client, target.ad_set.external_id)]
    elif target.is_campaign_resume:
        ad_sets = list_campaign_ad_sets(client, campaign.external_id)
    else:
        ad_sets = []
    store_campaigns(account, [campaign], read_started_at)
    store_ad_sets(account, ad_sets, read_started_at)
    return Snapshot(campaign, ad_sets, read_started_at)


def fetch_live_object(target: Target) -> PlatformCampaign | PlatformAdSet:
    """Read only the changed object, and update the cache in a transaction that the caller commits."""
    account = target.campaign.account
    client = prepare_graph_client(target.campaign, get_settings().meta_read_timeout_seconds)
    read_started_at = get_now()
    if target.ad_set:
        ad_set = fetch_ad_set(client, target.external_id)
        store_ad_sets(account, [ad_set], read_started_at)
        return ad_set
    campaign = fetch_campaign(client, target.external_id)
    store_campaigns(account, [campaign], read_started_at)
    return campaign
