"""Production entry of gunicorn and of the Flask CLI."""

from countersign.production.application import create_production_app

app = create_production_app()
