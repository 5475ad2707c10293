"""The rows that audit events are about. Loading them takes one query per type of subject."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import defer, joinedload

from countersign.ad_accounts.models import AdAccount, BusinessManager
from countersign.audit.models import AuditEvent
from countersign.campaigns.models import AdSet, Campaign
from countersign.core.database import ANY_ID, db
from countersign.external_changes.models import ExternalChange
from countersign.findings.models import AlertRule, Finding
from countersign.organizations.models import InvitedAddress, Organization
from countersign.proposals.models import Proposal

SubjectRow = (
    AdAccount | AlertRule | BusinessManager | ExternalChange | Finding | InvitedAddress | Organization | Proposal
)


def select_subjects(model: type[SubjectRow]) -> Select[Any]:
    return select(model).where(model.id == ANY_ID)


# None of them joins the ad account, which the caller has loaded into the session.
STATEMENTS_BY_SUBJECT_TYPE = {
    "ad_account": select_subjects(AdAccount),
    "alert_rule": select_subjects(AlertRule),
    "business_manager": select_subjects(BusinessManager),
    "external_change": select_subjects(ExternalChange).options(
        joinedload(ExternalChange.campaign), joinedload(ExternalChange.ad_set)
    ),
    "finding": select_subjects(Finding).options(joinedload(Finding.campaign), joinedload(Finding.rule)),
    "invitation": select_subjects(InvitedAddress),
    "organization": select_subjects(Organization),
    "proposal": select_subjects(Proposal).options(
        defer(Proposal.baseline),
        defer(Proposal.baseline_differences),
        joinedload(Proposal.campaign).load_only(Campaign.name),
        joinedload(Proposal.ad_set).load_only(AdSet.name),
    ),
}


def load_subjects(events: Sequence[AuditEvent]) -> dict[UUID, SubjectRow]:
    subjects: dict[UUID, SubjectRow] = {}
    for subject_type, statement in STATEMENTS_BY_SUBJECT_TYPE.items():
        if subject_ids := {event.subject_id for event in events if event.subject_type == subject_type}:
            subjects |= {row.id: row for row in db.session.scalars(statement, {"ids": [*subject_ids]})}
    return subjects


def list_named_ids(subject: SubjectRow) -> list[UUID]:
    """List the ids of the rows whose names describe subject, except its ad account."""
    match subject:
        case Proposal() | ExternalChange():
            return [*filter(None, (subject.campaign_id, subject.ad_set_id))]
        case Finding():
            return [*filter(None, (subject.campaign_id, subject.rule_id))]
        case AdAccount() | AlertRule() | BusinessManager() | Organization():
            return [subject.id]
        case InvitedAddress():
            return []
