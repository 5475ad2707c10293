"""Reads that establish what a plan's requests created. Nothing here writes to Meta."""

from datetime import datetime, timedelta

from sqlalchemy import select

from countersign.campaigns.cache import store_ads
from countersign.campaigns.models import ObjectStatus
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.assets import find_image_hash, list_account_creatives
from countersign.meta_api.client import GraphClient
from countersign.meta_api.delivery_settings import AdSetSettings, fetch_ad_set_settings, fetch_creative_ids
from countersign.meta_api.objects import (
    PlatformCampaign,
    fetch_campaign,
    list_account_campaigns,
    list_campaign_ad_sets,
    list_campaign_ads,
)
from countersign.proposals.apply.outcomes import commit_applied
from countersign.proposals.cache_updates import store_ad_sets, store_campaigns
from countersign.proposals.plans.models import PlanStep, StepKind
from countersign.proposals.plans.plan import CampaignPlan
from countersign.proposals.plans.steps import PlanProgress

MAX_CLOCK_SKEW = timedelta(minutes=1)


def find_created_id(client: GraphClient, progress: PlanProgress, step: PlanStep, sent_at: datetime) -> str | None:
    """Return the id of the object that step created, or None unless exactly one object matches."""
    account_id, name = progress.proposal.account.external_id, progress.get_object_name(step)
    match step.kind:
        case StepKind.IMAGE:
            return find_image_hash(client, account_id, progress.get_image_content(step))
        case StepKind.CREATIVE:
            # Meta can append a suffix to a creative's name.
            creatives = list_account_creatives(client, account_id)
            matching_ids = [creative.external_id for creative in creatives if creative.name.startswith(name)]
        case StepKind.CAMPAIGN:
            matching_ids = list_matching_campaign_ids(client, progress, sent_at)
        case StepKind.AD_SET:
            ad_sets = list_campaign_ad_sets(client, progress.get_created_id(StepKind.CAMPAIGN))
            matching_ids = [ad_set.external_id for ad_set in ad_sets if ad_set.name == name]
        case StepKind.AD:
            ads = list_campaign_ads(client, progress.get_created_id(StepKind.CAMPAIGN))
            matching_ids = [ad.external_id for ad in ads if ad.name == name]
    return matching_ids[0] if len(matching_ids) == 1 else None


def list_matching_campaign_ids(client: GraphClient, progress: PlanProgress, sent_at: datetime) -> list[str]:
    """Campaign names are not unique. A match must also be new, empty and not the result of another plan."""
    return [
        campaign.external_id
        for campaign in list_account_campaigns(client, progress.proposal.account.external_id)
        if has_planned_values(campaign, progress.plan)
        and campaign.updated_at >= sent_at - MAX_CLOCK_SKEW
        and not list_campaign_ad_sets(client, campaign.external_id)
        and not is_created_by_a_plan(campaign)
    ]


def is_created_by_a_plan(campaign: PlatformCampaign) -> bool:
    steps = select(PlanStep).filter_by(kind=StepKind.CAMPAIGN, external_id=campaign.external_id)
    return bool(db.session.scalar(select(steps.exists())))


def has_planned_values(campaign: PlatformCampaign, plan: CampaignPlan) -> bool:
    meta_values = (campaign.name, campaign.status, campaign.objective, campaign.daily_budget_minor)
    return meta_values == (plan.name, ObjectStatus.PAUSED, plan.objective, plan.daily_budget_minor)


def has_planned_audience(client: GraphClient, progress: PlanProgress) -> bool:
    plan = progress.plan
    planned_settings = AdSetSettings(frozenset(plan.countries), plan.age_min, plan.age_max, plan.pixel_id)
    return fetch_ad_set_settings(client, progress.get_created_id(StepKind.AD_SET)) == planned_settings


def has_planned_ads(client: GraphClient, progress: PlanProgress) -> bool:
    """Meta gives an edited ad a new creative, so the creative's id stands for the ad's content."""
    planned_creative_ids = {
        progress.get_created_id(StepKind.AD, ad_index): progress.get_created_id(StepKind.CREATIVE, ad_index)
        for ad_index in range(len(progress.plan.ads))
    }
    meta_creative_ids = fetch_creative_ids(client, progress.get_created_id(StepKind.CAMPAIGN))
    return planned_creative_ids.items() <= meta_creative_ids.items()


def commit_plan_verification(client: GraphClient, progress: PlanProgress) -> None:
    """Cache the new objects, and set applied if Meta shows the planned campaign with its audience and every ad."""
    proposal = progress.proposal
    campaign_id = progress.get_created_id(StepKind.CAMPAIGN)
    read_started_at = get_now()
    campaign = fetch_campaign(client, campaign_id)
    ad_sets = list_campaign_ad_sets(client, campaign_id)
    ads = list_campaign_ads(client, campaign_id)
    is_confirmed = (
        has_planned_values(campaign, progress.plan)
        and has_planned_audience(client, progress)
        and has_planned_ads(client, progress)
    )

    store_campaigns(proposal.account, [campaign], read_started_at)
    store_ad_sets(proposal.account, ad_sets, read_started_at)
    store_ads(proposal.account, ads, read_started_at)
    if is_confirmed:
        commit_applied(proposal.id, {"campaign_external_id": campaign_id, "status": campaign.status})
    else:
        db.session.commit()
