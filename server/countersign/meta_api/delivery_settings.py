"""Reads of whom an ad set reaches and what each ad shows. The sync caches neither."""

from dataclasses import dataclass

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.objects import AD_STATUSES

AD_SET_SETTINGS_FIELDS = "targeting,promoted_object,dsa_beneficiary,dsa_payor,campaign{special_ad_categories}"


@dataclass(frozen=True)
class AdSetSettings:
    countries: frozenset[str]
    age_min: int | None
    age_max: int | None
    pixel_id: str | None
    dsa_beneficiary: str | None
    dsa_payor: str | None
    special_ad_categories: frozenset[str]


@dataclass(frozen=True)
class PlatformCreative:
    """A creative that is not a link ad has None for the fields that it lacks."""

    external_id: str
    page_id: str | None
    instagram_user_id: str | None
    image_hash: str | None
    text: str | None
    headline: str | None
    link: str | None
    call_to_action: str | None


def fetch_ad_set_settings(client: GraphClient, ad_set_id: str) -> AdSetSettings:
    return client.fetch_object(ad_set_id, {"fields": AD_SET_SETTINGS_FIELDS}, parse_ad_set_settings)


def fetch_ad_creatives(client: GraphClient, campaign_id: str) -> dict[str, PlatformCreative]:
    """Map the id of each ad of the campaign to its creative."""
    parameters = {"fields": "id,creative{id,object_story_spec}", "effective_status": AD_STATUSES}
    rows = client.list_objects(
        f"{campaign_id}/ads", parameters, lambda row: (row["id"], parse_creative(row["creative"]))
    )
    return dict(rows)


def parse_ad_set_settings(row: JsonObject) -> AdSetSettings:
    targeting = row["targeting"]
    return AdSetSettings(
        countries=frozenset(targeting.get("geo_locations", {}).get("countries", [])),
        age_min=targeting.get("age_min"),
        age_max=targeting.get("age_max"),
        pixel_id=row.get("promoted_object", {}).get("pixel_id"),
        dsa_beneficiary=row.get("dsa_beneficiary"),
        dsa_payor=row.get("dsa_payor"),
        special_ad_categories=frozenset(row["campaign"].get("special_ad_categories", [])) - {"NONE"},
    )


def parse_creative(row: JsonObject) -> PlatformCreative:
    story = row.get("object_story_spec", {})
    link_data = story.get("link_data", {})
    return PlatformCreative(
        external_id=row["id"],
        page_id=story.get("page_id"),
        instagram_user_id=story.get("instagram_user_id"),
        image_hash=link_data.get("image_hash"),
        text=link_data.get("message"),
        headline=link_data.get("name"),
        link=link_data.get("link"),
        call_to_action=link_data.get("call_to_action", {}).get("type"),
    )
