"""Listing and revocation of a user's device sessions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from countersign.audit.events import record_audit_event
from countersign.auth.models import DeviceSession
from countersign.auth.sessions import build_active_session_filter
from countersign.core.database import db
from countersign.core.errors import NotFoundError
from countersign.core.pagination import Page, SortOrder, select_page
from countersign.core.runtime import get_now
from countersign.core.socket_messages import close_session_sockets


def list_device_sessions(current_session: DeviceSession, cursor: str | None, limit: int) -> Page[DeviceSession]:
    """List the user's active sessions: current_session first, then the newest sign-in."""
    columns = [DeviceSession.id == current_session.id, DeviceSession.created_at, DeviceSession.id]
    statement = select(DeviceSession).where(build_active_filter(current_session.user_id))
    return select_page(statement, SortOrder("devices", columns, is_descending=True), cursor, limit)


def list_active_sessions(user_id: UUID) -> Sequence[DeviceSession]:
    statement = select(DeviceSession).where(build_active_filter(user_id)).order_by(DeviceSession.created_at.desc())
    return db.session.scalars(statement).all()


def commit_device_sign_out(user_id: UUID, session_id: UUID) -> None:
    """Revoke one session of user_id. A repeated request succeeds and changes nothing."""
    device_session = db.session.get(DeviceSession, session_id)
    if device_session is None or device_session.user_id != user_id:
        raise NotFoundError(f"DeviceSession id={session_id} was not found")
    revoke_sessions(user_id, DeviceSession.id == session_id, actor_id=user_id)
    db.session.commit()


def commit_other_sign_outs(current_session: DeviceSession) -> int:
    """Revoke the user's sessions except current_session, and return their number."""
    user_id = current_session.user_id
    revoked_ids = revoke_sessions(user_id, DeviceSession.id != current_session.id, actor_id=user_id)
    db.session.commit()
    return len(revoked_ids)


def revoke_sessions(user_id: UUID, *conditions: ColumnElement[bool], actor_id: UUID | None) -> Sequence[UUID]:
    """Revoke the active sessions of user_id that match conditions, in the caller's transaction. Return their ids."""
    statement = update(DeviceSession).where(build_active_filter(user_id), *conditions).values(revoked_at=get_now())
    session_ids = db.session.scalars(statement.returning(DeviceSession.id)).all()
    for session_id in session_ids:
        record_audit_event("session.revoked", subject_id=session_id, actor_id=actor_id)
    close_session_sockets(session_ids)
    return session_ids


def build_active_filter(user_id: UUID) -> ColumnElement[bool]:
    return (DeviceSession.user_id == user_id) & build_active_session_filter()
