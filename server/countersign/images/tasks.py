import logging

from celery import shared_task

from countersign.images.storage import delete_unused_images

logger = logging.getLogger(__name__)


@shared_task(name="images.prune")
def prune_images() -> None:
    logger.info("Deleted unused images: row_count=%d", len(delete_unused_images()))
