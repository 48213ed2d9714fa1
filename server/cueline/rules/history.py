"""What stats and achievements need of a player's confirmed matches, built one match at a time.

Snapshots store these classes as JSON. A change to a field, to `GameType` or to `notable_wins`
therefore needs a migration that deletes the snapshots.
"""

from bisect import bisect_right
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from itertools import compress
from typing import NamedTuple

from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType
from cueline.rules.notable_wins import is_decider_win, is_giant_kill, is_whitewash

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


def convert_to_microseconds(time: datetime) -> int:
    return (time - EPOCH) // MICROSECOND


def convert_to_time(microseconds: int) -> datetime:
    return EPOCH + microseconds * MICROSECOND


class PlayedMatch(NamedTuple):
    """A confirmed match from one player's side. The ratings of an unrated match are None."""

    sequence: int
    played_at: datetime
    game_type: str
    opponent_id: str
    frames_won: int
    frames_lost: int
    rating_before: int | None
    rating_after: int | None
    opponent_rating: int | None

    @property
    def is_win(self) -> bool:
        return self.frames_won > self.frames_lost


@dataclass
class GameSummary:
    frame_difference: int = 0
    ratings: list[int] = field(default_factory=lambda: [INITIAL_RATING])
    """The initial rating, then the one after each rated match."""
    rating_times: list[int] = field(default_factory=list)
    """The time of each rated match, in microseconds. A late report takes its predecessor's."""
    best_win_sequence: int | None = None
    """The latest rated win over the opponent who had the highest rating at the time."""
    best_win_rating: int = 0
    record_by_opponent_id: dict[str, list[int]] = field(default_factory=dict)
    """The match count, the latest match's sequence number and the win count. Rivals sort by it."""

    def add_match(self, match: PlayedMatch, played_time: int) -> None:
        self.frame_difference += match.frames_won - match.frames_lost
        match_count, _, win_count = self.record_by_opponent_id.get(match.opponent_id, (0, 0, 0))
        record = [match_count + 1, match.sequence, win_count + match.is_win]
        self.record_by_opponent_id[match.opponent_id] = record
        if match.rating_after is None or match.opponent_rating is None:
            return
        self.ratings.append(match.rating_after)
        self.rating_times.append(max([played_time, *self.rating_times[-1:]]))
        if match.is_win and match.opponent_rating >= self.best_win_rating:
            self.best_win_sequence, self.best_win_rating = match.sequence, match.opponent_rating


class OutcomeSeries(NamedTuple):
    """Matches in played order. Times are in microseconds, and an outcome of True is a win."""

    played_times: list[int]
    outcomes: list[bool]


@dataclass
class History:
    last_sequence: int = 0
    # These three lists have one item per match, in played order.
    played_times: list[int] = field(default_factory=list)
    game_types: list[str] = field(default_factory=list)
    outcomes: list[bool] = field(default_factory=list)
    giant_kill_count: int = 0
    whitewash_count: int = 0
    decider_win_count: int = 0
    summary_by_game_type: dict[str, GameSummary] = field(
        default_factory=lambda: {game_type.value: GameSummary() for game_type in GameType}
    )

    def add_match(self, match: PlayedMatch) -> None:
        """Add the match that was confirmed next after `last_sequence`."""
        self.last_sequence = match.sequence
        played_time = convert_to_microseconds(match.played_at)
        index = bisect_right(self.played_times, played_time)
        self.played_times.insert(index, played_time)
        self.game_types.insert(index, match.game_type)
        self.outcomes.insert(index, match.is_win)
        self.summary_by_game_type[match.game_type].add_match(match, played_time)
        self.whitewash_count += is_whitewash(match.frames_won, match.frames_lost)
        self.decider_win_count += is_decider_win(match.frames_won, match.frames_lost)
        if match.is_win and match.rating_before is not None and match.opponent_rating is not None:
            self.giant_kill_count += is_giant_kill(match.rating_before, match.opponent_rating)

    def get_outcome_series(self, game_type: GameType) -> OutcomeSeries:
        is_included = [other_type == game_type for other_type in self.game_types]
        return OutcomeSeries(
            list(compress(self.played_times, is_included)),
            list(compress(self.outcomes, is_included)),
        )
