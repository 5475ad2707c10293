import logging

from celery import shared_task

from countersign.images.storage import commit_unused_image_deletion

logger = logging.getLogger(__name__)


@shared_task(name="images.prune")
def prune_images() -> None:
    logger.info("Deleted unused images: row_count=%d", len(commit_unused_image_deletion()))
