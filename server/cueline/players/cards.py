"""The row that every list of players shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import User, UserStatus
from cueline.core.database import db
from cueline.players.models import Follow
from cueline.ratings.models import Rating
from cueline.ratings.service import list_ratings_by_user


@dataclass(frozen=True)
class PlayerCard:
    id: UUID
    public_name: str
    photo_url: str | None
    is_deleted: bool
    city_name: str
    reputation: int
    ratings: list[Rating]
    is_followed: bool


def select_other_players(viewer: User) -> Select[User]:
    """Select the active players other than `viewer` whom no block hides, with their cities."""
    return (
        select(User)
        .where(
            User.status == UserStatus.ACTIVE,
            User.id != viewer.id,
            User.id.not_in(select_hidden_user_ids(viewer.id)),
        )
        .options(joinedload(User.city))
    )


def build_player_cards(viewer: User, players: Sequence[User]) -> list[PlayerCard]:
    """Build one card per player with two queries. The caller has loaded `User.city`."""
    player_ids = [player.id for player in players]
    ratings_by_user = list_ratings_by_user(player_ids)
    followed_ids = set(
        db.session.scalars(
            select(Follow.followee_id).where(
                Follow.follower_id == viewer.id, Follow.followee_id.in_(player_ids)
            )
        )
    )
    return [
        PlayerCard(
            id=player.id,
            public_name=player.public_name,
            photo_url=player.photo_url,
            is_deleted=player.is_deleted,
            city_name=player.city.name,
            reputation=player.reputation,
            ratings=ratings_by_user[player.id],
            is_followed=player.id in followed_ids,
        )
        for player in players
    ]
