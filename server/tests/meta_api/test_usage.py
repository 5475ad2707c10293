import json

import pytest

from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import fetch_campaign
from countersign.meta_api.usage import GraphUsage
from countersign.meta_api.writes import update_ad_object


def test_last_usage_reports_the_consumed_quota(client, graph, campaign):
    """A read costs one point and a write three."""
    graph.quotas.access_tier = "development_access"

    update_ad_object(client, campaign.id, {"status": "PAUSED"})
    for _ in range(3):
        fetch_campaign(client, campaign.id)

    assert client.last_usage == GraphUsage(
        percent=10, wait_seconds=300, access_tier="development_access", score_percent=10
    )


def test_last_usage_is_the_highest_of_all_quotas(client, graph, campaign):
    graph.add_fault(headers={"X-App-Usage": json.dumps({"call_count": 5, "total_cputime": 81, "total_time": 7})})

    fetch_campaign(client, campaign.id)

    assert client.last_usage.percent == 81


def test_malformed_usage_header_does_not_fail_a_write(client, graph, campaign):
    graph.add_fault(headers={"X-Business-Use-Case-Usage": "[1"})

    update_ad_object(client, campaign.id, {"status": "PAUSED"})

    assert campaign.status == "PAUSED"
    assert client.last_usage is None


def test_exhausted_quota_reports_the_wait_after_which_requests_pass(client, graph, account, campaign):
    graph.quotas.set_usage(account.id, 100, graph.clock())

    with pytest.raises(GraphError) as raised:
        fetch_campaign(client, campaign.id)
    graph.clock.advance(seconds=raised.value.retry_after_seconds)

    assert raised.value.kind == GraphErrorKind.RATE_LIMITED
    assert raised.value.retry_after_seconds == 60
    assert fetch_campaign(client, campaign.id).external_id == campaign.id


@pytest.mark.parametrize(
    ("fault", "expected_seconds"),
    [
        ({"error": "rate_limited"}, 300),
        ({"error": "budget_change_limit"}, 3600),
        (
            {
                "error": "rate_limited",
                "headers": {"X-Business-Use-Case-Usage": '{"1": [{"estimated_time_to_regain_access": 7}]}'},
            },
            420,
        ),
    ],
)
def test_retry_delay_comes_from_the_subcode_the_header_or_the_default(client, graph, campaign, fault, expected_seconds):
    graph.add_fault(**fault)

    with pytest.raises(GraphError) as raised:
        fetch_campaign(client, campaign.id)

    assert raised.value.retry_after_seconds == expected_seconds
