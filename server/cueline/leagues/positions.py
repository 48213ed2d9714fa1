"""Positions in a running season, for checks that need no other column of its table."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select

from cueline.core.database import db
from cueline.leagues.models import Season, SeasonEntry
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.leagues import build_position_key, is_within_challenge_range


@dataclass(frozen=True)
class Positions:
    season: Season
    position_by_user_id: dict[UUID, int]

    def are_entrants(self, *user_ids: UUID) -> bool:
        return all(user_id in self.position_by_user_id for user_id in user_ids)

    def is_pair_in_range(self, user_id: UUID, opponent_id: UUID) -> bool:
        """Both users must be entrants."""
        positions = self.position_by_user_id
        return is_within_challenge_range(positions[user_id], positions[opponent_id])


def load_positions(season: Season) -> Positions:
    parameters = {"season_id": season.id, "game_type": season.group.game_type}
    rows = db.session.execute(_select_position_values(), parameters).all()
    keys = sorted(
        build_position_key(points=points, rating=rating, joined_at=joined_at, user_id=user_id)
        for user_id, points, rating, joined_at in rows
    )
    return Positions(
        season, {user_id: position for position, (*_, user_id) in enumerate(keys, start=1)}
    )


@cache
def _select_position_values() -> Select[UUID, int, int, datetime]:
    rating = func.coalesce(Rating.value, INITIAL_RATING)
    is_entry_rating = and_(
        Rating.user_id == SeasonEntry.user_id, Rating.game_type == bindparam("game_type")
    )
    return (
        select(SeasonEntry.user_id, SeasonEntry.points, rating, SeasonEntry.joined_at)
        .outerjoin(Rating, is_entry_rating)
        .where(SeasonEntry.season_id == bindparam("season_id"), SeasonEntry.left_at.is_(None))
    )
