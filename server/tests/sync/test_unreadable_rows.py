"""One unreadable row or field never fails a list, an account or a connection."""

import random

import pytest

from countersign.ad_accounts.connections import commit_connection
from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Ad, AdSet, Campaign
from countersign.sync.business_managers import commit_business_manager_sync
from tests.fakes.graph_api.serialization import serialize_node
from tests.support.factories import reload_row
from tests.support.syncs import add_campaign_with_ads, list_rows, make_sync_due, run_due_sync

SEED = 13
ABSENT = object()
IRREGULAR_VALUES = [
    *(ABSENT, None, "", True, 0, -1, 1.5, 10**30, float("nan"), [], [None], {}, {"global": 1}),
    *("0", "-1", "1e999", "9" * 30, "FUTURE_VALUE", "a\x00b", "\ud83d", "1969-12-31T15:59:59-0800"),
    *("0001-01-01T00:00:00+2300", "9999-12-31T23:59:59-0800", "".join(map(chr, range(0x1F300, 0x1F900)))),
]
MUTATIONS_PER_FIELD = 2


def generate_mutations(row):
    """Yield row with one field changed at a time, and then values that are no row at all."""
    generator = random.Random(SEED)
    for name in row:
        for value in generator.sample(IRREGULAR_VALUES, MUTATIONS_PER_FIELD):
            yield {key: item for key, item in (row | {name: value}).items() if item is not ABSENT}
    yield from (None, "text")


@pytest.mark.parametrize(
    ("edge", "records_name", "model"),
    [("campaigns", "campaigns", Campaign), ("adsets", "ad_sets", AdSet), ("ads", "ads", Ad)],
)
def test_mutated_row_does_not_affect_the_rest_of_its_list(graph, account, edge, records_name, model):
    for _ in range(2):
        add_campaign_with_ads(graph, account)
    run_due_sync(account)
    mutated_row, intact_row = map(serialize_node, getattr(graph, records_name).values())

    for index, row in enumerate(generate_mutations(mutated_row)):
        graph.add_fault(path=f"*/{edge}", body={"data": [row, intact_row | {"name": f"Intact {index}"}]})
        started_at = graph.clock()

        assert run_due_sync(account).last_synced_at > started_at, ascii(row)
        assert f"Intact {index}" in [cached.name for cached in list_rows(model)], ascii(row)


def test_mutated_account_does_not_affect_the_rest_of_its_business(graph, account):
    business_manager = account.business_manager
    intact_row = serialize_node(graph.accounts[account.external_id])

    for index, row in enumerate(generate_mutations(serialize_node(graph.add_account()))):
        graph.add_fault(path="*/owned_ad_accounts", body={"data": [row, intact_row | {"name": f"Intact {index}"}]})
        commit_business_manager_sync(make_sync_due(business_manager).id)

        assert reload_row(account).name == f"Intact {index}", ascii(row)


def test_mutated_account_details_do_not_fail_the_sync(graph, account):
    valid_row = serialize_node(graph.accounts[account.external_id])

    for row in filter(lambda row: isinstance(row, dict), generate_mutations(valid_row)):
        graph.add_fault(path=account.external_id, body=row)
        started_at = graph.clock()

        assert run_due_sync(account).last_synced_at > started_at, ascii(row)


def test_mutated_activity_does_not_fail_the_sync(graph, account, campaign):
    run_due_sync(account)
    valid_row = {
        "event_time": "2027-01-12T10:00:00+0000",
        "event_type": "update_campaign_budget",
        "actor_name": "Dana\x00",
        "object_id": campaign.external_id,
    }

    for index, row in enumerate(generate_mutations(valid_row)):
        graph.edit_object(campaign.external_id, daily_budget=6000 + index)
        graph.add_fault(path="*/activities", body={"data": [row]})
        started_at = graph.clock()

        assert run_due_sync(account).last_synced_at > started_at, ascii(row)


def test_name_is_stored_without_nul(graph, account):
    add_campaign_with_ads(graph, account).ad_sets[0].ads[0].name = "Spring\x00 copy"

    run_due_sync(account)

    assert [ad.name for ad in list_rows(Ad)] == ["Spring copy"]
    assert account.last_synced_at is not None


def test_campaign_with_an_unreadable_budget_keeps_its_cached_values(graph, account, campaign):
    row = serialize_node(graph.campaigns[campaign.external_id]) | {"daily_budget": "unlimited"}
    graph.add_fault(path="*/campaigns", body={"data": [row]})

    run_due_sync(account)

    assert reload_row(campaign).daily_budget_minor == 5000
    assert campaign.status == "ACTIVE"


def test_object_with_an_unknown_status_is_listed(graph, account):
    graph.add_campaign(account.external_id, status="FUTURE_STATUS")

    run_due_sync(account)

    assert [campaign.effective_status for campaign in list_rows(Campaign)] == ["FUTURE_STATUS"]


def test_unknown_time_zone_is_replaced_by_its_offset(graph, account):
    changes = {"timezone_name": "Asia/New_City", "timezone_offset_hours_utc": 9}
    graph.add_fault(path=account.external_id, body=serialize_node(graph.accounts[account.external_id]) | changes)

    assert run_due_sync(account).timezone_name == "Etc/GMT-9"


@pytest.fixture
def incomplete_account(graph, organization):
    """The account that Meta listed with its id only, beside a complete one, when their business was connected."""
    business = graph.add_business()
    graph.add_account(business.id, "Complete")
    graph.add_fault(path="*/client_ad_accounts", body={"data": [{"id": "act_2"}]})
    commit_connection(organization.id, business.id, graph.credentials)
    return next(account for account in list_rows(AdAccount) if account.external_id == "act_2")


def test_incomplete_account_is_listed_as_unreadable(incomplete_account, member):
    items = member.client.get("/accounts", query_string={"orgId": incomplete_account.org_id}).json["items"]

    assert {item["name"]: item["readable"] for item in items} == {"Complete": True, "act_2": False}


def test_incomplete_account_adds_no_currency_to_today(incomplete_account, member):
    summary = member.client.get("/metrics/summary", query_string={"orgId": incomplete_account.org_id}).json

    assert [group["currency"] for group in summary["currencies"]] == ["USD"]


def test_incomplete_account_is_imported_once_meta_gives_its_details(graph, incomplete_account):
    graph.add_account(external_id="act_2", currency="EUR")

    account = run_due_sync(incomplete_account)

    assert account.readable is True
    assert account.currency == "EUR"
