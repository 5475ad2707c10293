"""A plan with five ads and five images needs more points than the Limited tier leaves it in one window."""

import pytest

from countersign.proposals.plans.tasks import continue_plans
from tests.fakes.graph_api.quotas import LIMITED_TIER
from tests.support.image_requests import upload_image
from tests.support.plan_requests import build_ad
from tests.support.proposal_requests import (
    build_pause_body,
    fetch_proposal,
    post_action,
    set_write_stop,
    submit_approved_proposal,
)


@pytest.fixture
def body(body, graph, member):
    graph.quotas.access_tier = LIMITED_TIER
    ads = [build_ad(upload_image(member, color)) for color in ("red", "blue", "green", "black", "white")]
    return body | {"after": body["after"] | {"ads": ads}}


@pytest.fixture
def waiting_id(applier, approved_id):
    assert post_action(applier, approved_id, "apply").json["state"] == "applying"
    return approved_id


@pytest.mark.parametrize("delay_minutes", [5, 60])
def test_plan_is_completed_in_a_later_window(applier, waiting_id, graph, clock, delay_minutes):
    clock.advance(minutes=delay_minutes)

    continue_plans()

    assert fetch_proposal(applier, waiting_id)["state"] == "applied"
    assert graph.quotas.refusal_count == 0


def test_waiting_plan_sends_no_request(waiting_id, graph):
    request_count = len(graph.requests)

    continue_plans()

    assert len(graph.requests) == request_count


def test_pause_is_applied_while_a_plan_waits(campaign, waiting_id, owner):
    pause_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))

    assert post_action(owner, pause_id, "apply").json["state"] == "applied"


def test_stop_ends_a_waiting_plan(admin, waiting_id):
    set_write_stop(admin)

    continue_plans()

    assert fetch_proposal(admin, waiting_id)["failureCode"] == "writes_stopped"


def test_attempt_ends_after_one_window_per_step(applier, waiting_id, clock):
    clock.advance(minutes=17 * 5 + 1)

    continue_plans()

    assert fetch_proposal(applier, waiting_id)["failureCode"] == "timed_out"
