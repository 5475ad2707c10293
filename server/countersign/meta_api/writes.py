"""Every request that creates or changes an ad object.

Each function sends exactly one POST. A normal return from an update does not prove that the value changed, because
Meta can report success and ignore it: the caller reads the object afterwards.
"""

from countersign.meta_api.client import GraphClient, JsonObject

_WRITABLE_STATUSES = ("ACTIVE", "PAUSED")


def update_status(client: GraphClient, object_id: str, status: str) -> None:
    """Pause or resume a campaign or an ad set. Archiving and deleting are irreversible, so they are refused."""
    if status not in _WRITABLE_STATUSES:
        raise ValueError(f"status={status!r} is not one of {_WRITABLE_STATUSES}")
    client.post_form(object_id, {"status": status}, _require_success)


def update_daily_budget(client: GraphClient, object_id: str, daily_budget_minor: int) -> None:
    _require_positive_budget(daily_budget_minor)
    client.post_form(object_id, {"daily_budget": daily_budget_minor}, _require_success)


def _require_positive_budget(daily_budget_minor: int) -> None:
    if not isinstance(daily_budget_minor, int) or daily_budget_minor <= 0:
        raise ValueError(f"daily_budget_minor={daily_budget_minor!r} is not a positive integer")


def _require_success(body: JsonObject) -> None:
    if body["success"] is not True:
        raise ValueError(f"success={body['success']!r} is not true")
