"""These tests run the real client against FakeGraphApi over a socket. They need no database."""

import httpx
import pytest

from countersign.meta_api.writes import AdWriteClient
from tests.fakes.clock import FakeClock
from tests.fakes.graph_api import FakeGraphApi, FakeGraphServer


@pytest.fixture(scope="module")
def fake_server():
    with FakeGraphServer(FakeGraphApi()) as server:
        yield server


@pytest.fixture(scope="module")
def http_client():
    with httpx.Client() as client:
        yield client


@pytest.fixture
def graph(fake_server):
    fake_server.graph.clock = FakeClock()
    fake_server.graph.reset()
    return fake_server.graph


@pytest.fixture
def build_client(fake_server, http_client, graph):
    def build_graph_client(credentials=graph.credentials, timeout_seconds=10):
        return AdWriteClient(http_client, fake_server.api_url, credentials, timeout_seconds)

    return build_graph_client


@pytest.fixture
def client(build_client):
    return build_client()


@pytest.fixture
def account(graph):
    return graph.add_account()


@pytest.fixture
def campaign(graph, account):
    return graph.add_campaign(account.id, daily_budget=5000)
