from datetime import datetime
from typing import Any
from uuid import UUID

from cueline.accounts.authentication import get_current_user
from cueline.core.blueprint import Blueprint
from cueline.core.database import get_row
from cueline.core.transaction import open_transaction
from cueline.rules.brackets.layout import BracketSection
from cueline.tournaments import bracket_schemas as schemas
from cueline.tournaments import draw, tables
from cueline.tournaments.access import (
    lock_own_tournament,
    lock_own_tournament_match,
    lock_tournament_match,
)
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.bracket_queries import Bracket, Standings, load_bracket, load_standings
from cueline.tournaments.display_rows import DisplayRow, load_display_row
from cueline.tournaments.models import Tournament
from cueline.tournaments.rows import load_rows_with_entries
from cueline.tournaments.schedule import Schedule, load_schedule

blueprint = Blueprint("brackets", __name__)
# A tag of its own, so that the scorer's app does not refetch the bracket after every frame.
score_blueprint = Blueprint("runningScores", __name__)

TOURNAMENT_PATH = "/tournaments/<uuid:tournament_id>"
MATCH_PATH = "/tournament-matches/<uuid:tournament_match_id>"


@blueprint.get(f"{TOURNAMENT_PATH}/bracket")
@blueprint.query(schemas.BracketQuerySchema)
@blueprint.response(200, schemas.BracketSchema)
def get_bracket(tournament_id: UUID, **filters: Any) -> Bracket:
    """Return all matches in order of play, or those of one round or one entry."""
    return load_bracket(get_row(Tournament, tournament_id), get_current_user(), **filters)


@blueprint.post(f"{TOURNAMENT_PATH}/bracket")
@blueprint.query(schemas.BracketQuerySchema)
@blueprint.response(200, schemas.BracketSchema)
def generate_bracket(tournament_id: UUID, **filters: Any) -> Bracket:
    """Generate the draft, which only the organizer sees. The filters apply to the response."""
    user = get_current_user()
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, user)
        draw.generate_draft(transaction, tournament)
        return load_bracket(tournament, user, **filters)


@blueprint.get(f"{TOURNAMENT_PATH}/standings")
@blueprint.response(200, schemas.RoundRobinStandingsSchema)
def get_round_robin_standings(tournament_id: UUID) -> Standings:
    """Return the table of a round-robin, with the tie-break that decided each tied row."""
    return load_standings(get_row(Tournament, tournament_id), get_current_user())


@blueprint.get(f"{TOURNAMENT_PATH}/schedule")
@blueprint.response(200, schemas.TournamentScheduleSchema)
def get_tournament_schedule(tournament_id: UUID) -> Schedule:
    """Return the tables with proposals, and the open matches by stage."""
    return load_schedule(get_row(Tournament, tournament_id))


@blueprint.put(f"{TOURNAMENT_PATH}/tables")
@blueprint.body(schemas.TablesRequestSchema)
@blueprint.response(204)
def configure_tables(tournament_id: UUID, table_count: int, auto_assign_tables: bool) -> None:
    """Set the number of tables, and whether free ones are assigned automatically."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        tables.configure_tables(transaction, tournament, table_count, auto_assign_tables)


@blueprint.post(f"{TOURNAMENT_PATH}/tables/assign")
@blueprint.response(204)
def assign_proposed_tables(tournament_id: UUID) -> None:
    """Call the proposed match to every free table."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        tables.assign_proposed_tables(transaction, tournament)


@blueprint.put(f"{TOURNAMENT_PATH}/round-time")
@blueprint.body(schemas.RoundTimeRequestSchema)
@blueprint.response(204)
def set_round_time(
    tournament_id: UUID, bracket: BracketSection, round_number: int, scheduled_at: datetime | None
) -> None:
    """Set or clear the time of every open match of one round."""
    with open_transaction() as transaction:
        tournament = lock_own_tournament(tournament_id, get_current_user())
        rows = load_rows_with_entries(
            tournament, TournamentMatch.bracket == bracket, TournamentMatch.round == round_number
        )
        tables.schedule_rows(transaction, tournament, rows, scheduled_at)


@blueprint.put(f"{MATCH_PATH}/time")
@blueprint.body(schemas.MatchTimeRequestSchema)
@blueprint.response(200, schemas.TournamentMatchSchema)
def set_match_time(tournament_match_id: UUID, scheduled_at: datetime | None) -> DisplayRow:
    """Set or clear the time of an open match."""
    with open_transaction() as transaction:
        row = lock_own_tournament_match(tournament_match_id, get_current_user())
        tables.schedule_rows(transaction, row.tournament, [row], scheduled_at)
        return load_display_row(row)


@blueprint.put(f"{MATCH_PATH}/table")
@blueprint.body(schemas.TableRequestSchema)
@blueprint.response(200, schemas.TournamentMatchSchema)
def assign_table(tournament_match_id: UUID, table_number: int) -> DisplayRow:
    """Call a ready match to a free table, and notify its players."""
    with open_transaction() as transaction:
        row = lock_own_tournament_match(tournament_match_id, get_current_user())
        tables.assign_table(transaction, row, table_number)
        return load_display_row(row)


@blueprint.delete(f"{MATCH_PATH}/table")
@blueprint.response(200, schemas.TournamentMatchSchema)
def release_table(tournament_match_id: UUID) -> DisplayRow:
    """Take a match off its table, and discard its running score."""
    with open_transaction() as transaction:
        row = lock_own_tournament_match(tournament_match_id, get_current_user())
        tables.release_table(transaction, row)
        return load_display_row(row)


@score_blueprint.put(f"{MATCH_PATH}/running-score")
@score_blueprint.body(schemas.FramesRequestSchema)
@score_blueprint.response(204)
def set_running_score(tournament_match_id: UUID, frames_a: int, frames_b: int) -> None:
    """As one of its players or the organizer: show the score of a match in progress."""
    with open_transaction() as transaction:
        row = lock_tournament_match(tournament_match_id)
        tables.set_running_score(transaction, row, get_current_user(), frames_a, frames_b)


@score_blueprint.delete(f"{MATCH_PATH}/running-score")
@score_blueprint.response(204)
def clear_running_score(tournament_match_id: UUID) -> None:
    """Remove the running score of a match that was abandoned."""
    with open_transaction() as transaction:
        row = lock_tournament_match(tournament_match_id)
        tables.set_running_score(transaction, row, get_current_user(), None, None)
