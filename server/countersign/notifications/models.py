from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, any_, exists, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from countersign.audit.models import AuditEvent
from countersign.auth.models import User, UserReference, find_reference_at
from countersign.core.database import Base, JsonObject, UuidPrimaryKey
from countersign.notifications.kinds import NotificationKind
from countersign.organizations.models import Organization, Permission


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_inbox", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "subject_id", postgresql_where=text("read_at IS NULL")),
        Index("ix_notifications_pending_push", "created_at", postgresql_where=text("is_push_pending")),
        Index("ix_notifications_hold", "hold_id", postgresql_where=text("hold_id IS NOT NULL")),
        Index("ix_notifications_pending_mail", "user_id", "created_at", postgresql_where=text("is_mail_pending")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    # None if it concerns the whole organization.
    ad_account_id: Mapped[UUID | None]
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID] = mapped_column()
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    parameters: Mapped[JsonObject]
    required_permission: Mapped[Permission | None]
    resolving_audit_kinds: Mapped[list[str]] = mapped_column()
    created_at: Mapped[datetime] = mapped_column()
    read_at: Mapped[datetime | None]
    is_push_pending: Mapped[bool]
    is_mail_pending: Mapped[bool]
    # Set while the push waits for the other notifications of its batch.
    hold_id: Mapped[UUID | None]

    # Derived from the audit log, so that a state change never waits for a lock on a notification.
    is_resolved: Mapped[bool] = column_property(
        exists()
        .where(
            AuditEvent.subject_id == subject_id,
            AuditEvent.kind == any_(resolving_audit_kinds),
            AuditEvent.created_at >= created_at,
        )
        .correlate_except(AuditEvent)
    )

    organization: Mapped[Organization] = relationship()
    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id])

    @property
    def actor_reference(self) -> UserReference | None:
        return find_reference_at(self.actor, self.created_at)


class NotificationPreference(Base):
    """Without a row, both channels of the kind are enabled."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    is_push_enabled: Mapped[bool] = mapped_column(default=True)
    is_mail_enabled: Mapped[bool] = mapped_column(default=True)
