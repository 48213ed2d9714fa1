"""Loading of a player's `History`: a stored snapshot, if any, plus the matches confirmed since.

Without a snapshot, a long history would be read from thousands of table pages.
"""

from collections.abc import Iterator
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, select

from cueline.core.database import db, inline_constant
from cueline.matches.models import HistorySnapshot, Match, MatchStatus
from cueline.matches.queries import select_player_matches
from cueline.rules.game_types import GameType
from cueline.rules.history import GameSummary, History, PlayedMatch


@cache
def select_played_matches() -> Select[*tuple[Any, ...]]:
    match = select_player_matches(
        bindparam("user_id"),
        # Otherwise a cached plan may take the history index, and read every match of the player.
        Match.status == inline_constant(MatchStatus.CONFIRMED),
        Match.game_type.in_([inline_constant(game_type) for game_type in GameType]),
        Match.confirmation_sequence > bindparam("after_sequence"),
    ).c
    return select(
        match.confirmation_sequence,
        match.played_at,
        match.game_type.cast(Text),
        match.opponent_id.cast(Text),
        match.frames_won,
        match.frames_lost,
        match.rating_before,
        match.rating_before + match.rating_delta,
        match.opponent_rating_before,
    ).order_by(match.confirmation_sequence)


def iterate_played_matches(user_id: UUID, after_sequence: int = 0) -> Iterator[PlayedMatch]:
    """Yield the player's confirmed matches in the order of confirmation."""
    parameters = {"user_id": user_id, "after_sequence": after_sequence}
    return map(PlayedMatch._make, db.session.execute(select_played_matches(), parameters).all())


@cache
def select_snapshot() -> Select[dict[str, Any]]:
    return select(HistorySnapshot.history).where(
        HistorySnapshot.user_id == bindparam("user_id"), HistorySnapshot.match_count > 0
    )


def load_snapshot(user_id: UUID) -> History:
    """Return the stored history, which is empty for a player without a valid snapshot."""
    values = db.session.scalar(select_snapshot(), {"user_id": user_id})
    if values is None:
        return History()
    summaries = {
        game_type: GameSummary(**summary_values)
        for game_type, summary_values in values["summary_by_game_type"].items()
    }
    return History(**values | {"summary_by_game_type": summaries})


def load_history(user_id: UUID) -> History:
    history = load_snapshot(user_id)
    for match in iterate_played_matches(user_id, history.last_sequence):
        history.add_match(match)
    return history
