"""Add the stored delivery of each campaign. The first sync or read computes it for the existing campaigns."""

import sqlalchemy as sa
from alembic import op

revision = "5d7e90b3c218"
down_revision = "b83f15d2c6e0"


def upgrade() -> None:
    op.create_table(
        "campaign_deliveries",
        sa.Column("campaign_id", sa.Uuid(), sa.ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("delivery", sa.String(40), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_campaign_deliveries_org_id_delivery_campaign_id",
        "campaign_deliveries",
        ["org_id", "delivery", "campaign_id"],
    )
    op.create_index(
        "ix_campaign_deliveries_org_id_expires_at",
        "campaign_deliveries",
        ["org_id", "expires_at"],
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_table(
        "stale_deliveries",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("campaign_id", sa.Uuid(), sa.ForeignKey("campaigns.id", ondelete="CASCADE"), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
    )
    op.create_index("ix_stale_deliveries_campaign_id", "stale_deliveries", ["campaign_id"])
    op.create_index("ix_stale_deliveries_org_id", "stale_deliveries", ["org_id"])
    op.execute(
        "INSERT INTO stale_deliveries (campaign_id, org_id, ad_account_id)"
        " SELECT id, org_id, ad_account_id FROM campaigns"
    )


def downgrade() -> None:
    op.drop_table("stale_deliveries")
    op.drop_table("campaign_deliveries")
