"""The people and objects of an audit event in words, under the names that they had then."""

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.audit.names import NameGetter
from countersign.audit_log.people import Person
from countersign.audit_log.records import AuditRecord
from countersign.external_changes.models import ExternalChange
from countersign.findings.models import AlertRule, Finding, FindingCode
from countersign.organizations.members import format_member_id
from countersign.organizations.models import InvitedAddress, Organization
from countersign.proposals.models import Proposal
from countersign.web_console.change_texts import describe_external_change, describe_proposal
from countersign.web_console.formatting import DELETED_USER_NAME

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


def describe_subject(record: AuditRecord) -> str:
    subject, get_name = record.subject, record.get_name
    match subject:
        case Person():
            return get_person_name(subject)
        case Proposal():
            return describe_proposal(subject, get_name)
        case ExternalChange():
            return describe_external_change(subject, get_name)
        case Finding():
            return describe_finding(subject, get_name)
        case InvitedAddress():
            return subject.email
        case AdAccount() | AlertRule() | BusinessManager() | Organization():
            return get_name(subject)
        case None:
            return "an address that is not on record" if record.event.subject_type == "invitation" else "a deleted item"


def describe_finding(finding: Finding, get_name: NameGetter) -> str:
    name = f"alert “{get_name(finding.rule)}”" if finding.rule else f"finding “{FINDING_LABELS[finding.code]}”"
    return f"the {name} on “{get_name(finding.campaign or finding.account)}”"


def get_person_name(person: Person) -> str:
    return person.name or DELETED_USER_NAME


def describe_person(person: Person) -> str:
    """Return the name with what tells it from another user's equal name."""
    return f"{get_person_name(person)} ({person.email or format_member_id(person.id)})"


def describe_identity(person: Person, *, has_inviter: bool) -> str:
    inviter_text = f"invited by {describe_person(person.inviter)}" if has_inviter and person.inviter else None
    return " · ".join(filter(None, (person.email, format_member_id(person.id), inviter_text)))
