from smtplib import SMTPRecipientsRefused

import pytest

from countersign.auth.tasks import deliver_security_notices
from countersign.core.settings import SUPPORTED_LOCALES
from tests.support.console import sign_in_user
from tests.support.factories import create_signed_in_client, update_row
from tests.support.sign_up import EMAIL, get_last_code, post_login, post_verify
from tests.support.user_requests import post_deletion, post_password, post_reset, post_reset_confirm

SIGN_IN_SUBJECT = "New sign-in to your Countersign account"
PASSWORD_SUBJECT = "Your Countersign password was changed"


@pytest.fixture
def deliver_notices(mailer):
    def collect_messages():
        mailer.messages.clear()
        deliver_security_notices()
        return list(mailer.messages)

    return collect_messages


def test_sign_in_is_mailed_with_its_device(anonymous_client, user, deliver_notices):
    post_login(anonymous_client)

    [message] = deliver_notices()

    assert message.recipients == [EMAIL]
    assert message.subject == SIGN_IN_SUBJECT
    assert "Pixel 9" in message.body


def test_console_sign_in_is_mailed(user, deliver_notices):
    sign_in_user(user)

    assert [message.subject for message in deliver_notices()] == [SIGN_IN_SUBJECT]


def test_failed_sign_in_is_not_mailed(anonymous_client, user, deliver_notices):
    post_login(anonymous_client, password="incorrect")

    assert deliver_notices() == []


def test_sign_up_is_not_mailed_as_a_new_sign_in(anonymous_client, sign_up_id, mailer, deliver_notices):
    post_verify(anonymous_client, sign_up_id, get_last_code(mailer))

    assert deliver_notices() == []


def test_password_change_is_mailed(member, deliver_notices):
    deliver_notices()

    post_password(member.client)

    assert [message.subject for message in deliver_notices()] == [PASSWORD_SUBJECT]


def test_refused_password_change_is_not_mailed(member, deliver_notices):
    deliver_notices()

    post_password(member.client, new_password="password")

    assert deliver_notices() == []


def test_password_reset_is_mailed(anonymous_client, user, mailer, deliver_notices):
    post_reset_confirm(anonymous_client, post_reset(anonymous_client).json["resetId"], get_last_code(mailer))

    assert [message.subject for message in deliver_notices()] == [PASSWORD_SUBJECT]


def test_sign_in_sends_no_mail_itself(anonymous_client, user, mailer):
    post_login(anonymous_client)

    assert mailer.messages == []


def test_notice_is_mailed_after_an_outage(anonymous_client, user, mailer, deliver_notices):
    mailer.error = TimeoutError()
    post_login(anonymous_client)
    deliver_notices()
    mailer.error = None

    assert len(deliver_notices()) == 1


def test_notice_is_mailed_once(anonymous_client, user, deliver_notices):
    post_login(anonymous_client)
    deliver_notices()

    assert deliver_notices() == []


def test_rejected_recipient_is_not_tried_again(anonymous_client, user, mailer, deliver_notices):
    post_login(anonymous_client)
    mailer.error = SMTPRecipientsRefused({EMAIL: (550, b"No such user")})
    deliver_notices()
    mailer.error = None

    assert deliver_notices() == []


def test_many_sign_ins_give_one_mail(user, deliver_notices):
    for _ in range(12):
        create_signed_in_client(user)

    [message] = deliver_notices()

    assert "And 2 more." in message.body


def test_deleted_user_is_not_mailed(member, deliver_notices):
    post_deletion(member.client)

    assert deliver_notices() == []


def test_device_name_is_escaped(user, deliver_notices):
    create_signed_in_client(user, "<a href=x>Phone</a>")

    assert "&lt;a href=x&gt;Phone" in deliver_notices()[0].html


@pytest.mark.parametrize("locale", [locale for locale in SUPPORTED_LOCALES if locale != "en"])
def test_notice_is_in_the_language_of_the_user(user, deliver_notices, locale):
    create_signed_in_client(update_row(user, locale=locale))

    assert deliver_notices()[0].subject != SIGN_IN_SUBJECT
