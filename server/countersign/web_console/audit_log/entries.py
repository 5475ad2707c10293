"""An audit event as the page and the CSV file show it."""

from dataclasses import dataclass

from countersign.audit.queries import AuditFilter
from countersign.audit_log.people import Person
from countersign.audit_log.records import AuditRecord, list_audit_records
from countersign.core.pagination import Page
from countersign.organizations.models import InvitedAddress, Membership
from countersign.proposals.models import Proposal
from countersign.web_console.audit_log.kinds import Wording, get_wording
from countersign.web_console.audit_log.notes import build_note
from countersign.web_console.audit_log.subjects import describe_identity, describe_subject, get_person_name
from countersign.web_console.change_texts import get_campaign_name

SYSTEM_ACTOR_NAME = "Countersign"


@dataclass(frozen=True)
class AuditEntry:
    record: AuditRecord
    wording: Wording
    note: str

    @property
    def actor_name(self) -> str:
        return get_person_name(self.record.actor) if self.record.actor else SYSTEM_ACTOR_NAME

    @property
    def sentence(self) -> str:
        return self.wording.sentence.format(actor=self.actor_name, subject=describe_subject(self.record))

    @property
    def account_name(self) -> str | None:
        return self.record.get_name(self.record.account) if self.record.account else None

    @property
    def campaign_name(self) -> str | None:
        subject = self.record.subject
        return get_campaign_name(subject, self.record.get_name) if isinstance(subject, Proposal) else None

    @property
    def subject_email(self) -> str | None:
        subject = self.record.subject
        return subject.email if isinstance(subject, Person | InvitedAddress) else None

    @property
    def identity_lines(self) -> list[str]:
        """One line per person of the event. It names the inviter of a new member, and of a deleted user."""
        people = {
            person.id: person for person in (self.record.actor, self.record.subject) if isinstance(person, Person)
        }
        is_join = self.record.event.kind == "member.added"
        return [
            (f"{get_person_name(person)}: " if len(people) > 1 else "")
            + describe_identity(person, has_inviter=is_join or person.email is None)
            for person in people.values()
        ]


def list_entries(membership: Membership, audit_filter: AuditFilter, cursor: str | None, limit: int) -> Page[AuditEntry]:
    page = list_audit_records(membership, audit_filter, cursor, limit)
    entries = [AuditEntry(record, get_wording(record.event.kind), build_note(record)) for record in page.items]
    return Page(entries, page.next_cursor)
