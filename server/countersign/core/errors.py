"""Errors that reach a client as {code, message, details}."""

from typing import Any


class ApiError(Exception):
    """A refusal. Clients translate code with the parameters in details; message is for developers."""

    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, **details: Any) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class NotFoundError(ApiError):
    """The object does not exist, or belongs to an organization or ad account that the user cannot access."""

    status_code, code = 404, "not_found"


class PermissionDeniedError(ApiError):
    status_code, code = 403, "permission_denied"


class InvalidCursorError(ApiError):
    status_code, code = 422, "invalid_cursor"
