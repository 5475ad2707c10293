from datetime import timedelta

import pytest
from sqlalchemy import event

from countersign.core.database import db
from countersign.findings.evaluation import evaluate_findings
from countersign.findings.tasks import evaluate_organization
from tests.fakes.clock import START_TIME
from tests.support.ad_factories import create_account
from tests.support.audit import list_event_kinds
from tests.support.factories import create_member, update_row
from tests.support.findings import (
    RECENT_AGES,
    create_running_campaign,
    fetch_finding_codes,
    fetch_finding_page,
    fetch_findings,
    set_days,
)
from tests.support.insights import sync_accounts
from tests.support.proposal_requests import build_pause_body, post_action, submit_approved_proposal, submit_proposal
from tests.support.sockets import connect_socket, receive_events


def set_roas_drop(graph, campaign):
    set_days(graph, campaign, RECENT_AGES, purchase_value=100)


@pytest.fixture
def finding(graph, account, campaign, member):
    set_roas_drop(graph, campaign)
    sync_accounts(account)
    return fetch_findings(member)[0]


def post_suppression(member, finding, day_count=1):
    return member.client.post(f"/findings/{finding['id']}/suppress", json={"dayCount": day_count})


def test_open_finding_follows_current_numbers(graph, account, campaign, member, finding):
    set_days(graph, campaign, RECENT_AGES, purchase_value=50)

    sync_accounts(account)

    assert fetch_findings(member) == [finding | {"value": 0.5}]


def test_open_finding_does_not_fire_again(graph, account, campaign, finding):
    set_days(graph, campaign, RECENT_AGES, purchase_value=50)

    sync_accounts(account)

    assert list_event_kinds(finding["id"]) == ["finding.fired"]


def test_count_stops_at_its_maximum(monkeypatch, graph, account, campaign, member):
    monkeypatch.setattr("countersign.findings.queries.MAX_COUNT", 1)
    set_roas_drop(graph, campaign)
    set_roas_drop(graph, create_running_campaign(graph, account))
    sync_accounts(account)

    page = fetch_finding_page(member)

    assert len(page["items"]) == 2
    assert page["activeCount"] == 1


def test_finding_clears_when_condition_ends(graph, account, campaign, member, finding):
    set_days(graph, campaign, RECENT_AGES)

    sync_accounts(account)

    assert fetch_findings(member) == []


def test_cleared_finding_fires_again(graph, account, campaign, finding):
    set_days(graph, campaign, RECENT_AGES)
    sync_accounts(account)

    set_roas_drop(graph, campaign)
    sync_accounts(account)

    assert list_event_kinds(finding["id"]) == ["finding.fired", "finding.cleared", "finding.fired"]


def test_failed_insights_read_fires_no_finding(graph, clock, account, campaign, member):
    set_days(graph, campaign, [0])
    sync_accounts(account)
    clock.advance(days=3)
    graph.add_fault(method="GET", path="*/insights", error="server_error", count=None)

    sync_accounts(account)

    assert fetch_findings(member) == []


def test_failed_insights_read_clears_no_finding(graph, clock, account, member, finding):
    clock.advance(days=1)
    graph.add_fault(method="GET", path="*/insights", error="server_error", count=None)

    sync_accounts(account)

    assert fetch_findings(member) == [finding]


def test_applied_pause_hides_finding_before_next_sync(campaign, owner, finding):
    post_action(owner, submit_approved_proposal(owner, owner, build_pause_body(campaign)), "apply")

    assert fetch_findings(owner) == []


def test_pause_in_meta_clears_finding(graph, account, campaign, finding):
    graph.edit_object(campaign.external_id, status="PAUSED")

    sync_accounts(account)

    assert list_event_kinds(finding["id"]) == ["finding.fired", "finding.cleared"]


def test_unreadable_account_lists_no_findings(graph, account, member, finding):
    graph.accounts[account.external_id].error = "permission_missing"

    sync_accounts(account)

    assert fetch_findings(member) == []


def test_suppression_hides_finding_from_team(member, approver, finding):
    post_suppression(member, finding)

    page = fetch_finding_page(approver)
    assert page["items"] == []
    assert page["activeCount"] == 0
    assert page["suppressedCount"] == 1
    assert fetch_findings(approver, state="suppressed")[0]["allowedActions"] == ["unsuppress"]


def test_finding_returns_when_suppression_ends(clock, member, approver, finding):
    post_suppression(member, finding)

    clock.advance(days=1)

    assert fetch_findings(approver) == [finding]


def test_suppression_outlasts_clearing(graph, account, campaign, member, finding):
    post_suppression(member, finding)
    set_days(graph, campaign, RECENT_AGES)
    sync_accounts(account)

    set_roas_drop(graph, campaign)
    sync_accounts(account)

    assert fetch_finding_codes(member) == []
    assert fetch_finding_codes(member, state="suppressed") == ["roas_drop"]


@pytest.mark.parametrize("request_count", [1, 2])
def test_unsuppress_restores_finding(member, finding, request_count):
    post_suppression(member, finding)

    for _ in range(request_count):
        member.client.post(f"/findings/{finding['id']}/unsuppress")

    assert fetch_findings(member) == [finding]


def test_repeated_unsuppress_is_audited_once(member, finding):
    post_suppression(member, finding)

    for _ in range(2):
        member.client.post(f"/findings/{finding['id']}/unsuppress")

    assert list_event_kinds(finding["id"]) == ["finding.fired", "finding.suppressed", "finding.unsuppressed"]


def test_suppression_emits_live_event(member, approver, finding):
    socket = connect_socket(approver.client)

    post_suppression(member, finding)

    assert len(receive_events(socket, "finding.changed")) == 1


@pytest.mark.parametrize("day_count", [0, 31, 1.5])
def test_suppression_rejects_invalid_day_count(member, finding, day_count):
    assert post_suppression(member, finding, day_count).status_code == 422


def test_member_without_propose_permission_has_no_action(organization, finding):
    viewer = create_member(organization, "member", perms=[])

    [listed] = fetch_findings(viewer)

    assert listed["allowedActions"] == []
    assert listed["suggestedChange"] is None


def test_member_without_propose_permission_cannot_suppress(organization, finding):
    viewer = create_member(organization, "member", perms=[])

    assert post_suppression(viewer, finding).status_code == 403


def test_open_proposal_replaces_suggested_change(campaign, member, finding):
    proposal_id = submit_proposal(member, build_pause_body(campaign))

    [listed] = fetch_findings(member)

    assert listed["openProposalId"] == proposal_id
    assert listed["suggestedChange"] is None


@pytest.mark.parametrize(
    ("budget_minor", "ages", "changes", "expected"),
    [
        (10_000, RECENT_AGES, {"purchases": 0}, {"type": "pause", "dailyBudgetMinor": None}),
        (10_000, RECENT_AGES, {"purchase_value": 100}, {"type": "set_daily_budget", "dailyBudgetMinor": 8000}),
        (30_000, [0], {"spend": 290}, {"type": "set_daily_budget", "dailyBudgetMinor": 10_000}),
        pytest.param(10_000, [0], {"spend": 290}, None, id="budget_equals_usual_spend"),
        pytest.param(100, RECENT_AGES, {"purchase_value": 100}, None, id="budget_at_minimum"),
        pytest.param(None, RECENT_AGES, {"purchase_value": 100}, None, id="budget_on_ad_sets"),
    ],
)
def test_suggested_change(graph, account, member, budget_minor, ages, changes, expected):
    set_days(graph, create_running_campaign(graph, account, daily_budget=budget_minor), ages, **changes)

    sync_accounts(account)

    assert [finding["suggestedChange"] for finding in fetch_findings(member)] == [expected]


def test_campaign_filter_ignores_scope_but_not_access(graph, organization, campaign, member, finding):
    other_ids = [create_account(graph, organization, "Other account").id]
    update_row(member.membership, scope_account_ids=other_ids)
    limited_member = create_member(organization, "member", account_ids=other_ids)

    assert fetch_findings(member) == []
    assert fetch_findings(member, campaignId=campaign.id) == [finding]
    assert fetch_findings(limited_member, campaignId=campaign.id) == []


def test_all_accounts_ignores_scope_but_not_access(graph, organization, member, finding):
    other_ids = [create_account(graph, organization, "Other account").id]
    update_row(member.membership, scope_account_ids=other_ids)
    limited_member = create_member(organization, "member", account_ids=other_ids)

    assert fetch_findings(member, allAccounts=True) == [finding]
    assert fetch_findings(limited_member, allAccounts=True) == []


def test_pages_list_most_urgent_first(graph, account, campaign, member):
    set_roas_drop(graph, campaign)
    set_days(graph, create_running_campaign(graph, account, "No purchases"), RECENT_AGES, purchases=0)
    set_days(graph, create_running_campaign(graph, account, "Higher cost"), RECENT_AGES, purchases=5)
    sync_accounts(account)

    first_page = fetch_finding_page(member, limit=2)

    assert [item["code"] for item in first_page["items"]] == ["spend_without_purchases", "roas_drop"]
    assert fetch_finding_codes(member, cursor=first_page["nextCursor"]) == ["cost_per_purchase_spike"]


def test_ended_campaign_clears_finding(graph, clock, account, campaign, member):
    graph.campaigns[campaign.external_id].stop_time = START_TIME + timedelta(hours=1)
    set_roas_drop(graph, campaign)
    sync_accounts(account)
    assert fetch_finding_codes(member) == ["roas_drop"]

    clock.advance(hours=2)
    evaluate_organization(str(account.org_id))

    assert fetch_findings(member) == []


def count_evaluation_statements(account):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    evaluate_findings(account)
    event.remove(db.engine, "before_cursor_execute", record_statement)
    db.session.commit()
    return len(statements)


def test_statement_count_does_not_grow_with_campaigns(graph, organization, account, finding):
    large_account = create_account(graph, organization, "Large account")
    for index in range(5):
        set_roas_drop(graph, create_running_campaign(graph, large_account, f"Campaign {index}"))
    sync_accounts(large_account)

    assert count_evaluation_statements(large_account) == count_evaluation_statements(account)
