from unittest.mock import Mock

import pytest
from werkzeug.security import check_password_hash

from countersign.auth.passwords import hash_password
from tests.support.api_client import ApiClient
from tests.support.factories import update_row
from tests.support.sign_up import EMAIL, get_error, get_last_code, post_login, post_sign_up, post_verify


@pytest.mark.parametrize("typed_email", [EMAIL, "  DANA@Example.com ", "dana\uff20example.com"])
def test_login_returns_a_token_of_the_user(app, anonymous_client, user, typed_email):
    session = post_login(anonymous_client, typed_email).json

    assert ApiClient(app, session["accessToken"]).get("/me").json["id"] == session["user"]["id"] == str(user.id)


def test_password_matches_in_another_unicode_form(anonymous_client, user):
    update_row(user, password_hash=hash_password("caf\u00e9 au lait"))

    assert post_login(anonymous_client, password="cafe\u0301 au lait").status_code == 200


def test_unknown_email_gets_the_same_response_as_an_incorrect_password(anonymous_client, user):
    incorrect_password = post_login(anonymous_client, password="incorrect")
    unknown_email = post_login(anonymous_client, "unknown@example.com")

    assert get_error(incorrect_password) == (401, "invalid_credentials")
    assert unknown_email.status_code == 401
    assert unknown_email.json == incorrect_password.json


def test_unknown_email_costs_one_hash_with_the_parameters_of_a_password(anonymous_client, monkeypatch):
    check_spy = Mock(wraps=check_password_hash)
    monkeypatch.setattr("countersign.auth.passwords.check_password_hash", check_spy)

    post_login(anonymous_client, "unknown@example.com")

    assert [call.args[0].split("$")[0] for call in check_spy.call_args_list] == [hash_password("any").split("$")[0]]


def test_login_before_confirmation_names_the_pending_sign_up(anonymous_client, sign_up_id, clock):
    clock.advance(seconds=20)

    response = post_login(anonymous_client)

    assert get_error(response) == (403, "email_not_verified")
    assert response.json["details"] == {"signUpId": sign_up_id, "email": EMAIL, "resendInSeconds": 40}


def test_login_before_confirmation_keeps_the_code_valid(anonymous_client, sign_up_id, mailer):
    code = get_last_code(mailer)

    post_login(anonymous_client)

    assert post_verify(anonymous_client, sign_up_id, code).status_code == 200


def test_incorrect_password_does_not_reveal_a_pending_sign_up(anonymous_client, sign_up_id):
    response = post_login(anonymous_client, password="incorrect")

    assert get_error(response) == (401, "invalid_credentials")
    assert response.json["details"] == {}


def test_password_of_a_pending_sign_up_does_not_sign_in_to_an_existing_user(anonymous_client, sign_up_id, user):
    update_row(user, password_hash=hash_password("the password of the user"))

    assert get_error(post_login(anonymous_client)) == (401, "invalid_credentials")


def test_login_during_a_mail_outage_does_not_ask_for_an_unsent_code(anonymous_client, mailer):
    mailer.error = TimeoutError()
    post_sign_up(anonymous_client)

    assert get_error(post_login(anonymous_client)) == (503, "mail_unavailable")


def test_login_after_a_mail_outage_sends_the_code_of_the_sign_up(anonymous_client, mailer):
    mailer.error = TimeoutError()
    post_sign_up(anonymous_client)
    mailer.error = None

    sign_up_id = post_login(anonymous_client).json["details"]["signUpId"]

    assert post_verify(anonymous_client, sign_up_id, get_last_code(mailer)).status_code == 200
