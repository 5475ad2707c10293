"""The values of the create requests, and their mapping to Meta's parameters. The client omits None."""

from dataclasses import dataclass

# Meta's default strategy needs a bid amount on every ad set.
BID_STRATEGY = "LOWEST_COST_WITHOUT_CAP"
FULL_AGE_RANGE = (18, 65)
OPT_OUT = {"enroll_status": "OPT_OUT"}
# The Advantage+ creative features that can change a single-image ad. Meta has no switch for all of them.
AUTOMATIC_CREATIVE_FEATURES = (
    "adapt_to_placement",
    "add_text_overlay",
    "description_automation",
    "enhance_cta",
    "image_animation",
    "image_background_gen",
    "image_brightness_and_contrast",
    "image_templates",
    "image_touchups",
    "image_uncrop",
    "inline_comment",
    "media_type_automation",
    "text_optimizations",
)


@dataclass(frozen=True, kw_only=True)
class NewCampaign:
    """Without `daily_budget_minor`, the ad sets own the budget. Special ad categories need their countries."""

    name: str
    objective: str
    daily_budget_minor: int | None
    special_ad_categories: tuple[str, ...] = ()
    special_ad_category_countries: tuple[str, ...] = ()

    def build_parameters(self) -> dict[str, object]:
        parameters: dict[str, object] = {
            "name": self.name,
            "objective": self.objective,
            "special_ad_categories": self.special_ad_categories,
        }
        if self.special_ad_categories:
            parameters["special_ad_category_country"] = self.special_ad_category_countries or None
        if self.daily_budget_minor is None:
            return parameters | {"is_adset_budget_sharing_enabled": False}
        return parameters | {"daily_budget": self.daily_budget_minor, "bid_strategy": BID_STRATEGY}


@dataclass(frozen=True, kw_only=True)
class NewAdSet:
    """With `pixel_id` it optimizes for purchases, otherwise for link clicks. `age_max=65` means 65 and over."""

    name: str
    campaign_id: str
    countries: tuple[str, ...]
    age_min: int = FULL_AGE_RANGE[0]
    age_max: int = FULL_AGE_RANGE[1]
    pixel_id: str | None = None
    daily_budget_minor: int | None = None
    dsa_beneficiary: str | None = None
    dsa_payor: str | None = None

    def build_parameters(self) -> dict[str, object]:
        return {
            "name": self.name,
            "campaign_id": self.campaign_id,
            "billing_event": "IMPRESSIONS",
            "optimization_goal": "OFFSITE_CONVERSIONS" if self.pixel_id else "LINK_CLICKS",
            "promoted_object": {"pixel_id": self.pixel_id, "custom_event_type": "PURCHASE"} if self.pixel_id else None,
            "targeting": {
                "geo_locations": {"countries": self.countries},
                "age_min": self.age_min,
                "age_max": self.age_max,
                # With 1, Meta would replace the approved age range.
                "targeting_automation": {"advantage_audience": 0},
            },
            "daily_budget": self.daily_budget_minor,
            "bid_strategy": BID_STRATEGY if self.daily_budget_minor else None,
            "dsa_beneficiary": self.dsa_beneficiary or None,
            "dsa_payor": self.dsa_payor or None,
        }


@dataclass(frozen=True, kw_only=True)
class NewCreative:
    """It opts out of Meta's automatic changes, so that the delivered ad is the approved one."""

    name: str
    page_id: str
    image_hash: str
    text: str
    headline: str
    link: str
    call_to_action: str
    instagram_user_id: str | None = None

    def build_parameters(self) -> dict[str, object]:
        story: dict[str, object] = {
            "page_id": self.page_id,
            "link_data": {
                "link": self.link,
                "message": self.text,
                "name": self.headline,
                "image_hash": self.image_hash,
                "call_to_action": {"type": self.call_to_action},
            },
        }
        if self.instagram_user_id:
            story["instagram_user_id"] = self.instagram_user_id
        return {
            "name": self.name,
            "object_story_spec": story,
            "degrees_of_freedom_spec": {"creative_features_spec": dict.fromkeys(AUTOMATIC_CREATIVE_FEATURES, OPT_OUT)},
            "contextual_multi_ads": OPT_OUT,
        }


@dataclass(frozen=True, kw_only=True)
class NewAd:
    """`conversion_domain` is a domain such as `example.com`, required when the ad set has a pixel."""

    name: str
    ad_set_id: str
    creative_id: str
    conversion_domain: str | None = None

    def build_parameters(self) -> dict[str, object]:
        return {
            "name": self.name,
            "adset_id": self.ad_set_id,
            "creative": {"creative_id": self.creative_id},
            "conversion_domain": self.conversion_domain or None,
        }
