from countersign.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code, code = 401, "invalid_credentials"


class PasswordIncorrectError(ApiError):
    """A signed-in user mistyped their current password. It is not a 401, which would end the session."""

    status_code, code = 422, "password_incorrect"


class PasswordTooCommonError(ApiError):
    status_code, code = 422, "password_too_common"


class EmailNotVerifiedError(ApiError):
    """The password belongs to a pending sign-up. The details let the client continue with its code."""

    status_code, code = 403, "email_not_verified"


class EmailAlreadyUsedError(ApiError):
    status_code, code = 409, "email_already_used"


class CodeIncorrectError(ApiError):
    status_code, code = 422, "code_incorrect"


class CodeExpiredError(ApiError):
    status_code, code = 409, "code_expired"


class CodeAttemptsExceededError(ApiError):
    status_code, code = 409, "code_attempts_exceeded"


class CodeRequestNotFoundError(ApiError):
    """The operation that requested the code is unknown, complete or too old, and must be started again."""

    status_code, code = 404, "code_request_not_found"


class ResendTooSoonError(ApiError):
    status_code, code = 429, "resend_too_soon"
