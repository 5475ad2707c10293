"""Reasons for which a business manager's credentials are refused."""

from countersign.core.errors import ApiError


class ConnectionRefusalError(ApiError):
    """Meta refused the check for a reason that has no code of its own. details has Meta's message."""

    status_code, code = 422, "connection_refused"


class AppCredentialsInvalidError(ConnectionRefusalError):
    code = "app_credentials_invalid"


class TokenInvalidError(ConnectionRefusalError):
    code = "token_invalid"


class TokenExpiredError(ConnectionRefusalError):
    code = "token_expired"


class TokenAppMismatchError(ConnectionRefusalError):
    code = "token_app_mismatch"


class TokenScopesMissingError(ConnectionRefusalError):
    code = "token_scopes_missing"


class BusinessInaccessibleError(ConnectionRefusalError):
    code = "business_inaccessible"


class ConnectionCheckUnavailableError(ConnectionRefusalError):
    status_code, code = 503, "connection_check_unavailable"
