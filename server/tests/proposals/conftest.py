from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest

from tests.support.proposal_requests import build_budget_body, post_action, submit_approved_proposal, submit_proposal


@pytest.fixture
def waiting_id(member, campaign):
    """A waiting proposal to change the campaign's daily budget from 5000 to 7000."""
    return submit_proposal(member, build_budget_body(campaign))


@pytest.fixture
def approved_id(member, approver, campaign):
    """An approved proposal to change the campaign's daily budget from 5000 to 7000."""
    return submit_approved_proposal(member, approver, build_budget_body(campaign))


@pytest.fixture
def suspend_apply(graph, applier):
    """Start an apply in a thread and block its next Graph request of `method` for the duration of the with block."""

    @contextmanager
    def suspend(proposal_id, method):
        release = Event()
        fault = graph.add_fault(method=method, release=release)
        with ThreadPoolExecutor() as executor:
            future = executor.submit(post_action, applier, proposal_id, "apply")
            try:
                assert fault.reached.wait(30)
                yield future
            finally:
                release.set()

    return suspend
