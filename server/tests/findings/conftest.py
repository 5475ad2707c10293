import pytest

from tests.support.findings import create_running_campaign


@pytest.fixture
def campaign(graph, account):
    return create_running_campaign(graph, account)
