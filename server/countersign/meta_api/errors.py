"""Classification of Graph API failures.

The kind depends on `code` and `error_subcode` only: rate limits arrive as HTTP 400, and validation errors have the
type `OAuthException`.
"""

from collections.abc import Callable, Mapping
from enum import StrEnum
from typing import Any

from countersign.meta_api.values import parse_integer, parse_or_none, parse_text


class GraphErrorKind(StrEnum):
    RATE_LIMITED = "rate_limited"
    TOKEN_EXPIRED = "token_expired"
    TOKEN_INVALID = "token_invalid"
    APP_SECRET_INVALID = "app_secret_invalid"
    USER_CHECKPOINT = "user_checkpoint"
    PERMISSION_MISSING = "permission_missing"
    NOT_FOUND = "not_found"
    POLICY_BLOCK = "policy_block"
    VERSION_EXPIRED = "version_expired"
    TOO_MUCH_DATA = "too_much_data"
    TIMED_OUT = "timed_out"
    CURSOR_INVALID = "cursor_invalid"
    REJECTED = "rejected"
    UNAVAILABLE = "unavailable"


# A request for less data can succeed.
SIZE_ERROR_KINDS = frozenset({GraphErrorKind.TOO_MUCH_DATA, GraphErrorKind.TIMED_OUT})
# Meta refuses an old cursor with its own code, or as an invalid parameter.
CURSOR_ERROR_KINDS = frozenset({GraphErrorKind.CURSOR_INVALID, GraphErrorKind.REJECTED})
# Meta neither answered the request nor refused it.
UNANSWERED_KINDS = frozenset({GraphErrorKind.UNAVAILABLE, GraphErrorKind.TIMED_OUT})


class GraphError(Exception):
    """A failed Graph API request. No attribute contains the URL or a credential.

    `user_message` is Meta's explanation, or a technical description if Meta sent none. `is_outcome_unknown` means
    that a write may have taken effect: the caller must read the object and must not send the write again.
    """

    def __init__(
        self,
        kind: GraphErrorKind,
        user_message: str,
        *,
        code: int | None = None,
        subcode: int | None = None,
        trace_id: str | None = None,
        retry_after_seconds: int | None = None,
        is_outcome_unknown: bool = False,
    ) -> None:
        super().__init__(kind, user_message)
        self.kind = kind
        self.user_message = user_message
        self.code = code
        self.subcode = subcode
        self.trace_id = trace_id
        self.retry_after_seconds = retry_after_seconds
        self.is_outcome_unknown = is_outcome_unknown

    def __str__(self) -> str:
        return (
            f"kind={self.kind} code={self.code} subcode={self.subcode} fbtrace_id={self.trace_id}: {self.user_message}"
        )


class UnreadableObjectError(GraphError):
    """Meta answered with JSON in which a required field is missing or unreadable."""


RATE_LIMIT_CODES = {4, 17, 32, 613, *range(80000, 80015)}
TOKEN_CODES = {102, 190}
TOKEN_KINDS_BY_SUBCODE: dict[int | None, GraphErrorKind] = {
    463: GraphErrorKind.TOKEN_EXPIRED,
    459: GraphErrorKind.USER_CHECKPOINT,
}
PERMISSION_CODES = {10, *range(200, 300)}
KINDS_BY_CODE: dict[int | None, GraphErrorKind] = {
    1: GraphErrorKind.UNAVAILABLE,
    2: GraphErrorKind.UNAVAILABLE,
    368: GraphErrorKind.POLICY_BLOCK,
    2635: GraphErrorKind.VERSION_EXPIRED,
    2642: GraphErrorKind.CURSOR_INVALID,
}
TIMEOUT_CODES = {(1, 99), (100, 1504018), (2, 1504038)}
BLOCK_SECONDS_BY_SUBCODE: dict[int | None, int] = {
    1487632: 3600,  # More than 4 budget changes per hour on an ad set.
    4841018: 30,  # More than one edit of an object in 30 seconds.
}
DEFAULT_BLOCK_SECONDS = 300


def parse_graph_error(
    error: Mapping[str, Any], *, http_status: int, header_wait_seconds: int, redact: Callable[[str], str]
) -> GraphError:
    """Convert the `error` member of a response. `header_wait_seconds` is the wait stated in the usage headers, or 0."""
    code, subcode = parse_or_none(error, "code", parse_integer), parse_or_none(error, "error_subcode", parse_integer)
    message = parse_or_none(error, "message", parse_text) or f"Graph API returned http_status={http_status}"
    kind = classify_error(code, subcode, message)
    is_server_failure = http_status >= 500 or kind in UNANSWERED_KINDS
    is_transient = bool(error.get("is_transient")) and kind is not GraphErrorKind.RATE_LIMITED
    if kind is GraphErrorKind.REJECTED and (is_server_failure or is_transient):
        kind = GraphErrorKind.UNAVAILABLE

    retry_after_seconds = None
    if kind is GraphErrorKind.RATE_LIMITED:
        retry_after_seconds = BLOCK_SECONDS_BY_SUBCODE.get(subcode) or header_wait_seconds or DEFAULT_BLOCK_SECONDS

    title = parse_or_none(error, "error_user_title", parse_text)
    explanation = parse_or_none(error, "error_user_msg", parse_text) or message
    return GraphError(
        kind,
        redact(f"{title}: {explanation}" if title else explanation),
        code=code,
        subcode=subcode,
        trace_id=parse_or_none(error, "fbtrace_id", parse_text),
        retry_after_seconds=retry_after_seconds,
        is_outcome_unknown=is_server_failure or is_transient,
    )


def classify_error(code: int | None, subcode: int | None, message: str) -> GraphErrorKind:
    if code in RATE_LIMIT_CODES:
        return GraphErrorKind.RATE_LIMITED
    if code in TOKEN_CODES:
        return TOKEN_KINDS_BY_SUBCODE.get(subcode, GraphErrorKind.TOKEN_INVALID)
    if code in PERMISSION_CODES:
        return GraphErrorKind.PERMISSION_MISSING
    if 1487534 in (code, subcode) or (code == 1 and "reduce the amount of data" in message):
        return GraphErrorKind.TOO_MUCH_DATA
    if (code, subcode) in TIMEOUT_CODES:
        return GraphErrorKind.TIMED_OUT
    if (code, subcode) == (100, 33):
        return GraphErrorKind.NOT_FOUND
    if code == 100 and "appsecret_proof" in message:
        return GraphErrorKind.APP_SECRET_INVALID
    return KINDS_BY_CODE.get(code, GraphErrorKind.REJECTED)


def build_malformed_response_error(description: str, error_type: type[GraphError] = GraphError) -> GraphError:
    return error_type(
        GraphErrorKind.UNAVAILABLE, f"Unexpected response from Meta ({description})", is_outcome_unknown=True
    )
