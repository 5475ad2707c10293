from tests.support.ad_factories import create_account, create_business_manager
from tests.support.factories import update_row
from tests.support.syncs import make_sync_due, run_due_sync


def fetch_page(viewer, path):
    return viewer.client.get(path, query_string={"orgId": viewer.membership.org_id}).json


def test_accounts_outside_the_scope_are_listed_by_name(graph, organization, member):
    scoped_account = create_account(graph, organization, "Tea")
    create_account(graph, organization, "books")
    update_row(member.membership, scope_account_ids=[scoped_account.id])

    assert [item["name"] for item in fetch_page(member, "/accounts")["items"]] == ["books", "Tea"]


def test_unreadable_account_has_its_reason(graph, account, member):
    graph.add_fault(error="token_expired")
    run_due_sync(account)

    [item] = fetch_page(member, "/accounts")["items"]

    assert item["unreadableReason"] == "token_expired"
    assert item["fixerHint"] == "organization_admin"


def test_list_with_an_unreadable_account_names_the_admins(graph, account, owner, admin, member):
    graph.add_fault(error="token_expired")
    run_due_sync(account)

    page = fetch_page(member, "/accounts")

    assert [user["name"] for user in page["admins"]] == [admin.user.name, owner.user.name]


def test_account_is_syncing_until_its_due_sync_has_run(account, member):
    make_sync_due(account)
    [item_before] = fetch_page(member, "/accounts")["items"]

    run_due_sync(account)

    [item_after] = fetch_page(member, "/accounts")["items"]
    assert item_before["isSyncing"] is True
    assert item_after["isSyncing"] is False


def test_limited_member_sees_only_the_business_managers_of_their_accounts(graph, organization, account, member):
    create_business_manager(graph, organization)
    update_row(member.membership, account_ids=[account.id])

    assert [item["id"] for item in fetch_page(member, "/business-managers")["items"]] == [str(account.bm_id)]
