from flask import Response, jsonify
from marshmallow import fields

from cueline.accounts.authentication import get_current_user
from cueline.accounts.models import User
from cueline.core.access import allow_suspended
from cueline.core.blueprint import Blueprint
from cueline.core.rate_limits import limiter
from cueline.core.schemas import ResponseSchema
from cueline.core.transaction import open_transaction
from cueline.privacy import deletion
from cueline.privacy.export import export_user_data

blueprint = Blueprint("privacy", __name__, url_prefix="/me")


class DeletionSchema(ResponseSchema):
    purge_at = fields.DateTime()


@blueprint.get("/export")
@limiter.limit("10 per hour")
@blueprint.response(200, {"type": "object"})
def export_account_data() -> Response:
    """Return everything that is stored about the caller."""
    response = jsonify(export_user_data(get_current_user()))
    response.cache_control.no_store = True
    return response


@blueprint.post("/deletion")
@blueprint.response(200, DeletionSchema)
@allow_suspended
def request_deletion() -> User:
    """Hide the caller's account, revoke its sessions and schedule the purge of its data."""
    user = get_current_user()
    with open_transaction() as transaction:
        deletion.request_deletion(transaction, user)
    return user
