"""The kinds of notification. docs/development.md lists the steps that add one."""

from enum import StrEnum


class NotificationKind(StrEnum):
    PROPOSAL_WAITING = "proposal_waiting"
    PROPOSAL_APPROVED = "proposal_approved"
    PROPOSAL_EXPIRING = "proposal_expiring"
    PROPOSAL_FAILED = "proposal_failed"
    PROPOSAL_OUTCOME = "proposal_outcome"
    ALERT_FIRED = "alert_fired"
    EXTERNAL_CHANGE = "external_change"
    ACCOUNT_UNREADABLE = "account_unreadable"
    ACCOUNT_RESTRICTED = "account_restricted"
    SYNC_FAILING = "sync_failing"
    WRITES_STOPPED = "writes_stopped"
    STOP_LIFTED = "stop_lifted"
    PERMISSION_GRANTED = "permission_granted"


# The kinds that ask the recipient to act. Each has a line in templates/mail/notification_digest/summary.txt.
MAILED_KINDS = (
    NotificationKind.PROPOSAL_WAITING,
    NotificationKind.PROPOSAL_APPROVED,
    NotificationKind.PROPOSAL_EXPIRING,
    NotificationKind.PROPOSAL_FAILED,
    NotificationKind.PERMISSION_GRANTED,
    NotificationKind.ACCOUNT_UNREADABLE,
    NotificationKind.ACCOUNT_RESTRICTED,
    NotificationKind.SYNC_FAILING,
)
