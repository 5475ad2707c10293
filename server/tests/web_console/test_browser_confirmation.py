import pytest

from tests.support.console import Browser, get_text, sign_in
from tests.support.factories import PASSWORD, reload_row, update_row
from tests.support.sign_up import get_incorrect_code, get_last_code

CONFIRMATION_PATH = "/console/confirm-browser"
BANNER_TEXT = "change nothing until you confirm this browser"


@pytest.fixture(autouse=True)
def enable_setting(organization):
    update_row(organization, confirm_new_devices=True)


@pytest.fixture
def browser(admin):
    return sign_in(admin)


def post_sign_in(member):
    return Browser().post("/console/sign-in?next=/console/account", email=member.user.email, password=PASSWORD)


def confirm_browser(browser, mailer, query=""):
    browser.post(f"{CONFIRMATION_PATH}/send")
    return browser.post(CONFIRMATION_PATH + query, code=get_last_code(mailer))


def test_sign_in_offers_the_code_to_an_admin(admin):
    assert post_sign_in(admin).location == f"{CONFIRMATION_PATH}?next=/console/account"


def test_sign_in_offers_no_code_to_an_approver(approver):
    assert post_sign_in(approver).location == "/console/account"


def test_offer_can_be_skipped(browser):
    assert '<a href="/console/account">Skip</a>' in browser.get(CONFIRMATION_PATH, next="/console/account").text


def test_pages_warn_before_a_form_is_filled(browser):
    assert BANNER_TEXT in get_text(browser.get("/members/invitations"))


def test_refused_form_remembers_its_page(browser):
    page_path = f"{browser.org_path}/settings"
    fields = {"csrf_token": browser.fetch_csrf_token()}

    response = browser.send_request("POST", page_path, data=fields, headers={"Referer": f"http://localhost{page_path}"})

    assert response.location == f"{CONFIRMATION_PATH}?next={page_path}"


def test_mailed_code_returns_to_the_page(browser, mailer):
    assert confirm_browser(browser, mailer, "?next=/console/account").location == "/console/account"


def test_confirmed_browser_can_administer(browser, mailer):
    confirm_browser(browser, mailer)

    browser.post("/members/invitations", emails="new@example.com", role="member", account_access="all")

    assert "new@example.com" in browser.get("/members").text


def test_incorrect_code_is_explained(browser, mailer):
    browser.post(f"{CONFIRMATION_PATH}/send")

    assert "This code is incorrect" in get_text(browser.post(CONFIRMATION_PATH, code=get_incorrect_code(mailer)))


def test_mail_outage_does_not_claim_a_sent_code(browser, mailer):
    mailer.error = TimeoutError()

    text = get_text(browser.post(f"{CONFIRMATION_PATH}/send", follow_redirects=True))

    assert "We couldn’t send the email" in text
    assert "we sent" not in text.lower()


def test_unconfirmed_browser_cannot_turn_the_setting_off(browser, organization):
    browser.post("/settings/confirm-new-devices/off")

    assert reload_row(organization).confirm_new_devices


def test_turning_the_setting_off_is_logged(browser, mailer):
    confirm_browser(browser, mailer)

    browser.post("/settings/confirm-new-devices/off")

    assert "Test Admin turned off “Confirm new devices”" in get_text(browser.get("/audit-log"))


def test_admin_turns_the_setting_on(browser, organization):
    update_row(organization, confirm_new_devices=False)

    browser.post("/settings/confirm-new-devices/on")

    assert reload_row(organization).confirm_new_devices
