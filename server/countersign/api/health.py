from marshmallow import fields

from countersign.api.authentication import create_blueprint
from countersign.api.schemas.base import ResponseSchema
from countersign.core.runtime import build_console_url
from countersign.operations.queue_heartbeats import list_unconsumed_queues
from countersign.operations.readiness import require_migrated_database

blueprint = create_blueprint("health", is_public=True)


class HealthSchema(ResponseSchema):
    status = fields.String()


class ReadinessSchema(HealthSchema):
    unconsumed_queues = fields.List(fields.String())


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
@blueprint.response(200, ReadinessSchema)
def get_readiness() -> dict[str, object]:
    """Report that PostgreSQL answers and is migrated, or answer 503. Uses no Redis.

    While no worker consumes a queue, status is "degraded". The answer stays 200, because a load balancer would
    otherwise withdraw every web process, and the emergency stop with them.
    """
    require_migrated_database()
    unconsumed_queues = list_unconsumed_queues()
    return {"status": "degraded" if unconsumed_queues else "ok", "unconsumed_queues": unconsumed_queues}


@blueprint.get("/server-info")
@blueprint.doc(security=[])
@blueprint.response(200, ServerInfoSchema)
def get_server_info() -> dict[str, str]:
    """Get the address of this server's web console."""
    return {"console_url": build_console_url()}
