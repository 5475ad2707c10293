"""The audit events that a member may see, with the names that they refer to."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from countersign.ad_accounts.amounts import format_money
from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.queries import list_accounts
from countersign.audit.models import AuditEvent
from countersign.audit.queries import AuditFilter, list_audit_events
from countersign.auth.models import User
from countersign.core.database import JsonObject, build_id_filter, db
from countersign.core.pagination import Page
from countersign.organizations.models import Membership
from countersign.proposals.models import FailureCode, Proposal
from countersign.web_console.audit_log.kinds import STOP_KINDS, Wording, get_wording
from countersign.web_console.audit_log.subjects import USER_NAME, load_names, load_proposals, load_subject_names
from countersign.web_console.change_texts import describe_proposal
from countersign.web_console.formatting import UNREADABLE_REASON_TEXTS, format_count

SYSTEM_ACTOR_NAME = "Countersign"
FAILURE_TEXTS = {
    FailureCode.OUTCOME_UNKNOWN: "Not confirmed: check Ads Manager.",
    FailureCode.WRITES_STOPPED: "Writes were stopped by an admin.",
    FailureCode.ACCESS_LOST: "The approver or the applier lost access.",
    FailureCode.TIMED_OUT: "It took too long.",
}


@dataclass(frozen=True)
class AuditEntry:
    event: AuditEvent
    wording: Wording
    actor_name: str
    subject_name: str
    account: AdAccount | None
    proposal: Proposal | None
    note: str

    @property
    def sentence(self) -> str:
        return self.wording.sentence.format(actor=self.actor_name, subject=self.subject_name)


def build_visibility_filter(membership: Membership) -> ColumnElement[bool]:
    """Admins see every event of the organization. Others see the events of their ad accounts, and the stop."""
    org_filter = AuditEvent.org_id == membership.org_id
    if membership.is_admin:
        return org_filter
    column, account_ids = AuditEvent.ad_account_id, membership.account_ids
    account_filter = column.is_not(None) if account_ids is None else build_id_filter(column, account_ids)
    return org_filter & (account_filter | AuditEvent.kind.in_(STOP_KINDS))


def list_people(org_id: UUID) -> Sequence[User]:
    """List the current and former members."""
    current_ids = select(Membership.user_id).filter_by(org_id=org_id)
    former_ids = select(AuditEvent.subject_id).where(
        AuditEvent.org_id == org_id, AuditEvent.kind.in_(["member.removed", "member.left"])
    )
    statement = select(User).where(User.id.in_(current_ids.union(former_ids)))
    return db.session.scalars(statement.order_by(func.lower(USER_NAME), User.id)).all()


def list_entries(membership: Membership, audit_filter: AuditFilter, cursor: str | None, limit: int) -> Page[AuditEntry]:
    page = list_audit_events(build_visibility_filter(membership), audit_filter, cursor, limit)
    accounts = {account.id: account for account in list_accounts(membership)}
    actor_names = load_names(User.id, USER_NAME, [event.actor_id for event in page.items if event.actor_id])
    subject_names, proposals = load_subject_names(page.items), load_proposals(page.items)

    def build_entry(event: AuditEvent) -> AuditEntry:
        proposal = proposals.get(event.subject_id)
        return AuditEntry(
            event=event,
            wording=get_wording(event.kind),
            actor_name=actor_names[event.actor_id] if event.actor_id else SYSTEM_ACTOR_NAME,
            subject_name=describe_proposal(proposal)
            if proposal
            else subject_names.get(event.subject_id, "a deleted item"),
            account=accounts.get(event.ad_account_id) if event.ad_account_id else None,
            proposal=proposal,
            note=build_note(event, proposal, accounts),
        )

    return Page([build_entry(event) for event in page.items], page.next_cursor)


def build_note(event: AuditEvent, proposal: Proposal | None, accounts: dict[UUID, AdAccount]) -> str:
    details = event.details
    match event.kind:
        case "proposal.created" if proposal:
            return proposal.reason
        case "proposal.rejected" if proposal:
            return proposal.decision_note or ""
        case "proposal.failed":
            return str(details.get("message") or FAILURE_TEXTS.get(details["code"], ""))
        case "batch.started":
            return f"{details['action'].capitalize()}: {format_count(details['proposal_count'], 'proposal')}"
        case "member.added" | "invitation.created":
            return f"Role: {details['role']}"
        case "member.updated":
            before, after = (describe_access(details[state], accounts) for state in ("before", "after"))
            return " ".join(
                f"{name}: {before[name]} → {after[name]}." for name in before if before[name] != after[name]
            )
        case "ad_account.monthly_budget_changed" if account := accounts.get(event.subject_id):
            amounts = (details["before"], details["after"])
            return " → ".join(format_money(Decimal(amount), account) if amount else "None" for amount in amounts)
        case "ad_account.status_changed":
            return f"Status: {details['previous_status']} → {details['status']}.".replace("_", " ")
        case "ad_account.became_unreadable" | "business_manager.became_unreadable":
            return UNREADABLE_REASON_TEXTS[details["reason"]]
        case _:
            return ""


def describe_access(access: JsonObject, accounts: dict[UUID, AdAccount]) -> dict[str, str]:
    account_ids = access["account_ids"]
    names = ["all"] if account_ids is None else [row.name for row in accounts.values() if str(row.id) in account_ids]
    permissions = ", ".join(access["permissions"])
    return {"Role": access["role"], "Permissions": permissions or "none", "Accounts": ", ".join(names) or "none"}
