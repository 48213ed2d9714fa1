"""Reading of current ratings."""

from collections.abc import Collection
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, select

from cueline.core.database import build_id_condition, db
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType


class CurrentRating(NamedTuple):
    """The values of a `Rating` without the cost of an ORM object, since lists load hundreds."""

    user_id: UUID
    game_type: GameType
    value: int = INITIAL_RATING
    rated_matches: int = 0
    rated_opponent_count: int = 0


def build_initial_rating(user_id: UUID, game_type: GameType) -> Rating:
    """Return an unsaved rating of a player who has no rated match."""
    return Rating(**CurrentRating(user_id, game_type)._asdict())


@cache
def select_ratings() -> Select[*tuple[Any, ...]]:
    columns = Rating.__table__.c
    statement = select(*(columns[name] for name in CurrentRating._fields))
    return statement.where(build_id_condition(Rating.user_id, "user_ids"))


def list_ratings_by_user(user_ids: Collection[UUID]) -> dict[UUID, list[CurrentRating]]:
    """Return each user's ratings, one for every game type."""
    rows = db.session.execute(select_ratings(), {"user_ids": list(user_ids)})
    rating_by_key = {
        (rating.user_id, rating.game_type): rating for rating in map(CurrentRating._make, rows)
    }
    return {
        user_id: [
            rating_by_key.get((user_id, game_type)) or CurrentRating(user_id, game_type)
            for game_type in GameType
        ]
        for user_id in user_ids
    }


def list_ratings(user_id: UUID) -> list[CurrentRating]:
    return list_ratings_by_user([user_id])[user_id]


def get_rating_values(user_ids: Collection[UUID], game_type: GameType) -> dict[UUID, int]:
    rows = db.session.execute(
        select(Rating.user_id, Rating.value).where(
            Rating.user_id.in_(user_ids), Rating.game_type == game_type
        )
    )
    return dict.fromkeys(user_ids, INITIAL_RATING) | {row.user_id: row.value for row in rows}
