"""A restart of the development server must not undo what the database has cached."""

import pytest
from sqlalchemy import select

from countersign.ad_accounts.connections import commit_connection
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.sync.refresh import sync_organization
from dev.agency import BUSINESS_ID, fill_agency
from dev.graph_state import load_cached_objects
from tests.support.ad_factories import cache_campaign, create_campaign


@pytest.fixture
def agency_campaign(graph, organization):
    fill_agency(graph)
    commit_connection(organization.id, BUSINESS_ID, graph.credentials)
    sync_organization(organization.id)
    return db.session.scalars(select(Campaign).filter_by(name="Decaf Sampler")).one()


def test_edited_campaign_keeps_its_cached_values(graph, agency_campaign):
    graph.edit_object(agency_campaign.external_id, status="PAUSED", daily_budget=7700)
    campaign = cache_campaign(agency_campaign.account, agency_campaign.external_id)

    load_cached_objects(graph)

    record = graph.campaigns[campaign.external_id]
    assert record.status == "PAUSED"
    assert record.daily_budget == 7700
    assert record.updated_time == campaign.platform_updated_at


def test_created_campaign_is_restored(graph, agency_campaign):
    campaign = create_campaign(graph, agency_campaign.account, "New campaign")

    load_cached_objects(graph)

    assert graph.campaigns[campaign.external_id].name == "New campaign"


def test_id_of_a_created_campaign_is_not_reused(graph, agency_campaign):
    campaign = create_campaign(graph, agency_campaign.account, "New campaign")

    load_cached_objects(graph)

    assert int(graph.generate_id()) > int(campaign.external_id)
