"""Routes of a league's organizer. A `league_id` may be that of any division of the group."""

from typing import Any
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.accounts.models import User
from cueline.accounts.status_lock import lock_user_status
from cueline.accounts.users import get_visible_user
from cueline.core.blueprint import Blueprint
from cueline.core.database import get_row
from cueline.core.event_ids import find_stored_event
from cueline.core.pagination import Page, PageQuerySchema, build_page_schema
from cueline.core.transaction import open_transaction
from cueline.league_management import results, schemas, service
from cueline.league_management.console import Console, build_console
from cueline.leagues import groups, listing, seasons
from cueline.leagues.changes import CONSOLE_TAG
from cueline.leagues.details import LeagueDetail, build_league_detail, load_league
from cueline.leagues.locks import check_organizer, lock_organized_group, lock_organized_season
from cueline.leagues.models import LeagueGroup, Season
from cueline.leagues.schemas import LeagueSchema, LeagueSummarySchema, SeasonSchema
from cueline.leagues.seasons import SeasonSettings
from cueline.matches.models import Match
from cueline.matches.schemas import MatchSchema

blueprint = Blueprint(CONSOLE_TAG, __name__)


@blueprint.get("/leagues/organized")
@blueprint.query(PageQuerySchema)
@blueprint.response(200, build_page_schema(LeagueSummarySchema))
def list_organized_leagues(cursor: str | None, limit: int) -> Page[listing.GroupSummary]:
    """List the leagues that the caller organizes."""
    return listing.fetch_organized_groups(get_current_user(), cursor, limit)


@blueprint.post("/leagues")
@blueprint.body(schemas.LeagueCreationSchema)
@blueprint.response(201, LeagueSchema)
def create_league(group_id: UUID | None = None, **league_fields: Any) -> LeagueDetail:
    """Create a league in the caller's city and return its top division.

    `id` becomes the id of the group. Resending it returns the stored league.
    """
    organizer = get_current_user()
    with open_transaction() as transaction:
        stored_group = find_stored_event(LeagueGroup, group_id, organizer.id)
        group = stored_group or groups.create_group(
            transaction, organizer, group_id=group_id, **league_fields
        )
        return build_league_detail(group.leagues[0], organizer)


@blueprint.get("/leagues/<uuid:league_id>/console")
@blueprint.response(200, schemas.LeagueConsoleSchema)
def get_league_console(league_id: UUID) -> Console:
    """Return every unclosed season with its table, projected movement and unresolved results."""
    group = load_league(league_id).group
    check_organizer(group, get_current_user())
    return build_console(group)


@blueprint.put("/leagues/<uuid:league_id>")
@blueprint.body(schemas.LeagueUpdateSchema)
@blueprint.response(204)
def update_league(league_id: UUID, **league_fields: Any) -> None:
    """Rename the league, and add or remove divisions at the bottom.

    `gameType` can change only until a season has started.
    """
    with open_transaction() as transaction:
        group = lock_organized_group(league_id, get_current_user())
        groups.update_group(transaction, group, **league_fields)


@blueprint.post("/leagues/<uuid:league_id>/cancel")
@blueprint.response(204)
def cancel_league(league_id: UUID) -> None:
    """End the league. Its tables are frozen, and no further season follows."""
    with open_transaction() as transaction:
        service.cancel_league(transaction, lock_organized_group(league_id, get_current_user()).id)


@blueprint.put("/leagues/<uuid:league_id>/entrants/<uuid:player_id>")
@blueprint.body(schemas.EntrantAssignmentSchema)
@blueprint.response(204)
def assign_league_entrant(league_id: UUID, player_id: UUID, division: int) -> None:
    """Add a player to `division`, or move an entrant there."""
    with open_transaction() as transaction:
        lock_user_status(player_id)
        group = lock_organized_group(league_id, get_current_user())
        service.assign_entrant(transaction, group, get_visible_user(player_id), division)


@blueprint.delete("/leagues/<uuid:league_id>/entrants/<uuid:player_id>")
@blueprint.response(204)
def remove_league_entrant(league_id: UUID, player_id: UUID) -> None:
    """Remove an entrant, who cannot rejoin until that season has closed."""
    with open_transaction() as transaction:
        group = lock_organized_group(league_id, get_current_user())
        service.remove_entrant(transaction, group, get_row(User, player_id))


@blueprint.put("/seasons/<uuid:season_id>")
@blueprint.body(schemas.SeasonUpdateSchema)
@blueprint.response(200, SeasonSchema)
def update_season(
    season_id: UUID, settings: SeasonSettings, applies_to_all_divisions: bool
) -> Season:
    """Set the dates and movement counts of an unclosed season."""
    with open_transaction() as transaction:
        season = lock_organized_season(season_id, get_current_user())
        seasons.update_season(transaction, season, settings, is_group_wide=applies_to_all_divisions)
        return season


@blueprint.post("/seasons/<uuid:season_id>/start")
@blueprint.response(200, SeasonSchema)
def start_season(season_id: UUID) -> Season:
    """Start the season, once its own and the adjacent divisions have closed the previous one."""
    with open_transaction() as transaction:
        season = lock_organized_season(season_id, get_current_user())
        seasons.start_season(transaction, season)
        return season


@blueprint.post("/seasons/<uuid:season_id>/close")
@blueprint.response(200, SeasonSchema)
def close_season(season_id: UUID) -> Season:
    """Freeze the table and enter each player in the next season of their new division."""
    with open_transaction() as transaction:
        season = lock_organized_season(season_id, get_current_user())
        service.close_season(transaction, season)
        return season


@blueprint.post("/seasons/<uuid:season_id>/results")
@blueprint.body(schemas.LeagueResultSchema)
@blueprint.response(200, MatchSchema)
def enter_league_result(season_id: UUID, **result_fields: Any) -> Match:
    """Enter a result, which waits for the loser's confirmation."""
    result = results.LeagueResult(**result_fields)
    with open_transaction() as transaction:
        return results.enter_league_result(transaction, get_current_user(), season_id, result)


@blueprint.post("/seasons/<uuid:season_id>/results/<uuid:match_id>/approve")
@blueprint.response(200, MatchSchema)
def approve_league_result(season_id: UUID, match_id: UUID) -> Match:
    """Confirm a pending result that the organizer neither played nor entered."""
    with open_transaction() as transaction:
        return results.approve_league_result(transaction, get_current_user(), season_id, match_id)
