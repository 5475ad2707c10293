import pytest

from tests.support.ad_factories import create_account, create_campaign
from tests.support.factories import update_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    fetch_proposal,
    post_action,
    submit_proposal,
)


def list_ids(viewer, state_group="waiting", **filters):
    query = {"orgId": viewer.membership.org_id, "stateGroup": state_group, **filters}
    return [proposal["id"] for proposal in viewer.client.get("/proposals", query_string=query).json["items"]]


@pytest.fixture
def other_campaign(graph, organization):
    return create_campaign(graph, create_account(graph, organization), "München Showroom", daily_budget=5000)


def test_filter_by_account(member, waiting_id, other_campaign):
    other_id = submit_proposal(member, build_budget_body(other_campaign))

    assert list_ids(member, accountId=other_campaign.ad_account_id) == [other_id]


def test_filter_by_proposer(owner, campaign, waiting_id):
    other_id = submit_proposal(owner, build_budget_body(campaign))

    assert list_ids(owner, proposedById=owner.membership.user_id) == [other_id]


def test_filter_by_type(member, campaign, waiting_id):
    pause_id = submit_proposal(member, build_pause_body(campaign))

    assert list_ids(member, type="pause") == [pause_id]


@pytest.mark.parametrize("search", ["MÜNCHEN", "  showroom   lifted ", "%", "_", "\\", "/"])
def test_search_terms_match_as_literal_text(member, waiting_id, other_campaign, clock, search):
    other_id = submit_proposal(member, build_pause_body(other_campaign, reason=r"Lifted 20% by a_b c\d e/f"))
    clock.advance(hours=25)

    assert list_ids(member, "decided", search=search) == [other_id]


def test_search_for_a_common_campaign_name(member, waiting_id, monkeypatch):
    monkeypatch.setattr("countersign.proposals.filters.MAX_INLINE_CAMPAIGN_IDS", 0)

    assert list_ids(member, search="test campaign") == [waiting_id]


def test_proposers_of_inaccessible_accounts_are_not_listed(member, owner, account, waiting_id, other_campaign):
    submit_proposal(owner, build_pause_body(other_campaign))
    update_row(member.membership, account_ids=[account.id])

    proposers = member.client.get(f"/proposals/proposers?orgId={member.membership.org_id}").json["items"]

    assert [proposer["id"] for proposer in proposers] == [str(member.membership.user_id)]


def test_campaign_lists_only_its_open_proposals(member, campaign, waiting_id, other_campaign):
    submit_proposal(member, build_pause_body(other_campaign))
    post_action(member, submit_proposal(member, build_pause_body(campaign)), "withdraw")

    proposals = member.client.get(f"/campaigns/{campaign.id}/open-proposals").json["items"]

    assert [proposal["id"] for proposal in proposals] == [waiting_id]


def test_open_proposal_cannot_be_proposed_again(member, waiting_id):
    assert not fetch_proposal(member, waiting_id)["canProposeAgain"]


def test_rejected_proposal_can_be_proposed_again(member, approver, waiting_id):
    post_action(approver, waiting_id, "reject")

    assert fetch_proposal(member, waiting_id)["canProposeAgain"]


def test_pause_of_a_paused_campaign_cannot_be_proposed_again(member, approver, campaign):
    proposal_id = submit_proposal(member, build_pause_body(campaign))
    post_action(approver, proposal_id, "reject")
    update_row(campaign, status="PAUSED")

    assert not fetch_proposal(member, proposal_id)["canProposeAgain"]
