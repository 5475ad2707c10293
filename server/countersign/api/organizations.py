from uuid import UUID

from countersign.ad_accounts.scope import commit_scope
from countersign.api.authentication import create_blueprint, get_request_membership, get_request_user
from countersign.api.schemas.base import PageQuerySchema
from countersign.api.schemas.organizations import OrganizationPageSchema, OrganizationSchema, ScopeRequestSchema
from countersign.core.pagination import Page
from countersign.organizations.members import list_memberships
from countersign.organizations.models import Membership

blueprint = create_blueprint("organizations")


@blueprint.get("/orgs")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, OrganizationPageSchema)
def get_organizations(cursor: str | None, limit: int) -> Page[Membership]:
    """List the user's organizations by name."""
    return list_memberships(get_request_user().id, cursor, limit)


@blueprint.get("/orgs/<uuid:org_id>")
@blueprint.response(200, OrganizationSchema)
def get_organization(org_id: UUID) -> Membership:
    """Get one organization, with the user's role, permissions and scope."""
    return get_request_membership(org_id)


@blueprint.put("/orgs/<uuid:org_id>/scope")
@blueprint.arguments(ScopeRequestSchema, as_kwargs=True)
@blueprint.response(200, OrganizationSchema)
def put_scope(org_id: UUID, account_ids: list[UUID] | None) -> Membership:
    """Choose the ad accounts that the user works on in this organization."""
    return commit_scope(get_request_membership(org_id), account_ids)
