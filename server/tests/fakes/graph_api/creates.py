"""The five create edges of an ad account, with Meta's required fields."""

import base64
import hashlib
import json
from collections.abc import Callable, Mapping
from typing import Any

from tests.fakes.graph_api.errors import build_parameter_error, build_validation_error, reject_unknown_parameters
from tests.fakes.graph_api.records import AdAccount
from tests.fakes.graph_api.state import GraphState
from tests.fakes.graph_api.updates import SYSTEM_USER_NAME, parse_daily_budget

Form = Mapping[str, str]

OBJECTIVES = {f"OUTCOME_{name}" for name in ("SALES", "LEADS", "TRAFFIC", "ENGAGEMENT", "AWARENESS", "APP_PROMOTION")}
EU_COUNTRIES = "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK"
DECLARATION_SUBCODES = {"TW": 3858634, "SG": 3858636}
UNCAPPED_BID_STRATEGY = "LOWEST_COST_WITHOUT_CAP"
OPT_IN = {"enroll_status": "OPT_IN"}
PARAMETERS_BY_EDGE = {
    "campaigns": (
        "name objective status special_ad_categories special_ad_category_country daily_budget bid_strategy "
        "is_adset_budget_sharing_enabled"
    ),
    "adsets": (
        "name campaign_id status billing_event optimization_goal targeting daily_budget bid_strategy bid_amount "
        "promoted_object dsa_beneficiary dsa_payor"
    ),
    "adimages": "bytes",
    "adcreatives": "name object_story_spec degrees_of_freedom_spec contextual_multi_ads",
    "ads": "name adset_id creative status conversion_domain",
}


def create_object(
    state: GraphState, account: AdAccount, edge: str, form: Form, idempotency_key: str | None
) -> dict[str, Any]:
    if edge not in PARAMETERS_BY_EDGE:
        raise build_parameter_error(f"Unsupported post request to edge {edge}")
    reject_unknown_parameters(form, PARAMETERS_BY_EDGE[edge].split())
    if edge == "adimages":
        return create_image(account, form)
    if idempotency_key is None or not state.honors_idempotency_keys:
        return {"id": CREATORS[edge](state, account, form)}
    key = (account.id, idempotency_key)
    if key not in state.idempotent_results:
        state.idempotent_results[key] = ((edge, form), {"id": CREATORS[edge](state, account, form)})
    first_request, result = state.idempotent_results[key]
    if first_request != (edge, form):
        raise build_validation_error(1349016, "Key reused", "The idempotency key was used with other parameters.")
    return result


def create_campaign(state: GraphState, account: AdAccount, form: Form) -> str:
    require_fields(form, "name", "objective", "status", "special_ad_categories")
    if form["objective"] not in OBJECTIVES:
        raise build_parameter_error(f"objective must be one of {sorted(OBJECTIVES)}")
    if "daily_budget" not in form and "is_adset_budget_sharing_enabled" not in form:
        message = "You must specify True or False in is_adset_budget_sharing_enabled without a campaign budget."
        raise build_validation_error(4834011, "Budget sharing is not specified", message)
    campaign = state.add_campaign(
        account.id,
        form["name"],
        status=form["status"],
        objective=form["objective"],
        daily_budget=parse_daily_budget(account, form["daily_budget"]) if "daily_budget" in form else None,
        bid_strategy=form.get("bid_strategy"),
        special_ad_categories=json.loads(form["special_ad_categories"]),
        updated_time=state.clock().replace(microsecond=0),
    )
    state.log_creation(campaign.id, SYSTEM_USER_NAME)
    return campaign.id


def create_ad_set(state: GraphState, account: AdAccount, form: Form) -> str:
    require_fields(form, "name", "campaign_id", "status", "billing_event", "optimization_goal", "targeting")
    campaign = state.campaigns.get(form["campaign_id"])
    if campaign is None or campaign.account is not account:
        raise build_parameter_error("campaign_id is not a campaign of this ad account")
    if bool(campaign.daily_budget) == ("daily_budget" in form):
        raise build_validation_error(1885621, "Invalid budget", "Set either an ad set budget or a campaign budget.")
    if (campaign.bid_strategy if campaign.daily_budget else form.get("bid_strategy")) != UNCAPPED_BID_STRATEGY:
        require_fields(form, "bid_amount")
    check_targeting(account, form)
    pixel_id = json.loads(form.get("promoted_object", "{}")).get("pixel_id")
    if form["optimization_goal"] == "OFFSITE_CONVERSIONS":
        require_asset(account.adspixels, "promoted_object.pixel_id", pixel_id)
    return state.add_ad_set(
        campaign.id,
        form["name"],
        status=form["status"],
        daily_budget=parse_daily_budget(account, form["daily_budget"]) if "daily_budget" in form else None,
        pixel_id=pixel_id,
        targeting=json.loads(form["targeting"]),
        **get_disclosure(account, form),
    ).id


def get_disclosure(account: AdAccount, form: Form) -> dict[str, Any]:
    """Only an ad set that targets the EU stores the names."""
    if set(json.loads(form["targeting"])["geo_locations"]["countries"]).isdisjoint(EU_COUNTRIES.split()):
        return {}
    return {
        "dsa_beneficiary": form.get("dsa_beneficiary") or account.default_dsa_beneficiary,
        "dsa_payor": form.get("dsa_payor") or account.default_dsa_payor,
    }


def check_targeting(account: AdAccount, form: Form) -> None:
    targeting = json.loads(form["targeting"])
    countries = targeting.get("geo_locations", {}).get("countries")
    if not countries:
        raise build_parameter_error("targeting must have geo_locations.countries")
    if targeting.get("targeting_automation", {}).get("advantage_audience") not in (0, 1):
        raise build_parameter_error("targeting_automation.advantage_audience must be 0 or 1")
    for country in DECLARATION_SUBCODES.keys() & countries:
        message = "Provide regional_regulated_categories and regional_regulation_identities."
        raise build_validation_error(DECLARATION_SUBCODES[country], "Regional declaration is missing", message)
    if not all(get_disclosure(account, form).values()):
        message = "Ads shown in the EU must name who benefits from them and who pays for them."
        raise build_validation_error(3858152, "Beneficiary and payer are missing", message)


def create_image(account: AdAccount, form: Form) -> dict[str, Any]:
    require_fields(form, "bytes")
    content = base64.b64decode(form["bytes"], validate=True)
    image_hash = hashlib.md5(content, usedforsecurity=False).hexdigest()
    account.images[image_hash] = content
    return {"images": {"bytes": {"hash": image_hash}}}


def create_creative(state: GraphState, account: AdAccount, form: Form) -> str:
    require_fields(form, "name", "object_story_spec")
    story = json.loads(form["object_story_spec"])
    user_pages = [page for page in state.user_pages if "ADVERTISE" in page["tasks"]]
    require_asset(account.promote_pages + user_pages, "page_id", story.get("page_id"))
    if "instagram_actor_id" in story:
        raise build_parameter_error("instagram_actor_id is not a valid key of object_story_spec")
    if "instagram_user_id" in story:
        profiles = account.instagram_accounts + account.connected_instagram_accounts
        require_asset(profiles, "instagram_user_id", story["instagram_user_id"])
    link_data = story.get("link_data", {})
    require_fields(link_data, "link", "image_hash")
    if link_data["image_hash"] not in account.images:
        raise build_parameter_error("image_hash is not an image of this ad account")
    if not state.is_app_published:
        title = "Ads creative post was created by an app that is in development mode"
        raise build_validation_error(1885183, title, f"{title}. It must be in public to create this ad.")
    creative_id = state.generate_id()
    features = json.loads(form.get("degrees_of_freedom_spec", "{}")).get("creative_features_spec", {})
    account.creatives[creative_id] = {
        "name": form["name"],
        "object_story_spec": story,
        # Both are on unless the request opts out.
        "degrees_of_freedom_spec": {"creative_features_spec": {"adapt_to_placement": OPT_IN} | features},
        "contextual_multi_ads": json.loads(form.get("contextual_multi_ads", "{}")) or OPT_IN,
    }
    return creative_id


def create_ad(state: GraphState, account: AdAccount, form: Form) -> str:
    require_fields(form, "name", "adset_id", "creative", "status")
    ad_set = state.ad_sets.get(form["adset_id"])
    if ad_set is None or ad_set.account is not account:
        raise build_parameter_error("adset_id is not an ad set of this ad account")
    creative_id = json.loads(form["creative"]).get("creative_id")
    if creative_id not in account.creatives:
        raise build_parameter_error("creative.creative_id is not a creative of this ad account")
    if ad_set.pixel_id:
        require_fields(form, "conversion_domain")
    if "/" in form.get("conversion_domain", ""):
        raise build_parameter_error("conversion_domain must be a domain, not a URL")
    return state.add_ad(ad_set.id, form["name"], status=form["status"], creative_id=creative_id).id


def require_fields(form: Form, *names: str) -> None:
    for name in names:
        if not form.get(name):
            raise build_parameter_error(f"The parameter {name} is required")


def require_asset(assets: list[dict[str, str]], parameter_name: str, asset_id: str | None) -> None:
    if not any(asset["id"] == asset_id for asset in assets):
        raise build_parameter_error(f"{parameter_name} is not available to this ad account")


CREATORS: dict[str, Callable[[GraphState, AdAccount, Form], str]] = {
    "campaigns": create_campaign,
    "adsets": create_ad_set,
    "adcreatives": create_creative,
    "ads": create_ad,
}
