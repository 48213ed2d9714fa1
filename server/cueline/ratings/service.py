"""Reading of current ratings."""

from collections.abc import Collection
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from cueline.core.database import db
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType


class CurrentRating(NamedTuple):
    """The values of a `Rating`. The defaults are those of a player without a rated match."""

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
    return statement.where(columns.user_id == bindparam("user_id"))


def list_ratings(user_id: UUID) -> list[CurrentRating]:
    """Return the user's ratings, one for every game type."""
    rows = db.session.execute(select_ratings(), {"user_id": user_id})
    rating_by_game_type = {row.game_type: CurrentRating(*row) for row in rows}
    return [
        rating_by_game_type.get(game_type) or CurrentRating(user_id, game_type)
        for game_type in GameType
    ]


def get_rating_values(user_ids: Collection[UUID], game_type: GameType) -> dict[UUID, int]:
    rows = db.session.execute(
        select(Rating.user_id, Rating.value).where(
            Rating.user_id.in_(user_ids), Rating.game_type == game_type
        )
    )
    return dict.fromkeys(user_ids, INITIAL_RATING) | {row.user_id: row.value for row in rows}
