"""Drop the triggers that inserted observed changes and campaign rollups, which the server now inserts itself"""

from alembic import context, op

revision = "3b9d1c6e7a42"
down_revision = "f872c706873b"


def upgrade() -> None:
    op.execute("DROP FUNCTION observe_value_changes, observe_campaign_creation, insert_campaign_rollups CASCADE")


def downgrade() -> None:
    scripts = context.script
    observation, metrics = scripts.get_revision("f4bdd63aa4ba").module, scripts.get_revision("6480797de14f").module
    op.execute(observation.OBSERVATION_TRIGGERS)
    for table_name in ("campaigns", "ad_sets"):
        op.execute(observation.VALUE_TRIGGER.format(table_name=table_name))
    op.execute(metrics.ROLLUP_TRIGGER)
