"""Add the cache of what each ad account can use in a plan."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "7c41e8a2d5f9"
down_revision = "5d2e9b7c41a8"


def upgrade() -> None:
    op.create_table(
        "cached_plan_options",
        sa.Column("ad_account_id", sa.Uuid(), sa.ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("options", JSONB(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("cached_plan_options")
