"""Every reader leaves the quota for two pauses, whichever process has used the rest."""

import json

import pytest
from sqlalchemy import select

from countersign.ad_accounts.credentials import commit_and_create_guarded_client
from countersign.ad_accounts.quota import QuotaReservedError, QuotaUsage
from countersign.campaigns.models import Campaign
from countersign.core.database import db
from countersign.impact.capture import capture_apply_totals
from countersign.meta_api.accounts import fetch_account
from countersign.sync.business_managers import commit_business_manager_sync
from tests.fakes.graph_api.quotas import LIMITED_TIER
from tests.support.ad_factories import create_ad_set, create_campaign
from tests.support.batch_requests import post_batch
from tests.support.proposal_requests import build_pause_body, post_action, submit_approved_proposal, submit_proposal
from tests.support.syncs import make_sync_due, run_due_sync


@pytest.fixture(autouse=True)
def limited_tier(graph):
    graph.quotas.access_tier = LIMITED_TIER


def read_until_refused(account):
    """Each read has a new client, as a read in another process has."""
    with pytest.raises(QuotaReservedError) as raised:  # noqa: PT012
        for _ in range(60):
            fetch_account(commit_and_create_guarded_client(account, 30), account.external_id)
    return raised.value


def test_two_pauses_of_ad_sets_succeed_after_all_other_reads(graph, account, owner):
    ad_sets = [create_ad_set(graph, create_campaign(graph, account), daily_budget=3000) for _ in range(2)]
    campaigns = [db.session.get_one(Campaign, ad_set.campaign_id) for ad_set in ad_sets]
    read_until_refused(account)
    bodies = [
        build_pause_body(campaign, adSetId=str(ad_set.id)) for campaign, ad_set in zip(campaigns, ad_sets, strict=True)
    ]
    proposal_ids = [submit_approved_proposal(owner, owner, body) for body in bodies]

    states = [post_action(owner, proposal_id, "apply").json["state"] for proposal_id in proposal_ids]

    assert states == ["applied", "applied"]


def test_reads_continue_after_the_stated_wait(graph, account, clock):
    clock.advance(seconds=read_until_refused(account).retry_after_seconds)

    assert fetch_account(commit_and_create_guarded_client(account, 30), account.external_id).name == account.name


def test_points_are_counted_when_meta_does_not_report_the_score(graph, account):
    graph.add_fault(count=None, headers={"X-Ad-Account-Usage": json.dumps({})})

    read_until_refused(account)

    assert len(graph.requests) == 46


def test_sync_sends_no_request_into_the_reserve(graph, account):
    read_until_refused(account)
    graph.requests.clear()

    run_due_sync(account)

    assert graph.requests == []
    assert account.sync_deferred_until is not None


def test_proposal_takes_its_baseline_from_the_cache(graph, account, campaign, member):
    read_until_refused(account)
    graph.requests.clear()

    submit_proposal(member, build_pause_body(campaign))

    assert graph.requests == []


def test_plan_options_are_refused_as_rate_limited(account, member):
    read_until_refused(account)

    assert member.client.get(f"/accounts/{account.id}/plan-options").json["code"] == "meta_rate_limited"


def test_impact_capture_sends_no_request(graph, account, campaign, owner):
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))
    post_action(owner, proposal_id, "apply")
    read_until_refused(account)
    graph.requests.clear()

    capture_apply_totals(proposal_id)

    assert graph.requests == []


def test_batch_leaves_14_points(graph, account, owner, clock):
    campaigns = [create_campaign(graph, account, daily_budget=5000) for _ in range(3)]
    proposal_ids = [submit_approved_proposal(owner, owner, build_pause_body(campaign)) for campaign in campaigns]
    graph.quotas.set_usage(account.external_id, 60, clock())

    post_batch(owner, "apply", proposal_ids)

    assert len(graph.writes) == 1
    assert db.session.scalar(select(QuotaUsage.score_points)) <= 46


def test_usage_of_an_account_that_is_no_longer_read_is_deleted(account, clock):
    run_due_sync(account)
    clock.advance(days=2)

    commit_business_manager_sync(make_sync_due(account.business_manager).id)

    assert db.session.scalars(select(QuotaUsage)).all() == []
