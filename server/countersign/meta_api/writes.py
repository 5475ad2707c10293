"""Every request that creates or changes an ad object.

Each function sends exactly one POST. A normal return from an update does not prove that the value changed, because
Meta can report success and ignore it: the caller reads the object afterwards.

An `idempotency_key` is 1 to 128 characters of `[A-Za-z0-9_-]`, unique per request. Meta ignores it for some apps, so it
never makes a second attempt safe.
"""

import base64
from collections.abc import Callable, Mapping

from countersign.meta_api.client import GraphClient, JsonObject, Parameters, T
from countersign.meta_api.creation_parameters import NewAd, NewAdSet, NewCampaign, NewCreative
from countersign.meta_api.pages import parse_body

WRITABLE_STATUSES = ("ACTIVE", "PAUSED")


class AdWriteClient(GraphClient):
    """The only client that can send a POST to an ad object. import-linter limits who may import it."""

    def post_form(
        self, path: str, parameters: Parameters, parse: Callable[[JsonObject], T], *, idempotency_key: str | None = None
    ) -> T:
        return parse_body(self._send_request("POST", path, parameters, idempotency_key=idempotency_key), parse)


def update_ad_object(client: AdWriteClient, object_id: str, fields: Mapping[str, str | int]) -> None:
    """Every field but status is an amount. Archiving and deleting are irreversible, so those statuses are refused."""
    for name, value in fields.items():
        if name != "status":
            require_positive_amount(name, value)
        elif value not in WRITABLE_STATUSES:
            raise ValueError(f"status={value!r} is not one of {WRITABLE_STATUSES}")
    client.post_form(object_id, fields, require_success)


def create_campaign(client: AdWriteClient, account_id: str, campaign: NewCampaign, idempotency_key: str) -> str:
    """Create the campaign paused, so that nothing is spent before a resume is approved. Return its id."""
    if campaign.daily_budget_minor is not None:
        require_positive_amount("daily_budget", campaign.daily_budget_minor)
    parameters = campaign.build_parameters() | {"status": "PAUSED"}
    return create_object(client, f"{account_id}/campaigns", parameters, idempotency_key)


def create_ad_set(client: AdWriteClient, account_id: str, ad_set: NewAdSet, idempotency_key: str) -> str:
    """Like an ad, it is created active, so that resuming its campaign starts delivery."""
    if ad_set.daily_budget_minor is not None:
        require_positive_amount("daily_budget", ad_set.daily_budget_minor)
    parameters = ad_set.build_parameters() | {"status": "ACTIVE"}
    return create_object(client, f"{account_id}/adsets", parameters, idempotency_key)


def upload_image(client: AdWriteClient, account_id: str, content: bytes) -> str:
    """Return the image's hash. This edge takes no idempotency key."""
    parameters = {"bytes": base64.b64encode(content).decode()}
    return client.post_form(f"{account_id}/adimages", parameters, parse_image_hash)


def create_creative(client: AdWriteClient, account_id: str, creative: NewCreative, idempotency_key: str) -> str:
    return create_object(client, f"{account_id}/adcreatives", creative.build_parameters(), idempotency_key)


def create_ad(client: AdWriteClient, account_id: str, ad: NewAd, idempotency_key: str) -> str:
    return create_object(client, f"{account_id}/ads", ad.build_parameters() | {"status": "ACTIVE"}, idempotency_key)


def create_object(client: AdWriteClient, path: str, parameters: Parameters, idempotency_key: str) -> str:
    return client.post_form(path, parameters, lambda body: str(body["id"]), idempotency_key=idempotency_key)


def parse_image_hash(body: JsonObject) -> str:
    (image,) = body["images"].values()
    return str(image["hash"])


def require_positive_amount(name: str, value: object) -> None:
    if type(value) is not int or value <= 0:
        raise ValueError(f"{name}={value!r} is not a positive integer")


def require_success(body: JsonObject) -> None:
    if body["success"] is not True:
        raise ValueError(f"success={body['success']!r} is not true")
