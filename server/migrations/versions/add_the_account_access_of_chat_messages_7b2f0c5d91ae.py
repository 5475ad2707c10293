"""Add the ad accounts that the user could access when a chat message was written."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "7b2f0c5d91ae"
down_revision = "f4bdd63aa4ba"


def upgrade() -> None:
    op.add_column("chat_messages", sa.Column("account_ids", postgresql.ARRAY(sa.Uuid()), nullable=True))


def downgrade() -> None:
    op.drop_column("chat_messages", "account_ids")
