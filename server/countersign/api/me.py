"""The signed-in user's profile, password, device sessions and deletion."""

from uuid import UUID

from countersign.account_deletion import commit_user_deletion
from countersign.api.authentication import create_blueprint, get_request_session, get_request_user
from countersign.api.schemas.auth import DeviceConfirmationRequestSchema, PendingCodeSchema
from countersign.api.schemas.base import PageQuerySchema
from countersign.api.schemas.passwords import AccountDeletionRequestSchema, PasswordChangeRequestSchema
from countersign.api.schemas.users import (
    AccountDeletionCheckSchema,
    DevicePageSchema,
    SignOutResultSchema,
    UserSchema,
    UserUpdateSchema,
)
from countersign.api.sign_in_limits import limit_confirmation_checks, limit_confirmation_mails, limit_password_checks
from countersign.auth.devices import commit_device_sign_out, commit_other_sign_outs, list_device_sessions
from countersign.auth.models import DeviceSession, EmailCode, User
from countersign.auth.password_changes import change_password
from countersign.auth.session_confirmation import commit_confirmation_start, confirm_session_by_code
from countersign.core.pagination import Page
from countersign.organizations.members import commit_profile_update
from countersign.organizations.ownership import list_solely_owned_organizations

blueprint = create_blueprint("me")


@blueprint.get("/me")
@blueprint.response(200, UserSchema)
def get_me() -> User:
    """Get the signed-in user."""
    return get_request_user()


@blueprint.patch("/me")
@blueprint.arguments(UserUpdateSchema, as_kwargs=True)
@blueprint.response(200, UserSchema)
def patch_me(name: str | None = None, locale: str | None = None) -> User:
    """Change the display name or the language."""
    return commit_profile_update(get_request_user(), name, locale)


@blueprint.post("/me/password")
@blueprint.arguments(PasswordChangeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def post_password(current_password: str, new_password: str) -> None:
    """Change the password and sign out every other device."""
    with limit_password_checks(get_request_session()):
        change_password(get_request_session(), current_password, new_password)


@blueprint.get("/me/deletion")
@blueprint.response(200, AccountDeletionCheckSchema)
def get_deletion_check() -> dict[str, object]:
    """List the organizations that must be transferred or deleted before the account can be."""
    return {"solely_owned_organizations": list_solely_owned_organizations(get_request_user().id)}


@blueprint.post("/me/deletion")
@blueprint.arguments(AccountDeletionRequestSchema, as_kwargs=True)
@blueprint.response(204)
def post_deletion(password: str) -> None:
    """Delete the account. A sole owner gets 409 last_owner, with the organizations in the details."""
    with limit_password_checks(get_request_session()):
        commit_user_deletion(get_request_user(), password)


@blueprint.get("/me/devices")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DevicePageSchema)
def get_devices(cursor: str | None, limit: int) -> Page[DeviceSession]:
    """List the signed-in devices, the current one first."""
    return list_device_sessions(get_request_session(), cursor, limit)


@blueprint.post("/me/devices/sign-out-others")
@blueprint.response(200, SignOutResultSchema)
def post_sign_out_others() -> dict[str, int]:
    """Sign out every device except the current one."""
    return {"signed_out_count": commit_other_sign_outs(get_request_session())}


@blueprint.delete("/me/devices/<uuid:device_id>")
@blueprint.response(204)
def delete_device(device_id: UUID) -> None:
    """Sign out one device."""
    commit_device_sign_out(get_request_user().id, device_id)


@blueprint.post("/me/device-confirmation")
@blueprint.response(200, PendingCodeSchema)
def post_device_confirmation() -> EmailCode:
    """Mail a code for the current device, which replaces its previous one."""
    with limit_confirmation_mails(get_request_session()):
        return commit_confirmation_start(get_request_session())


@blueprint.post("/me/device-confirmation/confirm")
@blueprint.arguments(DeviceConfirmationRequestSchema, as_kwargs=True)
@blueprint.response(204)
def post_device_confirmation_code(code: str) -> None:
    """Confirm the current device. Its actions then no longer give 403 device_confirmation_required."""
    with limit_confirmation_checks(get_request_session()):
        confirm_session_by_code(get_request_session(), code)


@blueprint.post("/auth/logout")
@blueprint.response(204)
def post_logout() -> None:
    """Sign out the current device, with its access token or its sign-out token."""
    commit_device_sign_out(get_request_user().id, get_request_session().id)
