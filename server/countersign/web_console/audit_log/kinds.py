"""How each kind of audit event is worded and grouped."""

from dataclasses import dataclass

from countersign.audit_log.records import STOP_KINDS
from countersign.proposals.emergency_stop import LIFTED_AUDIT_KIND, STOPPED_AUDIT_KIND


@dataclass(frozen=True)
class EventGroup:
    label: str
    kind_prefixes: tuple[str, ...]


@dataclass(frozen=True)
class Wording:
    # Has the placeholders {actor} and {subject}.
    sentence: str
    icon: str
    tone: str = "neutral"


EVENT_GROUPS = {
    "proposals": EventGroup("All proposal events", ("proposal.", "batch.")),
    "proposed": EventGroup("Proposed", ("proposal.created",)),
    "approved": EventGroup("Approved", ("proposal.approved",)),
    "rejected": EventGroup("Rejected", ("proposal.rejected",)),
    "applied": EventGroup("Applied", ("proposal.applied",)),
    "failed": EventGroup("Failed", ("proposal.failed",)),
    "external": EventGroup("Outside changes", ("external_change.",)),
    "stop": EventGroup("Emergency stop", STOP_KINDS),
    "members": EventGroup("Members and invitations", ("member.", "invitation.")),
    "connections": EventGroup("Connections", ("business_manager.", "ad_account.")),
    "alerts": EventGroup("Alerts and findings", ("alert_rule.", "finding.")),
    "organization": EventGroup("Organization", ("organization.",)),
}
WORDINGS = {
    "proposal.created": Wording("{actor} proposed {subject}", "send", "primary"),
    "proposal.approved": Wording("{actor} approved {subject}", "check", "success"),
    "proposal.rejected": Wording("{actor} rejected {subject}", "x", "danger"),
    "proposal.withdrawn": Wording("{actor} withdrew {subject}", "undo-2"),
    "proposal.assistant_apply_allowed": Wording("{actor} allowed the assistant to apply {subject}", "check"),
    "proposal.applying": Wording("{actor} started applying {subject}", "play"),
    "proposal.write_started": Wording("Countersign began sending {subject} to Meta", "play"),
    "proposal.released": Wording("Nothing was sent to Meta for {subject}, which stays approved", "undo-2", "warning"),
    "proposal.approval_revoked": Wording(
        "The approver of {subject} lost the right to approve it, so it needs a new approval", "undo-2", "warning"
    ),
    "proposal.applied": Wording("{actor} applied {subject}", "check-check", "success"),
    "proposal.failed": Wording("Applying {subject} failed", "triangle-alert", "danger"),
    "proposal.expired": Wording("Time ran out for {subject}", "clock", "warning"),
    "proposal.out_of_date": Wording("A change at Meta made {subject} out of date", "clock", "warning"),
    "proposal.linked_as_revert": Wording("{actor} marked {subject} as a revert", "undo-2"),
    "external_change.detected": Wording("Countersign found {subject}", "triangle-alert", "warning"),
    "external_change.acknowledged": Wording("{actor} acknowledged {subject}", "check"),
    "batch.started": Wording("{actor} acted on several proposals at once", "check-check"),
    "batch.finished": Wording("Countersign finished a batch of proposals", "check-check"),
    STOPPED_AUDIT_KIND: Wording("{actor} stopped all writes to Meta", "octagon-x", "danger"),
    LIFTED_AUDIT_KIND: Wording("{actor} lifted the emergency stop", "play", "success"),
    "organization.device_confirmation_enabled": Wording("{actor} turned on “Confirm new devices”", "key-round"),
    "organization.device_confirmation_disabled": Wording("{actor} turned off “Confirm new devices”", "key-round"),
    "organization.created": Wording("{actor} created the organization", "building-2", "primary"),
    "organization.renamed": Wording("{actor} renamed the organization", "building-2"),
    "member.added": Wording("{subject} joined the organization", "user-plus", "primary"),
    "member.updated": Wording("{actor} changed the access of {subject}", "users"),
    "member.renamed": Wording("{actor} changed their name", "users", "warning"),
    "member.scope_changed": Wording("{actor} chose which ad accounts to work on", "users"),
    "member.ownership_transferred": Wording("{actor} transferred ownership to {subject}", "crown", "primary"),
    "member.signed_out": Wording("{actor} signed out the devices of {subject}", "log-out"),
    "member.removed": Wording("{actor} removed {subject}", "user-minus", "danger"),
    "member.left": Wording("{actor} left the organization", "user-minus"),
    "invitation.created": Wording("{actor} invited {subject}", "mail", "primary"),
    "invitation.resent": Wording("{actor} sent the invitation of {subject} again", "mail"),
    "invitation.revoked": Wording("{actor} revoked the invitation of {subject}", "x"),
    "invitation.accepted": Wording("{actor} accepted an invitation", "check", "success"),
    "invitation.declined": Wording("{actor} declined an invitation", "x"),
    "business_manager.connected": Wording("{actor} connected {subject}", "plug", "primary"),
    "business_manager.token_replaced": Wording("{actor} replaced the token of {subject}", "key-round"),
    "business_manager.reencrypted": Wording("Countersign re-encrypted the token of {subject}", "key-round"),
    "business_manager.disconnected": Wording("{actor} disconnected {subject}", "unplug", "danger"),
    "business_manager.became_unreadable": Wording("{subject} can no longer be read", "triangle-alert", "warning"),
    "business_manager.became_readable": Wording("{subject} can be read again", "check", "success"),
    "alert_rule.created": Wording("{actor} created the alert rule “{subject}”", "bell-ring", "primary"),
    "alert_rule.updated": Wording("{actor} changed the alert rule “{subject}”", "bell-ring"),
    "alert_rule.enabled": Wording("{actor} turned on the alert rule “{subject}”", "bell-ring"),
    "alert_rule.disabled": Wording("{actor} turned off the alert rule “{subject}”", "bell-ring"),
    "finding.fired": Wording("Countersign raised {subject}", "bell-ring", "warning"),
    "finding.cleared": Wording("{actor} cleared {subject}", "check"),
    "finding.suppressed": Wording("{actor} hid {subject}", "x"),
    "finding.unsuppressed": Wording("{actor} restored {subject}", "undo-2"),
    "ad_account.imported": Wording("Countersign imported the ad account {subject}", "megaphone"),
    "ad_account.monthly_budget_changed": Wording("{actor} changed the monthly budget of {subject}", "wallet"),
    "ad_account.reassigned": Wording("{subject} moved to another business manager", "megaphone"),
    "ad_account.status_changed": Wording("Meta changed the status of {subject}", "megaphone", "warning"),
    "ad_account.restriction_lifted": Wording("Meta lifted its restriction of {subject}", "check", "success"),
    "ad_account.sync_failing": Wording("{subject} stopped updating", "triangle-alert", "danger"),
    "ad_account.sync_recovered": Wording("{subject} is updating again", "check", "success"),
    "ad_account.became_unreadable": Wording("{subject} can no longer be read", "triangle-alert", "warning"),
    "ad_account.became_readable": Wording("{subject} can be read again", "check", "success"),
}


def get_wording(kind: str) -> Wording:
    """A kind without an entry in WORDINGS is spelled out from its name, so that no event is left out of the log."""
    subject_type, _, verb = kind.replace("_", " ").partition(".")
    return WORDINGS.get(kind) or Wording(f"{{actor}}: {subject_type} {verb}", "scroll-text")
