"""Add the metrics tables"""

import sqlalchemy as sa
from alembic import op

revision = "6480797de14f"
down_revision = "6930364c29c6"

INSERT_ROLLUPS = """
INSERT INTO campaign_period_metrics (campaign_id, period, org_id, ad_account_id, currency)
SELECT campaign.id, period, campaign.org_id, campaign.ad_account_id, account.currency
FROM {campaigns} AS campaign
JOIN ad_accounts AS account ON account.id = campaign.ad_account_id
CROSS JOIN unnest(ARRAY['today', '7d', '30d']) AS period
"""
ROLLUP_TRIGGER = f"""
CREATE FUNCTION insert_campaign_rollups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    {INSERT_ROLLUPS.format(campaigns="inserted_campaigns")};
    RETURN NULL;
END $$;

CREATE TRIGGER campaigns_insert_rollups AFTER INSERT ON campaigns
REFERENCING NEW TABLE AS inserted_campaigns
FOR EACH STATEMENT EXECUTE FUNCTION insert_campaign_rollups();
"""


def upgrade() -> None:
    op.create_table(
        "account_day_metrics",
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("spend", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("purchases", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("purchase_value", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("impressions", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("clicks", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_account_day_metrics_ad_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ad_account_id", "day", name=op.f("pk_account_day_metrics")),
    )
    op.create_table(
        "account_period_metrics",
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Enum("today", "7d", "30d", name="period", native_enum=False, length=40), nullable=False),
        sa.Column(
            "series",
            sa.Enum("current", "compared_current", "compared_previous", name="series", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("spend", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("purchases", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("purchase_value", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("impressions", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("clicks", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"],
            ["ad_accounts.id"],
            name=op.f("fk_account_period_metrics_ad_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("ad_account_id", "period", "series", name=op.f("pk_account_period_metrics")),
    )
    op.create_table(
        "account_rollup_states",
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("today", sa.Date(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("backfill_day_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"],
            ["ad_accounts.id"],
            name=op.f("fk_account_rollup_states_ad_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("ad_account_id", name=op.f("pk_account_rollup_states")),
    )
    op.create_index(
        op.f("ix_account_rollup_states_org_id_expires_at"),
        "account_rollup_states",
        ["org_id", "expires_at"],
        unique=False,
    )
    op.create_table(
        "campaign_day_metrics",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("link_clicks", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("spend", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("purchases", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("purchase_value", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("impressions", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("clicks", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_campaign_day_metrics_campaign_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("campaign_id", "day", name=op.f("pk_campaign_day_metrics")),
    )
    op.create_index(
        op.f("ix_campaign_day_metrics_ad_account_id_day"),
        "campaign_day_metrics",
        ["ad_account_id", "day"],
        unique=False,
    )
    op.create_table(
        "campaign_period_metrics",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Enum("today", "7d", "30d", name="period", native_enum=False, length=40), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("is_synced", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("roas", sa.Double(), sa.Computed("purchase_value / NULLIF(spend, 0)", persisted=True), nullable=True),
        sa.Column(
            "ctr", sa.Double(), sa.Computed("100.0 * clicks / NULLIF(impressions, 0)", persisted=True), nullable=True
        ),
        sa.Column(
            "cost_per_purchase", sa.Double(), sa.Computed("spend / NULLIF(purchases, 0)", persisted=True), nullable=True
        ),
        sa.Column("spend", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("purchases", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("purchase_value", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("impressions", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("clicks", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_campaign_period_metrics_campaign_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("campaign_id", "period", name=op.f("pk_campaign_period_metrics")),
    )
    op.create_index(
        op.f("ix_campaign_period_metrics_ad_account_id"), "campaign_period_metrics", ["ad_account_id"], unique=False
    )
    op.create_index(
        "ix_campaign_period_metrics_cost_per_purchase_asc",
        "campaign_period_metrics",
        [
            "org_id",
            "period",
            "currency",
            sa.literal_column("COALESCE(cost_per_purchase, 'Infinity'::double precision)"),
            "campaign_id",
        ],
        unique=False,
    )
    op.create_index(
        "ix_campaign_period_metrics_cost_per_purchase_desc",
        "campaign_period_metrics",
        [
            "org_id",
            "period",
            "currency",
            sa.literal_column("COALESCE(cost_per_purchase, '-Infinity'::double precision)"),
            "campaign_id",
        ],
        unique=False,
    )
    op.create_index(
        "ix_campaign_period_metrics_ctr_asc",
        "campaign_period_metrics",
        ["org_id", "period", sa.literal_column("COALESCE(ctr, 'Infinity'::double precision)"), "campaign_id"],
        unique=False,
    )
    op.create_index(
        "ix_campaign_period_metrics_ctr_desc",
        "campaign_period_metrics",
        ["org_id", "period", sa.literal_column("COALESCE(ctr, '-Infinity'::double precision)"), "campaign_id"],
        unique=False,
    )
    op.create_index(
        "ix_campaign_period_metrics_purchases",
        "campaign_period_metrics",
        ["org_id", "period", "purchases", "campaign_id"],
        unique=False,
    )
    op.create_index(
        "ix_campaign_period_metrics_roas_asc",
        "campaign_period_metrics",
        ["org_id", "period", sa.literal_column("COALESCE(roas, 'Infinity'::double precision)"), "campaign_id"],
        unique=False,
    )
    op.create_index(
        "ix_campaign_period_metrics_roas_desc",
        "campaign_period_metrics",
        ["org_id", "period", sa.literal_column("COALESCE(roas, '-Infinity'::double precision)"), "campaign_id"],
        unique=False,
    )
    op.create_index(
        "ix_campaign_period_metrics_spend",
        "campaign_period_metrics",
        ["org_id", "period", "currency", "spend", "campaign_id"],
        unique=False,
    )
    op.create_table(
        "ad_day_metrics",
        sa.Column("ad_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("spend", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(["ad_id"], ["ads.id"], name=op.f("fk_ad_day_metrics_ad_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("ad_id", "day", name=op.f("pk_ad_day_metrics")),
    )
    op.create_index(
        op.f("ix_ad_day_metrics_ad_account_id_day"), "ad_day_metrics", ["ad_account_id", "day"], unique=False
    )
    op.execute(ROLLUP_TRIGGER)
    op.execute(INSERT_ROLLUPS.format(campaigns="campaigns"))


def downgrade() -> None:
    op.execute("DROP FUNCTION insert_campaign_rollups CASCADE")
    op.drop_table("ad_day_metrics")
    op.drop_table("campaign_period_metrics")
    op.drop_table("campaign_day_metrics")
    op.drop_table("account_rollup_states")
    op.drop_table("account_period_metrics")
    op.drop_table("account_day_metrics")
