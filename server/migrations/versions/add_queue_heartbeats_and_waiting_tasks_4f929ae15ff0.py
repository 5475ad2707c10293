"""Add queue heartbeats and waiting tasks"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "4f929ae15ff0"
down_revision = "c41f7d02a9b6"


def upgrade() -> None:
    op.create_table(
        "queue_heartbeats",
        sa.Column("queue", sa.Text(), nullable=False),
        sa.Column("consumed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("queue", name=op.f("pk_queue_heartbeats")),
    )
    op.create_table(
        "waiting_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("queue", sa.Text(), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_waiting_tasks_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waiting_tasks")),
        sa.UniqueConstraint(
            "org_id", "queue", "task_name", "arguments", name=op.f("uq_waiting_tasks_org_id_queue_task_name_arguments")
        ),
    )


def downgrade() -> None:
    op.drop_table("waiting_tasks")
    op.drop_table("queue_heartbeats")
