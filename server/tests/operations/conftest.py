from datetime import UTC, datetime

import pytest

from countersign.core.runtime import get_settings
from dev.process_commands import build_environment
from dev.processes import RedisServer


@pytest.fixture
def redis_url():
    with RedisServer() as server:
        yield server.url


@pytest.fixture
def environment(clock, redis_url):
    """For production processes on the test's database. They use the real time, so list this fixture before rows."""
    clock.now = datetime.now(UTC)
    return build_environment(get_settings()) | {"REDIS_URL": redis_url}


@pytest.fixture
def run_command(app):
    return lambda *arguments, **options: app.test_cli_runner().invoke(args=arguments, **options)
