import pytest
from sqlalchemy import Text, cast, select, update
from sqlalchemy.exc import DBAPIError

from countersign.audit.models import AuditEvent
from countersign.core.database import db
from tests.releases import release_0_1_0 as release
from tests.releases.deployment import upgrade_deployment
from tests.support.console import Browser, get_text


def sign_in_owner():
    owner_browser = Browser(release.ORG_ID)
    owner_browser.post("/console/sign-in", email=release.OWNER_EMAIL, password=release.PASSWORD)
    return owner_browser


@pytest.fixture(scope="module")
def browser(deployment):
    return sign_in_owner()


@pytest.fixture(scope="module")
def audit_rows(browser):
    return browser.export_audit_rows()


def test_timeline_keeps_its_events(deployment):
    timeline = deployment.fetch_json(f"/proposals/{release.APPLIED_BUDGET_ID}")["timeline"]

    assert [(event["kind"], event["createdAt"]) for event in timeline] == [
        ("created", "2027-01-08T12:00:05.000153+00:00"),
        ("approved", "2027-01-08T12:00:08.000165+00:00"),
        ("applying", "2027-01-08T12:00:11.000178+00:00"),
        ("applied", "2027-01-08T12:00:11.000202+00:00"),
    ]


def test_timeline_keeps_its_actors(deployment):
    timeline = deployment.fetch_json(f"/proposals/{release.APPLIED_BUDGET_ID}")["timeline"]

    assert [event["actor"]["name"] for event in timeline[1:]] == ["Priya Raman", "Theo Brandt", "Theo Brandt"]


def test_audit_log_page_describes_an_event(browser):
    page = browser.get("/audit-log", first_day="2027-01-09", last_day="2027-01-09")

    assert "Theo Brandt applied the daily budget change from $50.00 to $45.00 for “Clearance”" in get_text(page)


def test_audit_export_loses_no_event(audit_rows):
    # A migration may add events of its own.
    assert len(audit_rows) >= 166


@pytest.mark.parametrize(
    ("expected_description", "expected_detail"),
    [
        ("Priya Raman rejected the pause of “Clearance”", "Not this week"),
        (
            "Deleted user proposed the daily budget change from $30.00 to $36.00 "
            "for the ad set “Cart” in “Retargeting”",
            "Cart abandoners convert best",
        ),
        ("Olivia Hart changed the monthly budget of Alder Outdoor", "$4,000.00 → $4,500.00"),
        ("Olivia Hart invited noor@example.com", "Role: approver"),
        ("Theo Brandt joined the organization", "Role: applier"),
        ("Olivia Hart turned off the alert rule “ROAS under 2”", ""),
    ],
)
def test_audit_export_describes_an_event(audit_rows, expected_description, expected_detail):
    assert (expected_description, expected_detail) in [(row["Event"], row["Note"]) for row in audit_rows]


def test_external_changes_keep_their_values(deployment):
    changes = deployment.fetch_items("/external-changes", state="all")

    assert [(change["before"], change["after"]) for change in changes] == [
        ({"dailyBudgetMinor": 2000}, {"dailyBudgetMinor": 2600}),
        ({"dailyBudgetMinor": 6000}, {"dailyBudgetMinor": 9000}),
    ]


def find_audit_row(audit_rows, kind):
    """Return the earliest row of kind."""
    return next(row for row in reversed(audit_rows) if row["Kind"] == kind)


def test_rule_has_its_first_name_in_its_first_event(audit_rows):
    assert find_audit_row(audit_rows, "alert_rule.created")["Event"].endswith("“Low ROAS”")


def test_rule_edit_shows_the_values_before_it(audit_rows):
    note = find_audit_row(audit_rows, "alert_rule.updated")["Note"]

    assert note.startswith("Name: Low ROAS → ROAS under 2. Condition: Return on ad spend below 1.50×")


def test_accepted_invitation_has_its_address(audit_rows):
    assert find_audit_row(audit_rows, "invitation.created")["Event"] == "Olivia Hart invited adam@example.com"


def test_deleted_user_has_an_inviter(audit_rows):
    inviters = {row["Invited by"] for row in audit_rows if row["Person"] == "Deleted user"}

    assert inviters == {"Olivia Hart (olivia@example.com)"}


def test_failure_keeps_the_message_of_meta(audit_rows):
    assert "deemed abusive" in find_audit_row(audit_rows, "proposal.failed")["Note"]


@pytest.mark.parametrize("text", ["Warm, light", "Winter launch", "Low ROAS", "deemed abusive", "Video"])
def test_audit_details_have_no_free_text(deployment, text):
    statement = select(AuditEvent.kind).where(cast(AuditEvent.details, Text).contains(text))

    assert db.session.scalars(statement).all() == []


def test_audit_events_are_still_append_only(deployment):
    with db.engine.connect() as connection, pytest.raises(DBAPIError, match="audit_events_append_only"):
        connection.execute(update(AuditEvent).values(details={}))


def test_report_counts_the_days_since_the_import_as_monitored(browser):
    assert "Monitored all day Jan 9\N{EN DASH}11" in get_text(browser.get(f"/reports/{release.USD_ACCOUNT_ID}"))


def test_event_has_the_campaign_name_of_its_baseline(adapters, migrated_app):
    rename = "UPDATE campaigns SET name = 'Renamed' WHERE name = 'Clearance'"
    with upgrade_deployment(adapters, migrated_app, rename):
        rows = sign_in_owner().export_audit_rows(kind="rejected")

    assert rows[-1]["Event"] == "Priya Raman rejected the pause of “Clearance”"
