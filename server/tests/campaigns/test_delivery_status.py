from datetime import datetime, timedelta

import pytest

from countersign.ad_accounts.models import AccountStatus
from countersign.campaigns.delivery import DELIVERIES_BY_ACCOUNT_STATUS, Delivery, DeliveryStatus
from tests.fakes.clock import START_TIME
from tests.support.ad_factories import cache_campaign, create_ad_set
from tests.support.insights import fetch_campaigns, fetch_json, set_daily_insights
from tests.support.oversight import apply_change
from tests.support.proposal_requests import build_pause_body, fetch_proposal, submit_proposal
from tests.support.syncs import run_due_sync

PAST = datetime.fromisoformat("2025-03-31T23:59:00-07:00")
FUTURE = START_TIME + timedelta(days=3)
PAUSED = {"status": "PAUSED"}
REJECTED = {"review_feedback": {"Policy": "Not allowed."}}

# The fields of the fake's records, by kind, and the expected value of the campaign, its ad set and its ad.
CASES = [
    ({}, ["delivering"] * 3),
    ({"campaign": {"stop_time": PAST}}, ["completed"] * 3),
    ({"ad_set": {"end_time": PAST}}, ["completed"] * 3),
    ({"campaign": {"stop_time": FUTURE, "start_time": PAST}}, ["delivering"] * 3),
    ({"campaign": {"start_time": FUTURE}}, ["scheduled"] * 3),
    ({"ad_set": {"start_time": FUTURE}}, ["scheduled"] * 3),
    ({"campaign": PAUSED}, ["paused", "campaign_paused", "campaign_paused"]),
    ({"campaign": PAUSED | {"stop_time": PAST}}, ["paused", "campaign_paused", "campaign_paused"]),
    ({"ad_set": PAUSED}, ["no_active_ad_set", "paused", "ad_set_paused"]),
    ({"ad": PAUSED}, ["no_active_ad", "no_active_ad", "paused"]),
    ({"ad": REJECTED}, ["rejected"] * 3),
    ({"ad": {"active_status": "PENDING_REVIEW"}}, ["in_review"] * 3),
    ({"ad": {"active_status": "PENDING_BILLING_INFO"}}, ["account_unpaid"] * 3),
    ({"ad_set": {"active_status": "WITH_ISSUES"}}, ["has_issues"] * 3),
    ({"campaign": {"status": "ARCHIVED"}}, ["archived"] * 3),
    ({"account": {"account_status": 2}}, ["account_disabled"] * 3),
    ({"account": {"account_status": 3}}, ["account_unpaid"] * 3),
    ({"account": {"account_status": 3}, "ad_set": {"end_time": PAST}}, ["completed"] * 3),
    ({"account": {"account_status": 9}}, ["delivering"] * 3),
    ({"account": {"spend_cap": 9000, "amount_spent": 9000}}, ["account_cap_reached"] * 3),
    ({"account": {"spend_cap": 9000, "amount_spent": 8999}}, ["delivering"] * 3),
    (
        {"campaign": {"daily_budget": None, "lifetime_budget": 9000, "budget_remaining": 0}},
        ["campaign_cap_reached"] * 3,
    ),
    ({"campaign": {"budget_remaining": 0}}, ["delivering"] * 3),
    ({"account": {"account_status": 77}}, ["unknown"] * 3),
    ({"campaign": {"status": "FROZEN"}}, ["unknown"] * 3),
    ({"ad_set": {"active_status": "THROTTLED"}}, ["unknown"] * 3),
    ({"ad": {"active_status": "THROTTLED"}}, ["unknown"] * 3),
]


@pytest.fixture
def records(graph, account, campaign):
    """The fake's records of a synced campaign that delivers."""
    ad_set = graph.add_ad_set(campaign.external_id)
    ad = graph.add_ad(ad_set.id)
    run_due_sync(account)
    return {"account": ad.account, "campaign": ad.campaign, "ad_set": ad_set, "ad": ad}


@pytest.fixture
def sync_edits(clock, account, records):
    def sync_edits(**fields_by_kind):
        for kind, fields in fields_by_kind.items():
            vars(records[kind]).update(fields)
        clock.advance(minutes=20)
        run_due_sync(account)

    return sync_edits


def get_delivery(item):
    return item["deliveryCause"] or item["deliveryStatus"]


def fetch_detail(member, campaign):
    return fetch_json(member, f"/campaigns/{campaign.id}")


def list_campaigns(member, **query):
    return fetch_campaigns(member, **query)["items"]


def fetch_listed_delivery(member):
    [item] = list_campaigns(member)
    return get_delivery(item)


def fetch_index_entry(member):
    [entry] = fetch_json(member, "/campaigns/index", orgId=member.membership.org_id)["items"]
    return entry


@pytest.mark.parametrize(("edits", "expected"), CASES, ids=str)
def test_delivery_follows_the_values_in_meta(campaign, member, sync_edits, edits, expected):
    sync_edits(**edits)

    detail = fetch_detail(member, campaign)
    assert [get_delivery(item) for item in (detail, *detail["adSets"], *detail["ads"])] == expected
    assert get_delivery(fetch_index_entry(member)) == expected[0]


def test_every_account_status_has_a_delivery():
    assert set(DELIVERIES_BY_ACCOUNT_STATUS) == set(AccountStatus)


def test_every_status_is_the_status_of_a_delivery():
    assert {delivery.status for delivery in Delivery} == set(DeliveryStatus)


@pytest.fixture(params=[{"campaign": {"stop_time": PAST}}, {"ad_set": {"end_time": PAST}}], ids=["campaign", "ad_set"])
def ended_campaign(request, campaign, sync_edits):
    sync_edits(**request.param)
    return campaign


def test_ended_campaign_is_outside_the_delivering_filter(ended_campaign, member):
    assert list_campaigns(member, deliveryStatus="delivering") == []


def test_ended_campaign_is_in_the_completed_filter(ended_campaign, member):
    assert [item["id"] for item in list_campaigns(member, deliveryStatus="completed")] == [str(ended_campaign.id)]


def test_ended_campaign_keeps_the_status_of_meta(ended_campaign, member):
    assert [item["status"] for item in list_campaigns(member, status="ACTIVE")] == ["ACTIVE"]


def test_pause_of_an_ended_campaign_is_not_offered(ended_campaign, member):
    detail = fetch_detail(member, ended_campaign)

    assert detail["allowedActions"] == ["set_daily_budget"]
    assert detail["adSets"][0]["allowedActions"] == []


def test_pause_of_an_ended_campaign_can_be_proposed(ended_campaign, member):
    assert fetch_proposal(member, submit_proposal(member, build_pause_body(ended_campaign)))["state"] == "waiting"


def test_pause_of_an_ended_campaign_has_no_spend_warning(ended_campaign, member):
    proposal = fetch_proposal(member, submit_proposal(member, build_pause_body(ended_campaign)))

    assert proposal["maySpendUntilApplied"] is False


def test_pause_of_a_campaign_that_is_not_delivering_is_offered(campaign, member, sync_edits):
    sync_edits(ad=PAUSED)

    assert "pause" in fetch_detail(member, campaign)["allowedActions"]


def test_listed_delivery_follows_the_schedule_without_a_sync(clock, member, sync_edits):
    sync_edits(ad_set={"start_time": START_TIME + timedelta(hours=1), "end_time": START_TIME + timedelta(hours=2)})

    deliveries = []
    for _ in range(3):
        deliveries.append(fetch_listed_delivery(member))
        clock.advance(hours=1)

    assert deliveries == ["scheduled", "delivering", "completed"]


def test_listed_delivery_follows_an_applied_pause_without_a_sync(campaign, records, owner):
    apply_change(owner, build_pause_body(campaign))

    assert fetch_listed_delivery(owner) == "paused"


def test_listed_delivery_follows_a_stored_ad_set_without_a_sync(graph, campaign, member, sync_edits):
    sync_edits(ad_set={"end_time": PAST})

    create_ad_set(graph, campaign, **PAUSED)

    assert fetch_listed_delivery(member) == "no_active_ad_set"


def test_ads_of_a_resumed_campaign_deliver_before_they_are_read_again(clock, campaign, records, member, sync_edits):
    sync_edits(campaign=PAUSED)
    records["campaign"].status = "ACTIVE"
    clock.advance(minutes=1)

    cache_campaign(campaign.account, campaign.external_id)

    assert get_delivery(fetch_detail(member, campaign)["ads"][0]) == "delivering"


def test_one_delivering_ad_makes_the_campaign_deliver(graph, records, member, sync_edits):
    graph.add_ad(records["ad_set"].id, **REJECTED)
    graph.add_ad_set(records["campaign"].id, end_time=PAST)

    sync_edits()

    assert fetch_listed_delivery(member) == "delivering"


def test_campaign_whose_spend_reached_its_cap_is_not_delivering(graph, campaign, member, sync_edits):
    set_daily_insights(graph, campaign.external_id, [0, 1], spend=50)

    sync_edits(campaign={"spend_cap": 10_000})

    assert fetch_listed_delivery(member) == "campaign_cap_reached"


def test_campaign_without_ads_is_not_delivering(account, campaign, member):
    run_due_sync(account)

    assert fetch_listed_delivery(member) == "no_ads"


def test_unread_ad_sets_are_not_reported_as_missing(campaign, member):
    assert fetch_listed_delivery(member) == "delivering"


def test_unread_ads_are_not_reported_as_missing(graph, campaign, member):
    create_ad_set(graph, campaign)

    assert fetch_listed_delivery(member) == "delivering"


def test_not_delivering_filter_includes_every_cause(member, sync_edits):
    sync_edits(ad=PAUSED)

    assert [item["deliveryStatus"] for item in list_campaigns(member, deliveryStatus="not_delivering")] == [
        "not_delivering"
    ]


def test_archived_filter_lists_what_the_default_list_omits(member, sync_edits):
    sync_edits(campaign={"status": "ARCHIVED"})

    assert list_campaigns(member) == []
    assert len(list_campaigns(member, deliveryStatus="archived")) == 1


def test_campaign_with_an_unknown_status_stays_in_the_default_list(member, sync_edits):
    sync_edits(campaign={"status": "FROZEN"})

    assert fetch_listed_delivery(member) == "unknown"
