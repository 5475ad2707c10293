"""The fields of an insights row."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from tests.fakes.graph_api.records import Ad, AdObject, AdSet, Campaign, Metrics

# Meta reports one event under several action types. The first is the indicator of `results`.
PURCHASE_TYPES = ("offsite_conversion.fb_pixel_purchase", "onsite_web_purchase", "purchase", "omni_purchase")
ACTION_TYPES_BY_EVENT = {
    "PURCHASE": PURCHASE_TYPES,
    "LEAD": ("offsite_conversion.fb_pixel_lead", "lead"),
    "ADD_TO_CART": ("offsite_conversion.fb_pixel_add_to_cart", "add_to_cart", "omni_add_to_cart"),
}
ACTION_TYPES_BY_GOAL = {
    "LEAD_GENERATION": ("onsite_conversion.lead_grouped", "lead"),
    "QUALITY_LEAD": ("onsite_conversion.lead_grouped", "lead"),
    "LINK_CLICKS": ("link_click",),
    "LANDING_PAGE_VIEWS": ("landing_page_view", "omni_landing_page_view"),
    "CONVERSATIONS": ("onsite_conversion.messaging_conversation_started_7d",),
    "APP_INSTALLS": ("mobile_app_install", "omni_app_install"),
    "POST_ENGAGEMENT": ("post_engagement", "page_engagement"),
    "PAGE_LIKES": ("like",),
}
# The results of these goals are not in `actions`.
INDICATORS_BY_GOAL = {
    "THRUPLAY": "video_thruplay_watched_actions",
    "IMPRESSIONS": "impressions",
    "REACH": "reach",
    "AD_RECALL_LIFT": "estimated_ad_recallers",
    "PROFILE_VISIT": "profile_visit_view",
}
CONVERSION_FIELDS = ("actions", "action_values", "results")


def serialize_row(
    subject: AdObject, first_day: date, last_day: date, metrics: Metrics, *, has_results: bool
) -> dict[str, Any]:
    campaign = subject if isinstance(subject, Campaign) else subject.campaign
    ad_sets = list_ad_sets(subject)
    goal, event = ad_sets[0].optimization_goal, ad_sets[0].custom_event_type
    result_types = ACTION_TYPES_BY_EVENT[event] if goal == "OFFSITE_CONVERSIONS" else ACTION_TYPES_BY_GOAL.get(goal, ())
    counts = dict.fromkeys(result_types, metrics.results) | dict.fromkeys(PURCHASE_TYPES, metrics.purchases)
    counts["link_click"] = metrics.link_clicks
    if result_types:
        results = serialize_results(f"actions:{result_types[0]}", counts[result_types[0]])
    else:
        result_count = metrics.impressions if goal == "IMPRESSIONS" else metrics.results
        results = serialize_results(INDICATORS_BY_GOAL[goal], result_count)
    if len({(ad_set.optimization_goal, ad_set.custom_event_type) for ad_set in ad_sets}) > 1:
        results = serialize_results("mixed", 0)
    thruplay_count = metrics.results if goal == "THRUPLAY" else 0
    row = {
        "date_start": first_day.isoformat(),
        "date_stop": last_day.isoformat(),
        "account_currency": campaign.account.currency,
        "campaign_id": campaign.id,
        "campaign_name": campaign.name,
        "objective": campaign.objective,
        "optimization_goal": goal,
        "spend": str(metrics.spend),
        "impressions": str(metrics.impressions),
        "clicks": str(metrics.clicks) if metrics.clicks else None,
        "inline_link_clicks": str(metrics.link_clicks) if metrics.link_clicks else None,
        "actions": serialize_actions(counts),
        "action_values": serialize_actions(dict.fromkeys(PURCHASE_TYPES, metrics.purchase_value)),
        "video_thruplay_watched_actions": serialize_actions({"video_view": thruplay_count}),
        "results": results if has_results else None,
    }
    if len({ad_set.attribution_setting for ad_set in ad_sets}) > 1:
        row |= dict.fromkeys(CONVERSION_FIELDS)
    if not isinstance(subject, Campaign):
        row |= {"adset_id": ad_sets[0].id, "adset_name": ad_sets[0].name}
    if isinstance(subject, Ad):
        row |= {"ad_id": subject.id, "ad_name": subject.name}
    return row


def list_ad_sets(subject: AdObject) -> list[AdSet]:
    """Return the ad sets whose settings apply to the row. A campaign without one has the default settings."""
    if isinstance(subject, Campaign):
        return subject.ad_sets or [AdSet("", subject, "", subject.updated_time)]
    return [subject.ad_set if isinstance(subject, Ad) else subject]


def serialize_actions(values: Mapping[str, object]) -> list[dict[str, str]] | None:
    return [{"action_type": name, "value": str(value)} for name, value in values.items() if value] or None


def serialize_results(indicator: str, count: int) -> list[dict[str, Any]]:
    values = {"values": [{"value": str(count), "attribution_windows": ["default"]}]} if count else {}
    return [{"indicator": indicator, **values}]
