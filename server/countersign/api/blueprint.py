"""Blueprint factory. Routes require an access token unless their blueprint is created as public."""

from flask_jwt_extended import verify_jwt_in_request
from flask_smorest import Blueprint

from countersign.api.request_bodies import OrjsonParser


def create_blueprint(name: str, *, is_public: bool = False) -> Blueprint:
    blueprint = Blueprint(name, __name__)
    blueprint.ARGUMENTS_PARSER = OrjsonParser()
    if not is_public:
        blueprint.before_request(require_access_token)
    return blueprint


def require_access_token() -> None:
    verify_jwt_in_request()
