"""Every request that creates or changes an ad object.

Each function sends exactly one POST. A normal return from an update does not prove that the value changed, because
Meta can report success and ignore it: the caller reads the object afterwards.

An `idempotency_key` is 1 to 128 characters of `[A-Za-z0-9_-]`, unique per request. Meta ignores it for some apps, so it
never makes a second attempt safe.
"""

import base64

from countersign.meta_api.client import GraphClient, JsonObject, Parameters
from countersign.meta_api.creation_parameters import NewAd, NewAdSet, NewCampaign, NewCreative

_WRITABLE_STATUSES = ("ACTIVE", "PAUSED")


def update_status(client: GraphClient, object_id: str, status: str) -> None:
    """Pause or resume a campaign or an ad set. Archiving and deleting are irreversible, so they are refused."""
    if status not in _WRITABLE_STATUSES:
        raise ValueError(f"status={status!r} is not one of {_WRITABLE_STATUSES}")
    client.post_form(object_id, {"status": status}, _require_success)


def update_daily_budget(client: GraphClient, object_id: str, daily_budget_minor: int) -> None:
    _require_positive_budget(daily_budget_minor)
    client.post_form(object_id, {"daily_budget": daily_budget_minor}, _require_success)


def create_campaign(client: GraphClient, account_id: str, campaign: NewCampaign, idempotency_key: str) -> str:
    """Create the campaign paused, so that nothing is spent before a resume is approved. Return its id."""
    if campaign.daily_budget_minor is not None:
        _require_positive_budget(campaign.daily_budget_minor)
    parameters = campaign.build_parameters() | {"status": "PAUSED"}
    return _create_object(client, f"{account_id}/campaigns", parameters, idempotency_key)


def create_ad_set(client: GraphClient, account_id: str, ad_set: NewAdSet, idempotency_key: str) -> str:
    """Like an ad, it is created active, so that resuming its campaign starts delivery."""
    if ad_set.daily_budget_minor is not None:
        _require_positive_budget(ad_set.daily_budget_minor)
    parameters = ad_set.build_parameters() | {"status": "ACTIVE"}
    return _create_object(client, f"{account_id}/adsets", parameters, idempotency_key)


def upload_image(client: GraphClient, account_id: str, content: bytes) -> str:
    """Return the image's hash. This edge takes no idempotency key."""
    parameters = {"bytes": base64.b64encode(content).decode()}
    return client.post_form(f"{account_id}/adimages", parameters, _parse_image_hash)


def create_creative(client: GraphClient, account_id: str, creative: NewCreative, idempotency_key: str) -> str:
    return _create_object(client, f"{account_id}/adcreatives", creative.build_parameters(), idempotency_key)


def create_ad(client: GraphClient, account_id: str, ad: NewAd, idempotency_key: str) -> str:
    return _create_object(client, f"{account_id}/ads", ad.build_parameters() | {"status": "ACTIVE"}, idempotency_key)


def _create_object(client: GraphClient, path: str, parameters: Parameters, idempotency_key: str) -> str:
    return client.post_form(path, parameters, lambda body: str(body["id"]), idempotency_key=idempotency_key)


def _parse_image_hash(body: JsonObject) -> str:
    (image,) = body["images"].values()
    return str(image["hash"])


def _require_positive_budget(daily_budget_minor: int) -> None:
    if type(daily_budget_minor) is not int or daily_budget_minor <= 0:
        raise ValueError(f"daily_budget_minor={daily_budget_minor!r} is not a positive integer")


def _require_success(body: JsonObject) -> None:
    if body["success"] is not True:
        raise ValueError(f"success={body['success']!r} is not true")
