from countersign.api.blueprint import create_blueprint
from countersign.api.schemas.health import HealthSchema

blueprint = create_blueprint("health", is_public=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the web process answers. Uses neither PostgreSQL nor Redis."""
    return {"status": "ok"}
