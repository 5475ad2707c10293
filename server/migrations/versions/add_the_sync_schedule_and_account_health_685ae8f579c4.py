"""Add the sync schedule and account health"""

import sqlalchemy as sa
from alembic import op

revision = "685ae8f579c4"
down_revision = "911d071e12f1"

SYNCED_TABLES = ("business_managers", "ad_accounts")
SYNC_TIME_COLUMNS = ("next_sync_at", "last_sync_started_at", "last_synced_at", "sync_deferred_until")
HEALTH_COLUMNS = ("unreadable_reason", "fixer_hint")


def upgrade() -> None:
    for table in SYNCED_TABLES:
        op.add_column(table, sa.Column("is_sync_running", sa.Boolean(), server_default=sa.false(), nullable=False))
        for column in SYNC_TIME_COLUMNS:
            op.add_column(table, sa.Column(column, sa.DateTime(timezone=True)))
    for column in HEALTH_COLUMNS:
        op.alter_column("ad_accounts", column, type_=sa.String(40))
    op.add_column("ad_accounts", sa.Column("unreadable_since", sa.DateTime(timezone=True)))
    op.add_column("ad_accounts", sa.Column("account_status", sa.String(40), server_default="active", nullable=False))
    op.add_column("business_managers", sa.Column("unreadable_reason", sa.String(40)))
    op.add_column("ads", sa.Column("review_feedback", sa.Text()))
    op.create_index("ix_campaigns_name", "campaigns", ["org_id", sa.literal_column("lower(name)"), "id"])


def downgrade() -> None:
    op.drop_index("ix_campaigns_name", table_name="campaigns")
    op.drop_column("ads", "review_feedback")
    op.drop_column("business_managers", "unreadable_reason")
    op.drop_column("ad_accounts", "account_status")
    op.drop_column("ad_accounts", "unreadable_since")
    for column in HEALTH_COLUMNS:
        op.alter_column("ad_accounts", column, type_=sa.Text())
    for table in SYNCED_TABLES:
        for column in ("is_sync_running", *SYNC_TIME_COLUMNS):
            op.drop_column(table, column)
