"""Sync step: records the observed changes that no write of ours explains as external changes."""

import logging
from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from countersign.ad_accounts.models import AdAccount
from countersign.ad_accounts.quota import QuotaReservedError
from countersign.campaigns.models import EDITABLE_STATUSES
from countersign.core.database import commit_before_request, db
from countersign.external_changes.models import ExternalChange
from countersign.external_changes.monitoring import record_monitored_read
from countersign.external_changes.own_writes import find_explaining_proposal_id
from countersign.external_changes.queries import ACKNOWLEDGED_AUDIT_KIND, DETECTED_AUDIT_KIND, record_change_event
from countersign.meta_api.activities import ActivityKind, PlatformActivity, list_account_activities
from countersign.meta_api.client import GraphClient
from countersign.meta_api.errors import GraphError
from countersign.notifications.creation import notify_members
from countersign.notifications.kinds import NotificationKind
from countersign.proposals.observed_changes import ChangeKind, ObservedChange
from countersign.proposals.targets import get_target

ACTIVITY_KINDS = {
    ChangeKind.STATUS: ActivityKind.STATUS,
    ChangeKind.DAILY_BUDGET: ActivityKind.BUDGET,
    ChangeKind.LIFETIME_BUDGET: ActivityKind.BUDGET,
    ChangeKind.CREATION: ActivityKind.CREATION,
}

logger = logging.getLogger(__name__)


def detect_external_changes(account: AdAccount, client: GraphClient) -> None:
    """The caller holds the account's sync lock, and commits."""
    observed_changes = collect_unexplained_changes(account)
    commit_before_request()
    if observed_changes:
        record_external_changes(account, client, observed_changes)
    record_monitored_read(account.id)


def record_external_changes(
    account: AdAccount, client: GraphClient, observed_changes: Sequence[ObservedChange]
) -> None:
    activities = fetch_activities(account, client, observed_changes)
    changes = [record_change(account, change, find_activity(change, activities)) for change in observed_changes]
    notify_members(
        NotificationKind.EXTERNAL_CHANGE,
        org_id=account.org_id,
        ad_account_id=account.id,
        subject_id=changes[0].id,
        is_recipient=lambda membership: membership.is_admin,
        parameters={"accountName": account.name},
        resolving_audit_kinds=[ACKNOWLEDGED_AUDIT_KIND] if len(changes) == 1 else [],
    )


def collect_unexplained_changes(account: AdAccount) -> list[ObservedChange]:
    statement = (
        select(ObservedChange)
        .filter_by(ad_account_id=account.id, proposal_id=None)
        .options(joinedload(ObservedChange.campaign), joinedload(ObservedChange.ad_set))
        .order_by(ObservedChange.id)
        .execution_options(populate_existing=True)
    )
    unexplained_changes = []
    for change in db.session.scalars(statement).all():
        if proposal_id := find_explaining_proposal_id(change):
            change.proposal_id = proposal_id
        elif is_inherited_status(change):
            db.session.delete(change)
        else:
            unexplained_changes.append(change)
    return unexplained_changes


def is_inherited_status(change: ObservedChange) -> bool:
    """Archiving or deleting a campaign does the same to its ad sets, which is one change."""
    status = change.campaign.status
    return change.ad_set is not None and status not in EDITABLE_STATUSES and change.after == {"status": status}


def fetch_activities(
    account: AdAccount, client: GraphClient, changes: Sequence[ObservedChange]
) -> list[PlatformActivity]:
    since, until = min(change.previous_read_at for change in changes), max(change.read_at for change in changes)
    try:
        return list_account_activities(client, account.external_id, since, until)
    except QuotaReservedError:
        # The changes stay observed until the sync continues, so that they get their actor and time.
        raise
    except GraphError as error:
        logger.warning("Activities could not be read: ad_account_id=%s %s", account.id, error)
        return []


def find_activity(change: ObservedChange, activities: Sequence[PlatformActivity]) -> PlatformActivity | None:
    """Return the latest edit of the value between the two reads. activities is sorted latest first."""
    key = (get_target(change).external_id, ACTIVITY_KINDS[change.kind])
    for activity in activities:
        is_between_reads = change.previous_read_at <= activity.occurred_at <= change.read_at
        if is_between_reads and (activity.object_external_id, activity.kind) == key:
            return activity
    return None


def record_change(account: AdAccount, observed: ObservedChange, activity: PlatformActivity | None) -> ExternalChange:
    change = ExternalChange(
        id=uuid4(),
        org_id=account.org_id,
        ad_account_id=account.id,
        campaign_id=observed.campaign_id,
        ad_set_id=observed.ad_set_id,
        kind=observed.kind,
        before=observed.before,
        after=observed.after,
        read_at=observed.read_at,
        changed_at=activity.occurred_at if activity else observed.read_at,
        is_time_exact=activity is not None,
        actor_name=activity.actor_name if activity else None,
    )
    db.session.add(change)
    db.session.delete(observed)
    record_change_event(change, DETECTED_AUDIT_KIND, actor_id=None)
    return change
