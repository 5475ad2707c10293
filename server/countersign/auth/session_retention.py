"""Deletion of ended device sessions. Their audit events remain."""

from datetime import timedelta

from sqlalchemy import delete

from countersign.auth.models import DeviceSession
from countersign.auth.sessions import IDLE_TIMEOUT
from countersign.core.database import db
from countersign.core.runtime import get_now

ENDED_SESSION_RETENTION = timedelta(days=90)


def commit_ended_session_deletion() -> None:
    """Delete the sessions that were revoked or reached IDLE_TIMEOUT more than ENDED_SESSION_RETENTION ago."""
    cutoff = get_now() - ENDED_SESSION_RETENTION
    has_ended = (DeviceSession.revoked_at < cutoff) | (DeviceSession.last_seen_at < cutoff - IDLE_TIMEOUT)
    db.session.execute(delete(DeviceSession).where(has_ended))
    db.session.commit()
