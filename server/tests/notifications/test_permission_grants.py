import pytest

from countersign.notifications.tasks import enqueue_digests
from countersign.operations.member_access import commit_member_access, commit_ownership_transfer
from countersign.organizations.invitations import commit_invitations, list_organization_invitations
from countersign.organizations.models import DEFAULT_PERMISSIONS, Permission, Role
from tests.support.audit import list_tables_containing
from tests.support.factories import create_member, create_signed_in_client, create_user, update_row
from tests.support.notifications import list_inbox
from tests.support.user_requests import post_deletion

EMAIL = "second@example.com"


def list_granted_labels(recipient):
    return [item["parameters"]["memberLabel"] for item in list_inbox(recipient) if item["kind"] == "permission_granted"]


def join_by_invitation(inviter, role):
    """Return the new member's client."""
    commit_invitations(inviter.membership, [EMAIL], role, None)
    [invitation] = list_organization_invitations(inviter.membership.org_id)
    client = create_signed_in_client(create_user(email=EMAIL))
    assert client.post(f"/me/invitations/{invitation.id}/accept").status_code == 200
    return client


def set_role(actor, target, role, account_ids=None):
    commit_member_access(actor.membership, target.user.id, role, DEFAULT_PERMISSIONS[role], account_ids)


@pytest.mark.parametrize(
    ("role", "expected_labels"),
    [(Role.ADMIN, [EMAIL]), (Role.APPROVER, [EMAIL]), (Role.APPLIER, [EMAIL]), (Role.MEMBER, [])],
)
def test_owner_is_told_of_an_accepted_invitation_that_grants_a_right(owner, admin, role, expected_labels):
    join_by_invitation(admin, role)

    assert list_granted_labels(owner) == expected_labels


def test_owner_is_told_of_a_member_added_by_an_operator(app, owner, organization):
    create_user(email=EMAIL)

    app.test_cli_runner().invoke(
        args=["add-member", "--org", organization.id.hex, "--email", EMAIL, "--role", "applier"]
    )

    assert list_granted_labels(owner) == [EMAIL]


def test_owner_is_told_of_a_new_role(owner, admin, member):
    set_role(admin, member, Role.APPROVER)

    assert list_granted_labels(owner) == [member.user.email]


def test_owner_is_told_of_an_added_permission(owner, admin, approver):
    commit_member_access(
        admin.membership, approver.user.id, Role.APPROVER, [Permission.APPROVE, Permission.APPLY], None
    )

    assert list_granted_labels(owner) == [approver.user.email]


def test_owner_is_told_of_an_approver_who_gains_accounts(owner, admin, approver, account):
    update_row(approver.membership, account_ids=[account.id])

    set_role(admin, approver, Role.APPROVER)

    assert list_granted_labels(owner) == [approver.user.email]


def test_other_owner_is_told_of_a_transfer(owner, member, organization):
    other_owner = create_member(organization, "owner")

    commit_ownership_transfer(owner.membership, member.user.id)

    assert list_granted_labels(other_owner) == [member.user.email]


def test_restriction_notifies_nobody(owner, admin, approver, account):
    set_role(admin, approver, Role.APPROVER, [account.id])

    assert list_granted_labels(owner) == []


def test_owner_is_not_told_of_their_own_change(owner, member):
    set_role(owner, member, Role.APPROVER)

    assert list_granted_labels(owner) == []


def test_admin_is_not_told(owner, admin, member):
    set_role(owner, member, Role.APPROVER)

    assert list_granted_labels(admin) == []


def test_unread_grant_is_mailed(owner, admin, clock, mailer):
    join_by_invitation(admin, Role.APPROVER)
    clock.advance(minutes=5)

    enqueue_digests()

    assert mailer.messages[-1].body.startswith(f"A member has new rights to approve or apply\n{EMAIL} · Test Agency\n")


def test_notice_has_the_id_of_a_deleted_member(owner, admin, member):
    set_role(admin, member, Role.APPROVER)

    post_deletion(member.client)

    assert list_granted_labels(owner) == [f"ID {member.user.id.hex[:8]}"]


def test_deleted_member_leaves_no_email(owner, admin):
    post_deletion(join_by_invitation(admin, Role.APPROVER))

    assert list_tables_containing(EMAIL) == []
