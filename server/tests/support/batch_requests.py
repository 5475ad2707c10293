from uuid import uuid4


def build_selection_body(org_id, action, proposal_ids):
    return {"orgId": str(org_id), "action": action, "proposalIds": proposal_ids}


def post_batch(actor, action, proposal_ids, batch_id=None, **fields):
    body = build_selection_body(actor.membership.org_id, action, proposal_ids)
    return actor.client.post("/batches", json=body | {"id": batch_id or str(uuid4())} | fields)


def fetch_results(actor, batch_id):
    """Return each item's refusal code, wait reason or status, by proposal id."""
    items = actor.client.get(f"/batches/{batch_id}").json["items"]
    return {item["proposal"]["id"]: item["refusalCode"] or item["waitReason"] or item["status"] for item in items}
