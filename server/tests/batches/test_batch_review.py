"""A batch does only what its review counted."""

import pytest

from countersign.proposals.batches.tasks import continue_batches
from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.batch_requests import build_selection_body, fetch_results, post_batch
from tests.support.factories import reload_row
from tests.support.proposal_requests import build_budget_body, build_pause_body, post_action, submit_approved_proposal


@pytest.fixture
def campaign(graph, account):
    """A campaign whose ad sets own the budget."""
    return create_campaign(graph, account)


@pytest.fixture
def first_ad_set(graph, campaign):
    return create_ad_set(graph, campaign, daily_budget=1000)


@pytest.fixture
def pause_id(member, approver, campaign, first_ad_set):
    return submit_approved_proposal(member, approver, build_pause_body(campaign, ad_set=first_ad_set))


@pytest.fixture
def propose_sibling_budget(graph, member, approver, campaign):
    """Approve a new budget for another ad set of the campaign, whose budget is 1000."""

    def propose_budget(budget_minor):
        ad_set = create_ad_set(graph, campaign, daily_budget=1000)
        return submit_approved_proposal(member, approver, build_budget_body(campaign, budget_minor, ad_set))

    return propose_budget


def test_uncounted_increase_is_not_sent_when_the_pause_fails(graph, member, approver, applier, add_approved):
    increase_id, campaign = add_approved()
    pause_id = submit_approved_proposal(member, approver, build_pause_body(campaign))
    graph.add_fault(method="GET", path=campaign.external_id, error="server_error")

    batch_id = post_batch(applier, "apply", [pause_id, increase_id]).json["id"]

    assert fetch_results(applier, batch_id) == {pause_id: "meta_unavailable", increase_id: "batch_item_skipped"}
    assert graph.writes == []


def test_item_that_the_review_skipped_is_not_sent(graph, applier, add_approved):
    proposal_id, _ = add_approved()

    batch_id = post_batch(applier, "apply", [proposal_id], skippedProposalIds=[proposal_id]).json["id"]

    assert fetch_results(applier, batch_id) == {proposal_id: "batch_item_skipped"}
    assert graph.writes == []


def test_skipped_item_is_counted_as_skipped(applier, add_approved):
    proposal_ids = [add_approved()[0], add_approved()[0]]

    response = post_batch(applier, "apply", proposal_ids, skippedProposalIds=proposal_ids[:1])

    assert response.json["skippedCount"] == 1


def test_review_marks_a_pause_whose_target_may_spend(applier, pause_id):
    body = build_selection_body(applier.membership.org_id, "apply", [pause_id])

    [item] = applier.client.post("/batches/summary", json=body).json["items"]

    assert item["maySpendUntilApplied"] is True


def test_increase_waits_for_an_unapplied_pause(graph, applier, first_ad_set, pause_id, propose_sibling_budget, clock):
    increase_id = propose_sibling_budget(1500)
    graph.add_fault(method="GET", path=first_ad_set.external_id, error="server_error")

    batch_id = post_batch(applier, "apply", [pause_id, increase_id]).json["id"]
    result_before_pause = fetch_results(applier, batch_id)[increase_id]
    post_action(applier, pause_id, "apply")
    clock.advance(seconds=10)
    continue_batches()

    assert result_before_pause == "pending_pause"
    assert fetch_results(applier, batch_id)[increase_id] == "succeeded"


def test_waiting_increase_spends_none_of_the_quota_that_its_pause_needs(
    graph, applier, first_ad_set, pause_id, propose_sibling_budget, clock
):
    increase_id = propose_sibling_budget(1500)
    graph.add_fault(method="GET", path=first_ad_set.external_id, error="server_error")
    post_batch(applier, "apply", [pause_id, increase_id])
    request_count = len(graph.requests)
    clock.advance(seconds=10)

    continue_batches()

    assert len(graph.requests) == request_count


def test_withdrawn_increase_does_not_wait_for_the_pause(
    graph, member, applier, first_ad_set, pause_id, propose_sibling_budget, clock
):
    increase_id = propose_sibling_budget(1500)
    graph.add_fault(method="GET", path=first_ad_set.external_id, error="server_error")
    batch_id = post_batch(applier, "apply", [pause_id, increase_id]).json["id"]
    post_action(member, increase_id, "withdraw")
    clock.advance(seconds=10)

    continue_batches()

    assert fetch_results(applier, batch_id)[increase_id] == "proposal_state_changed"


def test_increase_is_not_sent_after_a_failed_pause(graph, applier, pause_id, propose_sibling_budget):
    increase_id = propose_sibling_budget(1500)
    graph.add_fault(method="POST", error="policy_block")

    batch_id = post_batch(applier, "apply", [pause_id, increase_id]).json["id"]

    assert fetch_results(applier, batch_id) == {pause_id: "failed", increase_id: "pause_not_applied"}


def test_decrease_is_sent_after_a_failed_pause(graph, applier, pause_id, propose_sibling_budget):
    decrease_id = propose_sibling_budget(800)
    graph.add_fault(method="POST", error="policy_block")

    batch_id = post_batch(applier, "apply", [pause_id, decrease_id]).json["id"]

    assert fetch_results(applier, batch_id)[decrease_id] == "succeeded"


def test_item_waits_for_the_edit_interval(graph, member, approver, applier, campaign, clock):
    graph.edit_object(campaign.external_id, name="Renamed")
    pause_id = submit_approved_proposal(member, approver, build_pause_body(campaign))

    batch_id = post_batch(applier, "apply", [pause_id]).json["id"]
    results_during_interval = fetch_results(applier, batch_id)
    clock.advance(seconds=30)
    continue_batches()

    assert results_during_interval == {pause_id: "edit_interval"}
    assert fetch_results(applier, batch_id) == {pause_id: "succeeded"}


def test_item_whose_wait_would_outlast_the_batch_is_refused_at_once(
    member, approver, applier, campaign, first_ad_set, clock
):
    def approve_budget(budget_minor):
        body = build_budget_body(campaign, budget_minor, reload_row(first_ad_set))
        return submit_approved_proposal(member, approver, body)

    for budget_minor in (1100, 1200, 1300, 1400):
        post_action(applier, approve_budget(budget_minor), "apply")
        clock.advance(minutes=1)
    fifth_id = approve_budget(1500)

    batch_id = post_batch(applier, "apply", [fifth_id]).json["id"]

    assert fetch_results(applier, batch_id) == {fifth_id: "edit_too_soon"}
