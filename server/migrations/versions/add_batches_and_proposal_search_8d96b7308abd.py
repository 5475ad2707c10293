"""Add batches, push holds and the search of proposals."""

import sqlalchemy as sa
from alembic import op

revision = "8d96b7308abd"
down_revision = "19c60344b9e7"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action", sa.Enum("approve", "apply", name="batchaction", native_enum=False, length=40), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_batches_org_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["requested_by_id"], ["users.id"], name=op.f("fk_batches_requested_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
    )
    op.create_index("ix_batches_requester", "batches", ["org_id", "requested_by_id", "created_at"], unique=False)
    op.create_index(
        "ix_batches_unfinished",
        "batches",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "batch_items",
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "running",
                "succeeded",
                "unconfirmed",
                "failed",
                "refused",
                name="itemstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("refusal_code", sa.Text(), nullable=True),
        sa.Column(
            "wait_reason",
            sa.Enum("quota", "campaign_busy", name="waitreason", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("wait_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["batch_id"], ["batches.id"], name=op.f("fk_batch_items_batch_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_batch_items_proposal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("batch_id", "proposal_id", name=op.f("pk_batch_items")),
    )
    op.create_index(op.f("ix_batch_items_proposal_id"), "batch_items", ["proposal_id"], unique=False)
    op.add_column("notifications", sa.Column("hold_id", sa.Uuid(), nullable=True))
    op.create_index(
        "ix_notifications_hold",
        "notifications",
        ["hold_id"],
        unique=False,
        postgresql_where=sa.text("hold_id IS NOT NULL"),
    )
    op.add_column(
        "proposals",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("reason || ' ' || coalesce(after ->> 'name', '')", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_proposals_account",
        "proposals",
        ["ad_account_id", "state_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("state NOT IN ('waiting', 'approved')"),
    )
    op.create_index(
        "ix_proposals_proposer", "proposals", ["org_id", "proposed_by_id", "state_changed_at", "id"], unique=False
    )
    op.create_index(
        "ix_proposals_search",
        "proposals",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_proposals_type",
        "proposals",
        ["org_id", "type", "state_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("state NOT IN ('waiting', 'approved')"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_proposals_type", table_name="proposals", postgresql_where=sa.text("state NOT IN ('waiting', 'approved')")
    )
    op.drop_index(
        "ix_proposals_search",
        table_name="proposals",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index("ix_proposals_proposer", table_name="proposals")
    op.drop_index(
        "ix_proposals_account", table_name="proposals", postgresql_where=sa.text("state NOT IN ('waiting', 'approved')")
    )
    op.drop_column("proposals", "search_text")
    op.drop_index("ix_notifications_hold", table_name="notifications", postgresql_where=sa.text("hold_id IS NOT NULL"))
    op.drop_column("notifications", "hold_id")
    op.drop_index(op.f("ix_batch_items_proposal_id"), table_name="batch_items")
    op.drop_table("batch_items")
    op.drop_index("ix_batches_unfinished", table_name="batches", postgresql_where=sa.text("finished_at IS NULL"))
    op.drop_index("ix_batches_requester", table_name="batches")
    op.drop_table("batches")
