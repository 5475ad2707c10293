"""A password reset commits while another request verifies the previous password."""

import pytest
from sqlalchemy import select

from countersign.auth import login, password_changes
from countersign.auth.models import DeviceSession
from countersign.auth.passwords import verify_password
from countersign.core.database import db
from tests.support.sign_up import get_error, get_last_code, post_login
from tests.support.user_requests import NEW_PASSWORD, post_password, post_reset, post_reset_confirm


@pytest.fixture
def reset_during_verification(monkeypatch, anonymous_client, mailer, member):
    def patch_module(module):
        reset_id = post_reset(anonymous_client, member.user.email).json["resetId"]

        def verify_then_reset(password_hash, password):
            is_correct = verify_password(password_hash, password)
            assert post_reset_confirm(anonymous_client, reset_id, get_last_code(mailer)).status_code == 200
            return is_correct

        monkeypatch.setattr(module, "verify_password", verify_then_reset)

    return patch_module


def test_login_with_the_previous_password_gets_no_session(reset_during_verification, anonymous_client, member):
    reset_during_verification(login)

    response = post_login(anonymous_client, member.user.email)

    active_session_ids = db.session.scalars(select(DeviceSession.id).filter_by(revoked_at=None)).all()
    assert get_error(response) == (401, "invalid_credentials")
    assert len(active_session_ids) == 1


def test_change_with_the_previous_password_does_not_undo_the_reset(reset_during_verification, anonymous_client, member):
    reset_during_verification(password_changes)

    response = post_password(member.client, new_password="another password")

    assert get_error(response) == (422, "password_incorrect")
    assert post_login(anonymous_client, member.user.email, NEW_PASSWORD).status_code == 200
