from collections import Counter
from functools import partial
from hashlib import sha256
from smtplib import SMTPRecipientsRefused
from uuid import UUID, uuid4

import pytest

from countersign.auth.models import EmailCode
from countersign.core.database import db
from tests.support.audit import list_event_kinds
from tests.support.concurrency import run_concurrently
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


@pytest.fixture
def verify_code(anonymous_client, sign_up_id):
    return partial(post_verify, anonymous_client, sign_up_id)


@pytest.fixture
def resend_code(anonymous_client, sign_up_id):
    return partial(post_resend, anonymous_client, sign_up_id)


def test_code_is_stored_as_a_keyed_hash(sign_up_id, mailer):
    code, code_hash = get_last_code(mailer), db.session.get(EmailCode, UUID(sign_up_id)).code_hash

    assert len(code_hash) == 64
    assert code_hash != sha256(code.encode()).hexdigest()


@pytest.mark.parametrize("typed_code", ["012345", " 012 345\n", "012-345", "٠١٢٣٤٥", "๐๑๒๓๔๕", "\u200e012\u00a0345"])
def test_typed_code_is_normalized(anonymous_client, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 12345)
    sign_up_id = post_sign_up(anonymous_client).json["signUpId"]

    assert post_verify(anonymous_client, sign_up_id, typed_code).status_code == 200


@pytest.mark.parametrize("typed_code", ["", "12345", "1234567", "12345a", "12345²"])
def test_malformed_code_does_not_use_an_attempt(verify_code, mailer, typed_code):
    assert get_error(verify_code(typed_code)) == (422, "validation_failed")
    assert verify_code(get_incorrect_code(mailer)).json["details"] == {"attemptsLeft": 4}


def test_incorrect_code_is_refused(verify_code, mailer):
    assert get_error(verify_code(get_incorrect_code(mailer))) == (422, "code_incorrect")


def test_incorrect_code_is_audited(verify_code, sign_up_id, mailer):
    verify_code(get_incorrect_code(mailer))

    assert list_event_kinds(sign_up_id)[-1] == "email_code.attempt_failed"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 409)])
def test_code_allows_five_attempts(verify_code, mailer, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(get_incorrect_code(mailer))

    assert verify_code(get_last_code(mailer)).status_code == expected_status


def test_concurrent_requests_get_five_attempts_in_total(verify_code, sign_up_id, mailer):
    responses = run_concurrently(*[partial(verify_code, get_incorrect_code(mailer))] * 12)

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"code_incorrect": 4, "code_attempts_exceeded": 8}
    assert list_event_kinds(sign_up_id).count("email_code.attempt_failed") == 5


def test_code_is_valid_until_ten_minutes(verify_code, mailer, clock):
    clock.advance(minutes=9, seconds=59)

    assert verify_code(get_last_code(mailer)).status_code == 200


def test_code_expires_after_ten_minutes(verify_code, mailer, clock):
    clock.advance(minutes=10)

    assert get_error(verify_code(get_last_code(mailer))) == (409, "code_expired")


def test_concurrent_requests_use_a_code_once(verify_code, mailer):
    responses = run_concurrently(*[partial(verify_code, get_last_code(mailer))] * 4)

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_unknown_sign_up_is_not_found(anonymous_client):
    assert get_error(post_verify(anonymous_client, str(uuid4()), "123456")) == (404, "code_request_not_found")


def test_resend_within_a_minute_is_refused_with_the_remaining_time(resend_code, mailer, clock):
    clock.advance(seconds=45)

    response = resend_code()

    assert get_error(response) == (429, "resend_too_soon")
    assert response.json["details"] == {"retryAfterSeconds": 15}
    assert len(mailer.messages) == 1


def test_resend_invalidates_the_previous_code(verify_code, resend_code, mailer, clock, monkeypatch):
    previous_code, next_code = get_last_code(mailer), get_incorrect_code(mailer)
    monkeypatch.setattr("secrets.randbelow", lambda _limit: int(next_code))
    clock.advance(seconds=60)

    resend_code()

    assert [verify_code(code).status_code for code in (previous_code, next_code)] == [422, 200]


def test_resend_renews_the_attempts(verify_code, resend_code, mailer, clock):
    for _ in range(5):
        verify_code(get_incorrect_code(mailer))
    clock.advance(seconds=60)

    resend_code()

    assert verify_code(get_last_code(mailer)).status_code == 200


def test_resend_renews_the_expiry(verify_code, resend_code, mailer, clock):
    clock.advance(minutes=30)

    resend_code()

    assert verify_code(get_last_code(mailer)).status_code == 200


def test_concurrent_resends_send_one_mail(resend_code, mailer, clock):
    clock.advance(seconds=60)

    responses = run_concurrently(*[resend_code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]
    assert len(mailer.messages) == 2


def test_resend_is_refused_after_a_day(resend_code, clock):
    clock.advance(days=1)

    assert get_error(resend_code()) == (404, "code_request_not_found")


def test_sign_up_during_a_mail_outage_can_be_resumed_by_a_login(anonymous_client, mailer):
    mailer.error = ConnectionRefusedError()
    assert get_error(post_sign_up(anonymous_client)) == (503, "mail_unavailable")
    mailer.error = None

    sign_up_id = post_login(anonymous_client).json["details"]["signUpId"]
    post_resend(anonymous_client, sign_up_id)

    assert post_verify(anonymous_client, sign_up_id, get_last_code(mailer)).status_code == 200


def test_failed_resend_keeps_the_previous_code(verify_code, resend_code, mailer, clock):
    clock.advance(seconds=60)
    mailer.error = TimeoutError()

    assert get_error(resend_code()) == (503, "mail_unavailable")
    assert verify_code(get_last_code(mailer)).status_code == 200


@pytest.mark.parametrize(
    ("smtp_code", "expected"), [(550, (422, "email_undeliverable")), (451, (503, "mail_unavailable"))]
)
def test_refused_recipient_is_undeliverable_only_if_the_refusal_is_permanent(
    anonymous_client, mailer, smtp_code, expected
):
    mailer.error = SMTPRecipientsRefused({EMAIL: (smtp_code, b"Refused")})

    assert get_error(post_sign_up(anonymous_client)) == expected
