from uuid import uuid4

import pytest

from countersign.organizations.access import find_membership
from tests.support.ad_factories import create_account
from tests.support.audit import list_event_kinds
from tests.support.factories import create_organization, create_signed_in_client, create_user


@pytest.fixture
def user(app):
    return create_user(email="dana@example.com")


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=[*map(str, arguments)], catch_exceptions=False)


@pytest.fixture
def run_add_member(run_command, organization, user):
    return lambda *options: run_command("add-member", "--org", organization.id, "--email", user.email, *options)


def test_create_organization_makes_the_user_its_owner(run_command, user):
    result = run_command("create-organization", "--name", " Northwind ", "--owner", " Dana@Example.com")

    [item] = create_signed_in_client(user).get("/orgs").json["items"]
    assert item["id"] == result.output.strip()
    assert item["name"] == "Northwind"
    assert item["role"] == "owner"


def test_create_organization_is_audited(run_command, user):
    org_id = run_command("create-organization", "--name", "Northwind", "--owner", user.email).output.strip()

    assert list_event_kinds(org_id) == ["organization.created"]
    assert list_event_kinds(user.id) == ["member.added"]


def test_create_organization_refuses_an_unknown_owner(run_command):
    result = run_command("create-organization", "--name", "Northwind", "--owner", "unknown@example.com")

    assert result.exit_code == 1
    assert run_command("list-organizations").output == ""
    assert "must first sign up" in result.output


def test_create_organization_refuses_a_blank_name(run_command, user):
    assert run_command("create-organization", "--name", " ", "--owner", user.email).exit_code == 2


def test_list_organizations_prints_one_line_per_organization(run_command, organization):
    assert run_command("list-organizations").output == f"{organization.id}  Test Agency\n"


@pytest.mark.parametrize(
    ("role", "expected_perms"),
    [
        ("member", ["propose"]),
        ("Approver", ["propose", "approve"]),
        ("applier", ["propose", "apply"]),
        ("admin", ["propose", "approve", "apply", "stop"]),
        ("owner", ["propose", "approve", "apply", "stop"]),
    ],
)
def test_add_member_grants_the_defaults_of_the_role(run_add_member, organization, user, role, expected_perms):
    run_add_member("--role", role)

    membership = find_membership(user.id, organization.id)
    assert membership.permissions == expected_perms
    assert membership.account_ids is None


@pytest.mark.parametrize("prefix", ["act_", ""])
def test_add_member_limits_access_to_the_listed_account(run_add_member, graph, organization, user, prefix):
    account = create_account(graph, organization)

    run_add_member("--role", "member", "--account", prefix + account.external_id.removeprefix("act_"))

    assert find_membership(user.id, organization.id).account_ids == [account.id]


def test_add_member_refuses_an_account_of_another_organization(run_add_member, graph, organization, user):
    account = create_account(graph, create_organization("Foreign Agency"))

    result = run_add_member("--role", "member", "--account", account.external_id)

    assert result.exit_code == 1
    assert find_membership(user.id, organization.id) is None


def test_add_member_does_not_change_an_existing_membership(run_add_member, organization, user):
    run_add_member("--role", "member")

    result = run_add_member("--role", "owner")

    assert "already a member" in result.output
    assert find_membership(user.id, organization.id).role == "member"


def test_add_member_refuses_an_unknown_organization(run_command, user):
    result = run_command("add-member", "--org", uuid4(), "--email", user.email, "--role", "member")

    assert result.exit_code == 1
    assert "No organization has the id" in result.output
