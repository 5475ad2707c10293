from datetime import datetime
from uuid import UUID

from sqlalchemy import Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, JsonObject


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
