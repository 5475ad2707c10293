import pytest

from tests.support.ad_factories import create_account, create_ad_set, create_campaign
from tests.support.factories import update_row
from tests.support.proposal_requests import build_pause_body, submit_proposal


def fetch_page(viewer, **query):
    return viewer.client.get("/campaigns", query_string={"orgId": viewer.membership.org_id, **query}).json


def list_names(viewer, **query):
    return [item["name"] for item in fetch_page(viewer, **query)["items"]]


@pytest.fixture
def other_campaign(graph, organization):
    return create_campaign(graph, create_account(graph, organization), "Other campaign")


def test_pages_contain_each_campaign_once(graph, account, member):
    campaigns = [create_campaign(graph, account, name) for name in ("b", "A", "B", "Ünï", "b")]

    pages = [fetch_page(member, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(fetch_page(member, limit=2, cursor=cursor))

    assert sorted(item["id"] for page in pages for item in page["items"]) == sorted(str(row.id) for row in campaigns)


def test_list_follows_the_stored_scope(account, campaign, other_campaign, member):
    update_row(member.membership, scope_account_ids=[account.id])

    assert list_names(member) == [campaign.name]


def test_account_filter_selects_one_account(campaign, other_campaign, member):
    assert list_names(member, accountId=other_campaign.ad_account_id) == [other_campaign.name]


def test_account_filter_does_not_widen_access(account, other_campaign, member):
    update_row(member.membership, account_ids=[account.id])

    assert list_names(member, accountId=other_campaign.ad_account_id) == []


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [({}, ["ACTIVE", "PAUSED"]), ({"status": "PAUSED"}, ["PAUSED"]), ({"status": "ARCHIVED"}, ["ARCHIVED"])],
)
def test_status_filter(graph, account, member, query, expected_names):
    for status in ("ACTIVE", "PAUSED", "ARCHIVED", "DELETED"):
        create_campaign(graph, account, status, status=status)

    assert sorted(list_names(member, **query)) == expected_names


def test_budget_of_ad_sets_sums_the_active_ones(graph, account, member):
    campaign = create_campaign(graph, account)
    for status, daily_budget in (("ACTIVE", 1000), ("ACTIVE", 2500), ("PAUSED", 9000)):
        create_ad_set(graph, campaign, status=status, daily_budget=daily_budget)

    [item] = fetch_page(member)["items"]

    assert item["budgetOwner"] == "ad_sets"
    assert item["adSetsDailyBudgetMinor"] == 3500


def test_campaign_is_marked_until_its_proposal_expires(campaign, member, clock):
    proposal_id = submit_proposal(member, build_pause_body(campaign, expiresInHours=1))
    [item_before] = fetch_page(member)["items"]

    clock.advance(hours=2)

    [item_after] = fetch_page(member)["items"]
    assert item_before["openProposalIds"] == [proposal_id]
    assert item_after["openProposalIds"] == []
