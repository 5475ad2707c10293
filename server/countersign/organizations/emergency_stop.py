"""The emergency stop, which blocks every write to Meta for one organization."""

from uuid import UUID

from countersign.core.database import db
from countersign.core.errors import ApiError
from countersign.organizations.models import Organization


class WritesStoppedError(ApiError):
    status_code, code = 409, "writes_stopped"


def require_writes_allowed(org_id: UUID) -> None:
    """Raise during a stop. Otherwise the share lock delays a new stop until the caller's transaction ends."""
    organization = db.session.get_one(Organization, org_id, with_for_update={"read": True}, populate_existing=True)
    if organization.write_stopped:
        raise WritesStoppedError("Writes stopped by admin")
