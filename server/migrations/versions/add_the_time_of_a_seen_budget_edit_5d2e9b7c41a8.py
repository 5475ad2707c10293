"""Add the time at which a read first showed an object's budget"""

import sqlalchemy as sa
from alembic import op

revision = "5d2e9b7c41a8"
down_revision = "5d7e90b3c218"

TABLE_NAMES = ("campaigns", "ad_sets")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(table_name, sa.Column("budget_edit_seen_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "budget_edit_seen_at")
