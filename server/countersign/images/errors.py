from countersign.core.errors import ApiError


class ImageTooLargeError(ApiError):
    status_code, code = 413, "image_too_large"


class ImageTooManyPixelsError(ApiError):
    status_code, code = 422, "image_too_many_pixels"


class ImageUnreadableError(ApiError):
    """The file is not in an accepted format, or it is truncated or corrupt."""

    status_code, code = 422, "image_unreadable"
