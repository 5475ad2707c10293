from datetime import timedelta

import pytest

from countersign.ad_accounts.credentials import decrypt_secret
from countersign.ad_accounts.queries import list_business_managers
from countersign.sync.tasks import enqueue_due_syncs
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID, APP_SECRET
from tests.support.ad_factories import create_account
from tests.support.console import get_text, sign_in
from tests.support.factories import reload_row, update_row
from tests.support.proposal_requests import build_pause_body, submit_proposal
from tests.support.syncs import run_due_sync


@pytest.fixture
def post_connection(graph, admin):
    business = graph.add_business()
    graph.add_account(business.id, "Northwind")
    fields = {"business_id": business.id, "app_id": APP_ID, "app_secret": APP_SECRET, "access_token": ACCESS_TOKEN}
    return lambda **overrides: sign_in(admin).post("/connections/new", follow_redirects=True, **fields | overrides)


def test_connecting_imports_the_accounts(post_connection):
    text = get_text(post_connection())

    assert "Northwind" in text
    assert "1 of 1 imported" in text


def test_whitespace_in_a_pasted_token_is_ignored(post_connection):
    assert post_connection(access_token=f" {ACCESS_TOKEN[:9]}\n{ACCESS_TOKEN[9:]}\u200b").status_code == 200


def test_saved_credentials_appear_on_no_page(post_connection, admin):
    detail_path, browser = post_connection().request.path, sign_in(admin)

    pages = "".join(browser.get(path).text for path in (detail_path, f"{detail_path}/token", "/audit-log/export"))

    assert ACCESS_TOKEN not in pages
    assert APP_SECRET not in pages


def test_refused_form_returns_the_ids_without_the_credentials(post_connection):
    page = post_connection(business_id="123").text

    assert APP_ID in page
    assert ACCESS_TOKEN not in page
    assert APP_SECRET not in page


def test_refused_replacement_does_not_return_the_token(post_connection, admin):
    detail_path = post_connection().request.path

    page = sign_in(admin).post(f"{detail_path}/token", access_token="EAAUnknown").text

    assert "Meta doesn’t accept this token" in page
    assert "EAAUnknown" not in page


def test_missing_permissions_are_named(post_connection, graph):
    graph.add_token("EAAReadOnly", scopes=["ads_read"])

    text = get_text(post_connection(access_token="EAAReadOnly"))

    assert "This token lacks ads_management, business_management." in text


def test_token_with_missing_permissions_is_not_saved(post_connection, graph, admin):
    graph.add_token("EAAReadOnly", scopes=["ads_read"])

    post_connection(access_token="EAAReadOnly")

    assert list_business_managers(admin.membership) == []


def test_missing_page_permissions_give_a_warning(post_connection, graph):
    graph.add_token("EAANoPages", scopes=["ads_read", "ads_management", "business_management"])

    assert "New campaigns can’t be created" in get_text(post_connection(access_token="EAANoPages"))


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"access_token": "EAAUnknown"}, "Meta doesn’t accept this token"),
        ({"access_token": "EAA•••"}, "Paste the whole value"),
        ({"app_secret": "f" * 32}, "Meta doesn’t accept this app ID with this secret"),
        ({"business_id": "123"}, "Meta has no business manager with this ID"),
        ({"business_id": "Harborlight"}, "digits only"),
    ],
)
def test_wrong_value_is_explained(post_connection, overrides, expected_text):
    assert expected_text in get_text(post_connection(**overrides))


def test_expired_token_is_refused_with_its_date(post_connection, graph, clock):
    graph.add_token("EAAExpired", expires_at=clock.now - timedelta(days=1))

    assert "This token expired on Jan 11, 2027" in get_text(post_connection(access_token="EAAExpired"))


def test_token_of_another_app_is_explained(post_connection, graph):
    graph.add_token("EAAOtherApp", app_id="777")

    assert "issued by another Meta app" in get_text(post_connection(access_token="EAAOtherApp"))


def test_setup_steps_explain_an_unpublished_app(admin):
    assert "error 1885183" in get_text(sign_in(admin).get("/connections/new"))


def test_meta_outage_is_reported(post_connection, graph):
    graph.add_fault(method="GET", error="server_error", count=None)

    assert "Meta isn’t answering" in get_text(post_connection())


def test_progress_counts_the_accounts_with_a_complete_sync(graph, admin, organization, account, clock):
    update_row(create_account(graph, organization, "Imported"), last_synced_at=clock.now)

    assert "1 of 2 ad accounts imported" in get_text(sign_in(admin).get(f"/connections/{account.bm_id}"))


@pytest.mark.parametrize(("day_count", "has_warning"), [(13, True), (15, False)])
def test_overview_warns_14_days_before_the_token_expires(admin, account, clock, day_count, has_warning):
    update_row(account.business_manager, token_expires_at=clock.now + timedelta(days=day_count))

    assert ("The token expires" in get_text(sign_in(admin).get(""))) is has_warning


@pytest.mark.parametrize(("submitted_token", "stored_token"), [("EAANew", "EAANew"), ("EAAUnknown", ACCESS_TOKEN)])
def test_token_is_replaced_only_if_meta_accepts_it(graph, admin, account, submitted_token, stored_token):
    graph.add_token("EAANew")

    sign_in(admin).post(f"/connections/{account.bm_id}/token", access_token=submitted_token)

    assert decrypt_secret(reload_row(account.business_manager).access_token_ciphertext) == stored_token


@pytest.fixture
def replace_token(graph, admin, account, monkeypatch):
    """Replace the token after a sync that ended with error_name. No worker runs the queued syncs."""

    def post_token(error_name):
        run_due_sync(account)
        graph.tokens[ACCESS_TOKEN].error = error_name
        run_due_sync(account)
        graph.add_token("EAANew")
        monkeypatch.setattr(enqueue_due_syncs, "delay", lambda: None)
        return sign_in(admin).post(f"/connections/{account.bm_id}/token", follow_redirects=True, access_token="EAANew")

    return post_token


@pytest.mark.parametrize("error_name", [None, "token_expired", "permission_missing"])
def test_replaced_token_shows_import_progress(replace_token, error_name):
    assert "0 of 1 ad account imported" in get_text(replace_token(error_name))


def test_replaced_token_is_no_longer_shown_as_expired(replace_token):
    assert "expired" not in get_text(replace_token("token_expired"))


@pytest.mark.parametrize("account_error", [None, "permission_missing"])
def test_page_stops_refreshing_after_the_import(graph, admin, account, replace_token, account_error):
    replace_token("token_expired")
    graph.accounts[account.external_id].error = account_error

    enqueue_due_syncs()

    assert "data-refresh" not in sign_in(admin).get(f"/connections/{account.bm_id}").text


def test_connecting_again_shows_import_progress(post_connection, admin, monkeypatch):
    sign_in(admin).post(f"{post_connection().request.path}/disconnect")
    monkeypatch.setattr(enqueue_due_syncs, "delay", lambda: None)

    assert "0 of 1 ad account imported" in get_text(post_connection())


def test_disconnect_erases_the_token(admin, account):
    sign_in(admin).post(f"/connections/{account.bm_id}/disconnect")

    assert reload_row(account.business_manager).access_token_ciphertext is None


def test_disconnect_keeps_the_history(admin, account, campaign):
    submit_proposal(admin, build_pause_body(campaign))
    browser = sign_in(admin)

    browser.post(f"/connections/{account.bm_id}/disconnect")

    assert "proposed the pause of “Test campaign”" in get_text(browser.get("/audit-log"))
