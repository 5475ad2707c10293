import pytest

from tests.support.ad_factories import create_account, create_campaign
from tests.support.insights import TODAY, fetch_campaigns, fetch_json, set_daily_insights, sync_accounts
from tests.support.proposal_requests import build_pause_body, submit_approved_proposal, submit_proposal

METRICS_BY_NAME = {
    "a": {"spend": 30, "purchases": 1, "purchase_value": 100, "impressions": 300, "clicks": 1},
    "B": {"spend": 10, "purchases": 5, "purchase_value": 90, "impressions": 100, "clicks": 9},
    "c": {"spend": 70, "purchases": 3, "purchase_value": 10, "impressions": 700, "clicks": 10},
    "d": {},
}


@pytest.fixture
def ranked_campaigns(graph, account):
    for name, metrics in METRICS_BY_NAME.items():
        set_daily_insights(graph, graph.add_campaign(account.external_id, name).id, [1], **metrics)
    sync_accounts(account)


def list_names(member, **query):
    """Read one campaign per page, so that every position is also a cursor."""
    names, cursor = "", None
    while True:
        page = fetch_campaigns(member, limit=1, cursor=cursor, **query)
        names += "".join(item["name"] for item in page["items"])
        if (cursor := page["nextCursor"]) is None:
            return names


@pytest.mark.usefixtures("ranked_campaigns")
@pytest.mark.parametrize(
    ("sort", "direction", "expected"),
    [
        ("name", None, "aBcd"),
        ("name", "desc", "dcBa"),
        ("spend", None, "caBd"),
        ("spend", "asc", "dBac"),
        ("purchases", None, "Bcad"),
        ("roas", "desc", "Bacd"),
        ("roas", "asc", "caBd"),
        ("cost_per_purchase", "desc", "acBd"),
        ("cost_per_purchase", "asc", "Bcad"),
        ("ctr", "desc", "Bcad"),
        ("ctr", "asc", "acBd"),
    ],
)
def test_pages_follow_the_sort_with_undefined_ratios_last(member, sort, direction, expected):
    assert list_names(member, sort=sort, direction=direction) == expected


@pytest.mark.parametrize("direction", ["asc", "desc"])
def test_campaigns_with_equal_ratios_are_each_listed_once(graph, account, member, direction):
    for name in "abcd":
        create_campaign(graph, account, name)
    assert sorted(list_names(member, sort="roas", direction=direction)) == list("abcd")


@pytest.mark.parametrize("sort", ["spend", "cost_per_purchase"])
def test_money_sort_lists_one_currency(graph, organization, account, member, sort):
    yen_account = create_account(graph, organization, currency="JPY")
    create_account(graph, organization)
    create_campaign(graph, account, "$")
    create_campaign(graph, yen_account, "¥")
    assert list_names(member, sort=sort) == "$"
    assert list_names(member, sort=sort, currency="JPY") == "¥"
    assert list_names(member, sort=sort, accountId=yen_account.id) == "¥"


@pytest.mark.usefixtures("ranked_campaigns")
def test_cursor_of_another_sort_is_refused(organization, member):
    cursor = fetch_campaigns(member, sort="roas", limit=1)["nextCursor"]
    response = member.client.get("/campaigns", query_string={"orgId": organization.id, "sort": "ctr", "cursor": cursor})
    assert response.json["code"] == "invalid_cursor"


def test_campaign_of_an_unsynced_account_has_no_metrics(campaign, member):
    assert [item["metrics"] for item in fetch_campaigns(member)["items"]] == [None]


def test_index_lists_every_campaign_in_scope(graph, organization, account, member):
    for number in range(201):
        graph.add_campaign(account.external_id, f"Campaign {number}")
    sync_accounts(account)
    assert len(fetch_json(member, "/campaigns/index", orgId=organization.id)["items"]) == 201


def test_report_compares_the_campaign_with_its_previous_week(graph, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, [0, 1, 7], spend=6)
    set_daily_insights(graph, campaign.external_id, [8, 14, 15], spend=4)
    sync_accounts(account)
    report = fetch_json(member, f"/campaigns/{campaign.id}/metrics")
    assert report["totals"]["spend"] == 12
    assert report["comparison"]["previous"]["spend"] == 8


def test_report_marks_the_local_day_of_an_applied_change(graph, clock, organization, owner):
    campaign = create_campaign(graph, create_account(graph, organization, timezone_name="America/Los_Angeles"))
    clock.advance(hours=16)
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    owner.client.post(f"/proposals/{proposal_id}/apply")
    report = fetch_json(owner, f"/campaigns/{campaign.id}/metrics", period="today")
    assert report["appliedChanges"] == [{"proposalId": proposal_id, "day": TODAY.isoformat()}]


def test_history_lists_decided_proposals_only(campaign, member):
    withdrawn_id = submit_proposal(member, build_pause_body(campaign))
    member.client.post(f"/proposals/{withdrawn_id}/withdraw")
    submit_proposal(member, build_pause_body(campaign))
    assert [item["id"] for item in fetch_json(member, f"/campaigns/{campaign.id}/history")["items"]] == [withdrawn_id]


def test_waiting_proposal_carries_the_last_7_days_of_its_campaign(graph, organization, account, campaign, member):
    set_daily_insights(graph, campaign.external_id, range(10), spend=10)
    sync_accounts(account)
    submit_proposal(member, build_pause_body(campaign))
    [item] = fetch_json(member, "/proposals", orgId=organization.id, stateGroup="waiting")["items"]
    assert item["campaignWeek"]["spend"] == 70
