"""The reminder that a proposal is about to expire."""

from datetime import timedelta

from sqlalchemy import select

from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.notifications.kinds import NotificationKind
from countersign.proposals.models import IS_OPEN, Proposal
from countersign.proposals.notifications import get_next_actors, notify_of_proposal

REMINDER_LEAD_TIME = timedelta(hours=1)


def commit_due_reminders() -> int:
    """Remind whoever must act next, once per proposal, and return the number of proposals."""
    now = get_now()
    statement = (
        select(Proposal)
        .where(IS_OPEN, Proposal.reminded_at.is_(None), Proposal.expires_at.between(now, now + REMINDER_LEAD_TIME))
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    proposals = db.session.scalars(statement).all()
    for proposal in proposals:
        proposal.reminded_at = now
        notify_of_proposal(proposal, NotificationKind.PROPOSAL_EXPIRING, get_next_actors(proposal))
    db.session.commit()
    return len(proposals)
