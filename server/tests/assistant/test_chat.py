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


def test_reply_streams_to_the_asking_user_only(member, owner, model, clock):
    own_socket, other_socket = connect_socket(member.client), connect_socket(owner.client)
    pass_time = partial(clock.advance, seconds=1)
    model.script([build_call("get_summary")], [pass_time, "Spend ", pass_time, "is flat."])

    reply = ask_question(member)

    progress = [(event["text"], event["activity"]) for event in receive_events(own_socket, "assistant.progress")]
    assert progress[-3:] == [("", "performance"), ("Spend ", None), ("Spend is flat.", None)]
    assert (reply["state"], reply["text"]) == ("complete", "Spend is flat.")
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
    assert (turns[0].text[0], turns[-1].text[0]) == ("3", "5")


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
    assert (len(list_messages(member)["items"]), len(model.requests)) == (2, 1)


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

    assert (len(list_messages(member)["items"]), len(list_messages(owner)["items"])) == (0, 2)


def test_clearing_deletes_the_attached_photos(member):
    image_id = upload_image(member)
    ask_question(member, imageId=image_id)

    member.client.delete("/assistant/messages", query_string={"orgId": member.membership.org_id})

    assert member.client.get(f"/images/{image_id}").status_code == 404


def test_cancelled_reply_keeps_no_later_text_and_no_draft(member, model, campaign):
    model.script([build_budget_call(campaign)], [partial(post_reply_action, member, "cancel"), "Late text"])

    reply = ask_question(member)

    assert (reply["state"], reply["text"], reply["drafts"]) == ("cancelled", "", [])


def test_colleague_cannot_cancel_a_reply(member, owner, queued_tasks):
    assert post_reply_action(owner, "cancel", ask_question(member)).status_code == 404


@pytest.mark.parametrize("kind", ModelErrorKind)
def test_model_error_fails_the_reply_with_its_cause(member, model, kind):
    model.script(["Partial", ModelError(kind, "scripted")])

    reply = ask_question(member)

    assert (reply["state"], reply["failure"], reply["text"]) == ("failed", kind, "Partial")


def test_retry_replaces_the_failed_reply(member, model):
    model.script(["Partial", ModelError(ModelErrorKind.BUSY, "scripted")])
    ask_question(member)

    reply, _question = post_reply_action(member, "retry").json["items"]

    assert (reply["state"], reply["failure"], reply["text"]) == ("complete", None, "Done.")


def test_complete_reply_cannot_be_retried(member):
    ask_question(member)

    assert get_refusal(post_reply_action(member, "retry")) == (409, "assistant_reply_not_retryable")


def test_lost_task_ends_as_failed_without_a_worker(member, clock, queued_tasks):
    ask_question(member)

    clock.advance(minutes=2)

    reply = get_latest_reply(member)
    assert (reply["state"], reply["failure"]) == ("failed", "interrupted")


def test_killed_worker_is_announced_as_failed_and_not_asked_again(member, model, clock, queued_tasks):
    model.script(["Partial", SystemExit()])
    reply = ask_question(member)
    with pytest.raises(SystemExit):
        write_reply(*queued_tasks[0])
    socket = connect_socket(member.client)

    write_reply(*queued_tasks[0])
    clock.advance(minutes=2)
    recover_replies()

    assert [event["subjectId"] for event in receive_events(socket, "assistant.changed")] == [reply["id"]]
    assert (get_latest_reply(member)["failure"], len(model.requests)) == ("interrupted", 1)


def test_task_of_an_earlier_attempt_does_nothing(member, model, queued_tasks):
    ask_question(member)
    post_reply_action(member, "cancel")
    post_reply_action(member, "retry")

    write_reply(*queued_tasks[0])

    assert (get_latest_reply(member)["state"], model.requests) == ("queued", [])
