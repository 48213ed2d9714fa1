"""Loading of the matches from which statistics are calculated."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, select

from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import select_player_matches
from cueline.rules.game_types import GameType


class History(NamedTuple):
    """One player's confirmed matches in played order, by column, which spares an object per match.

    The ratings of an unrated match are None.
    """

    sequences: Sequence[int] = ()
    played_times: Sequence[datetime] = ()
    opponent_ids: Sequence[str] = ()
    """Text, because parsing and hashing thousands of UUIDs would double the time of Stats."""
    outcomes: Sequence[bool] = ()
    """True is a win."""
    frame_differences: Sequence[int] = ()
    ratings_after: Sequence[int | None] = ()
    opponent_ratings: Sequence[int | None] = ()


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
        match.frames_won > match.frames_lost,
        match.frames_won - match.frames_lost,
        match.rating_before + match.rating_delta,
        match.opponent_rating_before,
    ).order_by(match.played_at, match.confirmation_sequence)


def load_history(user_id: UUID, game_type: GameType) -> History:
    parameters = {"user_id": user_id, "game_type": game_type}
    rows = db.session.connection().execute(select_played_matches(), parameters).all()
    return History(*zip(*rows, strict=True))
