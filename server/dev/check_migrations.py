"""Exit with status 1 if the migrations do not produce the schema of the models."""

import flask_migrate

from dev.environment import create_temporary_database, create_tool_app

if __name__ == "__main__":
    with create_temporary_database() as database_url, create_tool_app(database_url=database_url).app_context():
        flask_migrate.upgrade()
        flask_migrate.check()
