"""Reads of an ad account's creatives and image library."""

import hashlib

from countersign.meta_api.assets import PlatformAsset
from countersign.meta_api.client import GraphClient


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
