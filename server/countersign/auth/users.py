import unicodedata
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from countersign.audit.events import record_audit_event
from countersign.audit.models import FormerName
from countersign.audit.names import record_former_name
from countersign.auth.errors import EmailAlreadyUsedError
from countersign.auth.models import User
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.core.settings import DEFAULT_LOCALE


def normalize_email(email: str) -> str:
    return unicodedata.normalize("NFKC", email).strip().lower()


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=normalize_email(email)))


def lock_user(user: User) -> User:
    db.session.refresh(user, with_for_update={"key_share": True})
    return user


def create_user(name: str, email: str, password_hash: str, locale: str = DEFAULT_LOCALE) -> User:
    """Add a user with a confirmed email to the caller's transaction."""
    statement = insert(User).values(
        id=uuid4(),
        name=name,
        email=normalize_email(email),
        email_verified=True,
        password_hash=password_hash,
        locale=locale,
        created_at=get_now(),
    )
    user = db.session.scalar(statement.on_conflict_do_nothing(index_elements=[User.email]).returning(User))
    if user is None:
        raise EmailAlreadyUsedError("A user with this email exists")
    record_audit_event("user.created", subject_id=user.id, actor_id=user.id)
    return user


def update_profile(user: User, name: str | None, locale: str | None) -> FormerName | None:
    """Set the values that are not None, in the caller's transaction. Return the former name if name differs."""
    lock_user(user)
    requested_values = {"name": name, "locale": locale}
    changes = {field: value for field, value in requested_values.items() if value not in (None, getattr(user, field))}
    if not changes or user.is_deleted:
        return None
    former_name = None
    if "name" in changes:
        former_name = record_former_name(user.id, user.name, user_id=user.id)
        user.renamed_at = former_name.replaced_at
    for field, value in changes.items():
        setattr(user, field, value)
    record_audit_event("user.updated", subject_id=user.id, actor_id=user.id, details={"fields": list(changes)})
    return former_name
