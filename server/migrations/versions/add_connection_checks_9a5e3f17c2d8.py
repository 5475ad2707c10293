"""Add the results of Check connection."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "9a5e3f17c2d8"
down_revision = "c41d7e2a9b06"


def upgrade() -> None:
    op.create_table(
        "connection_checks",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("org_id", sa.Uuid(), sa.ForeignKey("organizations.id", ondelete="CASCADE"), nullable=False),
        sa.Column("bm_id", sa.Uuid(), sa.ForeignKey("business_managers.id", ondelete="CASCADE"), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), sa.ForeignKey("ad_accounts.id", ondelete="CASCADE"), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_waiting_for_quota", sa.Boolean(), nullable=False),
        sa.Column("results", postgresql.JSONB(), nullable=False),
        sa.Column("values", postgresql.JSONB(), nullable=False),
    )
    op.create_index("ix_connection_checks_bm_id", "connection_checks", ["bm_id"])
    op.create_index(
        "ix_connection_checks_next_run_at",
        "connection_checks",
        ["next_run_at"],
        postgresql_where=sa.text("next_run_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("connection_checks")
