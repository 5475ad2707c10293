from datetime import datetime

import pytest

from countersign.ad_accounts.connections import commit_disconnection
from countersign.sync import accounts
from countersign.sync.tasks import enqueue_due_syncs, run_business_manager_sync
from tests.support.console import get_text, sign_in
from tests.support.factories import reload_row, update_row
from tests.support.notifications import list_inbox
from tests.support.syncs import list_event_kinds, make_sync_due, run_due_sync

FIELD_ERROR = {"code": 100, "message": "(#100) Tried accessing nonexisting field (issues_info)"}


def fetch_sync_error(viewer):
    [item] = viewer.client.get("/accounts", query_string={"orgId": viewer.membership.org_id}).json["items"]
    return item["syncError"]


def list_inbox_kinds(recipient):
    return [item["kind"] for item in list_inbox(recipient)]


@pytest.fixture
def run_syncs(account, clock):
    def run_account_syncs(sync_count):
        for _ in range(sync_count):
            run_due_sync(account)
            clock.advance(minutes=15)

    return run_account_syncs


@pytest.fixture
def failing_account(graph, account, admin, member, run_syncs):
    graph.add_fault(path="*/ads", error=FIELD_ERROR, count=None)
    run_syncs(3)
    return account


def test_refused_ads_list_is_reported_within_ten_minutes_of_the_schedule(graph, account, member, clock):
    graph.add_fault(path="*/ads", error=FIELD_ERROR, count=None)
    make_sync_due(account)

    for _ in range(10):
        enqueue_due_syncs()
        clock.advance(minutes=1)

    assert fetch_sync_error(member)["message"] == FIELD_ERROR["message"]


def test_error_has_the_code_of_meta(failing_account, member):
    assert fetch_sync_error(member)["code"] == 100


def test_error_is_dated_by_the_first_failure(graph, member, clock, run_syncs):
    first_sync_at = clock.now
    graph.add_fault(path="*/ads", error=FIELD_ERROR, count=None)

    run_syncs(4)

    assert datetime.fromisoformat(fetch_sync_error(member)["firstFailedAt"]).minute == first_sync_at.minute


def test_two_failures_are_not_reported(graph, member, run_syncs):
    graph.add_fault(path="*/ads", error=FIELD_ERROR, count=None)

    run_syncs(2)

    assert fetch_sync_error(member) is None


def test_complete_sync_restarts_the_count(graph, account, member, run_syncs):
    graph.add_fault(path=account.external_id, error="server_error", count=2)
    graph.add_fault(path=account.external_id, error="server_error", count=2, skip_count=1)

    run_syncs(5)

    assert fetch_sync_error(member) is None


def test_missing_responses_are_reported(graph, member, run_syncs):
    graph.add_fault(drops_connection=True, count=None)

    run_syncs(3)

    assert fetch_sync_error(member)["cause"] == "no_response"


@pytest.mark.parametrize("function_name", ["commit_sync_steps", "evaluate_findings"])
def test_unexpected_exception_is_reported_without_its_message(account, member, monkeypatch, function_name):
    def raise_type_error(*_arguments):
        raise TypeError("A value of a row")

    monkeypatch.setattr(accounts, function_name, raise_type_error)

    for _ in range(3):
        with pytest.raises(TypeError):
            run_due_sync(account)

    assert fetch_sync_error(member)["message"] == "Unexpected error in Countersign (TypeError)"


def test_killed_worker_counts_as_a_failure(graph, account, member, run_syncs):
    graph.add_fault(path="*/ads", error=FIELD_ERROR, count=None)
    update_row(account, is_sync_running=True)

    run_syncs(2)

    assert fetch_sync_error(member) is not None


def test_failing_account_is_not_shown_as_an_import_on_today(graph, account, member, run_syncs):
    graph.add_fault(error=FIELD_ERROR, count=None)

    run_syncs(3)

    summary = member.client.get("/metrics/summary", query_string={"orgId": account.org_id}).json
    assert summary["coverage"]["backfillProgress"] is None


def test_message_that_postgresql_cannot_store_is_reported(graph, member, run_syncs):
    graph.add_fault(error={"code": 100, "message": "Invalid\x00 field"}, count=None)

    run_syncs(3)

    assert fetch_sync_error(member)["message"] == "Invalid field"


def test_stop_for_quota_is_not_a_failure(graph, member, run_syncs):
    graph.add_fault(error="rate_limited", count=None)

    run_syncs(4)

    assert fetch_sync_error(member) is None


def test_stop_for_quota_keeps_the_error(graph, failing_account, member, run_syncs):
    graph.add_fault(error="rate_limited")

    run_syncs(1)

    assert fetch_sync_error(member)["code"] == 100


def test_admin_is_notified_once(failing_account, admin, run_syncs):
    run_syncs(3)

    assert list_inbox_kinds(admin) == ["sync_failing"]


def test_member_is_not_notified(failing_account, member):
    assert list_inbox(member) == []


def test_complete_sync_clears_the_error(graph, failing_account, member, run_syncs):
    graph.clear_faults()

    run_syncs(1)

    assert fetch_sync_error(member) is None


def test_complete_sync_resolves_the_notification(graph, failing_account, admin, run_syncs):
    graph.clear_faults()

    run_syncs(1)

    assert [item["isResolved"] for item in list_inbox(admin)] == [True]


def test_audit_log_has_one_event_for_each_end_of_the_failures(graph, failing_account, run_syncs):
    run_syncs(1)
    graph.clear_faults()

    run_syncs(2)

    assert list_event_kinds(failing_account) == ["ad_account.sync_failing", "ad_account.sync_recovered"]


def test_unreadable_account_has_the_message_of_meta_at_once(graph, member, run_syncs):
    graph.add_fault(error={"code": 200, "message": "API access blocked."})

    run_syncs(1)

    assert fetch_sync_error(member)["message"] == "API access blocked."


def test_unreadable_account_gets_no_second_notification(graph, admin, run_syncs):
    graph.add_fault(error="token_expired", count=None)

    run_syncs(4)

    assert list_inbox_kinds(admin) == ["account_unreadable"]


def test_disconnect_clears_the_error(failing_account, member):
    commit_disconnection(failing_account.business_manager)

    assert fetch_sync_error(member) is None


@pytest.mark.parametrize("path", ["", "/connections", "/connections/{bm_id}"])
def test_console_shows_the_message_of_meta(failing_account, admin, path):
    text = get_text(sign_in(admin).get(path.format(bm_id=failing_account.bm_id)))

    assert f"Meta says: {FIELD_ERROR['message']}" in text


def test_console_stops_showing_import_progress(failing_account, admin):
    assert "Importing" not in get_text(sign_in(admin).get(f"/connections/{failing_account.bm_id}"))


def test_console_reports_a_failing_list_of_accounts(graph, account, admin):
    graph.add_fault(path="*/owned_ad_accounts", error=FIELD_ERROR, count=None)

    for _ in range(3):
        run_business_manager_sync(str(make_sync_due(reload_row(account.business_manager)).id))

    assert "Its list of ad accounts isn’t updating" in get_text(sign_in(admin).get(""))


def test_refusal_before_a_stop_for_quota_is_reported(graph, member, run_syncs):
    graph.add_fault(path="*/ads", error=FIELD_ERROR, count=None)
    graph.add_fault(parameters={"level": "ad"}, error="rate_limited", count=None)

    run_syncs(3)

    assert fetch_sync_error(member)["message"] == FIELD_ERROR["message"]


def test_refusal_before_a_stop_for_quota_keeps_the_deferral(graph, account):
    graph.add_fault(path="*/ads", error=FIELD_ERROR)
    graph.add_fault(parameters={"level": "ad"}, error="rate_limited")

    assert run_due_sync(account).sync_deferred_until is not None


def test_server_errors_during_a_long_import_are_not_reported(graph, member, run_syncs):
    graph.add_fault(path="*/ads", error={"code": 2}, count=None)
    graph.add_fault(parameters={"level": "ad"}, error="rate_limited", count=None)

    run_syncs(3)

    assert fetch_sync_error(member) is None
