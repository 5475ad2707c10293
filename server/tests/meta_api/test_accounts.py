from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from countersign.meta_api.accounts import fetch_account, fetch_business, list_business_accounts
from countersign.meta_api.activities import ActivityKind, list_account_activities
from countersign.meta_api.assets import (
    PlatformAsset,
    list_account_instagram_profiles,
    list_account_pages,
    list_account_pixels,
)
from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.tokens import fetch_token_info
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID


def test_business_has_its_name(client, graph):
    assert fetch_business(client, graph.add_business("Agency").id).name == "Agency"


def test_each_account_of_a_business_is_listed_once(client, graph):
    business = graph.add_business()
    owned_account, client_account = graph.add_account(business.id), graph.add_account(business.id, is_client=True)
    business.client_ad_accounts.append(owned_account)

    accounts = list_business_accounts(client, business.id)

    assert [account.external_id for account in accounts] == [owned_account.id, client_account.id]


def test_listed_account_can_be_unreadable(client, graph):
    business = graph.add_business()
    graph.add_account(business.id, error="permission_missing")
    (account,) = list_business_accounts(client, business.id)

    with pytest.raises(GraphError) as raised:
        fetch_account(client, account.external_id)

    assert raised.value.kind is GraphErrorKind.PERMISSION_MISSING


def test_permanent_token_is_valid_without_expiry(client):
    info = fetch_token_info(client)

    assert info.is_valid is True
    assert info.app_id == APP_ID
    assert info.expires_at is None
    assert info.missing_scopes == []


def test_token_info_names_missing_scopes(client, graph):
    graph.tokens[ACCESS_TOKEN].scopes = ["ads_read"]

    assert fetch_token_info(client).missing_scopes == ["ads_management", "business_management"]


def test_expired_token_is_reported_with_its_expiry(client, graph):
    graph.tokens[ACCESS_TOKEN].expires_at = expires_at = datetime(2026, 12, 1, tzinfo=UTC)

    info = fetch_token_info(client)

    assert info.is_valid is False
    assert info.expires_at == expires_at


def test_unknown_token_is_invalid(build_client, graph):
    assert not fetch_token_info(build_client(replace(graph.credentials, access_token="EAAunknown"))).is_valid


def test_token_inspection_with_a_wrong_app_secret_raises(build_client, graph):
    with pytest.raises(GraphError) as raised:
        fetch_token_info(build_client(replace(graph.credentials, app_secret="other")))

    assert raised.value.kind is GraphErrorKind.TOKEN_INVALID


@pytest.fixture
def assets(graph, account):
    return {
        "page": PlatformAsset(graph.add_page(account.id, "Shop"), "Shop"),
        "pixel": PlatformAsset(graph.add_pixel(account.id, "Checkout"), "Checkout"),
        "profile": PlatformAsset(graph.add_instagram_account(account.id, "shop.daily"), "shop.daily"),
    }


@pytest.mark.parametrize(
    ("kind", "list_assets"),
    [("page", list_account_pages), ("pixel", list_account_pixels), ("profile", list_account_instagram_profiles)],
)
def test_assets_of_one_kind_are_listed(client, account, assets, kind, list_assets):
    assert list_assets(client, account.id) == [assets[kind]]


def test_activities_in_the_range_name_the_actor_newest_first(client, graph, account, campaign):
    graph.edit_object(campaign.id, daily_budget=6000, actor_name="Before the range")
    since = graph.clock.advance(hours=1)
    graph.edit_object(campaign.id, daily_budget=7000, actor_name="Ana")
    graph.clock.advance(minutes=1)
    graph.edit_object(campaign.id, status="PAUSED", name="Renamed", actor_name="Ben")

    activities = list_account_activities(client, account.id, since, since + timedelta(hours=1))

    assert [(activity.kind, activity.actor_name, activity.object_external_id) for activity in activities] == [
        (ActivityKind.STATUS, "Ben", campaign.id),
        (ActivityKind.BUDGET, "Ana", campaign.id),
    ]
