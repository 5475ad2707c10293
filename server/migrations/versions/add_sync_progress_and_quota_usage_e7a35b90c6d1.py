"""Add the progress of a stopped sync, the times of each list, and the shared quota usage"""

import sqlalchemy as sa
from alembic import op

revision = "e7a35b90c6d1"
down_revision = "6e0a4b8c27d5"

OBJECT_TABLE_NAMES = ("campaigns", "ad_sets", "ads")
LIST_TIME_NAMES = [f"{prefix}{name}_listed_at" for prefix in ("", "archived_") for name in OBJECT_TABLE_NAMES]
TIME = sa.DateTime(timezone=True)


def build_account_column(*, primary_key: bool) -> sa.Column[object]:
    foreign_key = sa.ForeignKey("ad_accounts.id", ondelete="CASCADE")
    return sa.Column("ad_account_id", sa.Uuid(), foreign_key, primary_key=primary_key, nullable=False)


def upgrade() -> None:
    read_issue = sa.Enum("omitted", "unreadable", name="readissue", native_enum=False, length=40)
    for table_name in OBJECT_TABLE_NAMES:
        op.add_column(table_name, sa.Column("read_issue", read_issue))
    for column_name in LIST_TIME_NAMES:
        op.add_column("ad_accounts", sa.Column(column_name, TIME))
    # Until now, each complete sync read every list.
    op.execute(f"UPDATE ad_accounts SET {', '.join(f'{name} = last_synced_at' for name in LIST_TIME_NAMES)}")

    op.create_table(
        "listed_pages",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        build_account_column(primary_key=False),
        sa.Column("list_name", sa.Text(), nullable=False),
        sa.Column("read_started_at", TIME, nullable=False),
        sa.Column("external_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("next_cursor", sa.Text()),
        prefixes=["UNLOGGED"],
    )
    op.create_index("ix_listed_pages_ad_account_id_list_name", "listed_pages", ["ad_account_id", "list_name"])
    op.create_table(
        "reduced_page_sizes",
        build_account_column(primary_key=True),
        sa.Column("edge_name", sa.Text(), primary_key=True),
        sa.Column("page_size", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", TIME, nullable=False),
    )
    op.create_table(
        "finished_sync_steps",
        build_account_column(primary_key=True),
        sa.Column("name", sa.Text(), primary_key=True),
        sa.Column("finished_at", TIME, nullable=False),
    )
    op.create_table(
        "quota_usages",
        sa.Column("app_id", sa.Text(), primary_key=True),
        sa.Column("account_external_id", sa.Text(), primary_key=True),
        sa.Column("score_points", sa.BigInteger(), nullable=False),
        sa.Column("score_point_limit", sa.BigInteger(), nullable=False),
        sa.Column("score_resets_at", TIME, nullable=False),
        sa.Column("percent", sa.Double(), nullable=False),
        sa.Column("percent_resets_at", TIME, nullable=False),
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    for table_name in ("quota_usages", "finished_sync_steps", "reduced_page_sizes", "listed_pages"):
        op.drop_table(table_name)
    for column_name in LIST_TIME_NAMES:
        op.drop_column("ad_accounts", column_name)
    for table_name in OBJECT_TABLE_NAMES:
        op.drop_column(table_name, "read_issue")
