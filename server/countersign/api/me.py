"""The signed-in user's profile and device sessions."""

from uuid import UUID

from countersign.api.authentication import get_request_session, get_request_user
from countersign.api.blueprint import create_blueprint
from countersign.api.schemas.base import PageQuerySchema
from countersign.api.schemas.users import DevicePageSchema, SignOutResultSchema, UserSchema, UserUpdateSchema
from countersign.auth.devices import list_device_sessions, sign_out_device, sign_out_other_devices
from countersign.auth.models import DeviceSession, User
from countersign.auth.users import update_profile
from countersign.core.pagination import Page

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
    return update_profile(get_request_user(), name, locale)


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
    return {"signed_out_count": sign_out_other_devices(get_request_session())}


@blueprint.delete("/me/devices/<uuid:device_id>")
@blueprint.response(204)
def delete_device(device_id: UUID) -> None:
    """Sign out one device."""
    sign_out_device(get_request_user().id, device_id)


@blueprint.post("/auth/logout")
@blueprint.response(204)
def post_logout() -> None:
    """Sign out the current device."""
    sign_out_device(get_request_user().id, get_request_session().id)
