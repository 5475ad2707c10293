from functools import partial

import pytest
from sqlalchemy import update
from sqlalchemy.exc import ProgrammingError

from countersign.core.database import db
from countersign.core.settings import SUPPORTED_LOCALES
from countersign.proposals.invalidation import mark_changed_proposals
from countersign.proposals.plans.models import PlanStep
from tests.support.ad_factories import create_account
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_member, create_organization, update_row
from tests.support.image_requests import upload_image
from tests.support.plan_requests import build_ad
from tests.support.proposal_requests import build_pause_body, fetch_proposal, get_refusal, submit_proposal


def post_plan(member, body, **plan_overrides):
    return member.client.post("/proposals", json=body | {"after": body["after"] | plan_overrides})


def list_issues(response):
    assert get_refusal(response) == (422, "plan_invalid")
    return [(issue["field"], issue["code"]) for issue in response.json["details"]["issues"]]


def test_waiting_plan_is_returned_with_its_values(member, body):
    proposal = post_plan(member, body).json

    plan = proposal["plan"]
    assert proposal["state"] == "waiting"
    assert proposal["campaignId"] is None
    assert plan["values"] == body["after"]


def test_plan_is_returned_with_the_asset_names_from_meta(member, body):
    plan = post_plan(member, body).json["plan"]

    assert plan["pageName"] == "Brand page"
    assert plan["instagramName"] == "brand"
    assert plan["pixelName"] == "Web shop"


def test_list_item_summarizes_the_planned_campaign(member, body, organization):
    submit_proposal(member, body)

    query = {"orgId": organization.id, "stateGroup": "waiting"}
    [item] = member.client.get("/proposals", query_string=query).json["items"]

    assert item["campaign"]["name"] == "Winter launch"
    assert item["after"] == {"dailyBudgetMinor": 5000}


def test_nothing_is_sent_before_apply(approved_id, graph):
    assert graph.writes == []


def test_sync_leaves_a_plan_open(member, approved_id, account):
    mark_changed_proposals(account.id)

    assert fetch_proposal(member, approved_id)["state"] == "approved"


def test_concurrent_repeats_return_one_proposal(member, body):
    responses = run_concurrently(*[partial(post_plan, member, body)] * 3)

    assert {(response.status_code, response.json["id"]) for response in responses} == {(201, body["id"])}


def test_same_id_with_other_values_is_refused(member, body):
    submit_proposal(member, body)

    assert get_refusal(post_plan(member, body, dailyBudgetMinor=9000)) == (409, "proposal_id_conflict")


def test_change_cannot_reuse_the_id_of_a_plan(member, body, campaign):
    response = member.client.post("/proposals", json=build_pause_body(campaign, id=submit_proposal(member, body)))

    assert get_refusal(response) == (409, "proposal_id_conflict")


def test_image_of_a_step_is_immutable(approved_id, member):
    with pytest.raises(ProgrammingError, match="plan_steps_immutable_request"):
        db.session.execute(update(PlanStep).values(image_id=upload_image(member)))


@pytest.mark.parametrize(
    ("overrides", "expected_issues"),
    [
        ({"dailyBudgetMinor": 1}, [("dailyBudgetMinor", "budget_too_low")]),
        ({"pixelId": None}, [("pixelId", "pixel_required")]),
        ({"objective": "OUTCOME_TRAFFIC"}, [("pixelId", "pixel_not_used")]),
        ({"countries": ["US", "EU"]}, [("countries", "country_unavailable")]),
        ({"countries": ["DE"], "dsaPayor": "Agency"}, [("dsaBeneficiary", "disclosure_required")]),
        ({"countries": ["US", "FR"], "dsaBeneficiary": "Brand"}, [("dsaPayor", "disclosure_required")]),
        ({"ageMin": 55}, [("ageMax", "age_range_reversed")]),
        (
            {"specialAdCategories": ["HOUSING"]},
            [("ageMin", "age_range_restricted"), ("ageMax", "age_range_restricted")],
        ),
    ],
)
def test_broken_rule_names_its_field(member, body, overrides, expected_issues):
    assert list_issues(post_plan(member, body, **overrides)) == expected_issues


@pytest.mark.parametrize(
    ("country", "categories"),
    [("TW", []), ("SG", []), ("AU", ["FINANCIAL_PRODUCTS_SERVICES"]), ("IN", ["FINANCIAL_PRODUCTS_SERVICES"])],
)
def test_country_that_needs_a_regional_declaration_is_refused(member, body, country, categories):
    response = post_plan(member, body, countries=["US", country], specialAdCategories=categories, ageMin=18, ageMax=65)

    assert list_issues(response) == [("countries", "regional_declaration_required")]


@pytest.mark.parametrize("country", ["AU", "IN"])
def test_only_financial_ads_need_a_declaration_in_some_countries(member, body, country):
    assert post_plan(member, body, countries=[country]).status_code == 201


@pytest.mark.parametrize(
    ("field", "add_asset"),
    [("pageId", "add_page"), ("instagramUserId", "add_instagram_account"), ("pixelId", "add_pixel")],
)
def test_asset_of_another_account_is_refused(member, body, graph, organization, field, add_asset):
    asset_id = getattr(graph, add_asset)(create_account(graph, organization, "Other client").external_id)

    assert list_issues(post_plan(member, body, **{field: asset_id})) == [(field, "asset_unavailable")]


@pytest.mark.parametrize(
    "link",
    ["http://example.com", "example.com", "https://shop", "https://example.com/a b", "https://brand.com@example.com"],
)
def test_link_must_be_a_public_https_url(member, body, link):
    ads = [*body["after"]["ads"], build_ad(upload_image(member), link=link)]

    assert list_issues(post_plan(member, body, ads=ads)) == [("ads.1.link", "link_invalid")]


def test_private_image_of_a_colleague_is_refused(member, admin, body):
    response = post_plan(member, body, ads=[build_ad(upload_image(admin))])

    assert list_issues(response) == [("ads.0.imageId", "image_unavailable")]


@pytest.mark.parametrize("size", [(1, 1), (599, 600), (2000, 314)])
def test_image_below_the_minimum_size_is_refused(member, body, size):
    response = post_plan(member, body, ads=[build_ad(upload_image(member, size=size))])

    assert list_issues(response) == [("ads.0.imageId", "image_too_small")]


@pytest.mark.parametrize("ad_count", [0, 6])
def test_ad_count_is_limited(member, body, ad_count):
    assert get_refusal(post_plan(member, body, ads=body["after"]["ads"] * ad_count)) == (422, "validation_failed")


def test_plan_needs_the_propose_permission(member, body):
    update_row(member.membership, perms=[])

    assert get_refusal(post_plan(member, body)) == (403, "permission_denied")


def test_plan_needs_access_to_the_account(member, body):
    update_row(member.membership, account_ids=[])

    assert post_plan(member, body).status_code == 404


def test_account_of_another_organization_is_not_found(body):
    assert post_plan(create_member(create_organization("Other agency"), "owner"), body).status_code == 404


def test_plan_is_refused_while_meta_is_unavailable(member, body, graph):
    graph.add_fault(method="GET", error="server_error")

    assert get_refusal(post_plan(member, body)) == (409, "meta_unavailable")


def test_options_list_the_assets_of_the_account(member, body, account):
    options = member.client.get(f"/accounts/{account.id}/plan-options").json

    assert options["pages"] == [{"externalId": body["after"]["pageId"], "name": "Brand page"}]


@pytest.mark.parametrize("locale", SUPPORTED_LOCALES)
def test_every_language_has_the_countries(member, locale):
    assert len(member.client.get("/countries", query_string={"locale": locale}).json["items"]) > 200


def test_country_names_are_translated(member):
    countries = member.client.get("/countries", query_string={"locale": "pt-BR"}).json["items"]

    assert {"code": "DE", "name": "Alemanha", "requiresDisclosure": True} in countries
