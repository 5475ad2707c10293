"""A waiting campaign plan, with pictures drawn in code."""

from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw, ImageOps
from sqlalchemy import select

from countersign.ad_accounts.models import AdAccount
from countersign.auth.models import User
from countersign.core.database import db
from countersign.images.storage import commit_new_image
from countersign.organizations.access import get_membership
from countersign.proposals.plans.creation import PlanRequest, create_plan_proposal
from countersign.proposals.plans.options import commit_and_fetch_plan_options
from countersign.proposals.plans.plan import CallToAction, CampaignPlan, Objective, PlannedAd

PICTURE_SIZE = (1200, 900)
# From the farthest ridge to the nearest: heights at equal horizontal intervals.
RIDGE_HEIGHTS = (
    (520, 330, 460, 250, 430, 370, 500),
    (560, 620, 480, 580, 640, 470, 560),
    (720, 650, 700, 760, 730, 690, 640),
)
SUNRISE_COLORS = ("#fb923c", "#fef3c7", "#a78bba", "#5b5b8f", "#1e293b")
DAYLIGHT_COLORS = ("#38bdf8", "#ecfeff", "#94b8c9", "#3f8f7f", "#14532d")


def seed_plan(proposer: User) -> None:
    account = db.session.scalars(select(AdAccount).filter_by(name="Alder & Pine Outdoor")).one()
    membership = get_membership(proposer.id, account.org_id)
    options = commit_and_fetch_plan_options(account, membership)
    ads = (
        PlannedAd(
            image_id=commit_new_image(membership, draw_landscape(*SUNRISE_COLORS)).id,
            text="Wake up above the clouds. The Ridgeline 2 weighs under three pounds and pitches in four minutes.",
            headline="Meet the Ridgeline 2 tent",
            link="https://example.com/tents/ridgeline-2",
            call_to_action=CallToAction.SHOP_NOW,
        ),
        PlannedAd(
            image_id=commit_new_image(membership, draw_landscape(*DAYLIGHT_COLORS)).id,
            text="Spring permits open soon. Order a tent this month and the footprint is on us.",
            headline="Free footprint with every tent",
            link="https://example.com/tents",
            call_to_action=CallToAction.GET_OFFER,
        ),
    )
    plan = CampaignPlan(
        name="Ridgeline Tents | Spring Preview",
        objective=Objective.SALES,
        special_ad_categories=(),
        daily_budget_minor=25_000,
        countries=("US", "CA"),
        age_min=25,
        age_max=54,
        page_id=options.pages[0].external_id,
        instagram_user_id=options.instagram_profiles[0].external_id,
        pixel_id=options.pixels[0].external_id,
        ads=ads,
    )
    reason = "The new tents arrive next week. The client signed off on both ads and a two-week test."
    create_plan_proposal(proposer.id, PlanRequest(uuid4(), account.id, plan, reason, expires_in_hours=72))


def draw_landscape(sky_color: str, horizon_color: str, *ridge_colors: str) -> bytes:
    width, height = PICTURE_SIZE
    picture = ImageOps.colorize(Image.linear_gradient("L").resize(PICTURE_SIZE), sky_color, horizon_color)
    draw = ImageDraw.Draw(picture)
    draw.circle((900, 250), 90, fill="#fffbeb")
    for heights, color in zip(RIDGE_HEIGHTS, ridge_colors, strict=True):
        ridge = [(index * width // (len(heights) - 1), y) for index, y in enumerate(heights)]
        draw.polygon([*ridge, (width, height), (0, height)], fill=color)
    draw.polygon([(250, 840), (410, 620), (570, 840)], fill="#fbbf24")
    draw.polygon([(365, 840), (410, 700), (455, 840)], fill="#b45309")
    output = BytesIO()
    picture.save(output, "PNG")
    return output.getvalue()
