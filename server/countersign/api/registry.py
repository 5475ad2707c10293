"""Registration of the API's blueprints and its OpenAPI description."""

from flask import Flask
from flask_smorest import Api, Blueprint

from countersign.api import (
    accounts,
    assistant,
    auth,
    batches,
    campaigns,
    emergency_stop,
    findings,
    health,
    images,
    impact,
    invitations,
    me,
    metrics,
    notifications,
    organizations,
    oversight,
    password_reset,
    plans,
    proposals,
)
from countersign.api.authentication import init_authentication
from countersign.api.bodies import OrjsonProvider, refuse_oversized_chunked_body
from countersign.api.error_handlers import register_error_handlers
from countersign.api.schemas.base import ErrorSchema

BLUEPRINTS: list[Blueprint] = [
    accounts.blueprint,
    campaigns.blueprint,
    assistant.blueprint,
    auth.blueprint,
    batches.blueprint,
    emergency_stop.blueprint,
    findings.blueprint,
    health.blueprint,
    images.blueprint,
    impact.blueprint,
    invitations.blueprint,
    me.blueprint,
    metrics.blueprint,
    notifications.blueprint,
    organizations.blueprint,
    oversight.blueprint,
    password_reset.blueprint,
    plans.blueprint,
    proposals.blueprint,
]


class CountersignApi(Api):
    ERROR_SCHEMA = ErrorSchema


def init_api(app: Flask) -> None:
    app.json = OrjsonProvider(app)
    app.before_request(refuse_oversized_chunked_body)
    api = CountersignApi(
        app,
        spec_kwargs={
            "title": "Countersign API",
            "version": "1",
            "openapi_version": "3.1.0",
            "security": [{"bearer": []}],
        },
    )
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    init_authentication(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.extensions["api"] = api
