"""Add the assistant's consents, chat messages and drafts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "384b54b91416"
down_revision = "8d96b7308abd"


def upgrade() -> None:
    op.create_table(
        "assistant_consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_name", sa.Text(), nullable=False),
        sa.Column("granted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_assistant_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_assistant_consents")),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role", sa.Enum("user", "assistant", name="messagerole", native_enum=False, length=40), nullable=False
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "streaming",
                "complete",
                "failed",
                "cancelled",
                name="messagestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "activity",
            sa.Enum(
                "accounts",
                "performance",
                "campaigns",
                "findings",
                "proposals",
                "impact",
                "draft",
                name="replyactivity",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "provider_busy",
                "provider_unavailable",
                "provider_refused",
                "timed_out",
                "too_long",
                "step_limit",
                "empty",
                "interrupted",
                name="replyfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("notices", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_chat_messages_image_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_chat_messages_org_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
    )
    op.create_index("ix_chat_messages_chat", "chat_messages", ["org_id", "user_id", "sequence_number"], unique=False)
    op.create_index(op.f("ix_chat_messages_image_id"), "chat_messages", ["image_id"], unique=False)
    op.create_index(
        "uq_chat_messages_unfinished",
        "chat_messages",
        ["user_id", "org_id"],
        unique=True,
        postgresql_where=sa.text("chat_messages.state IN ('queued', 'streaming')"),
    )
    op.create_table(
        "assistant_drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=True),
        sa.Column("ad_set_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "pause",
                "resume",
                "set_daily_budget",
                "campaign_plan",
                name="proposaltype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_assistant_drafts_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ad_set_id"], ["ad_sets.id"], name=op.f("fk_assistant_drafts_ad_set_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_assistant_drafts_campaign_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["chat_messages.id"], name=op.f("fk_assistant_drafts_message_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_drafts")),
    )
    op.create_index(op.f("ix_assistant_drafts_ad_account_id"), "assistant_drafts", ["ad_account_id"], unique=False)
    op.create_index(op.f("ix_assistant_drafts_ad_set_id"), "assistant_drafts", ["ad_set_id"], unique=False)
    op.create_index(op.f("ix_assistant_drafts_campaign_id"), "assistant_drafts", ["campaign_id"], unique=False)
    op.create_index(op.f("ix_assistant_drafts_message_id"), "assistant_drafts", ["message_id"], unique=False)
    op.add_column(
        "proposals", sa.Column("assistant_apply_allowed", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )


def downgrade() -> None:
    op.drop_column("proposals", "assistant_apply_allowed")
    op.drop_table("assistant_drafts")
    op.drop_table("chat_messages")
    op.drop_table("assistant_consents")
