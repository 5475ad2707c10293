"""Storage of notifications, in the transaction of the change that causes them."""

from collections.abc import Callable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import insert, select, update

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.core.transactions import run_after_commit
from countersign.notifications.inbox import INBOX_EVENT
from countersign.notifications.kinds import MAILED_KINDS, NotificationKind
from countersign.notifications.models import Notification
from countersign.notifications.tasks import enqueue_push_delivery
from countersign.organizations.access import build_member_access_filter
from countersign.organizations.live_events import emit_to_users
from countersign.organizations.models import Membership, Permission


def notify_members(
    kind: NotificationKind,
    *,
    org_id: UUID,
    subject_id: UUID,
    ad_account_id: UUID | None = None,
    is_recipient: Callable[[Membership], bool] = lambda _membership: True,
    required_permission: Permission | None = None,
    actor_id: UUID | None = None,
    parameters: Mapping[str, str] | None = None,
    resolving_audit_kinds: Sequence[str] = (),
    push_hold_id: UUID | None = None,
) -> list[UUID]:
    """Add a notification for each member whom is_recipient accepts, and return their user ids. The caller commits.

    It excludes actor_id, and members who lack required_permission or access to ad_account_id. parameters have
    camelCase keys and can appear on a lock screen, so they hold no amounts. A later audit event on subject_id with one
    of resolving_audit_kinds resolves the notification, which ends its delivery.

    With push_hold_id, the inbox lists the notification at once, and its push waits for commit_push_release.
    """
    statement = select(Membership).filter_by(org_id=org_id).execution_options(populate_existing=True)
    if ad_account_id:
        statement = statement.where(build_member_access_filter(ad_account_id))
    user_ids = [
        membership.user_id
        for membership in db.session.scalars(statement).all()
        if membership.user_id != actor_id
        and (required_permission is None or membership.has_permission(required_permission))
        and is_recipient(membership)
    ]
    if not user_ids:
        return []

    values = {
        "org_id": org_id,
        "ad_account_id": ad_account_id,
        "kind": kind,
        "subject_id": subject_id,
        "actor_id": actor_id,
        "parameters": dict(parameters or {}),
        "required_permission": required_permission,
        "resolving_audit_kinds": list(resolving_audit_kinds),
        "created_at": get_now(),
        "is_push_pending": True,
        "hold_id": push_hold_id,
        "is_mail_pending": kind in MAILED_KINDS,
    }
    db.session.execute(insert(Notification), [values | {"user_id": user_id} for user_id in user_ids])
    emit_to_users(INBOX_EVENT, user_ids, org_id)
    run_after_commit(enqueue_push_delivery)
    return user_ids


def commit_push_release(push_hold_id: UUID) -> None:
    """Send the held pushes together, so that a phone shows one summary. A hold also ends after MAX_HOLD_DURATION."""
    statement = update(Notification).where(Notification.hold_id == push_hold_id).values(hold_id=None)
    if user_ids := set(db.session.scalars(statement.returning(Notification.user_id))):
        emit_to_users(INBOX_EVENT, user_ids)
        run_after_commit(enqueue_push_delivery)
    db.session.commit()
