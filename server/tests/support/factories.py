"""Functions that commit rows with valid defaults."""

from dataclasses import dataclass
from uuid import uuid4

from flask.globals import app_ctx
from werkzeug.security import generate_password_hash

from countersign.auth.models import User
from countersign.auth.sessions import commit_new_session, create_session_token
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.organizations.models import DEFAULT_PERMISSIONS, Membership, Organization, Role
from tests.support.api_client import ApiClient

PASSWORD = "correct horse battery"
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


@dataclass
class Member:
    """A signed-in member of an organization."""

    user: User
    membership: Membership
    client: ApiClient


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def update_row(row, **values):
    for name, value in values.items():
        setattr(row, name, value)
    return save_row(row)


def reload_row(row):
    db.session.refresh(row)
    return row


def create_user(**overrides):
    defaults = {
        "email": f"user-{uuid4().hex[:8]}@example.com",
        "email_verified": True,
        "name": "Test User",
        "password_hash": PASSWORD_HASH,
        "created_at": get_now(),
    }
    return save_row(User(**defaults | overrides))


def create_organization(name="Test Agency"):
    return save_row(Organization(name=name, confirm_new_devices=False, created_at=get_now()))


def create_signed_in_client(user, device_name="Test Phone"):
    access_token = create_session_token(commit_new_session(user, device_name, "ios"))
    return ApiClient(app_ctx.app, access_token)


def create_member(organization, role, user=None, **overrides):
    role = Role(role)
    user = user or create_user(name=f"Test {role.title()}")
    defaults = {"role": role, "perms": DEFAULT_PERMISSIONS[role], "created_at": get_now()}
    membership = save_row(Membership(org_id=organization.id, user_id=user.id, **defaults | overrides))
    return Member(user, membership, create_signed_in_client(user))
