"""Store ad set rows, results and the progress of insights reads

Existing days keep their figures in the legacy format, which makes the sync read each of them once more.
"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "6e0a4b8c27d5"
down_revision = "8e41a7c2d905"

COPY_AD_SPEND = """
    INSERT INTO ad_day_metrics (ad_account_id, day, external_id, campaign_id, spend)
    SELECT ads.ad_account_id, day, external_id, campaign_id, spend FROM previous_ad_days JOIN ads ON ads.id = ad_id
"""
# The projection of an ad set's lifetime budget needs its spend before the days are read again.
SUM_AD_SET_SPEND = """
    INSERT INTO ad_set_day_metrics (ad_account_id, day, external_id, campaign_id, spend)
    SELECT ad_sets.ad_account_id, day, ad_sets.external_id, ad_sets.campaign_id, sum(spend)
    FROM previous_ad_days JOIN ads ON ads.id = ad_id JOIN ad_sets ON ad_sets.id = ad_set_id
    GROUP BY ad_sets.id, day
"""
# Ad rows were read together with the totals of any day that was at most 30 days old.
RECORD_AD_DAYS = """
    INSERT INTO account_ad_days (ad_account_id, day, read_at, is_complete, row_format)
    SELECT ad_account_id, day, read_at, is_complete, 'legacy'
    FROM account_day_metrics
    WHERE read_at::date - day <= 30 OR (ad_account_id, day) IN (SELECT ad_account_id, day FROM ad_day_metrics)
"""
RESTORE_AD_SPEND = """
    INSERT INTO ad_day_metrics (ad_id, day, ad_account_id, spend)
    SELECT ads.id, day, ad_account_id, spend FROM previous_ad_days JOIN ads USING (ad_account_id, external_id)
"""


def upgrade() -> None:
    move_ad_days_to_temporary_table("ad_id, day, spend")
    for table_name in ("ad_set_day_metrics", "ad_day_metrics"):
        create_object_day_table(table_name)
    for column in build_format_columns():
        op.add_column("account_day_metrics", column)
    op.add_column("campaign_period_metrics", build_unreadable_rows_column())
    create_account_table(
        "account_ad_days",
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        *build_format_columns(),
    )
    create_account_table(
        "insight_reads",
        sa.Column("level", sa.String(40), primary_key=True),
        sa.Column("day_window", sa.String(40), primary_key=True),
        sa.Column("pending_days", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("range_progress", postgresql.JSONB()),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
    )
    create_account_table(
        "insight_limits",
        sa.Column("level", sa.String(40), primary_key=True),
        sa.Column("page_size", sa.BigInteger(), nullable=False),
        sa.Column("day_count", sa.BigInteger(), nullable=False),
        sa.Column("uses_reports", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
    )
    op.execute("UPDATE account_day_metrics SET row_format = 'legacy'")
    for statement in (COPY_AD_SPEND, SUM_AD_SET_SPEND, RECORD_AD_DAYS):
        op.execute(statement)
    op.drop_table("previous_ad_days")


def downgrade() -> None:
    move_ad_days_to_temporary_table("ad_account_id, day, external_id, spend")
    op.create_table(
        "ad_day_metrics",
        sa.Column("ad_id", sa.Uuid(), sa.ForeignKey("ads.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("spend", sa.Numeric(), nullable=False),
        sa.Index("ix_ad_day_metrics_ad_account_id_day", "ad_account_id", "day"),
    )
    op.execute(RESTORE_AD_SPEND)
    for table_name in ("previous_ad_days", "ad_set_day_metrics", "account_ad_days", "insight_reads", "insight_limits"):
        op.drop_table(table_name)
    for column in build_format_columns():
        op.drop_column("account_day_metrics", column.name)
    op.drop_column("campaign_period_metrics", "has_unreadable_rows")


def move_ad_days_to_temporary_table(column_list: str) -> None:
    op.execute(f"CREATE TEMPORARY TABLE previous_ad_days AS SELECT {column_list} FROM ad_day_metrics")
    op.drop_table("ad_day_metrics")


def create_object_day_table(table_name: str) -> None:
    amount_names = ("spend", "purchase_value")
    count_names = ("purchases", "impressions", "clicks", "link_clicks", "result_count")
    op.create_table(
        table_name,
        sa.Column("ad_account_id", sa.Uuid(), primary_key=True),
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("external_id", sa.Text(), primary_key=True),
        sa.Column("campaign_id", sa.Uuid(), sa.ForeignKey("campaigns.id", ondelete="CASCADE"), nullable=False),
        *(sa.Column(name, sa.Numeric(), server_default="0", nullable=False) for name in amount_names),
        *(sa.Column(name, sa.BigInteger(), server_default="0", nullable=False) for name in count_names),
        sa.Column("result_type", sa.Text()),
        sa.Index(f"ix_{table_name}_campaign_id_day", "campaign_id", "day"),
    )


def create_account_table(table_name: str, *columns: sa.Column[Any]) -> None:
    account_key = sa.ForeignKey("ad_accounts.id", ondelete="CASCADE")
    op.create_table(table_name, sa.Column("ad_account_id", sa.Uuid(), account_key, primary_key=True), *columns)


def build_format_columns() -> list[sa.Column[Any]]:
    return [
        build_unreadable_rows_column(),
        sa.Column("row_format", sa.String(40), server_default="current", nullable=False),
    ]


def build_unreadable_rows_column() -> sa.Column[bool]:
    return sa.Column("has_unreadable_rows", sa.Boolean(), server_default=sa.false(), nullable=False)
