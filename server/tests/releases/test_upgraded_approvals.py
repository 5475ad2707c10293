import pytest
from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.core.database import db
from countersign.proposals.models import ProposalApproval, ProposalEvent
from tests.releases import release_0_1_0 as release


def list_revoked_proposal_ids():
    statement = select(ProposalApproval.proposal_id).where(ProposalApproval.revoked_at.is_not(None))
    return {str(proposal_id) for proposal_id in db.session.scalars(statement)}


@pytest.mark.usefixtures("deployment")
def test_every_approval_of_the_release_is_copied():
    events = select(AuditEvent.subject_id, AuditEvent.actor_id).filter_by(kind=ProposalEvent.APPROVED.audit_kind)

    approvals = db.session.execute(select(ProposalApproval.proposal_id, ProposalApproval.approver_id)).all()

    assert len(approvals) == 17
    assert sorted(approvals) == sorted(db.session.execute(events))


@pytest.mark.usefixtures("deployment")
def test_only_the_unsent_approval_of_a_removed_member_is_revoked():
    assert list_revoked_proposal_ids() == {release.REMOVED_APPROVER_PROPOSAL_ID}


def test_proposal_with_a_revoked_approval_returns_to_waiting(writable_deployment):
    writable_deployment.app.extensions["celery"].tasks["proposals.reopen-unapproved"]()

    assert writable_deployment.fetch_json(f"/proposals/{release.REMOVED_APPROVER_PROPOSAL_ID}")["state"] == "waiting"
