import logging
from uuid import UUID

from celery import shared_task
from sqlalchemy import true

from countersign.assistant.reply_states import commit_stalled_reply_failures
from countersign.assistant.reply_writer import commit_reply_attempt

logger = logging.getLogger(__name__)


@shared_task(name="assistant.write-reply")
def write_reply(reply_id: str, attempt_id: str) -> None:
    commit_reply_attempt(UUID(reply_id), UUID(attempt_id))


@shared_task(name="assistant.recover-replies")
def recover_replies() -> None:
    if row_count := commit_stalled_reply_failures(true()):
        logger.warning("Ended stalled assistant replies: row_count=%d", row_count)
