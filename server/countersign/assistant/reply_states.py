"""Updates of unfinished replies. Each is one conditional UPDATE, so a reply that has ended is never changed."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, select, update

from countersign.assistant.models import IS_UNFINISHED, ChatMessage, MessageState, ReplyFailure
from countersign.auth.models import DeviceSession
from countersign.auth.sessions import build_active_session_filter
from countersign.core.database import db
from countersign.core.runtime import get_now, get_settings
from countersign.core.socket_messages import emit_to_sessions
from countersign.organizations.live_events import emit_to_user

# Added to the model's timeout: the time that a tool or a connection attempt may take between two updates.
STALL_MARGIN = timedelta(seconds=30)


def update_replies(condition: ColumnElement[bool], **values: Any) -> Sequence[ChatMessage]:
    """Return the unfinished replies that met condition. The caller commits."""
    statement = (
        update(ChatMessage)
        .where(IS_UNFINISHED, condition)
        .values(revision=ChatMessage.revision + 1, updated_at=get_now(), **values)
        .returning(ChatMessage)
    )
    options = {"synchronize_session": False, "populate_existing": True}
    return db.session.scalars(statement, execution_options=options).all()


def end_replies(condition: ColumnElement[bool], state: MessageState, **values: Any) -> Sequence[ChatMessage]:
    replies = update_replies(condition, state=state, activity=None, **values)
    for reply in replies:
        emit_to_user("assistant.changed", reply.user_id, reply.org_id, reply.id)
    return replies


def commit_stalled_reply_failures(condition: ColumnElement[bool]) -> int:
    """End the replies whose task was lost or whose worker was killed, and return their count."""
    max_update_interval = timedelta(seconds=get_settings().assistant_timeout_seconds) + STALL_MARGIN
    is_stalled = ChatMessage.updated_at < get_now() - max_update_interval
    replies = end_replies(condition & is_stalled, MessageState.FAILED, failure=ReplyFailure.INTERRUPTED)
    db.session.commit()
    return len(replies)


def emit_progress(reply: ChatMessage) -> None:
    """Send the whole text so far to the devices of the reply's user, so that a lost event leaves no gap."""
    statement = select(DeviceSession.id).where(DeviceSession.user_id == reply.user_id, build_active_session_filter())
    data = {
        "orgId": str(reply.org_id),
        "subjectId": str(reply.id),
        "revision": reply.revision,
        "text": reply.text,
        "activity": reply.activity,
    }
    emit_to_sessions(db.session.scalars(statement), "assistant.progress", data)
