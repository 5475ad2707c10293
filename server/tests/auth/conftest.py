import pytest

from tests.support.factories import create_user
from tests.support.sign_up import EMAIL, post_sign_up


@pytest.fixture
def sign_up_id(anonymous_client):
    """The id of a pending sign-up of EMAIL, whose code is the last message of the mailer."""
    return post_sign_up(anonymous_client).json["signUpId"]


@pytest.fixture
def user(app):
    return create_user(email=EMAIL)
