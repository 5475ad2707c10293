"""Loads the agency into a FakeGraphApi."""

import itertools
import re
import unicodedata
from datetime import UTC, datetime, timedelta

from countersign.meta_api.currencies import get_currency_offset
from dev.agency.catalog import AD_ACCOUNT_PROFILES
from dev.agency.delivery import CampaignDelivery
from dev.agency.profiles import AdAccountProfile, Anomaly, BudgetType, CampaignProfile
from tests.fakes.graph_api import FakeGraphApi
from tests.fakes.graph_api.records import AdAccount, Campaign

BUSINESS_ID = "410275583920164"
BUSINESS_NAME = "Harborlight Media"

# Constant, like the ids, so that restarting the fake does not make stored proposals out of date.
UPDATED_TIME = datetime(2026, 9, 1, 9, 30, tzinfo=UTC)
LIFETIME_DAY_COUNT = 60
AD_NAMES = (("Product video 15s", "Bestsellers carousel"), ("Customer review", "Lifestyle photo"))
AD_SET_BUDGET_PERCENTS = (60, 40)
GOALS_BY_OBJECTIVE = {"OUTCOME_SALES": "OFFSITE_CONVERSIONS", "OUTCOME_TRAFFIC": "LINK_CLICKS"}
REVIEW_FEEDBACK = {"Health and wellness": "Ads can't show before-and-after images to promote a cosmetic product."}


def fill_agency(graph: FakeGraphApi) -> None:
    """Add the business, its ad accounts and 90 days of insights, which keep accruing with `graph.clock`.

    `POST /control/reset` then restores this data.
    """
    with graph.lock:
        now = graph.clock()
        graph.add_business(BUSINESS_NAME, external_id=BUSINESS_ID)
        deliveries = []
        for account_profile in AD_ACCOUNT_PROFILES:
            account = add_account(graph, account_profile)
            for profile in account_profile.campaigns:
                campaign = add_campaign(graph, account, profile, now)
                add_ad_sets(graph, campaign, profile, account_profile.audiences)
                delivery = CampaignDelivery(campaign, profile, account_profile, now)
                delivery.record_history()
                deliveries.append(delivery)

        def advance_delivery() -> None:
            current_minute = graph.clock().replace(second=0, microsecond=0)
            for delivery in deliveries:
                delivery.record_until(current_minute)

        graph.advance_delivery = advance_delivery
        graph.load_initial_data = fill_agency


def add_account(graph: FakeGraphApi, profile: AdAccountProfile) -> AdAccount:
    account = graph.add_account(
        BUSINESS_ID,
        profile.name,
        is_client=not profile.is_owned,
        currency=profile.currency,
        timezone_name=profile.timezone_name,
        min_daily_budget=profile.min_daily_amount * get_currency_offset(profile.currency),
        error=None if profile.is_readable else "permission_missing",
    )
    graph.add_page(account.id, profile.name)
    graph.add_instagram_account(account.id, re.sub("[^a-z]", "", unicodedata.normalize("NFD", profile.name.lower())))
    graph.add_pixel(account.id, f"{profile.name} web shop")
    return account


def add_campaign(graph: FakeGraphApi, account: AdAccount, profile: CampaignProfile, now: datetime) -> Campaign:
    campaign = graph.add_campaign(
        account.id,
        profile.name,
        external_id=profile.external_id,
        status=profile.status,
        objective=profile.objective,
        updated_time=UPDATED_TIME,
    )
    daily_amount_minor = profile.daily_amount * get_currency_offset(account.currency)
    if profile.budget_type is BudgetType.CAMPAIGN_DAILY:
        campaign.daily_budget = daily_amount_minor
    elif profile.budget_type is BudgetType.LIFETIME:
        campaign.lifetime_budget = daily_amount_minor * LIFETIME_DAY_COUNT
        remaining_time = timedelta(days=LIFETIME_DAY_COUNT - profile.started_days_ago)
        campaign.stop_time = now.replace(hour=12, minute=0, second=0, microsecond=0) + remaining_time
    if profile.has_ended:
        campaign.stop_time = now.replace(second=0, microsecond=0) - timedelta(days=profile.stopped_days_ago)
    return campaign


def add_ad_sets(graph: FakeGraphApi, campaign: Campaign, profile: CampaignProfile, audiences: tuple[str, str]) -> None:
    daily_amount_minor = profile.daily_amount * get_currency_offset(campaign.account.currency)
    child_ids = map(str, itertools.count(int(campaign.id) + 1)) if profile.external_id else itertools.repeat(None)
    for audience, ad_names, percent in zip(audiences, AD_NAMES, AD_SET_BUDGET_PERCENTS, strict=True):
        ad_set = graph.add_ad_set(
            campaign.id,
            audience,
            external_id=next(child_ids),
            optimization_goal=GOALS_BY_OBJECTIVE[profile.objective],
            end_time=campaign.stop_time,
            updated_time=UPDATED_TIME,
        )
        if profile.budget_type is BudgetType.AD_SET_DAILY:
            ad_set.daily_budget = daily_amount_minor * percent // 100
        for ad_name in ad_names:
            graph.add_ad(ad_set.id, ad_name, external_id=next(child_ids), updated_time=UPDATED_TIME)
    if profile.has_mixed_attribution:
        campaign.ad_sets[0].attribution_setting = "1d_click"
    if profile.anomaly is Anomaly.REJECTED_AD:
        ad_set_id = campaign.ad_sets[0].id
        graph.add_ad(ad_set_id, "Four-week results", review_feedback=REVIEW_FEEDBACK, updated_time=UPDATED_TIME)
