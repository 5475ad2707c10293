import pytest

from countersign.proposals.plans.tasks import continue_plans
from tests.support.proposal_requests import fetch_proposal, post_action


@pytest.fixture
def body(body):
    return body | {
        "after": body["after"] | {"countries": ["US", "DE"], "dsaBeneficiary": "Brand", "dsaPayor": "Agency"}
    }


@pytest.fixture
def story(ad):
    return ad.account.creatives[ad.creative_id]["object_story_spec"]


@pytest.fixture
def ad(applier, approved_id, graph):
    """The ad of a plan whose objects exist and whose confirming read has failed once."""
    graph.add_fault(method="GET", error="server_error")
    post_action(applier, approved_id, "apply")
    [created_ad] = graph.ads.values()
    return created_ad


@pytest.fixture
def run_verification(applier, approved_id, clock):
    def get_outcome():
        clock.advance(minutes=16)
        continue_plans()
        proposal = fetch_proposal(applier, approved_id)
        return proposal["state"], proposal["failureCode"]

    return get_outcome


def test_countries_in_another_order_are_confirmed(ad, run_verification):
    ad.ad_set.targeting["geo_locations"]["countries"].reverse()

    assert run_verification() == ("applied", None)


@pytest.mark.parametrize("targeting", [{"age_min": 18}, {"age_max": 65}, {"geo_locations": {"countries": ["US"]}}])
def test_other_audience_is_not_confirmed(ad, run_verification, targeting):
    ad.ad_set.targeting.update(targeting)

    assert run_verification() == ("failed", "outcome_unknown")


def test_other_pixel_is_not_confirmed(ad, run_verification):
    ad.ad_set.pixel_id = "1"

    assert run_verification() == ("failed", "outcome_unknown")


def test_other_creative_is_not_confirmed(ad, run_verification):
    ad.creative_id = "1"

    assert run_verification() == ("failed", "outcome_unknown")


def test_other_special_ad_category_is_not_confirmed(ad, run_verification):
    ad.campaign.special_ad_categories = ["HOUSING"]

    assert run_verification() == ("failed", "outcome_unknown")


def test_category_none_is_confirmed_as_no_category(ad, run_verification):
    ad.campaign.special_ad_categories = ["NONE"]

    assert run_verification() == ("applied", None)


@pytest.mark.parametrize("field", ["dsa_beneficiary", "dsa_payor"])
@pytest.mark.parametrize("name", ["Other client", None])
def test_other_eu_name_is_not_confirmed(ad, run_verification, field, name):
    setattr(ad.ad_set, field, name)

    assert run_verification() == ("failed", "outcome_unknown")


@pytest.mark.parametrize("field", ["page_id", "instagram_user_id"])
def test_other_identity_is_not_confirmed(story, run_verification, field):
    story[field] = "1"

    assert run_verification() == ("failed", "outcome_unknown")


@pytest.mark.parametrize(
    "link_data",
    [
        {"message": "Other text"},
        {"name": "Other headline"},
        {"link": "https://shop.example.co.uk/jackets"},
        {"image_hash": "1"},
        {"call_to_action": {"type": "SIGN_UP"}},
    ],
)
def test_other_ad_content_is_not_confirmed(story, run_verification, link_data):
    story["link_data"].update(link_data)

    assert run_verification() == ("failed", "outcome_unknown")
