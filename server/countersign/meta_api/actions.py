"""The fields of an insights row that list a value per action type. Bad input raises one of PARSE_ERRORS."""

from collections.abc import Sequence

from countersign.meta_api.values import parse_decimal

# One purchase is reported under several of these types. The first one present is counted.
PURCHASE_ACTION_TYPES = ("omni_purchase", "purchase", "offsite_conversion.fb_pixel_purchase")


def index_actions(actions: object) -> dict[str, object]:
    """Map action types to values. An absent list is empty, and an entry without `value` is zero."""
    if actions is None:
        return {}
    if not isinstance(actions, list):
        raise TypeError(f"A value of type={type(actions).__name__} is not a list of actions")
    return {action["action_type"]: action.get("value", 0) for action in actions}


def get_first_value(actions: object, action_types: Sequence[str]) -> object:
    """Return the value of the first of action_types that is present, or zero. The types overlap, so none are added."""
    values = index_actions(actions)
    return next((values[name] for name in action_types if name in values), 0)


def parse_count(value: object) -> int:
    """Round, because a modelled conversion count can have a fraction."""
    count = parse_decimal(value)
    if count < 0:
        raise ValueError(f"count={count} is negative")
    return round(count)
