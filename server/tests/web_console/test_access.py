"""Tries every route of an organization as every role, signed out, from another organization and without the account."""

from dataclasses import dataclass, field
from decimal import Decimal

import pytest

from countersign.findings.models import AlertComparison, AlertWindow
from countersign.findings.rule_validation import AlertRuleValues
from countersign.findings.rules import commit_rule_creation
from countersign.metrics.definitions import Metric
from countersign.organizations.invitations import commit_invitations, list_organization_invitations
from countersign.organizations.models import Role
from tests.access.route_case import ADMIN_ROLES, ALL_ROLES
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID, APP_SECRET
from tests.support.ad_factories import create_account
from tests.support.console import Browser, sign_in
from tests.support.factories import create_member, create_organization, update_row
from tests.support.proposal_requests import build_pause_body, submit_proposal

ORG_RULE_PREFIX = "/console/orgs/<uuid:org_id>"
OWNER_ROLES = ("owner",)
ACCESS_FIELDS = {"role": "approver", "account_access": "all"}
RULE_FIELDS = {
    "name": "High spend",
    "metric": "purchases",
    "comparison": "above",
    "threshold": "5",
    "window": "7d",
    "account_access": "all",
}
CONNECTION_FIELDS = {
    "business_id": "{business_id}",
    "app_id": APP_ID,
    "app_secret": APP_SECRET,
    "access_token": ACCESS_TOKEN,
}


@dataclass
class Case:
    method: str
    path: str
    allowed_roles: tuple = ADMIN_ROLES
    fields: dict = field(default_factory=dict)

    def send_request(self, browser, ids):
        path = self.path.format(**ids)
        if self.method == "GET":
            return browser.get(path)
        return browser.post(path, **{name: value.format(**ids) for name, value in self.fields.items()})


CASES = [
    Case("GET", "", ALL_ROLES),
    Case("GET", "/audit-log", ALL_ROLES),
    Case("GET", "/audit-log/export", ALL_ROLES),
    Case("GET", "/alert-rules", ALL_ROLES),
    Case("GET", "/alert-rules/new", ALL_ROLES),
    Case("POST", "/alert-rules/new", ALL_ROLES, RULE_FIELDS),
    Case("POST", "/alert-rules/new", fields=RULE_FIELDS | {"save": ""}),
    Case("GET", "/alert-rules/{rule_id}", ALL_ROLES),
    Case("POST", "/alert-rules/{rule_id}", fields=RULE_FIELDS | {"save": ""}),
    Case("POST", "/alert-rules/{rule_id}/disable"),
    Case("GET", "/budgets", ALL_ROLES),
    Case("GET", "/budgets/{account_id}"),
    Case("POST", "/budgets/{account_id}", fields={"amount": "5000"}),
    Case("POST", "/budgets/{account_id}/remove"),
    Case("GET", "/reports", ALL_ROLES),
    Case("GET", "/reports/{account_id}", ALL_ROLES),
    Case("GET", "/connections"),
    Case("GET", "/connections/new"),
    Case("POST", "/connections/new", fields=CONNECTION_FIELDS),
    Case("GET", "/connections/{bm_id}"),
    Case("GET", "/connections/{bm_id}/token"),
    Case("POST", "/connections/{bm_id}/token", fields={"access_token": ACCESS_TOKEN}),
    Case("GET", "/connections/{bm_id}/check"),
    Case("POST", "/connections/{bm_id}/check"),
    Case("POST", "/connections/{bm_id}/disconnect"),
    Case("GET", "/members"),
    Case("GET", "/members/{user_id}"),
    Case("POST", "/members/{user_id}", fields=ACCESS_FIELDS),
    Case("POST", "/members/{user_id}/sign-out"),
    Case("POST", "/members/{user_id}/remove"),
    Case("GET", "/members/invitations"),
    Case("POST", "/members/invitations", fields=ACCESS_FIELDS | {"emails": "new@example.com"}),
    Case("POST", "/members/invitations/{invitation_id}/resend"),
    Case("POST", "/members/invitations/{invitation_id}/revoke"),
    Case("GET", "/settings", ALL_ROLES),
    Case("POST", "/settings", fields={"name": "New name"}),
    Case("POST", "/settings/confirm-new-devices/off"),
    Case("POST", "/settings/leave", ALL_ROLES),
    Case("GET", "/settings/transfer", OWNER_ROLES),
    Case("POST", "/settings/transfer", OWNER_ROLES, {"user_id": "{user_id}"}),
    Case("GET", "/settings/delete", OWNER_ROLES),
    Case("POST", "/settings/delete", OWNER_ROLES, {"name": "Test Agency"}),
]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: f"{case.method} {case.path}")


@pytest.fixture
def ids(owner, member, account, campaign):
    submit_proposal(owner, build_pause_body(campaign))
    commit_invitations(owner.membership, ["invited@example.com"], Role.MEMBER, None)
    rule_values = AlertRuleValues(
        "Private rule", Metric.SPEND, AlertComparison.ABOVE, Decimal(10), AlertWindow.YESTERDAY, [account.id]
    )
    return {
        "user_id": member.user.id,
        "account_id": account.id,
        "bm_id": account.bm_id,
        "business_id": account.business_manager.external_id,
        "invitation_id": list_organization_invitations(account.org_id)[0].id,
        "rule_id": commit_rule_creation(owner.membership, rule_values).id,
    }


def test_every_route_of_an_organization_has_a_case(app, ids, organization):
    rules = [rule for rule in app.url_map.iter_rules() if rule.rule.startswith(ORG_RULE_PREFIX)]
    org_path, match_url = f"/console/orgs/{organization.id}", app.url_map.bind("").match

    covered = {(case.method, match_url(org_path + case.path.format(**ids), case.method)[0]) for case in CASES}

    assert covered == {(method, rule.endpoint) for rule in rules for method in rule.methods - {"HEAD", "OPTIONS"}}


@parametrize_cases(CASES)
@pytest.mark.parametrize("role", ALL_ROLES)
def test_only_the_allowed_roles_succeed(organization, ids, case, role):
    response = case.send_request(sign_in(create_member(organization, role)), ids)

    assert response.status_code in ((200, 302) if role in case.allowed_roles else (403,))


@parametrize_cases(CASES)
def test_signed_out_request_redirects_to_sign_in(organization, ids, case):
    assert case.send_request(Browser(organization.id), ids).location.startswith("/console/sign-in")


@parametrize_cases(CASES)
def test_owner_of_another_organization_gets_404(organization, ids, case):
    browser = sign_in(create_member(create_organization("Other agency"), "owner"))
    browser.org_path = f"/console/orgs/{organization.id}"

    assert case.send_request(browser, ids).status_code == 404


@parametrize_cases([case for case in CASES if "{" in case.path])
def test_id_of_another_organization_gives_404_under_the_own_organization(ids, case):
    browser = sign_in(create_member(create_organization("Other agency"), "owner"))

    assert case.send_request(browser, ids).status_code == 404


@parametrize_cases([case for case in CASES if case.allowed_roles == ALL_ROLES])
def test_member_limited_to_another_account_sees_nothing_of_it(graph, organization, account, campaign, ids, case):
    own_account = create_account(graph, organization, "Own account")
    browser = sign_in(create_member(organization, "approver", account_ids=[own_account.id]))

    body = case.send_request(browser, ids).text

    private_values = (account.id, account.name, account.external_id, campaign.name, "Private rule", "invited@")
    assert [value for value in private_values if str(value) in body] == []


@parametrize_cases([case for case in CASES if case.method == "POST"])
def test_post_without_the_csrf_token_gives_400(owner, ids, case):
    assert sign_in(owner).send_request("POST", case.path.format(**ids), data=case.fields).status_code == 400


@parametrize_cases([case for case in CASES if case.method == "POST"])
def test_post_of_an_unconfirmed_owner_redirects_to_the_confirmation(organization, owner, ids, case):
    update_row(organization, confirm_new_devices=True)

    assert case.send_request(sign_in(owner), ids).location == "/console/confirm-browser"


@parametrize_cases([case for case in CASES if case.method == "GET"])
def test_unconfirmed_owner_can_read(organization, owner, ids, case):
    update_row(organization, confirm_new_devices=True)

    assert case.send_request(sign_in(owner), ids).status_code == 200
