import logging

from flask import current_app
from marshmallow import fields
from redis import RedisError
from sqlalchemy import func, select

from cueline.core.access import allow_anonymous
from cueline.core.blueprint import Blueprint
from cueline.core.database import db
from cueline.core.database_locale import DatabaseLocaleError, check_database_locale
from cueline.core.errors import SERVICE_UNAVAILABLE, RefusalError
from cueline.core.message_queue import create_redis_client
from cueline.core.schemas import ResponseSchema

logger = logging.getLogger(__name__)

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
@allow_anonymous
def get_health() -> dict[str, str]:
    """Answer whenever the process can serve requests."""
    return {"status": "ok"}


@blueprint.get("/health/ready")
@blueprint.response(200, HealthSchema)
@allow_anonymous
def get_readiness() -> dict[str, str]:
    """Answer 503 without a usable database, and `degraded` without Redis, as results still work."""
    try:
        check_database_locale(db.session.connection())
    except DatabaseLocaleError as error:
        logger.error("%s", error)
        raise RefusalError(SERVICE_UNAVAILABLE) from error
    if db.session.scalar(select(func.to_regclass("alembic_version"))) is None:
        logger.error("The database has no tables; run `flask db upgrade`")
        raise RefusalError(SERVICE_UNAVAILABLE)
    return {"status": "ok" if is_redis_reachable() else "degraded"}


def is_redis_reachable() -> bool:
    try:
        with create_redis_client(current_app.config["REDIS_URL"]) as redis:
            return bool(redis.ping())
    except RedisError:
        return False
