"""Reads of whom an ad set reaches and which creative each ad shows. The sync caches neither."""

from dataclasses import dataclass

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.objects import AD_STATUSES


@dataclass(frozen=True)
class AdSetSettings:
    countries: frozenset[str]
    age_min: int | None
    age_max: int | None
    pixel_id: str | None


def fetch_ad_set_settings(client: GraphClient, ad_set_id: str) -> AdSetSettings:
    return client.fetch_object(ad_set_id, {"fields": "targeting,promoted_object"}, parse_ad_set_settings)


def fetch_creative_ids(client: GraphClient, campaign_id: str) -> dict[str, str]:
    """Map the id of each ad of the campaign to the id of its creative."""
    parameters = {"fields": "id,creative", "effective_status": AD_STATUSES}
    return dict(client.list_objects(f"{campaign_id}/ads", parameters, lambda row: (row["id"], row["creative"]["id"])))


def parse_ad_set_settings(row: JsonObject) -> AdSetSettings:
    targeting = row["targeting"]
    return AdSetSettings(
        countries=frozenset(targeting.get("geo_locations", {}).get("countries", [])),
        age_min=targeting.get("age_min"),
        age_max=targeting.get("age_max"),
        pixel_id=row.get("promoted_object", {}).get("pixel_id"),
    )
