import pytest

from countersign.ad_accounts.connections import commit_disconnection
from countersign.proposals.tasks import expire_proposals
from countersign.sync.refresh import sync_organization
from tests.support.factories import create_member, create_organization, update_row
from tests.support.notifications import list_inbox
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    post_action,
    set_write_stop,
    submit_approved_proposal,
    submit_proposal,
)


def list_outcomes(proposer):
    outcomes = [item for item in list_inbox(proposer) if item["kind"] == "proposal_outcome"]
    return [outcome["parameters"]["proposalState"] for outcome in reversed(outcomes)]


@pytest.mark.parametrize(
    ("proposer_role", "expected_roles"),
    [
        ("member", ["admin", "approver", "owner"]),
        ("applier", ["admin", "approver", "owner"]),
        ("approver", ["admin", "owner"]),
        ("admin", ["approver", "owner"]),
        ("owner", ["admin", "approver"]),
    ],
)
def test_new_proposal_notifies_the_other_approvers(team, campaign, list_notified_roles, proposer_role, expected_roles):
    submit_proposal(team[proposer_role], build_pause_body(campaign))

    assert list_notified_roles("proposal_waiting") == expected_roles


def test_edited_permissions_decide_instead_of_the_role(team, campaign, list_notified_roles):
    update_row(team["approver"].membership, perms=["propose"])
    update_row(team["applier"].membership, perms=["approve"])

    submit_proposal(team["member"], build_pause_body(campaign))

    assert list_notified_roles("proposal_waiting") == ["admin", "applier", "owner"]


def test_approver_without_the_account_is_not_notified(team, campaign, list_notified_roles):
    update_row(team["approver"].membership, account_ids=[])

    submit_proposal(team["member"], build_pause_body(campaign))

    assert list_notified_roles("proposal_waiting") == ["admin", "owner"]


def test_owner_of_another_organization_is_not_notified(member, campaign):
    other_owner = create_member(create_organization("Other agency"), "owner")

    submit_proposal(member, build_pause_body(campaign))

    assert list_inbox(other_owner) == []


def test_repeated_creation_request_notifies_once(team, campaign, list_notified_roles):
    body = build_pause_body(campaign)

    team["member"].client.post("/proposals", json=body)
    team["member"].client.post("/proposals", json=body)

    assert list_notified_roles("proposal_waiting") == ["admin", "approver", "owner"]


@pytest.mark.parametrize(
    ("approver_role", "expected_roles"),
    [("approver", ["admin", "applier", "owner"]), ("admin", ["applier", "owner"]), ("owner", ["admin", "applier"])],
)
def test_approval_notifies_the_other_appliers(team, waiting_id, list_notified_roles, approver_role, expected_roles):
    post_action(team[approver_role], waiting_id, "approve")

    assert list_notified_roles("proposal_approved") == expected_roles


def test_proposer_who_may_apply_is_told_of_the_approval_once(applier, approver, campaign):
    submit_approved_proposal(applier, approver, build_pause_body(campaign))

    assert [item["kind"] for item in list_inbox(applier)] == ["proposal_approved"]


def test_owner_who_does_every_step_is_not_notified(owner, campaign):
    post_action(owner, submit_approved_proposal(owner, owner, build_pause_body(campaign)), "apply")

    assert list_inbox(owner) == []


def test_proposer_is_told_of_each_outcome_in_order(member, applier, approved_id):
    post_action(applier, approved_id, "apply")

    assert list_outcomes(member) == ["approved", "applied"]


def test_only_the_proposer_is_told_of_a_rejection(approver, waiting_id, list_notified_roles):
    post_action(approver, waiting_id, "reject")

    assert list_notified_roles("proposal_outcome") == ["member"]


def test_proposer_is_told_of_the_expiry(member, waiting_id, clock):
    clock.advance(hours=25)
    expire_proposals()

    assert list_outcomes(member) == ["expired"]


def test_proposer_is_told_that_the_proposal_is_out_of_date(member, applier, approved_id, graph, campaign):
    graph.edit_object(campaign.external_id, daily_budget=9000)

    post_action(applier, approved_id, "apply")

    assert list_outcomes(member) == ["approved", "out_of_date"]


def test_withdrawal_notifies_nobody(member, waiting_id, push_sender):
    push_sender.reset()

    post_action(member, waiting_id, "withdraw")

    assert push_sender.pushes == []


def test_failure_notifies_everyone_who_acted_on_the_proposal(applier, approved_id, graph, list_notified_roles):
    graph.add_fault(method="POST", error="budget_too_low")

    post_action(applier, approved_id, "apply")

    assert list_notified_roles("proposal_failed") == ["applier", "approver", "member"]


def test_released_attempt_does_not_repeat_the_approval(applier, approved_id, graph, list_notified_roles):
    graph.add_fault(method="GET", error="rate_limited")

    post_action(applier, approved_id, "apply")

    assert list_notified_roles("proposal_approved") == ["admin", "applier", "owner"]


def test_stop_notifies_every_other_member_once(admin, list_notified_roles):
    set_write_stop(admin)
    set_write_stop(admin)

    assert list_notified_roles("writes_stopped") == ["applier", "approver", "member", "owner"]


def test_lifting_the_stop_notifies_every_other_member(admin, owner, organization, list_notified_roles):
    stopped_at = set_write_stop(admin).json["stoppedAt"]

    owner.client.post(f"/orgs/{organization.id}/stop", json={"writeStopped": False, "stoppedAt": stopped_at})

    assert list_notified_roles("stop_lifted") == ["admin", "applier", "approver", "member"]


def test_unreadable_account_notifies_admins_once(organization, account, graph, list_notified_roles):
    update_row(account, next_sync_at=graph.clock())
    graph.add_fault(method="GET", error="token_expired", count=None)

    sync_organization(organization.id)
    sync_organization(organization.id)

    assert list_notified_roles("account_unreadable") == ["admin", "owner"]


def test_disconnect_does_not_report_unreadable_accounts(admin, account, list_notified_roles):
    commit_disconnection(account.business_manager, actor_id=admin.user.id)

    assert list_notified_roles("account_unreadable") == []


def test_notification_omits_the_details_of_the_change(member, approver, campaign):
    submit_proposal(member, build_budget_body(campaign, reason="Raise it to $70"))

    assert list_inbox(approver)[0]["parameters"] == {
        "accountName": "Test account",
        "campaignName": "Test campaign",
        "proposalType": "set_daily_budget",
        "proposalState": "waiting",
        "targetKind": "campaign",
        "targetName": "Test campaign",
    }
