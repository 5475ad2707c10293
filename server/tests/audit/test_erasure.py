"""A deletion erases every name and text that audit events show."""

import pytest

from countersign.findings.rules import commit_rule_creation, commit_rule_update
from countersign.organizations.invitations import commit_invitations
from countersign.organizations.lifecycle import commit_organization_name
from countersign.organizations.models import Role
from tests.support.ad_factories import create_campaign
from tests.support.audit import list_tables_containing
from tests.support.console import sign_in
from tests.support.findings import build_rule_values
from tests.support.oversight import apply_change, edit_externally
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import build_budget_body, build_pause_body, post_action, submit_approved_proposal
from tests.support.user_requests import post_deletion

SECRET_TEXT = "confidential"


def delete_organization(owner):
    response = sign_in(owner).post("/settings/delete", name=owner.membership.organization.name)
    assert response.status_code == 302


def propose_plan(graph, owner, account):
    submit_approved_proposal(owner, owner, build_plan_body(graph, account, owner, name=SECRET_TEXT))


def rename_rule(graph, owner, account):
    rule = commit_rule_creation(owner.membership, build_rule_values(name=SECRET_TEXT))
    commit_rule_update(owner.membership, rule.id, build_rule_values(name="Other rule"))


def rename_organization(graph, owner, account):
    for name in (SECRET_TEXT, "Other agency"):
        commit_organization_name(owner.membership, name)


def invite_address(graph, owner, account):
    commit_invitations(owner.membership, [f"{SECRET_TEXT}@example.com"], Role.MEMBER, None)


def outdate_proposal(graph, owner, account):
    campaign = create_campaign(graph, account, SECRET_TEXT, daily_budget=5000)
    proposal_id = submit_approved_proposal(owner, owner, build_budget_body(campaign))
    edit_externally(graph, campaign, daily_budget=9000)
    post_action(owner, proposal_id, "apply")


def fail_proposal(graph, owner, account):
    graph.add_fault(method="POST", error={"code": 100, "message": SECRET_TEXT, "error_user_msg": SECRET_TEXT})
    apply_change(owner, build_pause_body(create_campaign(graph, account)))


@pytest.mark.parametrize(
    "store_text", [propose_plan, rename_rule, rename_organization, invite_address, outdate_proposal, fail_proposal]
)
def test_deleted_organization_leaves_no_text(graph, owner, account, store_text):
    store_text(graph, owner, account)
    assert list_tables_containing(SECRET_TEXT) != []

    delete_organization(owner)

    assert list_tables_containing(SECRET_TEXT) == []


def test_deleted_user_leaves_no_former_name(owner, member):
    member.client.patch("/me", json={"name": "Second Name"})

    post_deletion(member.client)

    assert list_tables_containing("Test Member") == []
