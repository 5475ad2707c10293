"""Allow proposals without a campaign"""

from alembic import op

revision = "5c1e7a90b3d2"
down_revision = "685ae8f579c4"


def upgrade() -> None:
    op.alter_column("proposals", "campaign_id", nullable=True)
    op.alter_column("proposals", "campaign_external_id", nullable=True)
    op.create_check_constraint("campaign_unless_plan", "proposals", "(type = 'campaign_plan') = (campaign_id IS NULL)")


def downgrade() -> None:
    op.execute("DELETE FROM proposals WHERE campaign_id IS NULL")
    op.drop_constraint(op.f("ck_proposals_campaign_unless_plan"), "proposals")
    op.alter_column("proposals", "campaign_external_id", nullable=False)
    op.alter_column("proposals", "campaign_id", nullable=False)
