"""Add the start times, remaining budget, promotion type and account spend cap that the sync reads"""

import sqlalchemy as sa
from alembic import op

revision = "c41f7d02a9b6"
down_revision = "3b9d1c6e7a42"

COLUMNS: list[tuple[str, str, sa.BigInteger | sa.DateTime | sa.Text]] = [
    ("ad_accounts", "spend_cap_minor", sa.BigInteger()),
    ("ad_accounts", "amount_spent_minor", sa.BigInteger()),
    ("campaigns", "start_at", sa.DateTime(timezone=True)),
    ("campaigns", "smart_promotion_type", sa.Text()),
    ("campaigns", "budget_remaining_minor", sa.BigInteger()),
    ("ad_sets", "start_at", sa.DateTime(timezone=True)),
]


def upgrade() -> None:
    for table_name, column_name, column_type in COLUMNS:
        op.add_column(table_name, sa.Column(column_name, column_type))


def downgrade() -> None:
    for table_name, column_name, _ in COLUMNS:
        op.drop_column(table_name, column_name)
