from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, JsonObject, UuidPrimaryKey


class AuditEvent(Base):
    """A trigger refuses UPDATE and DELETE. There are no foreign keys, so an event outlives what it refers to."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "org_id", "created_at", "id"),
        Index(None, "ad_account_id", "created_at", "id"),
        Index(None, "org_id", "actor_id", "created_at", "id"),
        Index(
            "ix_audit_events_former_members",
            "org_id",
            postgresql_where=text("kind IN ('member.removed', 'member.left')"),
        ),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    kind: Mapped[str]
    org_id: Mapped[UUID | None]
    ad_account_id: Mapped[UUID | None]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    # None when the server acted by itself, as in an expiry.
    actor_id: Mapped[UUID | None]
    details: Mapped[JsonObject]
    created_at: Mapped[datetime]

    @property
    def subject_type(self) -> str:
        return self.kind.partition(".")[0]


class FormerName(Base):
    """The name that a user or an object had before replaced_at. It is deleted with its user or its organization.

    Events hold no names: they refer to these rows by an object's id and their own time. A trigger refuses UPDATE.
    """

    __tablename__ = "former_names"
    __table_args__ = (
        Index(None, "object_id", "replaced_at"),
        CheckConstraint("(org_id IS NULL) <> (user_id IS NULL)", name="one_owner"),
    )

    id: Mapped[UuidPrimaryKey]
    object_id: Mapped[UUID]
    org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    replaced_at: Mapped[datetime]
