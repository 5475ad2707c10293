from dataclasses import replace

import pytest

from tests.fakes.assistant_model import build_call
from tests.support.assistant_requests import ask_question, grant_consent, list_messages, post_question
from tests.support.proposal_requests import get_refusal


@pytest.fixture
def remove_model(app, adapters, monkeypatch):
    runtime = replace(app.extensions["countersign"], adapters=replace(adapters, assistant_model=None))
    monkeypatch.setitem(app.extensions, "countersign", runtime)


@pytest.mark.usefixtures("remove_model")
def test_server_without_a_model_names_no_provider(member):
    assert member.client.get("/assistant").json == {"providerName": None, "hasConsent": False}


@pytest.mark.usefixtures("remove_model")
def test_server_without_a_model_refuses_a_question(member):
    assert get_refusal(post_question(member)) == (409, "assistant_not_configured")


def test_question_without_consent_is_refused_without_side_effects(member, owner, model):
    grant_consent(owner)

    assert get_refusal(post_question(member)) == (409, "assistant_consent_required")
    assert model.requests == []
    assert list_messages(member)["items"] == []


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

    assert reply["state"] == "cancelled"
    assert len(model.requests) == 1


def test_revoked_consent_refuses_the_next_question(member, model):
    grant_consent(member)

    member.client.delete("/assistant/consent")

    assert get_refusal(post_question(member)) == (409, "assistant_consent_required")
