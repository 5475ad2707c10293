"""The requests that the bad-input tests alter: those of the access tests, and bodies that those tests do not need."""

import json
from uuid import uuid4

from countersign.api.rate_limits import limiter
from countersign.auth.password_changes import commit_password_reset_start
from countersign.auth.sign_up import commit_sign_up_start
from countersign.core.runtime import get_adapters
from tests.access.route_case import Ownership, RouteCase
from tests.support.factories import PASSWORD
from tests.support.operation_cases import ROUTE_CASES, prepare_request
from tests.support.plan_requests import build_plan_body
from tests.support.proposal_requests import build_budget_body
from tests.support.sign_up import DEVICE, get_last_code


def generate_email():
    return f"{uuid4().hex}@example.com"


def create_sign_up_id():
    return commit_sign_up_start("Dana Cole", generate_email(), PASSWORD, "en").id


def create_reset_id(member):
    return commit_password_reset_start(member.user.email, "en").id


def build_code_fields():
    return {"code": get_last_code(get_adapters().mailer)} | DEVICE


PUBLIC_BODY_BUILDERS = {
    "POST /auth/signup": lambda _: {"name": "Dana Cole", "email": generate_email(), "password": PASSWORD},
    "POST /auth/resend": lambda _: {"signUpId": create_sign_up_id()},
    "POST /auth/verify": lambda _: {"signUpId": create_sign_up_id()} | build_code_fields(),
    "POST /auth/login": lambda member: {"email": member.user.email, "password": PASSWORD} | DEVICE,
    "POST /auth/password-reset": lambda member: {"email": member.user.email},
    "POST /auth/password-reset/resend": lambda member: {"resetId": create_reset_id(member)},
    "POST /auth/password-reset/confirm": lambda member: (
        {"resetId": create_reset_id(member), "newPassword": PASSWORD} | build_code_fields()
    ),
}
CASES = [
    *(case for case in ROUTE_CASES if case.operation not in PUBLIC_BODY_BUILDERS),
    *(
        RouteCase(operation, Ownership.PUBLIC, lambda _, member, build_body=build_body: {"json": build_body(member)})
        for operation, build_body in PUBLIC_BODY_BUILDERS.items()
    ),
    RouteCase("POST /proposals", Ownership.ACCOUNT, lambda tenant, _: {"json": build_budget_body(tenant.campaign)}),
    RouteCase(
        "POST /proposals",
        Ownership.ACCOUNT,
        lambda tenant, member: {"json": build_plan_body(tenant.graph, tenant.account, member)},
    ),
]


class RequestSender:
    """Sends variants of a valid request. ApiClient checks each JSON response against the OpenAPI description."""

    def __init__(self, graph, case):
        self.graph, self.case = graph, case
        self.client, self.valid_request = prepare_request(graph, case)

    def send_variant(self, **parts):
        """parts replace keys of the valid request. A successful write uses up its rows, so new ones are prepared."""
        limiter.reset()
        request = self.valid_request | parts
        response = self.case.send_request(self.client, request)
        description = f"{self.case.operation} with {json.dumps(parts, default=str)[:500]}: {response.data[:300]}"
        assert response.status_code < 500, description
        assert response.status_code < 400 or response.is_json, description
        if "data" in request or (response.status_code < 400 and not self.case.operation.startswith("GET")):
            self.client, self.valid_request = prepare_request(self.graph, self.case)
        return response
