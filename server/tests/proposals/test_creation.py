from datetime import datetime, timedelta

import pytest

from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_member, reload_row, update_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    build_resume_body,
    get_refusal,
    submit_proposal,
)


def post_proposal(proposer, body):
    return proposer.client.post("/proposals", json=body)


def get_lifetime(proposal):
    return datetime.fromisoformat(proposal["expiresAt"]) - datetime.fromisoformat(proposal["createdAt"])


def test_proposal_starts_waiting_without_a_write(member, campaign, graph):
    response = post_proposal(member, build_pause_body(campaign))

    assert response.status_code == 201
    assert response.json["state"] == "waiting"
    assert graph.writes == []


def test_expiry_defaults_to_24_hours(member, campaign):
    assert get_lifetime(post_proposal(member, build_pause_body(campaign)).json) == timedelta(hours=24)


@pytest.mark.parametrize("hours", [1, 168])
def test_expiry_can_be_set(member, campaign, hours):
    response = post_proposal(member, build_pause_body(campaign, expiresInHours=hours))

    assert get_lifetime(response.json) == timedelta(hours=hours)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("expiresInHours", 0),
        ("expiresInHours", 169),
        ("reason", "   "),
        ("reason", "x" * 2001),
        ("reason", "a\x00b"),
        ("after", {"dailyBudgetMinor": 7000.5}),
        ("after", {"dailyBudgetMinor": "7000"}),
        ("after", {"dailyBudgetMinor": 10**30}),
        ("after", {"status": "PAUSED"}),
        ("after", {"dailyBudgetMinor": 7000, "status": "PAUSED"}),
    ],
)
def test_invalid_field_is_named_in_the_refusal(member, campaign, field, value):
    response = post_proposal(member, build_budget_body(campaign) | {field: value})

    assert get_refusal(response) == (422, "validation_failed")
    assert list(response.json["details"]["fields"]) == [field]


def test_pause_cannot_carry_the_values_of_a_resume(member, campaign):
    body = build_resume_body(campaign) | {"type": "pause"}

    assert get_refusal(post_proposal(member, body)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("budget_minor", "code"), [(99, "budget_too_low"), (50_001, "budget_too_high"), (5000, "budget_unchanged")]
)
def test_budget_outside_the_limits_is_refused(member, campaign, budget_minor, code):
    assert get_refusal(post_proposal(member, build_budget_body(campaign, budget_minor))) == (422, code)


@pytest.mark.parametrize("budget_minor", [100, 50_000])
def test_budget_at_a_limit_is_accepted(member, campaign, budget_minor):
    assert post_proposal(member, build_budget_body(campaign, budget_minor)).status_code == 201


@pytest.mark.parametrize("role", ["admin", "owner"])
def test_admin_may_exceed_ten_times_the_budget(organization, campaign, role):
    assert post_proposal(create_member(organization, role), build_budget_body(campaign, 50_001)).status_code == 201


def test_budget_in_an_unlisted_currency_is_refused(member, account, campaign):
    update_row(account, currency_offset=None)

    assert get_refusal(post_proposal(member, build_budget_body(campaign))) == (409, "change_not_available")


def test_campaign_without_its_own_daily_budget_refuses_a_budget(member, graph, account):
    campaign = create_campaign(graph, account, lifetime_budget=90_000)
    body = build_budget_body(campaign) | {"before": {"dailyBudgetMinor": 90_000}}

    assert get_refusal(post_proposal(member, body)) == (409, "campaign_changed")


def test_ad_set_of_another_campaign_is_not_found(member, graph, account, campaign):
    other_ad_set = create_ad_set(graph, create_campaign(graph, account), daily_budget=2000)

    assert post_proposal(member, build_budget_body(campaign, ad_set=other_ad_set)).status_code == 404


def test_stale_before_value_is_refused_with_the_current_value(member, campaign, graph):
    graph.edit_object(campaign.external_id, daily_budget=9000)

    response = post_proposal(member, build_budget_body(campaign))

    assert get_refusal(response) == (409, "campaign_changed")
    assert response.json["details"] == {"status": "ACTIVE", "dailyBudgetMinor": 9000}


def test_meta_read_of_a_refused_proposal_updates_the_cache(member, campaign, graph):
    graph.edit_object(campaign.external_id, daily_budget=9000)

    post_proposal(member, build_budget_body(campaign))

    assert reload_row(campaign).daily_budget_minor == 9000


def test_archived_campaign_refuses_a_budget(member, campaign, graph):
    graph.edit_object(campaign.external_id, status="ARCHIVED")

    assert get_refusal(post_proposal(member, build_budget_body(campaign))) == (409, "change_not_available")


@pytest.mark.parametrize("error", ["server_error", "rate_limited"])
def test_baseline_comes_from_the_cache_when_meta_does_not_answer(member, campaign, graph, error):
    graph.add_fault(error=error)

    assert post_proposal(member, build_pause_body(campaign)).status_code == 201


def test_expired_token_refuses_a_budget(member, campaign, graph):
    graph.add_fault(error="token_expired")

    assert get_refusal(post_proposal(member, build_budget_body(campaign))) == (409, "account_unreadable")


def test_repeated_request_returns_the_stored_proposal(member, campaign):
    body = build_pause_body(campaign)

    assert post_proposal(member, body).json == post_proposal(member, body).json


def test_concurrent_repeats_store_one_proposal(member, campaign):
    body = build_pause_body(campaign)

    responses = run_concurrently(*[lambda: post_proposal(member, body)] * 5)

    assert {(response.status_code, len(response.json["timeline"])) for response in responses} == {(201, 1)}


def test_repeated_id_with_another_body_is_refused(member, campaign):
    body = build_budget_body(campaign, 7000)
    submit_proposal(member, body)

    response = post_proposal(member, body | {"after": {"dailyBudgetMinor": 8000}})

    assert get_refusal(response) == (409, "proposal_id_conflict")


def test_repeated_id_from_another_proposer_is_refused(member, approver, campaign):
    body = build_pause_body(campaign)
    submit_proposal(member, body)

    assert get_refusal(post_proposal(approver, body)) == (409, "proposal_id_conflict")


@pytest.mark.parametrize("promotion_type", ["AUTOMATED_SHOPPING_ADS", "SMART_APP_PROMOTION"])
def test_legacy_advantage_plus_campaign_offers_only_a_pause(member, account, graph, promotion_type):
    campaign = create_campaign(graph, account, daily_budget=5000, smart_promotion_type=promotion_type)

    detail = member.client.get(f"/campaigns/{campaign.id}").json

    assert detail["allowedActions"] == ["pause"]
    assert detail["budgetReadOnlyReason"] == "legacy_advantage_plus"


def test_budget_of_a_legacy_advantage_plus_campaign_is_refused(member, account, graph):
    campaign = create_campaign(graph, account, daily_budget=5000, smart_promotion_type="AUTOMATED_SHOPPING_ADS")

    response = member.client.post("/proposals", json=build_budget_body(campaign))

    assert get_refusal(response) == (409, "change_not_available")
