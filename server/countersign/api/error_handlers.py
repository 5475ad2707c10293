"""Conversion of exceptions to the JSON error body."""

import logging
from itertools import islice
from typing import Any

from flask import Flask, Response, current_app, jsonify
from flask.typing import ResponseReturnValue
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, ServiceUnavailable, UnprocessableEntity

from countersign.api.schemas.base import convert_to_camel_case
from countersign.core.errors import ApiError

HTTP_ERROR_CODES = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    429: "rate_limited",
    500: "server_error",
    503: "service_unavailable",
}
DATABASE_RETRY_SECONDS = 5
MAX_REPORTED_FIELD_COUNT = 20
MAX_REPORTED_NAME_LENGTH = 100

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(UnprocessableEntity, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)


def create_error_response(status_code: int, code: str, message: str, **details: Any) -> Response:
    camel_case_details = {convert_to_camel_case(name): value for name, value in details.items()}
    response = jsonify(code=code, message=message, details=camel_case_details)
    response.status_code = status_code
    return response


def handle_api_error(error: ApiError) -> Response:
    return create_error_response(error.status_code, error.code, error.message, **error.details)


def handle_validation_error(error: UnprocessableEntity) -> Response:
    """Report the messages per field. webargs attaches them as data, grouped by request location."""
    [field_messages] = error.data["messages"].values()  # type: ignore[attr-defined]
    fields = truncate_messages(field_messages)
    return create_error_response(422, "validation_failed", f"Invalid fields: {fields}", fields=fields)


def truncate_messages(messages: Any) -> Any:
    """Keep the first entries of each level, so that the response cannot be many times as large as its request."""
    if not isinstance(messages, dict):
        return messages
    entries = islice(messages.items(), MAX_REPORTED_FIELD_COUNT)
    return {str(name)[:MAX_REPORTED_NAME_LENGTH]: truncate_messages(value) for name, value in entries}


def handle_database_outage(error: OperationalError | PoolTimeoutError) -> ResponseReturnValue:
    """Dispatch a 503 to the handler of the request's blueprint, so that the console renders it as a page."""
    logger.error("PostgreSQL did not complete the request: %s", error)
    outage = ServiceUnavailable("The database is unavailable", retry_after=DATABASE_RETRY_SECONDS)
    return current_app.handle_http_exception(outage)


def handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    response = create_error_response(status_code, HTTP_ERROR_CODES.get(status_code, "bad_request"), str(error))
    response.headers.extend([(name, value) for name, value in error.get_headers() if name != "Content-Type"])
    return response
