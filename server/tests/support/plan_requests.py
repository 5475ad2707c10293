from uuid import uuid4

from tests.support.image_requests import upload_image


def build_ad(image_id, **overrides):
    ad = {
        "imageId": image_id,
        "text": "Warm, light and packable.",
        "headline": "Down jackets",
        "link": "https://shop.example.co.uk/jackets?utm_source=meta",
        "callToAction": "SHOP_NOW",
    }
    return ad | overrides


def build_plan_body(graph, account, proposer, **plan_overrides):
    """Add a page, an Instagram profile and a pixel to the account, and return a valid sales plan with one ad."""
    plan = {
        "name": "Winter launch",
        "objective": "OUTCOME_SALES",
        "specialAdCategories": [],
        "dailyBudgetMinor": 5000,
        "countries": ["US", "CA"],
        "ageMin": 25,
        "ageMax": 54,
        "pageId": graph.add_page(account.external_id, "Brand page"),
        "instagramUserId": graph.add_instagram_account(account.external_id, "brand"),
        "pixelId": graph.add_pixel(account.external_id, "Web shop"),
        "dsaBeneficiary": None,
        "dsaPayor": None,
        "ads": [build_ad(upload_image(proposer))],
    }
    return {
        "id": str(uuid4()),
        "type": "campaign_plan",
        "adAccountId": str(account.id),
        "after": plan | plan_overrides,
        "reason": "New season",
    }


def list_written_edges(graph):
    return [write.path.split("/")[1] for write in graph.writes]


def list_step_statuses(proposal):
    return [step["status"] for step in proposal["plan"]["steps"]]
