"""Development entry of gunicorn. The main development process starts it and sets SMTP_PORT and MAIL_INBOX_PATH."""

import os
from datetime import UTC, datetime
from pathlib import Path

from flask_cors import CORS

from dev.application import create_dev_app
from dev.mail_inbox import register_mail_route

app = create_dev_app(int(os.environ["SMTP_PORT"]), lambda: datetime.now(UTC))
register_mail_route(app, Path(os.environ["MAIL_INBOX_PATH"]))
# Only the browser preview needs CORS. It sends a bearer token, so cookies stay excluded.
CORS(app)
