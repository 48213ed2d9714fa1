"""Statistics of one player in one game type. Unrated matches count for all but the ratings."""

from dataclasses import dataclass
from functools import cache
from heapq import nlargest
from operator import itemgetter
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cueline.accounts.models import User
from cueline.accounts.users import load_users
from cueline.core.database import db
from cueline.matches.history import load_history
from cueline.matches.models import Match
from cueline.matches.queries import MATCH_LOAD_OPTIONS
from cueline.rules.elo import PROVISIONAL_MATCH_COUNT
from cueline.rules.game_types import GameType
from cueline.rules.history import GameSummary
from cueline.rules.streaks import calculate_best_win_streak, calculate_current_streak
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
    history = load_history(user.id)
    summary = history.summary_by_game_type[game_type]
    series = history.get_outcome_series(game_type)
    outcomes = series.outcomes
    win_count = sum(outcomes)
    rated_match_count = len(summary.rating_times)
    return Stats(
        game_type=game_type,
        rating=summary.ratings[-1],
        peak_rating=max(summary.ratings),
        rated_matches=rated_match_count,
        matches_until_settled=max(0, PROVISIONAL_MATCH_COUNT - rated_match_count),
        trends=build_trends(summary),
        wins=win_count,
        losses=len(outcomes) - win_count,
        win_rate=win_count / len(outcomes) if outcomes else None,
        frame_difference=summary.frame_difference,
        current_streak=calculate_current_streak(outcomes),
        best_streak=calculate_best_win_streak(outcomes),
        form=outcomes[-FORM_MATCH_COUNT:],
        best_win=find_best_win(summary),
        months=build_month_results(series, user.city.time_zone),
        rivals=list_rivals(summary),
    )


def find_best_win(summary: GameSummary) -> Match | None:
    if summary.best_win_sequence is None:
        return None
    return db.session.scalar(select_match_by_sequence(), {"sequence": summary.best_win_sequence})


@cache
def select_match_by_sequence() -> Select[Match]:
    statement = select(Match).where(Match.confirmation_sequence == bindparam("sequence"))
    return statement.options(*MATCH_LOAD_OPTIONS)


def list_rivals(summary: GameSummary) -> list[Rival]:
    """Return the most frequent opponents. The later confirmed match decides a tie."""
    top_records = nlargest(RIVAL_COUNT, summary.record_by_opponent_id.items(), key=itemgetter(1))
    users = load_users([UUID(rival_id) for rival_id, _ in top_records])
    return [
        Rival(users[UUID(rival_id)], win_count, match_count - win_count)
        for rival_id, (match_count, _, win_count) in top_records
    ]
