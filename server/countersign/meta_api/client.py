"""HTTP transport for the Graph API: authentication, paging and error conversion."""

import hashlib
import hmac
import json
import logging
import re
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass, field
from typing import Any, Protocol, TypeVar

import httpx

from countersign.meta_api.errors import (
    SIZE_ERROR_KINDS,
    GraphError,
    GraphErrorKind,
    build_malformed_response_error,
    parse_graph_error,
)
from countersign.meta_api.pages import Page, parse_body, parse_page
from countersign.meta_api.usage import POINTS_BY_METHOD, GraphUsage, parse_usage
from countersign.meta_api.values import parse_id

# httpx logs each URL at INFO, and `appsecret_proof` and `input_token` are query parameters.
logging.getLogger("httpx").setLevel(logging.WARNING)

JsonObject = dict[str, Any]
Parameters = Mapping[str, object]
T = TypeVar("T")

PAGE_SIZE = 500
MAX_PAGE_COUNT = 2000
# Each one holds a worker for the whole timeout.
MAX_SOCKET_TIMEOUT_COUNT = 3

PATH_PATTERN = re.compile(r"\w+(/\w+)?", re.ASCII)
TOKEN_PATTERN = re.compile(r"[!-~]+")
UNSENT_REQUEST_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)


@dataclass(frozen=True)
class GraphCredentials:
    access_token: str = field(repr=False)
    app_id: str = field(repr=False)
    app_secret: str = field(repr=False)

    def compute_proof(self) -> str:
        return hmac.new(self.app_secret.encode(), self.access_token.encode(), hashlib.sha256).hexdigest()


class QuotaGuard(Protocol):
    def reserve_points(self, point_count: int) -> None:
        """Called before each request. Raise a GraphError of kind RATE_LIMITED if it must not be sent."""

    def record_usage(self, usage: GraphUsage) -> None:
        """Called after each response that reports usage."""


class GraphClient:
    """Reads with one set of credentials. Every failure raises GraphError.

    It never sleeps and never repeats a request, except to ask for a smaller page. `api_url` includes the version.
    `http_client` may be shared between threads; a GraphClient may not, because of `last_usage`.
    """

    def __init__(
        self,
        http_client: httpx.Client,
        api_url: str,
        credentials: GraphCredentials,
        timeout_seconds: float,
        quota_guard: QuotaGuard | None = None,
    ) -> None:
        self.quota_guard = quota_guard
        self.credentials = credentials
        self.last_usage: GraphUsage | None = None
        self._http_client = http_client
        self._api_url = api_url.rstrip("/")
        self._timeout_seconds = timeout_seconds

    def fetch_object(
        self, path: str, parameters: Parameters, parse: Callable[[JsonObject], T], *, use_app_token: bool = False
    ) -> T:
        return parse_body(self._send_request("GET", path, parameters, use_app_token=use_app_token), parse)

    def list_objects(
        self, path: str, parameters: Parameters, parse: Callable[[JsonObject], T], *, min_page_size: int = 1
    ) -> list[T]:
        """Return every row of an edge, or raise: neither a partial list nor one without an unreadable row."""
        rows: list[T] = []
        for page in self.iterate_pages(path, parameters, parse, min_page_size=min_page_size, retries_timeouts=False):
            if page.unreadable_rows:
                raise build_malformed_response_error(f"unreadable_row_count={len(page.unreadable_rows)}")
            rows += page.rows
        return rows

    def list_readable_objects(self, path: str, parameters: Parameters, parse: Callable[[JsonObject], T]) -> list[T]:
        """Like list_objects, but an unreadable row is logged and left out."""
        return [
            row for page in self.iterate_pages(path, parameters, parse, retries_timeouts=False) for row in page.rows
        ]

    def iterate_pages(
        self,
        path: str,
        parameters: Parameters,
        parse: Callable[[JsonObject], T],
        *,
        cursor: str | None = None,
        page_size: int = PAGE_SIZE,
        min_page_size: int = 1,
        retries_timeouts: bool = True,
    ) -> Iterator[Page[T]]:
        """Yield the pages after `cursor`. A page is requested only when the caller asks for it.

        Each request is built here, because Meta's `next` URL can contain the token and omit the proof. After a size
        error or a timeout, the same cursor is requested with half the limit, down to `min_page_size`.
        """
        retried_kinds = SIZE_ERROR_KINDS if retries_timeouts else {GraphErrorKind.TOO_MUCH_DATA}
        seen_cursors: set[str] = set()
        socket_timeout_count = 0
        while len(seen_cursors) < MAX_PAGE_COUNT:
            try:
                body = self._send_request("GET", path, {**parameters, "limit": page_size, "after": cursor})
            except GraphError as error:
                socket_timeout_count += error.code is None
                page_size //= 2
                can_retry = page_size >= min_page_size and socket_timeout_count < MAX_SOCKET_TIMEOUT_COUNT
                if error.kind in retried_kinds and can_retry:
                    continue
                raise
            page = parse_page(body, path, parse, page_size)
            if page.next_cursor in seen_cursors:
                raise GraphError(GraphErrorKind.UNAVAILABLE, f"Paging of path={path} repeated a cursor")
            yield page
            if (cursor := page.next_cursor) is None:
                return
            seen_cursors.add(cursor)
        raise GraphError(GraphErrorKind.UNAVAILABLE, f"Paging of path={path} exceeded page_count={MAX_PAGE_COUNT}")

    def create_insights_report(self, account_id: str, parameters: Parameters) -> str:
        """Start an asynchronous report and return its id. The edge is fixed, so this POST changes no ad object."""
        body = self._send_request("POST", f"{account_id}/insights", parameters)
        return parse_body(body, lambda body: parse_id(body["report_run_id"]))

    def reserve_quota(self, point_count: int) -> None:
        if self.quota_guard:
            self.quota_guard.reserve_points(point_count)

    def _send_request(
        self,
        method: str,
        path: str,
        parameters: Parameters,
        *,
        use_app_token: bool = False,
        idempotency_key: str | None = None,
    ) -> JsonObject:
        if not PATH_PATTERN.fullmatch(path):
            raise GraphError(GraphErrorKind.NOT_FOUND, "The object id contains characters that no Meta id has")
        credentials = self.credentials
        token = f"{credentials.app_id}|{credentials.app_secret}" if use_app_token else credentials.access_token
        if not TOKEN_PATTERN.fullmatch(token):
            raise GraphError(GraphErrorKind.TOKEN_INVALID, "The token is empty or not printable ASCII without spaces")

        self.reserve_quota(POINTS_BY_METHOD[method])

        headers = {"Authorization": f"Bearer {token}"}
        if idempotency_key is not None:
            headers["X-Client-Idempotent-Key"] = idempotency_key
        values = encode_parameters(parameters)
        values["appsecret_proof"] = GraphCredentials(token, credentials.app_id, credentials.app_secret).compute_proof()
        try:
            response = self._http_client.request(
                method,
                f"{self._api_url}/{path}",
                params=values if method == "GET" else None,
                data=values if method == "POST" else None,
                headers=headers,
                timeout=self._timeout_seconds,
                follow_redirects=False,
            )
        except httpx.RequestError as error:
            failure = GraphError(
                GraphErrorKind.TIMED_OUT if isinstance(error, httpx.ReadTimeout) else GraphErrorKind.UNAVAILABLE,
                f"No response from Meta ({type(error).__name__})",
                is_outcome_unknown=not isinstance(error, UNSENT_REQUEST_ERRORS),
            )
        else:
            return self._read_response(response)
        # Raised outside the handler: the httpx error holds the request, and `from None` would keep it in __context__.
        raise failure

    def _read_response(self, response: httpx.Response) -> JsonObject:
        usage = parse_usage(response.headers)
        self.last_usage = usage or self.last_usage
        if usage and self.quota_guard:
            self.quota_guard.record_usage(usage)
        try:
            body = response.json()
        except ValueError:
            body = None
        if isinstance(body, dict) and isinstance(body.get("error"), dict):
            raise parse_graph_error(
                body["error"],
                http_status=response.status_code,
                header_wait_seconds=usage.wait_seconds if usage else 0,
                redact=self._redact_secrets,
            )
        if isinstance(body, dict) and response.is_success:
            return body
        if response.status_code == httpx.codes.GATEWAY_TIMEOUT:
            raise GraphError(GraphErrorKind.TIMED_OUT, "Meta timed out (http_status=504)", is_outcome_unknown=True)
        raise build_malformed_response_error(f"http_status={response.status_code}")

    def _redact_secrets(self, text: str) -> str:
        credentials = self.credentials
        for secret in filter(None, (credentials.access_token, credentials.app_secret, credentials.compute_proof())):
            text = text.replace(secret, "[redacted]")
        return text


def encode_parameters(parameters: Parameters) -> dict[str, str]:
    """Omit None and JSON-encode every other non-string value, `False` and `[]` included."""
    return {
        name: value if isinstance(value, str) else json.dumps(value, separators=(",", ":"))
        for name, value in parameters.items()
        if value is not None
    }
