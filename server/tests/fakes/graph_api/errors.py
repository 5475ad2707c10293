"""Meta's error bodies."""

from collections.abc import Collection, Mapping
from typing import Any

GENERIC_MESSAGE = "An unexpected error has occurred. Please retry your request later."

# Name -> (HTTP status, `error` member). Faults, tokens and accounts refer to these names.
NAMED_ERRORS: dict[str, tuple[int, dict[str, Any]]] = {
    "rate_limited": (
        400,
        {"code": 80004, "error_subcode": 2446079, "message": "There have been too many calls to this ad-account."},
    ),
    "insights_rate_limited": (
        400,
        {"code": 80000, "error_subcode": 2446079, "message": "There have been too many calls from this ad-account."},
    ),
    "quota_exhausted": (400, {"code": 17, "error_subcode": 2446079, "message": "User request limit reached"}),
    "budget_change_limit": (
        400,
        {"code": 613, "error_subcode": 1487632, "message": "You can only change your ad set budget 4 times per hour."},
    ),
    "concurrent_edit_limit": (
        400,
        {"code": 613, "error_subcode": 4841018, "message": "Calls to this api have exceeded the rate limit."},
    ),
    "token_expired": (
        400,
        {"code": 190, "error_subcode": 463, "message": "Error validating access token: Session has expired."},
    ),
    "token_invalid": (400, {"code": 190, "message": "Invalid OAuth access token - Cannot parse access token"}),
    "user_checkpoint": (
        400,
        {"code": 190, "error_subcode": 459, "message": "You cannot access the app till you log in to Facebook."},
    ),
    "app_secret_invalid": (400, {"code": 100, "message": "Invalid appsecret_proof provided in the API argument"}),
    "permission_missing": (
        403,
        {"code": 200, "message": "(#200) Ad account owner has NOT grant ads_management or ads_read permission"},
    ),
    "not_found": (
        400,
        {"code": 100, "error_subcode": 33, "message": "Object does not exist or cannot be loaded with this token."},
    ),
    "policy_block": (
        400,
        {"code": 368, "message": "The action attempted has been deemed abusive or is otherwise disallowed"},
    ),
    "too_much_data": (
        500,
        {"code": 1, "message": "Please reduce the amount of data you're asking for, then retry your request"},
    ),
    "too_many_rows": (400, {"code": 100, "error_subcode": 1487534, "message": "Invalid parameter"}),
    "unknown_error": (500, {"code": 1, "error_subcode": 99, "message": "An unknown error occurred"}),
    "request_timeout": (400, {"code": 100, "error_subcode": 1504018, "message": "Your request timed out"}),
    "service_timeout": (400, {"code": 2, "error_subcode": 1504038, "message": "Your request timed out"}),
    "budget_too_low": (
        400,
        {
            "code": 100,
            "error_subcode": 1885272,
            "message": "Invalid parameter",
            "error_user_title": "Budget is too low",
            "error_user_msg": "Your budget is below the minimum for this ad account.",
        },
    ),
    "server_error": (500, {"code": 2, "is_transient": True, "message": GENERIC_MESSAGE}),
}


class RefusalError(Exception):
    """Ends a request with an error body."""

    def __init__(self, http_status: int, error: dict[str, Any]) -> None:
        super().__init__(error)
        self.http_status = http_status
        self.body = {"error": {"type": "OAuthException", "fbtrace_id": "AfakeTrace0001", **error}}


def build_named_error(name: str) -> RefusalError:
    return RefusalError(*NAMED_ERRORS[name])


def build_parameter_error(message: str, code: int = 100) -> RefusalError:
    return RefusalError(400, {"code": code, "message": f"(#{code}) {message}"})


def build_validation_error(subcode: int, title: str, user_message: str) -> RefusalError:
    details = {"error_subcode": subcode, "error_user_title": title, "error_user_msg": user_message}
    return RefusalError(400, {"code": 100, "message": "Invalid parameter", "is_transient": False, **details})


def reject_unknown_parameters(parameters: Mapping[str, str], implemented_names: Collection[str]) -> None:
    """Ignoring a parameter would let a test pass although Meta answers differently."""
    if unknown_names := parameters.keys() - implemented_names:
        raise build_parameter_error(f"FakeGraphApi does not implement parameters={sorted(unknown_names)}")
