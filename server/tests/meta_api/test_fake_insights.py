"""FakeGraphApi's insights, where they must be as strict as Meta's."""

from datetime import date

import pytest

from countersign.meta_api.errors import GraphError, GraphErrorKind

DAY = date(2027, 1, 4)
QUERY = {"level": "adset", "fields": "spend,actions", "time_range": {"since": str(DAY), "until": str(DAY)}}


@pytest.fixture
def ad_set(graph, campaign):
    ad_set = graph.add_ad_set(campaign.id)
    graph.set_insights(ad_set.id, DAY, spend=5, purchases=2)
    return ad_set


def list_rows(client, account, **parameters):
    return client.list_objects(f"{account.id}/insights", QUERY | parameters, dict)


@pytest.mark.parametrize(
    "parameters",
    [
        {"breakdowns": "age"},
        {"date_preset": "last_7d"},
        {"level": "account"},
        {"time_increment": 7},
        {"fields": "spend,ad_id"},
        {"filtering": [{"field": "ad.effective_status", "operator": "IN", "value": ["ACTIVE"]}]},
        {"time_range": {"since": "2023-01-01", "until": "2023-01-02"}},
    ],
    ids=str,
)
@pytest.mark.usefixtures("ad_set")
def test_unimplemented_parameter_is_refused(client, account, parameters):
    with pytest.raises(GraphError) as raised:
        list_rows(client, account, **parameters)

    assert raised.value.kind is GraphErrorKind.REJECTED


@pytest.mark.parametrize(("level", "has_actions"), [("campaign", False), ("adset", True)])
@pytest.mark.usefixtures("ad_set")
def test_mixed_attribution_withholds_only_the_campaigns_conversions(client, graph, campaign, level, has_actions):
    graph.add_ad_set(campaign.id, attribution_setting="1d_click")

    [row] = list_rows(client, campaign.account, level=level)

    assert ("actions" in row) is has_actions


def test_deleted_ad_set_has_no_row_without_a_status_filter(client, account, ad_set):
    ad_set.status = "DELETED"

    assert list_rows(client, account) == []


@pytest.mark.usefixtures("ad_set")
def test_running_report_has_no_rows(client, account):
    report_id = client.create_insights_report(account.id, QUERY)

    with pytest.raises(GraphError):
        client.list_objects(f"{report_id}/insights", {}, dict)


@pytest.mark.usefixtures("ad_set")
def test_completed_report_has_the_rows_of_its_query(client, graph, account):
    report_id = client.create_insights_report(account.id, QUERY)

    graph.clock.advance(minutes=1)

    assert client.list_objects(f"{report_id}/insights", {}, dict) == list_rows(client, account)


def test_size_limit_fails_a_report(client, graph, account):
    graph.max_insight_days = 0
    report_id = client.create_insights_report(account.id, QUERY)

    graph.clock.advance(minutes=1)

    assert client.fetch_object(report_id, {}, dict)["async_status"] == "Job Failed"
