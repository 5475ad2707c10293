"""A sync that stops for quota continues where it was."""

import pytest

from countersign.campaigns.models import Ad, Campaign
from countersign.core.database import db
from countersign.external_changes.models import ExternalChange
from tests.support.proposal_requests import build_pause_body, fetch_proposal, submit_proposal
from tests.support.syncs import add_campaign_with_ads, list_edge_requests, list_rows, run_due_sync


@pytest.fixture
def stopped_account(graph, account, clock):
    """Its first sync has stopped after the first of two pages of ads."""
    add_campaign_with_ads(graph, account, ad_count=501)
    graph.add_fault(path="*/ads", skip_count=1, error="quota_exhausted")
    run_due_sync(account)
    graph.requests.clear()
    return account


def test_pages_before_the_stop_are_stored(stopped_account):
    assert len(list_rows(Ad)) == 500


def test_list_continues_after_its_last_stored_page(graph, stopped_account, clock):
    clock.advance(minutes=5)

    run_due_sync(stopped_account)

    assert len(list_edge_requests(graph, "ads")) == 1
    assert len(list_rows(Ad)) == 501


def test_objects_of_earlier_pages_are_not_taken_for_missing(graph, stopped_account, clock):
    clock.advance(minutes=5)

    run_due_sync(stopped_account)

    assert {ad.read_issue for ad in list_rows(Ad)} == {None}
    assert not any(graph.find_ad_object(request.path) for request in graph.requests)


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(5, 0), (15, 1)])
def test_finished_list_is_repeated_after_15_minutes(graph, stopped_account, clock, elapsed_minutes, expected_count):
    clock.advance(minutes=elapsed_minutes)

    run_due_sync(stopped_account)

    assert len(list_edge_requests(graph, "campaigns")) == expected_count


def test_continued_sync_is_as_old_as_its_campaigns(stopped_account, clock):
    stopped_at = clock()
    clock.advance(minutes=5)

    assert run_due_sync(stopped_account).last_synced_at < stopped_at


def test_list_with_an_expired_cursor_starts_again(graph, stopped_account, clock):
    clock.advance(hours=1)

    run_due_sync(stopped_account)

    assert ["after" in parameters for parameters in list_edge_requests(graph, "ads")] == [True, False, True]
    assert stopped_account.last_synced_at is not None


def test_change_on_a_page_before_the_stop_marks_its_proposal(graph, account, campaign, member):
    proposal_id = submit_proposal(member, build_pause_body(campaign))
    graph.edit_object(campaign.external_id, daily_budget=9000)
    graph.add_fault(path="*/adsets", error="quota_exhausted")

    run_due_sync(account)

    assert fetch_proposal(member, proposal_id)["state"] == "out_of_date"


def test_external_change_keeps_its_actor_across_a_stop(graph, account, campaign, clock):
    run_due_sync(account)
    clock.advance(minutes=15)
    graph.edit_object(campaign.external_id, daily_budget=9000, actor_name="Dana")
    graph.add_fault(path="*/adsets", headers={"X-App-Usage": '{"call_count": 90}'})
    run_due_sync(account)
    clock.advance(minutes=5)

    run_due_sync(account)

    assert [change.actor_name for change in db.session.query(ExternalChange)] == ["Dana"]


@pytest.mark.parametrize(("elapsed_hours", "expected_limit"), [(1, "125"), (6, "500")])
def test_page_size_that_worked_is_remembered_for_six_hours(graph, account, clock, elapsed_hours, expected_limit):
    graph.max_page_size = 125
    run_due_sync(account)
    graph.requests.clear()
    clock.advance(hours=elapsed_hours)

    run_due_sync(account)

    assert list_edge_requests(graph, "ads")[0]["limit"] == expected_limit


def test_sync_after_timeouts_starts_with_smaller_pages(graph, account):
    graph.add_campaign(account.external_id)
    graph.add_fault(path="*/campaigns", body="<html>Gateway timeout</html>", http_status=504, count=3)
    run_due_sync(account)

    run_due_sync(account)

    assert [parameters["limit"] for parameters in list_edge_requests(graph, "campaigns")] == [
        "500",
        "250",
        "125",
        "100",
    ]
    assert len(list_rows(Campaign)) == 1
