import pytest
from flask import Flask, session

from countersign.web_console.security import init_security
from dev.environment import create_dev_settings
from tests.support.console import Browser, get_text, sign_in
from tests.support.factories import PASSWORD
from tests.support.sign_up import EMAIL, get_incorrect_code, get_last_code, post_login, post_sign_up


@pytest.fixture
def browser(app):
    return Browser()


def submit_sign_up(browser, path="/console/sign-up", **overrides):
    return browser.post(path, **{"name": "Dana Cole", "email": EMAIL, "password": PASSWORD} | overrides)


def test_confirmed_sign_up_signs_the_browser_in(browser, mailer):
    submit_sign_up(browser)
    browser.post("/console/verify", code=" ".join(get_last_code(mailer)))

    assert "Create or join an organization" in get_text(browser.get("/console/orgs"))


def test_incorrect_code_shows_the_attempts_left(browser, mailer):
    submit_sign_up(browser)

    assert "Attempts left: 4" in get_text(browser.post("/console/verify", code=get_incorrect_code(mailer)))


def test_resend_mails_a_new_code_after_the_interval(browser, mailer, clock):
    submit_sign_up(browser)
    clock.advance(seconds=61)

    browser.post("/console/verify/resend")

    assert len(mailer.messages) == 2


def test_mail_outage_is_reported(browser, mailer):
    mailer.error = ConnectionRefusedError()

    assert "We couldn’t send the email" in get_text(submit_sign_up(browser))


def test_mail_outage_keeps_the_typed_values(browser, mailer):
    mailer.error = ConnectionRefusedError()

    assert EMAIL in submit_sign_up(browser).text


def test_sign_in_continues_an_unconfirmed_sign_up_of_the_app(browser, anonymous_client, mailer):
    post_sign_up(anonymous_client)

    browser.post("/console/sign-in", email=EMAIL, password=PASSWORD)
    browser.post("/console/verify", code=get_last_code(mailer))

    assert browser.is_signed_in()


def test_refused_form_does_not_return_the_password(browser, member):
    response = browser.post("/console/sign-in", email=member.user.email, password="wrong password")

    assert response.status_code == 422
    assert "wrong password" not in response.text


def test_login_is_listed_as_a_device(member):
    browser = Browser()
    browser.client.environ_base["HTTP_USER_AGENT"] = "Mozilla/5.0 (Macintosh; Intel Mac OS X) Chrome/140 Safari/537"
    browser.post("/console/sign-in", email=f" {member.user.email.upper()} ", password=PASSWORD)

    device = member.client.get("/me/devices").json["items"][1]

    assert device["deviceName"] == "Chrome on macOS"
    assert device["platform"] == "web"


def test_sign_out_others_in_the_app_ends_the_login(member):
    browser = sign_in(member)

    member.client.post("/me/devices/sign-out-others")

    assert not browser.is_signed_in()


def test_copy_of_the_cookie_is_invalid_after_sign_out(member):
    browser = sign_in(member)
    cookie = browser.client.get_cookie("countersign_console", path="/console")

    browser.post("/console/sign-out")
    browser.client.set_cookie(cookie.key, cookie.value, path="/console")

    assert not browser.is_signed_in()


def test_cookie_is_restricted_to_requests_of_the_console(member):
    cookie = sign_in(member).client.get_cookie("countersign_console", path="/console")

    assert cookie.http_only is True
    assert cookie.same_site == "Lax"
    assert cookie.path == "/console"


def test_cookie_is_secure_when_the_public_url_is_https():
    app = Flask(__name__)
    app.secret_key = "test"
    init_security(app, create_dev_settings(public_url="https://countersign.example.com"))

    @app.get("/console/page")
    def set_session_value():
        session["key"] = "value"
        return ""

    client = app.test_client()
    client.get("/console/page")

    assert client.get_cookie("countersign_console", path="/console").secure is True


def test_sign_in_without_the_csrf_token_is_refused(browser, member):
    browser.send_request("POST", "/console/sign-in", data={"email": member.user.email, "password": PASSWORD})

    assert not browser.is_signed_in()


@pytest.mark.parametrize("path", ["/console/sign-in", "/console/unknown"])
def test_pages_have_a_content_security_policy(browser, path):
    response = browser.get(path)

    assert response.mimetype == "text/html"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'self'")


@pytest.mark.parametrize("path", ["/console/sign-in", "/console/unknown"])
def test_pages_are_not_cached(browser, path):
    assert browser.get(path).cache_control.no_store


def test_sign_in_returns_to_the_requested_page(member):
    browser = Browser(member.membership.org_id)
    sign_in_url = browser.get("/audit-log", kind="applied").location

    response = browser.post(sign_in_url, email=member.user.email, password=PASSWORD)

    assert response.location == f"{browser.org_path}/audit-log?kind=applied"


@pytest.mark.parametrize(
    "next_url", ["https://example.com", "//example.com", "/console/..//example.com", "/console/\\x", "/me"]
)
def test_next_url_outside_the_console_is_ignored(member, next_url):
    assert sign_in(member).get("/console/sign-in", next=next_url).location == "/console/"


def test_console_shares_its_failed_login_limit_with_the_api(browser, anonymous_client, member):
    for _ in range(5):
        post_login(anonymous_client, member.user.email, "wrong password")
        browser.post("/console/sign-in", email=member.user.email, password="wrong password")

    response = browser.post("/console/sign-in", email=member.user.email, password=PASSWORD)

    assert "Too many attempts" in get_text(response)
    assert not browser.is_signed_in()


def test_api_names_the_console_address(anonymous_client):
    assert anonymous_client.get("/server-info").json == {"consoleUrl": "http://localhost:8000/console"}
