from datetime import timedelta

import pytest

from countersign.ad_accounts.credentials import create_graph_client
from countersign.core.database import db
from countersign.meta_api.client import GraphClient
from countersign.meta_api.objects import fetch_campaign
from countersign.proposals.cache_updates import store_campaigns
from countersign.proposals.invalidation import mark_changed_proposals
from tests.support.ad_factories import cache_campaign, create_ad_set, create_campaign
from tests.support.factories import reload_row
from tests.support.proposal_requests import (
    build_budget_body,
    build_pause_body,
    build_resume_body,
    fetch_proposal,
    get_refusal,
    post_action,
    submit_approved_proposal,
    submit_proposal,
)
from tests.support.syncs import run_due_sync


def assert_apply_is_out_of_date(applier, proposal_id, graph):
    assert get_refusal(post_action(applier, proposal_id, "apply")) == (409, "proposal_out_of_date")
    assert fetch_proposal(applier, proposal_id)["state"] == "out_of_date"
    assert graph.writes == []


def test_budget_edit_with_unchanged_updated_time_is_out_of_date(applier, approved_id, campaign, graph):
    graph.edit_object(campaign.external_id, daily_budget=9000)
    assert graph.campaigns[campaign.external_id].updated_time == campaign.platform_updated_at

    assert_apply_is_out_of_date(applier, approved_id, graph)


@pytest.mark.parametrize(
    "edit", [{"name": "Renamed"}, {"status": "PAUSED"}, {"status": "DELETED"}, {"spend_cap": 10**6}]
)
def test_campaign_edit_is_out_of_date(applier, approved_id, campaign, graph, edit):
    graph.edit_object(campaign.external_id, **edit)

    assert_apply_is_out_of_date(applier, approved_id, graph)


def test_out_of_date_proposal_lists_what_changed(applier, approved_id, campaign, graph):
    graph.edit_object(campaign.external_id, daily_budget=9000)
    post_action(applier, approved_id, "apply")

    assert fetch_proposal(applier, approved_id)["baselineDifferences"] == [
        {
            "objectType": "campaign",
            "objectName": campaign.name,
            "field": "daily_budget_minor",
            "before": 5000,
            "after": 9000,
        }
    ]


def test_resume_is_out_of_date_after_an_ad_set_budget_edit(member, owner, graph, account):
    campaign = create_campaign(graph, account, status="PAUSED")
    ad_set = create_ad_set(graph, campaign, daily_budget=2000)
    proposal_id = submit_approved_proposal(member, owner, build_resume_body(campaign))
    graph.edit_object(ad_set.external_id, daily_budget=200_000)

    assert_apply_is_out_of_date(owner, proposal_id, graph)


def test_resume_is_out_of_date_after_an_ad_set_is_added(member, owner, graph, account):
    campaign = create_campaign(graph, account, status="PAUSED")
    proposal_id = submit_approved_proposal(member, owner, build_resume_body(campaign))
    graph.add_ad_set(campaign.external_id, daily_budget=2000)

    assert_apply_is_out_of_date(owner, proposal_id, graph)


def test_ad_set_change_is_out_of_date_after_its_campaign_is_paused(member, owner, graph, account):
    campaign = create_campaign(graph, account)
    ad_set = create_ad_set(graph, campaign, daily_budget=2000)
    proposal_id = submit_approved_proposal(member, owner, build_budget_body(campaign, 2500, ad_set))
    graph.edit_object(campaign.external_id, status="PAUSED")

    assert_apply_is_out_of_date(owner, proposal_id, graph)


def test_baseline_from_a_stale_cache_is_out_of_date(member, owner, campaign, graph):
    graph.edit_object(campaign.external_id, daily_budget=9000)
    graph.add_fault(error="server_error")
    proposal_id = submit_approved_proposal(member, owner, build_budget_body(campaign))

    assert_apply_is_out_of_date(owner, proposal_id, graph)


def test_apply_marks_other_proposals_on_the_same_object(applier, approved_id, waiting_id):
    post_action(applier, approved_id, "apply")

    assert fetch_proposal(applier, waiting_id)["state"] == "out_of_date"


def test_apply_keeps_a_proposal_on_a_sibling_ad_set_open(member, owner, graph, account):
    campaign = create_campaign(graph, account)
    first_ad_set, second_ad_set = (create_ad_set(graph, campaign, daily_budget=2000) for _ in range(2))
    first_id = submit_approved_proposal(member, owner, build_budget_body(campaign, 2500, first_ad_set))
    second_id = submit_proposal(member, build_budget_body(campaign, 2500, second_ad_set))

    post_action(owner, first_id, "apply")

    assert fetch_proposal(owner, second_id)["state"] == "waiting"


def test_later_cached_read_marks_an_open_proposal(member, waiting_id, account, campaign, graph):
    graph.edit_object(campaign.external_id, daily_budget=9000)
    cache_campaign(account, campaign.external_id)

    mark_changed_proposals(account.id)
    db.session.commit()

    assert fetch_proposal(member, waiting_id)["state"] == "out_of_date"


def test_read_older_than_the_cache_is_ignored(member, account, campaign, graph, clock):
    earlier_values = fetch_campaign(
        create_graph_client(GraphClient, account.business_manager, 30), campaign.external_id
    )
    earlier_time = clock() + timedelta(seconds=1)
    clock.advance(seconds=2)
    graph.edit_object(campaign.external_id, daily_budget=9000)
    proposal_id = submit_proposal(member, build_budget_body(campaign) | {"before": {"dailyBudgetMinor": 9000}})

    store_campaigns(account, [earlier_values], earlier_time)
    mark_changed_proposals(account.id)
    db.session.commit()

    assert reload_row(campaign).daily_budget_minor == 9000
    assert fetch_proposal(member, proposal_id)["state"] == "waiting"


def test_changed_currency_makes_a_budget_out_of_date(applier, approved_id, account, graph):
    graph.accounts[account.external_id].currency = "JPY"

    assert get_refusal(post_action(applier, approved_id, "apply")) == (409, "proposal_out_of_date")
    [difference] = fetch_proposal(applier, approved_id)["baselineDifferences"]
    assert difference["field"] == "currency"
    assert difference["before"] == "USD"
    assert difference["after"] == "JPY"


def test_sync_of_a_changed_currency_marks_a_budget_out_of_date(member, approved_id, account, graph):
    graph.accounts[account.external_id].currency = "JPY"

    run_due_sync(account)

    assert fetch_proposal(member, approved_id)["state"] == "out_of_date"


def test_changed_currency_does_not_block_a_pause(member, approver, applier, account, campaign, graph):
    pause_id = submit_approved_proposal(member, approver, build_pause_body(campaign))
    graph.accounts[account.external_id].currency = "JPY"

    assert post_action(applier, pause_id, "apply").json["state"] == "applied"
