from functools import partial

import pytest
from sqlalchemy import func, select

from countersign.auth.models import SignUp, User
from countersign.auth.tasks import prune_email_codes
from countersign.core.database import db
from tests.support.api_client import ApiClient
from tests.support.audit import list_event_kinds
from tests.support.concurrency import run_concurrently
from tests.support.factories import PASSWORD
from tests.support.sign_up import EMAIL, get_error, get_last_code, post_login, post_sign_up, post_verify


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_sign_up_mails_a_code(anonymous_client, mailer):
    response = post_sign_up(anonymous_client)

    assert response.status_code == 201
    assert response.json["email"] == EMAIL
    assert response.json["resendInSeconds"] == 60
    assert [message.recipients for message in mailer.messages] == [[EMAIL]]


def test_unconfirmed_sign_up_creates_no_user(sign_up_id):
    assert count_rows(User) == 0


def test_correct_code_creates_the_user(anonymous_client, mailer):
    sign_up_id = post_sign_up(anonymous_client, name=" Dana Cole ", locale="pt-BR").json["signUpId"]

    user = post_verify(anonymous_client, sign_up_id, get_last_code(mailer)).json["user"]

    assert user["name"] == "Dana Cole"
    assert user["email"] == EMAIL
    assert user["emailVerified"] is True
    assert user["locale"] == "pt-BR"


def test_correct_code_signs_the_user_in(app, anonymous_client, sign_up_id, mailer):
    session = post_verify(anonymous_client, sign_up_id, get_last_code(mailer)).json

    assert ApiClient(app, session["accessToken"]).get("/me").json == session["user"]


def test_sign_up_normalizes_the_email(anonymous_client):
    assert post_sign_up(anonymous_client, email="  Dana@Example.COM ").json["email"] == EMAIL


def test_sign_up_refuses_the_email_of_a_user(anonymous_client, user, mailer):
    response = post_sign_up(anonymous_client, email=EMAIL.upper())

    assert get_error(response) == (409, "email_already_used")
    assert mailer.messages == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "a\x00b"),
        ("email", "dana"),
        ("email", "josé@example.com"),
        ("email", "dana@straße.example"),
        ("email", "dana@example.com\r\nBcc: other@example.com"),
        ("email", f"{'a' * 250}@example.com"),
        ("password", "1234567"),
        ("password", "a" * 129),
        ("locale", "xx"),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous_client, field, value):
    response = post_sign_up(anonymous_client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["details"]["fields"]) == [field]


def test_second_sign_up_does_not_change_the_password_that_the_first_code_confirms(anonymous_client, sign_up_id, mailer):
    first_code = get_last_code(mailer)
    post_sign_up(anonymous_client, password="another password")

    post_verify(anonymous_client, sign_up_id, first_code)

    assert post_login(anonymous_client, password=PASSWORD).status_code == 200
    assert post_login(anonymous_client, password="another password").status_code == 401


def test_code_does_not_confirm_another_attempt(anonymous_client, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(codes))
    post_sign_up(anonymous_client)
    second_id = post_sign_up(anonymous_client, password="another password").json["signUpId"]

    assert get_error(post_verify(anonymous_client, second_id, "111111")) == (422, "code_incorrect")


def test_confirmation_deletes_the_other_attempts_of_the_email(anonymous_client, sign_up_id, mailer):
    first_code = get_last_code(mailer)
    post_sign_up(anonymous_client)

    post_verify(anonymous_client, sign_up_id, first_code)

    assert count_rows(SignUp) == 0


def test_concurrent_confirmations_of_two_attempts_create_one_user(anonymous_client, mailer):
    attempts = [(post_sign_up(anonymous_client).json["signUpId"], get_last_code(mailer)) for _ in range(2)]

    responses = run_concurrently(*(partial(post_verify, anonymous_client, *attempt) for attempt in attempts))

    assert sorted(response.status_code for response in responses) in ([200, 404], [200, 409])
    assert count_rows(User) == 1


def test_sign_up_is_audited(anonymous_client, sign_up_id, mailer):
    user_id = post_verify(anonymous_client, sign_up_id, get_last_code(mailer)).json["user"]["id"]

    assert list_event_kinds(sign_up_id) == ["email_code.requested", "email_code.sent"]
    assert list_event_kinds(user_id) == ["user.created"]


def test_periodic_task_deletes_only_attempts_older_than_a_day(anonymous_client, sign_up_id, clock):
    clock.advance(days=1)
    recent_id = post_sign_up(anonymous_client).json["signUpId"]

    prune_email_codes()

    assert [str(remaining_id) for remaining_id in db.session.scalars(select(SignUp.id))] == [recent_id]
