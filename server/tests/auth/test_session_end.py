import pytest

from tests.support.api_client import ApiClient
from tests.support.sign_up import post_login
from tests.support.sockets import connect_socket
from tests.support.user_requests import post_deletion


@pytest.fixture
def session(anonymous_client, user):
    return post_login(anonymous_client).json


@pytest.fixture
def client(app, session):
    return ApiClient(app, session["accessToken"])


@pytest.fixture
def sign_out_client(app, session):
    return ApiClient(app, session["signOutToken"])


def use_session_for_179_days(client, clock):
    for day_count in [20] * 8 + [19]:
        clock.advance(days=day_count)
        assert client.get("/me").status_code == 200


def test_session_in_use_ends_after_180_days(client, clock):
    use_session_for_179_days(client, clock)

    clock.advance(days=1)

    assert client.get("/me").status_code == 401


def test_expired_session_is_not_listed(app, anonymous_client, client, clock):
    use_session_for_179_days(client, clock)
    clock.advance(days=1)

    new_client = ApiClient(app, post_login(anonymous_client).json["accessToken"])

    assert len(new_client.get("/me/devices").json["items"]) == 1


def test_sign_out_token_revokes_its_session(client, sign_out_client):
    assert sign_out_client.post("/auth/logout").status_code == 204
    assert client.get("/me").status_code == 401


def test_sign_out_token_reads_nothing(sign_out_client):
    assert sign_out_client.get("/me").status_code == 401


def test_sign_out_token_opens_no_socket(sign_out_client):
    assert not connect_socket(sign_out_client).is_connected()


def test_token_of_a_deleted_user_is_refused_with_that_reason(client):
    post_deletion(client)

    assert client.get("/me").json["details"] == {"isUserDeleted": True}


def test_revoked_token_is_not_reported_as_a_deletion(client, member):
    post_deletion(member.client)
    client.post("/auth/logout")

    assert client.get("/me").json["details"] == {"isUserDeleted": False}
