"""Serializes the applies on one Meta campaign, across processes and organizations."""

import math
from datetime import timedelta

from sqlalchemy import func, select

from countersign.core.database import db
from countersign.core.runtime import get_now, get_settings
from countersign.meta_api.usage import EDIT_INTERVAL
from countersign.proposals.changes.registry import stops_delivery
from countersign.proposals.errors import CampaignBusyError
from countersign.proposals.models import IS_APPLYING, Proposal

# When a refused applier is told to try again, if the attempt before it has not reached its write.
RUNNING_ATTEMPT_WAIT = timedelta(seconds=5)


def require_idle_campaign(proposal: Proposal) -> None:
    """Raise CampaignBusyError unless proposal may move to applying. The lock holds until the transaction ends.

    A change waits until an earlier write is confirmed or given up. A pause waits only for Meta's edit interval, by
    which time that write's request has ended.
    """
    if proposal.campaign_external_id is None:
        return
    lock_key = func.hashtextextended(f"apply:{proposal.campaign_external_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    if wait := find_campaign_wait(proposal):
        raise CampaignBusyError(
            f"Another proposal on the campaign of proposal_id={proposal.id} is applying",
            retry_after_seconds=math.ceil(wait.total_seconds()),
        )


def find_campaign_wait(proposal: Proposal) -> timedelta | None:
    """Return when proposal should be tried again, or None if no other attempt is in its way."""
    statement = select(Proposal.write_started_at).where(
        IS_APPLYING, Proposal.campaign_external_id == proposal.campaign_external_id, Proposal.id != proposal.id
    )
    waits = []
    for write_started_at in db.session.scalars(statement):
        if write_started_at is None:
            waits.append(RUNNING_ATTEMPT_WAIT)
        elif stops_delivery(proposal.type):
            waits.append(write_started_at + EDIT_INTERVAL - get_now())
        else:
            waits.append(timedelta(seconds=get_settings().apply_recovery_seconds))
    return max((wait for wait in waits if wait > timedelta(0)), default=None)
