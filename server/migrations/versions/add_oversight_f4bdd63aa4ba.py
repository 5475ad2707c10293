"""Add oversight"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "f4bdd63aa4ba"
down_revision = "384b54b91416"


# A campaign that only an insights row names is cached as DELETED, so leaving that status counts as its creation.
OBSERVATION_TRIGGERS = """
CREATE FUNCTION observe_value_changes() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_campaign_id uuid := coalesce(to_jsonb(NEW) ->> 'campaign_id', NEW.id::text);
BEGIN
    INSERT INTO observed_changes (
        ad_account_id, campaign_id, ad_set_id, kind, before, after, previous_read_at, read_at, last_write_started_at
    )
    SELECT NEW.ad_account_id, changed_campaign_id, nullif(NEW.id, changed_campaign_id), column_name,
        jsonb_build_object(column_name, to_jsonb(OLD) -> column_name),
        jsonb_build_object(column_name, to_jsonb(NEW) -> column_name),
        OLD.synced_at, NEW.synced_at,
        (SELECT max(write_started_at) FROM proposals WHERE campaign_id = changed_campaign_id)
    FROM unnest(ARRAY['status', 'daily_budget_minor', 'lifetime_budget_minor']) AS column_name
    WHERE to_jsonb(OLD) -> column_name <> to_jsonb(NEW) -> column_name;
    RETURN NULL;
END $$;

CREATE FUNCTION observe_campaign_creation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO observed_changes (ad_account_id, campaign_id, kind, before, after, previous_read_at, read_at)
    SELECT NEW.ad_account_id, NEW.id, 'creation', '{}',
        jsonb_build_object(
            'status', NEW.status,
            'daily_budget_minor', NEW.daily_budget_minor,
            'lifetime_budget_minor', NEW.lifetime_budget_minor
        ),
        last_synced_at, NEW.synced_at
    FROM ad_accounts WHERE id = NEW.ad_account_id AND last_synced_at IS NOT NULL;
    RETURN NULL;
END $$;

CREATE TRIGGER campaigns_observe_insert AFTER INSERT ON campaigns
FOR EACH ROW WHEN (NEW.status <> 'DELETED') EXECUTE FUNCTION observe_campaign_creation();

CREATE TRIGGER campaigns_observe_first_read AFTER UPDATE ON campaigns
FOR EACH ROW WHEN (OLD.status = 'DELETED' AND NEW.status <> 'DELETED') EXECUTE FUNCTION observe_campaign_creation();
"""
VALUE_TRIGGER = """
CREATE TRIGGER {table_name}_observe_values AFTER UPDATE ON {table_name}
FOR EACH ROW WHEN (
    OLD.status <> 'DELETED'
    AND (OLD.status, OLD.daily_budget_minor, OLD.lifetime_budget_minor)
        IS DISTINCT FROM (NEW.status, NEW.daily_budget_minor, NEW.lifetime_budget_minor)
) EXECUTE FUNCTION observe_value_changes()
"""


def upgrade() -> None:
    op.create_table(
        "monthly_budgets",
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("spend", sa.Numeric(), nullable=True),
        sa.Column("spend_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("projected_spend", sa.Numeric(), nullable=True),
        sa.Column("projected_ratio", sa.Double(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_monthly_budgets_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_monthly_budgets_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ad_account_id", name=op.f("pk_monthly_budgets")),
    )
    op.create_index(op.f("ix_monthly_budgets_org_id"), "monthly_budgets", ["org_id"], unique=False)
    op.create_table(
        "external_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_time_exact", sa.Boolean(), nullable=False),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column("acknowledged_by_id", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("ad_set_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "status",
                "daily_budget_minor",
                "lifetime_budget_minor",
                "creation",
                name="changekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["acknowledged_by_id"], ["users.id"], name=op.f("fk_external_changes_acknowledged_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_external_changes_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ad_set_id"], ["ad_sets.id"], name=op.f("fk_external_changes_ad_set_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_external_changes_campaign_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_external_changes_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_external_changes")),
    )
    op.create_index(
        op.f("ix_external_changes_ad_account_id_changed_at"),
        "external_changes",
        ["ad_account_id", "changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_external_changes_campaign_id_changed_at"),
        "external_changes",
        ["campaign_id", "changed_at"],
        unique=False,
    )
    op.create_index(
        "ix_external_changes_open",
        "external_changes",
        ["org_id", "changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("acknowledged_at IS NULL"),
    )
    op.create_index(
        op.f("ix_external_changes_org_id_changed_at_id"),
        "external_changes",
        ["org_id", "changed_at", "id"],
        unique=False,
    )
    op.create_table(
        "observed_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("previous_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_write_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("proposal_id", sa.Uuid(), nullable=True),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("ad_set_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "status",
                "daily_budget_minor",
                "lifetime_budget_minor",
                "creation",
                name="changekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_observed_changes_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ad_set_id"], ["ad_sets.id"], name=op.f("fk_observed_changes_ad_set_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_observed_changes_campaign_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_observed_changes_proposal_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_observed_changes")),
        sa.UniqueConstraint("proposal_id", name=op.f("uq_observed_changes_proposal_id")),
    )
    op.create_index(
        op.f("ix_observed_changes_ad_account_id_proposal_id"),
        "observed_changes",
        ["ad_account_id", "proposal_id"],
        unique=False,
    )
    op.create_table(
        "revert_links",
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("reverted_proposal_id", sa.Uuid(), nullable=True),
        sa.Column("external_change_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(reverted_proposal_id IS NULL) <> (external_change_id IS NULL)", name=op.f("ck_revert_links_one_original")
        ),
        sa.ForeignKeyConstraint(
            ["external_change_id"],
            ["external_changes.id"],
            name=op.f("fk_revert_links_external_change_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_revert_links_proposal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reverted_proposal_id"],
            ["proposals.id"],
            name=op.f("fk_revert_links_reverted_proposal_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("proposal_id", name=op.f("pk_revert_links")),
    )
    op.create_index(op.f("ix_revert_links_external_change_id"), "revert_links", ["external_change_id"], unique=False)
    op.create_index(
        op.f("ix_revert_links_reverted_proposal_id"), "revert_links", ["reverted_proposal_id"], unique=False
    )
    op.add_column("findings", sa.Column("proposal_id", sa.Uuid(), nullable=True))
    op.add_column(
        "findings", sa.Column("has_other_changes", sa.Boolean(), server_default=sa.text("false"), nullable=False)
    )
    op.alter_column("findings", "campaign_id", existing_type=sa.UUID(), nullable=True)
    op.create_index(op.f("ix_findings_proposal_id"), "findings", ["proposal_id"], unique=False)
    op.create_index(
        "uq_findings_account",
        "findings",
        ["ad_account_id", "code"],
        unique=True,
        postgresql_where=sa.text("campaign_id IS NULL"),
    )
    op.create_foreign_key(
        op.f("fk_findings_proposal_id"), "findings", "proposals", ["proposal_id"], ["id"], ondelete="CASCADE"
    )
    op.execute(OBSERVATION_TRIGGERS)
    for table_name in ("campaigns", "ad_sets"):
        op.execute(VALUE_TRIGGER.format(table_name=table_name))


def downgrade() -> None:
    op.execute("DROP FUNCTION observe_value_changes, observe_campaign_creation CASCADE")
    op.execute("DELETE FROM findings WHERE code IN ('budget_overrun', 'roas_drop_after_change')")
    op.drop_constraint(op.f("fk_findings_proposal_id"), "findings", type_="foreignkey")
    op.drop_index("uq_findings_account", table_name="findings", postgresql_where=sa.text("campaign_id IS NULL"))
    op.drop_index(op.f("ix_findings_proposal_id"), table_name="findings")
    op.alter_column("findings", "campaign_id", existing_type=sa.UUID(), nullable=False)
    op.drop_column("findings", "has_other_changes")
    op.drop_column("findings", "proposal_id")
    op.drop_index(op.f("ix_revert_links_reverted_proposal_id"), table_name="revert_links")
    op.drop_index(op.f("ix_revert_links_external_change_id"), table_name="revert_links")
    op.drop_table("revert_links")
    op.drop_index(op.f("ix_observed_changes_ad_account_id_proposal_id"), table_name="observed_changes")
    op.drop_table("observed_changes")
    op.drop_index(op.f("ix_external_changes_org_id_changed_at_id"), table_name="external_changes")
    op.drop_index(
        "ix_external_changes_open", table_name="external_changes", postgresql_where=sa.text("acknowledged_at IS NULL")
    )
    op.drop_index(op.f("ix_external_changes_campaign_id_changed_at"), table_name="external_changes")
    op.drop_index(op.f("ix_external_changes_ad_account_id_changed_at"), table_name="external_changes")
    op.drop_table("external_changes")
    op.drop_index(op.f("ix_monthly_budgets_org_id"), table_name="monthly_budgets")
    op.drop_table("monthly_budgets")
