from uuid import uuid4

import pytest

from tests.support.factories import PASSWORD_HASH
from tests.support.sign_up import (
    EMAIL,
    get_error,
    get_incorrect_code,
    get_last_code,
    post_login,
    post_resend,
    post_sign_up,
    post_verify,
)
from tests.support.user_requests import NEW_PASSWORD, post_reset, post_reset_confirm

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture(autouse=True)
def use_fake_time(clock, monkeypatch):
    monkeypatch.setattr("time.time", lambda: clock.now.timestamp())


@pytest.fixture(autouse=True)
def use_fast_dummy_hash(monkeypatch):
    monkeypatch.setattr("countersign.auth.passwords.get_dummy_hash", lambda: PASSWORD_HASH)


@pytest.fixture
def fail_logins(anonymous_client, clock):
    def send_incorrect_logins(count, email=EMAIL, address="127.0.0.1"):
        for _ in range(count):
            clock.advance(seconds=1)
            assert post_login(anonymous_client, email, "incorrect", address).status_code == 401

    return send_incorrect_logins


def test_ten_failed_logins_block_the_email(anonymous_client, user, fail_logins):
    fail_logins(10)

    response = post_login(anonymous_client, f" {EMAIL.upper()}")

    assert get_error(response) == RATE_LIMITED


def test_blocked_login_reports_the_retry_delay(anonymous_client, user, fail_logins):
    fail_logins(10)

    response = post_login(anonymous_client)

    assert int(response.headers["Retry-After"]) == response.json["details"]["retryAfterSeconds"]
    assert response.json["details"]["retryAfterSeconds"] == pytest.approx(15 * 60 - 9, abs=1)


def test_login_block_ends_after_fifteen_minutes(anonymous_client, user, fail_logins, clock):
    fail_logins(10)
    clock.advance(minutes=15)

    assert post_login(anonymous_client).status_code == 200


def test_failed_logins_do_not_block_a_colleague_at_the_same_address(anonymous_client, user, fail_logins):
    fail_logins(10, "colleague@example.com")

    assert post_login(anonymous_client).status_code == 200


def test_failed_logins_from_one_address_do_not_block_another_address(anonymous_client, user, fail_logins):
    fail_logins(10, address="192.0.2.1")

    assert post_login(anonymous_client).status_code == 200


def test_fifty_failed_logins_from_any_addresses_block_the_email_on_new_networks(anonymous_client, user, fail_logins):
    for index in range(5):
        fail_logins(10, address=f"192.0.2.{index}")

    assert get_error(post_login(anonymous_client)) == RATE_LIMITED


def test_hundred_failed_logins_for_any_emails_block_the_address(anonymous_client, user, fail_logins):
    for index in range(10):
        fail_logins(10, f"user-{index}@example.com")

    assert get_error(post_login(anonymous_client)) == RATE_LIMITED


def test_successful_logins_are_not_counted(anonymous_client, user, clock):
    for _ in range(15):
        clock.advance(seconds=1)
        assert post_login(anonymous_client).status_code == 200


def test_more_than_twenty_requests_in_one_second_are_refused(anonymous_client, user):
    assert [post_login(anonymous_client).status_code for _ in range(21)] == [200] * 20 + [429]


def test_resends_count_toward_the_limit_of_six_mails_per_hour(anonymous_client, sign_up_id, mailer, clock):
    for _ in range(5):
        clock.advance(seconds=60)
        post_resend(anonymous_client, sign_up_id)

    assert get_error(post_sign_up(anonymous_client)) == RATE_LIMITED
    assert len(mailer.messages) == 6


def test_mail_failures_are_not_counted(anonymous_client, sign_up_id, mailer, clock):
    clock.advance(seconds=60)
    mailer.error = TimeoutError()
    for _ in range(6):
        post_resend(anonymous_client, sign_up_id)
    mailer.error = None

    assert post_resend(anonymous_client, sign_up_id).status_code == 200


def test_two_hundred_code_requests_block_the_address(anonymous_client):
    for _ in range(200):
        post_resend(anonymous_client, str(uuid4()))

    assert get_error(post_sign_up(anonymous_client)) == RATE_LIMITED


def test_twenty_incorrect_codes_block_the_email_despite_resends(anonymous_client, sign_up_id, mailer, clock):
    for _ in range(4):
        for _ in range(5):
            post_verify(anonymous_client, sign_up_id, get_incorrect_code(mailer))
        clock.advance(seconds=60)
        post_resend(anonymous_client, sign_up_id)

    assert get_error(post_verify(anonymous_client, sign_up_id, get_last_code(mailer))) == RATE_LIMITED


@pytest.fixture
def request_resets(anonymous_client, clock):
    def send_reset_requests(addresses):
        """Return the responses."""
        responses = []
        for address in addresses:
            clock.advance(seconds=1)
            responses.append(post_reset(anonymous_client, address=address))
        return responses

    return send_reset_requests


@pytest.fixture
def exhaust_login_limit(fail_logins):
    return lambda: [fail_logins(10, address=f"192.0.2.{index}") for index in range(5)]


def test_addresses_of_one_ipv6_network_share_a_limit(anonymous_client, user, fail_logins):
    for index in range(10):
        fail_logins(1, address=f"2001:db8::{index}")

    assert get_error(post_login(anonymous_client, address="2001:db8::ffff")) == RATE_LIMITED


def test_fifty_failed_logins_from_one_ipv6_network_do_not_block_the_user(anonymous_client, user, clock):
    for index in range(50):
        clock.advance(seconds=1)
        post_login(anonymous_client, password="incorrect", address=f"2001:db8::{index}")

    assert post_login(anonymous_client).status_code == 200


def test_ipv4_clients_of_a_dual_stack_socket_have_separate_limits(anonymous_client, user, fail_logins):
    fail_logins(10, address="::ffff:192.0.2.1")

    assert post_login(anonymous_client, address="::ffff:192.0.2.2").status_code == 200


def test_distributed_guessing_does_not_block_a_network_of_the_user(anonymous_client, user, exhaust_login_limit):
    post_login(anonymous_client)

    exhaust_login_limit()

    assert post_login(anonymous_client).status_code == 200


def test_guessing_from_a_network_of_the_user_is_limited(anonymous_client, user, fail_logins):
    post_login(anonymous_client)

    fail_logins(10)

    assert get_error(post_login(anonymous_client)) == RATE_LIMITED


def test_reset_ends_the_login_block_of_a_new_network(anonymous_client, user, mailer, exhaust_login_limit):
    exhaust_login_limit()

    post_reset_confirm(anonymous_client, post_reset(anonymous_client).json["resetId"], get_last_code(mailer))

    assert post_login(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_strangers_on_many_networks_cannot_block_a_reset(anonymous_client, user, mailer, request_resets):
    for index in range(21):
        [response] = request_resets([f"192.0.2.{index}"])
        code = get_incorrect_code(mailer)
        post_reset_confirm(anonymous_client, response.json["resetId"], code, address=f"192.0.2.{index}")

    reset_id = post_reset(anonymous_client).json["resetId"]

    assert post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer)).status_code == 200


def test_one_ipv6_network_gets_six_reset_mails_per_hour(user, mailer, request_resets):
    request_resets(f"2001:db8::{index}" for index in range(7))

    assert len(mailer.messages) == 6


def test_one_ipv6_site_gets_thirty_reset_mails_per_hour(user, mailer, request_resets):
    request_resets(f"2001:db8:0:{index}::1" for index in range(31))

    assert len(mailer.messages) == 30


def test_seventh_reset_code_of_a_day_is_long(user, mailer, request_resets):
    responses = request_resets(f"192.0.2.{index}" for index in range(7))

    assert [response.json["codeLength"] for response in responses] == [6] * 6 + [12]
    assert len(get_last_code(mailer)) == 12


def test_resends_count_toward_the_short_reset_codes(anonymous_client, user, clock, request_resets):
    [first_response] = request_resets(["192.0.2.1"])
    for _ in range(5):
        clock.advance(seconds=60)
        anonymous_client.post("/auth/password-reset/resend", json={"resetId": first_response.json["resetId"]})

    assert post_reset(anonymous_client, address="192.0.2.2").json["codeLength"] == 12


def test_unsent_reset_codes_do_not_count(anonymous_client, user, mailer, request_resets):
    mailer.error = TimeoutError()
    request_resets(["192.0.2.1"] * 7)
    mailer.error = None

    assert post_reset(anonymous_client).json["codeLength"] == 6


def test_reset_codes_are_short_again_after_a_day(anonymous_client, user, clock, request_resets):
    request_resets(f"192.0.2.{index}" for index in range(7))
    clock.advance(days=1)

    assert post_reset(anonymous_client).json["codeLength"] == 6
