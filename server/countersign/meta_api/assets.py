"""The pages, Instagram profiles and pixels that an ad account can use in new ads."""

from dataclasses import dataclass

from countersign.meta_api.client import GraphClient


@dataclass(frozen=True)
class PlatformAsset:
    external_id: str
    name: str


def list_account_pages(client: GraphClient, account_id: str) -> list[PlatformAsset]:
    return _list_assets(client, f"{account_id}/promote_pages", "name")


def list_account_instagram_profiles(client: GraphClient, account_id: str) -> list[PlatformAsset]:
    return _list_assets(client, f"{account_id}/instagram_accounts", "username")


def list_account_pixels(client: GraphClient, account_id: str) -> list[PlatformAsset]:
    return _list_assets(client, f"{account_id}/adspixels", "name")


def _list_assets(client: GraphClient, path: str, name_field: str) -> list[PlatformAsset]:
    return client.list_objects(
        path, {"fields": f"id,{name_field}"}, lambda row: PlatformAsset(row["id"], row.get(name_field) or row["id"])
    )
