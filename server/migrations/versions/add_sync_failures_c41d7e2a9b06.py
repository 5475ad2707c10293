"""Add the consecutive failed syncs of business managers and ad accounts, and the import after a new token."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "c41d7e2a9b06"
down_revision = "c41f7be2a906"

TABLE_NAMES = ("business_managers", "ad_accounts")


def build_failure_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("sync_failure_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("sync_first_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_error_cause", sa.String(40), nullable=True),
        sa.Column("sync_error_code", sa.BigInteger(), nullable=True),
        sa.Column("sync_error_message", sa.Text(), nullable=True),
    ]


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        for column in build_failure_columns():
            op.add_column(table_name, column)
    op.add_column(
        "ad_accounts", sa.Column("is_reimport_pending", sa.Boolean(), server_default=sa.false(), nullable=False)
    )


def downgrade() -> None:
    op.execute("DELETE FROM notifications WHERE kind IN ('sync_failing', 'account_restricted')")
    op.execute("DELETE FROM notification_preferences WHERE kind IN ('sync_failing', 'account_restricted')")
    op.execute("UPDATE proposals SET failure_code = 'platform_error' WHERE failure_code = 'app_not_published'")
    op.drop_column("ad_accounts", "is_reimport_pending")
    for table_name in TABLE_NAMES:
        for column in build_failure_columns():
            op.drop_column(table_name, column.name)
