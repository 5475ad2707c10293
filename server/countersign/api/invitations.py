"""Invitations to the signed-in user's address."""

from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_user
from countersign.api.schemas.organizations import InvitationListSchema, OrganizationSchema
from countersign.operations.member_access import commit_invitation_acceptance
from countersign.organizations.invitations import (
    commit_invitation_refusal,
    list_pending_invitations,
)
from countersign.organizations.models import Membership

blueprint = create_blueprint("invitations")


@blueprint.get("/me/invitations")
@blueprint.response(200, InvitationListSchema)
def get_invitations() -> dict[str, object]:
    """List the invitations that can be accepted, oldest first."""
    return {"items": list_pending_invitations(get_request_user())}


@blueprint.post("/me/invitations/<uuid:invitation_id>/accept")
@blueprint.response(200, OrganizationSchema)
def post_accept_invitation(invitation_id: UUID) -> Membership:
    """Join the organization. An expired invitation gives 409 invitation_expired."""
    return commit_invitation_acceptance(get_request_user(), invitation_id)


@blueprint.post("/me/invitations/<uuid:invitation_id>/decline")
@blueprint.response(204)
def post_decline_invitation(invitation_id: UUID) -> None:
    """Delete the invitation without joining."""
    commit_invitation_refusal(get_request_user(), invitation_id)
