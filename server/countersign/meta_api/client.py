"""HTTP transport for the Graph API: authentication, paging and error conversion."""

import hashlib
import hmac
import json
import logging
import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from typing import Any, TypeVar

import httpx

from countersign.meta_api.errors import GraphError, GraphErrorKind, parse_graph_error
from countersign.meta_api.usage import GraphUsage, parse_usage

# httpx logs each URL at INFO, and `appsecret_proof` and `input_token` are query parameters.
logging.getLogger("httpx").setLevel(logging.WARNING)

JsonObject = dict[str, Any]
Parameters = Mapping[str, object]
T = TypeVar("T")

PAGE_SIZE = 500
MAX_PAGE_COUNT = 2000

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


class GraphClient:
    """Reads with one set of credentials. Every failure raises GraphError.

    It never sleeps and never repeats a request, except to ask for a smaller page. `api_url` includes the version.
    `http_client` may be shared between threads; a GraphClient may not, because of `last_usage`.
    """

    def __init__(
        self, http_client: httpx.Client, api_url: str, credentials: GraphCredentials, timeout_seconds: float
    ) -> None:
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
        """Return every row of an edge, or raise: a partial list is never returned.

        Each page request is built here, because Meta's `next` URL can contain the token and omit the proof.
        When Meta asks for less data, the same cursor is requested with half the limit, down to `min_page_size`.
        """
        rows: list[T] = []
        seen_cursors: set[str] = set()
        cursor: str | None = None
        limit = PAGE_SIZE
        while len(seen_cursors) < MAX_PAGE_COUNT:
            try:
                page = self._send_request("GET", path, {**parameters, "limit": limit, "after": cursor})
            except GraphError as error:
                if error.kind is not GraphErrorKind.TOO_MUCH_DATA or limit // 2 < min_page_size:
                    raise
                limit //= 2
                continue
            rows += parse_body(page, lambda body: [parse(row) for row in body["data"]])
            cursor = parse_body(page, get_next_cursor)
            if cursor is None:
                return rows
            if cursor in seen_cursors:
                raise GraphError(GraphErrorKind.UNAVAILABLE, f"Paging of path={path} repeated a cursor")
            seen_cursors.add(cursor)
        raise GraphError(GraphErrorKind.UNAVAILABLE, f"Paging of path={path} exceeded page_count={MAX_PAGE_COUNT}")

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
                GraphErrorKind.UNAVAILABLE,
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


def get_next_cursor(page: JsonObject) -> str | None:
    """Only the absence of `next` marks the last page: that page still has an `after` cursor."""
    paging = page.get("paging", {})
    return str(paging["cursors"]["after"]) if paging.get("next") else None


def parse_body(body: JsonObject, parse: Callable[[JsonObject], T]) -> T:
    try:
        return parse(body)
    except (ArithmeticError, AttributeError, LookupError, TypeError, ValueError) as error:
        description = f"missing field {error}" if isinstance(error, KeyError) else type(error).__name__
    raise build_malformed_response_error(description)


def build_malformed_response_error(description: str) -> GraphError:
    return GraphError(
        GraphErrorKind.UNAVAILABLE, f"Unexpected response from Meta ({description})", is_outcome_unknown=True
    )
