import pytest

from countersign.meta_api.currencies import UnlistedCurrencyError, get_currency_offset
from countersign.meta_api.errors import GraphError
from countersign.meta_api.objects import fetch_campaign
from countersign.meta_api.writes import update_ad_object


def test_status_update_sends_only_the_status(client, graph, campaign):
    update_ad_object(client, campaign.id, {"status": "PAUSED"})

    assert [(write.path, write.parameters) for write in graph.writes] == [(campaign.id, {"status": "PAUSED"})]


def test_budget_update_changes_an_ad_set(client, graph, account):
    ad_set = graph.add_ad_set(graph.add_campaign(account.id).id, daily_budget=2000)

    update_ad_object(client, ad_set.id, {"daily_budget": 2500})

    assert ad_set.daily_budget == 2500


@pytest.mark.parametrize(
    ("currency", "expected_value"),
    [
        *((code, "5000") for code in ("JPY", "HUF", "IDR", "TWD", "COP", "CRC")),
        *((code, "500000") for code in ("USD", "BHD", "JOD")),
    ],
)
def test_budget_of_5000_is_sent_in_metas_unit(client, graph, currency, expected_value):
    campaign = graph.add_campaign(graph.add_account(currency=currency).id, daily_budget=1000)

    update_ad_object(client, campaign.id, {"daily_budget": 5000 * get_currency_offset(currency)})

    assert graph.writes[0].parameters == {"daily_budget": expected_value}


def test_unlisted_currency_has_no_offset():
    with pytest.raises(UnlistedCurrencyError, match="KWD"):
        get_currency_offset("KWD")


@pytest.mark.parametrize("daily_budget_minor", [None, "", 0, -1, 50.5, True])
def test_budget_that_is_not_a_positive_integer_is_not_sent(client, graph, campaign, daily_budget_minor):
    with pytest.raises(ValueError, match=r"daily_budget=.* is not a positive integer"):
        update_ad_object(client, campaign.id, {"daily_budget": daily_budget_minor})

    assert graph.writes == []


@pytest.mark.parametrize("status", ["", "ARCHIVED", "DELETED"])
def test_status_other_than_active_or_paused_is_not_sent(client, graph, campaign, status):
    with pytest.raises(ValueError, match="status"):
        update_ad_object(client, campaign.id, {"status": status})

    assert graph.writes == []


def test_read_reveals_a_write_that_meta_ignored(client, graph, campaign):
    graph.add_fault(method="POST", is_ignored=True)

    update_ad_object(client, campaign.id, {"daily_budget": 7000})

    assert fetch_campaign(client, campaign.id).daily_budget_minor == 5000


def test_rejection_has_the_details_from_meta(client, graph):
    campaign = graph.add_campaign(graph.add_account(currency="INR", min_daily_budget=4000).id, daily_budget=9000)

    with pytest.raises(GraphError) as raised:
        update_ad_object(client, campaign.id, {"daily_budget": 10})

    assert raised.value.user_message == "Budget is too low: Your budget must be at least INR 40.00."
    assert raised.value.code == 100
    assert raised.value.subcode == 1885272
