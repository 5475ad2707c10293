from dataclasses import replace
from datetime import timedelta

import pytest

from countersign.ad_accounts.connections import (
    commit_connection,
    commit_disconnection,
    replace_access_token,
)
from countersign.ad_accounts.credentials import decrypt_secret
from countersign.ad_accounts.errors import ConnectionRefusalError
from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.campaigns.models import Campaign
from countersign.meta_api.client import GraphCredentials
from countersign.meta_api.tokens import PAGE_SCOPES, REQUIRED_SCOPES
from countersign.sync.tasks import enqueue_due_syncs
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID, APP_SECRET
from tests.support.factories import reload_row
from tests.support.syncs import list_event_kinds, list_rows, run_due_sync

CREDENTIALS = GraphCredentials(ACCESS_TOKEN, APP_ID, APP_SECRET)


@pytest.fixture
def business(graph):
    business = graph.add_business("Harbor Agency")
    graph.add_account(business.id)
    return business


def get_refusal(organization, business_id, **credential_changes):
    with pytest.raises(ConnectionRefusalError) as refusal:
        commit_connection(organization.id, business_id, replace(CREDENTIALS, **credential_changes))
    assert list_rows(BusinessManager) == []
    return refusal.value


def test_connect_stores_the_business_manager_with_its_accounts(organization, business):
    result = commit_connection(organization.id, business.id, CREDENTIALS)

    assert result.business_manager.name == "Harbor Agency"
    assert result.account_count == 1
    assert len(list_rows(AdAccount)) == 1


def test_connect_is_audited(organization, business):
    result = commit_connection(organization.id, business.id, CREDENTIALS)

    assert list_event_kinds(result.business_manager) == ["business_manager.connected"]


def test_credentials_are_stored_encrypted(organization, business):
    row = commit_connection(organization.id, business.id, CREDENTIALS).business_manager

    for ciphertext, secret in ((row.access_token_ciphertext, ACCESS_TOKEN), (row.app_secret_ciphertext, APP_SECRET)):
        assert secret.encode() not in ciphertext
        assert decrypt_secret(ciphertext) == secret


def test_whitespace_around_pasted_values_is_ignored(organization, business):
    credentials = GraphCredentials(f" {ACCESS_TOKEN}\n", f"{APP_ID} ", f"\t{APP_SECRET}")

    assert commit_connection(organization.id, f" {business.id} ", credentials).business_manager.connected


@pytest.mark.parametrize(
    ("credential_changes", "expected_code"),
    [
        ({"app_secret": "wrong"}, "app_credentials_invalid"),
        ({"app_id": "123"}, "app_credentials_invalid"),
        ({"access_token": "EAAUnknown"}, "token_invalid"),
    ],
)
def test_wrong_credential_is_named(organization, business, credential_changes, expected_code):
    assert get_refusal(organization, business.id, **credential_changes).code == expected_code


def test_expired_token_is_refused(graph, organization, business, clock):
    graph.tokens[ACCESS_TOKEN].expires_at = clock() - timedelta(days=1)

    assert get_refusal(organization, business.id).code == "token_expired"


def test_token_of_another_app_is_refused(graph, organization, business):
    graph.add_token("EAAOtherApp", app_id="777")

    refusal = get_refusal(organization, business.id, access_token="EAAOtherApp")

    assert refusal.code == "token_app_mismatch"
    assert refusal.details == {"app_id": APP_ID}


def test_missing_permissions_are_listed(graph, organization, business):
    graph.tokens[ACCESS_TOKEN].scopes = ["ads_read"]

    assert get_refusal(organization, business.id).details == {"scopes": ["ads_management", "business_management"]}


@pytest.mark.parametrize("business_id", ["999", "me", ""])
def test_unknown_business_is_refused(organization, business_id):
    assert get_refusal(organization, business_id).code == "business_inaccessible"


@pytest.mark.parametrize("code", [10, 200, 299])
def test_permission_error_has_the_message_of_meta(graph, organization, business, code):
    graph.add_fault(path=business.id, error={"code": code, "message": "API access blocked."})

    assert get_refusal(organization, business.id).details == {"meta_message": "API access blocked."}


def test_outage_is_not_reported_as_wrong_credentials(graph, organization, business):
    graph.add_fault(error="server_error")

    assert get_refusal(organization, business.id).code == "connection_check_unavailable"


def test_missing_page_permissions_are_reported_without_a_refusal(graph, organization, business):
    graph.tokens[ACCESS_TOKEN].scopes = list(REQUIRED_SCOPES)

    assert commit_connection(organization.id, business.id, CREDENTIALS).missing_page_scopes == sorted(PAGE_SCOPES)


def test_replaced_token_makes_the_accounts_readable_again(graph, account):
    graph.tokens[ACCESS_TOKEN].error = "token_expired"
    run_due_sync(account)
    graph.add_token("EAANewToken")

    replace_access_token(account.business_manager, "EAANewToken")
    enqueue_due_syncs()

    assert reload_row(account).readable


def test_token_replacement_is_audited(graph, account):
    graph.add_token("EAANewToken")

    replace_access_token(account.business_manager, "EAANewToken")

    assert list_event_kinds(account.business_manager) == ["business_manager.token_replaced"]


def test_refused_replacement_keeps_the_stored_token(account):
    with pytest.raises(ConnectionRefusalError):
        replace_access_token(account.business_manager, "EAAUnknown")

    assert decrypt_secret(reload_row(account.business_manager).access_token_ciphertext) == ACCESS_TOKEN


def test_disconnect_erases_the_credentials(account):
    commit_disconnection(account.business_manager)

    business_manager = reload_row(account.business_manager)
    assert business_manager.access_token_ciphertext is None
    assert business_manager.app_secret_ciphertext is None


def test_disconnect_marks_the_accounts_unreadable(account):
    commit_disconnection(account.business_manager)

    assert reload_row(account).unreadable_reason == "disconnected"


def test_disconnect_keeps_the_cached_campaigns(account, campaign):
    commit_disconnection(account.business_manager)

    assert list_rows(Campaign) == [campaign]


def test_disconnect_stops_the_syncs(graph, account, clock):
    run_due_sync(account)
    commit_disconnection(account.business_manager)
    graph.requests.clear()
    clock.advance(hours=1)

    enqueue_due_syncs()

    assert graph.requests == []


def test_reconnect_reuses_the_stored_rows(organization, account, campaign):
    commit_disconnection(account.business_manager)

    commit_connection(organization.id, account.business_manager.external_id, CREDENTIALS)
    enqueue_due_syncs()

    assert list_rows(AdAccount) == [account]
    assert list_rows(Campaign) == [campaign]
    assert account.readable is True
