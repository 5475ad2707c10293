"""The result of an insights row: the event that its ad set optimizes for, as in Ads Manager's Results column."""

from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum

from countersign.meta_api.actions import PURCHASE_ACTION_TYPES, get_first_value, parse_count
from countersign.meta_api.client import JsonObject
from countersign.meta_api.values import PARSE_ERRORS, parse_name


class ResultType(StrEnum):
    PURCHASES = "purchases"
    LEADS = "leads"
    MESSAGING_CONVERSATIONS = "messaging_conversations"
    APP_INSTALLS = "app_installs"
    LINK_CLICKS = "link_clicks"
    LANDING_PAGE_VIEWS = "landing_page_views"
    VIDEO_PLAYS = "video_plays"
    ENGAGEMENTS = "engagements"
    IMPRESSIONS = "impressions"


@dataclass(frozen=True)
class Result:
    # A value of ResultType, or Meta's indicator if no ResultType covers it.
    type: str
    count: int


THRUPLAY_FIELD = "video_thruplay_watched_actions"
# The action types that report each result, in order of precedence.
ACTION_TYPES = {
    ResultType.PURCHASES: (*PURCHASE_ACTION_TYPES, "onsite_web_purchase", "onsite_conversion.purchase"),
    ResultType.LEADS: ("lead", "onsite_conversion.lead_grouped", "offsite_conversion.fb_pixel_lead", "leadgen.other"),
    ResultType.MESSAGING_CONVERSATIONS: ("onsite_conversion.messaging_conversation_started_7d",),
    ResultType.APP_INSTALLS: ("omni_app_install", "mobile_app_install", "app_install"),
    ResultType.LINK_CLICKS: ("link_click",),
    ResultType.LANDING_PAGE_VIEWS: ("landing_page_view", "omni_landing_page_view"),
    ResultType.VIDEO_PLAYS: ("video_view",),
    ResultType.ENGAGEMENTS: ("post_engagement", "page_engagement"),
}
TYPES_BY_INDICATOR = {
    **{f"actions:{name}": result_type for result_type, names in ACTION_TYPES.items() for name in names},
    THRUPLAY_FIELD: ResultType.VIDEO_PLAYS,
    "impressions": ResultType.IMPRESSIONS,
    # These two count people, and cannot be added across days.
    "reach": ResultType.IMPRESSIONS,
    "estimated_ad_recallers": ResultType.IMPRESSIONS,
}
# The action types that count a goal's results, for a row without `results`. The first gives their type.
FALLBACKS_BY_GOAL: dict[str, tuple[str, ...]] = {
    "LEAD_GENERATION": ("onsite_conversion.lead_grouped", "lead"),
    "QUALITY_LEAD": ("onsite_conversion.lead_grouped", "lead"),
    "LINK_CLICKS": ACTION_TYPES[ResultType.LINK_CLICKS],
    "LANDING_PAGE_VIEWS": ACTION_TYPES[ResultType.LANDING_PAGE_VIEWS],
    "CONVERSATIONS": ACTION_TYPES[ResultType.MESSAGING_CONVERSATIONS],
    "APP_INSTALLS": ACTION_TYPES[ResultType.APP_INSTALLS],
    "POST_ENGAGEMENT": ("post_engagement",),
    "PAGE_LIKES": ("like",),
    "VALUE": PURCHASE_ACTION_TYPES,
}
# A row does not name the event of the goal OFFSITE_CONVERSIONS, so the campaign's objective decides.
FALLBACKS_BY_OBJECTIVE: dict[str, tuple[str, ...]] = {
    "OUTCOME_SALES": PURCHASE_ACTION_TYPES,
    "OUTCOME_LEADS": ("offsite_conversion.fb_pixel_lead", "lead"),
}
IMPRESSION_GOALS = ("IMPRESSIONS", "REACH", "AD_RECALL_LIFT")


def parse_result(row: JsonObject) -> Result | None:
    """Take `results`, or else the metric of the optimization goal. Return None if neither is readable."""
    for parse in (parse_reported_result, parse_goal_result):
        with suppress(*PARSE_ERRORS):
            return parse(row)
    return None


def parse_reported_result(row: JsonObject) -> Result:
    entry = row["results"][0]
    indicator = parse_name(entry["indicator"])
    if indicator in ("", "mixed"):
        raise ValueError(f"indicator={indicator!r} is not one type of result")
    result_type = TYPES_BY_INDICATOR.get(indicator, indicator)
    if result_type is ResultType.IMPRESSIONS:
        return parse_impression_result(row)
    # Further values are the same result under other attribution windows.
    values = entry.get("values") or [{"value": 0}]
    default_values = [value for value in values if value.get("attribution_windows") == ["default"]]
    return Result(str(result_type), parse_count((default_values or values)[0]["value"]))


def parse_goal_result(row: JsonObject) -> Result:
    goal = row.get("optimization_goal")
    if goal in IMPRESSION_GOALS:
        return parse_impression_result(row)
    if goal == "THRUPLAY":
        play_count = get_first_value(row.get(THRUPLAY_FIELD), ACTION_TYPES[ResultType.VIDEO_PLAYS])
        return Result(ResultType.VIDEO_PLAYS.value, parse_count(play_count))
    is_objective_decisive = goal is None or goal == "OFFSITE_CONVERSIONS"
    action_types = FALLBACKS_BY_OBJECTIVE[row["objective"]] if is_objective_decisive else FALLBACKS_BY_GOAL[str(goal)]
    indicator = f"actions:{action_types[0]}"
    count = parse_count(get_first_value(row.get("actions"), action_types))
    return Result(str(TYPES_BY_INDICATOR.get(indicator, indicator)), count)


def parse_impression_result(row: JsonObject) -> Result:
    return Result(ResultType.IMPRESSIONS.value, parse_count(row.get("impressions", 0)))
