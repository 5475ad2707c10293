"""The values in Meta that a proposal was based on.

Meta does not advance updated_time when a budget or spend cap changes, so a baseline holds the values themselves.
It maps each object's Meta id to {"object_type", "name", "values"}.
"""

from collections.abc import Sequence
from datetime import UTC

from countersign.campaigns.models import EDITABLE_STATUSES
from countersign.core.database import JsonObject
from countersign.proposals.changes.definition import AdObjectValues, ChangeDefinition
from countersign.proposals.snapshots import CachedSnapshot, MetaSnapshot
from countersign.proposals.targets import Target, TargetKind

ACCOUNT_TYPE = "ad_account"
RELATED_OBJECT_FIELDS = ("status", "daily_budget_minor", "lifetime_budget_minor")
TARGET_AD_SET_FIELDS = (*RELATED_OBJECT_FIELDS, "updated_at")
TARGET_CAMPAIGN_FIELDS = (*RELATED_OBJECT_FIELDS, "spend_cap_minor", "updated_at")


def build_baseline(
    target: Target, definition: ChangeDefinition, snapshot: MetaSnapshot | CachedSnapshot, currency: str
) -> JsonObject:
    """The currency gives amounts their meaning. A pause is right in any currency, so its baseline omits it."""
    baseline = describe_ad_objects(target, definition, snapshot)
    if not definition.stops_delivery:
        account = target.campaign.account
        baseline[account.external_id] = {
            "object_type": ACCOUNT_TYPE,
            "name": account.name,
            "values": {"currency": currency},
        }
    return baseline


def describe_ad_objects(
    target: Target, definition: ChangeDefinition, snapshot: MetaSnapshot | CachedSnapshot
) -> JsonObject:
    campaign = snapshot.get_object(target.campaign.external_id)
    match target.kind:
        case TargetKind.CAMPAIGN:
            baseline = describe_object(TargetKind.CAMPAIGN, campaign, TARGET_CAMPAIGN_FIELDS)
            for ad_set in snapshot.ad_sets if definition.starts_delivery else ():
                if ad_set.status in EDITABLE_STATUSES:
                    baseline |= describe_object(TargetKind.AD_SET, ad_set, RELATED_OBJECT_FIELDS)
            return baseline
        case TargetKind.AD_SET:
            baseline = describe_object(TargetKind.AD_SET, snapshot.get_object(target.external_id), TARGET_AD_SET_FIELDS)
            return baseline | describe_object(TargetKind.CAMPAIGN, campaign, RELATED_OBJECT_FIELDS)


def describe_object(kind: TargetKind, ad_object: AdObjectValues, field_names: Sequence[str]) -> JsonObject:
    values = {name: getattr(ad_object, name) for name in field_names}
    if "updated_at" in values:
        values["updated_at"] = ad_object.updated_at.astimezone(UTC).isoformat()
    return {ad_object.external_id: {"object_type": kind, "name": ad_object.name, "values": values}}


def find_differences(baseline: JsonObject, current: JsonObject) -> list[JsonObject]:
    """List each value that differs. An ad set that is on one side only has None for its values on the other."""
    differences = []
    for external_id, entry in (baseline | current).items():
        old_values = baseline.get(external_id, {}).get("values", {})
        new_values = current.get(external_id, {}).get("values", {})
        differences += [
            {
                "external_id": external_id,
                "object_type": entry["object_type"],
                "object_name": entry["name"],
                "field": name,
                "before": old_values.get(name),
                "after": new_values.get(name),
            }
            for name in entry["values"]
            if old_values.get(name) != new_values.get(name)
        ]
    return differences


def has_values(ad_object: AdObjectValues, values: JsonObject) -> bool:
    """Return whether ad_object has the before or after values of a change."""
    return all(getattr(ad_object, name) == value for name, value in values.items())
