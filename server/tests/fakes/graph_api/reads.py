"""GET requests for nodes and edges."""

import json
from collections.abc import Mapping, Sequence
from typing import Any

from tests.fakes.graph_api.errors import build_parameter_error, reject_unknown_parameters
from tests.fakes.graph_api.insights import read_insights
from tests.fakes.graph_api.records import AdAccount, AdObject, AdSet, Business, Campaign, Node
from tests.fakes.graph_api.serialization import build_page, format_time, select_fields, serialize_node
from tests.fakes.graph_api.state import GraphState

WEEK_SECONDS = 7 * 24 * 3600
LIST_PARAMETERS = ("fields", "limit", "after", "summary")
FILTERS_BY_EDGE = {
    "activities": ("since", "until"),
    "adimages": ("hashes",),
    "campaigns": ("effective_status", "summary"),
    "adsets": ("effective_status", "summary", "updated_since"),
    "ads": ("effective_status", "summary", "updated_since"),
}


def read_node(state: GraphState, node: Node, edge: str, parameters: Mapping[str, str]) -> dict[str, Any]:
    if edge != "insights":
        reject_unknown_parameters(
            parameters, (*LIST_PARAMETERS, *FILTERS_BY_EDGE.get(edge, ())) if edge else ["fields"]
        )
    match node, edge:
        case _, "":
            return select_fields(serialize_node(node), parameters)
        case Business(), "owned_ad_accounts" | "client_ad_accounts":
            return build_page(state, getattr(node, edge), parameters, serialize_node)
        case AdAccount(), "promote_pages" | "instagram_accounts" | "connected_instagram_accounts" | "adspixels":
            return build_page(state, getattr(node, edge), parameters, dict)
        case AdAccount(creatives=creatives), "adcreatives":
            rows = [{"id": creative_id, **creative} for creative_id, creative in creatives.items()]
            return build_page(state, rows, parameters, dict)
        case AdAccount(images=images), "adimages":
            rows = [{"hash": image_hash} for image_hash in json.loads(parameters["hashes"]) if image_hash in images]
            return build_page(state, rows, parameters, dict)
        case AdAccount() as account, "activities":
            return read_activities(state, account, parameters)
        case (AdAccount() | Campaign()) as parent, "insights":
            return read_insights(state, parent, parameters)
    objects = filter_by_status(list_children(node, edge), parameters)
    if "updated_since" in parameters:
        objects = [item for item in objects if item.updated_time.timestamp() >= int(parameters["updated_since"])]
    page = build_page(state, objects, parameters, serialize_node)
    return page | {"summary": {"total_count": len(objects)}} if parameters.get("summary") == "total_count" else page


def read_user_pages(state: GraphState, parameters: Mapping[str, str]) -> dict[str, Any]:
    reject_unknown_parameters(parameters, LIST_PARAMETERS)
    return build_page(state, state.user_pages, parameters, dict)


def list_children(node: Node, edge: str) -> Sequence[AdObject]:
    match node, edge:
        case AdAccount(campaigns=campaigns), "campaigns":
            return campaigns
        case AdAccount(campaigns=campaigns), "adsets" | "ads":
            return [child for campaign in campaigns for child in list_children(campaign, edge)]
        case Campaign(ad_sets=ad_sets), "adsets":
            return ad_sets
        case Campaign(ad_sets=ad_sets), "ads":
            return [ad for ad_set in ad_sets for ad in ad_set.ads]
        case AdSet(ads=ads), "ads":
            return ads
    raise build_parameter_error(f"Tried accessing nonexisting field ({edge})")


def filter_by_status(objects: Sequence[AdObject], parameters: Mapping[str, str]) -> list[AdObject]:
    if "effective_status" not in parameters:
        return [item for item in objects if item.effective_status not in ("ARCHIVED", "DELETED")]
    statuses = json.loads(parameters["effective_status"])
    if "DELETED" in statuses:
        raise build_parameter_error("Requesting for deleted objects is not supported in this endpoint")
    return [item for item in objects if item.effective_status in statuses]


def read_activities(state: GraphState, account: AdAccount, parameters: Mapping[str, str]) -> dict[str, Any]:
    until = float(parameters.get("until", state.clock().timestamp()))
    since = float(parameters.get("since", until - WEEK_SECONDS))
    activities = [
        {**activity, "event_time": format_time(activity["event_time"], account)}
        for activity in reversed(account.activities)
        if since <= activity["event_time"].timestamp() <= until
    ]
    return build_page(state, activities, parameters, dict)
