from marshmallow import fields

from countersign.api.authentication import create_blueprint
from countersign.api.schemas.base import ResponseSchema
from countersign.core.runtime import build_console_url
from countersign.operations.readiness import require_migrated_database

blueprint = create_blueprint("health", is_public=True)


class HealthSchema(ResponseSchema):
    status = fields.String()


class ServerInfoSchema(ResponseSchema):
    console_url = fields.String()


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the web process answers. Uses neither PostgreSQL nor Redis."""
    return {"status": "ok"}


@blueprint.get("/health/ready")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Report that PostgreSQL answers and is migrated, or answer 503. Requests succeed without Redis."""
    require_migrated_database()
    return {"status": "ok"}


@blueprint.get("/server-info")
@blueprint.doc(security=[])
@blueprint.response(200, ServerInfoSchema)
def get_server_info() -> dict[str, str]:
    """Get the address of this server's web console."""
    return {"console_url": build_console_url()}
