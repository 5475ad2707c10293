import json

import pytest

from countersign.core.assistant_model import ModelError, ModelErrorKind, ModelTurn
from tests.fakes.assistant_model import build_call
from tests.support.assistant_requests import (
    ask_question,
    ask_with_calls,
    build_budget_call,
    build_plan_call,
    create_budget_draft,
    post_draft,
)
from tests.support.image_requests import upload_image
from tests.support.proposal_requests import build_budget_body, get_refusal


@pytest.fixture
def draft(member, campaign):
    return create_budget_draft(member, campaign)


@pytest.fixture
def plan_draft(member, graph, account):
    [draft] = ask_with_calls(member, build_plan_call(graph, account, upload_image(member)))["drafts"]
    return draft


def fetch_draft(member, draft):
    return member.client.get(f"/assistant/drafts/{draft['id']}").json


def fetch_history_call(member, model):
    """Ask another question, and return the one tool call in its history."""
    ask_question(member, "Change it")
    [call] = [call for turn in model.requests[-1].turns if isinstance(turn, ModelTurn) for call in turn.tool_calls]
    return call


def test_model_receives_its_budget_draft_in_major_units(member, model, campaign, draft):
    arguments = json.loads(fetch_history_call(member, model).arguments)

    assert arguments == {"campaign_id": str(campaign.id), "daily_budget": 70, "reason": "Strong week"}


def test_provider_receives_an_earlier_draft_as_a_tool_exchange(member, draft, request, stub):
    request.getfixturevalue("configure_hosted_model")

    ask_question(member, "Make it less")

    _path, _headers, body = stub.requests[-1]
    roles = [message["role"] for message in body["messages"]]
    assert roles == ["system", "user", "assistant", "tool", "assistant", "user"]


def test_call_from_the_history_repeats_the_plan(member, model, plan_draft):
    [draft] = ask_with_calls(member, fetch_history_call(member, model))["drafts"]

    assert draft["plan"] == plan_draft["plan"]


def test_call_from_the_history_repeats_the_pause(member, model, campaign):
    ask_with_calls(member, build_call("draft_status_change", campaign_id=campaign.id, type="pause", reason="Season"))

    [draft] = ask_with_calls(member, fetch_history_call(member, model))["drafts"]

    assert draft["type"] == "pause"


def test_model_learns_that_a_draft_was_sent(member, model, draft):
    post_draft(member, draft)

    ask_question(member)

    assert model.list_tool_results()[0]["proposal_id"] == draft["id"]


def test_revised_draft_replaces_the_earlier(member, campaign, draft):
    ask_with_calls(member, build_budget_call(campaign, 60))

    assert fetch_draft(member, draft) == draft | {"isReplaced": True, "canSend": False}


def test_renamed_plan_replaces_the_draft_that_it_names(member, model, plan_draft):
    call = fetch_history_call(member, model)
    arguments = json.loads(call.arguments) | {"name": "Spring launch", "replaces": plan_draft["id"]}

    ask_with_calls(member, build_call(call.name, **arguments))

    assert fetch_draft(member, plan_draft)["isReplaced"] is True


def test_draft_of_another_change_replaces_nothing(member, campaign, plan_draft):
    create_budget_draft(member, campaign)

    assert fetch_draft(member, plan_draft)["isReplaced"] is False


def test_draft_of_a_colleague_replaces_nothing(member, owner, campaign, draft):
    create_budget_draft(owner, campaign)

    assert fetch_draft(member, draft)["isReplaced"] is False


def test_failed_revision_replaces_nothing(member, model, campaign, draft):
    model.script([build_budget_call(campaign, 60)], [ModelError(ModelErrorKind.BUSY, "scripted")])

    ask_question(member)

    assert fetch_draft(member, draft)["isReplaced"] is False


def test_sent_draft_is_not_replaced(member, campaign, draft):
    post_draft(member, draft)

    create_budget_draft(member, campaign)

    assert fetch_draft(member, draft)["isReplaced"] is False


def test_replaced_draft_cannot_be_sent(member, campaign, draft):
    create_budget_draft(member, campaign)

    assert get_refusal(post_draft(member, draft)) == (409, "draft_replaced")


def test_replaced_draft_cannot_be_sent_after_an_edit(member, campaign, draft):
    create_budget_draft(member, campaign)

    response = member.client.post(f"/assistant/drafts/{draft['id']}/send-edited", json=build_budget_body(campaign))

    assert get_refusal(response) == (409, "draft_replaced")
