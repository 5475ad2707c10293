from countersign.core.errors import ApiError


class LastOwnerError(ApiError):
    """The change would leave organizations without an owner. details lists their ids and names."""

    status_code, code = 409, "last_owner"


class InvitationExpiredError(ApiError):
    status_code, code = 409, "invitation_expired"
