from functools import partial
from uuid import uuid4

import pytest

from countersign.assistant.prompt import MAX_HISTORY_LENGTH
from countersign.assistant.tasks import recover_replies, write_reply
from countersign.core.assistant_model import ModelError, ModelErrorKind, ModelTurn, UserTurn
from tests.fakes.assistant_model import build_call
from tests.support.assistant_requests import (
    ask_question,
    build_budget_call,
    grant_consent,
    list_messages,
    post_question,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import update_row
from tests.support.image_requests import upload_image
from tests.support.proposal_requests import get_refusal
from tests.support.sockets import connect_socket, receive_events


def get_latest_reply(member):
    return list_messages(member)["items"][0]


def post_reply_action(member, action, reply=None):
    return member.client.post(f"/assistant/messages/{(reply or get_latest_reply(member))['id']}/{action}")


def test_reply_streams_to_the_asking_user(member, model, clock):
    socket = connect_socket(member.client)
    advance_clock = partial(clock.advance, seconds=1)
    model.script([build_call("get_summary")], [advance_clock, "Spend ", advance_clock, "is flat."])

    reply = ask_question(member)

    progress = [(event["text"], event["activity"]) for event in receive_events(socket, "assistant.progress")]
    assert progress[-3:] == [("", "performance"), ("Spend ", None), ("Spend is flat.", None)]
    assert reply["state"] == "complete"
    assert reply["text"] == "Spend is flat."


def test_reply_sends_no_event_to_a_colleague(member, owner, model, clock):
    other_socket = connect_socket(owner.client)
    model.script([build_call("get_summary")], [partial(clock.advance, seconds=1), "Spend is flat."])

    ask_question(member)

    assert other_socket.get_received() == []


@pytest.mark.parametrize(("overrides", "language"), [({}, "German"), ({"locale": "ja"}, "Japanese")])
def test_model_is_told_the_language(member, model, overrides, language):
    update_row(member.user, locale="de")

    ask_question(member, **overrides)

    assert f"Reply in {language}." in model.requests[0].instructions


def test_model_receives_the_earlier_messages_of_this_chat_only(member, owner, model):
    ask_question(owner, "Private")
    ask_question(member, "First")

    ask_question(member, "Second")

    assert list(model.requests[-1].turns) == [UserTurn("First"), ModelTurn("Done."), UserTurn("Second")]


def test_history_is_bounded(member, model):
    for index in range(6):
        ask_question(member, str(index) * 8000)

    turns = model.requests[-1].turns
    assert sum(len(turn.text) for turn in turns) <= MAX_HISTORY_LENGTH
    assert turns[0].text[0] == "3"
    assert turns[-1].text[0] == "5"


def test_attached_photo_reaches_the_model_with_its_id(member, model):
    image_id = upload_image(member)

    ask_question(member, "", imageId=image_id)

    [turn] = model.requests[0].turns
    assert image_id in turn.text
    assert turn.jpeg_image.startswith(b"\xff\xd8")


def test_photo_of_another_user_cannot_be_attached(member, owner):
    grant_consent(member)

    assert post_question(member, imageId=upload_image(owner)).status_code == 404


@pytest.mark.parametrize("text", ["  ", "x" * 8001, "a\0b"], ids=["blank", "too long", "NUL"])
def test_invalid_text_is_refused(member, text):
    grant_consent(member)

    assert get_refusal(post_question(member, text)) == (422, "validation_failed")


def test_repeated_request_asks_once(member, model):
    grant_consent(member)
    request = partial(post_question, member, id=str(uuid4()))

    responses = run_concurrently(request, request)

    assert [response.status_code for response in responses] == [202, 202]
    assert len(list_messages(member)["items"]) == 2
    assert len(model.requests) == 1


def test_second_question_is_refused_while_a_reply_is_unfinished(member, queued_tasks):
    ask_question(member)

    assert get_refusal(post_question(member)) == (409, "assistant_reply_in_progress")


def test_questions_are_rate_limited_per_user(member, owner):
    for _ in range(10):
        ask_question(member)

    assert get_refusal(post_question(member)) == (429, "rate_limited")
    assert ask_question(owner)["state"] == "complete"


def test_history_is_paginated_latest_first(member):
    ask_question(member, "First")
    ask_question(member, "Second")

    first_page = list_messages(member, limit=3)
    second_page = list_messages(member, limit=3, cursor=first_page["nextCursor"])

    texts = [message["text"] for message in first_page["items"] + second_page["items"]]
    assert texts == ["Done.", "Second", "Done.", "First"]


def test_clearing_deletes_only_the_own_chat(member, owner):
    ask_question(member)
    ask_question(owner)

    member.client.delete("/assistant/messages", query_string={"orgId": member.membership.org_id})

    assert len(list_messages(member)["items"]) == 0
    assert len(list_messages(owner)["items"]) == 2


def test_clearing_deletes_the_attached_photos(member):
    image_id = upload_image(member)
    ask_question(member, imageId=image_id)

    member.client.delete("/assistant/messages", query_string={"orgId": member.membership.org_id})

    assert member.client.get(f"/images/{image_id}").status_code == 404


def test_cancelling_discards_the_pending_output_of_the_reply(member, model, campaign):
    model.script([build_budget_call(campaign)], [partial(post_reply_action, member, "cancel"), "Late text"])

    reply = ask_question(member)

    assert reply["state"] == "cancelled"
    assert reply["text"] == ""
    assert reply["drafts"] == []


def test_colleague_cannot_cancel_a_reply(member, owner, queued_tasks):
    assert post_reply_action(owner, "cancel", ask_question(member)).status_code == 404


@pytest.mark.parametrize("kind", ModelErrorKind)
def test_model_error_fails_the_reply_with_its_cause(member, model, kind):
    model.script(["Partial", ModelError(kind, "scripted")])

    reply = ask_question(member)

    assert reply["state"] == "failed"
    assert reply["failure"] == kind
    assert reply["text"] == "Partial"


def test_retry_replaces_the_failed_reply(member, model):
    model.script(["Partial", ModelError(ModelErrorKind.BUSY, "scripted")])
    ask_question(member)

    reply, _question = post_reply_action(member, "retry").json["items"]

    assert reply["state"] == "complete"
    assert reply["failure"] is None
    assert reply["text"] == "Done."


def test_retry_uses_the_language_of_its_request(member, model):
    model.script([ModelError(ModelErrorKind.BUSY, "scripted")])
    reply = ask_question(member, locale="fr")

    member.client.post(f"/assistant/messages/{reply['id']}/retry", json={"locale": "de"})

    assert "Reply in German." in model.requests[-1].instructions


def test_complete_reply_cannot_be_retried(member):
    ask_question(member)

    assert get_refusal(post_reply_action(member, "retry")) == (409, "assistant_reply_not_retryable")


def test_lost_task_ends_as_failed_without_a_worker(member, clock, queued_tasks):
    ask_question(member)

    clock.advance(minutes=2)

    reply = get_latest_reply(member)
    assert reply["state"] == "failed"
    assert reply["failure"] == "interrupted"


@pytest.fixture
def interrupted_reply(member, model, queued_tasks):
    """A reply whose worker was killed while the model was streaming."""
    model.script(["Partial", SystemExit()])
    reply = ask_question(member)
    with pytest.raises(SystemExit):
        write_reply(*queued_tasks[0])
    return reply


def test_reply_of_a_killed_worker_is_announced_as_failed(member, clock, interrupted_reply):
    socket = connect_socket(member.client)
    clock.advance(minutes=2)

    recover_replies()

    assert [event["subjectId"] for event in receive_events(socket, "assistant.changed")] == [interrupted_reply["id"]]
    assert get_latest_reply(member)["failure"] == "interrupted"


def test_reply_of_a_killed_worker_is_not_requested_again(model, clock, queued_tasks, interrupted_reply):
    write_reply(*queued_tasks[0])
    clock.advance(minutes=2)
    recover_replies()

    assert len(model.requests) == 1


def test_task_of_an_earlier_attempt_does_nothing(member, model, queued_tasks):
    ask_question(member)
    post_reply_action(member, "cancel")
    post_reply_action(member, "retry")

    write_reply(*queued_tasks[0])

    assert get_latest_reply(member)["state"] == "queued"
    assert model.requests == []
