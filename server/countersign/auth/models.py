from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.audit.models import FormerName
from countersign.audit.names import get_name_at
from countersign.core.database import Base, UuidPrimaryKey

CODE_LENGTH = 6
LONG_CODE_LENGTH = 12


@dataclass(frozen=True, slots=True)
class UserReference:
    """A user under the name that they had when they acted. The name of a deleted user is empty."""

    id: UUID
    name: str


class User(Base):
    """The row of a deleted user stays for the history that refers to it, with an empty name."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool]
    name: Mapped[str]
    password_hash: Mapped[str]
    locale: Mapped[str] = mapped_column(default="en")
    created_at: Mapped[datetime]
    # The latest replaced_at of former_names. With it, a list reads them only for a user who was renamed since a row.
    renamed_at: Mapped[datetime | None]

    former_names: Mapped[list[FormerName]] = relationship(order_by=FormerName.replaced_at, viewonly=True)

    @property
    def is_deleted(self) -> bool:
        return not self.name

    def get_reference_at(self, timestamp: datetime) -> UserReference:
        if self.renamed_at is None or self.renamed_at <= timestamp:
            return UserReference(self.id, self.name)
        return UserReference(self.id, get_name_at(self.name, self.former_names, timestamp))


def find_reference_at(user: User | None, timestamp: datetime | None) -> UserReference | None:
    """Return None for an action that nobody has taken, whose user and timestamp are None."""
    return user.get_reference_at(timestamp) if user and timestamp else None


class DeviceSession(Base):
    __tablename__ = "device_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str]
    platform: Mapped[str]
    created_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    # None while only the password vouches for the session. A mailed code or an operator sets it.
    confirmed_at: Mapped[datetime | None]
    # A keyed hash of the client network of the sign-in, if it is known.
    network_hash: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class CodePurpose(StrEnum):
    """What an emailed code confirms. The mail template of a purpose is named "<value>_code"."""

    SIGN_UP = "sign_up"
    PASSWORD_RESET = "password_reset"
    DEVICE_CONFIRMATION = "device_confirmation"


class EmailCode(Base):
    """Proof that someone can read the mail of an address, for one operation."""

    __tablename__ = "email_codes"

    id: Mapped[UuidPrimaryKey]
    purpose: Mapped[CodePurpose]
    email: Mapped[str] = mapped_column(index=True)
    locale: Mapped[str]
    # code_hash and expires_at are None until the SMTP server has accepted a message.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    code_length: Mapped[int] = mapped_column(default=CODE_LENGTH)
    # Includes a code that is being sent.
    sent_count: Mapped[int] = mapped_column(default=0)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    resend_available_at: Mapped[datetime]
    created_at: Mapped[datetime]


class SignUp(Base):
    """One sign-up attempt. It has the id of its code, and becomes a User when that code is confirmed."""

    __tablename__ = "sign_ups"

    id: Mapped[UUID] = mapped_column(ForeignKey("email_codes.id", ondelete="CASCADE"), primary_key=True)
    name: Mapped[str]
    password_hash: Mapped[str]

    email_code: Mapped[EmailCode] = relationship(lazy="joined", innerjoin=True)


class SecurityNoticeKind(StrEnum):
    """The value names the mail template."""

    NEW_SIGN_IN = "new_sign_in"
    PASSWORD_CHANGED = "password_changed"


class SecurityNotice(Base):
    """An event that its user has not been mailed about yet."""

    __tablename__ = "security_notices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[SecurityNoticeKind]
    device_name: Mapped[str]
    created_at: Mapped[datetime]
