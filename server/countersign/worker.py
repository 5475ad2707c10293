"""Production entry of the Celery worker and scheduler: celery -A countersign.worker:celery."""

from celery import Celery
from celery.signals import worker_process_init

from countersign.core.database import db
from countersign.production import create_production_app

app = create_production_app()
celery: Celery = app.extensions["celery"]


@worker_process_init.connect
def dispose_inherited_connections(**_signal_arguments: object) -> None:
    """Give a forked worker its own pool. close=False leaves the parent's connections open."""
    with app.app_context():
        db.engine.dispose(close=False)
