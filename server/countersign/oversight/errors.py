from countersign.core.errors import ApiError


class RevertMismatchError(ApiError):
    """The request does not move the same value of the same object back towards its value before the original."""

    status_code, code = 422, "revert_mismatch"
