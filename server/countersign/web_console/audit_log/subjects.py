"""The names of the objects that audit events refer to. Each function makes a fixed number of queries."""

from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import QueryableAttribute, joinedload

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.audit.models import AuditEvent
from countersign.auth.models import User
from countersign.core.database import build_id_filter, db
from countersign.external_changes.models import ExternalChange
from countersign.external_changes.queries import CHANGES_WITH_NAMES
from countersign.findings.models import AlertRule, Finding, FindingCode
from countersign.organizations.models import Invitation
from countersign.proposals.models import Proposal
from countersign.proposals.queries import PROPOSAL_LIST
from countersign.web_console.change_texts import describe_external_change
from countersign.web_console.formatting import DELETED_USER_NAME

Names = dict[UUID, str]

USER_NAME = func.coalesce(func.nullif(User.name, ""), DELETED_USER_NAME)
FINDING_LABELS = {
    FindingCode.SPEND_WITHOUT_PURCHASES: "Spend without purchases",
    FindingCode.SPEND_SPIKE: "Spend spike",
    FindingCode.ROAS_DROP: "ROAS drop",
    FindingCode.COST_PER_PURCHASE_SPIKE: "Cost per purchase spike",
    FindingCode.ROAS_DROP_AFTER_CHANGE: "ROAS drop after a change",
    FindingCode.BUDGET_OVERRUN: "Projected overrun",
    FindingCode.REJECTED_ADS: "Rejected ads",
    FindingCode.NO_DELIVERY: "No delivery",
}


def load_names(
    id_column: QueryableAttribute[UUID], name_column: SQLColumnExpression[str], ids: Sequence[UUID]
) -> Names:
    return {
        row[0]: row[1]
        for row in db.session.execute(select(id_column, name_column).where(build_id_filter(id_column, ids)))
    }


def load_invitee_names(invitation_ids: Sequence[UUID]) -> Names:
    """An answered invitation is deleted, and is then named after the user who answered it."""
    answers = (
        select(AuditEvent.subject_id, USER_NAME)
        .join(User, User.id == AuditEvent.actor_id)
        .where(build_id_filter(AuditEvent.subject_id, invitation_ids))
        .where(AuditEvent.kind.in_(["invitation.accepted", "invitation.declined"]))
    )
    names = dict.fromkeys(invitation_ids, "someone") | {row[0]: row[1] for row in db.session.execute(answers)}
    return names | load_names(Invitation.id, Invitation.email, invitation_ids)


def load_finding_names(finding_ids: Sequence[UUID]) -> Names:
    statement = select(Finding).where(build_id_filter(Finding.id, finding_ids))
    findings = db.session.scalars(
        statement.options(*map(joinedload, (Finding.account, Finding.campaign, Finding.rule)))
    )
    return {finding.id: describe_finding(finding) for finding in findings}


def describe_finding(finding: Finding) -> str:
    name = f"alert “{finding.rule.name}”" if finding.rule else f"finding “{FINDING_LABELS[finding.code]}”"
    return f"the {name} on “{(finding.campaign or finding.account).name}”"


def load_external_change_names(change_ids: Sequence[UUID]) -> Names:
    changes = db.session.scalars(CHANGES_WITH_NAMES.where(build_id_filter(ExternalChange.id, change_ids)))
    return {change.id: describe_external_change(change) for change in changes}


NAME_LOADERS: dict[str, Callable[[Sequence[UUID]], Names]] = {
    "ad_account": lambda ids: load_names(AdAccount.id, AdAccount.name, ids),
    "alert_rule": lambda ids: load_names(AlertRule.id, AlertRule.name, ids),
    "external_change": load_external_change_names,
    "finding": load_finding_names,
    "business_manager": lambda ids: load_names(BusinessManager.id, BusinessManager.name, ids),
    "invitation": load_invitee_names,
    "member": lambda ids: load_names(User.id, USER_NAME, ids),
}


def list_subject_ids(events: Sequence[AuditEvent], subject_type: str) -> list[UUID]:
    return [event.subject_id for event in events if event.kind.startswith(f"{subject_type}.")]


def load_subject_names(events: Sequence[AuditEvent]) -> Names:
    names: Names = {}
    for subject_type, load in NAME_LOADERS.items():
        if subject_ids := list_subject_ids(events, subject_type):
            names |= load(subject_ids)
    return names


def load_proposals(events: Sequence[AuditEvent]) -> dict[UUID, Proposal]:
    statement = PROPOSAL_LIST.where(build_id_filter(Proposal.id, list_subject_ids(events, "proposal")))
    return {proposal.id: proposal for proposal in db.session.scalars(statement)}
