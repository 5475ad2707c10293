from countersign.core.assistant_model import ModelError, ModelErrorKind
from countersign.core.runtime import get_adapters
from tests.access.route_case import APPLIER_ROLES, Ownership, RouteCase, build_org_query
from tests.support.assistant_requests import (
    ask_question,
    build_question,
    create_budget_draft,
    grant_consent,
    post_draft,
)
from tests.support.proposal_requests import build_budget_body, post_action


def build_consent_request(_tenant, _member):
    return {"json": {"providerName": get_adapters().assistant_model.provider_name}}


def build_chat_request(tenant, member):
    create_budget_draft(member, tenant.campaign)
    return build_org_query(tenant, member)


def build_question_request(_tenant, member):
    grant_consent(member)
    return {"json": build_question(member)}


def build_failed_reply_request(_tenant, member):
    get_adapters().assistant_model.script([ModelError(ModelErrorKind.BUSY, "status_code=429")])
    return {"message_id": ask_question(member)["id"]}


def build_retry_request(tenant, member):
    return build_failed_reply_request(tenant, member) | {"json": {"locale": "de"}}


def build_draft_request(tenant, member):
    return {"draft_id": create_budget_draft(member, tenant.campaign)["id"]}


def build_send_request(tenant, member):
    return build_draft_request(tenant, member) | {"json": {"shownBudgetMinor": tenant.campaign.daily_budget_minor}}


def build_edited_draft_request(tenant, member):
    return build_draft_request(tenant, member) | {"json": build_budget_body(tenant.campaign)}


def build_assistant_apply_request(tenant, _member):
    proposal_id = post_draft(tenant.author, create_budget_draft(tenant.author, tenant.campaign)).json["id"]
    post_action(tenant.author, proposal_id, "approve")
    return {"proposal_id": proposal_id}


CASES = [
    RouteCase("GET /assistant", Ownership.USER),
    RouteCase("PUT /assistant/consent", Ownership.USER, build_consent_request),
    RouteCase("DELETE /assistant/consent", Ownership.USER),
    RouteCase("GET /assistant/messages", Ownership.ORGANIZATION, build_chat_request),
    RouteCase("POST /assistant/messages", Ownership.ORGANIZATION, build_question_request),
    RouteCase("DELETE /assistant/messages", Ownership.ORGANIZATION, build_chat_request),
    RouteCase("POST /assistant/messages/{message_id}/cancel", Ownership.ORGANIZATION, build_failed_reply_request),
    RouteCase("POST /assistant/messages/{message_id}/retry", Ownership.ORGANIZATION, build_retry_request),
    RouteCase("GET /assistant/drafts/{draft_id}", Ownership.ACCOUNT, build_draft_request),
    RouteCase("POST /assistant/drafts/{draft_id}/send", Ownership.ACCOUNT, build_send_request),
    RouteCase("POST /assistant/drafts/{draft_id}/send-edited", Ownership.ACCOUNT, build_edited_draft_request),
    RouteCase(
        "POST /proposals/{proposal_id}/allow-assistant-apply",
        Ownership.ACCOUNT,
        build_assistant_apply_request,
        APPLIER_ROLES,
    ),
]
