"""The insights edge, at campaign and ad level."""

import json
from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from typing import Any

from tests.fakes.graph_api.errors import build_named_error, build_parameter_error
from tests.fakes.graph_api.records import Ad, AdAccount, Campaign, Metrics
from tests.fakes.graph_api.serialization import build_page
from tests.fakes.graph_api.state import GraphState

# Meta reports one purchase under several action types.
PURCHASE_TYPES = ("onsite_web_purchase", "offsite_conversion.fb_pixel_purchase", "purchase", "omni_purchase")


def read_insights(state: GraphState, parent: AdAccount | Campaign, parameters: Mapping[str, str]) -> dict[str, Any]:
    # The first page computes the report, and later pages reuse it.
    query = {name: value for name, value in parameters.items() if name not in ("after", "limit")}
    report_key = json.dumps([parent.id, query], sort_keys=True)
    if "after" not in parameters or report_key not in state.insight_reports:
        state.advance_delivery()
        state.insight_reports[report_key] = build_report(state, parent, parameters)
    page = build_page(state, state.insight_reports[report_key], parameters, dict)
    if "next" not in page.get("paging", {}):
        del state.insight_reports[report_key]
    return page


def build_report(
    state: GraphState, parent: AdAccount | Campaign, parameters: Mapping[str, str]
) -> list[dict[str, Any]]:
    level = parameters.get("level")
    if level not in ("campaign", "ad") or "time_range" not in parameters:
        raise build_parameter_error("FakeGraphApi needs time_range, and level=campaign or level=ad")
    time_range = json.loads(parameters["time_range"])
    since, until = date.fromisoformat(time_range["since"]), date.fromisoformat(time_range["until"])
    if since > until:
        raise build_parameter_error("since must be less than or equal to until in time_range")
    if state.max_insight_days is not None and (until - since).days + 1 > state.max_insight_days:
        raise build_named_error("too_many_rows")

    filters = {item["field"]: item["value"] for item in json.loads(parameters.get("filtering", "[]"))}
    statuses = filters.get(f"{level}.effective_status")
    account = parent if isinstance(parent, AdAccount) else parent.account
    totals: dict[tuple[date, date, str], Metrics] = defaultdict(Metrics)
    for (object_id, day), metrics in list(account.insights.items()):
        if not since <= day <= until:
            continue
        campaign = state.campaigns.get(object_id) or state.ads[object_id].campaign
        subject = campaign if level == "campaign" else state.ads.get(object_id)
        if subject and parent in (account, campaign) and (subject is parent or matches_statuses(subject, statuses)):
            first_day, last_day = (day, day) if parameters.get("time_increment") == "1" else (since, until)
            totals[first_day, last_day, subject.id] += metrics
    return [
        serialize_row(state.campaigns.get(subject_id) or state.ads[subject_id], first_day, last_day, metrics)
        for (first_day, last_day, subject_id), metrics in sorted(totals.items())
        if metrics != Metrics()
    ]


def matches_statuses(subject: Campaign | Ad, statuses: list[str] | None) -> bool:
    if statuses is None:
        return subject.effective_status not in ("ARCHIVED", "DELETED")
    return subject.effective_status in statuses


def serialize_row(subject: Campaign | Ad, first_day: date, last_day: date, metrics: Metrics) -> dict[str, Any]:
    campaign = subject if isinstance(subject, Campaign) else subject.campaign
    actions = {"link_click": metrics.link_clicks} | dict.fromkeys(PURCHASE_TYPES, metrics.purchases)
    row = {
        "date_start": first_day.isoformat(),
        "date_stop": last_day.isoformat(),
        "account_currency": campaign.account.currency,
        "campaign_id": campaign.id,
        "campaign_name": campaign.name,
        "spend": str(metrics.spend),
        "impressions": str(metrics.impressions),
        "clicks": str(metrics.clicks) if metrics.clicks else None,
        "inline_link_clicks": str(metrics.link_clicks) if metrics.link_clicks else None,
        "actions": serialize_actions(actions),
        "action_values": serialize_actions(dict.fromkeys(PURCHASE_TYPES, metrics.purchase_value)),
    }
    if isinstance(subject, Ad):
        row |= {"adset_id": subject.ad_set.id, "ad_id": subject.id, "ad_name": subject.name}
    return row


def serialize_actions(values: Mapping[str, object]) -> list[dict[str, str]] | None:
    return [{"action_type": name, "value": str(value)} for name, value in values.items() if value] or None
