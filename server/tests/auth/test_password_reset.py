import re

import pytest

from tests.support.factories import PASSWORD, create_signed_in_client
from tests.support.sign_up import EMAIL, get_error, get_incorrect_code, get_last_code, post_login
from tests.support.sockets import connect_socket
from tests.support.user_requests import NEW_PASSWORD, post_password, post_reset, post_reset_confirm

UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture
def reset_id(anonymous_client, user):
    return post_reset(anonymous_client).json["resetId"]


def test_reset_replaces_the_password(anonymous_client, mailer, reset_id):
    post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer))

    assert post_login(anonymous_client, password=PASSWORD).status_code == 401
    assert post_login(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_reset_signs_the_requesting_device_in(anonymous_client, mailer, reset_id):
    token = post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer)).json["accessToken"]

    assert anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json["email"] == EMAIL


def test_reset_signs_out_other_devices(anonymous_client, mailer, user, reset_id):
    other_client = create_signed_in_client(user)

    post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer))

    assert other_client.get("/me").status_code == 401


def test_reset_closes_the_sockets_of_other_devices(anonymous_client, mailer, user, reset_id):
    socket = connect_socket(create_signed_in_client(user))

    post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer))

    assert socket.is_connected() is False


def test_email_is_normalized(anonymous_client, mailer, user):
    reset_id = post_reset(anonymous_client, " Dana@Example.COM ").json["resetId"]

    assert post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer)).status_code == 200


def test_unknown_email_gets_the_same_response(anonymous_client, user):
    responses = [post_reset(anonymous_client, email) for email in (EMAIL, UNKNOWN_EMAIL)]

    known, unknown = [
        (response.status_code, response.json.keys(), response.json["resendInSeconds"]) for response in responses
    ]
    assert known == unknown


def test_unknown_email_gets_a_mail_without_a_code(anonymous_client, mailer):
    post_reset(anonymous_client, UNKNOWN_EMAIL)

    [message] = mailer.messages
    assert "has no account" in message.body
    assert re.search(r"\d{6}", message.subject + message.body) is None


def test_unknown_email_counts_incorrect_codes_like_a_known_one(anonymous_client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 111111)
    reset_id = post_reset(anonymous_client, UNKNOWN_EMAIL).json["resetId"]

    response = post_reset_confirm(anonymous_client, reset_id, "222222")

    assert get_error(response) == (422, "code_incorrect")
    assert response.json["details"] == {"attemptsLeft": 4}


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_mail_outage_is_reported_for_any_email(anonymous_client, mailer, user, email):
    mailer.error = ConnectionRefusedError()

    assert get_error(post_reset(anonymous_client, email)) == (503, "mail_unavailable")


def test_incorrect_code_keeps_the_password(anonymous_client, mailer, reset_id):
    response = post_reset_confirm(anonymous_client, reset_id, get_incorrect_code(mailer))

    assert get_error(response) == (422, "code_incorrect")
    assert post_login(anonymous_client).status_code == 200


def test_code_works_once(anonymous_client, mailer, reset_id):
    post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer))

    response = post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer))

    assert get_error(response) == (404, "code_request_not_found")


def test_short_password_does_not_use_up_the_code(anonymous_client, mailer, reset_id):
    code = get_last_code(mailer)

    assert get_error(post_reset_confirm(anonymous_client, reset_id, code, "short")) == (422, "validation_failed")
    assert post_reset_confirm(anonymous_client, reset_id, code).status_code == 200


def test_sign_up_code_cannot_reset_a_password(anonymous_client, mailer, sign_up_id, user):
    response = post_reset_confirm(anonymous_client, sign_up_id, get_last_code(mailer))

    assert get_error(response) == (404, "code_request_not_found")


def test_resent_code_completes_the_reset(anonymous_client, mailer, clock, reset_id):
    clock.advance(minutes=11)

    anonymous_client.post("/auth/password-reset/resend", json={"resetId": reset_id})

    assert post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer)).status_code == 200


def test_password_change_cancels_a_pending_reset(anonymous_client, mailer, user, reset_id):
    post_password(create_signed_in_client(user))

    response = post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer))

    assert get_error(response) == (404, "code_request_not_found")


def test_seventh_mail_in_an_hour_is_rate_limited(anonymous_client, user):
    statuses = [post_reset(anonymous_client).status_code for _ in range(7)]

    assert statuses == [201] * 6 + [429]
