"""A list writes no unchanged row, and everything that depends on the time of a row's last read stays correct."""

from datetime import datetime

import pytest
from sqlalchemy import literal_column, select

from countersign.campaigns.models import Ad, AdSet, Campaign
from countersign.core.database import db
from countersign.external_changes.models import ExternalChange
from countersign.meta_api.objects import parse_campaign
from countersign.proposals.cache_updates import store_campaigns
from countersign.proposals.models import Proposal
from tests.fakes.graph_api.serialization import serialize_node
from tests.support.factories import reload_row
from tests.support.proposal_requests import build_pause_body, submit_proposal
from tests.support.syncs import add_campaign_with_ads, run_due_sync


def list_row_versions(model):
    """xmin changes when a row is written, and xmax when it is locked."""
    versions = db.session.scalars(select(literal_column("xmin::text || ' ' || xmax::text")).select_from(model)).all()
    db.session.commit()
    return versions


def fetch_synced_at(actor, campaign):
    return datetime.fromisoformat(actor.client.get(f"/campaigns/{campaign.id}").json["syncedAt"])


@pytest.mark.parametrize("model", [Campaign, AdSet, Ad])
def test_unchanged_row_is_not_written(graph, account, model):
    add_campaign_with_ads(graph, account)
    run_due_sync(account)
    versions = list_row_versions(model)

    run_due_sync(account)

    assert list_row_versions(model) == versions


def test_campaign_shows_the_time_of_the_latest_list(account, campaign, member, clock):
    started_at = clock.advance(hours=1)

    run_due_sync(account)

    assert fetch_synced_at(member, campaign) > started_at


def test_unreadable_campaign_shows_the_time_of_its_last_good_read(graph, account, campaign, member, clock):
    first_start = clock.advance(hours=1)
    run_due_sync(account)
    second_start = clock.advance(hours=1)
    graph.add_fault(path="*/campaigns", body={"data": [{"id": campaign.external_id}]})

    run_due_sync(account)

    assert first_start < fetch_synced_at(member, campaign) < second_start


def test_slow_read_does_not_replace_what_a_later_list_confirmed(graph, account, campaign, clock):
    slow_read = parse_campaign(serialize_node(graph.campaigns[campaign.external_id]) | {"daily_budget": "9000"})
    slow_read_started_at = clock()
    run_due_sync(account)

    store_campaigns(account, [slow_read], slow_read_started_at)
    db.session.commit()

    assert reload_row(campaign).daily_budget_minor == 5000


def test_change_is_not_attributed_to_an_edit_before_the_last_list(graph, account, campaign, clock):
    clock.advance(minutes=1)
    graph.edit_object(campaign.external_id, daily_budget=6000)
    graph.edit_object(campaign.external_id, daily_budget=5000)
    clock.advance(minutes=1)
    run_due_sync(account)
    graph.edit_object(campaign.external_id, daily_budget=9000, actor_name=None)

    run_due_sync(account)

    assert db.session.scalars(select(ExternalChange.actor_name)).all() == [None]


def test_baseline_from_the_cache_has_the_time_of_the_latest_list(graph, account, campaign, member, clock):
    started_at = clock.advance(hours=1)
    run_due_sync(account)
    graph.add_fault(error="server_error")

    proposal_id = submit_proposal(member, build_pause_body(campaign))

    assert db.session.get_one(Proposal, proposal_id).baseline_read_at > started_at
