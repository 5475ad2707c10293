"""Device sessions. An access token names one session and is valid for as long as that session is active."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement

from countersign.audit.events import record_audit_event
from countersign.auth.errors import InvalidCredentialsError
from countersign.auth.models import DeviceSession, User
from countersign.auth.passwords import lock_unchanged_password
from countersign.core.database import db
from countersign.core.runtime import get_now

IDLE_TIMEOUT = timedelta(days=30)
# Limits the last_seen_at updates to one write per session and interval.
LAST_SEEN_RESOLUTION = timedelta(minutes=5)


def commit_new_session(user: User, device_name: str, platform: str) -> DeviceSession:
    """A concurrent password change either precedes the lock and refuses this login, or follows and revokes it."""
    if not lock_unchanged_password(user):
        raise InvalidCredentialsError("The email or password is incorrect")
    now = get_now()
    device_session = DeviceSession(
        id=uuid4(), user=user, device_name=device_name, platform=platform, created_at=now, last_seen_at=now
    )
    db.session.add(device_session)
    record_audit_event("session.created", subject_id=device_session.id, actor_id=user.id)
    db.session.commit()
    return device_session


def create_session_token(device_session: DeviceSession) -> str:
    access_token: str = create_access_token(identity=str(device_session.id), expires_delta=False)
    return access_token


def build_active_session_filter() -> ColumnElement[bool]:
    return DeviceSession.revoked_at.is_(None) & (DeviceSession.last_seen_at >= get_now() - IDLE_TIMEOUT)


def find_active_session(session_id: UUID) -> DeviceSession | None:
    """Return None if the session is unknown, revoked or idle for IDLE_TIMEOUT."""
    device_session = db.session.get(DeviceSession, session_id)
    if device_session is None or device_session.revoked_at or get_now() - device_session.last_seen_at > IDLE_TIMEOUT:
        return None
    return device_session


def commit_session_use(session_id: UUID) -> DeviceSession | None:
    """Return the session if it is active, and record its use."""
    now = get_now()
    device_session = find_active_session(session_id)
    if device_session and now - device_session.last_seen_at > LAST_SEEN_RESOLUTION:
        device_session.last_seen_at = now
        db.session.commit()
    return device_session
