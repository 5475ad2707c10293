"""A valid request for every API operation, each with its own organization."""

import importlib
import pkgutil

from tests.access import cases
from tests.access.route_case import Tenant
from tests.support.ad_factories import create_account, create_campaign
from tests.support.factories import create_member, create_organization

ROUTE_CASES = [
    case
    for module in pkgutil.iter_modules(cases.__path__, f"{cases.__name__}.")
    for case in importlib.import_module(module.name).CASES
]


def create_tenant(graph):
    organization = create_organization()
    account = create_account(graph, organization)
    campaign = create_campaign(graph, account, daily_budget=5000)
    return Tenant(graph, organization, account, campaign, create_member(organization, "owner"))


def prepare_request(graph, case):
    """Return the client of a new admin, and a request of case that is valid for them."""
    tenant = create_tenant(graph)
    admin = create_member(tenant.organization, "admin")
    return admin.client, case.build_request(tenant, admin)
