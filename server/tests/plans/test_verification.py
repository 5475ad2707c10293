import pytest

from countersign.proposals.plans.tasks import continue_plans
from tests.support.proposal_requests import fetch_proposal, post_action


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
