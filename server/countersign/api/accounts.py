"""Business managers, ad accounts and the request for a sync."""

from typing import Any
from uuid import UUID

from countersign.ad_accounts.models import BusinessManager
from countersign.ad_accounts.queries import list_accounts, list_business_managers, list_organization_admins
from countersign.api.authentication import create_blueprint, get_request_membership
from countersign.api.schemas.accounts import AdAccountPageSchema, BusinessManagerPageSchema, SyncRequestResultSchema
from countersign.api.schemas.base import OrgQuerySchema
from countersign.core.pagination import Page
from countersign.sync.refresh import request_scope_sync

blueprint = create_blueprint("accounts")


@blueprint.get("/business-managers")
@blueprint.arguments(OrgQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, BusinessManagerPageSchema)
def get_business_managers(org_id: UUID) -> Page[BusinessManager]:
    """List the organization's business managers"""
    return Page(list_business_managers(get_request_membership(org_id)))


@blueprint.get("/accounts")
@blueprint.arguments(OrgQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AdAccountPageSchema)
def get_accounts(org_id: UUID) -> dict[str, Any]:
    """List every ad account that the member may access, whatever the scope"""
    accounts = list_accounts(get_request_membership(org_id))
    return {"items": accounts, "next_cursor": None, "admins": list_organization_admins(org_id)}


@blueprint.post("/orgs/<uuid:org_id>/sync")
@blueprint.response(202, SyncRequestResultSchema)
def post_sync(org_id: UUID) -> dict[str, Any]:
    """Queue a sync of the ad accounts in the member's scope"""
    return {"account_ids": request_scope_sync(get_request_membership(org_id))}
