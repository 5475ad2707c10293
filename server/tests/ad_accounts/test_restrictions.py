import pytest

from countersign.ad_accounts.connections import commit_connection, commit_disconnection
from countersign.meta_api.client import GraphCredentials
from countersign.sync.tasks import run_business_manager_sync
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID, APP_SECRET
from tests.support.console import get_text, sign_in
from tests.support.notifications import list_inbox
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    get_refusal,
    post_action,
    submit_approved_proposal,
)
from tests.support.syncs import block_sync, make_sync_due, run_due_sync

ACTIVE, DISABLED, UNSETTLED, IN_REVIEW, IN_GRACE_PERIOD, CLOSED = 1, 2, 3, 7, 9, 101
for_each_restriction = pytest.mark.parametrize("status_code", [DISABLED, UNSETTLED, IN_REVIEW, CLOSED])


@pytest.fixture
def sync_status(graph, account, clock):
    def set_and_sync_status(status_code):
        clock.advance(minutes=15)
        graph.accounts[account.external_id].account_status = status_code
        run_due_sync(account)

    return set_and_sync_status


@for_each_restriction
def test_restriction_notifies_an_admin(admin, sync_status, status_code):
    sync_status(status_code)

    assert [item["kind"] for item in list_inbox(admin)] == ["account_restricted"]


def test_grace_period_is_no_restriction(admin, sync_status):
    sync_status(IN_GRACE_PERIOD)

    assert list_inbox(admin) == []


def test_change_between_restrictions_leaves_one_open_notification(admin, sync_status):
    sync_status(UNSETTLED)

    sync_status(DISABLED)

    assert [item["isResolved"] for item in list_inbox(admin)] == [False]


def test_lifted_restriction_resolves_the_notification(admin, sync_status):
    sync_status(UNSETTLED)

    sync_status(ACTIVE)

    assert [item["isResolved"] for item in list_inbox(admin)] == [True]


def test_overlapping_syncs_notify_once(graph, account, admin):
    graph.accounts[account.external_id].account_status = DISABLED

    with block_sync(graph, account, path=account.external_id):
        run_business_manager_sync(str(make_sync_due(account.business_manager).id))

    assert len(list_inbox(admin)) == 1


@pytest.mark.parametrize(("status_code", "expected_count"), [(DISABLED, 1), (CLOSED, 0)])
def test_import_notifies_of_a_restriction_other_than_a_closure(graph, organization, admin, status_code, expected_count):
    business = graph.add_business()
    graph.add_account(business.id, account_status=status_code)

    commit_connection(organization.id, business.id, GraphCredentials(ACCESS_TOKEN, APP_ID, APP_SECRET))

    assert len(list_inbox(admin)) == expected_count


def test_console_names_the_restriction(admin, account, sync_status):
    sync_status(UNSETTLED)

    assert "until the balance is paid" in get_text(sign_in(admin).get(f"/connections/{account.bm_id}"))


@for_each_restriction
def test_budget_change_is_refused(member, campaign, sync_status, status_code):
    sync_status(status_code)

    assert get_refusal(member.client.post("/proposals", json=build_budget_body(campaign))) == (
        409,
        "account_restricted",
    )


def test_plan_is_refused(graph, account, member, sync_status):
    body = build_plan_body(graph, account, member)
    sync_status(DISABLED)

    assert get_refusal(member.client.post("/proposals", json=body)) == (409, "account_restricted")


def test_budget_stays_approved_if_the_account_is_restricted_at_apply(
    graph, account, member, approver, applier, campaign
):
    proposal_id = submit_approved_proposal(member, approver, build_budget_body(campaign))
    graph.accounts[account.external_id].account_status = UNSETTLED

    response = post_action(applier, proposal_id, "apply")

    assert get_refusal(response) == (409, "account_restricted")
    assert fetch_proposal(applier, proposal_id)["state"] == "approved"


def test_plan_is_not_started_on_a_restricted_account(graph, account, member, approver, applier, sync_status):
    proposal_id = submit_approved_proposal(member, approver, build_plan_body(graph, account, member))
    sync_status(DISABLED)

    assert get_refusal(post_action(applier, proposal_id, "apply")) == (409, "account_restricted")


def test_campaign_offers_only_a_pause(member, campaign, sync_status):
    sync_status(DISABLED)

    detail = member.client.get(f"/campaigns/{campaign.id}").json

    assert detail["allowedActions"] == ["pause"]
    assert detail["budgetReadOnlyReason"] == "account_restricted"


@for_each_restriction
def test_pause_is_sent_to_meta(graph, member, approver, applier, campaign, sync_status, status_code):
    sync_status(status_code)

    post_action(applier, submit_approved_proposal(member, approver, build_pause_body(campaign)), "apply")

    assert [write.parameters for write in graph.writes] == [{"status": "PAUSED"}]


def test_pause_is_applied_on_an_account_that_is_marked_unreadable(graph, account, member, approver, applier, campaign):
    graph.add_fault(error="permission_missing")
    run_due_sync(account)

    response = post_action(applier, submit_approved_proposal(member, approver, build_pause_body(campaign)), "apply")

    assert response.json["state"] == "applied"


@pytest.mark.parametrize("error", ["token_expired", "permission_missing", "policy_block"])
def test_pause_is_accepted_when_meta_refuses_the_read(graph, member, campaign, error):
    graph.add_fault(error=error, count=None)

    assert member.client.post("/proposals", json=build_pause_body(campaign)).status_code == 201


def test_pause_is_accepted_on_a_disconnected_account(account, member, campaign):
    commit_disconnection(account.business_manager)

    assert member.client.post("/proposals", json=build_pause_body(campaign)).status_code == 201
