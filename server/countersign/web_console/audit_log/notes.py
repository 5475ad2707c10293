"""The second line of an audit event: its reason, or its values before and after."""

from collections.abc import Mapping
from decimal import Decimal

from countersign.ad_accounts.amounts import format_money
from countersign.audit_log.records import AuditRecord
from countersign.core.database import JsonObject
from countersign.findings.models import AlertRule
from countersign.proposals.models import FailureCode, Proposal
from countersign.web_console.alert_rule_texts import describe_condition
from countersign.web_console.audit_log.subjects import describe_subject
from countersign.web_console.formatting import UNREADABLE_REASON_TEXTS, format_count

FAILURE_TEXTS = {
    FailureCode.OUTCOME_UNKNOWN: "Not confirmed: check Ads Manager.",
    FailureCode.WRITES_STOPPED: "Writes were stopped by an admin.",
    FailureCode.ACCESS_LOST: "The approver or the applier lost access.",
    FailureCode.TIMED_OUT: "It took too long.",
    FailureCode.APP_NOT_PUBLISHED: "The Meta app is in development mode. Publish it at Meta.",
}


def build_note(record: AuditRecord) -> str:
    details = record.event.details
    if isinstance(record.subject, Proposal):
        return build_proposal_note(record.event.kind, record.subject)
    if record.event.subject_type == "invitation":
        # An event of release 0.1.0 has no account_ids.
        return describe_grant(record, has_accounts="account_ids" in details)
    match record.event.kind:
        case "batch.started":
            return f"{details['action'].capitalize()}: {format_count(details['proposal_count'], 'proposal')}"
        case "member.added":
            return describe_grant(record, has_accounts=details["account_ids"] is not None)
        case "member.updated":
            return describe_differences(*(describe_access(record, details[state]) for state in ("before", "after")))
        case "member.renamed" | "organization.renamed":
            return describe_name_change(record)
        case "alert_rule.created":
            return " ".join(f"{label}: {text}." for label, text in describe_rule(record, details).items())
        case "alert_rule.updated":
            before, after = describe_rule(record, details.get("before", details)), describe_rule(record, details)
            return f"{describe_name_change(record)} {describe_differences(before, after)}".strip()
        case "ad_account.monthly_budget_changed" if account := record.account:
            amounts = (details["before"], details["after"])
            return " → ".join(format_money(Decimal(amount), account) if amount else "None" for amount in amounts)
        case "ad_account.sync_failing" if details["code"]:
            return f"Meta’s error code: {details['code']}."
        case "ad_account.status_changed" | "ad_account.restriction_lifted":
            return f"Status: {details['previous_status']} → {details['status']}.".replace("_", " ")
        case "ad_account.became_unreadable" | "business_manager.became_unreadable":
            return UNREADABLE_REASON_TEXTS[details["reason"]]
        case _:
            return ""


def build_proposal_note(kind: str, proposal: Proposal) -> str:
    """Each of these texts is written once, so the proposal has it as it was at the event."""
    match kind:
        case "proposal.created":
            return proposal.reason
        case "proposal.rejected":
            return proposal.decision_note or ""
        case "proposal.failed" if proposal.failure_code:
            return " ".join(filter(None, (proposal.failure_message, FAILURE_TEXTS.get(proposal.failure_code))))
        case _:
            return ""


def describe_differences(before: Mapping[str, str], after: Mapping[str, str]) -> str:
    return " ".join(f"{label}: {before[label]} → {after[label]}." for label in before if before[label] != after[label])


def describe_name_change(record: AuditRecord) -> str:
    return f"Name: {record.replaced_name} → {describe_subject(record)}." if record.replaced_name else ""


def describe_grant(record: AuditRecord, *, has_accounts: bool) -> str:
    details = record.event.details
    accounts_text = f" · Accounts: {describe_accounts(record, details['account_ids'])}" if has_accounts else ""
    return f"Role: {details['role']}{accounts_text}"


def describe_access(record: AuditRecord, access: JsonObject) -> dict[str, str]:
    return {
        "Role": access["role"],
        "Permissions": ", ".join(access["permissions"]) or "none",
        "Accounts": describe_accounts(record, access["account_ids"]),
    }


def describe_rule(record: AuditRecord, values: JsonObject) -> dict[str, str]:
    condition = {name: values[name] for name in ("metric", "comparison", "window", "currency")}
    return {
        "Condition": describe_condition(AlertRule(threshold=Decimal(values["threshold"]), **condition)),
        "Accounts": describe_accounts(record, values["account_ids"]),
    }


def describe_accounts(record: AuditRecord, account_ids: list[str] | None) -> str:
    if account_ids is None:
        return "all"
    names = [record.get_name(account) for account in record.accounts.values() if str(account.id) in account_ids]
    return ", ".join(sorted(names)) or "none"
