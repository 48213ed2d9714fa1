from datetime import datetime
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.invites import queries, schemas, service
from cueline.invites.models import Invite
from cueline.rules.game_types import GameType

blueprint = Blueprint("invites", __name__, url_prefix="/invites")


@blueprint.get("")
@blueprint.response(200, build_page_schema(schemas.InviteSchema))
def list_open_invites() -> Page[Invite]:
    """List the caller's open invites, received before sent."""
    return Page(queries.list_open_invites(get_current_user()))


@blueprint.post("")
@blueprint.body(schemas.InviteRequestSchema)
@blueprint.response(201, schemas.InviteDetailSchema)
def create_invite(
    to_id: UUID,
    game_type: GameType,
    proposed_at: datetime,
    club_id: UUID | None,
    league_season_id: UUID | None,
) -> Invite:
    """Invite a player; with `leagueSeasonId`, challenge them in that season."""
    proposal = service.Proposal(proposed_at, club_id)
    with open_transaction() as transaction:
        return service.create_invite(
            transaction, get_current_user(), to_id, game_type, proposal, league_season_id
        )


@blueprint.get("/<uuid:invite_id>")
@blueprint.response(200, schemas.InviteDetailSchema)
def get_invite(invite_id: UUID) -> Invite:
    """Return an invite that the caller sent or received."""
    return queries.get_own_invite(get_current_user(), invite_id)


@blueprint.post("/<uuid:invite_id>/accept")
@blueprint.response(200, schemas.InviteDetailSchema)
def accept_invite(invite_id: UUID) -> Invite:
    """Accept a received invite, which schedules the match."""
    with open_transaction() as transaction:
        return service.accept_invite(transaction, get_current_user(), invite_id)


@blueprint.post("/<uuid:invite_id>/decline")
@blueprint.response(200, schemas.InviteDetailSchema)
def decline_invite(invite_id: UUID) -> Invite:
    """Decline a received invite."""
    with open_transaction() as transaction:
        return service.decline_invite(transaction, get_current_user(), invite_id)


@blueprint.post("/<uuid:invite_id>/counter")
@blueprint.body(schemas.ProposalRequestSchema)
@blueprint.response(201, schemas.InviteDetailSchema)
def counter_invite(invite_id: UUID, proposed_at: datetime, club_id: UUID | None) -> Invite:
    """Answer a received invite with another time or club. Returns the counter-offer."""
    proposal = service.Proposal(proposed_at, club_id)
    with open_transaction() as transaction:
        return service.counter_invite(transaction, get_current_user(), invite_id, proposal)


@blueprint.post("/<uuid:invite_id>/cancel")
@blueprint.response(200, schemas.InviteDetailSchema)
def cancel_invite(invite_id: UUID) -> Invite:
    """Cancel a sent invite."""
    with open_transaction() as transaction:
        return service.cancel_invite(transaction, get_current_user(), invite_id)
