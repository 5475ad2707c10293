"""Signing in again does not reset a limit."""

from uuid import uuid4

import pytest

from countersign.auth.sessions import commit_new_session, create_session_token
from tests.support.api_client import ApiClient


@pytest.mark.parametrize(
    ("method", "path", "limit"),
    [("POST", "/images", 100), ("GET", f"/accounts/{uuid4()}/plan-options", 30)],
    ids=["uploads", "plan options"],
)
def test_limit_counts_every_session_of_the_user(app, member, method, path, limit):
    second_client = ApiClient(app, create_session_token(commit_new_session(member.user, "Tablet", "ios")))
    for _ in range(limit):
        member.client.send_request(method, path)

    assert second_client.send_request(method, path).status_code == 429
