"""Tries every API operation as every role, without a token, from another organization and without the account."""

import pytest

from tests.access.route_case import ALL_ROLES, Ownership, Tenant
from tests.support.api_client import get_description
from tests.support.factories import create_member, create_organization, update_row
from tests.support.operation_cases import ROUTE_CASES


def parametrize_cases(*ownerships):
    selected_cases = [case for case in ROUTE_CASES if case.ownership in ownerships]
    return pytest.mark.parametrize("case", selected_cases, ids=lambda case: case.operation)


@pytest.fixture
def tenant(graph, organization, account, campaign, owner):
    return Tenant(graph, organization, account, campaign, owner)


def test_every_operation_has_a_case(app):
    operations = {
        f"{method.upper()} {path}"
        for path, path_item in get_description(app)["paths"].items()
        for method in path_item.keys() - {"parameters"}
    }

    assert operations == {case.operation for case in ROUTE_CASES}


@parametrize_cases(Ownership.USER, Ownership.ORGANIZATION, Ownership.ACCOUNT)
@pytest.mark.parametrize("role", ALL_ROLES)
def test_only_the_allowed_roles_succeed(tenant, case, role):
    member = create_member(tenant.organization, role)

    response = case.send_request(member.client, case.build_request(tenant, member))

    assert response.status_code in (range(200, 300) if role in case.allowed_roles else [403]), response.text


@parametrize_cases(Ownership.USER, Ownership.ORGANIZATION, Ownership.ACCOUNT)
def test_request_without_a_token_gives_401(tenant, case, admin, anonymous_client):
    assert case.send_request(anonymous_client, case.build_request(tenant, admin)).status_code == 401


@parametrize_cases(Ownership.ORGANIZATION, Ownership.ACCOUNT)
def test_owner_of_another_organization_gets_404(tenant, case, admin):
    other_owner = create_member(create_organization("Other agency"), "owner")

    assert case.send_request(other_owner.client, case.build_request(tenant, admin)).status_code == 404


@parametrize_cases(Ownership.ACCOUNT)
def test_member_without_the_account_gets_404(tenant, case):
    member = create_member(tenant.organization, "approver", perms=["propose", "approve", "apply"])
    request = case.build_request(tenant, member)
    update_row(member.membership, account_ids=[])

    assert case.send_request(member.client, request).status_code == 404


@parametrize_cases(Ownership.USER, Ownership.ORGANIZATION)
def test_member_without_the_account_sees_nothing_of_it(tenant, case, approver):
    request = case.build_request(tenant, approver)
    update_row(approver.membership, account_ids=[])

    body = case.send_request(approver.client, request).text

    private_values = (tenant.account.id, tenant.account.name, tenant.campaign.id, tenant.campaign.name)
    assert [value for value in private_values if str(value) in body] == []
