"""A refusal, a lost response and a killed worker at each step, against a Meta that ignores idempotency keys."""

import pytest

from countersign.meta_api.writes import AdWriteClient
from countersign.proposals.plans.tasks import continue_plans
from tests.support.plan_requests import list_step_statuses, list_written_edges
from tests.support.proposal_requests import fetch_proposal, get_refusal, post_action

EDGES = ["adimages", "adcreatives", "campaigns", "adsets", "ads"]
for_each_step = pytest.mark.parametrize(("step_index", "edge"), list(enumerate(EDGES)))


class WorkerKilledError(Exception):
    pass


@pytest.fixture(autouse=True)
def ignore_idempotency_keys(graph):
    graph.honors_idempotency_keys = False


@pytest.fixture
def kill_worker(monkeypatch):
    """Run the attempt until its request to edge, and end it just before or just after Meta handles that request."""
    post_form = AdWriteClient.post_form

    def run_until_killed(edge, *, is_after_request):
        def post_or_raise(client, path, *arguments, **options):
            if not path.endswith(f"/{edge}"):
                return post_form(client, path, *arguments, **options)
            if is_after_request:
                post_form(client, path, *arguments, **options)
            raise WorkerKilledError

        with monkeypatch.context() as patch:
            patch.setattr(AdWriteClient, "post_form", post_or_raise)
            with pytest.raises(WorkerKilledError):
                continue_plans()

    return run_until_killed


def run_recovery(clock):
    """Redeliver the task at once, after the request timeout, and after the verification period."""
    for minutes in (0, 2, 14):
        clock.advance(minutes=minutes)
        continue_plans()


def build_statuses(step_index, status):
    return ["created"] * step_index + [status] + ["not_sent"] * (len(EDGES) - step_index - 1)


@for_each_step
def test_refusal_ends_the_plan_at_that_step(applier, approved_id, graph, clock, step_index, edge):
    graph.add_fault(method="POST", path=f"*/{edge}", error={"code": 100, "error_user_msg": "Not allowed."})

    proposal = post_action(applier, approved_id, "apply").json
    run_recovery(clock)

    assert proposal["failureCode"] == "platform_error"
    assert proposal["failureMessage"] == "Not allowed."
    assert list_step_statuses(proposal) == build_statuses(step_index, "refused")
    assert list_written_edges(graph) == EDGES[: step_index + 1]


def test_unpublished_app_has_its_own_failure_code(applier, approved_id, graph):
    graph.is_app_published = False

    assert post_action(applier, approved_id, "apply").json["failureCode"] == "app_not_published"


@pytest.mark.parametrize("edge", EDGES)
def test_lost_response_is_resolved_by_a_read(applier, approved_id, graph, edge):
    graph.add_fault(method="POST", path=f"*/{edge}", drops_connection=True, takes_effect=True)

    assert post_action(applier, approved_id, "apply").json["state"] == "applied"
    assert list_written_edges(graph) == EDGES


@for_each_step
def test_server_error_without_effect_ends_as_unknown(applier, approved_id, graph, clock, step_index, edge):
    graph.add_fault(method="POST", path=f"*/{edge}", error="server_error")

    post_action(applier, approved_id, "apply")
    run_recovery(clock)

    proposal = fetch_proposal(applier, approved_id)
    assert proposal["failureCode"] == "outcome_unknown"
    assert list_written_edges(graph) == EDGES[: step_index + 1]
    assert list_step_statuses(proposal) == build_statuses(step_index, "unknown")


@pytest.mark.parametrize("edge", EDGES)
def test_worker_killed_after_a_request_is_continued(applier, applying_id, graph, clock, kill_worker, edge):
    kill_worker(edge, is_after_request=True)
    run_recovery(clock)

    assert fetch_proposal(applier, applying_id)["state"] == "applied"
    assert list_written_edges(graph) == EDGES


@for_each_step
def test_worker_killed_before_a_request_never_sends_it(
    applier, applying_id, graph, clock, kill_worker, step_index, edge
):
    kill_worker(edge, is_after_request=False)
    run_recovery(clock)

    failure_code = fetch_proposal(applier, applying_id)["failureCode"]
    assert failure_code == "outcome_unknown"
    assert list_written_edges(graph) == EDGES[:step_index]


@pytest.mark.parametrize("is_recently_edited", [False, True])
def test_existing_campaign_with_the_same_values_is_not_adopted(
    applier, approved_id, graph, account, clock, is_recently_edited
):
    values = {"status": "PAUSED", "objective": "OUTCOME_SALES", "daily_budget": 5000}
    existing = graph.add_campaign(account.external_id, "Winter launch", **values)
    if is_recently_edited:
        graph.add_ad_set(existing.id)
        existing.updated_time = clock()
    graph.add_fault(method="POST", path="*/campaigns", error="server_error")

    post_action(applier, approved_id, "apply")
    run_recovery(clock)

    assert list_step_statuses(fetch_proposal(applier, approved_id)) == build_statuses(2, "unknown")


def test_failure_links_to_the_created_campaign(applier, approved_id, graph):
    graph.add_fault(method="POST", path="*/ads", error="rate_limited")

    proposal = post_action(applier, approved_id, "apply").json

    assert proposal["adsManagerUrl"].endswith(f"selected_campaign_ids={next(iter(graph.campaigns))}")


def test_failed_plan_cannot_be_applied_again(applier, approved_id, graph):
    graph.add_fault(method="POST", error="rate_limited")
    post_action(applier, approved_id, "apply")

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "proposal_state_changed")
