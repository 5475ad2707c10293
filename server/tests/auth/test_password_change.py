import pytest

from tests.support.audit import list_event_kinds
from tests.support.factories import PASSWORD, create_signed_in_client
from tests.support.sign_up import get_error, post_login
from tests.support.sockets import connect_socket
from tests.support.user_requests import NEW_PASSWORD, post_deletion, post_password


@pytest.fixture
def client(user):
    return create_signed_in_client(user)


def test_change_replaces_the_password(anonymous_client, client):
    post_password(client)

    assert post_login(anonymous_client, password=PASSWORD).status_code == 401
    assert post_login(anonymous_client, password=NEW_PASSWORD).status_code == 200


def test_change_keeps_the_current_device_connected(client):
    socket = connect_socket(client)

    post_password(client)

    assert client.get("/me").status_code == 200
    assert socket.is_connected() is True


def test_change_signs_out_other_devices(user, client):
    other_client = create_signed_in_client(user)
    other_socket = connect_socket(other_client)

    post_password(client)

    assert other_client.get("/me").status_code == 401
    assert other_socket.is_connected() is False


def test_change_is_audited(user, client):
    post_password(client)

    assert list_event_kinds(user.id) == ["user.password_changed"]


def test_incorrect_current_password_keeps_the_password(anonymous_client, client):
    assert get_error(post_password(client, "not my password")) == (422, "password_incorrect")
    assert post_login(anonymous_client).status_code == 200


def test_short_new_password_is_refused(client):
    assert get_error(post_password(client, new_password="short")) == (422, "validation_failed")


def test_change_shares_its_incorrect_password_limit_with_deletion(client):
    for _ in range(5):
        post_password(client, "not my password")
        post_deletion(client, "not my password")

    assert get_error(post_password(client)) == (429, "rate_limited")
