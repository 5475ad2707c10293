"""Reads that establish what a plan's requests created. Nothing here writes to Meta."""

from datetime import datetime, timedelta
from urllib.parse import urlsplit

from sqlalchemy import select

from countersign.campaigns.cache import store_ads
from countersign.campaigns.models import ObjectStatus
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.meta_api.assets import find_image_hash, list_account_creatives
from countersign.meta_api.client import GraphClient
from countersign.meta_api.delivery_settings import (
    AdSetSettings,
    PlatformCreative,
    fetch_ad_creatives,
    fetch_ad_set_settings,
)
from countersign.meta_api.objects import (
    PlatformCampaign,
    fetch_campaign,
    list_account_campaigns,
    list_campaign_ad_sets,
    list_campaign_ads,
)
from countersign.proposals.apply.outcomes import commit_applied
from countersign.proposals.cache_updates import store_ad_sets, store_campaigns
from countersign.proposals.plans.countries import EU_COUNTRIES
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


def has_planned_settings(settings: AdSetSettings, plan: CampaignPlan) -> bool:
    return (
        settings.countries == set(plan.countries)
        and (settings.age_min, settings.age_max) == (plan.age_min, plan.age_max)
        and settings.pixel_id == plan.pixel_id
        and settings.special_ad_categories == set(plan.special_ad_categories)
        and has_planned_disclosure(settings, plan)
    )


def has_planned_disclosure(settings: AdSetSettings, plan: CampaignPlan) -> bool:
    """Outside the EU, Meta can discard the names, or store the account's defaults if the plan has none."""
    name_pairs = [(settings.dsa_beneficiary, plan.dsa_beneficiary), (settings.dsa_payor, plan.dsa_payor)]
    targets_eu = not EU_COUNTRIES.isdisjoint(plan.countries)
    return all(
        is_same_text(meta_name, planned_name)
        for meta_name, planned_name in name_pairs
        if planned_name and (meta_name or targets_eu)
    )


def has_planned_ads(client: GraphClient, progress: PlanProgress) -> bool:
    creatives = fetch_ad_creatives(client, progress.get_created_id(StepKind.CAMPAIGN))
    ad_ids = [progress.get_created_id(StepKind.AD, ad_index) for ad_index in range(len(progress.plan.ads))]
    return all(
        ad_id in creatives and is_planned_creative(creatives[ad_id], progress, ad_index)
        for ad_index, ad_id in enumerate(ad_ids)
    )


def is_planned_creative(creative: PlatformCreative, progress: PlanProgress, ad_index: int) -> bool:
    plan, ad = progress.plan, progress.plan.ads[ad_index]
    return (
        creative.external_id == progress.get_created_id(StepKind.CREATIVE, ad_index)
        and creative.page_id == plan.page_id
        # Without a planned profile, Meta can use one that represents the Page.
        and plan.instagram_user_id in (None, creative.instagram_user_id)
        and creative.image_hash == progress.get_image_hash(ad_index)
        and is_same_text(creative.text, ad.text)
        and is_same_text(creative.headline, ad.headline)
        and normalize_link(creative.link or "") == normalize_link(ad.link)
        and creative.call_to_action == ad.call_to_action
    )


def is_same_text(meta_text: str | None, planned_text: str) -> bool:
    """Differences in whitespace are ignored."""
    return (meta_text or "").split() == planned_text.split()


def normalize_link(link: str) -> str:
    """The case of the host and the slash of an empty path do not change a link's destination."""
    url = urlsplit(link)
    return url._replace(netloc=url.netloc.lower(), path=url.path or "/").geturl()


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
        and has_planned_settings(fetch_ad_set_settings(client, progress.get_created_id(StepKind.AD_SET)), progress.plan)
        and has_planned_ads(client, progress)
    )

    store_campaigns(proposal.account, [campaign], read_started_at)
    store_ad_sets(proposal.account, ad_sets, read_started_at)
    store_ads(proposal.account, ads, read_started_at)
    if is_confirmed:
        commit_applied(proposal.id, {"campaign_external_id": campaign_id, "status": campaign.status})
    else:
        db.session.commit()
