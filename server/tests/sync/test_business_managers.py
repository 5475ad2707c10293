import pytest

from countersign.ad_accounts.connections import commit_disconnection
from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Campaign
from countersign.sync.tasks import enqueue_due_syncs
from tests.support.ad_factories import create_business_manager
from tests.support.factories import create_organization, reload_row
from tests.support.syncs import list_rows, make_sync_due


@pytest.fixture
def business_manager(graph, organization):
    return create_business_manager(graph, organization)


def run_syncs(*business_managers):
    for business_manager in business_managers:
        make_sync_due(business_manager)
    enqueue_due_syncs()


def share_account(graph, graph_account, organization):
    business_manager = create_business_manager(graph, organization)
    graph.businesses[business_manager.external_id].client_ad_accounts.append(graph_account)
    return business_manager


def test_new_account_is_imported_with_its_campaigns(graph, business_manager):
    graph_account = graph.add_account(business_manager.external_id, "Tea", currency="JPY", timezone_name="Asia/Tokyo")
    graph.add_campaign(graph_account.id)

    run_syncs(business_manager)

    [account], [campaign] = list_rows(AdAccount), list_rows(Campaign)
    assert account.name == "Tea"
    assert account.currency_offset == 1
    assert account.timezone_name == "Asia/Tokyo"
    assert campaign.ad_account_id == account.id


def test_account_in_an_unlisted_currency_has_no_offset(graph, business_manager):
    graph.add_account(business_manager.external_id, currency="XTS")

    run_syncs(business_manager)

    assert [account.currency_offset for account in list_rows(AdAccount)] == [None]


def test_account_that_left_the_business_is_kept(graph, account):
    graph.businesses[account.business_manager.external_id].owned_ad_accounts.clear()

    run_syncs(account.business_manager)

    assert list_rows(AdAccount) == [account]


def test_account_that_two_business_managers_list_is_stored_once(graph, organization, account):
    run_syncs(share_account(graph, graph.accounts[account.external_id], organization))

    assert [row.bm_id for row in list_rows(AdAccount)] == [account.business_manager.id]


def test_disconnected_account_moves_to_another_business_manager_that_lists_it(graph, organization, account):
    other_business_manager = share_account(graph, graph.accounts[account.external_id], organization)
    commit_disconnection(account.business_manager)

    run_syncs(other_business_manager)

    assert reload_row(account).bm_id == other_business_manager.id
    assert account.readable is True


def test_two_organizations_cache_the_same_account_separately(graph, account, campaign):
    other_organization = create_organization("Other agency")

    run_syncs(share_account(graph, graph.accounts[account.external_id], other_organization))

    assert {row.org_id for row in list_rows(Campaign)} == {account.org_id, other_organization.id}


def test_expired_token_marks_the_business_manager(graph, business_manager):
    graph.add_fault(error="token_expired")

    run_syncs(business_manager)

    assert reload_row(business_manager).unreadable_reason == "token_expired"
    assert business_manager.connected is True


def test_business_manager_recovers_at_the_next_sync(graph, business_manager):
    graph.add_fault(error="user_checkpoint")
    run_syncs(business_manager)

    run_syncs(business_manager)

    assert reload_row(business_manager).unreadable_reason is None
