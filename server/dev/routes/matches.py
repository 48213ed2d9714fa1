from datetime import timedelta
from typing import Any
from uuid import UUID

from marshmallow import fields, validate

from cueline.core.access import allow_anonymous
from cueline.core.blueprint import Blueprint
from cueline.core.database import db
from cueline.core.schemas import RequestSchema
from cueline.core.transaction import open_transaction
from cueline.results import tasks
from cueline.results.locks import lock_match

blueprint = Blueprint("dev_matches", __name__)


class BackdateRequestSchema(RequestSchema):
    hours = fields.Float(required=True, validate=validate.Range(0, 100_000))


@blueprint.post("/matches/<uuid:match_id>/backdate")
@blueprint.body(BackdateRequestSchema)
@allow_anonymous
def backdate_match(match_id: UUID, hours: float) -> dict[str, Any]:
    """Age the match and its players' accounts by `hours`, then run the periodic result jobs."""
    age = timedelta(hours=hours)
    with open_transaction():
        match = lock_match(match_id)
        match.played_at -= age
        if match.scheduled_at is not None:
            match.scheduled_at -= age
        if match.reported_at is not None:
            match.reported_at -= age
        for player in match.players:
            player.created_at -= age
    tasks.remind_unopened_results()
    tasks.auto_confirm_matches()
    tasks.expire_scheduled_matches()
    # The tasks ran in a database session of their own.
    db.session.refresh(match)
    return {"id": match.id, "status": match.status}
