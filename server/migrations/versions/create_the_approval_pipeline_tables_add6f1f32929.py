"""Create the approval pipeline tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "add6f1f32929"
down_revision = None

GUARD_TRIGGERS = """
CREATE FUNCTION refuse_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on table % is refused by trigger %', TG_OP, TG_TABLE_NAME, TG_NAME;
END $$;

CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE ON audit_events
FOR EACH ROW EXECUTE FUNCTION refuse_row_change();

CREATE TRIGGER proposals_immutable_change
BEFORE UPDATE OF org_id, ad_account_id, campaign_id, campaign_external_id, ad_set_id, type, before, after, reason,
    proposed_by_id, source, created_at, expires_at, baseline, baseline_read_at ON proposals
FOR EACH ROW EXECUTE FUNCTION refuse_row_change();
"""


def upgrade() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("ad_account_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(op.f("ix_audit_events_org_id_id"), "audit_events", ["org_id", "id"], unique=False)
    op.create_index(op.f("ix_audit_events_subject_id"), "audit_events", ["subject_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False)
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("write_stopped", sa.Boolean(), nullable=False),
        sa.Column("stopped_by_id", sa.Uuid(), nullable=True),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["stopped_by_id"], ["users.id"], name=op.f("fk_organizations_stopped_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "business_managers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("connected", sa.Boolean(), nullable=False),
        sa.Column("app_id", sa.Text(), nullable=False),
        sa.Column("access_token_ciphertext", sa.LargeBinary(), nullable=True),
        sa.Column("app_secret_ciphertext", sa.LargeBinary(), nullable=True),
        sa.Column("token_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_business_managers_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business_managers")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_business_managers_org_id_external_id")),
    )
    op.create_table(
        "memberships",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "admin", "approver", "applier", "member", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("perms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("account_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("scope_account_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_memberships_org_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("org_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "ad_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("bm_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("currency_offset", sa.BigInteger(), nullable=True),
        sa.Column("timezone_name", sa.Text(), nullable=False),
        sa.Column("min_daily_budget_minor", sa.BigInteger(), nullable=True),
        sa.Column("readable", sa.Boolean(), nullable=False),
        sa.Column("unreadable_reason", sa.Text(), nullable=True),
        sa.Column("fixer_hint", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["bm_id"], ["business_managers.id"], name=op.f("fk_ad_accounts_bm_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_ad_accounts_org_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ad_accounts")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_ad_accounts_org_id_external_id")),
    )
    op.create_index(op.f("ix_ad_accounts_bm_id"), "ad_accounts", ["bm_id"], unique=False)
    op.create_table(
        "campaigns",
        sa.Column("objective", sa.Text(), nullable=True),
        sa.Column("spend_cap_minor", sa.BigInteger(), nullable=True),
        sa.Column("stop_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("daily_budget_minor", sa.BigInteger(), nullable=True),
        sa.Column("lifetime_budget_minor", sa.BigInteger(), nullable=True),
        sa.Column("platform_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("effective_status", sa.Text(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_campaigns_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_campaigns_org_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_campaigns_org_id_external_id")),
    )
    op.create_index(op.f("ix_campaigns_ad_account_id"), "campaigns", ["ad_account_id"], unique=False)
    op.create_table(
        "ad_sets",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("daily_budget_minor", sa.BigInteger(), nullable=True),
        sa.Column("lifetime_budget_minor", sa.BigInteger(), nullable=True),
        sa.Column("platform_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("effective_status", sa.Text(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_ad_sets_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_ad_sets_campaign_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_ad_sets_org_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ad_sets")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_ad_sets_org_id_external_id")),
    )
    op.create_index(op.f("ix_ad_sets_ad_account_id"), "ad_sets", ["ad_account_id"], unique=False)
    op.create_index(op.f("ix_ad_sets_campaign_id"), "ad_sets", ["campaign_id"], unique=False)
    op.create_table(
        "ads",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("ad_set_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("effective_status", sa.Text(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_ads_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["ad_set_id"], ["ad_sets.id"], name=op.f("fk_ads_ad_set_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_ads_campaign_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_ads_org_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ads")),
        sa.UniqueConstraint("org_id", "external_id", name=op.f("uq_ads_org_id_external_id")),
    )
    op.create_index(op.f("ix_ads_ad_account_id"), "ads", ["ad_account_id"], unique=False)
    op.create_index(op.f("ix_ads_ad_set_id"), "ads", ["ad_set_id"], unique=False)
    op.create_index(op.f("ix_ads_campaign_id"), "ads", ["campaign_id"], unique=False)
    op.create_table(
        "proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("ad_account_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_external_id", sa.Text(), nullable=False),
        sa.Column("ad_set_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("pause", "resume", "set_daily_budget", name="proposaltype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("proposed_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source", sa.Enum("user", "assistant", name="proposalsource", native_enum=False, length=40), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("baseline", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("baseline_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("baseline_differences", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "waiting",
                "approved",
                "rejected",
                "withdrawn",
                "applying",
                "applied",
                "failed",
                "expired",
                "out_of_date",
                name="proposalstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decision_note", sa.Text(), nullable=True),
        sa.Column("applied_by_id", sa.Uuid(), nullable=True),
        sa.Column("apply_attempt_id", sa.Uuid(), nullable=True),
        sa.Column("write_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_code",
            sa.Enum("platform_error", "outcome_unknown", name="failurecode", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["ad_account_id"], ["ad_accounts.id"], name=op.f("fk_proposals_ad_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["ad_set_id"], ["ad_sets.id"], name=op.f("fk_proposals_ad_set_id")),
        sa.ForeignKeyConstraint(["applied_by_id"], ["users.id"], name=op.f("fk_proposals_applied_by_id")),
        sa.ForeignKeyConstraint(["campaign_id"], ["campaigns.id"], name=op.f("fk_proposals_campaign_id")),
        sa.ForeignKeyConstraint(["decided_by_id"], ["users.id"], name=op.f("fk_proposals_decided_by_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_proposals_org_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["proposed_by_id"], ["users.id"], name=op.f("fk_proposals_proposed_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proposals")),
    )
    op.create_index("ix_proposals_campaign", "proposals", ["campaign_id", "state_changed_at"], unique=False)
    op.create_index(
        "ix_proposals_decided",
        "proposals",
        ["org_id", "state_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("state NOT IN ('waiting', 'approved')"),
    )
    op.create_index(
        "ix_proposals_open",
        "proposals",
        ["org_id", "state", "expires_at", "id"],
        unique=False,
        postgresql_where=sa.text("state IN ('waiting', 'approved')"),
    )
    op.create_index(
        "ix_proposals_open_expiry",
        "proposals",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('waiting', 'approved')"),
    )
    op.create_index(
        "uq_proposals_applying_campaign",
        "proposals",
        ["campaign_external_id"],
        unique=True,
        postgresql_where=sa.text("state = 'applying'"),
    )
    op.execute(GUARD_TRIGGERS)


def downgrade() -> None:
    op.drop_index(
        "uq_proposals_applying_campaign", table_name="proposals", postgresql_where=sa.text("state = 'applying'")
    )
    op.drop_index(
        "ix_proposals_open_expiry", table_name="proposals", postgresql_where=sa.text("state IN ('waiting', 'approved')")
    )
    op.drop_index(
        "ix_proposals_open", table_name="proposals", postgresql_where=sa.text("state IN ('waiting', 'approved')")
    )
    op.drop_index(
        "ix_proposals_decided", table_name="proposals", postgresql_where=sa.text("state NOT IN ('waiting', 'approved')")
    )
    op.drop_index("ix_proposals_campaign", table_name="proposals")
    op.drop_table("proposals")
    op.drop_index(op.f("ix_ads_campaign_id"), table_name="ads")
    op.drop_index(op.f("ix_ads_ad_set_id"), table_name="ads")
    op.drop_index(op.f("ix_ads_ad_account_id"), table_name="ads")
    op.drop_table("ads")
    op.drop_index(op.f("ix_ad_sets_campaign_id"), table_name="ad_sets")
    op.drop_index(op.f("ix_ad_sets_ad_account_id"), table_name="ad_sets")
    op.drop_table("ad_sets")
    op.drop_index(op.f("ix_campaigns_ad_account_id"), table_name="campaigns")
    op.drop_table("campaigns")
    op.drop_index(op.f("ix_ad_accounts_bm_id"), table_name="ad_accounts")
    op.drop_table("ad_accounts")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("business_managers")
    op.drop_table("organizations")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_audit_events_subject_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_org_id_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.execute("DROP FUNCTION refuse_row_change")
