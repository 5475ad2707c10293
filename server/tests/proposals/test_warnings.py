"""The rules that the app shows and does not repeat: mayStillSpend and the confirmation of a large budget change."""

from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from countersign.core.runtime import get_now
from countersign.proposals.apply.attempts import commit_attempt_start
from tests.support.ad_factories import create_ad_set
from tests.support.assistant_requests import ask_with_calls, build_budget_call
from tests.support.factories import update_row
from tests.support.proposal_requests import (
    build_pause_body,
    fetch_proposal,
    post_action,
    set_write_stop,
    submit_approved_proposal,
)


@pytest.fixture
def pause_id(member, approver, campaign):
    return submit_approved_proposal(member, approver, build_pause_body(campaign))


def test_pause_that_can_be_applied_has_no_warning(applier, pause_id):
    assert fetch_proposal(applier, pause_id)["mayStillSpend"] is False


def test_applied_pause_has_no_warning(applier, pause_id):
    assert post_action(applier, pause_id, "apply").json["mayStillSpend"] is False


def test_expired_pause_may_still_spend(clock, applier, pause_id):
    clock.advance(hours=25)

    assert fetch_proposal(applier, pause_id)["mayStillSpend"] is True


@pytest.mark.parametrize("status", ["PAUSED", "ARCHIVED", "DELETED"])
def test_expired_pause_of_an_inactive_campaign_has_no_warning(clock, applier, campaign, pause_id, status):
    clock.advance(hours=25)
    update_row(campaign, status=status)

    assert fetch_proposal(applier, pause_id)["mayStillSpend"] is False


def test_expired_pause_of_an_ended_campaign_has_no_warning(clock, applier, campaign, pause_id):
    update_row(campaign, stop_at=get_now() + timedelta(hours=1))
    clock.advance(hours=25)

    assert fetch_proposal(applier, pause_id)["mayStillSpend"] is False


def test_expired_pause_of_an_ad_set_in_a_paused_campaign_has_no_warning(graph, clock, member, approver, campaign):
    body = build_pause_body(campaign, ad_set=create_ad_set(graph, campaign))
    proposal_id = submit_approved_proposal(member, approver, body)
    clock.advance(hours=25)
    update_row(campaign, status="PAUSED")

    assert fetch_proposal(member, proposal_id)["mayStillSpend"] is False


def test_pause_that_was_made_in_meta_meanwhile_has_no_warning(graph, applier, campaign, pause_id):
    graph.edit_object(campaign.external_id, status="PAUSED")

    post_action(applier, pause_id, "apply")

    assert fetch_proposal(applier, pause_id)["mayStillSpend"] is False


def test_approved_pause_may_spend_until_applied(applier, pause_id):
    assert fetch_proposal(applier, pause_id)["maySpendUntilApplied"] is True


def test_expired_budget_change_has_no_warning(clock, applier, approved_id):
    clock.advance(hours=25)

    assert fetch_proposal(applier, approved_id)["mayStillSpend"] is False


def test_pause_during_a_stop_may_still_spend(owner, pause_id):
    set_write_stop(owner)

    assert fetch_proposal(owner, pause_id)["mayStillSpend"] is True


def test_pause_whose_apply_got_no_answer_may_still_spend(graph, applier, pause_id):
    graph.add_fault(method="GET", body="Bad gateway", http_status=502)
    post_action(applier, pause_id, "apply")

    assert fetch_proposal(applier, pause_id)["mayStillSpend"] is True


def test_pause_behind_another_apply_may_still_spend(applier, pause_id, approved_id):
    commit_attempt_start(UUID(approved_id), applier.user.id)

    assert fetch_proposal(applier, pause_id)["mayStillSpend"] is True


def test_pause_that_a_batch_could_not_apply_may_still_spend(graph, applier, pause_id, campaign):
    graph.add_fault(method="GET", path=campaign.external_id, body="Bad gateway", http_status=502)
    body = {"id": str(uuid4()), "orgId": str(applier.membership.org_id), "action": "apply", "proposalIds": [pause_id]}

    [item] = applier.client.post("/batches", json=body).json["items"]

    assert item["mayStillSpend"] is True


def test_budget_needs_confirmation_from_twice_the_current_amount(member, campaign):
    limits = member.client.get(f"/campaigns/{campaign.id}").json["budgetLimits"]

    assert limits["confirmAtOrAboveMinor"] == 10_000


def test_budget_needs_confirmation_from_half_the_current_amount(member, campaign):
    limits = member.client.get(f"/campaigns/{campaign.id}").json["budgetLimits"]

    assert limits["confirmAtOrBelowMinor"] == 2500


@pytest.mark.parametrize(("daily_budget", "expected"), [(25, True), (25.01, False), (99.99, False), (100, True)])
def test_draft_needs_confirmation_from_a_factor_of_two(member, campaign, daily_budget, expected):
    [draft] = ask_with_calls(member, build_budget_call(campaign, daily_budget))["drafts"]

    assert draft["needsConfirmation"] is expected
