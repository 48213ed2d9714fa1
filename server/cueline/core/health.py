from marshmallow import fields

from cueline.core.access import allow_anonymous
from cueline.core.blueprint import Blueprint
from cueline.core.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
@allow_anonymous
def get_health() -> dict[str, str]:
    """Answer whenever the process can serve requests."""
    return {"status": "ok"}
