"""Keep former names and invited addresses in tables that can be erased, and remove free text from audit events."""

import sqlalchemy as sa
from alembic import op

revision = "6e2a94c07b15"
down_revision = "9a5e3f17c2d8"

IMMUTABILITY_TRIGGER = """
CREATE TRIGGER former_names_immutable BEFORE UPDATE ON former_names
FOR EACH ROW EXECUTE FUNCTION refuse_row_change()
"""

# An answered invitation is deleted, and only the user with its address could answer it.
STORE_INVITED_ADDRESSES = """
INSERT INTO invited_addresses (id, org_id, email)
SELECT id, org_id, email FROM invitations
UNION ALL
SELECT events.subject_id, events.org_id, users.email
FROM audit_events AS events
JOIN organizations ON organizations.id = events.org_id
JOIN users ON users.id = events.actor_id AND users.name <> ''
WHERE events.kind IN ('invitation.accepted', 'invitation.declined')
"""

# Baselines and notifications hold the names of their time. The time of a rename is unknown, so a name ends with the
# last row that is known to have had it.
STORE_OBSERVED_NAMES = """
WITH ad_objects AS (
    SELECT id, org_id, external_id, name FROM campaigns
    UNION ALL
    SELECT id, org_id, external_id, name FROM ad_sets
), observations AS (
    SELECT ad_objects.id AS object_id, ad_objects.org_id, ad_objects.name AS current_name,
        entry.value ->> 'name' AS name, proposals.created_at AS observed_at, proposals.state_changed_at AS last_used_at
    FROM proposals
    CROSS JOIN jsonb_each(proposals.baseline) AS entry
    JOIN ad_objects ON ad_objects.org_id = proposals.org_id AND ad_objects.external_id = entry.key
    UNION ALL
    SELECT ad_accounts.id, ad_accounts.org_id, ad_accounts.name, parameters ->> 'accountName', notifications.created_at,
        notifications.created_at
    FROM notifications JOIN ad_accounts ON ad_accounts.id = notifications.ad_account_id
), successions AS (
    SELECT object_id, org_id, name, coalesce(lead(name) OVER by_time, current_name) AS next_name,
        least(lead(observed_at) OVER by_time, max(last_used_at) OVER by_time + interval '1 second') AS replaced_at
    FROM observations
    WHERE name IS NOT NULL
    WINDOW by_time AS (PARTITION BY object_id ORDER BY observed_at)
)
INSERT INTO former_names (id, object_id, org_id, name, replaced_at)
SELECT gen_random_uuid(), object_id, org_id, name, replaced_at FROM successions WHERE name <> next_name
"""

# Each event of a rule has the rule's values after it, so the preceding event has those before an edit.
COMPLETE_RULE_EDITS = """
WITH successions AS (
    SELECT id, kind, subject_id, org_id, details, created_at, gen_random_uuid() AS former_name_id,
        lag(details) OVER (PARTITION BY subject_id ORDER BY id) AS previous
    FROM audit_events WHERE kind LIKE 'alert_rule.%'
), edits AS (
    SELECT * FROM successions WHERE kind = 'alert_rule.updated' AND previous IS NOT NULL
), stored_names AS (
    INSERT INTO former_names (id, object_id, org_id, name, replaced_at)
    SELECT former_name_id, subject_id, org_id, previous ->> 'name', edits.created_at
    FROM edits JOIN organizations ON organizations.id = org_id
    WHERE previous ->> 'name' <> details ->> 'name'
    RETURNING id
)
UPDATE audit_events
SET details = edits.details || jsonb_build_object('before', previous - '{name,before,former_name_id}'::text[])
    || jsonb_strip_nulls(jsonb_build_object('former_name_id', stored_names.id))
FROM edits LEFT JOIN stored_names ON stored_names.id = edits.former_name_id
WHERE audit_events.id = edits.id
"""

# A join directly follows the acceptance of its invitation, whose latest sender is the inviter.
COMPLETE_JOINS = """
WITH successions AS (
    SELECT id, kind, lag(kind) OVER by_actor AS previous_kind, lag(subject_id) OVER by_actor AS invitation_id
    FROM audit_events WHERE kind IN ('invitation.accepted', 'member.added')
    WINDOW by_actor AS (PARTITION BY org_id, actor_id ORDER BY id)
)
UPDATE audit_events
SET details = details || jsonb_build_object('invited_by_id', (
    SELECT sent.actor_id FROM audit_events AS sent
    WHERE sent.subject_id = successions.invitation_id AND sent.kind IN ('invitation.created', 'invitation.resent')
    ORDER BY sent.id DESC LIMIT 1
))
FROM successions
WHERE audit_events.id = successions.id AND successions.kind = 'member.added' AND previous_kind = 'invitation.accepted'
    AND actor_id = subject_id
"""

# The proposal or the rule has each of these texts for as long as its organization exists.
ERASE_FREE_TEXTS = """
UPDATE audit_events SET details = details - 'name' WHERE kind LIKE 'alert_rule.%';
UPDATE audit_events SET details = details - 'before' - 'after'
WHERE kind = 'proposal.created' AND details ->> 'type' = 'campaign_plan';
UPDATE audit_events SET details = details - 'message' WHERE kind = 'proposal.failed';
UPDATE audit_events SET details = jsonb_set(details, '{differences}', (
    SELECT jsonb_agg(difference - 'object_name' ORDER BY position)
    FROM jsonb_array_elements(details -> 'differences') WITH ORDINALITY AS differences (difference, position)
))
WHERE kind = 'proposal.out_of_date' AND jsonb_array_length(details -> 'differences') > 0
"""

# The earlier audit log reads no other erased text from an event.
RESTORE_FAILURE_MESSAGES = """
UPDATE audit_events SET details = details || jsonb_build_object('message', failure_message)
FROM proposals WHERE kind = 'proposal.failed' AND proposals.id = subject_id
"""


def upgrade() -> None:
    op.add_column("users", sa.Column("renamed_at", sa.DateTime(timezone=True), nullable=True))
    op.create_table(
        "former_names",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("object_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), sa.ForeignKey("organizations.id", ondelete="CASCADE"), nullable=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=True, index=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(org_id IS NULL) <> (user_id IS NULL)", name=op.f("ck_former_names_one_owner")),
    )
    op.create_index(op.f("ix_former_names_object_id_replaced_at"), "former_names", ["object_id", "replaced_at"])
    op.execute(IMMUTABILITY_TRIGGER)
    op.create_table(
        "invited_addresses",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("org_id", sa.Uuid(), sa.ForeignKey("organizations.id", ondelete="CASCADE"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False, index=True),
    )
    op.execute(STORE_INVITED_ADDRESSES)
    op.execute(STORE_OBSERVED_NAMES)
    rewrite_audit_events(COMPLETE_RULE_EDITS, COMPLETE_JOINS, ERASE_FREE_TEXTS)


def downgrade() -> None:
    rewrite_audit_events(RESTORE_FAILURE_MESSAGES)
    op.drop_table("invited_addresses")
    op.drop_table("former_names")
    op.drop_column("users", "renamed_at")


def rewrite_audit_events(*statements: str) -> None:
    """The migration's transaction holds the table lock, so no other session can write while the trigger is disabled."""
    op.execute("ALTER TABLE audit_events DISABLE TRIGGER audit_events_append_only")
    for statement in statements:
        op.execute(statement)
    op.execute("ALTER TABLE audit_events ENABLE TRIGGER audit_events_append_only")
