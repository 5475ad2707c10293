"""A fictional agency for FakeGraphApi."""

from dev.agency.builder import BUSINESS_ID, BUSINESS_NAME, fill_agency

__all__ = ["BUSINESS_ID", "BUSINESS_NAME", "fill_agency"]
