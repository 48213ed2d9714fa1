"""Loading of the matches from which statistics are calculated."""

from datetime import datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, select

from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import select_player_matches
from cueline.rules.game_types import GameType


class PlayedMatch(NamedTuple):
    """A confirmed match from one player's side. The ratings are None if it was unrated."""

    sequence: int
    played_at: datetime
    opponent_id: str
    """Text, because parsing and hashing thousands of UUIDs would double the time of Stats."""
    frame_difference: int
    rating_after: int | None
    opponent_rating: int | None


@cache
def select_played_matches() -> Select[*tuple[Any, ...]]:
    match = select_player_matches(
        bindparam("user_id"),
        Match.game_type == bindparam("game_type"),
        Match.status == MatchStatus.CONFIRMED,
    ).c
    return select(
        match.confirmation_sequence,
        match.played_at,
        match.opponent_id.cast(Text),
        match.frames_won - match.frames_lost,
        match.rating_before + match.rating_delta,
        match.opponent_rating_before,
    ).order_by(match.played_at, match.confirmation_sequence)


def list_played_matches(user_id: UUID, game_type: GameType) -> list[PlayedMatch]:
    """Return the player's confirmed matches in the order in which they were played."""
    parameters = {"user_id": user_id, "game_type": game_type}
    rows = db.session.connection().execute(select_played_matches(), parameters)
    return list(map(PlayedMatch._make, rows.all()))
