"""Statistics of one player in one game type. Unrated matches count for all but the ratings."""

from collections import Counter
from dataclasses import dataclass
from functools import cache
from itertools import compress
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cueline.accounts.models import User
from cueline.accounts.users import load_users
from cueline.core.database import db
from cueline.matches.models import Match
from cueline.matches.queries import MATCH_LOAD_OPTIONS
from cueline.rules.elo import INITIAL_RATING, PROVISIONAL_MATCH_COUNT
from cueline.rules.game_types import GameType
from cueline.rules.streaks import calculate_best_win_streak, calculate_current_streak
from cueline.stats.history import History, load_history
from cueline.stats.months import MonthResult, build_month_results
from cueline.stats.trend import Trend, build_trends

FORM_MATCH_COUNT = 10
RIVAL_COUNT = 5


@dataclass(frozen=True)
class Rival:
    player: User
    wins: int
    losses: int


@dataclass(frozen=True)
class Stats:
    game_type: GameType
    rating: int
    peak_rating: int
    rated_matches: int
    matches_until_settled: int
    trends: dict[str, Trend]
    wins: int
    losses: int
    win_rate: float | None
    frame_difference: int
    current_streak: int
    best_streak: int
    form: list[bool]
    best_win: Match | None
    months: list[MonthResult]
    rivals: list[Rival]


def calculate_stats(user: User, game_type: GameType) -> Stats:
    history = load_history(user.id, game_type)
    outcomes = list(history.outcomes)
    win_count = sum(outcomes)
    rated_match_count = len(outcomes) - history.ratings_after.count(None)
    trends = build_trends(history)
    ratings = [point.rating for point in trends["all"].points] or [INITIAL_RATING]
    return Stats(
        game_type=game_type,
        rating=ratings[-1],
        peak_rating=max(ratings),
        rated_matches=rated_match_count,
        matches_until_settled=max(0, PROVISIONAL_MATCH_COUNT - rated_match_count),
        trends=trends,
        wins=win_count,
        losses=len(outcomes) - win_count,
        win_rate=win_count / len(outcomes) if outcomes else None,
        frame_difference=sum(history.frame_differences),
        current_streak=calculate_current_streak(outcomes),
        best_streak=calculate_best_win_streak(outcomes),
        form=outcomes[-FORM_MATCH_COUNT:],
        best_win=find_best_win(history),
        months=build_month_results(history, user.city.time_zone),
        rivals=list_rivals(history),
    )


def find_best_win(history: History) -> Match | None:
    """Return the latest rated win over the opponent who had the highest rating at the time."""
    wins = compress(zip(history.opponent_ratings, history.sequences, strict=True), history.outcomes)
    rated_wins = [(rating, sequence) for rating, sequence in wins if rating is not None]
    if not rated_wins:
        return None
    _, sequence = max(rated_wins)
    return db.session.scalar(select_match_by_sequence(), {"sequence": sequence})


@cache
def select_match_by_sequence() -> Select[Match]:
    statement = select(Match).where(Match.confirmation_sequence == bindparam("sequence"))
    return statement.options(*MATCH_LOAD_OPTIONS)


def list_rivals(history: History) -> list[Rival]:
    """Return the most frequent opponents; of equally frequent ones, the most recent first."""
    match_counts = Counter(reversed(history.opponent_ids))
    win_counts = Counter(compress(history.opponent_ids, history.outcomes))
    rival_counts = dict(match_counts.most_common(RIVAL_COUNT))
    rivals = load_users(list(map(UUID, rival_counts)))
    return [
        Rival(rivals[UUID(rival_id)], win_counts[rival_id], match_count - win_counts[rival_id])
        for rival_id, match_count in rival_counts.items()
    ]
