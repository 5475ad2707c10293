import pytest

from tests.support.sign_up import get_error
from tests.support.user_requests import invite_to_new_organization


@pytest.fixture
def invitation_id(member):
    return invite_to_new_organization(member.user)


def list_invitations(member):
    return member.client.get("/me/invitations").json["items"]


def list_roles(member):
    return {organization["name"]: organization["role"] for organization in member.client.get("/orgs").json["items"]}


def test_list_describes_the_invitation(member, invitation_id):
    [invitation] = list_invitations(member)

    assert invitation["organization"]["name"] == "Northwind"
    assert invitation["role"] == "approver"
    assert invitation["invitedBy"]["name"] == "Test Owner"


def test_list_omits_invitations_to_other_addresses(admin, invitation_id):
    assert list_invitations(admin) == []


def test_accept_joins_with_the_invited_role(member, invitation_id):
    member.client.post(f"/me/invitations/{invitation_id}/accept")

    assert list_roles(member)["Northwind"] == "approver"
    assert list_invitations(member) == []


def test_decline_removes_the_invitation_without_joining(member, invitation_id):
    member.client.post(f"/me/invitations/{invitation_id}/decline")

    assert list_roles(member) == {"Test Agency": "member"}
    assert list_invitations(member) == []


def test_expired_invitation_cannot_be_accepted(member, clock, invitation_id):
    clock.advance(days=7)

    assert get_error(member.client.post(f"/me/invitations/{invitation_id}/accept")) == (409, "invitation_expired")
