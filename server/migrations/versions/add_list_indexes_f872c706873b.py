"""Add indexes for campaign lists and search, applied changes, proposers, former members and suppressed findings"""

import sqlalchemy as sa
from alembic import op

revision = "f872c706873b"
down_revision = "7b2f0c5d91ae"

PROPOSER_COLUMNS = ["org_id", "proposed_by_id", "state_changed_at", "id"]


def upgrade() -> None:
    op.create_index(
        "ix_campaigns_search", "campaigns", ["name"], postgresql_using="gin", postgresql_ops={"name": "gin_trgm_ops"}
    )
    op.create_index("ix_campaigns_account_name", "campaigns", ["ad_account_id", sa.text("lower(name)"), "id"])
    op.create_index("ix_campaigns_status", "campaigns", ["status", "id"])
    op.create_index(
        "ix_proposals_campaign_applied_change",
        "proposals",
        ["campaign_id", "applied_at"],
        postgresql_where=sa.text("proposals.applied_at IS NOT NULL AND proposals.campaign_id IS NOT NULL"),
    )
    op.drop_index("ix_proposals_proposer", "proposals")
    op.create_index("ix_proposals_proposer", "proposals", PROPOSER_COLUMNS, postgresql_include=["ad_account_id"])
    op.create_index(
        "ix_findings_suppressed",
        "findings",
        ["org_id", "priority", "fired_at", "id"],
        postgresql_where=sa.text("cleared_at IS NULL AND suppressed_until IS NOT NULL"),
    )
    op.create_index(
        "ix_audit_events_former_members",
        "audit_events",
        ["org_id"],
        postgresql_where=sa.text("kind IN ('member.removed', 'member.left')"),
    )
    op.drop_index("ix_campaign_period_metrics_ad_account_id", "campaign_period_metrics")
    op.create_index("ix_campaign_period_metrics_account", "campaign_period_metrics", ["ad_account_id", "period"])


def downgrade() -> None:
    op.drop_index("ix_campaign_period_metrics_account", "campaign_period_metrics")
    op.create_index("ix_campaign_period_metrics_ad_account_id", "campaign_period_metrics", ["ad_account_id"])
    op.drop_index("ix_audit_events_former_members", "audit_events")
    op.drop_index("ix_findings_suppressed", "findings")
    op.drop_index("ix_proposals_proposer", "proposals")
    op.create_index("ix_proposals_proposer", "proposals", PROPOSER_COLUMNS)
    op.drop_index("ix_proposals_campaign_applied_change", "proposals")
    op.drop_index("ix_campaigns_account_name", "campaigns")
    op.drop_index("ix_campaigns_status", "campaigns")
    op.drop_index("ix_campaigns_search", "campaigns")
