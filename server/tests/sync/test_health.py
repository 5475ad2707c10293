import pytest

from countersign.ad_accounts.connections import commit_disconnection
from tests.support.factories import reload_row
from tests.support.syncs import block_sync, list_event_kinds, run_due_sync


def get_health(account):
    return account.readable, account.unreadable_reason, account.fixer_hint


@pytest.mark.parametrize(
    ("error", "expected_reason", "expected_fixer"),
    [
        ("token_expired", "token_expired", "organization_admin"),
        ("token_invalid", "token_invalid", "organization_admin"),
        ("app_secret_invalid", "app_secret_invalid", "organization_admin"),
        ("user_checkpoint", "user_checkpoint", "meta_business_admin"),
        ("permission_missing", "permission_missing", "meta_business_admin"),
        ("not_found", "permission_missing", "meta_business_admin"),
        ("policy_block", "policy_block", "meta_business_admin"),
        ({"code": 2635}, "version_expired", "server_operator"),
    ],
)
def test_refused_read_sets_the_health_of_the_account(graph, account, error, expected_reason, expected_fixer):
    graph.add_fault(error=error)

    assert get_health(run_due_sync(account)) == (False, expected_reason, expected_fixer)


@pytest.mark.parametrize("error", ["rate_limited", "quota_exhausted", "server_error"])
def test_temporary_error_keeps_the_account_readable(graph, account, error):
    graph.add_fault(error=error)

    assert get_health(run_due_sync(account)) == (True, None, None)


@pytest.fixture(params=[{"code": 368}, {"code": 190, "error_subcode": 459}], ids=["policy block", "checkpoint"])
def blocked_account(request, graph, account):
    graph.add_fault(error=request.param)
    return run_due_sync(account)


def test_block_keeps_the_business_manager_connected(blocked_account):
    assert reload_row(blocked_account.business_manager).connected is True


def test_blocked_account_recovers_at_the_next_sync(blocked_account):
    assert get_health(run_due_sync(blocked_account)) == (True, None, None)
    assert blocked_account.unreadable_since is None


def test_newly_assigned_account_is_readable_during_its_import(graph, account):
    graph.add_fault(error="permission_missing")
    run_due_sync(account)
    graph.add_fault(path="*/ads", error="rate_limited")

    assert run_due_sync(account).readable is True


def test_stop_for_quota_before_a_refused_step_keeps_the_account_unreadable(graph, account):
    graph.add_fault(path="*/ads", error="permission_missing")
    run_due_sync(account)
    graph.add_fault(path="*/adsets", error="rate_limited")

    assert run_due_sync(account).readable is False


def test_disabled_account_that_refuses_reads_has_its_own_reason(graph, account):
    graph.accounts[account.external_id].account_status = 2
    graph.add_fault(path="*/ads", error="permission_missing")

    assert get_health(run_due_sync(account)) == (False, "account_disabled", "meta_business_admin")


def test_disabled_account_that_answers_reads_stays_readable(graph, account):
    graph.accounts[account.external_id].account_status = 2

    run_due_sync(account)

    assert account.readable is True
    assert account.account_status == "disabled"


def test_change_of_the_account_status_is_audited(graph, account):
    graph.accounts[account.external_id].account_status = 2

    run_due_sync(account)

    assert list_event_kinds(account) == ["ad_account.status_changed"]


def test_outage_does_not_make_an_unreadable_account_readable(graph, account):
    graph.add_fault(error="permission_missing")
    graph.add_fault(error="server_error")
    run_due_sync(account)

    assert run_due_sync(account).unreadable_reason == "permission_missing"


def test_only_changes_of_health_are_audited(graph, account):
    graph.add_fault(error="token_expired", count=2)

    for _ in range(4):
        run_due_sync(account)

    assert list_event_kinds(account) == ["ad_account.became_unreadable", "ad_account.became_readable"]


def test_sync_that_overlaps_a_disconnect_leaves_the_account_disconnected(graph, account):
    with block_sync(graph, account):
        commit_disconnection(account.business_manager)

    assert reload_row(account).unreadable_reason == "disconnected"
    assert account.next_sync_at is None
