from uuid import uuid4

import pytest

from countersign.core.assistant_model import ModelError, ModelErrorKind, UserTurn
from countersign.core.database import db
from countersign.organizations.models import Membership
from tests.fakes.assistant_model import build_call
from tests.support.assistant_requests import (
    ask_question,
    create_budget_draft,
    grant_consent,
    list_messages,
    post_draft,
    post_question,
)
from tests.support.factories import update_row


@pytest.fixture
def account_ids(campaign):
    return [campaign.ad_account_id, uuid4()]


def list_texts(member):
    return [message["text"] for message in list_messages(member)["items"]]


def test_model_receives_no_message_from_before_the_loss_of_an_account(member, model, account_ids):
    ask_question(member, "First")
    update_row(member.membership, account_ids=account_ids[:1])

    ask_question(member, "Second")

    assert list(model.requests[-1].turns) == [UserTurn("Second")]


def test_chat_omits_the_messages_from_before_the_loss_of_an_account(member, model, account_ids):
    update_row(member.membership, account_ids=account_ids)
    ask_question(member, "First")
    update_row(member.membership, account_ids=account_ids[:1])

    ask_question(member, "Second")

    assert list_texts(member) == ["Done.", "Second"]


def test_chat_keeps_its_messages_when_an_account_is_added(member, model, account_ids):
    update_row(member.membership, account_ids=account_ids[:1])
    ask_question(member, "First")

    update_row(member.membership, account_ids=account_ids)

    assert list_texts(member) == ["Done.", "First"]


def test_omitted_reply_cannot_be_retried(member, model, account_ids):
    model.script([ModelError(ModelErrorKind.BUSY, "status_code=429")])
    reply = ask_question(member)
    update_row(member.membership, account_ids=account_ids[:1])

    response = member.client.post(f"/assistant/messages/{reply['id']}/retry")

    assert response.status_code == 409
    assert len(model.requests) == 1


def test_draft_of_an_omitted_reply_is_not_found(member, campaign, account_ids):
    draft = create_budget_draft(member, campaign)

    update_row(member.membership, account_ids=account_ids[:1])

    assert post_draft(member, draft).status_code == 404


def test_access_that_ends_during_a_reply_ends_the_reply(member, model, campaign):
    def remove_access():
        with db.engine.begin() as connection:
            connection.execute(Membership.__table__.update().values(account_ids=[]))

    call = build_call("compare_campaigns", campaign_ids=[campaign.id])
    model.script([call], [remove_access, call])
    grant_consent(member)

    post_question(member)

    assert len(model.requests) == 2
    assert list_texts(member) == []


def test_access_that_grows_during_a_reply_is_named_as_the_failure(member, model, account_ids):
    def add_account():
        with db.engine.begin() as connection:
            connection.execute(Membership.__table__.update().values(account_ids=account_ids))

    update_row(member.membership, account_ids=account_ids[:1])
    model.script([add_account, build_call("find_accounts")])

    assert ask_question(member)["failure"] == "access_changed"


def test_chat_reports_its_omitted_messages(member, account_ids):
    ask_question(member)

    update_row(member.membership, account_ids=account_ids)

    assert list_messages(member)["hasHiddenMessages"] is True


def test_chat_with_unchanged_access_reports_no_omitted_messages(member, account_ids):
    update_row(member.membership, account_ids=account_ids)

    ask_question(member)

    assert list_messages(member)["hasHiddenMessages"] is False
