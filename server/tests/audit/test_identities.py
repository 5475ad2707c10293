"""The audit log tells apart people who have the same name, or none."""

import pytest

from countersign.organizations.invitations import (
    commit_invitation_revocation,
    commit_invitations,
    list_organization_invitations,
)
from countersign.organizations.models import Role
from tests.support.audit import list_audit_rows
from tests.support.console import get_text, sign_in
from tests.support.factories import create_signed_in_client, create_user
from tests.support.proposal_requests import build_pause_body, submit_proposal
from tests.support.user_requests import post_deletion

SECOND_EMAIL = "second@example.com"


def invite_second_address(admin, account_ids=None):
    commit_invitations(admin.membership, [SECOND_EMAIL], Role.APPROVER, account_ids)
    [invitation] = list_organization_invitations(admin.membership.org_id)
    return invitation


@pytest.fixture
def namesake(approver):
    return create_user(name=approver.user.name, email=SECOND_EMAIL)


@pytest.fixture
def namesake_client(admin, namesake, campaign):
    """The admin has invited namesake, who has approved the admin's proposal."""
    client = create_signed_in_client(namesake)
    client.post(f"/me/invitations/{invite_second_address(admin).id}/accept")
    assert client.post(f"/proposals/{submit_proposal(admin, build_pause_body(campaign))}/approve").status_code == 200
    return client


@pytest.mark.usefixtures("namesake_client")
def test_export_has_the_email_of_the_approver(owner):
    assert list_audit_rows(owner, "proposal.approved")[0]["Email"] == SECOND_EMAIL


@pytest.mark.usefixtures("namesake_client")
def test_page_identifies_the_approver(owner, namesake):
    text = get_text(sign_in(owner).get("/audit-log", kind="approved"))

    assert f"Test account {SECOND_EMAIL} · ID {namesake.id.hex[:8]}" in text


@pytest.mark.usefixtures("namesake_client")
def test_person_filter_tells_namesakes_apart(owner):
    assert f"Test Approver ({SECOND_EMAIL})" in get_text(sign_in(owner).get("/audit-log"))


@pytest.mark.usefixtures("namesake_client")
def test_accepted_invitation_keeps_its_address(owner):
    assert list_audit_rows(owner, "invitation.created")[0]["Event"] == f"Test Admin invited {SECOND_EMAIL}"


def test_export_has_the_id_of_a_deleted_user(owner, namesake, namesake_client):
    post_deletion(namesake_client)

    assert list_audit_rows(owner, "proposal.approved")[0]["Member ID"] == str(namesake.id)


def test_export_has_the_inviter_of_a_deleted_user(owner, admin, namesake_client):
    post_deletion(namesake_client)

    assert list_audit_rows(owner, "proposal.approved")[0]["Invited by"] == f"Test Admin ({admin.user.email})"


def test_page_identifies_a_deleted_user(owner, admin, namesake, namesake_client):
    post_deletion(namesake_client)

    text = get_text(sign_in(owner).get("/audit-log", kind="approved"))

    assert f"ID {namesake.id.hex[:8]} · invited by Test Admin ({admin.user.email})" in text


def test_revoked_invitation_names_its_address(admin):
    commit_invitation_revocation(admin.membership, invite_second_address(admin).id)

    [row] = list_audit_rows(admin, "invitation.revoked")

    assert row["Event"] == f"Test Admin revoked the invitation of {SECOND_EMAIL}"


def test_each_invitation_event_lists_the_accounts_of_its_time(admin, account):
    invite_second_address(admin, [account.id])
    invite_second_address(admin)

    assert [row["Note"] for row in list_audit_rows(admin, "invitation.created")] == [
        "Role: approver · Accounts: Test account",
        "Role: approver · Accounts: all",
    ]
