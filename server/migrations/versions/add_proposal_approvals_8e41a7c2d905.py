"""Add the approvals of proposals, the currency of open baselines, and the indexes of a campaign's writes"""

import sqlalchemy as sa
from alembic import op

revision = "8e41a7c2d905"
down_revision = "4f929ae15ff0"

IS_APPLYING = sa.text("state = 'applying'")
# A rejection overwrote decided_by_id, so an approval before it is known only from its audit event.
INSERT_APPROVALS = """
INSERT INTO proposal_approvals (id, proposal_id, approver_id, approved_at)
SELECT gen_random_uuid(), id, decided_by_id, decided_at
FROM proposals WHERE decided_by_id IS NOT NULL AND state <> 'rejected'
UNION ALL
SELECT gen_random_uuid(), proposals.id, actor_id, events.created_at
FROM proposals JOIN audit_events AS events ON subject_id = proposals.id AND kind = 'proposal.approved'
WHERE state = 'rejected'
"""
# An unsent approval is revoked if its approver lacks the right now, or lacked it at any time since. A periodic task
# then returns the proposal to waiting.
REVOKE_APPROVALS = """
UPDATE proposal_approvals SET revoked_at = now()
FROM proposals
WHERE proposals.id = proposal_id AND state IN ('approved', 'applying') AND write_started_at IS NULL AND (
    NOT EXISTS (
        SELECT FROM memberships
        WHERE org_id = proposals.org_id AND user_id = approver_id
            AND (role IN ('owner', 'admin') OR 'approve' = ANY (perms))
            AND (account_ids IS NULL OR proposals.ad_account_id = ANY (account_ids))
            AND (role = 'owner' OR approver_id <> proposed_by_id)
    )
    OR EXISTS (
        SELECT FROM audit_events
        WHERE org_id = proposals.org_id AND created_at > approved_at AND CASE
            WHEN kind IN ('member.removed', 'member.left') THEN subject_id = approver_id
            WHEN kind = 'member.ownership_transferred' THEN actor_id = approver_id AND approver_id = proposed_by_id
            WHEN kind = 'member.updated' THEN subject_id = approver_id AND NOT (
                details #> '{after,permissions}' ? 'approve'
                AND (
                    details #> '{after,account_ids}' = 'null'
                    OR details #> '{after,account_ids}' ? proposals.ad_account_id::text
                )
                AND (details #>> '{after,role}' = 'owner' OR approver_id <> proposed_by_id)
            )
        END
    )
)
"""
ADD_CURRENCIES = """
UPDATE proposals SET baseline = baseline || jsonb_build_object(external_id, jsonb_build_object(
    'object_type', 'ad_account', 'name', name, 'values', jsonb_build_object('currency', currency)
))
FROM ad_accounts
WHERE ad_accounts.id = ad_account_id
    AND type IN ('resume', 'set_daily_budget') AND state IN ('waiting', 'approved', 'applying')
"""
REMOVE_CURRENCIES = """
UPDATE proposals SET baseline = baseline - external_id
FROM ad_accounts WHERE ad_accounts.id = ad_account_id AND baseline ? external_id
"""


def upgrade() -> None:
    op.create_table(
        "proposal_approvals",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("proposal_id", sa.Uuid(), sa.ForeignKey("proposals.id", ondelete="CASCADE"), nullable=False),
        sa.Column("approver_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.create_index("ix_proposal_approvals_proposal_id", "proposal_approvals", ["proposal_id"])
    op.execute(INSERT_APPROVALS)
    op.execute(REVOKE_APPROVALS)
    op.execute(
        "CREATE TRIGGER proposal_approvals_immutable BEFORE UPDATE ON proposal_approvals FOR EACH ROW WHEN ("
        "OLD.revoked_at IS NOT NULL OR (OLD.proposal_id, OLD.approver_id, OLD.approved_at)"
        " <> (NEW.proposal_id, NEW.approver_id, NEW.approved_at)) EXECUTE FUNCTION refuse_row_change()"
    )
    update_baselines(ADD_CURRENCIES)

    op.drop_index("uq_proposals_applying_campaign", "proposals")
    op.create_index(
        "ix_proposals_applying_campaign", "proposals", ["campaign_external_id"], postgresql_where=IS_APPLYING
    )
    op.create_index(
        "ix_proposals_campaign_writes",
        "proposals",
        ["campaign_external_id", "write_started_at"],
        postgresql_where=sa.text("write_started_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_proposals_campaign_writes", "proposals")
    op.drop_index("ix_proposals_applying_campaign", "proposals")
    op.create_index(
        "uq_proposals_applying_campaign",
        "proposals",
        ["campaign_external_id"],
        unique=True,
        postgresql_where=IS_APPLYING,
    )
    update_baselines(REMOVE_CURRENCIES)
    op.drop_table("proposal_approvals")


def update_baselines(statement: str) -> None:
    op.execute("ALTER TABLE proposals DISABLE TRIGGER proposals_immutable_change")
    op.execute(statement)
    op.execute("ALTER TABLE proposals ENABLE TRIGGER proposals_immutable_change")
