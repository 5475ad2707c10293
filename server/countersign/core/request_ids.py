"""The id that connects the log lines of a request, and of the tasks that it queues."""

from contextvars import ContextVar

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)
