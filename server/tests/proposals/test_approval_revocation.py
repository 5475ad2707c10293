import pytest
from sqlalchemy import select

from countersign.core.database import db
from countersign.operations.member_access import commit_member_access, commit_member_departure, commit_member_removal
from countersign.organizations.models import Permission, Role
from countersign.proposals.models import ProposalApproval
from countersign.proposals.states import lock_proposal
from countersign.proposals.tasks import reopen_unapproved
from tests.support.concurrency import run_concurrently
from tests.support.console import sign_in
from tests.support.factories import PASSWORD, create_member
from tests.support.notifications import list_inbox
from tests.support.proposal_requests import fetch_proposal, get_refusal, post_action


@pytest.fixture
def remove_approver(admin, approver):
    browser = sign_in(admin)
    return lambda: browser.post(f"/members/{approver.user.id}/remove")


def test_approval_stays_revoked_when_its_approver_joins_again(
    organization, approver, applier, approved_id, remove_approver, graph
):
    remove_approver()
    create_member(organization, "approver", user=approver.user)

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "proposal_state_changed")
    assert graph.writes == []


@pytest.mark.parametrize(("permissions", "account_ids"), [([Permission.PROPOSE], None), ([Permission.APPROVE], [])])
def test_approval_stays_revoked_when_the_access_returns(admin, approver, approved_id, permissions, account_ids):
    commit_member_access(admin.membership, approver.user.id, Role.APPROVER, permissions, account_ids)
    commit_member_access(admin.membership, approver.user.id, Role.APPROVER, [Permission.APPROVE], None)

    assert fetch_proposal(admin, approved_id)["state"] == "waiting"


def test_change_that_keeps_the_right_to_approve_keeps_the_approval(admin, approver, account, approved_id):
    commit_member_access(admin.membership, approver.user.id, Role.APPROVER, [Permission.APPROVE], [account.id])

    assert fetch_proposal(admin, approved_id)["state"] == "approved"


def test_departure_revokes_the_approval(admin, approver, approved_id):
    commit_member_departure(approver.membership)

    assert fetch_proposal(admin, approved_id)["state"] == "waiting"


def test_user_deletion_revokes_the_approval(admin, approver, approved_id):
    approver.client.post("/me/deletion", json={"password": PASSWORD})

    assert fetch_proposal(admin, approved_id)["state"] == "waiting"


def test_another_approver_can_approve_again(admin, applier, approved_id, remove_approver):
    remove_approver()
    post_action(admin, approved_id, "approve")

    proposal = post_action(applier, approved_id, "apply").json

    assert proposal["state"] == "applied"
    assert proposal["decidedBy"]["id"] == str(admin.user.id)


def test_approvers_are_notified_of_the_reopened_proposal(admin, approved_id, remove_approver):
    remove_approver()

    assert list_inbox(admin)[0]["kind"] == "proposal_waiting"


def test_timeline_names_the_revocation(admin, approved_id, remove_approver):
    remove_approver()

    event = fetch_proposal(admin, approved_id)["timeline"][-1]

    assert event["kind"] == "released"
    assert event["cause"] == "approval_revoked"


def test_applied_proposal_keeps_its_approval(applier, approved_id, remove_approver):
    post_action(applier, approved_id, "apply")

    remove_approver()

    assert db.session.scalars(select(ProposalApproval.revoked_at)).all() == [None]


def test_approver_who_rejoins_during_the_meta_read_does_not_restore_the_approval(
    organization, admin, approver, approved_id, suspend_apply, graph
):
    with suspend_apply(approved_id, "GET") as pending_apply:
        commit_member_removal(admin.membership, approver.user.id)
        create_member(organization, "approver", user=approver.user)

    assert get_refusal(pending_apply.result()) == (409, "approval_revoked")
    assert graph.writes == []


def test_periodic_task_reopens_a_proposal_that_was_locked_at_the_removal(admin, approved_id, remove_approver):
    lock_proposal(approved_id)
    run_concurrently(remove_approver)
    db.session.rollback()

    reopen_unapproved()

    assert fetch_proposal(admin, approved_id)["state"] == "waiting"
