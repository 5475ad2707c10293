import logging
from uuid import UUID

from countersign.core.database import JsonObject
from countersign.notifications.push import SocketPushSender

logger = logging.getLogger(__name__)
logger.setLevel(logging.INFO)


class LoggingPushSender(SocketPushSender):
    """Logs each push. It also sends it, so that the development app displays it."""

    def send(self, user_id: UUID, kind: str, payload: JsonObject) -> None:
        logger.info("Push to user_id=%s: kind=%s payload=%s", user_id, kind, payload)
        super().send(user_id, kind, payload)
