from dataclasses import replace
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from countersign.ad_accounts.credentials import create_graph_client
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.client import GraphClient
from countersign.meta_api.objects import fetch_campaign
from countersign.proposals.apply.recovery import recover_proposal
from countersign.proposals.cache_updates import store_campaigns
from countersign.proposals.observed_changes import ObservedChange
from tests.support.ad_factories import create_account, create_ad_set, load_cached_row
from tests.support.console import get_text, sign_in
from tests.support.factories import create_member, reload_row
from tests.support.insights import fetch_json
from tests.support.oversight import (
    apply_change,
    build_budget_values,
    edit_externally,
    fetch_changed_values,
    fetch_external_changes,
    fetch_related_changes,
)
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import build_budget_body, build_pause_body, fetch_proposal, submit_proposal
from tests.support.syncs import block_sync, run_due_sync


@pytest.fixture
def synced_campaign(account, campaign):
    run_due_sync(account)
    return campaign


@pytest.fixture
def change(graph, account, synced_campaign, owner):
    edit_externally(graph, synced_campaign, daily_budget=9000)
    run_due_sync(account)
    return fetch_external_changes(owner)[0]


def count_activity_requests(graph):
    return sum(request.path.endswith("/activities") for request in graph.requests)


def test_budget_edit_is_reported_once(account, owner, change):
    run_due_sync(account)

    assert fetch_changed_values(owner) == [build_budget_values(5000, 9000)]


def test_change_is_attributed_from_the_activity_log(change):
    assert change["actorName"] == "Dana Whitfield"
    assert change["isTimeExact"] is True


def test_first_import_reports_nothing(graph, account, owner):
    graph.add_campaign(account.external_id, "Old campaign")

    run_due_sync(account)

    assert fetch_external_changes(owner) == []


def test_first_import_requests_no_activities(graph, account):
    graph.add_campaign(account.external_id, "Old campaign")

    run_due_sync(account)

    assert count_activity_requests(graph) == 0


def test_new_campaign_is_reported(graph, account, synced_campaign, owner):
    graph.add_campaign(account.external_id, "New campaign", daily_budget=2000)

    run_due_sync(account)

    [change] = fetch_external_changes(owner)
    assert change["kind"] == "creation"
    assert change["campaign"]["name"] == "New campaign"
    assert change["revert"]["suggestedChange"]["type"] == "pause"


def test_ad_set_edit_is_reported(graph, account, synced_campaign, owner):
    ad_set = create_ad_set(graph, synced_campaign)
    edit_externally(graph, ad_set, status="PAUSED")

    run_due_sync(account)

    [change] = fetch_external_changes(owner)
    assert change["adSetId"] == str(ad_set.id)
    assert change["after"] == {"status": "PAUSED"}


def test_archived_campaign_is_one_change_with_its_ad_sets(graph, account, synced_campaign, owner):
    for item in (create_ad_set(graph, synced_campaign), synced_campaign):
        edit_externally(graph, item, status="ARCHIVED")

    run_due_sync(account)

    assert fetch_changed_values(owner) == [({"status": "ACTIVE"}, {"status": "ARCHIVED"})]


def test_detection_does_not_need_activities(graph, clock, account, synced_campaign, owner):
    edit_externally(graph, synced_campaign, daily_budget=9000)
    graph.add_fault(method="GET", path="*/activities", error="permission_missing", count=None)

    assert run_due_sync(account).readable

    [change] = fetch_external_changes(owner)
    assert change["actorName"] is None
    assert change["isTimeExact"] is False
    assert clock.now - datetime.fromisoformat(change["changedAt"]) < timedelta(seconds=1)


def test_edit_that_a_meta_read_saw_first_is_reported_after_our_write(graph, account, synced_campaign, owner):
    edit_externally(graph, synced_campaign, daily_budget=9000)
    submit_proposal(owner, build_pause_body(synced_campaign))
    apply_change(owner, build_budget_body(reload_row(synced_campaign), 5000))

    run_due_sync(account)

    assert fetch_changed_values(owner) == [build_budget_values(5000, 9000)]


@pytest.mark.parametrize("blocked_path", ["*/ads", "*/campaigns"])
def test_sync_that_overlaps_an_apply_reports_nothing(graph, account, synced_campaign, owner, blocked_path):
    with block_sync(graph, account, blocked_path):
        apply_change(owner, build_budget_body(synced_campaign))
    run_due_sync(account)

    assert fetch_external_changes(owner) == []


def test_write_that_the_sync_reads_before_verification_is_not_reported(graph, account, synced_campaign, owner):
    graph.add_fault(method="GET", path=synced_campaign.external_id, error="server_error", skip_count=2, count=None)
    assert apply_change(owner, build_budget_body(synced_campaign))["state"] == "applying"

    run_due_sync(account)

    assert reload_row(synced_campaign).daily_budget_minor == 7000
    assert fetch_external_changes(owner) == []


def test_write_that_takes_effect_after_failing_as_unknown_is_not_reported(
    graph, clock, account, synced_campaign, owner
):
    graph.add_fault(method="POST", error="server_error")
    proposal_id = apply_change(owner, build_budget_body(synced_campaign))["id"]
    clock.advance(minutes=16)
    recover_proposal(proposal_id)
    assert fetch_proposal(owner, proposal_id)["failureCode"] == "outcome_unknown"
    edit_externally(graph, synced_campaign, daily_budget=7000)

    run_due_sync(account)

    assert fetch_external_changes(owner) == []


def test_refused_write_does_not_explain_a_later_edit(graph, account, synced_campaign, owner):
    graph.add_fault(method="POST", error="budget_too_low")
    apply_change(owner, build_budget_body(synced_campaign))
    edit_externally(graph, synced_campaign, daily_budget=7000)

    run_due_sync(account)

    assert fetch_changed_values(owner) == [build_budget_values(5000, 7000)]


def test_campaign_of_a_plan_is_not_reported(graph, account, synced_campaign, owner):
    proposal_id = apply_change(owner, build_plan_body(graph, account, owner))["id"]

    run_due_sync(account)

    assert fetch_proposal(owner, proposal_id)["state"] == "applied"
    assert fetch_external_changes(owner) == []


def test_campaign_of_an_unanswered_plan_request_is_not_reported(graph, account, synced_campaign, owner):
    body = build_plan_body(graph, account, owner)
    graph.add_fault(method="POST", path="*/campaigns", error="server_error", takes_effect=True)
    read_fault = graph.add_fault(method="GET", path="*/campaigns", error="server_error")
    apply_change(owner, body)
    assert read_fault.reached.is_set()

    run_due_sync(account)

    assert len(graph.campaigns) == 2
    assert fetch_external_changes(owner) == []


def test_only_admins_are_notified(admin, approver, change):
    def list_kinds(member):
        return [item["kind"] for item in fetch_json(member, "/notifications", orgId=member.membership.org_id)["items"]]

    assert list_kinds(admin) == ["external_change"]
    assert list_kinds(approver) == []


def test_first_acknowledgement_closes_the_change(admin, approver, change):
    for actor in (approver, admin):
        actor.client.post(f"/external-changes/{change['id']}/acknowledge")

    assert fetch_external_changes(admin, "open") == []
    assert fetch_external_changes(admin)[0]["acknowledgedBy"]["id"] == str(approver.user.id)


def test_member_limited_to_another_account_sees_no_change(graph, organization, campaign, change):
    viewer = create_member(organization, "approver", account_ids=[create_account(graph, organization, "Other").id])

    assert fetch_external_changes(viewer) == fetch_external_changes(viewer, campaignId=campaign.id) == []


def test_change_outside_the_scope_is_listed_on_request(graph, organization, admin, change):
    account_ids = [create_account(graph, organization, "Other").id]
    admin.client.put(f"/orgs/{organization.id}/scope", json={"accountIds": account_ids})

    assert len(fetch_external_changes(admin)) == 0
    assert len(fetch_external_changes(admin, allAccounts=True)) == 1


def test_audit_log_describes_the_change(owner, change):
    text = get_text(sign_in(owner).get("/audit-log"))

    assert "an outside change by Dana Whitfield to “Test campaign” (Daily budget: $50.00 → $90.00)" in text


def test_out_of_date_proposal_names_the_external_change(graph, account, synced_campaign, owner):
    edit_externally(graph, synced_campaign, daily_budget=6000)
    proposal_id = submit_proposal(owner, build_pause_body(synced_campaign))
    edit_externally(graph, synced_campaign, daily_budget=9000)

    run_due_sync(account)

    [cause] = fetch_related_changes(owner, proposal_id)["invalidatedBy"]["externalChanges"]
    assert (cause["before"], cause["after"]) == build_budget_values(6000, 9000)


def test_out_of_date_proposal_names_the_applied_proposal(synced_campaign, owner):
    proposal_id = submit_proposal(owner, build_pause_body(synced_campaign))

    applied_id = apply_change(owner, build_budget_body(synced_campaign))["id"]

    [cause] = fetch_related_changes(owner, proposal_id)["invalidatedBy"]["proposals"]
    assert cause["id"] == applied_id


def test_object_repeated_on_two_pages_is_stored_as_it_was_observed(graph, account, synced_campaign):
    client = create_graph_client(GraphClient, account.business_manager, timeout_seconds=30)
    first_row = fetch_campaign(client, synced_campaign.external_id)

    store_campaigns(account, [first_row, replace(first_row, status="PAUSED")], get_now())

    assert load_cached_row(Campaign, account, first_row.external_id).status == "PAUSED"
    assert db.session.scalars(select(ObservedChange.after)).all() == [{"status": "PAUSED"}]
