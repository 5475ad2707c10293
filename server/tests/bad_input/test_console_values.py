"""Puts each bad text into each form field and query parameter of the console."""

import re

import pytest

from countersign.api.rate_limits import limiter
from tests.bad_input.values import BAD_TEXTS
from tests.support.console import Browser, read_hidden_fields, sign_in
from tests.support.factories import PASSWORD
from tests.support.user_requests import NEW_PASSWORD
from tests.web_console.test_access import CASES, ids, parametrize_cases  # noqa: F401  # ids is a fixture.

FIELD_NAME = re.compile(r'<(?:input|select|textarea)\b[^>]*\bname="([^"]+)"')
CREDENTIALS = {"name": "Dana Cole", "email": "dana@example.com", "password": PASSWORD}


def list_field_names(browser, path):
    return sorted(set(FIELD_NAME.findall(browser.get(path).text)) - {"csrf_token"})


def send_bad_queries(browser, path):
    for name in [*list_field_names(browser, path), "cursor", "next"]:
        for text in BAD_TEXTS:
            assert browser.send_request("GET", path, query_string={name: text}).status_code < 500, (name, text[:40])


def send_bad_forms(browser, path, valid_fields):
    valid_fields = valid_fields | {"csrf_token": browser.fetch_csrf_token()}
    for name in sorted({*list_field_names(browser, path), *valid_fields} - {"csrf_token"}):
        for text in BAD_TEXTS:
            limiter.reset()
            hidden_fields = read_hidden_fields(browser.send_request("GET", path))
            response = browser.send_request("POST", path, data=hidden_fields | valid_fields | {name: text})
            assert response.status_code < 500, (name, text[:40])


@parametrize_cases([case for case in CASES if case.method == "GET" and "{" not in case.path])
def test_bad_query_of_an_organization_page_gives_no_server_error(owner, ids, case):  # noqa: F811
    send_bad_queries(sign_in(owner), case.path)


@parametrize_cases([case for case in CASES if case.fields])
def test_bad_field_of_an_organization_form_gives_no_server_error(owner, ids, case):  # noqa: F811
    valid_fields = {name: value.format(**ids) for name, value in case.fields.items()}

    send_bad_forms(sign_in(owner), case.path.format(**ids), valid_fields)


@pytest.mark.parametrize("path", ["sign-in", "sign-up", "verify", "forgot-password", "reset-password"])
def test_bad_field_of_a_public_form_gives_no_server_error(app, path):
    browser = Browser()
    browser.post("/console/sign-up", **CREDENTIALS)
    browser.post("/console/forgot-password", **CREDENTIALS)

    send_bad_queries(browser, f"/console/{path}")
    send_bad_forms(browser, f"/console/{path}", CREDENTIALS | {"code": "123456"})


def test_bad_field_of_any_other_form_gives_no_server_error(app, member):
    rules = [rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/console") and not rule.arguments]
    fields = {
        "name": "Dana Cole",
        "password": "incorrect",
        "current_password": "incorrect",
        "new_password": NEW_PASSWORD,
    }
    paths = [rule.rule for rule in rules if "POST" in rule.methods and not rule.endpoint.startswith("console.auth.")]

    for path in paths:
        send_bad_forms(sign_in(member), path, fields)
