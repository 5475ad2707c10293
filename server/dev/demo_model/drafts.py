"""Requests for a draft."""

import re
from collections.abc import Generator

from countersign.core.assistant_model import ToolCall
from countersign.core.database import JsonObject
from dev.demo_model.scripts import Steps, format_campaign_link
from tests.fakes.assistant_model import build_call

DEFAULT_CHANGE_PERCENT = 20
REASON = "Requested in the assistant chat."
NEXT_STEP = "Nothing changes until you send it and it is approved and applied."


def change_status(match: re.Match[str], _question: str) -> Steps:
    campaign = yield from find_campaign(match["name"])
    if isinstance(campaign, str):
        return campaign
    change_type = match["type"].lower()
    yield build_call("draft_status_change", campaign_id=campaign["campaign_id"], type=change_type, reason=REASON)
    return f"Here is a draft to {change_type} {format_campaign_link(campaign)}. {NEXT_STEP}"


def change_budget(match: re.Match[str], _question: str) -> Steps:
    campaign = yield from find_campaign(match["name"])
    if isinstance(campaign, str):
        return campaign
    details = yield build_call("compare_campaigns", campaign_ids=[campaign["campaign_id"]])
    owner = next((item for item in (campaign, *details["campaigns"][0]["ad_sets"]) if item["daily_budget"]), None)
    if owner is None:
        return f"{format_campaign_link(campaign)} has no daily budget to change."
    yield build_call(
        "draft_budget_change",
        campaign_id=campaign["campaign_id"],
        ad_set_id=owner.get("ad_set_id"),
        daily_budget=compute_budget(match, owner["daily_budget"]),
        reason=REASON,
    )
    return f"Here is a new daily budget for {format_campaign_link(campaign)}. {NEXT_STEP}"


def compute_budget(match: re.Match[str], current: float) -> float:
    number = float(match["number"] or DEFAULT_CHANGE_PERCENT)
    if (match["mode"] or "").lower() == "to":
        return number
    difference = number if match["number"] and not match["percent"] else round(current * number / 100)
    return round(current + (-difference if match["verb"].lower() in ("lower", "reduce") else difference), 2)


def plan_campaign(_match: re.Match[str], question: str) -> Steps:
    photo = re.search(r"image_id=([\w-]+)", question)
    result = yield build_call("find_accounts")
    account = next((account for account in result["accounts"] if account["name"].lower() in question.lower()), None)
    if photo is None or account is None:
        return "Attach a photo and name the account, as in: Plan a campaign for *account*."
    options = yield build_call("get_plan_options", account_id=account["account_id"])
    if not options["pages"]:
        return "That account has no Facebook page to advertise as."
    ad = {
        "image_id": photo[1],
        "text": f"The new season has arrived at {account['name']}.",
        "headline": "See what is new",
        "link": "https://shop.example.com/new",
        "call_to_action": "SHOP_NOW",
    }
    yield build_call(
        "draft_campaign_plan",
        account_id=account["account_id"],
        reason=REASON,
        name="New Season | Traffic",
        objective="OUTCOME_TRAFFIC",
        special_ad_categories=[],
        daily_budget=round(options["min_daily_budget"] * 40),
        countries=["US"],
        page_id=options["pages"][0]["external_id"],
        ads=[ad],
    )
    return f"Here is a plan with your photo. The campaign would be created paused. {NEXT_STEP}"


def find_campaign(name: str) -> Generator[ToolCall, JsonObject, JsonObject | str]:
    """Return the one campaign that name identifies, or the text of a reply that asks again."""
    name = name.strip("\"“”' ")
    campaigns: list[JsonObject] = (yield build_call("find_campaigns", name=name))["campaigns"]
    matches = [campaign for campaign in campaigns if campaign["name"].lower() == name.lower()] or campaigns
    if len(matches) == 1:
        return matches[0]
    if not matches:
        return "I found no campaign with that name."
    return "Which one do you mean?\n\n" + "\n".join(f"- {format_campaign_link(campaign)}" for campaign in matches[:5])
