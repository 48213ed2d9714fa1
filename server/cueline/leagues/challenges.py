"""Checks on invites that name a league season."""

from datetime import datetime
from uuid import UUID

from cueline.core.database import lock_row
from cueline.core.errors import RefusalError
from cueline.leagues import errors
from cueline.leagues.models import Season
from cueline.leagues.positions import Positions, load_positions
from cueline.rules.game_types import GameType
from cueline.rules.leagues import CHALLENGE_RANGE


def lock_challenge_positions(season_id: UUID, challenger_id: UUID, opponent_id: UUID) -> Positions:
    """Lock the season, or refuse unless it is being played and both players are in its table."""
    season = lock_row(Season, season_id)
    if not season.accepts_challenges:
        raise RefusalError(errors.SEASON_NOT_RUNNING)
    positions = load_positions(season)
    if not positions.are_entrants(challenger_id, opponent_id):
        raise RefusalError(errors.NOT_ENTRANTS)
    return positions


def check_challenge_terms(season: Season, game_type: GameType, proposed_at: datetime) -> None:
    if game_type is not season.group.game_type:
        raise RefusalError(errors.GAME_TYPE_MISMATCH)
    if proposed_at >= season.ends_at:
        raise RefusalError(errors.CHALLENGE_OUTSIDE_SEASON, end_date=season.end_date)


def check_challenge_range(positions: Positions, challenger_id: UUID, opponent_id: UUID) -> None:
    if not positions.is_pair_in_range(challenger_id, opponent_id):
        raise RefusalError(errors.OUT_OF_RANGE, range=CHALLENGE_RANGE)
