"""Construction of the application that wsgi.py and worker.py run."""

from datetime import UTC, datetime

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from countersign.app import create_app
from countersign.assistant.hosted_model import create_hosted_model
from countersign.core.interfaces import Adapters
from countersign.notifications.push import SocketPushSender
from countersign.observability.error_reports import init_error_reports
from countersign.observability.logs import configure_logging
from countersign.observability.task_ids import init_task_ids
from countersign.production.redis_relay import RedisSocketRelay
from countersign.production.settings import load_settings
from countersign.production.smtp_mailer import SmtpMailer


def create_production_app() -> Flask:
    settings = load_settings()
    configure_logging()
    init_task_ids()
    init_error_reports(settings)
    adapters = Adapters(
        mailer=SmtpMailer(settings),
        push_sender=SocketPushSender(),
        socket_relay=RedisSocketRelay(settings),
        clock=lambda: datetime.now(UTC),
        assistant_model=create_hosted_model(settings),
    )
    app = create_app(settings, adapters)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1))  # type: ignore[method-assign]
    return app
