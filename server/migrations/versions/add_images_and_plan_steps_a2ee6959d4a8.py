"""Add images and plan steps"""

import sqlalchemy as sa
from alembic import op

revision = "a2ee6959d4a8"
down_revision = "43267e64b86d"


GUARD_TRIGGERS = """
CREATE TRIGGER images_immutable_content BEFORE UPDATE OF org_id, content, width, height ON images
FOR EACH ROW EXECUTE FUNCTION refuse_row_change();

CREATE TRIGGER plan_steps_immutable_request
BEFORE UPDATE OF proposal_id, position, kind, ad_index, image_id ON plan_steps
FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
"""


def upgrade() -> None:
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by_id", sa.Uuid(), nullable=True),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("width", sa.BigInteger(), nullable=False),
        sa.Column("height", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_images_org_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["uploaded_by_id"], ["users.id"], name=op.f("fk_images_uploaded_by_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_table(
        "plan_steps",
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "creative", "campaign", "ad_set", "ad", name="stepkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("ad_index", sa.BigInteger(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("write_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("is_refused", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_plan_steps_image_id"), initially="DEFERRED", deferrable=True
        ),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_plan_steps_proposal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("proposal_id", "position", name=op.f("pk_plan_steps")),
    )
    op.create_index(op.f("ix_plan_steps_image_id"), "plan_steps", ["image_id"], unique=False)
    op.create_index(
        "uq_plan_steps_campaign",
        "plan_steps",
        ["external_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'campaign'"),
    )

    op.execute(GUARD_TRIGGERS)


def downgrade() -> None:
    op.drop_index("uq_plan_steps_campaign", table_name="plan_steps", postgresql_where=sa.text("kind = 'campaign'"))
    op.drop_index(op.f("ix_plan_steps_image_id"), table_name="plan_steps")
    op.drop_table("plan_steps")
    op.drop_table("images")
