"""Large accounts on Meta's Limited tier, with the scheduler's ticks on the fake clock."""

from datetime import timedelta

import pytest
from sqlalchemy import func, select

from countersign.campaigns.models import Ad, Campaign
from countersign.core.database import db
from countersign.metrics.models import AccountDayMetrics, AdDayMetrics
from countersign.sync.tasks import enqueue_due_syncs
from tests.fakes.graph_api.quotas import LIMITED_TIER
from tests.support.factories import reload_row
from tests.support.proposal_requests import build_pause_body, post_action, submit_approved_proposal
from tests.support.syncs import make_sync_due

TICK = timedelta(seconds=30)
ADS_PER_AD_SET = 5
AD_SETS_PER_CAMPAIGN = 4
# Two reads, the write and its verification, for an ad set.
PAUSE_POINTS = 6


@pytest.fixture
def limited_account(graph, account):
    graph.quotas.access_tier = LIMITED_TIER
    return make_sync_due(account)


def add_ads(graph, account, ad_count, *, day_count=0, status="ACTIVE"):
    """Each ad has spent 1 on each of the last day_count days."""
    days = [graph.clock().date() - timedelta(days=age) for age in range(day_count)]
    for _ in range(ad_count // ADS_PER_AD_SET // AD_SETS_PER_CAMPAIGN):
        campaign = graph.add_campaign(account.external_id, daily_budget=5000, status=status)
        ad_sets = [graph.add_ad_set(campaign.id) for _ in range(AD_SETS_PER_CAMPAIGN)]
        for ad in [graph.add_ad(ad_set.id) for ad_set in ad_sets for _ in range(ADS_PER_AD_SET)]:
            for day in days:
                graph.set_insights(ad.id, day, spend=1)


def generate_ticks(clock, duration):
    """Run the due syncs, and yield before the clock advances."""
    for _ in range(duration // TICK):
        enqueue_due_syncs()
        yield
        clock.advance(seconds=TICK.total_seconds())


def run_scheduler_until(clock, is_done, **duration):
    """Return whether is_done became true within the duration."""
    return any(is_done() for _ in generate_ticks(clock, timedelta(**duration)))


def sum_spend(model):
    return db.session.scalar(select(func.sum(model.spend)))


def count_rows(model, **filters):
    return db.session.scalar(select(func.count()).select_from(model).filter_by(**filters))


def test_import_of_3000_delivering_ads_leaves_two_pauses_at_every_tick(graph, limited_account, clock):
    add_ads(graph, limited_account, 3000, day_count=10)
    graph_account, free_points = graph.accounts[limited_account.external_id], []

    for _ in generate_ticks(clock, timedelta(minutes=30)):
        free_points.append(graph.quotas.count_free_points(graph_account, clock()))

    assert min(free_points) >= 2 * PAUSE_POINTS
    assert graph.quotas.refusal_count == 0
    assert reload_row(limited_account).last_synced_at is not None


def test_pause_succeeds_while_the_import_waits_for_quota(graph, limited_account, owner):
    graph.max_page_size = 1
    add_ads(graph, limited_account, 200)
    enqueue_due_syncs()
    campaign = db.session.scalars(select(Campaign)).first()
    proposal_id = submit_approved_proposal(owner, owner, build_pause_body(campaign))

    response = post_action(owner, proposal_id, "apply")

    assert reload_row(limited_account).sync_deferred_until is not None
    assert response.json["state"] == "applied"


def test_account_of_20000_mostly_archived_ads_gets_its_totals_before_its_archive(graph, limited_account, clock):
    add_ads(graph, limited_account, 19_500, status="ARCHIVED")
    add_ads(graph, limited_account, 500, day_count=7)

    assert run_scheduler_until(clock, lambda: sum_spend(AccountDayMetrics) == 500 * 7, minutes=30)
    assert count_rows(Campaign, status="ACTIVE") == 25
    assert count_rows(Ad) < 20_000
    assert run_scheduler_until(clock, lambda: reload_row(limited_account).last_synced_at, hours=1)
    assert count_rows(Ad) == 20_000


def test_account_of_4000_ads_with_pages_of_125_gets_its_totals_before_its_ad_rows(graph, limited_account, clock):
    graph.max_page_size = 125
    add_ads(graph, limited_account, 4000, day_count=7)

    assert run_scheduler_until(clock, lambda: sum_spend(AccountDayMetrics) == 4000 * 7, minutes=30)
    assert run_scheduler_until(clock, lambda: sum_spend(AdDayMetrics) == 4000 * 7, minutes=330)
    assert graph.quotas.refusal_count == 0
