from typing import Any
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.accounts.cities import resolve_city
from cueline.accounts.schemas import parse_city_choice
from cueline.clubs import queries, schemas, service
from cueline.clubs.models import Club
from cueline.core.access import allow_suspended
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, build_page_schema
from cueline.core.realtime import publish_moderation_change
from cueline.core.transaction import open_transaction

blueprint = Blueprint("clubs", __name__, url_prefix="/clubs")


@blueprint.get("")
@blueprint.query(schemas.ClubQuerySchema)
@blueprint.response(200, build_page_schema(schemas.ClubSchema))
def list_clubs(query: str, cursor: str | None, limit: int) -> Page[Club]:
    """List the clubs of the caller's city. `query` searches club and city names everywhere."""
    return queries.fetch_clubs(get_current_user(), query, cursor, limit)


@blueprint.post("/nearby")
@blueprint.body(schemas.NearbyClubsRequestSchema)
@blueprint.response(200, build_page_schema(schemas.ClubSchema))
@allow_suspended
def list_nearby_clubs(lat: float, lng: float, cursor: str | None, limit: int) -> Page[Club]:
    """List clubs by distance. This read is a POST to keep the position out of access logs."""
    return queries.fetch_nearby_clubs(get_current_user(), lat, lng, cursor, limit)


@blueprint.get("/<uuid:club_id>")
@blueprint.response(200, schemas.ClubSchema)
def get_club(club_id: UUID) -> Club:
    """Return one club."""
    return service.get_visible_club(get_current_user(), club_id)


@blueprint.post("")
@blueprint.body(schemas.ClubRequestSchema)
@blueprint.response(201, schemas.ClubSchema)
def suggest_club(**data: Any) -> Club:
    """Suggest a club, which other players see once a moderator approves it."""
    user = get_current_user()
    with open_transaction() as transaction:
        publish_moderation_change(transaction)
        city = resolve_city(parse_city_choice(data) or user.city_id)
        return service.suggest_club(user, city, service.ClubDetails.from_fields(data))
