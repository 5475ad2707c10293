"""Application factory."""

from pathlib import Path

import orjson
from flask import Flask
from flask_mail import Mail
from flask_migrate import Migrate

from countersign.api.rate_limits import init_rate_limits
from countersign.api.registry import init_api
from countersign.api.sockets import SocketServer
from countersign.cli.registry import register_commands
from countersign.core.database import db
from countersign.core.interfaces import Adapters
from countersign.core.runtime import init_runtime
from countersign.core.settings import Settings
from countersign.core.tasks import init_celery
from countersign.observability.request_log import init_request_log
from countersign.schedule import register_periodic_tasks
from countersign.web_console.registry import init_console

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BODY_BYTES = 256 * 1024
# Searching every join order of the seven tables of a proposal list takes 20 times as long as executing the query.
# JIT compilation also costs more than any query here gains from it. The default random_page_cost assumes a
# spinning disk, and makes a page of 200 index lookups scan every campaign.
CONNECTION_OPTIONS = "-c timezone=UTC -c join_collapse_limit=4 -c jit=off -c random_page_cost=1.1"
CONNECT_TIMEOUT_SECONDS = 10


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask("countersign", static_folder=None)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url.get_secret_value(),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            "json_deserializer": orjson.loads,
            "connect_args": {"options": CONNECTION_OPTIONS, "connect_timeout": CONNECT_TIMEOUT_SECONDS},
        },
    )
    init_runtime(app, settings, adapters)
    init_request_log(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    register_periodic_tasks(init_celery(app, settings), settings)
    Mail(app)
    init_rate_limits(app, settings)
    init_api(app)
    init_console(app, settings)
    SocketServer(app)
    register_commands(app)
    return app
