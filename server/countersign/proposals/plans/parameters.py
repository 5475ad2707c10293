"""The values that a plan's create requests send."""

from countersign.meta_api.creation_parameters import NewAd, NewAdSet, NewCampaign, NewCreative
from countersign.proposals.plans.models import PlanStep, StepKind
from countersign.proposals.plans.plan import find_link_domain
from countersign.proposals.plans.steps import PlanProgress


def build_campaign(progress: PlanProgress, step: PlanStep) -> NewCampaign:
    plan = progress.plan
    return NewCampaign(
        name=progress.get_object_name(step),
        objective=plan.objective,
        daily_budget_minor=plan.daily_budget_minor,
        special_ad_categories=plan.special_ad_categories,
        special_ad_category_countries=plan.countries,
    )


def build_ad_set(progress: PlanProgress, step: PlanStep) -> NewAdSet:
    plan = progress.plan
    return NewAdSet(
        name=progress.get_object_name(step),
        campaign_id=progress.get_created_id(StepKind.CAMPAIGN),
        countries=plan.countries,
        age_min=plan.age_min,
        age_max=plan.age_max,
        pixel_id=plan.pixel_id,
        dsa_beneficiary=plan.dsa_beneficiary,
        dsa_payor=plan.dsa_payor,
    )


def build_creative(progress: PlanProgress, step: PlanStep) -> NewCreative:
    plan = progress.plan
    ad = plan.ads[step.ad_index]
    return NewCreative(
        name=progress.get_object_name(step),
        page_id=plan.page_id,
        instagram_user_id=plan.instagram_user_id,
        image_hash=progress.get_image_hash(step.ad_index),
        text=ad.text,
        headline=ad.headline,
        link=ad.link,
        call_to_action=ad.call_to_action,
    )


def build_ad(progress: PlanProgress, step: PlanStep) -> NewAd:
    plan = progress.plan
    return NewAd(
        name=progress.get_object_name(step),
        ad_set_id=progress.get_created_id(StepKind.AD_SET),
        creative_id=progress.get_created_id(StepKind.CREATIVE, step.ad_index),
        conversion_domain=find_link_domain(plan.ads[step.ad_index].link) if plan.pixel_id else None,
    )
