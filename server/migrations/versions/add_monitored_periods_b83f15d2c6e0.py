"""Add the periods in which each ad account was monitored for external changes."""

import sqlalchemy as sa
from alembic import op

revision = "b83f15d2c6e0"
down_revision = "6e2a94c07b15"

# Single reads were not recorded, so an account counts as monitored while it was readable, until its last sync.
STORE_READABLE_PERIODS = """
WITH periods AS (
    SELECT ad_accounts.id, kind, events.created_at AS started_at,
        least(lead(events.created_at) OVER (PARTITION BY ad_accounts.id ORDER BY events.id), last_synced_at) AS ended_at
    FROM ad_accounts JOIN audit_events AS events ON events.subject_id = ad_accounts.id
    WHERE last_synced_at IS NOT NULL
        AND kind IN ('ad_account.imported', 'ad_account.became_readable', 'ad_account.became_unreadable')
)
INSERT INTO monitored_periods (ad_account_id, started_at, ended_at)
SELECT id, started_at, ended_at FROM periods WHERE kind <> 'ad_account.became_unreadable' AND started_at < ended_at
"""


def upgrade() -> None:
    op.create_table(
        "monitored_periods",
        sa.Column("ad_account_id", sa.Uuid(), sa.ForeignKey("ad_accounts.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("started_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(STORE_READABLE_PERIODS)


def downgrade() -> None:
    op.drop_table("monitored_periods")
