import pytest

from tests.releases import release_0_1_0 as release
from tests.support.console import Browser, get_text


@pytest.fixture(scope="module")
def browser(deployment):
    owner_browser = Browser(release.ORG_ID)
    owner_browser.post("/console/sign-in", email=release.OWNER_EMAIL, password=release.PASSWORD)
    return owner_browser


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
