"""Makes a restored database safe to run.

A backup can hold approvals that were applied, sessions that were revoked and codes that were used after it was taken.
"""

from dataclasses import dataclass

from sqlalchemy import TextClause, delete, select

from countersign.audit.events import record_audit_event
from countersign.auth.devices import revoke_sessions
from countersign.auth.models import DeviceSession, EmailCode
from countersign.core.database import db
from countersign.core.runtime import get_now
from countersign.organizations.models import Organization
from countersign.proposals.apply.outcomes import commit_failure
from countersign.proposals.batches.execution import finish_batch, resolve_interrupted_items
from countersign.proposals.batches.models import INTERRUPTED_CODE, IS_UNFINISHED, Batch
from countersign.proposals.emergency_stop import STOPPED_AUDIT_KIND
from countersign.proposals.models import IS_APPLYING, IS_OPEN, FailureCode, Proposal, ProposalEvent
from countersign.proposals.states import transition_proposal


@dataclass(frozen=True)
class RestoreCounts:
    stopped_organizations: int
    expired_proposals: int
    unconfirmed_proposals: int
    ended_batches: int
    revoked_sessions: int


def secure_restored_database() -> RestoreCounts:
    """Each step commits and can be repeated. The stop is first, so that no write can start during the others."""
    return RestoreCounts(
        stopped_organizations=commit_organization_stops(),
        revoked_sessions=commit_login_revocations(),
        expired_proposals=commit_open_proposal_expiries(),
        unconfirmed_proposals=fail_applying_proposals(),
        ended_batches=end_unfinished_batches(),
    )


def commit_organization_stops() -> int:
    """An existing stop is replaced, so that a request that names its stopped_at cannot lift this one."""
    organizations = db.session.scalars(select(Organization)).all()
    for organization in organizations:
        organization.write_stopped, organization.stopped_by, organization.stopped_at = True, None, get_now()
        org_id = organization.id
        record_audit_event(
            STOPPED_AUDIT_KIND, subject_id=org_id, org_id=org_id, actor_id=None, details={"cause": "restore"}
        )
    db.session.commit()
    return len(organizations)


def commit_login_revocations() -> int:
    """Delete the emailed codes, revoke the sessions and return the number of sessions."""
    db.session.execute(delete(EmailCode))
    user_ids = db.session.scalars(select(DeviceSession.user_id).filter_by(revoked_at=None).distinct()).all()
    session_count = sum(len(revoke_sessions(user_id, actor_id=None)) for user_id in user_ids)
    db.session.commit()
    return session_count


def commit_open_proposal_expiries() -> int:
    proposals = lock_proposals(IS_OPEN)
    for proposal in proposals:
        transition_proposal(proposal, ProposalEvent.EXPIRED, details={"cause": "restore"})
    db.session.commit()
    return len(proposals)


def fail_applying_proposals() -> int:
    """Include plans, and attempts without write_started_at: their write can have been sent after the backup."""
    proposals = lock_proposals(IS_APPLYING)
    for proposal in proposals:
        commit_failure(proposal.id, FailureCode.OUTCOME_UNKNOWN)
    return len(proposals)


def end_unfinished_batches() -> int:
    batches = db.session.scalars(select(Batch).where(IS_UNFINISHED)).all()
    for batch in batches:
        resolve_interrupted_items(batch)
        finish_batch(batch, INTERRUPTED_CODE)
    return len(batches)


def lock_proposals(condition: TextClause) -> list[Proposal]:
    statement = select(Proposal).where(condition).with_for_update(key_share=True)
    return list(db.session.scalars(statement.execution_options(populate_existing=True)))
