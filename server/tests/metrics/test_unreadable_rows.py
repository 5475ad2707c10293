"""An unreadable insights row fails nothing, and no figure that it lowers is shown as complete."""

import copy

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from countersign.meta_api.insights import ROW_FIELDS
from tests.support.ad_factories import create_account
from tests.support.console import get_text, sign_in
from tests.support.factories import create_member, create_organization, reload_row
from tests.support.findings import create_running_campaign, fetch_finding_codes
from tests.support.insights import (
    TODAY,
    fetch_campaigns,
    fetch_json,
    fetch_summary,
    get_past_day,
    list_insight_requests,
    record_next_sync,
    set_daily_insights,
    sync_accounts,
)

METRICS = {"spend": 10, "impressions": 900, "clicks": 30, "link_clicks": 20, "purchases": 2, "purchase_value": 50}
ABSENT = object()
# None of these is a valid amount, so each must either be harmless or mark a day.
BAD_VALUES = [
    *(ABSENT, None, True, [], {}, [None], [{"value": "x"}], {"value": "1"}),
    *("", "n/a", "-1", -1, "NaN", "Infinity", "1e400", "9" * 30, "a\x00b", "\ud800", "x" * 5000),
    *("1970-01-01", "2027-02-30"),
]
FIELD_NAMES = [*ROW_FIELDS.split(","), "adset_id", "date_start", "date_stop"]
# The fourth action is omni_purchase.
ROW_PATHS = [
    (),
    *((name,) for name in FIELD_NAMES),
    *((name, 3, *key) for name in ("actions", "action_values") for key in ((), ("action_type",), ("value",))),
    *(("results", 0, *key) for key in ((), ("indicator",), ("values",), ("values", 0, "value"))),
]


def add_delivering_ads(graph, account):
    campaign = graph.add_campaign(account.external_id)
    for _ in range(2):
        set_daily_insights(graph, graph.add_ad(graph.add_ad_set(campaign.id).id).id, [1, 2], **METRICS)


def mutate_rows(rows, path, value):
    rows = container = copy.deepcopy(rows)
    *parent_keys, last_key = path
    for key in parent_keys:
        container = container[key]
    container[last_key] = value
    if value is ABSENT:
        del container[last_key]
    return rows


def sync_mutated_response(graph, clock, account, path, value, level="adset"):
    """Repeat the response to the first request for level, with value at path. Row 0 is of two days ago."""
    rows = mutate_rows(list_insight_requests(graph, level)[0].response["data"], path, value)
    graph.add_fault(parameters={"level": level}, body={"data": rows})
    record_next_sync(graph, clock, account, minutes=15)


@pytest.fixture
def synced_account(graph, account):
    add_delivering_ads(graph, account)
    sync_accounts(account)
    return account


@seed(2027)
@settings(max_examples=60, deadline=None, database=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(row_index=st.integers(0, 3), path=st.sampled_from(ROW_PATHS), value=st.sampled_from(BAD_VALUES))
def test_mutated_row_never_loses_spend_silently(graph, clock, synced_account, row_index, path, value):
    if not path and value is ABSENT:
        value = None
    organization = create_organization()
    account, member = create_account(graph, organization), create_member(organization, "member")
    rows = list_insight_requests(graph)[0].response["data"]
    body = {"data": mutate_rows(rows, (row_index, *path), value)}
    graph.add_fault(path=f"{account.external_id}/insights", body=body)
    graph.add_fault(path=f"{account.external_id}/insights", error="rate_limited")

    sync_accounts(account)

    points = {point["day"]: point for point in fetch_summary(member)["trend"]}
    mutated_point = points.pop(rows[row_index]["date_start"])
    assert mutated_point["spend"] == 20 or (mutated_point["spend"] == 10 and mutated_point["isPartial"])
    assert sum(point["spend"] for point in points.values()) == 20


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("spend", "n/a"), ("spend", ABSENT), ("adset_id", ABSENT), ("campaign_id", None), ("clicks", -1), ("actions", 3)],
)
def test_unreadable_value_marks_only_its_day_as_partial(graph, clock, synced_account, member, field_name, value):
    sync_mutated_response(graph, clock, synced_account, (0, field_name), value)
    partial_days = [point["day"] for point in fetch_summary(member)["trend"] if point["isPartial"]]
    assert partial_days == [str(get_past_day(2))]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("spend", 10.0), ("date_start", ABSENT), ("campaign_name", "a\x00"), ("results", "x"), ("spend", "1e-99999")],
)
def test_repairable_value_marks_no_day(graph, clock, synced_account, member, field_name, value):
    sync_mutated_response(graph, clock, synced_account, (0, field_name), value)
    assert not fetch_summary(member)["hasUnreadableRows"]


def test_row_without_a_day_marks_the_whole_range(graph, clock, synced_account, member):
    sync_mutated_response(graph, clock, synced_account, (0,), None)
    assert [point["isPartial"] for point in fetch_summary(member)["trend"]] == [False] * 4 + [True] * 3


def test_unreadable_row_without_delivery_marks_no_day(graph, clock, synced_account, member):
    sync_mutated_response(graph, clock, synced_account, (0,), {"spend": "0"})
    assert not fetch_summary(member)["hasUnreadableRows"]


@pytest.fixture
def skipped_row(graph, clock, synced_account):
    sync_mutated_response(graph, clock, synced_account, (0, "adset_id"), ABSENT)


@pytest.mark.usefixtures("skipped_row")
def test_skipped_row_does_not_fail_the_sync(account):
    account = reload_row(account)
    assert account.last_synced_at == account.last_sync_started_at


@pytest.mark.usefixtures("skipped_row")
def test_skipped_row_keeps_its_stored_figures(member):
    assert fetch_summary(member)["totals"]["spend"] == 40


@pytest.mark.parametrize(("period", "is_flagged"), [("7d", True), ("today", False)])
@pytest.mark.usefixtures("skipped_row")
def test_every_report_of_a_period_with_a_skipped_row_says_so(member, period, is_flagged):
    [campaign] = fetch_campaigns(member, period=period)["items"]
    assert campaign["hasUnreadableRows"] is is_flagged
    assert fetch_json(member, f"/campaigns/{campaign['id']}/metrics", period=period)["hasUnreadableRows"] is is_flagged
    assert fetch_summary(member, period)["hasUnreadableRows"] is is_flagged


@pytest.mark.usefixtures("skipped_row")
def test_readable_response_completes_the_day(graph, clock, account, member):
    record_next_sync(graph, clock, account, minutes=15)
    assert not fetch_summary(member)["hasUnreadableRows"]


@pytest.mark.usefixtures("skipped_row")
def test_monthly_report_does_not_count_a_partial_day(account, owner):
    assert f"{TODAY.day - 1} of 31 days" in get_text(sign_in(owner).get(f"/reports/{account.id}"))


def test_unreadable_ad_row_makes_only_the_ad_figures_partial(graph, clock, synced_account, member):
    sync_mutated_response(graph, clock, synced_account, (3, "ad_id"), ABSENT, level="ad")
    [campaign] = fetch_campaigns(member)["items"]
    report = fetch_json(member, f"/campaigns/{campaign['id']}/metrics")
    assert report["adFigures"]["state"] == "partial"
    assert not report["hasUnreadableRows"]


def test_unreadable_purchases_fire_no_finding(graph, clock, account, member):
    create_running_campaign(graph, account)
    sync_accounts(account)
    rows = [row | {"actions": "n/a"} for row in list_insight_requests(graph)[0].response["data"]]
    graph.add_fault(parameters={"level": "adset"}, body={"data": rows[-3:]})
    record_next_sync(graph, clock, account, minutes=15)
    assert fetch_finding_codes(member) == []
