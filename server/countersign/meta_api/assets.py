"""What an ad account can use in ads: pages, Instagram profiles, pixels, creatives and images."""

import hashlib
from dataclasses import dataclass
from functools import partial

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.values import parse_id, parse_name, parse_or_none


@dataclass(frozen=True)
class PlatformAsset:
    external_id: str
    name: str


def list_account_pages(client: GraphClient, account_id: str) -> list[PlatformAsset]:
    """Meta lists none until the account has advertised."""
    return list_assets(client, f"{account_id}/promote_pages", "name")


def list_user_pages(client: GraphClient) -> list[PlatformAsset]:
    pages = client.list_readable_objects("me/accounts", {"fields": "id,name,tasks"}, parse_advertisable_page)
    return [page for page in pages if page]


def parse_advertisable_page(row: JsonObject) -> PlatformAsset | None:
    return parse_asset("name", row) if "ADVERTISE" in row.get("tasks", []) else None


def list_account_instagram_profiles(client: GraphClient, account_id: str) -> list[PlatformAsset]:
    profiles = list_assets(client, f"{account_id}/instagram_accounts", "username")
    return profiles or list_assets(client, f"{account_id}/connected_instagram_accounts", "username")


def list_account_pixels(client: GraphClient, account_id: str) -> list[PlatformAsset]:
    return list_assets(client, f"{account_id}/adspixels", "name")


def list_assets(client: GraphClient, path: str, name_field: str) -> list[PlatformAsset]:
    return client.list_readable_objects(path, {"fields": f"id,{name_field}"}, partial(parse_asset, name_field))


def parse_asset(name_field: str, row: JsonObject) -> PlatformAsset:
    external_id = parse_id(row["id"])
    return PlatformAsset(external_id, parse_or_none(row, name_field, parse_name) or external_id)


def list_account_creatives(client: GraphClient, account_id: str) -> list[PlatformAsset]:
    return client.list_objects(
        f"{account_id}/adcreatives", {"fields": "id,name"}, lambda row: PlatformAsset(row["id"], row.get("name", ""))
    )


def find_image_hash(client: GraphClient, account_id: str, content: bytes) -> str | None:
    """Return the hash of content if the library has it. Meta's hash is in practice the MD5 of the uploaded bytes."""
    image_hash = hashlib.md5(content, usedforsecurity=False).hexdigest()
    parameters = {"fields": "hash", "hashes": [image_hash]}
    stored_hashes = client.list_objects(f"{account_id}/adimages", parameters, lambda row: row["hash"])
    return image_hash if image_hash in stored_hashes else None
