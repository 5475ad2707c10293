from datetime import timedelta

import pytest
from sqlalchemy import func, select

from countersign.campaigns.cache import map_external_ids
from countersign.campaigns.models import Ad, AdSet, Campaign
from countersign.core.database import db
from countersign.metrics.models import AccountDayMetrics
from tests.support.factories import reload_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    post_action,
    submit_approved_proposal,
    submit_proposal,
)
from tests.support.syncs import add_campaign_with_ads, block_sync, list_rows, run_due_sync


def list_id_reads(graph):
    return [request.path for request in graph.requests if graph.find_ad_object(request.path)]


def test_sync_stores_the_campaign_hierarchy(graph, account):
    graph_campaign = graph.add_campaign(account.external_id, "Spring", status="PAUSED")
    graph_ad_set = graph.add_ad_set(graph_campaign.id, "Broad", daily_budget=3000)
    graph.add_ad(graph_ad_set.id, "Video", review_feedback={"Health": "Not allowed"})

    run_due_sync(account)

    [campaign], [ad_set], [ad] = list_rows(Campaign), list_rows(AdSet), list_rows(Ad)
    assert campaign.name == "Spring"
    assert campaign.status == "PAUSED"
    assert campaign.daily_budget_minor is None
    assert ad_set.campaign_id == campaign.id
    assert ad_set.daily_budget_minor == 3000
    assert ad.campaign_id == campaign.id
    assert ad.ad_set_id == ad_set.id
    assert ad.review_feedback == "Health: Not allowed"


def test_routine_sync_of_100_campaigns_with_500_ads_takes_at_most_12_requests(graph, account, clock):
    for _ in range(100):
        add_campaign_with_ads(graph, account, ad_count=5)
    for _ in range(5):
        add_campaign_with_ads(graph, account, ad_count=1000, status="ARCHIVED")
    for ad in list(graph.ads.values())[:500]:
        for age in range(4):
            graph.set_insights(ad.id, clock().date() - timedelta(days=age), spend=1)
    run_due_sync(account)
    graph.requests.clear()

    run_due_sync(account)

    assert len(graph.requests) <= 12


def test_sync_sends_no_write(graph, account, campaign):
    run_due_sync(account)

    assert graph.writes == []


def test_budget_edit_with_unchanged_updated_time_is_stored(graph, account, campaign):
    graph.edit_object(campaign.external_id, daily_budget=9000)

    run_due_sync(account)

    assert reload_row(campaign).daily_budget_minor == 9000


@pytest.mark.parametrize("changes", [{"daily_budget": 9000}, {"status": "DELETED"}])
def test_edit_in_meta_marks_the_open_proposal_out_of_date(graph, account, campaign, member, changes):
    proposal_id = submit_proposal(member, build_pause_body(campaign))
    graph.edit_object(campaign.external_id, **changes)

    run_due_sync(account)

    assert fetch_proposal(member, proposal_id)["state"] == "out_of_date"


def test_sync_without_an_edit_keeps_the_proposal_open(account, campaign, member):
    proposal_id = submit_proposal(member, build_pause_body(campaign))

    run_due_sync(account)

    assert fetch_proposal(member, proposal_id)["state"] == "waiting"


def test_sync_that_overlaps_an_apply_keeps_the_applied_value(graph, account, campaign, owner):
    proposal_id = submit_approved_proposal(owner, owner, build_budget_body(campaign, 7000))

    with block_sync(graph, account):
        post_action(owner, proposal_id, "apply")

    assert reload_row(campaign).daily_budget_minor == 7000


@pytest.mark.parametrize(("edge", "model"), [("campaigns", Campaign), ("adsets", AdSet), ("ads", Ad)])
def test_failed_list_leaves_its_rows_unchanged(graph, account, edge, model):
    graph_campaign = add_campaign_with_ads(graph, account)
    synced_at = run_due_sync(account).last_synced_at
    for graph_object in (graph_campaign, graph_campaign.ad_sets[0], graph_campaign.ad_sets[0].ads[0]):
        graph.edit_object(graph_object.id, status="PAUSED")
    graph.add_fault(path=f"*/{edge}", error="server_error")

    run_due_sync(account)

    assert [row.status for row in list_rows(model)] == ["ACTIVE"]
    assert account.last_synced_at == synced_at


def test_failing_ads_list_does_not_cost_the_totals(graph, account, clock):
    graph_ad = add_campaign_with_ads(graph, account).ad_sets[0].ads[0]
    graph.set_insights(graph_ad.id, clock().date() - timedelta(days=60), spend=40)
    graph.add_fault(path="*/ads", error={"code": 100}, count=None)

    run_due_sync(account)

    assert db.session.scalar(select(func.sum(AccountDayMetrics.spend))) == 40
    assert account.last_synced_at is None


@pytest.fixture
def deleted_campaign(graph, account):
    """A synced campaign with an ad set and an ad, which has since been deleted in Meta."""
    graph_campaign = add_campaign_with_ads(graph, account)
    run_due_sync(account)
    graph.edit_object(graph_campaign.id, status="DELETED")
    return graph_campaign


def test_deleted_campaign_is_stored_as_deleted_with_its_children(account, deleted_campaign):
    run_due_sync(account)

    assert [row.status for model in (Campaign, AdSet, Ad) for row in list_rows(model)] == ["DELETED"] * 3


def test_children_of_a_deleted_campaign_are_not_read_by_id(graph, account, deleted_campaign):
    run_due_sync(account)

    assert list_id_reads(graph) == [deleted_campaign.id]


def test_deleted_ad_is_read_by_id_only_once(graph, account):
    graph_ad = add_campaign_with_ads(graph, account).ad_sets[0].ads[0]
    run_due_sync(account)
    graph.edit_object(graph_ad.id, status="DELETED")

    run_due_sync(account)
    run_due_sync(account)

    assert [ad.status for ad in list_rows(Ad)] == ["DELETED"]
    assert list_id_reads(graph) == [graph_ad.id]


def test_campaign_that_a_list_omits_keeps_its_real_status(graph, account, campaign):
    graph.add_fault(path="*/campaigns", body={"data": []})

    run_due_sync(account)

    assert reload_row(campaign).status == "ACTIVE"


def test_campaign_that_meta_no_longer_knows_is_kept_as_deleted(graph, account, campaign):
    graph.accounts[account.external_id].campaigns.remove(graph.campaigns.pop(campaign.external_id))

    run_due_sync(account)

    assert reload_row(campaign).status == "DELETED"
    assert account.readable is True


@pytest.mark.parametrize("error", ["permission_missing", {"code": 100}], ids=["permission", "parameter"])
def test_refused_read_of_one_omitted_campaign_does_not_fail_the_sync(graph, account, campaign, error):
    graph.edit_object(campaign.external_id, status="DELETED")
    graph.add_fault(path=campaign.external_id, error=error, count=None)

    assert run_due_sync(account).sync_failure_count == 0


def test_more_ids_than_a_statement_has_parameters_are_mapped(account, campaign):
    external_ids = [*map(str, range(70_000)), campaign.external_id]

    assert map_external_ids(Campaign, account, external_ids) == {campaign.external_id: campaign.id}


def test_mass_deletion_does_not_delay_the_totals(graph, account):
    graph_campaigns = [graph.add_campaign(account.external_id) for _ in range(12)]
    run_due_sync(account)
    for graph_campaign in graph_campaigns:
        graph_campaign.status = "DELETED"
    graph.requests.clear()

    run_due_sync(account)

    paths = [request.path for request in graph.requests]
    assert paths.index(f"{account.external_id}/insights") < paths.index(list_id_reads(graph)[10])
    assert {campaign.status for campaign in list_rows(Campaign)} == {"DELETED"}
