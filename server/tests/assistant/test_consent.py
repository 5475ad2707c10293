from dataclasses import replace

from tests.fakes.assistant_model import build_call
from tests.support.assistant_requests import ask_question, grant_consent, list_messages, post_question
from tests.support.proposal_requests import get_refusal


def test_server_without_a_model_says_so(app, adapters, member, monkeypatch):
    runtime = replace(app.extensions["countersign"], adapters=replace(adapters, assistant_model=None))
    monkeypatch.setitem(app.extensions, "countersign", runtime)

    assert member.client.get("/assistant").json == {"providerName": None, "hasConsent": False}
    assert get_refusal(post_question(member)) == (409, "assistant_not_configured")


def test_nothing_is_sent_or_stored_without_consent(member, owner, model):
    grant_consent(owner)

    assert get_refusal(post_question(member)) == (409, "assistant_consent_required")
    assert (model.requests, list_messages(member)["items"]) == ([], [])


def test_consent_does_not_cover_another_provider(member, model):
    grant_consent(member)
    model.provider_name = "Other provider"

    assert member.client.get("/assistant").json == {"providerName": "Other provider", "hasConsent": False}
    assert get_refusal(post_question(member)) == (409, "assistant_consent_required")


def test_consent_must_name_the_configured_provider(member):
    response = member.client.put("/assistant/consent", json={"providerName": "Earlier provider"})

    assert get_refusal(response) == (409, "assistant_provider_changed")


def test_revoking_cancels_the_reply_before_a_tool_result_is_sent(member, model):
    model.script([build_call("find_accounts"), lambda: member.client.delete("/assistant/consent")])

    reply = ask_question(member)

    assert (reply["state"], len(model.requests)) == ("cancelled", 1)
    assert get_refusal(post_question(member)) == (409, "assistant_consent_required")
