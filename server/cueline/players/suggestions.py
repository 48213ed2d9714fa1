"""Suggested opponents: the closest ratings nearby."""

from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, func

from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import User
from cueline.core.database import db
from cueline.players.cards import PlayerCard, build_player_card, select_other_player_cards
from cueline.players.rating_distance import build_rating_distance, join_ratings
from cueline.ratings.models import Rating
from cueline.rules.game_types import GameType

SUGGESTION_COUNT = 8


@cache
def select_suggestions() -> Select[Any]:
    return (
        join_ratings(select_other_player_cards())
        .order_by(func.coalesce(Rating.rated_matches, 0) == 0, build_rating_distance(), User.id)
        .limit(SUGGESTION_COUNT)
    )


@cache
def select_city_suggestions() -> Select[Any]:
    return select_suggestions().where(User.city_id == bindparam("city_id"))


def list_suggested_opponents(viewer: User, game_type: GameType) -> list[PlayerCard]:
    """Return the closest ratings: the city before its region, players of the game first."""
    parameters = {"viewer_id": viewer.id, "city_id": viewer.city_id, "game_type": game_type}
    rows = list(db.session.scalars(select_city_suggestions(), parameters))
    if len(rows) < SUGGESTION_COUNT:
        statement = select_suggestions().where(
            User.city_id.in_(select_region_city_ids(viewer.city)), User.city_id != viewer.city_id
        )
        rows += db.session.scalars(statement, parameters)
    return [build_player_card(row) for row in rows[:SUGGESTION_COUNT]]
