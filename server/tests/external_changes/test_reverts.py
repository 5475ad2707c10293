from types import SimpleNamespace

import pytest

from tests.support.ad_factories import create_campaign
from tests.support.factories import reload_row
from tests.support.findings import create_running_campaign, fetch_findings, set_days
from tests.support.oversight import (
    apply_change,
    approve_and_apply,
    edit_externally,
    fetch_external_changes,
    fetch_related_changes,
)
from tests.support.proposal_requests import build_budget_body, build_pause_body, get_refusal, post_action
from tests.support.syncs import list_event_kinds, run_due_sync


@pytest.fixture
def original_id(campaign, owner):
    proposal_id = apply_change(owner, build_budget_body(campaign, 7000))["id"]
    reload_row(campaign)
    return proposal_id


def fetch_suggestion(member, proposal_id):
    return fetch_related_changes(member, proposal_id)["revert"]["suggestedChange"]


def test_applied_budget_change_suggests_its_earlier_value(member, original_id):
    assert fetch_suggestion(member, original_id) == {"type": "set_daily_budget", "dailyBudgetMinor": 5000}


def test_applied_pause_suggests_a_resume(campaign, owner):
    assert fetch_suggestion(owner, apply_change(owner, build_pause_body(campaign))["id"])["type"] == "resume"


def test_restored_value_has_no_suggestion(graph, account, campaign, member, original_id):
    edit_externally(graph, campaign, daily_budget=5000)
    run_due_sync(account)

    assert fetch_suggestion(member, original_id) is None


@pytest.fixture
def revert(campaign, member, original_id):
    return member.client.post(f"/proposals/{original_id}/revert", json=build_budget_body(campaign, 5000)).json


def test_revert_sends_no_write_before_approval(graph, revert):
    assert revert["state"] == "waiting"
    assert len(graph.writes) == 1


def test_original_links_to_its_revert(member, original_id, revert):
    expected_status = {"proposal": {"id": revert["id"], "state": "waiting"}, "suggestedChange": None}

    assert fetch_related_changes(member, original_id)["revert"] == expected_status


def test_revert_links_to_its_original(member, original_id, revert):
    assert [row["id"] for row in fetch_related_changes(member, revert["id"])["reverted"]["proposals"]] == [original_id]


def test_repeated_request_links_once(campaign, member, original_id):
    body = build_budget_body(campaign, 5000)

    responses = [member.client.post(f"/proposals/{original_id}/revert", json=body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert list_event_kinds(SimpleNamespace(id=body["id"])).count("proposal.linked_as_revert") == 1


def test_rejected_revert_can_be_proposed_again(member, owner, original_id, revert):
    post_action(owner, revert["id"], "reject")

    assert fetch_suggestion(member, original_id) is not None


def test_change_of_another_value_is_refused(campaign, member, original_id):
    response = member.client.post(f"/proposals/{original_id}/revert", json=build_pause_body(campaign))

    assert get_refusal(response) == (422, "revert_mismatch")


def test_change_of_another_campaign_is_refused(graph, account, member, original_id):
    other_campaign = create_campaign(graph, account, "Other", daily_budget=7000)

    response = member.client.post(f"/proposals/{original_id}/revert", json=build_budget_body(other_campaign, 5000))

    assert get_refusal(response) == (422, "revert_mismatch")


def test_budget_that_moves_further_from_the_earlier_value_is_refused(campaign, member, original_id):
    response = member.client.post(f"/proposals/{original_id}/revert", json=build_budget_body(campaign, 9000))

    assert get_refusal(response) == (422, "revert_mismatch")


def test_partly_restored_budget_is_a_revert(campaign, member, original_id):
    revert = member.client.post(f"/proposals/{original_id}/revert", json=build_budget_body(campaign, 6000)).json

    assert fetch_related_changes(member, original_id)["revert"]["proposal"]["id"] == revert["id"]


def test_earlier_applied_proposal_cannot_be_linked_as_a_revert(graph, account, campaign, owner):
    body = build_pause_body(campaign)
    apply_change(owner, body)
    edit_externally(graph, campaign, status="ACTIVE")
    run_due_sync(account)

    response = owner.client.post(f"/external-changes/{fetch_external_changes(owner)[0]['id']}/revert", json=body)

    assert get_refusal(response) == (422, "revert_mismatch")


def test_applied_revert_of_an_external_change_restores_the_value(graph, clock, account, campaign, owner):
    edit_externally(graph, campaign, daily_budget=9000)
    clock.advance(minutes=1)
    run_due_sync(account)
    path = f"/external-changes/{fetch_external_changes(owner)[0]['id']}/revert"

    revert_id = owner.client.post(path, json=build_budget_body(reload_row(campaign), 5000)).json["id"]
    approve_and_apply(owner, revert_id)
    run_due_sync(account)

    assert graph.campaigns[campaign.external_id].daily_budget == 5000
    assert [change["revert"]["proposal"]["state"] for change in fetch_external_changes(owner)] == ["applied"]


class TestImpactFinding:
    """The baseline has ROAS 4 at 10 per purchase. The check covers the 3 whole days after the apply."""

    @pytest.fixture
    def campaign(self, graph, account):
        return create_running_campaign(graph, account)

    @pytest.fixture
    def measure_impact(self, graph, clock, account, campaign, owner, original_id):
        def measure_findings(**day_values):
            set_days(graph, campaign, range(-4, 1), **day_values)
            clock.advance(days=4)
            run_due_sync(account)
            return [finding for finding in fetch_findings(owner) if finding["code"] == "roas_drop_after_change"]

        return measure_findings

    def test_clearly_worse_roas_names_the_proposal(self, measure_impact, original_id):
        [finding] = measure_impact(purchase_value=280)

        assert finding["value"] == 2.8
        assert finding["referenceValue"] == 4
        assert finding["proposalId"] == original_id
        assert finding["hasOtherChanges"] is False

    def test_slightly_worse_roas_is_no_finding(self, measure_impact):
        assert measure_impact(purchase_value=281) == []

    def test_low_spend_is_no_finding(self, measure_impact):
        assert measure_impact(spend=33, purchase_value=10) == []

    def test_other_change_in_the_window_is_noted(self, graph, campaign, measure_impact):
        edit_externally(graph, campaign.ad_sets[0], daily_budget=3000)

        assert [finding["hasOtherChanges"] for finding in measure_impact(purchase_value=100)] == [True]

    def test_change_that_is_no_longer_in_effect_is_no_finding(self, graph, campaign, measure_impact):
        edit_externally(graph, campaign, daily_budget=10_000)

        assert measure_impact(purchase_value=100) == []
