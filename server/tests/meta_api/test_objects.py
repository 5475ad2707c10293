from dataclasses import replace
from datetime import UTC, datetime

import pytest

from countersign.meta_api.errors import GraphError, UnreadableObjectError
from countersign.meta_api.objects import (
    PlatformCampaign,
    fetch_ad,
    fetch_ad_set,
    fetch_campaign,
    list_account_campaigns,
    list_campaign_ad_sets,
    list_campaign_ads,
)
from tests.fakes.graph_api.serialization import serialize_node


def test_campaign_is_parsed_into_typed_values(client, graph):
    account = graph.add_account(timezone_name="America/Los_Angeles")
    updated_at, stop_at = datetime(2027, 1, 5, 17, 30, tzinfo=UTC), datetime(2027, 7, 1, tzinfo=UTC)
    campaign = graph.add_campaign(
        account.id, "Été 夏", daily_budget=5000, spend_cap=2**40, updated_time=updated_at, stop_time=stop_at
    )

    assert fetch_campaign(client, campaign.id) == PlatformCampaign(
        external_id=campaign.id,
        name="Été 夏",
        status="ACTIVE",
        effective_status="ACTIVE",
        daily_budget_minor=5000,
        lifetime_budget_minor=None,
        spend_cap_minor=2**40,
        budget_remaining_minor=5000,
        smart_promotion_type="GUIDED_CREATION",
        start_at=None,
        objective="OUTCOME_SALES",
        stop_at=stop_at,
        updated_at=updated_at,
    )


def test_zero_budget_of_an_ad_set_is_none(client, graph, campaign):
    ad_set = fetch_ad_set(client, graph.add_ad_set(campaign.id).id)

    assert ad_set.daily_budget_minor is None
    assert ad_set.lifetime_budget_minor is None


def test_budget_edit_is_visible_although_updated_time_is_unchanged(client, graph, campaign):
    before = fetch_campaign(client, campaign.id)

    graph.edit_object(campaign.id, daily_budget=9000)

    assert fetch_campaign(client, campaign.id) == replace(before, daily_budget_minor=9000, budget_remaining_minor=9000)


def test_status_edit_advances_updated_time(client, graph, campaign):
    before = fetch_campaign(client, campaign.id)

    graph.edit_object(campaign.id, status="PAUSED")

    assert fetch_campaign(client, campaign.id).updated_at > before.updated_at


def test_list_omits_only_deleted_campaigns(client, graph, account):
    for status in ("ACTIVE", "ARCHIVED", "DELETED"):
        graph.add_campaign(account.id, status=status)

    assert [campaign.status for campaign in list_account_campaigns(client, account.id)] == ["ACTIVE", "ARCHIVED"]


@pytest.mark.parametrize("status", ["DELETED", "FUTURE_STATUS"])
def test_campaign_of_any_status_is_readable_by_id(client, graph, account, status):
    assert fetch_campaign(client, graph.add_campaign(account.id, status=status).id).status == status


def test_children_of_a_paused_campaign_are_listed(client, graph, account):
    campaign = graph.add_campaign(account.id, status="PAUSED")
    graph.add_ad(graph.add_ad_set(campaign.id).id)

    children = [*list_campaign_ad_sets(client, campaign.id), *list_campaign_ads(client, campaign.id)]

    assert [(child.status, child.effective_status) for child in children] == [("ACTIVE", "CAMPAIGN_PAUSED")] * 2


def test_campaign_ad_sets_exclude_those_of_other_campaigns(client, graph, account, campaign):
    ad_set = graph.add_ad_set(campaign.id)
    graph.add_ad_set(graph.add_campaign(account.id).id)

    assert [item.external_id for item in list_campaign_ad_sets(client, campaign.id)] == [ad_set.id]


def test_rejected_ad_has_review_feedback(client, graph, campaign):
    record = graph.add_ad(graph.add_ad_set(campaign.id).id, review_feedback={"Health": "No before-and-after images."})

    ad = fetch_ad(client, record.id)

    assert ad.effective_status == "DISAPPROVED"
    assert ad.review_feedback == "Health: No before-and-after images."


@pytest.mark.parametrize(
    "changes",
    [{"status": None}, {"status": 1}, {"daily_budget": "abc"}, {"daily_budget": "50.5"}, {"spend_cap": []}],
    ids=str,
)
def test_read_by_id_invents_no_status_or_amount(client, graph, campaign, changes):
    graph.add_fault(body=serialize_node(campaign) | changes)

    with pytest.raises(UnreadableObjectError):
        fetch_campaign(client, campaign.id)


def test_list_for_a_baseline_raises_on_an_unreadable_row(client, graph, campaign):
    graph.add_fault(body={"data": [serialize_node(graph.add_ad_set(campaign.id)) | {"daily_budget": "abc"}]})

    with pytest.raises(GraphError, match="unreadable_row_count=1"):
        list_campaign_ad_sets(client, campaign.id)


@pytest.mark.parametrize(
    ("changes", "attribute_name", "expected_value"),
    [
        ({"start_time": "1969-12-31T15:59:59-0800"}, "start_at", None),
        ({"start_time": "2027-01-05T09:30:00-0800"}, "start_at", datetime(2027, 1, 5, 17, 30, tzinfo=UTC)),
        ({"stop_time": 0}, "stop_at", None),
        ({"stop_time": 1798761600}, "stop_at", datetime(2027, 1, 1, tzinfo=UTC)),
        ({"spend_cap": "922337203685478"}, "spend_cap_minor", None),
        ({"daily_budget": 5000}, "daily_budget_minor", 5000),
        ({"budget_remaining": "0"}, "budget_remaining_minor", 0),
        ({"id": 17}, "external_id", "17"),
        ({"name": 2027}, "name", "2027"),
        ({"name": "Sale \ud83d"}, "name", "Sale "),
        ({"effective_status": None}, "effective_status", "ACTIVE"),
    ],
    ids=ascii,
)
def test_irregular_value_is_repaired(client, graph, campaign, changes, attribute_name, expected_value):
    graph.add_fault(body=serialize_node(campaign) | changes)

    assert getattr(fetch_campaign(client, campaign.id), attribute_name) == expected_value
