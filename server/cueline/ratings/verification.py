"""Comparison of stored ratings, reputation and snapshots with a calculation from scratch."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from uuid import UUID

from sqlalchemy import func, select, union_all

from cueline.accounts.models import User, UserStatus
from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.matches.snapshots import find_snapshot_differences
from cueline.ratings.history import build_rating_values, iterate_all_matches
from cueline.ratings.models import Rating, ReputationEntry, ReputationReason
from cueline.ratings.reputation import PENALTY_REASONS, POINTS_BY_REASON
from cueline.rules.elo import INITIAL_STATE
from cueline.rules.game_types import GameType
from cueline.rules.replay import RatedMatch, replay_all_ratings


def find_differences() -> Iterator[str]:
    """Yield one line for each stored value that is wrong."""
    for game_type in GameType:
        yield from find_rating_differences(game_type)
    yield from find_reputation_differences()
    yield from find_snapshot_differences()


def find_rating_differences(game_type: GameType) -> Iterator[str]:
    opponent_counts: defaultdict[UUID, Counter[UUID]] = defaultdict(Counter)

    def count_opponents(matches: Iterable[RatedMatch]) -> Iterator[RatedMatch]:
        for match in matches:
            opponent_counts[match.player_a_id][match.player_b_id] += 1
            opponent_counts[match.player_b_id][match.player_a_id] += 1
            yield match

    result = replay_all_ratings(count_opponents(iterate_all_matches(game_type)))
    for match in result.changed_matches:
        yield f"match confirmation_sequence={match.sequence}: expected {build_rating_values(match)}"

    rows = db.session.execute(
        select(
            Rating.user_id, Rating.value, Rating.rated_matches, Rating.rated_opponent_count
        ).where(Rating.game_type == game_type)
    )
    stored_values = {row.user_id: tuple(row[1:]) for row in rows}
    # A purge deletes a user's ratings and keeps their matches.
    deleted_user_ids = set(
        db.session.scalars(select(User.id).where(User.status == UserStatus.DELETION_REQUESTED))
    )
    for user_id in stored_values.keys() | (result.final_states.keys() - deleted_user_ids):
        counts = opponent_counts[user_id]
        rating = result.final_states.get(user_id, INITIAL_STATE).rating
        expected_values = (rating, counts.total(), len(counts))
        if stored_values.get(user_id) != expected_values:
            yield (
                f"rating user_id={user_id} game_type={game_type}:"
                f" (value, rated_matches, rated_opponent_count) is {stored_values.get(user_id)},"
                f" expected {expected_values}"
            )


def find_reputation_differences() -> Iterator[str]:
    """Check each total against the ledger, and against confirmed matches plus penalties."""
    appearances = union_all(
        *(
            select(column.label("user_id")).where(Match.status == MatchStatus.CONFIRMED)
            for column in (Match.player_a_id, Match.player_b_id)
        )
    ).subquery()
    match_counts = select(appearances.c.user_id, func.count()).group_by(appearances.c.user_id)
    match_count_by_user_id = {row[0]: row[1] for row in db.session.execute(match_counts)}
    points = func.sum(ReputationEntry.points)
    penalty_points = points.filter(ReputationEntry.reason.in_(PENALTY_REASONS))
    rows = db.session.execute(
        select(User.id, User.reputation, func.coalesce(points, 0), func.coalesce(penalty_points, 0))
        .outerjoin(ReputationEntry, ReputationEntry.user_id == User.id)
        .where(User.status != UserStatus.DELETION_REQUESTED)
        .group_by(User.id)
    )
    points_per_match = POINTS_BY_REASON[ReputationReason.MATCH_PLAYED]
    for user_id, reputation, ledger_total, penalty_total in rows:
        expected = match_count_by_user_id.get(user_id, 0) * points_per_match + penalty_total
        if not reputation == ledger_total == expected:
            yield (
                f"reputation user_id={user_id}: is {reputation} with ledger_total={ledger_total},"
                f" expected {expected}"
            )
