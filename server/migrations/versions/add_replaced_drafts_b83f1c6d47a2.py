"""Mark the assistant's drafts that a later reply revised."""

import sqlalchemy as sa
from alembic import op

revision = "b83f1c6d47a2"
down_revision = "7c41e8a2d5f9"


def upgrade() -> None:
    op.add_column("assistant_drafts", sa.Column("is_replaced", sa.Boolean(), server_default=sa.false(), nullable=False))


def downgrade() -> None:
    # Earlier code cannot load this value.
    op.execute("UPDATE chat_messages SET failure = 'interrupted' WHERE failure = 'access_changed'")
    op.drop_column("assistant_drafts", "is_replaced")
