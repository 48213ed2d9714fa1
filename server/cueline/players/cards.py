"""The row that every list of players shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, ClassVar, NamedTuple
from uuid import UUID

from sqlalchemy import JSON, Select, Uuid, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Bundle

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import City, User, UserStatus, build_photo_url
from cueline.core.database import build_id_condition, db
from cueline.players.models import Follow
from cueline.ratings.models import Rating
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
GAME_TYPES = tuple(GameType)


class CardRating(NamedTuple):
    game_type: GameType
    value: int = INITIAL_RATING
    rated_matches: int = 0


@dataclass
class PlayerCard:
    """A player whose account is not deleted."""

    id: UUID
    public_name: str
    photo_url: str | None
    city_name: str
    reputation: int
    ratings: list[CardRating]
    is_followed: bool
    is_deleted: ClassVar[bool] = False


@cache
def select_cards() -> Select[Any]:
    """Select the values of each user's card as the bound `viewer_id` sees it.

    Unlike joins, PostgreSQL evaluates these subqueries only for the rows within the limit.
    """
    ratings = select(
        func.json_object_agg(
            Rating.game_type, array([Rating.value, Rating.rated_matches]), type_=JSON
        )
    ).where(Rating.user_id == User.id)
    is_followed = exists().where(Follow.follower_id == VIEWER_ID, Follow.followee_id == User.id)
    card = Bundle[Any](
        "card",
        User.id,
        User.display_name,
        User.photo_key,
        User.reputation,
        City.name,
        ratings.correlate(User).label("ratings"),
        is_followed.correlate(User).label("is_followed"),
    )
    return select(card).join_from(User, User.city)


def build_player_card(row: Sequence[Any]) -> PlayerCard:
    """Convert the values of `select_cards`."""
    player_id, name, photo_key, reputation, city_name, values_by_game_type, is_followed = row
    values_by_game_type = values_by_game_type or {}
    ratings = [
        CardRating(game_type, *values_by_game_type.get(game_type, ())) for game_type in GAME_TYPES
    ]
    photo_url = build_photo_url(photo_key)
    return PlayerCard(player_id, name, photo_url, city_name, reputation, ratings, is_followed)


def select_other_player_cards() -> Select[Any]:
    """Select the active players other than the bound `viewer_id` whom no block hides."""
    return select_cards().where(
        User.status == UserStatus.ACTIVE,
        User.id != VIEWER_ID,
        User.id.not_in(select_hidden_user_ids(VIEWER_ID)),
    )


@cache
def select_cards_by_ids() -> Select[Any]:
    return select_cards().where(build_id_condition(User.id, "player_ids"))


def fetch_player_cards(viewer: User, player_ids: Sequence[UUID]) -> list[PlayerCard]:
    """Return the cards of `player_ids` in that order."""
    parameters = {"viewer_id": viewer.id, "player_ids": list(player_ids)}
    cards = map(build_player_card, db.session.scalars(select_cards_by_ids(), parameters))
    card_by_id = {card.id: card for card in cards}
    return [card_by_id[player_id] for player_id in player_ids]
