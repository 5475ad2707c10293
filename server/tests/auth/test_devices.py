import pytest

from tests.support.api_client import ApiClient
from tests.support.audit import list_event_kinds
from tests.support.factories import create_signed_in_client, create_user
from tests.support.sign_up import get_error


@pytest.fixture
def phone(user):
    return create_signed_in_client(user, "Phone")


@pytest.fixture
def tablet(user, phone):
    return create_signed_in_client(user, "Tablet")


@pytest.fixture
def other_user_client(app):
    return create_signed_in_client(create_user(), "Other user's phone")


def list_device_names(client):
    return [device["deviceName"] for device in client.get("/me/devices").json["items"]]


def get_device_id(client):
    return client.get("/me/devices").json["items"][0]["id"]


def test_list_omits_the_devices_of_other_users(phone, other_user_client):
    assert list_device_names(phone) == ["Phone"]


def test_list_starts_with_the_current_device(phone, tablet):
    devices = phone.get("/me/devices").json["items"]

    assert [(device["deviceName"], device["current"]) for device in devices] == [("Phone", True), ("Tablet", False)]


def test_list_continues_after_the_cursor(phone, tablet):
    cursor = phone.get("/me/devices?limit=1").json["nextCursor"]

    page = phone.get("/me/devices", query_string={"limit": 1, "cursor": cursor}).json

    assert [device["deviceName"] for device in page["items"]] == ["Tablet"]
    assert page["nextCursor"] is None


def test_sign_out_others_gives_the_other_device_401_on_its_next_call(phone, tablet):
    response = phone.post("/me/devices/sign-out-others")

    assert response.json == {"signedOutCount": 1}
    assert get_error(tablet.get("/orgs")) == (401, "unauthorized")
    assert list_device_names(phone) == ["Phone"]


def test_sign_out_others_does_not_affect_another_user(phone, other_user_client):
    phone.post("/me/devices/sign-out-others")

    assert other_user_client.get("/me").status_code == 200


def test_delete_signs_out_one_device(user, phone, tablet):
    create_signed_in_client(user, "Laptop")

    response = phone.delete(f"/me/devices/{get_device_id(tablet)}")

    assert response.status_code == 204
    assert tablet.get("/me").status_code == 401
    assert list_device_names(phone) == ["Phone", "Laptop"]


def test_delete_is_idempotent(phone, tablet):
    tablet_id = get_device_id(tablet)

    statuses = [phone.delete(f"/me/devices/{tablet_id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_event_kinds(tablet_id) == ["session.created", "session.revoked"]


def test_device_of_another_user_is_not_found(phone, other_user_client):
    response = phone.delete(f"/me/devices/{get_device_id(other_user_client)}")

    assert get_error(response) == (404, "not_found")
    assert other_user_client.get("/me").status_code == 200


def test_logout_revokes_only_the_current_session(phone, tablet):
    response = phone.post("/auth/logout")

    assert response.status_code == 204
    assert phone.get("/me").status_code == 401
    assert tablet.get("/me").status_code == 200


def test_session_ends_after_thirty_idle_days(tablet, clock):
    clock.advance(days=30, seconds=1)

    assert get_error(tablet.get("/me")) == (401, "unauthorized")


def test_request_extends_only_its_own_session(phone, tablet, clock):
    clock.advance(days=29)
    phone.get("/me")
    clock.advance(days=1, seconds=1)

    assert list_device_names(phone) == ["Phone"]


@pytest.mark.parametrize("access_token", [None, "not-a-token"])
def test_missing_or_malformed_token_gives_401(app, access_token):
    assert get_error(ApiClient(app, access_token).get("/me")) == (401, "unauthorized")
