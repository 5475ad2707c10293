import pytest

from tests.releases.deployment import upgrade_deployment


@pytest.fixture(scope="module")
def deployment(adapters, migrated_app):
    """Shared by the tests of a module, which may only sign in and read."""
    with upgrade_deployment(adapters, migrated_app) as upgraded_deployment:
        yield upgraded_deployment


@pytest.fixture
def writable_deployment(adapters, migrated_app):
    with upgrade_deployment(adapters, migrated_app) as upgraded_deployment:
        yield upgraded_deployment
