from unittest.mock import Mock

import pytest
from zxcvbn import zxcvbn

from countersign.auth.passwords import hash_password, require_uncommon_password
from tests.support.console import Browser, get_text
from tests.support.factories import update_row
from tests.support.sign_up import EMAIL, get_error, get_last_code, post_login, post_sign_up
from tests.support.user_requests import post_password, post_reset, post_reset_confirm

TOO_COMMON = (422, "password_too_common")
FULL_WIDTH_PASSWORD = "".join(chr(ord(letter) + 0xFEE0) for letter in "password")


@pytest.mark.parametrize(
    "password",
    [
        "password",
        "Password1!",
        "P@ssw0rd123",
        "1234567890",
        "1234567890!@#$%^&*()",
        "`1234567890-=",
        "qwertyuiop",
        "Countersign1",
        "a" * 128,
        FULL_WIDTH_PASSWORD,
    ],
)
def test_sign_up_refuses_a_common_password(anonymous_client, password):
    assert get_error(post_sign_up(anonymous_client, password=password)) == TOO_COMMON


def test_password_change_refuses_a_common_password(member):
    assert get_error(post_password(member.client, new_password="password")) == TOO_COMMON


def test_reset_keeps_its_code_after_refusing_a_common_password(anonymous_client, user, mailer):
    reset_id, code = post_reset(anonymous_client).json["resetId"], get_last_code(mailer)

    assert get_error(post_reset_confirm(anonymous_client, reset_id, code, "password")) == TOO_COMMON
    assert post_reset_confirm(anonymous_client, reset_id, code).status_code == 200


def test_console_explains_the_refusal(app):
    response = Browser().post("/console/sign-up", name="Dana Cole", email=EMAIL, password="password")

    assert "This password is too easy to guess" in get_text(response)


def test_existing_common_password_still_signs_in(anonymous_client, user):
    update_row(user, password_hash=hash_password("password"))

    assert post_login(anonymous_client, password="password").status_code == 200


def test_password_that_is_slow_to_score_is_scored_by_its_prefix(monkeypatch):
    monkeypatch.setattr("countersign.auth.passwords.zxcvbn", score_spy := Mock(wraps=zxcvbn))

    require_uncommon_password("4@8({[<3691!|7+0$5%2" * 6)

    assert score_spy.call_args.args[0] == "4@8({[<3691!"
