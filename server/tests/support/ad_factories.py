"""Functions that add an object to the fake Graph API and commit its cached row."""

from sqlalchemy import select

from countersign.ad_accounts.credentials import create_graph_client, encrypt_secret
from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.currencies import get_currency_offset
from countersign.meta_api.objects import fetch_ad_set, fetch_campaign
from countersign.proposals.cache_updates import store_ad_sets, store_campaigns
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID, APP_SECRET
from tests.support.factories import save_row


def create_business_manager(graph, organization):
    business = graph.add_business()
    return save_row(
        BusinessManager(
            org_id=organization.id,
            external_id=business.id,
            name=business.name,
            connected=True,
            app_id=APP_ID,
            access_token_ciphertext=encrypt_secret(ACCESS_TOKEN),
            app_secret_ciphertext=encrypt_secret(APP_SECRET),
        )
    )


def create_account(graph, organization, name="Test account", **graph_fields):
    business_manager = db.session.scalar(select(BusinessManager).filter_by(org_id=organization.id))
    business_manager = business_manager or create_business_manager(graph, organization)
    graph_account = graph.add_account(business_manager.external_id, name, **graph_fields)
    return save_row(
        AdAccount(
            org_id=organization.id,
            bm_id=business_manager.id,
            external_id=graph_account.id,
            name=name,
            currency=graph_account.currency,
            currency_offset=get_currency_offset(graph_account.currency),
            timezone_name=graph_account.timezone_name,
            min_daily_budget_minor=graph_account.min_daily_budget,
        )
    )


def create_campaign(graph, account, name="Test campaign", **graph_fields):
    return cache_campaign(account, graph.add_campaign(account.external_id, name, **graph_fields).id)


def cache_campaign(account, external_id):
    client = create_graph_client(GraphClient, account.business_manager, timeout_seconds=30)
    store_campaigns(account, [fetch_campaign(client, external_id)], get_now())
    return load_cached_row(Campaign, account, external_id)


def create_ad_set(graph, campaign, name="Test ad set", **graph_fields):
    account = campaign.account
    external_id = graph.add_ad_set(campaign.external_id, name, **graph_fields).id
    client = create_graph_client(GraphClient, account.business_manager, timeout_seconds=30)
    store_ad_sets(account, [fetch_ad_set(client, external_id)], get_now())
    return load_cached_row(AdSet, account, external_id)


def load_cached_row(model, account, external_id):
    db.session.commit()
    statement = select(model).filter_by(org_id=account.org_id, external_id=external_id)
    return db.session.scalars(statement.execution_options(populate_existing=True)).one()
