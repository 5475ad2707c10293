"""Production entry of the Celery worker and scheduler: celery -A countersign.worker:celery."""

from celery import Celery
from celery.signals import setup_logging, worker_process_init

from countersign.core.database import db
from countersign.production.application import create_production_app

app = create_production_app()
celery: Celery = app.extensions["celery"]


@setup_logging.connect
def keep_logging_configuration(**_signal_arguments: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


@worker_process_init.connect
def dispose_inherited_connections(**_signal_arguments: object) -> None:
    """Give a forked worker its own pool. close=False leaves the parent's connections open."""
    with app.app_context():
        db.engine.dispose(close=False)
