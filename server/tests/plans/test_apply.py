import json

from countersign.proposals.plans.tasks import continue_plans
from countersign.proposals.tasks import recover_applies
from tests.support.concurrency import run_concurrently
from tests.support.image_requests import upload_image
from tests.support.plan_requests import build_ad, list_written_edges
from tests.support.proposal_requests import fetch_proposal, post_action, submit_approved_proposal

EDGES = ["adimages", "adcreatives", "campaigns", "adsets", "ads"]


def get_parameters(graph, edge):
    return next(write.parameters for write in graph.writes if write.path.endswith(f"/{edge}"))


def apply_plan(member, owner, body, **plan_overrides):
    proposal_id = submit_approved_proposal(member, owner, body | {"after": body["after"] | plan_overrides})
    return post_action(owner, proposal_id, "apply").json


def test_apply_creates_a_paused_campaign(applier, approved_id, graph):
    assert post_action(applier, approved_id, "apply").json["state"] == "applied"

    [campaign] = graph.campaigns.values()
    assert campaign.name == "Winter launch"
    assert campaign.status == "PAUSED"
    assert campaign.daily_budget == 5000
    assert list_written_edges(graph) == EDGES


def test_uploaded_image_is_the_one_that_the_approver_saw(applier, approver, approved_id, body, graph, account):
    post_action(applier, approved_id, "apply")

    shown_content = approver.client.get(f"/images/{body['after']['ads'][0]['imageId']}").data
    assert list(graph.accounts[account.external_id].images.values()) == [shown_content]


def test_approved_audience_is_sent(member, owner, body, graph):
    apply_plan(member, owner, body, countries=["DE"], dsaBeneficiary="Brand", dsaPayor="Agency")

    targeting = json.loads(get_parameters(graph, "adsets")["targeting"])
    assert targeting["geo_locations"] == {"countries": ["DE"]}
    assert targeting["age_min"] == 25
    assert targeting["age_max"] == 54


def test_approved_disclosure_is_sent(member, owner, body, graph):
    apply_plan(member, owner, body, countries=["DE"], dsaBeneficiary="Brand", dsaPayor="Agency")

    parameters = get_parameters(graph, "adsets")
    assert parameters["dsa_beneficiary"] == "Brand"
    assert parameters["dsa_payor"] == "Agency"


def test_disclosure_that_meta_discards_outside_the_eu_is_confirmed(member, owner, body):
    assert apply_plan(member, owner, body, dsaBeneficiary="Brand", dsaPayor="Agency")["state"] == "applied"


def test_sales_ad_names_the_registrable_domain(applier, approved_id, graph):
    post_action(applier, approved_id, "apply")

    assert get_parameters(graph, "ads")["conversion_domain"] == "example.co.uk"


def test_traffic_plan_optimizes_for_link_clicks(member, owner, body, graph):
    proposal = apply_plan(member, owner, body, objective="OUTCOME_TRAFFIC", pixelId=None, instagramUserId=None)

    assert proposal["state"] == "applied"
    assert get_parameters(graph, "adsets")["optimization_goal"] == "LINK_CLICKS"


def test_campaign_request_has_the_fields_that_meta_requires(applier, approved_id, graph):
    """Meta refuses a campaign with neither a budget nor is_adset_budget_sharing_enabled, or without the list."""
    post_action(applier, approved_id, "apply")

    parameters = get_parameters(graph, "campaigns")
    assert parameters["daily_budget"] == "5000"
    assert parameters["special_ad_categories"] == "[]"


def test_special_category_is_sent_with_its_countries(member, owner, body, graph):
    proposal = apply_plan(member, owner, body, specialAdCategories=["HOUSING"], ageMin=18, ageMax=65)

    parameters = get_parameters(graph, "campaigns")
    assert proposal["state"] == "applied"
    assert parameters["special_ad_categories"] == '["HOUSING"]'
    assert parameters["special_ad_category_country"] == '["US","CA"]'


def test_creative_has_no_automatic_changes(applier, approved_id, graph, account):
    post_action(applier, approved_id, "apply")

    [creative] = graph.accounts[account.external_id].creatives.values()
    features = creative["degrees_of_freedom_spec"]["creative_features_spec"]
    assert {feature["enroll_status"] for feature in features.values()} == {"OPT_OUT"}


def test_creative_is_not_shown_in_multi_advertiser_units(applier, approved_id, graph, account):
    post_action(applier, approved_id, "apply")

    [creative] = graph.accounts[account.external_id].creatives.values()
    assert creative["contextual_multi_ads"] == {"enroll_status": "OPT_OUT"}


def test_each_ad_gets_its_own_image(member, owner, body, graph, account):
    red_id, blue_id = upload_image(member, "red"), upload_image(member, "blue")
    apply_plan(member, owner, body, ads=[build_ad(image_id) for image_id in (red_id, blue_id, red_id)])

    graph_account = graph.accounts[account.external_id]
    stories = [graph_account.creatives[ad.creative_id]["object_story_spec"] for ad in graph.ads.values()]
    red_hash, blue_hash = graph_account.images
    assert [story["link_data"]["image_hash"] for story in stories] == [red_hash, blue_hash, red_hash]


def test_image_shared_by_two_ads_is_uploaded_once(member, owner, body, graph):
    red_id, blue_id = upload_image(member, "red"), upload_image(member, "blue")
    apply_plan(member, owner, body, ads=[build_ad(image_id) for image_id in (red_id, blue_id, red_id)])

    assert list_written_edges(graph).count("adimages") == 2


def test_each_create_has_its_own_idempotency_key(applier, approved_id, graph):
    post_action(applier, approved_id, "apply")

    assert len({write.idempotency_key for write in graph.writes} - {None}) == 4


def test_created_campaign_is_cached_with_its_ad(applier, approved_id):
    plan = post_action(applier, approved_id, "apply").json["plan"]

    campaign = applier.client.get(f"/campaigns/{plan['createdCampaignId']}").json
    assert len(campaign["ads"]) == 1


def test_created_campaign_can_be_resumed(applier, approved_id):
    plan = post_action(applier, approved_id, "apply").json["plan"]

    campaign = applier.client.get(f"/campaigns/{plan['createdCampaignId']}").json
    assert plan["canProposeResume"] is True
    assert "resume" in campaign["allowedActions"]


def test_created_campaign_is_listed_before_the_next_sync(applier, approved_id, organization):
    post_action(applier, approved_id, "apply")

    campaigns = applier.client.get("/campaigns", query_string={"orgId": organization.id}).json["items"]
    assert [campaign["name"] for campaign in campaigns] == ["Winter launch"]


def test_lost_queue_message_only_delays_the_apply(applier, applying_id, clock):
    clock.advance(minutes=5)
    recover_applies()
    continue_plans()

    assert fetch_proposal(applier, applying_id)["state"] == "applied"


def test_concurrent_workers_send_each_request_once(applier, applying_id, graph):
    run_concurrently(*[continue_plans] * 4)

    assert fetch_proposal(applier, applying_id)["state"] == "applied"
    assert list_written_edges(graph) == EDGES


def test_worker_ignores_a_plan_that_nobody_applied(approved_id, graph):
    continue_plans()

    assert graph.writes == []


def test_plan_is_applied_only_after_a_confirming_read(applier, approved_id, graph):
    graph.add_fault(method="GET", error="server_error")
    assert post_action(applier, approved_id, "apply").json["state"] == "applying"

    continue_plans()

    assert fetch_proposal(applier, approved_id)["state"] == "applied"
    assert list_written_edges(graph) == EDGES


def test_campaign_with_another_budget_is_not_confirmed(applier, approved_id, graph, clock):
    graph.add_fault(method="GET", error="server_error")
    post_action(applier, approved_id, "apply")
    graph.edit_object(next(iter(graph.campaigns)), daily_budget=9000)

    clock.advance(minutes=16)
    continue_plans()

    assert fetch_proposal(applier, approved_id)["failureCode"] == "outcome_unknown"
