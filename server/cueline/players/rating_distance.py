"""How far players are from the bound `viewer_id` in the bound `game_type`."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, select

from cueline.accounts.models import User
from cueline.players.cards import VIEWER_ID
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING

IS_OF_GAME_TYPE = Rating.game_type == bindparam("game_type")


def join_ratings(active_users: Select[Any]) -> Select[Any]:
    """Outer-join each user's rating."""
    # The city changes no result. It lets PostgreSQL read a city's ratings as one index range.
    is_own_rating = and_(Rating.user_id == User.id, Rating.active_city_id == User.city_id)
    return active_users.outerjoin_from(User, Rating, is_own_rating & IS_OF_GAME_TYPE)


def build_rating_distance() -> ColumnElement[int]:
    """Return the distance of the joined rating. A missing row is the initial rating."""
    viewer_value = select(Rating.value).where(Rating.user_id == VIEWER_ID, IS_OF_GAME_TYPE)
    return func.abs(
        func.coalesce(Rating.value, INITIAL_RATING)
        - func.coalesce(viewer_value.correlate(None).scalar_subquery(), INITIAL_RATING)
    )
