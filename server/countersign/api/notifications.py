"""The signed-in user's inbox and notification preferences."""

from datetime import datetime
from uuid import UUID

from countersign.api.authentication import create_blueprint, get_request_membership, get_request_user
from countersign.api.schemas.notifications import (
    InboxReadRequestSchema,
    NotificationPageSchema,
    NotificationPreferencePageSchema,
    NotificationPreferenceUpdateSchema,
    NotificationQuerySchema,
    UnreadCountsSchema,
)
from countersign.core.pagination import Page
from countersign.notifications.inbox import (
    commit_inbox_read,
    commit_notification_read,
    count_unread_notifications,
    list_notifications,
)
from countersign.notifications.kinds import NotificationKind
from countersign.notifications.models import Notification
from countersign.notifications.preferences import KindPreference, commit_preference, list_preferences
from countersign.notifications.push import list_pushable_notifications

blueprint = create_blueprint("notifications")


@blueprint.get("/notifications")
@blueprint.arguments(NotificationQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NotificationPageSchema)
def get_notifications(org_id: UUID | None, is_unread: bool, cursor: str | None, limit: int) -> Page[Notification]:
    """List the inbox, newest first."""
    if org_id:
        get_request_membership(org_id)
    return list_notifications(get_request_user().id, org_id, is_unread, cursor, limit)


@blueprint.get("/notifications/unread-counts")
@blueprint.response(200, UnreadCountsSchema)
def get_unread_counts() -> dict[str, object]:
    """Count the unread notifications, in total and for each organization that has any."""
    counts = count_unread_notifications(get_request_user().id)
    return {"total": sum(item.count for item in counts), "organizations": counts}


@blueprint.get("/notifications/pushable")
@blueprint.response(200, NotificationPageSchema)
def get_pushable_notifications() -> Page[Notification]:
    """List the notifications that a phone should display. Polling it does not keep an idle session active."""
    return Page(list_pushable_notifications(get_request_user().id))


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.response(204)
def post_notification_read(notification_id: UUID) -> None:
    """Mark one notification as read."""
    commit_notification_read(get_request_user().id, notification_id)


@blueprint.post("/notifications/read")
@blueprint.arguments(InboxReadRequestSchema, as_kwargs=True)
@blueprint.response(204)
def post_inbox_read(created_until: datetime) -> None:
    """Mark every notification up to createdUntil as read."""
    commit_inbox_read(get_request_user().id, created_until)


@blueprint.get("/me/notification-preferences")
@blueprint.response(200, NotificationPreferencePageSchema)
def get_preferences() -> Page[KindPreference]:
    """List the enabled channels of every kind."""
    return Page(list_preferences(get_request_user().id))


@blueprint.patch("/me/notification-preferences")
@blueprint.arguments(NotificationPreferenceUpdateSchema, as_kwargs=True)
@blueprint.response(200, NotificationPreferencePageSchema)
def patch_preference(kind: NotificationKind, **channels: bool) -> Page[KindPreference]:
    """Enable or disable the channels of one kind."""
    user_id = get_request_user().id
    commit_preference(user_id, kind, **channels)
    return Page(list_preferences(user_id))
