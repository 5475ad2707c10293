"""Findings concern only campaigns that the team expects to deliver."""

from datetime import timedelta

import pytest

from countersign.findings.rules import commit_rule_creation
from tests.fakes.clock import START_TIME
from tests.support.findings import build_rule_values, clear_days, fetch_finding_codes
from tests.support.insights import sync_accounts


@pytest.fixture
def ad_set(graph, campaign):
    """The fake's ad set of a campaign that has had no delivery since the day before yesterday."""
    clear_days(graph, campaign, [0, 1])
    return graph.campaigns[campaign.external_id].ad_sets[0]


def test_end_of_the_schedule_hides_a_finding_without_a_sync(graph, clock, account, ad_set, member):
    graph.add_ad(ad_set.id)
    ad_set.end_time = START_TIME + timedelta(hours=1)
    sync_accounts(account)
    assert fetch_finding_codes(member) == ["no_delivery"]

    clock.advance(hours=2)

    assert fetch_finding_codes(member) == []


def test_campaign_whose_ads_are_all_paused_has_no_finding(graph, account, ad_set, member):
    graph.add_ad(ad_set.id, status="PAUSED")

    sync_accounts(account)

    assert fetch_finding_codes(member) == []


def test_scheduled_campaign_reports_only_its_rejected_ads(graph, account, ad_set, owner):
    commit_rule_creation(owner.membership, build_rule_values("spend", "below", "1000"))
    ad_set.start_time = START_TIME + timedelta(days=2)
    graph.add_ad(ad_set.id)
    graph.add_ad(ad_set.id, review_feedback={"Policy": "Not allowed."})

    sync_accounts(account)

    assert fetch_finding_codes(owner) == ["rejected_ads"]
