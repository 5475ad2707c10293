"""Template filters, and the English labels of enum values."""

from datetime import datetime
from functools import cache
from urllib.parse import unquote
from zoneinfo import ZoneInfo, available_timezones

from babel.dates import format_timedelta
from flask import request

from countersign.ad_accounts.models import AccountStatus, SyncError, SyncErrorCause, UnreadableReason
from countersign.core.runtime import get_now
from countersign.organizations.models import Permission, Role

# static/console.js stores the browser's time zone in this cookie.
TIMEZONE_COOKIE = "countersign_timezone"
# Stands in for the name of a deleted user, which is empty.
DELETED_USER_NAME = "Deleted user"

ROLE_DESCRIPTIONS = {
    Role.OWNER: "Everything, including managing owners and deleting the organization.",
    Role.ADMIN: "Manages members and connections, decides, applies and can stop all writes.",
    Role.APPROVER: "Proposes changes, and approves or rejects other people’s.",
    Role.APPLIER: "Proposes changes, and sends approved ones to Meta.",
    Role.MEMBER: "Follows results and proposes changes.",
}
PERMISSION_LABELS = {
    Permission.PROPOSE: "Propose changes",
    Permission.APPROVE: "Approve and reject",
    Permission.APPLY: "Apply to Meta",
    Permission.STOP: "Emergency stop",
}
UNREADABLE_REASON_TEXTS = {
    UnreadableReason.TOKEN_EXPIRED: "The access token has expired. Replace it with a new one.",
    UnreadableReason.TOKEN_INVALID: "Meta no longer accepts the access token. Replace it with a new one.",
    UnreadableReason.APP_SECRET_INVALID: "The Meta app’s secret has changed. Enter the credentials again.",
    UnreadableReason.USER_CHECKPOINT: "Meta asks for a security check. A business admin must sign in to Facebook.",
    UnreadableReason.PERMISSION_MISSING: "The system user has no access. Assign it in Meta’s business settings.",
    UnreadableReason.POLICY_BLOCK: "Meta has blocked access for a policy reason. Check Business Support Home.",
    UnreadableReason.ACCOUNT_DISABLED: "Meta has disabled or closed this ad account.",
    UnreadableReason.DISCONNECTED: "The business manager is disconnected.",
    UnreadableReason.VERSION_EXPIRED: "Meta has retired this server’s API version. Its operator must update it.",
}
RESTRICTION_TEXTS = {
    AccountStatus.DISABLED: "Meta has disabled this ad account, so its ads aren’t running.",
    AccountStatus.UNSETTLED: "Meta holds back the ads until the balance is paid.",
    AccountStatus.IN_REVIEW: "Meta is reviewing this ad account, and its ads may not run.",
    AccountStatus.CLOSED: "This ad account is closed.",
}

get_timezone_names = cache(available_timezones)


def get_viewer_timezone() -> ZoneInfo:
    name = unquote(request.cookies.get(TIMEZONE_COOKIE, ""))
    return ZoneInfo(name if name in get_timezone_names() else "UTC")


def format_date(timestamp: datetime) -> str:
    local_time = timestamp.astimezone(get_viewer_timezone())
    return f"{local_time:%b} {local_time.day}, {local_time.year}"


def format_time(timestamp: datetime) -> str:
    return f"{timestamp.astimezone(get_viewer_timezone()):%H:%M}"


def format_relative_time(timestamp: datetime) -> str:
    offset = timestamp - get_now()
    if abs(offset.total_seconds()) < 60:
        return "just now"
    return format_timedelta(offset, threshold=1.5, granularity="minute", add_direction=True, locale="en")


def format_sync_error(error: SyncError) -> str:
    match error.cause:
        case SyncErrorCause.META_ERROR:
            return f"Meta says: {error.message}"
        case SyncErrorCause.NO_RESPONSE:
            return f"{error.message}."
        case SyncErrorCause.INTERNAL_ERROR:
            return f"{error.message}. The server’s log has the details."


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def get_initials(name: str) -> str:
    return "".join([word[0] for word in name.split() if word[0].isalnum()][:2]).upper() or name[:1]
