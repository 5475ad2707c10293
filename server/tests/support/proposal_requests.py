"""Request bodies and API calls that take a proposal through the pipeline."""

from uuid import uuid4


def build_proposal_body(campaign, proposal_type, before, after, ad_set=None, **overrides):
    body = {
        "id": str(uuid4()),
        "type": proposal_type,
        "campaignId": str(campaign.id),
        "adSetId": str(ad_set.id) if ad_set else None,
        "before": before,
        "after": after,
        "reason": "Results changed",
    }
    return body | overrides


def build_pause_body(campaign, **overrides):
    return build_proposal_body(campaign, "pause", {"status": "ACTIVE"}, {"status": "PAUSED"}, **overrides)


def build_resume_body(campaign, **overrides):
    return build_proposal_body(campaign, "resume", {"status": "PAUSED"}, {"status": "ACTIVE"}, **overrides)


def build_budget_body(campaign, budget_minor=7000, ad_set=None, **overrides):
    before = {"dailyBudgetMinor": (ad_set or campaign).daily_budget_minor}
    after = {"dailyBudgetMinor": budget_minor}
    return build_proposal_body(campaign, "set_daily_budget", before, after, ad_set, **overrides)


def submit_proposal(proposer, body):
    """Create the proposal and return its id."""
    response = proposer.client.post("/proposals", json=body)
    assert response.status_code == 201, response.json
    return response.json["id"]


def submit_approved_proposal(proposer, approver, body):
    proposal_id = submit_proposal(proposer, body)
    response = post_action(approver, proposal_id, "approve")
    assert response.status_code == 200, response.json
    return proposal_id


def post_action(actor, proposal_id, action):
    body = {"note": "Not this week"} if action == "reject" else None
    return actor.client.post(f"/proposals/{proposal_id}/{action}", json=body)


def fetch_proposal(viewer, proposal_id):
    return viewer.client.get(f"/proposals/{proposal_id}").json


def set_write_stop(actor):
    return actor.client.post(f"/orgs/{actor.membership.org_id}/stop", json={"writeStopped": True})


def get_refusal(response):
    return response.status_code, response.json.get("code")
