from datetime import timedelta

import pytest
from sqlalchemy import text

from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.sync import accounts
from countersign.sync.steps import SyncStep
from countersign.sync.tasks import enqueue_due_syncs, run_account_sync
from tests.support.ad_factories import create_account
from tests.support.factories import create_member, reload_row, update_row
from tests.support.syncs import block_sync, list_rows, make_sync_due, run_due_sync


def count_syncs(graph, account):
    return sum(request.path == account.external_id for request in graph.requests)


def request_sync(actor):
    return actor.client.post(f"/orgs/{actor.membership.org_id}/sync").json["accountIds"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(14, 1), (15, 2)])
def test_account_is_due_every_15_minutes(graph, account, clock, elapsed_minutes, expected_count):
    run_due_sync(account)
    clock.advance(minutes=elapsed_minutes)

    enqueue_due_syncs()

    assert count_syncs(graph, account) == expected_count


def test_redelivered_task_sends_no_request(graph, account):
    run_due_sync(account)

    run_account_sync(str(account.id))

    assert count_syncs(graph, account) == 1


def test_second_sync_does_not_start_while_the_first_runs(graph, account, clock):
    with block_sync(graph, account):
        clock.advance(hours=1)
        enqueue_due_syncs()

        assert count_syncs(graph, account) == 1


def test_sync_of_a_killed_worker_is_run_again(account, clock):
    next_sync_at = clock() + timedelta(minutes=15)
    update_row(account, is_sync_running=True, last_sync_started_at=clock(), next_sync_at=next_sync_at)
    clock.advance(minutes=3)

    enqueue_due_syncs()

    assert reload_row(account).is_sync_running is False
    assert account.last_synced_at is not None


def test_unexpected_exception_releases_the_account(account, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(accounts, "SYNC_STEPS", [SyncStep("division", lambda _account, _client: 1 / 0)])
        with pytest.raises(ZeroDivisionError):
            run_due_sync(account)

    assert reload_row(account).is_sync_running is False
    assert run_due_sync(account).last_synced_at is not None


@pytest.mark.parametrize("path", ["act_*[0-9]", "*/ads", "*/campaigns", "[0-9]*"])
def test_no_transaction_is_open_during_a_request(graph, account, campaign, path):
    graph.edit_object(campaign.external_id, status="DELETED")
    query = text(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'"
    )

    with block_sync(graph, account, path):
        assert db.session.scalar(query) == 0


def test_outage_is_retried_after_3_minutes(graph, account, clock):
    graph.add_fault(error="server_error")
    run_due_sync(account)
    clock.advance(minutes=3)

    enqueue_due_syncs()

    assert reload_row(account).last_synced_at is not None


@pytest.mark.parametrize("error", ["permission_missing", "rate_limited", "server_error"])
def test_failing_account_does_not_affect_another(graph, organization, account, error):
    make_sync_due(create_account(graph, organization, error=error))
    make_sync_due(account)
    graph.add_campaign(account.external_id)

    enqueue_due_syncs()

    assert reload_row(account).readable is True
    assert account.sync_deferred_until is None
    assert len(list_rows(Campaign)) == 1


def test_rate_limit_as_http_400_keeps_the_cache_readable(graph, account, campaign, member):
    graph.add_fault(path="*/ads", http_status=400, error={"code": 80004})

    run_due_sync(account)

    [item] = member.client.get("/campaigns", query_string={"orgId": account.org_id}).json["items"]
    assert item["name"] == campaign.name
    assert item["account"]["readable"] is True


def test_rate_limit_defers_even_a_requested_sync(graph, account, member, clock):
    graph.add_fault(error="rate_limited")
    run_due_sync(account)
    clock.advance(minutes=4)

    assert request_sync(member) == []
    assert count_syncs(graph, account) == 1


def test_deferred_sync_resumes_when_the_wait_ends(graph, account, clock):
    graph.add_fault(error="rate_limited")
    run_due_sync(account)
    clock.advance(minutes=5)

    enqueue_due_syncs()

    assert reload_row(account).sync_deferred_until is None
    assert account.last_synced_at is not None


def test_sync_stops_at_75_percent_of_the_quota(graph, account, clock):
    graph.quotas.set_usage(account.external_id, 75, clock())

    run_due_sync(account)

    assert len(graph.requests) == 1
    assert account.readable is True
    assert round((account.sync_deferred_until - clock()).total_seconds()) == 300


def test_requested_sync_runs_ahead_of_the_schedule(graph, account, member, clock):
    run_due_sync(account)
    clock.advance(minutes=1)

    assert request_sync(member) == [str(account.id)]
    assert count_syncs(graph, account) == 2


def test_request_within_a_minute_of_a_sync_waits_for_that_minute(graph, account, member, clock):
    run_due_sync(account)

    assert request_sync(member) == []
    clock.advance(minutes=1)
    enqueue_due_syncs()

    assert count_syncs(graph, account) == 2


@pytest.mark.parametrize("column", ["account_ids", "scope_account_ids"])
def test_requested_sync_covers_only_the_members_accounts(graph, organization, account, clock, column):
    run_due_sync(account)
    other_account = run_due_sync(create_account(graph, organization))
    member = create_member(organization, "member", **{column: [account.id]})
    clock.advance(minutes=1)

    assert request_sync(member) == [str(account.id)]
    assert count_syncs(graph, other_account) == 1
