"""Development entry of the Celery worker. The main development process starts it and sets SMTP_PORT."""

import os
from datetime import UTC, datetime

from celery import Celery

from dev.application import create_dev_app

celery: Celery = create_dev_app(int(os.environ["SMTP_PORT"]), lambda: datetime.now(UTC)).extensions["celery"]
