"""A browser for the console: it keeps cookies and sends the CSRF token with each form."""

import csv
import html
import io
import re
from contextvars import Context

from flask.globals import app_ctx

from tests.support.factories import PASSWORD

HIDDEN_FIELD = re.compile(r'<input id="\w+" name="(\w+)" type="hidden" value="(.*?)">')


class Browser:
    def __init__(self, org_id=None):
        self.client = app_ctx.app.test_client()
        self.org_path = f"/console/orgs/{org_id}"

    def send_request(self, method, path, **options):
        """A path that does not start with /console is relative to the organization."""
        url = path if path.startswith("/console") else self.org_path + path
        # An empty context gives the request its own application context and database session, as in production.
        return Context().run(self.client.open, url, method=method, buffered=True, **options)

    def get(self, path, **query):
        return self.send_request("GET", path, query_string=query or None)

    def post(self, path, *, follow_redirects=False, **fields):
        """Open the page at path and submit its form. fields can hold the hidden fields of an earlier page."""
        data = read_hidden_fields(self.send_request("GET", path)) | fields | {"csrf_token": self.fetch_csrf_token()}
        return self.send_request("POST", path, data=data, follow_redirects=follow_redirects)

    def fetch_csrf_token(self):
        page = self.send_request("GET", "/console/account", follow_redirects=True)
        return re.search(r'name="csrf_token" value="(.+?)"', page.text)[1]

    def is_signed_in(self):
        return self.get("/console/account").status_code == 200

    def export_audit_rows(self, **query):
        return list(csv.DictReader(io.StringIO(self.get("/audit-log/export", **query).data.decode("utf-8-sig"))))


def sign_in_user(user, org_id=None):
    browser = Browser(org_id)
    response = browser.post("/console/sign-in", email=user.email, password=PASSWORD)
    assert response.status_code == 302, get_text(response)
    return browser


def sign_in(member):
    return sign_in_user(member.user, member.membership.org_id)


def get_text(response):
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def read_hidden_fields(response):
    return {name: html.unescape(value) for name, value in HIDDEN_FIELD.findall(response.text)}
