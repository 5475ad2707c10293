"""Add findings, alert rules and impact checks"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "19c60344b9e7"
down_revision = "a2ee6959d4a8"


def upgrade() -> None:
    op.create_table(
        "alert_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "spend",
                "purchases",
                "roas",
                "cost_per_purchase",
                "ctr",
                name="alertmetric",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "comparison",
            sa.Enum("above", "below", name="alertcomparison", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("threshold", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column(
            "window",
            sa.Enum("today", "1d", "3d", "7d", "30d", name="alertwindow", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("account_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_alert_rules_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_rules")),
    )
    op.create_index(op.f("ix_alert_rules_org_id"), "alert_rules", ["org_id"], unique=False)
    op.create_table(
        "findings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "spend_without_purchases",
                "spend_spike",
                "roas_drop",
                "cost_per_purchase_spike",
                "alert_rule",
                "rejected_ads",
                "no_delivery",
                name="findingcode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rule_id", sa.Uuid(), nullable=True),
        sa.Column("priority", sa.BigInteger(), nullable=False),
        sa.Column("fired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suppressed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(), nullable=False),
        sa.Column("reference_value", sa.Numeric(), nullable=True),
        sa.Column("ad_name", sa.Text(), nullable=True),
        sa.Column("review_feedback", sa.Text(), nullable=True),
        sa.CheckConstraint("(code = 'alert_rule') = (rule_id IS NOT NULL)", name=op.f("ck_findings_rule_if_alert")),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_findings_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_findings_campaign_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_findings_org_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["rule_id"], ["alert_rules.id"], name=op.f("fk_findings_rule_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_findings")),
    )
    op.create_index(op.f("ix_findings_ad_account_id"), "findings", ["ad_account_id"], unique=False)
    op.create_index(
        "ix_findings_open",
        "findings",
        ["org_id", "priority", "fired_at", "id"],
        unique=False,
        postgresql_where=sa.text("cleared_at IS NULL"),
    )
    op.create_index(op.f("ix_findings_rule_id"), "findings", ["rule_id"], unique=False)
    op.create_index(
        "uq_findings_condition",
        "findings",
        ["campaign_id", "code", sa.literal_column("COALESCE(rule_id, campaign_id)")],
        unique=True,
    )
    op.create_table(
        "apply_totals",
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("spend", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("purchases", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("purchase_value", sa.Numeric(), server_default="0", nullable=False),
        sa.Column("impressions", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("clicks", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_apply_totals_proposal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("proposal_id", name=op.f("pk_apply_totals")),
    )
    op.create_table(
        "impact_checks",
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("horizon_hours", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("running_totals", "whole_days", name="impactmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("spend_after", sa.Numeric(), nullable=True),
        sa.Column("roas_after", sa.Numeric(), nullable=True),
        sa.Column("spend_baseline", sa.Numeric(), nullable=True),
        sa.Column("roas_baseline", sa.Numeric(), nullable=True),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_impact_checks_proposal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("proposal_id", "horizon_hours", name=op.f("pk_impact_checks")),
    )
    op.create_index(
        "ix_proposals_account_applied_change",
        "proposals",
        ["ad_account_id"],
        unique=False,
        postgresql_where=sa.text("proposals.applied_at IS NOT NULL AND proposals.campaign_id IS NOT NULL"),
    )
    op.create_index(
        "ix_proposals_applied_change",
        "proposals",
        ["applied_at"],
        unique=False,
        postgresql_where=sa.text("proposals.applied_at IS NOT NULL AND proposals.campaign_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_proposals_applied_change",
        table_name="proposals",
        postgresql_where=sa.text("proposals.applied_at IS NOT NULL AND proposals.campaign_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_proposals_account_applied_change",
        table_name="proposals",
        postgresql_where=sa.text("proposals.applied_at IS NOT NULL AND proposals.campaign_id IS NOT NULL"),
    )
    op.drop_table("impact_checks")
    op.drop_table("apply_totals")
    op.drop_index("uq_findings_condition", table_name="findings")
    op.drop_index(op.f("ix_findings_rule_id"), table_name="findings")
    op.drop_index("ix_findings_open", table_name="findings", postgresql_where=sa.text("cleared_at IS NULL"))
    op.drop_index(op.f("ix_findings_ad_account_id"), table_name="findings")
    op.drop_table("findings")
    op.drop_index(op.f("ix_alert_rules_org_id"), table_name="alert_rules")
    op.drop_table("alert_rules")
