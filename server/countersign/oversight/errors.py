from countersign.core.errors import ApiError


class RevertMismatchError(ApiError):
    """The request does not change the same value of the same object as its original."""

    status_code, code = 422, "revert_mismatch"
