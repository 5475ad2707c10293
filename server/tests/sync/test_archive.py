import pytest

from countersign.campaigns.models import Ad, AdSet, Campaign
from countersign.core.database import db
from countersign.external_changes.models import ExternalChange
from tests.support.syncs import add_campaign_with_ads, list_rows, run_due_sync


@pytest.fixture
def archived_campaign(graph, account):
    return add_campaign_with_ads(graph, account, status="ARCHIVED")


def list_effective_statuses():
    return [row.effective_status for model in (Campaign, AdSet, Ad) for row in list_rows(model)]


def test_first_sync_imports_the_archive(account, archived_campaign):
    run_due_sync(account)

    assert list_effective_statuses() == ["ARCHIVED"] * 3


def test_imported_archive_is_no_external_change(account, archived_campaign):
    run_due_sync(account)
    run_due_sync(account)

    assert db.session.query(ExternalChange).all() == []


@pytest.mark.parametrize(("elapsed_hours", "expected_name"), [(13, "Test campaign"), (14, "Renamed")])
def test_archive_is_read_again_after_midnight(graph, account, archived_campaign, clock, elapsed_hours, expected_name):
    run_due_sync(account)
    graph.edit_object(archived_campaign.id, name="Renamed")
    clock.advance(hours=elapsed_hours)

    run_due_sync(account)

    assert [campaign.name for campaign in list_rows(Campaign)] == [expected_name]


def test_nightly_sync_finds_a_deletion_in_the_archive(graph, account, archived_campaign, clock):
    run_due_sync(account)
    graph.edit_object(archived_campaign.id, status="DELETED")
    clock.advance(days=1)

    run_due_sync(account)

    assert list_effective_statuses() == ["DELETED"] * 3


def test_archiving_a_campaign_costs_one_request(graph, account):
    graph_campaign = add_campaign_with_ads(graph, account, ad_count=3)
    run_due_sync(account)
    graph.edit_object(graph_campaign.id, status="ARCHIVED")

    run_due_sync(account)

    assert list_effective_statuses() == ["ARCHIVED"] * 5
    assert [request.path for request in graph.requests if graph.find_ad_object(request.path)] == [graph_campaign.id]


def test_ads_archived_together_are_read_as_one_page(graph, account, archived_campaign):
    graph_ads = add_campaign_with_ads(graph, account, ad_count=40).ad_sets[0].ads
    run_due_sync(account)
    for graph_ad in graph_ads:
        graph.edit_object(graph_ad.id, status="ARCHIVED")
    graph.requests.clear()

    run_due_sync(account)

    [request] = [request for request in graph.requests if "effective_status" in request.parameters]
    assert len(request.response["data"]) == 40
    assert {ad.effective_status for ad in list_rows(Ad)} == {"ARCHIVED"}
    assert not any(graph.find_ad_object(request.path) for request in graph.requests)
