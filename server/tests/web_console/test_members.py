from functools import partial

import pytest

from countersign.organizations.members import list_members
from tests.support.ad_factories import create_account
from tests.support.concurrency import run_concurrently
from tests.support.console import get_text, sign_in
from tests.support.factories import create_member, create_organization, reload_row, update_row
from tests.support.proposal_requests import build_pause_body, fetch_proposal, post_action, submit_approved_proposal
from tests.support.sockets import connect_socket, receive_events


def post_access(browser, target, role, account_ids=None, permissions=("propose",)):
    access = "all" if account_ids is None else "selected"
    fields = {
        "role": role,
        "permissions": list(permissions),
        "account_access": access,
        "account_ids": account_ids or [],
    }
    return browser.post(f"/members/{target.user.id}", **fields)


def count_owners(organization):
    return sum(reload_row(member).role == "owner" for member in list_members(organization.id))


def test_new_permissions_apply_to_the_next_api_call(admin, approver, organization):
    post_access(sign_in(admin), approver, "approver", permissions=["apply"])

    assert approver.client.get(f"/orgs/{organization.id}").json["perms"] == ["apply"]


def test_stop_permission_cannot_be_granted(admin, member):
    assert post_access(sign_in(admin), member, "member", permissions=["stop"]).status_code == 422


def test_account_limit_applies_to_the_next_api_call(graph, admin, member, organization, account):
    create_account(graph, organization, "Hidden account")

    post_access(sign_in(admin), member, "member", [account.id])

    assert [row["name"] for row in member.client.get(f"/accounts?orgId={organization.id}").json["items"]] == [
        account.name
    ]


def test_account_limit_resets_a_scope_outside_it(graph, admin, member, organization, account):
    update_row(member.membership, scope_account_ids=[create_account(graph, organization, "Other").id])

    post_access(sign_in(admin), member, "member", [account.id])

    assert reload_row(member.membership).scope_account_ids is None


def test_account_of_another_organization_cannot_be_granted(graph, admin, member):
    other_account = create_account(graph, create_organization("Other agency"))

    assert post_access(sign_in(admin), member, "member", [other_account.id]).status_code == 422


def test_form_of_a_limited_member_shows_their_accounts_as_selected(admin, member, account):
    update_row(member.membership, account_ids=[account.id])

    assert f'value="{account.id}" checked' in sign_in(admin).get(f"/members/{member.user.id}").text


def test_empty_account_selection_is_refused(admin, member):
    assert "Select at least one account" in get_text(post_access(sign_in(admin), member, "member", []))


def test_admin_always_gets_every_account(owner, member, account):
    post_access(sign_in(owner), member, "admin", [account.id])

    assert reload_row(member.membership).account_ids is None


@pytest.mark.parametrize("suffix", ["", "/remove", "/sign-out"])
def test_admin_cannot_change_an_owner(admin, owner, suffix):
    response = sign_in(admin).post(f"/members/{owner.user.id}{suffix}", role="member", account_access="all")

    assert response.status_code == 403


def test_admin_cannot_become_an_owner(admin):
    post_access(sign_in(admin), admin, "owner")

    assert reload_row(admin.membership).role == "admin"


def test_last_owner_cannot_be_demoted(owner):
    assert "An organization needs an owner" in get_text(post_access(sign_in(owner), owner, "admin"))


@pytest.mark.parametrize("path", ["/settings/leave", "/members/{user_id}/remove"])
def test_last_owner_cannot_leave(owner, admin, organization, path):
    sign_in(owner).post(path.format(user_id=owner.user.id))

    assert count_owners(organization) == 1


@pytest.mark.parametrize("path", ["/settings/leave", "/members/{other_id}", "/members/{other_id}/remove"])
def test_concurrent_requests_of_two_owners_leave_one_owner(owner, organization, path):
    second_owner = create_member(organization, "owner")
    requests = [
        partial(sign_in(actor).post, path.format(other_id=other.user.id), role="admin", account_access="all")
        for actor, other in ((owner, second_owner), (second_owner, owner))
    ]

    run_concurrently(*requests)

    assert count_owners(organization) == 1


def test_transfer_makes_the_member_an_owner_of_every_account(owner, member, account):
    update_row(member.membership, account_ids=[account.id])

    sign_in(owner).post("/settings/transfer", user_id=member.user.id)

    assert reload_row(member.membership).role == "owner"
    assert member.membership.account_ids is None
    assert reload_row(owner.membership).role == "admin"


def test_removed_member_gets_404_on_the_next_call(admin, member, organization):
    sign_in(admin).post(f"/members/{member.user.id}/remove")

    assert member.client.get(f"/orgs/{organization.id}").status_code == 404


def test_open_socket_is_told_of_the_removal_once(admin, member):
    socket = connect_socket(member.client)

    sign_in(admin).post(f"/members/{member.user.id}/remove")

    assert len(receive_events(socket, "membership.changed")) == 1


def test_open_socket_gets_no_events_after_the_removal(admin, owner, member, campaign):
    socket = connect_socket(member.client)
    sign_in(admin).post(f"/members/{member.user.id}/remove")
    receive_events(socket, "membership.changed")

    submit_approved_proposal(owner, owner, build_pause_body(campaign))

    assert socket.get_received() == []


@pytest.fixture
def revoked_approval_id(admin, approver, member, campaign):
    """The id of a proposal whose approver has since been removed."""
    proposal_id = submit_approved_proposal(member, approver, build_pause_body(campaign))
    sign_in(admin).post(f"/members/{approver.user.id}/remove")
    return proposal_id


def test_approval_of_a_removed_member_keeps_their_name(admin, approver, revoked_approval_id):
    timeline = fetch_proposal(admin, revoked_approval_id)["timeline"]

    assert [event["actor"]["name"] for event in timeline if event["kind"] == "approved"] == [approver.user.name]


def test_approval_of_a_removed_member_cannot_be_applied(graph, admin, revoked_approval_id):
    assert fetch_proposal(admin, revoked_approval_id)["state"] == "waiting"
    assert post_action(admin, revoked_approval_id, "apply").json["code"] == "proposal_state_changed"
    assert graph.writes == []


def test_sign_out_ends_the_sessions_of_the_member(admin, member):
    sign_in(admin).post(f"/members/{member.user.id}/sign-out")

    assert member.client.get("/me").status_code == 401


def test_sign_out_closes_the_sockets_of_the_member(admin, member):
    socket = connect_socket(member.client)

    sign_in(admin).post(f"/members/{member.user.id}/sign-out")

    assert socket.is_connected() is False
