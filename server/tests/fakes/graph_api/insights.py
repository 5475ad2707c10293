"""The insights edge: its parameters, its limits and the rows that a query selects."""

import json
from collections import defaultdict
from collections.abc import Mapping
from datetime import date, timedelta
from typing import Any

from tests.fakes.graph_api.errors import build_named_error, build_parameter_error
from tests.fakes.graph_api.insight_rows import serialize_row
from tests.fakes.graph_api.records import Ad, AdAccount, AdObject, AdSet, Campaign, Metrics
from tests.fakes.graph_api.serialization import build_page
from tests.fakes.graph_api.state import GraphState

LEVELS = ("campaign", "adset", "ad")
QUERY_PARAMETERS = {"level", "fields", "time_range", "time_increment", "filtering", "use_unified_attribution_setting"}
PAGE_PARAMETERS = {"limit", "after"}
# 37 months.
MAX_HISTORY_AGE = timedelta(days=1126)


def read_insights(state: GraphState, parent: AdAccount | Campaign, parameters: Mapping[str, str]) -> dict[str, Any]:
    query = {name: value for name, value in parameters.items() if name not in PAGE_PARAMETERS}
    day_count = validate_query(state, query)
    if state.max_insight_days is not None and day_count > state.max_insight_days:
        raise build_named_error("too_many_rows")
    if state.max_synchronous_insight_days is not None and day_count > state.max_synchronous_insight_days:
        raise build_named_error(state.insight_timeout_error)
    # The first page computes the rows, and later pages reuse them.
    cache_key = json.dumps([parent.id, query], sort_keys=True)
    if "after" not in parameters or cache_key not in state.insight_rows:
        state.insight_rows[cache_key] = build_rows(state, parent, query)
    page = build_page(state, state.insight_rows[cache_key], parameters, dict)
    if "next" not in page.get("paging", {}):
        del state.insight_rows[cache_key]
    return page


def validate_query(state: GraphState, query: Mapping[str, str]) -> int:
    """Return the number of days in time_range."""
    if unknown_names := query.keys() - QUERY_PARAMETERS:
        raise build_parameter_error(f"FakeGraphApi does not implement parameters={sorted(unknown_names)}")
    if query.get("level") not in LEVELS or "time_range" not in query:
        raise build_parameter_error(f"FakeGraphApi needs time_range, and a level in {LEVELS}")
    if query.get("time_increment", "all_days") not in ("1", "all_days"):
        raise build_parameter_error("FakeGraphApi implements only time_increment=1 and time_increment=all_days")
    parse_status_filter(query)
    since, until = parse_time_range(query)
    if since > until:
        raise build_parameter_error("since must be less than or equal to until in time_range")
    if since < state.clock().date() - MAX_HISTORY_AGE:
        raise build_parameter_error("The start date of the time range cannot be beyond 37 months", code=3018)
    return (until - since).days + 1


def parse_time_range(query: Mapping[str, str]) -> tuple[date, date]:
    time_range = json.loads(query["time_range"])
    return date.fromisoformat(time_range["since"]), date.fromisoformat(time_range["until"])


def parse_status_filter(query: Mapping[str, str]) -> list[str] | None:
    statuses = None
    for condition in json.loads(query.get("filtering", "[]")):
        if (condition["field"], condition["operator"]) != (f"{query['level']}.effective_status", "IN"):
            raise build_parameter_error(f"FakeGraphApi does not implement filtering={condition}")
        statuses = condition["value"]
    return statuses


def build_rows(state: GraphState, parent: AdAccount | Campaign, query: Mapping[str, str]) -> list[dict[str, Any]]:
    state.advance_delivery()
    (since, until), statuses = parse_time_range(query), parse_status_filter(query)
    account = parent if isinstance(parent, AdAccount) else parent.account
    subjects: dict[str, AdObject] = {}
    totals: dict[tuple[date, date, str], Metrics] = defaultdict(Metrics)
    for (object_id, day), metrics in list(account.insights.items()):
        if not since <= day <= until:
            continue
        owner = state.campaigns.get(object_id) or state.ad_sets.get(object_id) or state.ads[object_id]
        campaign = owner if isinstance(owner, Campaign) else owner.campaign
        subject = campaign if query["level"] == "campaign" else find_child_subject(owner, query["level"])
        if subject and parent in (account, campaign) and (subject is parent or matches_statuses(subject, statuses)):
            first_day, last_day = (day, day) if query.get("time_increment") == "1" else (since, until)
            subjects[subject.id] = subject
            totals[first_day, last_day, subject.id] += metrics
    return [
        serialize_row(subjects[subject_id], first_day, last_day, metrics, has_results=state.reports_results)
        for (first_day, last_day, subject_id), metrics in sorted(totals.items())
        if metrics != Metrics()
    ]


def find_child_subject(owner: AdObject, level: str) -> AdSet | Ad | None:
    """Delivery that was set on a campaign itself belongs to a deleted ad set, which no list contains."""
    if level == "ad":
        return owner if isinstance(owner, Ad) else None
    if isinstance(owner, Campaign):
        return AdSet(f"9{owner.id}", owner, "Deleted ad set", owner.updated_time, status="DELETED")
    return owner.ad_set if isinstance(owner, Ad) else owner


def matches_statuses(subject: AdObject, statuses: list[str] | None) -> bool:
    if statuses is None:
        return subject.effective_status not in ("ARCHIVED", "DELETED")
    return subject.effective_status in statuses
