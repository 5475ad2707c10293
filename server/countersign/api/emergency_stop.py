from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_membership, get_request_session
from countersign.api.schemas.emergency_stop import StopRequestSchema, StopResultSchema
from countersign.device_confirmation import require_confirmation_to_administer
from countersign.organizations.models import Membership
from countersign.proposals.emergency_stop import commit_stop, commit_stop_lift
from countersign.proposals.queries import list_writes_in_flight
from countersign.proposals.views import ProposalView, build_views

blueprint = create_blueprint("emergency_stop")


@dataclass(frozen=True)
class StopResult:
    membership: Membership
    writes_in_flight: list[ProposalView]


@blueprint.post("/orgs/<uuid:org_id>/stop")
@blueprint.arguments(StopRequestSchema, as_kwargs=True)
@blueprint.response(200, StopResultSchema)
def post_stop(org_id: UUID, write_stopped: bool, stopped_at: datetime | None) -> StopResult:
    """Set or lift the emergency stop. It blocks writes to Meta; ads keep running and reads continue."""
    membership = get_request_membership(org_id)
    if write_stopped:
        commit_stop(membership)
    else:
        require_confirmation_to_administer(get_request_session(), membership)
        commit_stop_lift(membership, stopped_at)
    return StopResult(membership, build_views(list_writes_in_flight(membership), membership))
