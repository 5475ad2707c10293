"""Add invitations and audit log indexes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "43267e64b86d"
down_revision = "6480797de14f"


def upgrade() -> None:
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "admin", "approver", "applier", "member", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("account_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("invited_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mail_status",
            sa.Enum("pending", "sent", "undeliverable", name="mailstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["invited_by_id"], ["users.id"], name=op.f("fk_invitations_invited_by_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_invitations_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("org_id", "email", name=op.f("uq_invitations_org_id_email")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.drop_index(op.f("ix_audit_events_org_id_id"), table_name="audit_events")
    op.create_index(
        op.f("ix_audit_events_ad_account_id_created_at_id"),
        "audit_events",
        ["ad_account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_actor_id_created_at_id"),
        "audit_events",
        ["org_id", "actor_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_created_at_id"), "audit_events", ["org_id", "created_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_audit_events_org_id_created_at_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_org_id_actor_id_created_at_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_ad_account_id_created_at_id"), table_name="audit_events")
    op.create_index(op.f("ix_audit_events_org_id_id"), "audit_events", ["org_id", "id"], unique=False)
    op.drop_index(op.f("ix_invitations_email"), table_name="invitations")
    op.drop_table("invitations")
