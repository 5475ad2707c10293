import pytest

from tests.support.ad_factories import create_account


@pytest.fixture
def account(graph, organization):
    return create_account(graph, organization, timezone_name="UTC")
