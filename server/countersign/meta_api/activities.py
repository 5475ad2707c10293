"""An ad account's change history. It can be late or incomplete: use it to explain a change, never to detect one."""

import math
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from countersign.meta_api.client import GraphClient, JsonObject
from countersign.meta_api.values import parse_id, parse_name, parse_or_none, parse_time

ACTIVITY_FIELDS = "event_time,event_type,actor_name,object_id"


class ActivityKind(StrEnum):
    STATUS = "status"
    BUDGET = "budget"
    CREATION = "creation"


KINDS_BY_EVENT_TYPE = {
    "update_campaign_run_status": ActivityKind.STATUS,
    "update_ad_set_run_status": ActivityKind.STATUS,
    "update_campaign_budget": ActivityKind.BUDGET,
    "update_ad_set_budget": ActivityKind.BUDGET,
    "create_campaign_group": ActivityKind.CREATION,
}


@dataclass(frozen=True)
class PlatformActivity:
    kind: ActivityKind
    object_external_id: str
    actor_name: str | None
    occurred_at: datetime


def list_account_activities(
    client: GraphClient, account_id: str, since: datetime, until: datetime
) -> list[PlatformActivity]:
    """Return status edits, budget edits and campaign creations, newest first."""
    parameters = {
        "fields": ACTIVITY_FIELDS,
        "since": math.floor(since.timestamp()),
        "until": math.ceil(until.timestamp()),
    }
    activities = filter(None, client.list_readable_objects(f"{account_id}/activities", parameters, parse_activity))
    return sorted(activities, key=lambda activity: activity.occurred_at, reverse=True)


def parse_activity(row: JsonObject) -> PlatformActivity | None:
    kind = KINDS_BY_EVENT_TYPE.get(row["event_type"])
    if kind is None:
        return None
    return PlatformActivity(
        kind, parse_id(row["object_id"]), parse_or_none(row, "actor_name", parse_name), parse_time(row["event_time"])
    )
