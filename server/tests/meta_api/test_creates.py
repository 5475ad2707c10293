import json
from dataclasses import replace

import pytest

from countersign.meta_api.creation_parameters import NewAd, NewAdSet, NewCampaign, NewCreative
from countersign.meta_api.errors import GraphError
from countersign.meta_api.writes import create_ad, create_ad_set, create_campaign, create_creative, upload_image

NEW_CAMPAIGN = NewCampaign(name="Spring", objective="OUTCOME_SALES", daily_budget_minor=5000)


@pytest.fixture
def new_ad_set(client, account):
    campaign_id = create_campaign(client, account.id, NEW_CAMPAIGN, "campaign")
    return NewAdSet(name="Adults", campaign_id=campaign_id, countries=("US",))


def test_five_requests_create_an_ad_in_a_paused_campaign(client, graph, account, new_ad_set):
    ad_set_id = create_ad_set(client, account.id, replace(new_ad_set, pixel_id=graph.add_pixel(account.id)), "ad-set")
    creative = NewCreative(
        name="Photo",
        page_id=graph.add_page(account.id),
        instagram_user_id=graph.add_instagram_account(account.id),
        image_hash=upload_image(client, account.id, b"image"),
        text='50% off & "more" = 春',
        headline="Sale",
        link="https://shop.example/?a=1&b=2",
        call_to_action="SHOP_NOW",
    )
    creative_id = create_creative(client, account.id, creative, "creative")
    new_ad = NewAd(name="Photo", ad_set_id=ad_set_id, creative_id=creative_id, conversion_domain="shop.example")

    ad_id = create_ad(client, account.id, new_ad, "ad")

    link_data = account.creatives[creative_id]["object_story_spec"]["link_data"]
    assert graph.ads[ad_id].effective_status == "CAMPAIGN_PAUSED"
    assert len(graph.writes) == 5
    assert link_data["message"] == creative.text
    assert link_data["link"] == creative.link


@pytest.mark.parametrize(("country", "expected_subcode"), [("TW", 3858634), ("SG", 3858636)])
def test_fake_rejects_an_ad_set_without_a_regional_declaration(client, account, new_ad_set, country, expected_subcode):
    with pytest.raises(GraphError) as raised:
        create_ad_set(client, account.id, replace(new_ad_set, countries=(country,)), "ad-set")

    assert raised.value.subcode == expected_subcode


def test_image_of_several_megabytes_arrives_unchanged(client, account):
    content = bytes(range(256)) * 12_000

    image_hash = upload_image(client, account.id, content)

    assert account.images[image_hash] == content


def test_falsy_parameters_are_sent_for_a_campaign_without_budget(client, graph, account):
    create_campaign(client, account.id, replace(NEW_CAMPAIGN, daily_budget_minor=None), "key")

    parameters = graph.writes[0].parameters
    assert parameters["is_adset_budget_sharing_enabled"] == "false"
    assert parameters["special_ad_categories"] == "[]"


def test_fake_rejects_a_campaign_without_budget_or_sharing_flag(client, account):
    parameters = {"name": "Spring", "objective": "OUTCOME_SALES", "status": "PAUSED", "special_ad_categories": []}

    with pytest.raises(GraphError) as raised:
        client.post_form(f"{account.id}/campaigns", parameters, dict)

    assert raised.value.subcode == 4834011


def test_ad_set_owns_the_budget_of_a_campaign_without_one(client, graph, account):
    campaign_id = create_campaign(client, account.id, replace(NEW_CAMPAIGN, daily_budget_minor=None), "campaign")
    new_ad_set = NewAdSet(name="Adults", campaign_id=campaign_id, countries=("US",), daily_budget_minor=3000)

    assert graph.ad_sets[create_ad_set(client, account.id, new_ad_set, "ad-set")].daily_budget == 3000


def test_age_range_is_sent_with_audience_expansion_off(client, graph, account, new_ad_set):
    create_ad_set(client, account.id, replace(new_ad_set, age_min=30, age_max=44), "ad-set")

    assert json.loads(graph.writes[-1].parameters["targeting"]) == {
        "geo_locations": {"countries": ["US"]},
        "age_min": 30,
        "age_max": 44,
        "targeting_automation": {"advantage_audience": 0},
    }


def test_eu_ad_set_without_a_payer_is_rejected(client, account, new_ad_set):
    with pytest.raises(GraphError) as raised:
        create_ad_set(client, account.id, replace(new_ad_set, countries=("DE",), dsa_beneficiary="Shop"), "ad-set")

    assert raised.value.subcode == 3858152


def test_eu_ad_set_is_created_with_its_disclosure(client, graph, account, new_ad_set):
    eu_ad_set = replace(new_ad_set, countries=("DE",), dsa_beneficiary="Shop", dsa_payor="Agency")

    assert create_ad_set(client, account.id, eu_ad_set, "ad-set") in graph.ad_sets
    assert graph.writes[-1].parameters["dsa_beneficiary"] == "Shop"
    assert graph.writes[-1].parameters["dsa_payor"] == "Agency"


def test_create_sends_its_idempotency_key(client, graph, account):
    create_campaign(client, account.id, NEW_CAMPAIGN, "key")

    assert [write.idempotency_key for write in graph.writes] == ["key"]


@pytest.mark.parametrize(("honors_keys", "expected_count"), [(True, 1), (False, 2)])
def test_fake_deduplicates_a_repeated_key_only_if_it_honors_keys(client, graph, account, honors_keys, expected_count):
    graph.honors_idempotency_keys = honors_keys

    campaign_ids = {create_campaign(client, account.id, NEW_CAMPAIGN, "key") for _ in range(2)}

    assert len(campaign_ids) == len(graph.campaigns) == expected_count
