import json

import pytest
from sqlalchemy import select

from countersign.audit.models import AuditEvent
from countersign.core.database import db
from countersign.proposals.models import ProposalApproval, ProposalEvent
from tests.releases import release_0_1_0 as release
from tests.releases.deployment import upgrade_deployment

# The approver of release.APPROVED_PAUSE_ID, who has the permission at the upgrade.
APPROVER_ID = "031a209f-b5dc-4a2f-b305-23899287404e"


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


def build_access_details(permissions, account_ids):
    return {"after": {"role": "approver", "permissions": permissions, "account_ids": account_ids}}


@pytest.mark.parametrize(
    ("kind", "details", "expected_is_revoked"),
    [
        ("member.removed", {}, True),
        ("member.updated", build_access_details(["propose"], None), True),
        ("member.updated", build_access_details(["approve"], []), True),
        ("member.updated", build_access_details(["approve"], [release.USD_ACCOUNT_ID]), False),
    ],
)
def test_approval_is_revoked_if_its_approver_lost_access_for_a_time(
    adapters, migrated_app, kind, details, expected_is_revoked
):
    insert_event = f"""
        INSERT INTO audit_events (kind, org_id, subject_id, details, created_at)
        VALUES ('{kind}', '{release.ORG_ID}', '{APPROVER_ID}', '{json.dumps(details)}', '2027-01-12 09:30Z')
    """

    with upgrade_deployment(adapters, migrated_app, insert_event):
        is_revoked = release.APPROVED_PAUSE_ID in list_revoked_proposal_ids()

    assert is_revoked is expected_is_revoked
