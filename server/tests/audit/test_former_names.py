"""A rename changes no earlier event."""

import pytest
from sqlalchemy import event, update
from sqlalchemy.exc import DBAPIError

from countersign.audit.events import record_audit_event
from countersign.audit.models import FormerName
from countersign.core.database import db
from countersign.findings.rules import commit_rule_creation, commit_rule_update
from countersign.organizations.lifecycle import commit_organization_name
from countersign.sync.refresh import sync_organization
from tests.support.ad_factories import create_ad_set
from tests.support.audit import list_audit_rows
from tests.support.console import get_text, sign_in
from tests.support.factories import create_member, create_organization, reload_row
from tests.support.findings import build_rule_values, create_running_campaign
from tests.support.notifications import list_inbox
from tests.support.oversight import apply_change, edit_externally, fetch_external_changes
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    post_action,
    set_write_stop,
    submit_approved_proposal,
    submit_proposal,
)
from tests.support.syncs import make_sync_due, run_due_sync

NEW_NAME = "A Colleague"


def rename_user(member, name=NEW_NAME):
    assert member.client.patch("/me", json={"name": name}).status_code == 200


def count_statements(action):
    statements = []

    def collect_statement(*arguments):
        statements.append(arguments)

    event.listen(db.engine, "before_cursor_execute", collect_statement)
    try:
        action()
    finally:
        event.remove(db.engine, "before_cursor_execute", collect_statement)
    return len(statements)


@pytest.fixture
def applied_id(member, approver, applier, campaign):
    """An applied proposal whose proposer, approver and applier were renamed afterwards."""
    proposal_id = submit_approved_proposal(member, approver, build_pause_body(campaign))
    post_action(applier, proposal_id, "apply")
    for actor in (member, approver, applier):
        rename_user(actor)
    return proposal_id


def test_audit_page_credits_the_name_at_the_approval(admin, applied_id):
    assert "Test Approver approved the pause" in get_text(sign_in(admin).get("/audit-log"))


def test_export_credits_the_name_at_the_approval(admin, applied_id):
    assert list_audit_rows(admin, "proposal.approved")[0]["Person"] == "Test Approver"


def test_timeline_keeps_the_names(admin, applied_id):
    names = [step["actor"]["name"] for step in fetch_proposal(admin, applied_id)["timeline"]]

    assert names == ["Test Member", "Test Approver", "Test Applier", "Test Applier"]


@pytest.mark.parametrize(
    ("field", "expected_name"),
    [("proposedBy", "Test Member"), ("decidedBy", "Test Approver"), ("appliedBy", "Test Applier")],
)
def test_proposal_list_keeps_the_name(admin, organization, applied_id, field, expected_name):
    page = admin.client.get("/proposals", query_string={"orgId": organization.id, "stateGroup": "decided"}).json

    assert page["items"][0][field]["name"] == expected_name


@pytest.mark.parametrize("fact", ["Proposed Test Member", "Approved Test Approver", "Applied Test Applier"])
def test_report_keeps_the_name(admin, account, applied_id, fact):
    assert fact in get_text(sign_in(admin).get(f"/reports/{account.id}"))


def test_notification_keeps_the_name(member, approver, campaign):
    submit_proposal(member, build_pause_body(campaign))
    rename_user(member)

    assert list_inbox(approver)[0]["actor"]["name"] == "Test Member"


def test_stop_keeps_the_name(admin, organization):
    set_write_stop(admin)
    rename_user(admin)

    assert admin.client.get(f"/orgs/{organization.id}").json["stoppedBy"]["name"] == "Test Admin"


def test_acknowledgement_keeps_the_name(graph, admin, account, campaign):
    edit_externally(graph, campaign, daily_budget=9000)
    run_due_sync(account)
    admin.client.post(f"/external-changes/{fetch_external_changes(admin)[0]['id']}/acknowledge")
    rename_user(admin)

    assert fetch_external_changes(admin)[0]["acknowledgedBy"]["name"] == "Test Admin"


def test_each_event_has_the_name_of_its_time(admin, member, campaign):
    for name in ("Second Name", "Third Name", "Test Member"):
        submit_proposal(member, build_pause_body(campaign))
        rename_user(member, name)

    names = [row["Person"] for row in list_audit_rows(admin, "proposal.created")]

    assert names == ["Test Member", "Second Name", "Third Name"]


def test_rename_is_logged_in_every_organization_of_the_user(admin, member):
    other_owner = create_member(create_organization("Other agency"), "owner", user=member.user)

    rename_user(member)

    notes = [row["Note"] for reader in (admin, other_owner) for row in list_audit_rows(reader, "member.renamed")]
    assert notes == [f"Name: Test Member → {NEW_NAME}."] * 2


def test_change_of_language_is_not_logged_as_a_rename(admin):
    admin.client.patch("/me", json={"name": "Test Admin", "locale": "de"})

    assert list_audit_rows(admin, "member.renamed") == []


def test_each_organization_rename_shows_both_names(owner):
    for name in ("Second Agency", "Third Agency"):
        commit_organization_name(owner.membership, name)

    assert [row["Note"] for row in list_audit_rows(owner, "organization.renamed")] == [
        "Name: Test Agency → Second Agency.",
        "Name: Second Agency → Third Agency.",
    ]


@pytest.mark.parametrize("kind", ["alert_rule.created", "finding.fired"])
def test_event_keeps_the_name_of_its_rule(graph, admin, account, kind):
    create_running_campaign(graph, account)
    run_due_sync(account)
    rule = commit_rule_creation(admin.membership, build_rule_values(name="Weak return"))

    commit_rule_update(admin.membership, rule.id, build_rule_values(name="Other rule"))

    assert "“Weak return”" in list_audit_rows(admin, kind)[-1]["Event"]


def test_rule_edit_shows_each_changed_value(admin, account):
    rule = commit_rule_creation(admin.membership, build_rule_values(name="Weak return"))

    values = build_rule_values(name="Low return", threshold="2", account_ids=[account.id])
    commit_rule_update(admin.membership, rule.id, values)

    assert list_audit_rows(admin, "alert_rule.updated")[0]["Note"] == (
        "Name: Weak return → Low return. "
        "Condition: Return on ad spend below 5.00× · Last 3 days → Return on ad spend below 2.00× · Last 3 days. "
        "Accounts: all → Test account."
    )


@pytest.fixture
def renamed_ad_objects(graph, owner, account, campaign):
    """An ad set with an applied and an external change, which Meta then renames with its campaign and account."""
    graph.campaigns[campaign.external_id].daily_budget = None
    ad_set = create_ad_set(graph, campaign, daily_budget=3000)
    apply_change(owner, build_budget_body(campaign, 4000, ad_set))
    edit_externally(graph, ad_set, daily_budget=9000)
    run_due_sync(account)
    edit_externally(graph, campaign, name="Renamed campaign")
    edit_externally(graph, ad_set, name="Renamed ad set")
    graph.accounts[account.external_id].name = "Renamed account"
    assert run_due_sync(account).name == "Renamed account"


@pytest.mark.usefixtures("renamed_ad_objects")
def test_export_keeps_the_names_of_ad_objects(owner):
    assert "Renamed" not in sign_in(owner).get("/audit-log/export").text


@pytest.mark.usefixtures("renamed_ad_objects")
def test_later_event_has_the_new_name_of_its_campaign(owner, campaign):
    submit_proposal(owner, build_pause_body(campaign))

    assert list_audit_rows(owner, "proposal.created")[-1]["Campaign"] == "Renamed campaign"


@pytest.mark.usefixtures("renamed_ad_objects")
def test_report_keeps_the_names_of_ad_objects(owner, account):
    text = get_text(sign_in(owner).get(f"/reports/{account.id}"))

    assert text.count("Test campaign · Ad set Test ad set") == 2


@pytest.mark.usefixtures("renamed_ad_objects")
def test_report_of_an_earlier_month_keeps_the_account_name(owner, account):
    assert "Renamed account" not in sign_in(owner).get(f"/reports/{account.id}", month="2026-12").text


def test_event_keeps_the_name_of_its_business_manager(graph, owner, account):
    business_manager = account.business_manager
    record_audit_event(
        "business_manager.connected", subject_id=business_manager.id, actor_id=None, org_id=account.org_id
    )
    graph.businesses[business_manager.external_id].name = "Renamed business"
    make_sync_due(business_manager)

    sync_organization(account.org_id)

    assert reload_row(business_manager).name == "Renamed business"
    assert "Renamed" not in list_audit_rows(owner, "business_manager.connected")[0]["Event"]


@pytest.mark.parametrize("page", ["proposals", "audit_log"])
def test_query_count_does_not_grow_with_the_rows(admin, member, organization, campaign, page):
    browser = sign_in(admin)
    fetch_page = {
        "proposals": lambda: admin.client.get(f"/proposals?orgId={organization.id}&stateGroup=waiting"),
        "audit_log": lambda: browser.get("/audit-log"),
    }[page]
    counts = []
    for name in ("Second Name", "Third Name", "Fourth Name"):
        submit_proposal(member, build_pause_body(campaign))
        rename_user(member, name)
        assert fetch_page().status_code == 200
        counts.append(count_statements(fetch_page))

    assert len(set(counts)) == 1


def test_database_refuses_to_change_a_former_name(member):
    rename_user(member)

    with pytest.raises(DBAPIError, match="former_names_immutable"):
        db.session.execute(update(FormerName).values(name="Edited"))
