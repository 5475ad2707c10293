import pytest

from tests.support.console import Browser, get_text, sign_in
from tests.support.factories import PASSWORD
from tests.support.proposal_requests import build_pause_body, submit_proposal
from tests.support.sign_up import get_last_code, post_login

NEW_PASSWORD = "lamp river october"


def get_device_id(member):
    return member.client.get("/me/devices").json["items"][0]["id"]


def test_name_is_saved(member):
    sign_in(member).post("/console/account", name=" Dana Cole ")

    assert member.client.get("/me").json["name"] == "Dana Cole"


def test_one_device_is_signed_out(member):
    sign_in(member).post(f"/console/account/devices/{get_device_id(member)}/sign-out")

    assert member.client.get("/me").status_code == 401


def test_device_of_another_user_gives_404(owner, member):
    assert sign_in(owner).post(f"/console/account/devices/{get_device_id(member)}/sign-out").status_code == 404


def test_sign_out_others_keeps_this_browser(member):
    browser = sign_in(member)

    browser.post("/console/account/devices/sign-out-others")

    assert browser.is_signed_in() is True
    assert member.client.get("/me").status_code == 401


@pytest.fixture
def browser_after_reset(member, mailer):
    browser = Browser()
    browser.post("/console/forgot-password", email=member.user.email)
    browser.post("/console/reset-password", code=get_last_code(mailer), password=NEW_PASSWORD)
    return browser


def test_password_reset_signs_the_browser_in(browser_after_reset):
    assert browser_after_reset.is_signed_in() is True


def test_password_reset_signs_out_other_devices(member, browser_after_reset):
    assert member.client.get("/me").status_code == 401


def test_password_reset_replaces_the_password(member, anonymous_client, browser_after_reset):
    assert post_login(anonymous_client, member.user.email, NEW_PASSWORD).status_code == 200


def test_password_reset_does_not_reveal_an_unknown_address(app):
    assert Browser().post("/console/forgot-password", email="nobody@example.com").location == "/console/reset-password"


def test_password_change_signs_out_other_devices(member):
    browser = sign_in(member)

    browser.post("/console/account/password", current_password=PASSWORD, new_password=NEW_PASSWORD)

    assert browser.is_signed_in() is True
    assert member.client.get("/me").status_code == 401


def test_guesses_of_the_current_password_are_limited(member):
    browser = sign_in(member)

    responses = [browser.post("/console/account/delete", password="wrong password") for _ in range(11)]

    assert "This password is incorrect" in get_text(responses[9])
    assert "Too many attempts" in get_text(responses[10])


def test_deleted_user_is_anonymous_in_the_audit_log(admin, member, campaign):
    submit_proposal(member, build_pause_body(campaign))

    sign_in(member).post("/console/account/delete", password=PASSWORD)

    assert [row["Event"] for row in sign_in(admin).export_audit_rows()] == [
        "Deleted user left the organization",
        "Deleted user proposed the pause of “Test campaign”",
    ]


def test_sole_owner_cannot_delete_their_account(owner):
    browser = sign_in(owner)

    response = browser.post("/console/account/delete", password=PASSWORD)

    assert "You are the only owner of 1 organization" in get_text(response)
    assert browser.is_signed_in()
