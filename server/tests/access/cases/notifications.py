from sqlalchemy import select

from countersign.core.database import db
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import NotificationKind
from countersign.notifications.models import Notification
from tests.access.route_case import Ownership, RouteCase, build_org_query


def build_read_request(tenant, member):
    notify_members(NotificationKind.STOP_LIFTED, org_id=tenant.organization.id, subject_id=tenant.organization.id)
    db.session.commit()
    return {"notification_id": db.session.scalar(select(Notification.id).filter_by(user_id=member.user.id))}


CASES = [
    RouteCase("GET /notifications", Ownership.ORGANIZATION, build_org_query),
    RouteCase("GET /notifications/unread-counts", Ownership.USER),
    RouteCase("GET /notifications/pushable", Ownership.USER),
    RouteCase("POST /notifications/{notification_id}/read", Ownership.ORGANIZATION, build_read_request),
    RouteCase(
        "POST /notifications/read", Ownership.USER, lambda *_: {"json": {"createdUntil": "2027-01-12T10:00:00Z"}}
    ),
    RouteCase("GET /me/notification-preferences", Ownership.USER),
    RouteCase(
        "PATCH /me/notification-preferences",
        Ownership.USER,
        lambda *_: {"json": {"kind": "proposal_waiting", "isPushEnabled": False}},
    ),
]
