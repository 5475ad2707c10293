"""Applied changes, external edits, and what the API reports about them."""

from countersign.core.runtime import get_adapters
from tests.support.insights import fetch_json
from tests.support.proposal_requests import post_action, submit_proposal


def edit_externally(graph, item, **changes):
    """Edit a campaign or ad set as in Ads Manager, between two reads that are at least a second apart from it."""
    get_adapters().clock.advance(seconds=2)
    graph.edit_object(item.external_id, **changes)
    get_adapters().clock.advance(seconds=2)


def apply_change(owner, body):
    return approve_and_apply(owner, submit_proposal(owner, body))


def approve_and_apply(owner, proposal_id):
    """Wait for Meta's edit interval if the target was just edited."""
    post_action(owner, proposal_id, "approve")
    response = post_action(owner, proposal_id, "apply")
    if response.json.get("code") == "edit_too_soon":
        get_adapters().clock.advance(seconds=response.json["details"]["retryAfterSeconds"])
        response = post_action(owner, proposal_id, "apply")
    assert response.status_code == 200, response.json
    return response.json


def fetch_external_changes(member, state="all", **query):
    org_id = member.membership.org_id
    return fetch_json(member, "/external-changes", orgId=org_id, state=state, limit=200, **query)["items"]


def fetch_changed_values(member):
    return [(change["before"], change["after"]) for change in reversed(fetch_external_changes(member))]


def fetch_related_changes(member, proposal_id):
    return fetch_json(member, f"/proposals/{proposal_id}/related-changes")


def build_budget_values(before_minor, after_minor):
    return {"dailyBudgetMinor": before_minor}, {"dailyBudgetMinor": after_minor}
