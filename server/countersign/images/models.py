from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from countersign.core.database import Base, UuidPrimaryKey

IMAGE_MEDIA_TYPE = "image/jpeg"


class Image(Base):
    """A trigger makes the content immutable. A row that no foreign key refers to is deleted after 30 days."""

    __tablename__ = "images"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    uploaded_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    content: Mapped[bytes] = mapped_column(deferred=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
