from typing import Any

from cueline.accounts.authentication import get_current_user
from cueline.clubs.models import Club
from cueline.clubs.schemas import ClubDetailsSchema, ClubSchema
from cueline.clubs.service import ClubDetails, create_club
from cueline.core.blueprint import Blueprint
from cueline.core.transaction import open_transaction

blueprint = Blueprint("dev_clubs", __name__)


@blueprint.post("/clubs")
@blueprint.body(ClubDetailsSchema)
@blueprint.response(201, ClubSchema)
def create_approved_club(**data: Any) -> Club:
    """Create a club in the caller's city without a moderator's approval."""
    with open_transaction():
        return create_club(get_current_user().city, ClubDetails.from_fields(data))
