from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from countersign.auth.models import User, UserReference, find_reference_at
from countersign.core.database import Base, UuidPrimaryKey


class Role(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    APPROVER = "approver"
    APPLIER = "applier"
    MEMBER = "member"


class Permission(StrEnum):
    PROPOSE = "propose"
    APPROVE = "approve"
    APPLY = "apply"
    STOP = "stop"


class MailStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    UNDELIVERABLE = "undeliverable"


ADMIN_ROLES = (Role.OWNER, Role.ADMIN)
# Permission.STOP stays with ADMIN_ROLES.
EDITABLE_PERMISSIONS = (Permission.PROPOSE, Permission.APPROVE, Permission.APPLY)
DEFAULT_PERMISSIONS: dict[Role, list[Permission]] = {
    Role.OWNER: list(Permission),
    Role.ADMIN: list(Permission),
    Role.APPROVER: [Permission.PROPOSE, Permission.APPROVE],
    Role.APPLIER: [Permission.PROPOSE, Permission.APPLY],
    Role.MEMBER: [Permission.PROPOSE],
}


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    write_stopped: Mapped[bool] = mapped_column(default=False)
    stopped_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    stopped_at: Mapped[datetime | None]
    confirm_new_devices: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    stopped_by: Mapped[User | None] = relationship()

    @property
    def stopped_by_reference(self) -> UserReference | None:
        return find_reference_at(self.stopped_by, self.stopped_at)


class Membership(Base):
    __tablename__ = "memberships"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    role: Mapped[Role]
    perms: Mapped[list[str]]
    # The ad accounts that the member may access. None means all, including accounts imported later.
    account_ids: Mapped[list[UUID] | None]
    # The member's choice in the scope picker. None means every accessible account.
    scope_account_ids: Mapped[list[UUID] | None]
    created_at: Mapped[datetime]

    organization: Mapped[Organization] = relationship()
    user: Mapped[User] = relationship()

    @property
    def is_admin(self) -> bool:
        return self.role in ADMIN_ROLES

    @property
    def permissions(self) -> list[Permission]:
        return [permission for permission in Permission if self.has_permission(permission)]

    def has_permission(self, permission: Permission) -> bool:
        return self.is_admin or (permission != Permission.STOP and permission in self.perms)

    def can_access_account(self, ad_account_id: UUID) -> bool:
        return self.account_ids is None or ad_account_id in self.account_ids


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    # As in Membership.
    account_ids: Mapped[list[UUID] | None]
    invited_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    mail_status: Mapped[MailStatus]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    organization: Mapped[Organization] = relationship()
    invited_by: Mapped[User] = relationship()


class InvitedAddress(Base):
    """The address that an invitation's audit events show. It outlives the invitation, which has the same id."""

    __tablename__ = "invited_addresses"

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
