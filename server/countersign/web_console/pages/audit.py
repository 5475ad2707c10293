from collections.abc import Iterator

from flask import Response, request

from countersign.ad_accounts.queries import list_accounts
from countersign.audit.queries import AuditFilter
from countersign.audit_log.people import list_people
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.organizations.models import Membership
from countersign.web_console.audit_log.entries import AuditEntry, list_entries
from countersign.web_console.audit_log.subjects import describe_person
from countersign.web_console.blueprints import create_organization_blueprint, get_page_membership
from countersign.web_console.csv_export import Cell, create_csv_response
from countersign.web_console.forms.audit import AuditFilterForm
from countersign.web_console.rendering import RenderedPage, render_page

PAGE_SIZE = 50
EXPORT_BATCH_SIZE = 1000
EXPORT_HEADER = [
    "Time (UTC)",
    "Person",
    "Event",
    "Note",
    "Ad account",
    "Ad account ID",
    "Campaign",
    "Kind",
    "Subject ID",
    "Subject email",
    "Email",
    "Member ID",
    "Invited by",
]

blueprint = create_organization_blueprint("audit", "/audit-log", is_admin_only=False)


@blueprint.get("")
def show_audit_log() -> RenderedPage:
    form, cursor = create_filter_form(), request.args.get("cursor")
    page = list_entries(get_page_membership(), form.build_filter(), cursor, PAGE_SIZE) if form.validate() else None
    return render_page("audit_log", form=form, page=page, is_first_page=cursor is None)


@blueprint.get("/export")
def export_audit_log() -> Response | RenderedPage:
    form = create_filter_form()
    if not form.validate():
        return show_audit_log()
    batches = iterate_export_batches(get_page_membership(), form.build_filter())
    return create_csv_response(f"audit-log-{get_now():%Y-%m-%d}.csv", EXPORT_HEADER, batches)


def create_filter_form() -> AuditFilterForm:
    membership = get_page_membership()
    return AuditFilterForm(list_accounts(membership), list_people(membership.org_id))


def iterate_export_batches(membership: Membership, audit_filter: AuditFilter) -> Iterator[list[list[Cell]]]:
    cursor = None
    while True:
        page = list_entries(membership, audit_filter, cursor, EXPORT_BATCH_SIZE)
        rows = [build_export_row(entry) for entry in page.items]
        # Returns the connection to the pool while a slow client downloads the batch.
        db.session.commit()
        yield rows
        if (cursor := page.next_cursor) is None:
            return


def build_export_row(entry: AuditEntry) -> list[Cell]:
    event, actor, account = entry.record.event, entry.record.actor, entry.record.account
    return [
        event.created_at,
        entry.actor_name,
        entry.sentence,
        entry.note,
        entry.account_name,
        account.external_id if account else None,
        entry.campaign_name,
        event.kind,
        str(event.subject_id),
        entry.subject_email,
        actor.email if actor else None,
        str(actor.id) if actor else None,
        describe_person(actor.inviter) if actor and actor.inviter else None,
    ]
