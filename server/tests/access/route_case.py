"""Description of one API operation for the access tests."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum

from countersign.ad_accounts.models import AdAccount
from countersign.campaigns.models import Campaign
from countersign.organizations.models import Organization
from tests.fakes.graph_api import FakeGraphApi
from tests.support.factories import Member
from tests.support.proposal_requests import build_pause_body, submit_approved_proposal, submit_proposal

ALL_ROLES = ("owner", "admin", "approver", "applier", "member")
ADMIN_ROLES = ("owner", "admin")
APPROVER_ROLES = (*ADMIN_ROLES, "approver")
APPLIER_ROLES = (*ADMIN_ROLES, "applier")


class Ownership(Enum):
    """Whose data the request names."""

    PUBLIC = "public"
    USER = "user"
    ORGANIZATION = "organization"
    ACCOUNT = "account"


@dataclass
class Tenant:
    """An organization with one account and campaign. `author` is an owner who prepares the data of a request."""

    graph: FakeGraphApi
    organization: Organization
    account: AdAccount
    campaign: Campaign
    author: Member

    def create_waiting_proposal(self, proposer=None):
        return submit_proposal(proposer or self.author, build_pause_body(self.campaign))

    def create_approved_proposal(self):
        return submit_approved_proposal(self.author, self.author, build_pause_body(self.campaign))


@dataclass
class RouteCase:
    """`build_request(tenant, member)` returns a request that is valid for that member of the tenant.

    It is a dict of the path parameters, with the optional keys `query_string`, `json` and `data`.
    """

    operation: str
    ownership: Ownership
    build_request: Callable = field(default=lambda _tenant, _member: {})
    allowed_roles: tuple = ALL_ROLES

    def send_request(self, client, request):
        method, path_template = self.operation.split()
        options = {name: request[name] for name in ("query_string", "json", "data") if name in request}
        return client.send_request(method, path_template.format(**request), **options)


def build_org_query(tenant, _member):
    return {"query_string": {"orgId": tenant.organization.id}}


def build_org_path(tenant, _member):
    return {"org_id": tenant.organization.id}
