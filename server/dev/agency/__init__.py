"""A fictional agency for FakeGraphApi."""

from dev.agency.builder import BUSINESS_ID, BUSINESS_NAME, fill_agency
from tests.fakes.graph_api import ACCESS_TOKEN, APP_ID, APP_SECRET

__all__ = ["ACCESS_TOKEN", "APP_ID", "APP_SECRET", "BUSINESS_ID", "BUSINESS_NAME", "fill_agency"]
