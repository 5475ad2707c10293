"""Add device confirmation, the session lifetime and security notices"""

import sqlalchemy as sa
from alembic import op

revision = "c41f7be2a906"
down_revision = "e7a35b90c6d1"


def upgrade() -> None:
    op.add_column("organizations", sa.Column("confirm_new_devices", sa.Boolean(), nullable=False, server_default="f"))
    op.alter_column("organizations", "confirm_new_devices", server_default=None)
    for column_name, value in (("code_length", "6"), ("sent_count", "1")):
        op.add_column("email_codes", sa.Column(column_name, sa.BigInteger(), nullable=False, server_default=value))
        op.alter_column("email_codes", column_name, server_default=None)

    op.add_column("device_sessions", sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("device_sessions", sa.Column("network_hash", sa.Text(), nullable=True))
    op.add_column("device_sessions", sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True))
    # Counted from the last use, so that the upgrade signs nobody out.
    op.execute("UPDATE device_sessions SET expires_at = last_seen_at + interval '180 days'")
    op.alter_column("device_sessions", "expires_at", nullable=False)

    kind_type = sa.Enum("new_sign_in", "password_changed", name="securitynoticekind", native_enum=False, length=40)
    op.create_table(
        "security_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", kind_type, nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_security_notices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_security_notices")),
    )
    op.create_index(op.f("ix_security_notices_user_id"), "security_notices", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("security_notices")
    op.execute("DELETE FROM email_codes WHERE purpose = 'device_confirmation'")
    op.execute("UPDATE device_sessions SET revoked_at = expires_at WHERE revoked_at IS NULL AND expires_at <= now()")
    for column_name in ("expires_at", "network_hash", "confirmed_at"):
        op.drop_column("device_sessions", column_name)
    op.drop_column("email_codes", "sent_count")
    op.drop_column("email_codes", "code_length")
    op.drop_column("organizations", "confirm_new_devices")
