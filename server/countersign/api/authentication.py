"""The access token check of every route, and the identity of the current request."""

from typing import Any
from uuid import UUID

from flask import Flask, Response, request
from flask_jwt_extended import JWTManager, get_current_user, verify_jwt_in_request
from flask_smorest import Blueprint

from countersign.api.bodies import OrjsonParser
from countersign.api.error_handlers import create_error_response
from countersign.auth.models import DeviceSession, User
from countersign.auth.sessions import commit_session_use, find_active_session, is_session_user_deleted
from countersign.organizations.access import get_membership
from countersign.organizations.models import Membership

# A closed app polls these, so they do not count as use of the session.
BACKGROUND_ENDPOINTS = {"notifications.get_pushable_notifications"}
# It also accepts a sign-out token.
SIGN_OUT_ENDPOINT = "me.post_logout"


def create_blueprint(name: str, *, is_public: bool = False) -> Blueprint:
    """Its routes require an access token unless is_public is set."""
    blueprint = Blueprint(name, __name__)
    blueprint.ARGUMENTS_PARSER = OrjsonParser()
    if not is_public:
        blueprint.before_request(require_access_token)
    return blueprint


def require_access_token() -> None:
    verify_jwt_in_request(verify_type=request.endpoint != SIGN_OUT_ENDPOINT)


def init_authentication(app: Flask) -> None:
    jwt = JWTManager(app)
    jwt.user_lookup_loader(load_device_session)
    jwt.user_lookup_error_loader(refuse_ended_session)
    jwt.unauthorized_loader(refuse_token)
    jwt.invalid_token_loader(refuse_token)


def load_device_session(_header: dict[str, Any], claims: dict[str, Any]) -> DeviceSession | None:
    load_session = find_active_session if request.endpoint in BACKGROUND_ENDPOINTS else commit_session_use
    return load_session(UUID(claims["sub"]))


def refuse_token(_reason: str) -> Response:
    return create_error_response(401, "unauthorized", "The access token is missing or invalid")


def refuse_ended_session(_header: dict[str, Any], claims: dict[str, Any]) -> Response:
    """The details tell an app that lost the answer to its account deletion that the deletion took place."""
    is_user_deleted = is_session_user_deleted(UUID(claims["sub"]))
    message = "The session has expired or was revoked"
    return create_error_response(401, "unauthorized", message, is_user_deleted=is_user_deleted)


def get_request_session() -> DeviceSession:
    device_session: DeviceSession = get_current_user()
    return device_session


def get_request_user() -> User:
    return get_request_session().user


def get_request_membership(org_id: UUID) -> Membership:
    return get_membership(get_request_user().id, org_id)
