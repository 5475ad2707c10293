"""The application of the development API and worker."""

import logging
import os
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from flask import Flask

from countersign.app import create_app
from countersign.core.database import JsonObject
from countersign.core.interfaces import Adapters
from countersign.notifications.push import SocketPushSender
from countersign.production.redis_relay import RedisSocketRelay
from countersign.production.smtp_mailer import SmtpMailer
from dev.demo_model.model import DemoModel
from dev.environment import create_dev_settings

API_PORT = int(os.environ.get("API_PORT", "8000"))
FAKE_GRAPH_API_PORT = int(os.environ.get("FAKE_GRAPH_API_PORT", "8001"))

logger = logging.getLogger(__name__)
logger.setLevel(logging.INFO)


class LoggingPushSender(SocketPushSender):
    """Logs each push. It also sends it, so that the development app displays it."""

    def send(self, user_id: UUID, kind: str, payload: JsonObject) -> None:
        logger.info("Push to user_id=%s: kind=%s payload=%s", user_id, kind, payload)
        super().send(user_id, kind, payload)


def create_dev_app(smtp_port: int, clock: Callable[[], datetime]) -> Flask:
    settings = create_dev_settings(
        public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}"),
        meta_base_url=f"http://127.0.0.1:{FAKE_GRAPH_API_PORT}",
        smtp_port=smtp_port,
    )
    adapters = Adapters(
        mailer=SmtpMailer(settings),
        push_sender=LoggingPushSender(),
        socket_relay=RedisSocketRelay(settings),
        clock=clock,
        assistant_model=DemoModel(),
    )
    return create_app(settings, adapters)
