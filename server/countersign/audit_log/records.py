"""Pages of the audit log. The number of queries does not depend on the number of events."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement

from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.queries import list_accounts
from countersign.audit.models import AuditEvent
from countersign.audit.names import NameGetter, load_name_history
from countersign.audit.queries import AuditFilter, list_audit_events
from countersign.audit_log.people import Person, load_person_directory
from countersign.audit_log.subjects import SubjectRow, list_named_ids, load_subjects
from countersign.core.database import build_id_filter
from countersign.core.pagination import Page
from countersign.organizations.models import Membership
from countersign.proposals.emergency_stop import LIFTED_AUDIT_KIND, STOPPED_AUDIT_KIND

STOP_KINDS = (STOPPED_AUDIT_KIND, LIFTED_AUDIT_KIND)
MEMBER_SUBJECT_TYPE = "member"


@dataclass(frozen=True)
class AuditRecord:
    """An event with what it refers to. The rows have their current names, and get_name gives those at the event."""

    event: AuditEvent
    actor: Person | None
    # None if it is erased, or of a type that has no name.
    subject: SubjectRow | Person | None
    # Every ad account that the reader may access.
    accounts: Mapping[UUID, AdAccount]
    get_name: NameGetter
    # The subject's name before the event, if the event renamed it.
    replaced_name: str | None

    @property
    def account(self) -> AdAccount | None:
        return self.accounts.get(self.event.ad_account_id) if self.event.ad_account_id else None


def build_visibility_filter(membership: Membership) -> ColumnElement[bool]:
    """Admins see every event of the organization. Others see the events of their ad accounts, and the stop."""
    org_filter = AuditEvent.org_id == membership.org_id
    if membership.is_admin:
        return org_filter
    column, account_ids = AuditEvent.ad_account_id, membership.account_ids
    account_filter = column.is_not(None) if account_ids is None else build_id_filter(column, account_ids)
    return org_filter & (account_filter | AuditEvent.kind.in_(STOP_KINDS))


def list_audit_records(
    membership: Membership, audit_filter: AuditFilter, cursor: str | None, limit: int
) -> Page[AuditRecord]:
    page = list_audit_events(build_visibility_filter(membership), audit_filter, cursor, limit)
    accounts = {account.id: account for account in list_accounts(membership)}
    subjects = load_subjects(page.items)
    actor_ids = {event.actor_id for event in page.items if event.actor_id}
    member_ids = {event.subject_id for event in page.items if event.subject_type == MEMBER_SUBJECT_TYPE}
    people = load_person_directory(membership.org_id, actor_ids | member_ids)
    named_ids = {named_id for subject in subjects.values() for named_id in list_named_ids(subject)}
    names = load_name_history({*named_ids, *accounts, *people.users})

    def build_record(event: AuditEvent) -> AuditRecord:
        get_name = names.build_name_getter(event.created_at)
        is_about_member = event.subject_type == MEMBER_SUBJECT_TYPE
        subject_id = event.subject_id
        return AuditRecord(
            event=event,
            actor=people.build_person(event.actor_id, event, get_name) if event.actor_id else None,
            subject=people.build_person(subject_id, event, get_name) if is_about_member else subjects.get(subject_id),
            accounts=accounts,
            get_name=get_name,
            replaced_name=names.find_replaced_name(event.details),
        )

    return Page([build_record(event) for event in page.items], page.next_cursor)
