"""Request ids, and one log line per request. It omits the query string, the headers and the body."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, request

from countersign.core.runtime import current_request_id

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)

logger = logging.getLogger(__name__)


def init_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(finish_request)


def start_request() -> None:
    """Keep the id that a proxy has assigned, so that its log matches this one."""
    forwarded_id = request.headers.get(REQUEST_ID_HEADER, "")
    current_request_id.set(forwarded_id if REQUEST_ID_PATTERN.fullmatch(forwarded_id) else uuid4().hex)
    g.request_start_time = time.monotonic()


def finish_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = str(current_request_id.get())
    fields = {
        "method": request.method,
        "path": request.path,
        "status": response.status_code,
        "duration_ms": round((time.monotonic() - g.request_start_time) * 1000, 1),
        "client_address": request.remote_addr,
    }
    logger.info("Request finished", extra={"fields": fields})
    return response
