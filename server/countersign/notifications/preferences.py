"""A user's choice of channels for each kind, in all organizations. The inbox always receives every kind."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import QueryableAttribute

from countersign.core.database import db
from countersign.notifications.kinds import MAILED_KINDS, NotificationKind
from countersign.notifications.models import Notification, NotificationPreference


@dataclass(frozen=True)
class KindPreference:
    kind: NotificationKind
    is_push_enabled: bool
    # None for a kind that is never mailed.
    is_mail_enabled: bool | None


def list_preferences(user_id: UUID) -> list[KindPreference]:
    rows = db.session.scalars(select(NotificationPreference).filter_by(user_id=user_id)).all()
    push_disabled_kinds = {row.kind for row in rows if not row.is_push_enabled}
    mail_disabled_kinds = {row.kind for row in rows if not row.is_mail_enabled}
    return [
        KindPreference(
            kind,
            is_push_enabled=kind not in push_disabled_kinds,
            is_mail_enabled=kind not in mail_disabled_kinds if kind in MAILED_KINDS else None,
        )
        for kind in NotificationKind
    ]


def commit_preference(user_id: UUID, kind: NotificationKind, **channels: bool) -> None:
    """channels holds is_push_enabled, is_mail_enabled or both. An omitted channel keeps its value."""
    if channels:
        statement = insert(NotificationPreference).values(user_id=user_id, kind=kind, **channels)
        db.session.execute(statement.on_conflict_do_update(index_elements=["user_id", "kind"], set_=channels))
        db.session.commit()


def build_channel_filter(is_channel_enabled: QueryableAttribute[bool]) -> ColumnElement[bool]:
    """Match the notifications whose recipient has not disabled the channel for their kind."""
    return ~exists().where(
        NotificationPreference.user_id == Notification.user_id,
        NotificationPreference.kind == Notification.kind,
        ~is_channel_enabled,
    )
