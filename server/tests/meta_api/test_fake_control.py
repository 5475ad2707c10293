import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from countersign.meta_api.errors import GraphError, GraphErrorKind
from countersign.meta_api.objects import fetch_campaign
from countersign.meta_api.writes import update_ad_object


@pytest.fixture
def control_url(fake_server):
    return f"{fake_server.base_url}/control"


def test_writes_route_lists_writes_only(client, http_client, control_url, campaign):
    fetch_campaign(client, campaign.id)
    update_ad_object(client, campaign.id, {"status": "PAUSED"})

    writes = http_client.get(f"{control_url}/writes").json()

    assert [(write["objectId"], write["parameters"]) for write in writes] == [(campaign.id, {"status": "PAUSED"})]


@pytest.mark.parametrize("daily_budget", [9000, "9000"])
def test_edit_route_changes_the_campaign_without_recording_a_write(
    http_client, control_url, graph, campaign, daily_budget
):
    http_client.post(f"{control_url}/campaigns/{campaign.id}", json={"daily_budget": daily_budget})

    assert campaign.daily_budget == 9000
    assert graph.writes == []


def test_faults_route_fails_the_given_number_of_requests(client, http_client, control_url, campaign):
    http_client.post(f"{control_url}/faults", json={"method": "POST", "error": "policy_block", "count": 1})

    with pytest.raises(GraphError) as raised:
        update_ad_object(client, campaign.id, {"status": "PAUSED"})
    update_ad_object(client, campaign.id, {"status": "PAUSED"})

    assert raised.value.kind == GraphErrorKind.POLICY_BLOCK
    assert campaign.status == "PAUSED"


@pytest.mark.parametrize("fault", [{"error": "unknown_name"}, {"unknown_option": 1}], ids=str)
def test_faults_route_refuses_unknown_names(http_client, control_url, graph, fault):
    assert http_client.post(f"{control_url}/faults", json=fault).status_code == 400
    assert graph.faults == []


@pytest.mark.parametrize(("takes_effect", "expected_budget"), [(False, 9000), (True, 5000)])
def test_blocked_read_is_handled_before_or_after_the_wait(client, graph, campaign, takes_effect, expected_budget):
    fault = graph.add_fault(release=threading.Event(), takes_effect=takes_effect)
    with ThreadPoolExecutor() as executor:
        read = executor.submit(fetch_campaign, client, campaign.id)
        assert fault.reached.wait(10)
        graph.edit_object(campaign.id, daily_budget=9000)
        fault.release.set()

    assert read.result().daily_budget_minor == expected_budget


def test_write_blocked_across_a_reset_has_no_effect(client, graph, campaign):
    fault = graph.add_fault(release=threading.Event())
    with ThreadPoolExecutor() as executor:
        executor.submit(update_ad_object, client, campaign.id, {"status": "PAUSED"})
        assert fault.reached.wait(10)
        with graph.lock:
            graph.reset()
            new_campaign = graph.add_campaign(graph.add_account().id)

    assert new_campaign.id == campaign.id
    assert new_campaign.status == "ACTIVE"
