"""Whole replies through the production adapter, over HTTP."""

import json
from functools import partial

import pytest
from sqlalchemy import true

from countersign.assistant.models import MessageState
from countersign.assistant.reply_states import end_replies
from countersign.core.database import db
from tests.fakes.chat_provider import (
    KEEP_ALIVE_COMMENT,
    build_call_events,
    build_signed_call,
    refuse_images,
    refuse_tools_with_reasoning,
    refuse_unsigned_calls,
)
from tests.support.assistant_requests import ask_question
from tests.support.image_requests import upload_image

pytestmark = pytest.mark.usefixtures("configure_hosted_model")

DISCONNECT_TIMEOUT_SECONDS = 10


@pytest.fixture(
    params=[(200, KEEP_ALIVE_COMMENT), (200, ""), (None, "")], ids=["keep-alive comments", "silence", "no headers"]
)
def stalled_stub(request, stub):
    stub.status, stub.stall_text = request.param
    stub.events = []
    return stub


def test_thought_signature_is_sent_back(stub, member):
    stub.find_error, stub.turns = refuse_unsigned_calls, [build_call_events(build_signed_call("find_accounts"))]

    assert ask_question(member)["text"] == "Hi"


def test_extra_body_is_sent(stub, configure_hosted_model, member, monkeypatch):
    stub.find_error = refuse_tools_with_reasoning
    monkeypatch.setenv("ASSISTANT_EXTRA_BODY", '{"reasoning_effort": "none"}')
    configure_hosted_model()

    assert ask_question(member)["text"] == "Hi"


def test_refusal_is_logged_with_its_identifiers(stub, member, caplog):
    stub.find_error = refuse_tools_with_reasoning

    ask_question(member)

    assert "status_code=400, code='invalid_request_error', parameter='reasoning_effort'" in caplog.text


def test_cancellation_closes_the_connection(app, stalled_stub, member, clock):
    def cancel_reply():
        with app.app_context():
            end_replies(true(), MessageState.CANCELLED)
            db.session.commit()
        clock.advance(seconds=1)

    stalled_stub.on_stall = cancel_reply

    assert ask_question(member)["state"] == "cancelled"
    assert stalled_stub.disconnected.wait(DISCONNECT_TIMEOUT_SECONDS)


def test_deadline_closes_the_connection(stalled_stub, member, clock):
    stalled_stub.on_stall = partial(clock.advance, minutes=3)

    assert ask_question(member)["failure"] == "timed_out"
    assert stalled_stub.disconnected.wait(DISCONNECT_TIMEOUT_SECONDS)


@pytest.mark.parametrize("error_status", [400, 500])
def test_text_question_is_answered_after_a_refused_photo(stub, member, error_status):
    stub.find_error, stub.error_status = refuse_images, error_status
    ask_question(member, imageId=upload_image(member))

    assert ask_question(member)["text"] == "Hi"


def test_model_is_told_that_it_cannot_see_a_refused_photo(stub, member):
    stub.find_error = refuse_images

    ask_question(member, imageId=upload_image(member))

    _, _, body = stub.requests[-1]
    assert "You cannot see this photo" in body["messages"][-1]["content"]


def test_refused_request_without_a_photo_is_not_repeated(stub, member):
    stub.find_error = refuse_tools_with_reasoning

    ask_question(member)

    assert len(stub.requests) == 1


def test_tool_definitions_fit_their_size_limit(stub, member):
    ask_question(member)

    [(_, _, body)] = stub.requests
    assert len(json.dumps(body["tools"], separators=(",", ":"))) <= 6500
