from functools import cache

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import current_app

from countersign.core.database import db
from countersign.core.errors import ApiError


class MigrationsPendingError(ApiError):
    status_code, code = 503, "migrations_pending"


def require_migrated_database() -> None:
    """Accept an unknown revision: during an upgrade, the previous version runs on the schema of the next."""
    revision = MigrationContext.configure(db.session.connection()).get_current_revision()
    if revision is None or revision in list_superseded_revisions(current_app.extensions["migrate"].directory):
        raise MigrationsPendingError(f"The database has revision={revision}. Run: flask db upgrade")


@cache
def list_superseded_revisions(migrations_directory: str) -> list[str]:
    return [script.revision for script in ScriptDirectory(migrations_directory).walk_revisions() if not script.is_head]
