from sqlalchemy import func, select

from countersign.core.database import Base, db
from countersign.proposals.apply.attempts import commit_attempt_start
from countersign.sync.refresh import sync_organization
from tests.support.ad_factories import create_account, create_ad_set
from tests.support.console import get_text, sign_in, sign_in_user
from tests.support.factories import create_member, create_organization, create_user, update_row
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import build_pause_body, post_action, set_write_stop, submit_approved_proposal


def test_new_organization_opens_the_checklist_for_its_owner(app):
    text = get_text(sign_in_user(create_user()).post("/console/orgs", name=" Harborlight ", follow_redirects=True))

    assert "Set up Harborlight 1 of 4 steps done" in text
    assert "Your role Owner" in text


def test_checklist_disappears_when_every_step_is_done(owner, member, campaign):
    submit_approved_proposal(member, owner, build_pause_body(campaign))

    assert "steps done" not in get_text(sign_in(owner).get(""))


def test_console_opens_the_organization_that_was_used_last(owner):
    second_organization = create_organization("Zenith")
    create_member(second_organization, "member", user=owner.user)
    browser = sign_in(owner)

    browser.get(f"/console/orgs/{second_organization.id}")

    assert browser.get("/console").location == f"/console/orgs/{second_organization.id}"


def test_overview_counts_only_the_accounts_of_a_limited_member(graph, organization, member, account):
    create_account(graph, organization, "Hidden account")
    update_row(member.membership, account_ids=[account.id])

    assert "Ad accounts 1 " in get_text(sign_in(member).get(""))


def test_stop_is_shown_with_who_set_it(admin, member):
    set_write_stop(admin)

    assert "Writes stopped by Test Admin" in get_text(sign_in(member).get("/settings"))


def test_markup_in_a_name_stays_text(owner):
    response = sign_in(owner).post("/settings", name="<b>Acme</b>", follow_redirects=True)

    assert "&lt;b&gt;Acme&lt;/b&gt;" in response.text
    assert "<b>Acme" not in response.text


def test_deletion_needs_the_name(owner, organization):
    sign_in(owner).post("/settings/delete", name="Other")

    assert owner.client.get(f"/orgs/{organization.id}").status_code == 200


def test_deletion_erases_every_row_of_the_organization_except_audit_events(graph, owner, member, campaign):
    create_ad_set(graph, campaign)
    post_action(owner, submit_approved_proposal(member, owner, build_pause_body(campaign)), "apply")
    update_row(campaign.account, next_sync_at=campaign.synced_at)
    sync_organization(campaign.org_id)

    sign_in(owner).post("/settings/delete", name=" test  agency")

    tables = [table for table in Base.metadata.sorted_tables if {"org_id", "ad_account_id"} & {*table.columns.keys()}]
    assert [table.name for table in tables if db.session.scalar(select(func.count()).select_from(table))] == [
        "audit_events"
    ]


def test_organization_with_an_applied_plan_can_be_deleted(graph, owner, organization, account):
    post_action(owner, submit_approved_proposal(owner, owner, build_plan_body(graph, account, owner)), "apply")

    sign_in(owner).post("/settings/delete", name="Test Agency")

    assert owner.client.get(f"/orgs/{organization.id}").status_code == 404


def test_deletion_is_refused_while_a_proposal_is_applying(owner, campaign):
    commit_attempt_start(submit_approved_proposal(owner, owner, build_pause_body(campaign)), owner.user.id)

    assert "A change is being applied" in get_text(sign_in(owner).post("/settings/delete", name="Test Agency"))
