"""API calls of the assistant's chat. Celery runs eagerly, so a reply has ended when its request returns."""

from uuid import uuid4

from countersign.core.runtime import get_adapters
from tests.fakes.assistant_model import build_call


def grant_consent(member):
    provider_name = get_adapters().assistant_model.provider_name
    response = member.client.put("/assistant/consent", json={"providerName": provider_name})
    assert response.status_code == 200, response.json


def build_question(member, text="How are we doing?", **overrides):
    return {"id": str(uuid4()), "orgId": str(member.membership.org_id), "text": text} | overrides


def post_question(member, text="How are we doing?", **overrides):
    return member.client.post("/assistant/messages", json=build_question(member, text, **overrides))


def ask_question(member, text="How are we doing?", **overrides):
    """Give consent, ask, and return the reply."""
    grant_consent(member)
    response = post_question(member, text, **overrides)
    assert response.status_code == 202, response.json
    return response.json["items"][0]


def ask_with_calls(member, *calls):
    """Return the reply of a model that makes calls in its first turn."""
    get_adapters().assistant_model.script(calls)
    return ask_question(member)


def list_messages(member, **query):
    return member.client.get("/assistant/messages", query_string={"orgId": member.membership.org_id, **query}).json


def build_budget_call(campaign, daily_budget=70, **overrides):
    arguments = {"campaign_id": campaign.id, "daily_budget": daily_budget, "reason": "Strong week"}
    return build_call("draft_budget_change", **arguments | overrides)


def create_budget_draft(member, campaign):
    [draft] = ask_with_calls(member, build_budget_call(campaign))["drafts"]
    return draft


def post_draft(member, draft):
    return member.client.post(f"/assistant/drafts/{draft['id']}/send")


def build_plan_call(graph, account, image_id):
    ad = {
        "image_id": image_id,
        "text": "Warm",
        "headline": "New",
        "link": "https://example.com",
        "call_to_action": "SHOP_NOW",
    }
    return build_call(
        "draft_campaign_plan",
        account_id=account.id,
        reason="New season",
        name="Winter launch",
        objective="OUTCOME_TRAFFIC",
        special_ad_categories=[],
        daily_budget=40,
        countries=["US"],
        page_id=graph.add_page(account.external_id, "Brand page"),
        ads=[ad],
    )
