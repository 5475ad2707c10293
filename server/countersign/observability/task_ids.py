"""Celery signal handlers that give a task the id of the request or task that queued it."""

from typing import Any

from celery import Task
from celery.signals import before_task_publish, task_prerun

from countersign.core.runtime import current_request_id

REQUEST_ID_HEADER = "request_id"


def init_task_ids() -> None:
    before_task_publish.connect(add_request_id_header)
    task_prerun.connect(restore_request_id)


def add_request_id_header(headers: dict[str, Any], **_signal_arguments: object) -> None:
    headers[REQUEST_ID_HEADER] = current_request_id.get()


def restore_request_id(task: "Task[..., Any]", task_id: str, **_signal_arguments: object) -> None:
    """A periodic task has no request, and uses its task id."""
    current_request_id.set(task.request.get(REQUEST_ID_HEADER) or task_id)
