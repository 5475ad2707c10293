import pytest

from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.factories import update_row
from tests.support.syncs import run_due_sync


def fetch_detail(viewer, campaign):
    return viewer.client.get(f"/campaigns/{campaign.id}").json


def get_options(item):
    return item["allowedActions"], item["budgetReadOnlyReason"]


def test_member_gets_the_actions_of_an_active_campaign(campaign, member):
    assert get_options(fetch_detail(member, campaign)) == (["pause", "set_daily_budget"], None)


def test_member_gets_the_budget_limits(campaign, member):
    assert fetch_detail(member, campaign)["budgetLimits"] == {
        "minMinor": 100,
        "maxMinor": 50000,
        "confirmAtOrAboveMinor": 10000,
        "confirmAtOrBelowMinor": 2500,
        "spendFloorMinor": None,
    }


def test_admin_has_no_upper_budget_limit(campaign, admin):
    assert fetch_detail(admin, campaign)["budgetLimits"]["maxMinor"] is None


@pytest.mark.parametrize(
    ("graph_fields", "expected_options"),
    [
        ({"lifetime_budget": 90000}, (["pause"], "lifetime_budget")),
        ({"status": "PAUSED"}, (["resume"], "owned_by_ad_sets")),
        ({"status": "ARCHIVED", "daily_budget": 5000}, ([], "archived_or_deleted")),
    ],
)
def test_campaign_explains_its_read_only_budget(graph, account, member, graph_fields, expected_options):
    campaign = create_campaign(graph, account, **graph_fields)

    assert get_options(fetch_detail(member, campaign)) == expected_options


@pytest.mark.parametrize(
    ("account_values", "expected_options"),
    [
        ({"currency_offset": None}, (["pause"], "unlisted_currency")),
        ({"readable": False}, (["pause"], "account_unreadable")),
    ],
)
def test_account_can_make_the_budget_read_only(account, campaign, member, account_values, expected_options):
    update_row(account, **account_values)

    assert get_options(fetch_detail(member, campaign)) == expected_options


def test_member_without_the_propose_permission_gets_no_action(campaign, member):
    update_row(member.membership, perms=[])

    assert get_options(fetch_detail(member, campaign)) == ([], "permission_denied")


def test_ad_set_with_a_daily_budget_offers_a_budget_change(graph, account, member):
    campaign = create_campaign(graph, account)
    create_ad_set(graph, campaign, daily_budget=2000)

    [ad_set] = fetch_detail(member, campaign)["adSets"]

    assert ad_set["allowedActions"] == ["pause", "set_daily_budget"]
    assert ad_set["budgetLimits"]["maxMinor"] == 20000


def test_ad_set_under_a_campaign_budget_has_a_read_only_reason(graph, campaign, member):
    create_ad_set(graph, campaign)

    assert fetch_detail(member, campaign)["adSets"][0]["budgetReadOnlyReason"] == "owned_by_campaign"


def test_deleted_ad_is_not_listed(graph, account, campaign, member):
    ad_set = create_ad_set(graph, campaign)
    graph.add_ad(ad_set.external_id, "Video")
    deleted_ad = graph.add_ad(ad_set.external_id, "Photo")
    run_due_sync(account)
    graph.edit_object(deleted_ad.id, status="DELETED")
    run_due_sync(account)

    ads = fetch_detail(member, campaign)["ads"]

    assert [(ad["name"], ad["adSetId"]) for ad in ads] == [("Video", str(ad_set.id))]
