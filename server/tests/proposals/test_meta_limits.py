"""Refusals by Meta that apply foresees, so that the approval is kept."""

import pytest

from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.factories import reload_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    get_refusal,
    post_action,
    submit_approved_proposal,
)
from tests.support.syncs import run_due_sync


@pytest.fixture
def apply_new_proposal(member, approver, applier):
    def apply_body(body):
        return post_action(applier, submit_approved_proposal(member, approver, body), "apply")

    return apply_body


def test_nearly_spent_quota_keeps_the_approval(applier, approved_id, account, graph, clock):
    graph.quotas.access_tier = "development_access"
    graph.quotas.set_usage(account.external_id, 95, clock())

    response = post_action(applier, approved_id, "apply")

    assert get_refusal(response) == (409, "meta_rate_limited")
    assert response.json["details"]["retryAfterSeconds"] > 0
    assert fetch_proposal(applier, approved_id)["state"] == "approved"
    assert graph.writes == []


def test_full_tier_writes_at_99_percent(applier, approved_id, account, graph, clock):
    graph.quotas.set_usage(account.external_id, 99, clock())

    assert post_action(applier, approved_id, "apply").json["state"] == "applied"


def test_write_soon_after_another_write_says_when_to_retry(apply_new_proposal, campaign, graph, clock):
    apply_new_proposal(build_budget_body(campaign))
    clock.advance(seconds=10)

    response = apply_new_proposal(build_pause_body(campaign))

    assert get_refusal(response) == (409, "edit_too_soon")
    assert response.json["details"]["retryAfterSeconds"] == 20
    assert len(graph.writes) == 1


def test_edit_interval_starts_at_the_end_of_a_slow_write(
    apply_new_proposal, approved_id, account, campaign, suspend_apply, clock
):
    with suspend_apply(approved_id, "POST"):
        clock.advance(seconds=4)
    run_due_sync(account)
    clock.advance(seconds=27)

    response = apply_new_proposal(build_pause_body(campaign))

    assert get_refusal(response) == (409, "edit_too_soon")


@pytest.mark.parametrize("edit", [{"name": "Renamed"}, {"daily_budget": 6000}])
def test_write_soon_after_an_edit_in_meta_succeeds_later(member, approver, applier, campaign, graph, clock, edit):
    clock.advance(seconds=1)
    graph.edit_object(campaign.external_id, **edit)
    proposal_id = submit_approved_proposal(member, approver, build_pause_body(campaign))

    refusal = get_refusal(post_action(applier, proposal_id, "apply"))
    clock.advance(seconds=30)

    assert refusal == (409, "edit_too_soon")
    assert post_action(applier, proposal_id, "apply").json["state"] == "applied"


def test_write_soon_after_a_synced_budget_edit_keeps_the_approval(apply_new_proposal, account, campaign, graph, clock):
    clock.advance(seconds=1)
    graph.edit_object(campaign.external_id, daily_budget=6000)
    run_due_sync(account)

    assert get_refusal(apply_new_proposal(build_pause_body(campaign))) == (409, "edit_too_soon")


def test_edit_of_a_campaign_does_not_delay_its_ad_set(apply_new_proposal, campaign, graph):
    ad_set = create_ad_set(graph, campaign)
    apply_new_proposal(build_budget_body(campaign))

    assert apply_new_proposal(build_pause_body(campaign, ad_set=ad_set)).json["state"] == "applied"


def test_fifth_ad_set_budget_in_an_hour_waits(apply_new_proposal, account, graph, clock):
    campaign = create_campaign(graph, account)
    ad_set = create_ad_set(graph, campaign, daily_budget=1000)
    for budget_minor in (1100, 1200, 1300, 1400):
        apply_new_proposal(build_budget_body(campaign, budget_minor, reload_row(ad_set)))
        clock.advance(minutes=1)

    response = apply_new_proposal(build_budget_body(campaign, 1500, reload_row(ad_set)))

    assert get_refusal(response) == (409, "edit_too_soon")
    assert response.json["details"]["retryAfterSeconds"] == 56 * 60


def test_write_that_meta_refuses_for_its_edit_interval_fails(applier, approved_id, graph):
    graph.add_fault(method="POST", error="concurrent_edit_limit")

    assert post_action(applier, approved_id, "apply").json["state"] == "failed"


def test_budget_of_a_legacy_advantage_plus_campaign_is_not_sent(applier, approved_id, campaign, graph):
    """Release 0.1.0 accepted such a proposal."""
    graph.campaigns[campaign.external_id].smart_promotion_type = "AUTOMATED_SHOPPING_ADS"

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "legacy_advantage_plus")
    assert graph.writes == []


def test_pause_of_a_legacy_advantage_plus_campaign_is_tried(apply_new_proposal, account, graph):
    campaign = create_campaign(graph, account, daily_budget=5000, smart_promotion_type="AUTOMATED_SHOPPING_ADS")

    apply_new_proposal(build_pause_body(campaign))

    assert len(graph.writes) == 1
