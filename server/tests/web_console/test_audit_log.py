import csv
import html
import re
from io import StringIO
from uuid import uuid4

import pytest

from countersign.audit.events import record_audit_event
from countersign.core.database import db
from countersign.web_console.pages import audit
from tests.support.ad_factories import create_account, create_campaign
from tests.support.console import get_text, sign_in
from tests.support.factories import create_member, create_organization, update_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    post_action,
    set_write_stop,
    submit_approved_proposal,
    submit_proposal,
)


@pytest.fixture
def other_campaign(graph, organization):
    return create_campaign(graph, create_account(graph, organization, "Other account"), "Other campaign")


def list_column(rows, column_name):
    return [row[column_name] for row in rows]


def record_events(organization, event_count):
    for index in range(event_count):
        record_audit_event(f"test.event_{index}", subject_id=uuid4(), actor_id=None, org_id=organization.id)
    db.session.commit()


def test_event_is_described_in_a_sentence(admin, member, approver, campaign):
    post_action(admin, submit_approved_proposal(member, approver, build_budget_body(campaign)), "apply")

    text = get_text(sign_in(admin).get("/audit-log"))

    assert "Test Approver approved the daily budget change from $50.00 to $70.00 for “Test campaign”" in text


def test_access_change_shows_the_changed_value(admin, member, account):
    browser = sign_in(admin)
    fields = {"role": "member", "permissions": "propose", "account_access": "selected", "account_ids": account.id}

    browser.post(f"/members/{member.user.id}", **fields)

    assert list_column(browser.export_audit_rows(), "Note") == ["Accounts: all → Test account."]


def test_account_filter(admin, campaign, other_campaign):
    submit_proposal(admin, build_pause_body(campaign))
    submit_proposal(admin, build_pause_body(other_campaign))

    rows = sign_in(admin).export_audit_rows(account=campaign.ad_account_id)

    assert list_column(rows, "Campaign") == ["Test campaign"]


def test_person_filter_includes_a_former_member(admin, member, approver, campaign):
    submit_approved_proposal(member, approver, build_pause_body(campaign))
    browser = sign_in(admin)
    browser.post(f"/members/{approver.user.id}/remove")

    assert list_column(browser.export_audit_rows(person=approver.user.id), "Kind") == ["proposal.approved"]


def test_kind_filter(admin, member, campaign):
    submit_approved_proposal(member, admin, build_pause_body(campaign))

    assert list_column(sign_in(admin).export_audit_rows(kind="proposed"), "Kind") == ["proposal.created"]


@pytest.mark.parametrize(("timezone", "row_count"), [("UTC", 0), ("Asia%2FTokyo", 1), ("..%2Funknown", 0)])
def test_date_filter_uses_the_days_of_the_viewer(admin, clock, timezone, row_count):
    clock.advance(hours=12)
    set_write_stop(admin)
    browser = sign_in(admin)
    browser.client.set_cookie("countersign_timezone", timezone, path="/console")

    assert len(browser.export_audit_rows(first_day="2027-01-13", last_day="2027-01-13")) == row_count


@pytest.mark.parametrize("query", [{"first_day": "soon"}, {"last_day": "9999-12-31"}, {"kind": "%"}, {"person": "1"}])
def test_invalid_filter_is_refused_instead_of_exporting_everything(admin, query):
    assert sign_in(admin).get("/audit-log/export", **query).status_code == 422


def test_pages_continue_without_gap_when_events_are_added(admin, organization):
    record_events(organization, audit.PAGE_SIZE + 2)
    browser = sign_in(admin)
    older_url = html.unescape(re.search(r'rel="next" href="(.+?)"', browser.get("/audit-log").text)[1])
    record_events(organization, 3)

    assert re.findall(r"test event (\d+)", browser.get(older_url).text) == ["1", "0"]


def test_export_has_every_batch(admin, organization, monkeypatch):
    monkeypatch.setattr(audit, "EXPORT_BATCH_SIZE", 2)
    record_events(organization, 5)

    assert list_column(sign_in(admin).export_audit_rows(), "Kind") == [
        f"test.event_{index}" for index in (4, 3, 2, 1, 0)
    ]


def test_export_starts_with_a_utf8_byte_order_mark(admin):
    response = sign_in(admin).get("/audit-log/export")

    assert response.data.startswith(b'\xef\xbb\xbf"Time (UTC)"')


def test_export_is_a_streamed_download(admin):
    response = sign_in(admin).get("/audit-log/export")

    assert response.headers["Content-Disposition"] == "attachment; filename=audit-log-2027-01-12.csv"
    assert "Content-Length" not in response.headers


@pytest.mark.parametrize("reason", ["=1+1", "+20% budget", "-5", "@team", "\uff1d1+1", "007", "1/2", "1e5"])
def test_text_that_a_spreadsheet_would_convert_is_marked_as_text(admin, campaign, reason):
    submit_proposal(admin, build_pause_body(campaign, reason=reason))

    assert list_column(sign_in(admin).export_audit_rows(), "Note") == [f"'{reason}"]


@pytest.mark.parametrize("reason", ["Low stock;=1+1;", "Low stock\n=1+1;"])
def test_export_has_no_formula_when_it_is_split_at_semicolons(admin, campaign, reason):
    submit_proposal(admin, build_pause_body(campaign, reason=reason))

    rows = csv.reader(StringIO(sign_in(admin).get("/audit-log/export").text), delimiter=";")

    assert [cell for row in rows for cell in row if "1+1" in cell] == ["'=1+1"]


def test_export_preserves_special_characters(admin, campaign):
    reason = 'München, "東京"\n{actor} 🎯'
    submit_proposal(admin, build_pause_body(campaign, reason=reason))

    assert list_column(sign_in(admin).export_audit_rows(), "Note") == [reason]


def test_limited_member_sees_all_events_except_those_of_other_accounts(admin, member, campaign, other_campaign):
    update_row(member.membership, account_ids=[campaign.ad_account_id])
    submit_proposal(admin, build_pause_body(campaign))
    submit_proposal(admin, build_pause_body(other_campaign))
    set_write_stop(admin)

    assert list_column(sign_in(member).export_audit_rows(), "Event") == [
        "Test Admin stopped all writes to Meta",
        "Test Admin proposed the pause of “Test campaign”",
    ]


def test_limited_member_cannot_filter_by_another_account(member, account, other_campaign):
    update_row(member.membership, account_ids=[account.id])

    assert sign_in(member).get("/audit-log/export", account=other_campaign.ad_account_id).status_code == 422


def test_events_of_another_organization_are_not_listed(admin):
    set_write_stop(create_member(create_organization("Other agency"), "owner", user=admin.user))

    assert sign_in(admin).export_audit_rows() == []
