"""The row that every list of players shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import load_only
from sqlalchemy.sql.selectable import LateralFromClause

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import City, User, UserStatus
from cueline.core.database import build_id_condition, db
from cueline.players.models import Follow
from cueline.ratings.models import Rating
from cueline.ratings.service import CurrentRating, list_ratings_by_user
from cueline.rules.game_types import GameType


@dataclass(frozen=True)
class PlayerCard:
    id: UUID
    public_name: str
    photo_url: str | None
    is_deleted: bool
    city_name: str
    reputation: int
    ratings: list[CurrentRating]
    is_followed: bool


def select_other_player_ids(viewer: User) -> Select[UUID]:
    """Select the ids of the active players other than `viewer` whom no block hides."""
    return select(User.id).where(
        User.status == UserStatus.ACTIVE,
        User.id != viewer.id,
        User.id.not_in(select_hidden_user_ids(viewer.id)),
    )


@cache
def select_player_rating(game_type: GameType) -> LateralFromClause:
    """Select the rating of each `User` row of the enclosing statement.

    The limit removes no row. It makes PostgreSQL look ratings up by key instead of scanning all.
    """
    return (
        select(Rating.value, Rating.rated_matches)
        .where(Rating.user_id == User.id, Rating.game_type == game_type)
        .limit(1)
        .lateral()
    )


@cache
def select_card_rows() -> Select[User, str, bool]:
    is_followed = exists().where(
        Follow.follower_id == bindparam("viewer_id"), Follow.followee_id == User.id
    )
    return (
        select(User, City.name, is_followed)
        .join(User.city)
        .where(build_id_condition(User.id, "player_ids"))
        .options(load_only(User.display_name, User.photo_key, User.status, User.reputation))
    )


def fetch_player_cards(viewer: User, player_ids: Sequence[UUID]) -> list[PlayerCard]:
    """Return the cards of `player_ids` in that order. Lists sort ids only, which is faster."""
    ratings_by_user = list_ratings_by_user(player_ids)
    parameters = {"viewer_id": viewer.id, "player_ids": list(player_ids)}
    rows = db.session.execute(select_card_rows(), parameters)
    card_by_id = {
        player.id: PlayerCard(
            id=player.id,
            public_name=player.public_name,
            photo_url=player.photo_url,
            is_deleted=player.is_deleted,
            city_name=city_name,
            reputation=player.reputation,
            ratings=ratings_by_user[player.id],
            is_followed=is_followed,
        )
        for player, city_name, is_followed in rows
    }
    return [card_by_id[player_id] for player_id in player_ids]
