from typing import Any
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.accounts.blocks import is_pair_blocked
from cueline.accounts.users import get_visible_user
from cueline.core.blueprint import Blueprint
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.event_ids import find_stored_event
from cueline.core.pagination import Page, PageQuerySchema, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.tournaments import listing, placings, queries, schemas, service
from cueline.tournaments.access import lock_own_tournament
from cueline.tournaments.models import Tournament, TournamentEntry
from cueline.tournaments.queries import PlayableMatch, TournamentDetail, load_tournament_detail

blueprint = Blueprint("tournaments", __name__)

TournamentPageSchema = build_page_schema(schemas.TournamentListItemSchema)


@blueprint.get("/tournaments")
@blueprint.query(schemas.TournamentQuerySchema)
@blueprint.response(200, TournamentPageSchema)
def list_tournaments(**filters: Any) -> Page[Tournament]:
    """List the tournaments of the caller's city and region."""
    return listing.fetch_local_tournaments(get_current_user(), **filters)


@blueprint.get("/tournaments/organized")
@blueprint.query(PageQuerySchema)
@blueprint.response(200, TournamentPageSchema)
def list_organized_tournaments(cursor: str | None, limit: int) -> Page[Tournament]:
    """List the tournaments that the caller organizes, unfinished ones first."""
    return listing.fetch_organized_tournaments(get_current_user(), cursor, limit)


@blueprint.get("/clubs/<uuid:club_id>/tournaments")
@blueprint.query(PageQuerySchema)
@blueprint.response(200, TournamentPageSchema)
def list_club_tournaments(club_id: UUID, cursor: str | None, limit: int) -> Page[Tournament]:
    """List the upcoming and live tournaments at a club."""
    return listing.fetch_club_tournaments(get_current_user(), club_id, cursor, limit)


@blueprint.get("/players/<uuid:player_id>/tournaments")
@blueprint.query(PageQuerySchema)
@blueprint.response(200, build_page_schema(schemas.PastTournamentSchema))
def list_past_tournaments(player_id: UUID, cursor: str | None, limit: int) -> Page[TournamentEntry]:
    """List a player's finished tournaments with places and prizes."""
    player = get_visible_user(player_id)
    if is_pair_blocked(get_current_user().id, player.id):
        raise RefusalError(NOT_FOUND)
    return listing.fetch_past_entries(player.id, cursor, limit)


@blueprint.get("/tournament-matches/playable")
@blueprint.response(200, build_page_schema(schemas.PlayableMatchSchema))
def list_playable_matches() -> Page[PlayableMatch]:
    """List the caller's tournament matches that have an opponent and no result."""
    return Page(queries.list_playable_matches(get_current_user()))


@blueprint.post("/tournaments")
@blueprint.body(schemas.TournamentCreationSchema)
@blueprint.response(201, schemas.TournamentSchema)
def create_tournament(**settings: Any) -> TournamentDetail:
    """Create a tournament that the caller organizes. Resending `id` returns the stored one."""
    user = get_current_user()
    with open_transaction() as transaction:
        stored_tournament = find_stored_event(Tournament, settings.get("id"), user.id)
        tournament = stored_tournament or service.create_tournament(transaction, user, **settings)
    return load_tournament_detail(tournament, user)


@blueprint.get("/tournaments/<uuid:tournament_id>")
@blueprint.response(200, schemas.TournamentSchema)
def get_tournament(tournament_id: UUID) -> TournamentDetail:
    """Return a tournament with its prizes and podium, and the caller's entry and next match."""
    return load_tournament_detail(queries.load_tournament(tournament_id), get_current_user())


@blueprint.put("/tournaments/<uuid:tournament_id>")
@blueprint.body(schemas.TournamentRequestSchema)
@blueprint.response(200, schemas.TournamentSchema)
def update_tournament(tournament_id: UUID, **settings: Any) -> TournamentDetail:
    """Edit a tournament. Format, game type and entrant limit lock at the start."""
    user = get_current_user()
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, user)
        service.update_tournament(transaction, tournament, **settings)
    return load_tournament_detail(tournament, user)


@blueprint.put("/tournaments/<uuid:tournament_id>/prizes")
@blueprint.body(schemas.PrizesRequestSchema)
@blueprint.response(200, schemas.TournamentSchema)
def replace_prizes(tournament_id: UUID, prizes: list[dict[str, Any]]) -> TournamentDetail:
    """Replace the prize list, before or after the finish."""
    user = get_current_user()
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, user)
        placings.replace_prizes(transaction, tournament, prizes)
    return load_tournament_detail(tournament, user)


@blueprint.post("/tournaments/<uuid:tournament_id>/start")
@blueprint.body(schemas.StartRequestSchema)
@blueprint.response(200, schemas.TournamentSchema)
def start_tournament(tournament_id: UUID, bracket_version: int | None = None) -> TournamentDetail:
    """Publish the bracket and close registration."""
    user = get_current_user()
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, user)
        service.start_tournament(transaction, tournament, bracket_version)
    return load_tournament_detail(tournament, user)


@blueprint.post("/tournaments/<uuid:tournament_id>/finish")
@blueprint.response(200, schemas.TournamentSchema)
def finish_tournament(tournament_id: UUID) -> TournamentDetail:
    """Set final places and prize winners, once every match is decided."""
    user = get_current_user()
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, user)
        service.finish_tournament(transaction, tournament)
    return load_tournament_detail(tournament, user)


@blueprint.post("/tournaments/<uuid:tournament_id>/cancel")
@blueprint.response(200, schemas.TournamentSchema)
def cancel_tournament(tournament_id: UUID) -> TournamentDetail:
    """Cancel a tournament that has not finished."""
    user = get_current_user()
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, user)
        service.cancel_tournament(transaction, tournament)
    return load_tournament_detail(tournament, user)
