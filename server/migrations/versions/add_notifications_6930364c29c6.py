"""Add notifications"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "6930364c29c6"
down_revision = "5c1e7a90b3d2"


def upgrade() -> None:
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "proposal_waiting",
                "proposal_approved",
                "proposal_expiring",
                "proposal_failed",
                "proposal_outcome",
                "account_unreadable",
                "writes_stopped",
                "stop_lifted",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_mail_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "proposal_waiting",
                "proposal_approved",
                "proposal_expiring",
                "proposal_failed",
                "proposal_outcome",
                "account_unreadable",
                "writes_stopped",
                "stop_lifted",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column(
            "required_permission",
            sa.Enum("propose", "approve", "apply", "stop", name="permission", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("resolving_audit_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.Column("is_mail_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_notifications_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index("ix_notifications_inbox", "notifications", ["user_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_notifications_pending_mail",
        "notifications",
        ["user_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("is_mail_pending"),
    )
    op.create_index(
        "ix_notifications_pending_push",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_push_pending"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id", "subject_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.add_column("proposals", sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("proposals", "reminded_at")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(
        "ix_notifications_pending_push", table_name="notifications", postgresql_where=sa.text("is_push_pending")
    )
    op.drop_index(
        "ix_notifications_pending_mail", table_name="notifications", postgresql_where=sa.text("is_mail_pending")
    )
    op.drop_index("ix_notifications_inbox", table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("notification_preferences")
