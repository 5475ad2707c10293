"""Device sessions. An access token names one session and is valid for as long as that session is active."""

from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import ColumnElement, exists, select

from countersign.audit.events import record_audit_event
from countersign.audit.models import AuditEvent
from countersign.auth.errors import InvalidCredentialsError
from countersign.auth.models import DeviceSession, SecurityNoticeKind, User
from countersign.auth.passwords import lock_unchanged_password
from countersign.auth.security_notices import add_security_notice
from countersign.auth.users import normalize_email
from countersign.core.database import db
from countersign.core.runtime import get_now, hash_with_secret_key

IDLE_TIMEOUT = timedelta(days=30)
SESSION_LIFETIME = timedelta(days=180)
# Limits the last_seen_at updates to one write per session and interval.
LAST_SEEN_RESOLUTION = timedelta(minutes=5)


def commit_new_session(
    user: User, device_name: str, platform: str, *, network: str | None = None, is_confirmed: bool = False
) -> DeviceSession:
    """is_confirmed says that the sign-in used a mailed code. The user is mailed about any other sign-in.

    A concurrent password change either precedes the lock and refuses this login, or follows and revokes it.
    """
    if not lock_unchanged_password(user):
        raise InvalidCredentialsError("The email or password is incorrect")
    now = get_now()
    device_session = DeviceSession(
        id=uuid4(),
        user=user,
        device_name=device_name,
        platform=platform,
        created_at=now,
        last_seen_at=now,
        expires_at=now + SESSION_LIFETIME,
        confirmed_at=now if is_confirmed else None,
        network_hash=hash_network(network) if network else None,
    )
    db.session.add(device_session)
    record_audit_event("session.created", subject_id=device_session.id, actor_id=user.id)
    if not is_confirmed:
        add_security_notice(user, SecurityNoticeKind.NEW_SIGN_IN, device_name)
    db.session.commit()
    return device_session


def create_session_token(device_session: DeviceSession) -> str:
    access_token: str = create_access_token(identity=str(device_session.id), expires_delta=False)
    return access_token


def create_sign_out_token(device_session: DeviceSession) -> str:
    """Only sign-out accepts a token of the type "refresh", so an app that signs out offline can safely keep it."""
    sign_out_token: str = create_refresh_token(identity=str(device_session.id), expires_delta=False)
    return sign_out_token


def build_active_session_filter() -> ColumnElement[bool]:
    now = get_now()
    is_in_use = DeviceSession.last_seen_at >= now - IDLE_TIMEOUT
    return DeviceSession.revoked_at.is_(None) & is_in_use & (DeviceSession.expires_at > now)


def find_active_session(session_id: UUID) -> DeviceSession | None:
    """Return None if the session is unknown, revoked, expired or idle for IDLE_TIMEOUT."""
    device_session, now = db.session.get(DeviceSession, session_id), get_now()
    if device_session is None or device_session.revoked_at:
        return None
    if device_session.expires_at <= now or now - device_session.last_seen_at > IDLE_TIMEOUT:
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


def is_session_user_deleted(session_id: UUID) -> bool:
    """A user's sessions are deleted with the user, so only the audit events still connect the two."""
    user_ids = select(AuditEvent.actor_id).filter_by(subject_id=session_id, kind="session.created").correlate(None)
    deletion = exists().where(AuditEvent.subject_id.in_(user_ids), AuditEvent.kind == "user.deleted")
    return bool(db.session.scalar(select(deletion)))


def has_signed_in_from(email: str, network: str) -> bool:
    """Sessions that have ended count too."""
    sessions = select(DeviceSession.id).filter_by(network_hash=hash_network(network)).join(DeviceSession.user)
    return bool(db.session.scalar(select(sessions.where(User.email == normalize_email(email)).exists())))


def hash_network(network: str) -> str:
    return hash_with_secret_key(f"network:{network}")
