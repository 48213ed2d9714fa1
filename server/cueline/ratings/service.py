"""Reading of current ratings."""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cueline.core.database import db
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType


def build_initial_rating(user_id: UUID, game_type: GameType) -> Rating:
    """Return an unsaved rating of a player who has no rated match."""
    return Rating(
        user_id=user_id,
        game_type=game_type,
        value=INITIAL_RATING,
        rated_matches=0,
        rated_opponent_count=0,
    )


@cache
def select_ratings() -> Select[Rating]:
    return select(Rating).where(Rating.user_id.in_(bindparam("user_ids")))


def list_ratings_by_user(user_ids: Collection[UUID]) -> dict[UUID, list[Rating]]:
    """Return each user's ratings, one for every game type."""
    rating_by_key = {
        (rating.user_id, rating.game_type): rating
        for rating in db.session.scalars(select_ratings(), {"user_ids": list(user_ids)})
    }
    return {
        user_id: [
            rating_by_key.get((user_id, game_type)) or build_initial_rating(user_id, game_type)
            for game_type in GameType
        ]
        for user_id in user_ids
    }


def list_ratings(user_id: UUID) -> list[Rating]:
    return list_ratings_by_user([user_id])[user_id]


def get_rating_values(user_ids: Collection[UUID], game_type: GameType) -> dict[UUID, int]:
    rows = db.session.execute(
        select(Rating.user_id, Rating.value).where(
            Rating.user_id.in_(user_ids), Rating.game_type == game_type
        )
    )
    return dict.fromkeys(user_ids, INITIAL_RATING) | {row.user_id: row.value for row in rows}
