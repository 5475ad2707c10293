"""Injected failures and delays."""

import json
import threading
from dataclasses import dataclass, field
from fnmatch import fnmatchcase
from typing import Any

from werkzeug import Response

from tests.fakes.graph_api.errors import NAMED_ERRORS, RefusalError, build_named_error
from tests.fakes.graph_api.records import RecordedRequest

MAX_BLOCK_SECONDS = 120


@dataclass(kw_only=True)
class Fault:
    """Applies to `count` matching requests (None: all) after `skip_count` matching requests have passed.

    A request waits (`delay_seconds`, `release`, `is_silent`) and is then handled, unless the fault replaces the
    response (`error`, `body`, `is_silent`, `is_ignored`, `drops_connection`). With `takes_effect` it is handled before
    the wait, whatever the response: a write is applied, and a read returns the values from before the wait.
    """

    method: str | None = None
    # A glob on the path without the version, such as "*/insights".
    path: str = "*"
    # Values that the request must have, such as {"level": "ad"}.
    parameters: dict[str, str] = field(default_factory=dict)
    count: int | None = 1
    skip_count: int = 0
    # A key of NAMED_ERRORS, or the `error` member of the response.
    error: str | dict[str, Any] | None = None
    # The whole response: a dict is sent as JSON and a str as HTML.
    body: str | dict[str, Any] | None = None
    http_status: int | None = None
    headers: dict[str, str] = field(default_factory=dict)
    delay_seconds: float = 0
    # The request blocks until this event is set.
    release: threading.Event | None = None
    # No response is sent, so the client times out.
    is_silent: bool = False
    # The response is {"success": true}, and nothing changes.
    is_ignored: bool = False
    drops_connection: bool = False
    takes_effect: bool = False
    # Set when a request starts to wait.
    reached: threading.Event = field(default_factory=threading.Event, init=False)
    _cancelled: threading.Event = field(default_factory=threading.Event, init=False)

    def __post_init__(self) -> None:
        if isinstance(self.error, str) and self.error not in NAMED_ERRORS:
            raise ValueError(f"error={self.error!r} is not one of {sorted(NAMED_ERRORS)}")

    def claim_request(self, request: RecordedRequest) -> bool:
        """Return whether the fault applies to the request, and count it."""
        if self.count == 0 or self.method not in (None, request.method) or not fnmatchcase(request.path, self.path):
            return False
        if not self.parameters.items() <= request.parameters.items():
            return False
        if self.skip_count:
            self.skip_count -= 1
            return False
        if self.count is not None:
            self.count -= 1
        return True

    def block_request(self) -> None:
        self.reached.set()
        self._cancelled.wait(MAX_BLOCK_SECONDS if self.is_silent else self.delay_seconds)
        if self.release:
            self.release.wait(MAX_BLOCK_SECONDS)

    def release_requests(self) -> None:
        self._cancelled.set()
        if self.release:
            self.release.set()

    def build_response(self) -> Response | None:
        if self.is_silent or self.drops_connection:
            # The server closes the connection before the declared length is reached.
            return Response(iter([b"{"]), headers={"Content-Length": "100"})
        if self.is_ignored:
            return build_json_response({"success": True})
        if self.error is not None:
            refusal = build_named_error(self.error) if isinstance(self.error, str) else RefusalError(400, self.error)
            return build_json_response(refusal.body, self.http_status or refusal.http_status)
        if isinstance(self.body, str):
            return Response(self.body, self.http_status or 200, mimetype="text/html")
        return None if self.body is None else build_json_response(self.body, self.http_status or 200)


def build_json_response(body: object, http_status: int = 200) -> Response:
    return Response(json.dumps(body), http_status, mimetype="application/json")
