"""League routes of players. `console_routes` has those of organizers."""

from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.accounts.status_lock import lock_active_status
from cueline.core.blueprint import Blueprint
from cueline.core.database import get_row
from cueline.core.pagination import Page, PageQuerySchema, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.league_management import service
from cueline.leagues import details, entries, listing, schemas
from cueline.leagues.changes import LEAGUE_TAG
from cueline.leagues.locks import lock_active_group
from cueline.leagues.models import League, Season
from cueline.matches.records import MatchRecord
from cueline.matches.schemas import MatchSchema
from cueline.rules.game_types import GameType

blueprint = Blueprint(LEAGUE_TAG, __name__)


@blueprint.get("/leagues")
@blueprint.query(schemas.LeagueListQuerySchema)
@blueprint.response(200, build_page_schema(schemas.LeagueSummarySchema))
def list_leagues(
    game_type: GameType | None, cursor: str | None, limit: int
) -> Page[listing.GroupSummary]:
    """List the caller's leagues, then the others of their city."""
    return listing.fetch_city_groups(get_current_user(), game_type, cursor, limit)


@blueprint.get("/leagues/mine")
@blueprint.response(200, build_page_schema(schemas.OwnLeagueSeasonSchema))
def list_own_league_seasons() -> Page[listing.OwnSeason]:
    """List the caller's running seasons with their fellow entrants, in one page."""
    return Page(listing.list_own_seasons(get_current_user()))


@blueprint.get("/leagues/<uuid:league_id>")
@blueprint.query(schemas.LeagueQuerySchema)
@blueprint.response(200, schemas.LeagueSchema)
def get_league(league_id: UUID, season_number: int | None) -> details.LeagueDetail:
    """Return a division with the table of `seasonNumber`, by default its current season."""
    return details.build_league_detail(
        details.load_league(league_id), get_current_user(), season_number
    )


@blueprint.get("/leagues/<uuid:league_id>/past-seasons")
@blueprint.query(PageQuerySchema)
@blueprint.response(200, build_page_schema(schemas.PastSeasonSchema))
def list_past_seasons(league_id: UUID, cursor: str | None, limit: int) -> Page[details.PastSeason]:
    """List a division's closed seasons, newest first."""
    return details.fetch_past_seasons(get_row(League, league_id), get_current_user(), cursor, limit)


@blueprint.get("/seasons/<uuid:season_id>/matches")
@blueprint.query(PageQuerySchema)
@blueprint.response(200, build_page_schema(MatchSchema))
def list_season_matches(season_id: UUID, cursor: str | None, limit: int) -> Page[MatchRecord]:
    """List a season's confirmed results and the caller's undecided matches, newest first."""
    return details.fetch_season_matches(
        get_row(Season, season_id), get_current_user(), cursor, limit
    )


@blueprint.post("/leagues/<uuid:league_id>/join")
@blueprint.response(200, schemas.SeasonSchema)
def join_league(league_id: UUID) -> Season:
    """Enter the bottom division, or restore the entry that the caller left. Returns its season."""
    user = get_current_user()
    with open_transaction() as transaction:
        lock_active_status(user)
        group = lock_active_group(get_row(League, league_id).group_id)
        return entries.join_group(transaction, group, user).season


@blueprint.post("/leagues/<uuid:league_id>/leave")
@blueprint.response(204)
def leave_league(league_id: UUID) -> None:
    """Leave the league and cancel the caller's unplayed challenges in it."""
    with open_transaction() as transaction:
        group = lock_active_group(get_row(League, league_id).group_id)
        service.leave_league(transaction, group, get_current_user())
