"""Expected figures are literals, with their arithmetic in comments. The apply is at 10:00 UTC on January 12."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

import pytest

from countersign.impact.tasks import enqueue_captures
from tests.support.ad_factories import create_account, create_campaign
from tests.support.factories import reload_row
from tests.support.insights import fetch_json, sync_accounts
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import build_budget_body, post_action, submit_approved_proposal

# Spend 700 and value 2100 in total, so 100 a day at a ROAS of 3.
BASELINE_WEEK = [(70, 100), (130, 500), (100, 300), (90, 200), (110, 400), (60, 250), (140, 350)]


@dataclass(frozen=True)
class Figures:
    state: str
    method: str
    spend: float | None = None
    roas: float | None = None
    baseline_spend: float | None = None
    baseline_roas: float | None = None


class Scenario:
    """One campaign, whose days are indexed from apply_day."""

    def __init__(self, graph, owner, timezone_name="UTC", apply_day=date(2027, 1, 12)):
        self.graph, self.owner, self.apply_day = graph, owner, apply_day
        self.account = create_account(graph, owner.membership.organization, timezone_name=timezone_name)
        self.campaign = create_campaign(graph, self.account, daily_budget=10_000)
        self.set_day(-8, 9999, 0)
        for day_index, (spend, value) in enumerate(BASELINE_WEEK, start=-7):
            self.set_day(day_index, spend, value)

    def set_day(self, day_index, spend, value):
        day = self.apply_day + timedelta(days=day_index)
        self.graph.set_insights(
            self.campaign.external_id, day, spend=spend, purchase_value=value, purchases=1, impressions=1000
        )

    def apply_change(self, budget_minor=15_000):
        body = build_budget_body(self.campaign, budget_minor)
        self.proposal_id = submit_approved_proposal(self.owner, self.owner, body)
        assert post_action(self.owner, self.proposal_id, "apply").json["state"] == "applied"

    def apply_captured_change(self):
        self.set_day(0, 40, 80)
        self.apply_change()
        enqueue_captures()
        self.set_day(0, 130, 480)

    def fetch_checks(self):
        return fetch_json(self.owner, f"/proposals/{self.proposal_id}/impact")["items"][0]["checks"]

    def fetch_synced_figures(self, check_index=0):
        sync_accounts(self.account)
        check = self.fetch_checks()[check_index]
        names = ("state", "method", "spendAfter", "roasAfter", "spendBaseline", "roasBaseline")
        return Figures(*(check[name] for name in names))


@pytest.fixture
def scenario(graph, owner):
    return Scenario(graph, owner)


def test_apply_sends_no_insights_request(graph, scenario):
    scenario.apply_change()

    assert [request for request in graph.requests if "insights" in request.path] == []


def test_checks_are_pending_before_horizon(clock, scenario):
    scenario.apply_captured_change()
    clock.advance(hours=23, minutes=59)

    assert scenario.fetch_synced_figures() == Figures("pending", "running_totals")
    assert [check["dueAt"][:16] for check in scenario.fetch_checks()] == ["2027-01-13T10:00", "2027-01-15T10:00"]


def test_24_hour_check_subtracts_totals_at_apply(clock, scenario):
    scenario.apply_captured_change()
    clock.advance(hours=24, minutes=10)
    scenario.set_day(1, 60, 200)

    # Spend 130 + 60 - 40 = 150. Value 480 + 200 - 80 = 600.
    assert scenario.fetch_synced_figures() == Figures(
        "computed", "running_totals", spend=150, roas=4, baseline_spend=100, baseline_roas=3
    )


def test_72_hour_check_scales_baseline_to_three_days(clock, scenario):
    scenario.apply_captured_change()
    clock.advance(hours=72, minutes=10)
    for day_index, spend, value in ((1, 150, 300), (2, 160, 250), (3, 50, 175)):
        scenario.set_day(day_index, spend, value)

    # Spend 130 + 150 + 160 + 50 - 40 = 450. Value 480 + 300 + 250 + 175 - 80 = 1125.
    assert scenario.fetch_synced_figures(1) == Figures(
        "computed", "running_totals", spend=450, roas=2.5, baseline_spend=300, baseline_roas=3
    )


def test_computed_check_does_not_change(clock, scenario):
    scenario.apply_captured_change()
    clock.advance(hours=24, minutes=10)
    figures = scenario.fetch_synced_figures()

    clock.advance(hours=1)
    scenario.set_day(1, 500, 500)

    assert scenario.fetch_synced_figures() == figures


def test_lost_capture_uses_whole_days_after_apply_day(clock, scenario):
    scenario.apply_change()
    clock.advance(hours=2, minutes=1)
    enqueue_captures()
    clock.advance(hours=22)
    scenario.set_day(1, 160, 320)
    assert scenario.fetch_synced_figures() == Figures("pending", "whole_days")
    assert scenario.fetch_checks()[0]["dueAt"][:16] == "2027-01-14T00:00"

    clock.advance(hours=14)

    assert scenario.fetch_synced_figures() == Figures(
        "computed", "whole_days", spend=160, roas=2, baseline_spend=100, baseline_roas=3
    )


def test_end_read_over_2_hours_late_uses_whole_days(clock, scenario):
    scenario.apply_captured_change()
    clock.advance(hours=26, minutes=1)
    scenario.set_day(1, 160, 320)
    assert scenario.fetch_synced_figures() == Figures("pending", "whole_days")

    clock.advance(hours=12)

    assert scenario.fetch_synced_figures() == Figures(
        "computed", "whole_days", spend=160, roas=2, baseline_spend=100, baseline_roas=3
    )


def test_capture_under_mixed_attribution_has_the_ad_sets_purchases(graph, clock, scenario):
    for setting in ("1d_click", "7d_click"):
        graph.add_ad_set(scenario.campaign.external_id, attribution_setting=setting)
    scenario.apply_captured_change()
    clock.advance(hours=24, minutes=5)

    # Value 480 - 80 = 400 for spend 130 - 40 = 90.
    assert scenario.fetch_synced_figures().roas == pytest.approx(400 / 90)


def test_failed_capture_uses_totals_of_last_sync(graph, clock, scenario):
    scenario.set_day(0, 30, 80)
    sync_accounts(scenario.account)
    clock.advance(minutes=10)
    graph.add_fault(method="GET", path="*/insights", error="rate_limited")
    scenario.apply_captured_change()
    clock.advance(hours=24, minutes=5)

    # Spend 130 - 30 = 100. Value 480 - 80 = 400.
    assert scenario.fetch_synced_figures() == Figures(
        "computed", "running_totals", spend=100, roas=4, baseline_spend=100, baseline_roas=3
    )


def test_failed_capture_without_recent_sync_is_retried_until_stored(graph, scenario):
    scenario.apply_change()
    graph.add_fault(method="GET", path="*/insights", error="rate_limited")

    for _ in range(3):
        enqueue_captures()

    assert len([request for request in graph.requests if "insights" in request.path]) == 2


def test_failed_sync_leaves_due_check_pending(graph, clock, scenario):
    scenario.apply_captured_change()
    clock.advance(hours=23, minutes=50)
    sync_accounts(scenario.account)
    clock.advance(minutes=15)
    graph.add_fault(method="GET", path="*/insights", error="server_error", count=None)

    assert scenario.fetch_synced_figures().state == "pending"


@pytest.mark.parametrize(
    ("timezone_name", "applied_at", "apply_day"),
    [
        ("Asia/Tokyo", datetime(2027, 1, 12, 16, tzinfo=UTC), date(2027, 1, 13)),
        ("America/Los_Angeles", datetime(2027, 1, 13, 3, tzinfo=UTC), date(2027, 1, 12)),
    ],
)
def test_days_follow_account_time_zone(graph, clock, owner, timezone_name, applied_at, apply_day):
    clock.now = applied_at
    scenario = Scenario(graph, owner, timezone_name, apply_day)
    scenario.apply_captured_change()
    clock.advance(hours=24, minutes=10)
    scenario.set_day(1, 60, 200)

    assert scenario.fetch_synced_figures() == Figures(
        "computed", "running_totals", spend=150, roas=4, baseline_spend=100, baseline_roas=3
    )


def test_24_hours_span_three_days_when_daylight_saving_starts(graph, clock, organization, request):
    # 23:30 on March 13 in New York. March 14 has 23 hours, so the check is due at 00:30 on March 15.
    clock.now = datetime(2027, 3, 14, 4, 30, tzinfo=UTC)
    scenario = Scenario(graph, request.getfixturevalue("owner"), "America/New_York", date(2027, 3, 13))
    scenario.apply_captured_change()
    clock.advance(hours=24, minutes=10)
    scenario.set_day(1, 105, 190)
    scenario.set_day(2, 5, 10)

    # Spend 130 + 105 + 5 - 40 = 200. Value 480 + 190 + 10 - 80 = 600.
    assert scenario.fetch_synced_figures() == Figures(
        "computed", "running_totals", spend=200, roas=3, baseline_spend=100, baseline_roas=3
    )


def test_restatement_below_stored_totals_gives_zero_spend(clock, scenario):
    scenario.apply_captured_change()
    scenario.set_day(0, 38, 80)
    clock.advance(hours=24, minutes=10)

    assert scenario.fetch_synced_figures() == Figures(
        "computed", "running_totals", spend=0, roas=None, baseline_spend=100, baseline_roas=3
    )


def test_week_without_spend_is_insufficient_data(clock, scenario):
    for day_index in range(-7, 0):
        scenario.set_day(day_index, 0, 0)
    scenario.apply_captured_change()
    clock.advance(hours=24, minutes=10)
    scenario.set_day(1, 60, 200)

    assert scenario.fetch_synced_figures() == Figures(
        "insufficient_data", "running_totals", spend=150, roas=4, baseline_spend=0, baseline_roas=None
    )


def test_days_that_no_sync_can_read_are_insufficient_data(clock, scenario):
    scenario.apply_captured_change()
    for _ in range(4):
        clock.advance(days=25)
        scenario.fetch_checks()

    assert scenario.fetch_synced_figures() == Figures("insufficient_data", "whole_days")


def test_applied_plan_has_no_checks(graph, clock, account, owner):
    proposal_id = submit_approved_proposal(owner, owner, build_plan_body(graph, account, owner))
    post_action(owner, proposal_id, "apply")
    enqueue_captures()
    clock.advance(hours=73)
    sync_accounts(account)

    assert fetch_json(owner, f"/proposals/{proposal_id}")["state"] == "applied"
    assert fetch_json(owner, f"/proposals/{proposal_id}/impact")["items"] == []


def test_campaign_lists_only_applied_changes_latest_first(clock, scenario):
    scenario.apply_change(15_000)
    clock.advance(minutes=1)
    reload_row(scenario.campaign)
    scenario.apply_change(18_000)
    reload_row(scenario.campaign)
    submit_approved_proposal(scenario.owner, scenario.owner, build_budget_body(scenario.campaign, 20_000))

    items = fetch_json(scenario.owner, f"/campaigns/{scenario.campaign.id}/impact")["items"]

    assert [item["after"] for item in items] == [{"dailyBudgetMinor": 18_000}, {"dailyBudgetMinor": 15_000}]
