"""An in-memory Graph API that speaks Meta's HTTP protocol, so that tests and development run the real client."""

from tests.fakes.graph_api.application import FakeGraphApi
from tests.fakes.graph_api.server import FakeGraphServer
from tests.fakes.graph_api.state import ACCESS_TOKEN, APP_ID, APP_SECRET

__all__ = ["ACCESS_TOKEN", "APP_ID", "APP_SECRET", "FakeGraphApi", "FakeGraphServer"]
