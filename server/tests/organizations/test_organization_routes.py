import pytest

from tests.support.ad_factories import create_account
from tests.support.audit import list_subject_events
from tests.support.factories import create_member, create_organization, create_signed_in_client, create_user, update_row
from tests.support.sign_up import get_error


@pytest.fixture
def account_ids(graph, organization):
    return sorted(create_account(graph, organization, name).id for name in ("First", "Second"))


def put_scope(member, account_ids):
    return member.client.put(f"/orgs/{member.membership.org_id}/scope", json={"accountIds": account_ids})


def get_scope(member):
    return member.client.get(f"/orgs/{member.membership.org_id}").json["scopeAccountIds"]


def test_new_user_has_no_organizations(organization):
    assert create_signed_in_client(create_user()).get("/orgs").json == {"items": [], "nextCursor": None}


def test_list_has_the_role_of_the_user_in_each_organization_by_name(member):
    create_member(create_organization("Another Agency"), "admin", member.user)
    create_member(create_organization("Foreign Agency"), "owner")

    items = member.client.get("/orgs").json["items"]

    assert [(item["name"], item["role"]) for item in items] == [("Another Agency", "admin"), ("Test Agency", "member")]


def test_list_continues_after_the_cursor(member):
    create_member(create_organization("Another Agency"), "admin", member.user)
    cursor = member.client.get("/orgs?limit=1").json["nextCursor"]

    items = member.client.get("/orgs", query_string={"cursor": cursor}).json["items"]

    assert [item["name"] for item in items] == ["Test Agency"]


def test_admin_holds_every_permission(organization):
    admin = create_member(organization, "admin", perms=[])

    assert admin.client.get(f"/orgs/{organization.id}").json["perms"] == ["propose", "approve", "apply", "stop"]


def test_stored_stop_permission_of_an_approver_is_ignored(organization):
    approver = create_member(organization, "approver", perms=["approve", "stop"])

    assert approver.client.get(f"/orgs/{organization.id}").json["perms"] == ["approve"]


def test_organization_of_another_tenant_is_not_found(owner):
    path = f"/orgs/{create_organization('Foreign Agency').id}"

    assert get_error(owner.client.get(path)) == (404, "not_found")
    assert get_error(owner.client.put(f"{path}/scope", json={"accountIds": None})) == (404, "not_found")


def test_scope_is_stored_without_duplicates(member, account_ids):
    response = put_scope(member, [account_ids[0], account_ids[0]])

    assert response.json["scopeAccountIds"] == get_scope(member) == [str(account_ids[0])]


def test_scope_does_not_affect_another_member(member, owner, account_ids):
    put_scope(member, account_ids[:1])

    assert get_scope(owner) is None


def test_null_scope_selects_every_account_again(member, account_ids):
    put_scope(member, account_ids)

    put_scope(member, None)

    assert get_scope(member) is None


def test_empty_scope_is_refused(member):
    assert get_error(put_scope(member, [])) == (422, "validation_failed")


def test_scope_refuses_an_account_that_the_member_cannot_access(member, account_ids):
    update_row(member.membership, account_ids=account_ids[:1])

    assert get_error(put_scope(member, account_ids)) == (404, "not_found")
    assert get_scope(member) is None


def test_scope_refuses_an_account_of_another_organization_of_the_user(graph, member):
    other_organization = create_organization("Another Agency")
    create_member(other_organization, "owner", member.user)

    assert get_error(put_scope(member, [create_account(graph, other_organization).id])) == (404, "not_found")


def test_scope_change_is_audited_once(member, organization, account_ids):
    put_scope(member, account_ids)
    put_scope(member, account_ids[::-1])

    [event] = list_subject_events(member.user.id)
    assert event.kind == "member.scope_changed"
    assert event.org_id == organization.id
    assert event.actor_id == member.user.id
