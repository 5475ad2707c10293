"""Live events, which tell open apps what to refetch.

An event carries no content. It is sent after the caller's commit and dropped on rollback. Its recipients are the device
sessions that are active and have access at the time of the call, so an open socket keeps no rights of its own.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select

from countersign.auth.models import DeviceSession
from countersign.auth.sessions import build_active_session_filter
from countersign.core.database import JsonObject, build_id_filter, db
from countersign.core.socket_messages import emit_to_sessions
from countersign.organizations.access import build_member_access_filter
from countersign.organizations.models import Membership

# Every open app refetches after an event. Above this many sessions, the event names a window to spread that over.
MAX_SIMULTANEOUS_REFETCHES = 20
REFETCH_MILLISECONDS_PER_SESSION = {"proposal.changed": 50, "account.synced": 250, "finding.changed": 250}


def emit_to_account(event_name: str, org_id: UUID, ad_account_id: UUID, subject_id: UUID | None = None) -> None:
    """Address the members of org_id who may access ad_account_id."""
    user_ids = select(Membership.user_id).where(Membership.org_id == org_id, build_member_access_filter(ad_account_id))
    emit_to_user_sessions(DeviceSession.user_id.in_(user_ids), event_name, org_id, subject_id)


def emit_to_organization(event_name: str, org_id: UUID, subject_id: UUID | None = None) -> None:
    user_ids = select(Membership.user_id).where(Membership.org_id == org_id)
    emit_to_user_sessions(DeviceSession.user_id.in_(user_ids), event_name, org_id, subject_id)


def emit_to_user(event_name: str, user_id: UUID, org_id: UUID | None = None, subject_id: UUID | None = None) -> None:
    emit_to_users(event_name, [user_id], org_id, subject_id)


def emit_to_users(
    event_name: str, user_ids: Collection[UUID], org_id: UUID | None = None, subject_id: UUID | None = None
) -> None:
    emit_to_user_sessions(build_id_filter(DeviceSession.user_id, list(user_ids)), event_name, org_id, subject_id)


def emit_to_user_sessions(
    user_filter: ColumnElement[bool], event_name: str, org_id: UUID | None, subject_id: UUID | None
) -> None:
    session_ids = db.session.scalars(select(DeviceSession.id).where(user_filter, build_active_session_filter())).all()
    data: JsonObject = {"orgId": org_id and str(org_id), "subjectId": subject_id and str(subject_id)}
    if len(session_ids) > MAX_SIMULTANEOUS_REFETCHES and event_name in REFETCH_MILLISECONDS_PER_SESSION:
        data["refetchWindowMs"] = len(session_ids) * REFETCH_MILLISECONDS_PER_SESSION[event_name]
    emit_to_sessions(session_ids, event_name, data)
