import pytest

from countersign.campaigns.models import Ad, AdSet, Campaign
from tests.support.factories import reload_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    post_action,
    submit_approved_proposal,
    submit_proposal,
)
from tests.support.syncs import block_sync, list_rows, run_due_sync


def add_campaign_with_ads(graph, account, ad_count=1):
    campaign = graph.add_campaign(account.external_id, daily_budget=5000)
    ad_set = graph.add_ad_set(campaign.id)
    for _ in range(ad_count):
        graph.add_ad(ad_set.id)
    return campaign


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


def test_structure_of_100_campaigns_with_500_ads_takes_4_requests(graph, account):
    for _ in range(100):
        add_campaign_with_ads(graph, account, ad_count=5)

    run_due_sync(account)

    structure_requests = [request for request in graph.requests if not request.path.endswith("/insights")]
    assert len(list_rows(Campaign)) == 100
    assert len(list_rows(Ad)) == 500
    assert len(structure_requests) == 4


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


@pytest.mark.parametrize("edge", ["campaigns", "adsets", "ads"])
def test_failed_list_leaves_the_cache_unchanged(graph, account, edge):
    graph_campaign = add_campaign_with_ads(graph, account)
    synced_at = run_due_sync(account).last_synced_at
    for graph_object in (graph_campaign, graph_campaign.ad_sets[0], graph_campaign.ad_sets[0].ads[0]):
        graph.edit_object(graph_object.id, status="PAUSED")
    graph.add_fault(path=f"*/{edge}", error="server_error")

    run_due_sync(account)

    assert [row.status for model in (Campaign, AdSet, Ad) for row in list_rows(model)] == ["ACTIVE"] * 3
    assert account.last_synced_at == synced_at


def test_failed_second_page_stores_nothing(graph, account):
    for _ in range(501):
        graph.add_campaign(account.external_id)
    graph.add_fault(path="*/campaigns", skip_count=1, error="server_error")

    run_due_sync(account)

    assert list_rows(Campaign) == []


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
