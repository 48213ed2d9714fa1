"""City and region rankings per game type."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from uuid import UUID

from sqlalchemy import Integer, Select, Subquery, bindparam, func, select, true
from sqlalchemy.orm import Bundle

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import City, User, UserStatus
from cueline.core.database import db
from cueline.core.pagination import Page, fetch_page
from cueline.players.cards import PlayerCard, fetch_player_cards, select_player_ratings
from cueline.ratings.models import Rating
from cueline.ratings.service import build_initial_rating
from cueline.rules.game_types import GameType

REQUIRED_MATCH_COUNT = 5
REQUIRED_OPPONENT_COUNT = 3


class RankingScope(StrEnum):
    CITY = "city"
    REGION = "region"


@dataclass(frozen=True)
class RankingEntry:
    position: int
    player: PlayerCard


@dataclass(frozen=True)
class RankingStanding:
    """One player's position in a ranking, or their progress towards being listed."""

    area_name: str
    ranked_player_count: int
    position: int | None
    rating: Rating
    required_match_count: int = REQUIRED_MATCH_COUNT
    required_opponent_count: int = REQUIRED_OPPONENT_COUNT


def list_scope_city_ids(city: City, scope: RankingScope) -> Sequence[UUID]:
    if scope is RankingScope.CITY:
        return [city.id]
    return db.session.scalars(select_region_city_ids(city)).all()


@cache
def select_positions(*game_types: GameType) -> Subquery:
    """Select each ranked player's position per game type in the bound `city_ids`.

    Equal ratings share a position.
    """
    rating = select_player_ratings(
        game_types,
        Rating.rated_matches >= REQUIRED_MATCH_COUNT,
        Rating.rated_opponent_count >= REQUIRED_OPPONENT_COUNT,
    )
    position = func.rank(type_=Integer).over(
        partition_by=rating.c.game_type, order_by=rating.c.value.desc()
    )
    return (
        select(User.id.label("user_id"), rating.c.game_type, position.label("position"))
        .join_from(User, rating, true())
        .where(User.city_id.in_(bindparam("city_ids")), User.status == UserStatus.ACTIVE)
        .subquery()
    )


def fetch_ranking(
    viewer: User, game_type: GameType, scope: RankingScope, cursor: str | None, limit: int
) -> Page[RankingEntry]:
    """Fetch a page of the ranking. A block hides a row and changes no position."""
    positions = select_positions(game_type)
    statement = select(Bundle[tuple[int, UUID]]("entry", positions.c.position, positions.c.user_id))
    page = fetch_page(
        statement.where(positions.c.user_id.not_in(select_hidden_user_ids(viewer.id))),
        (positions.c.position, positions.c.user_id),
        cursor,
        limit,
        parameters={"city_ids": list_scope_city_ids(viewer.city, scope)},
    )
    cards = fetch_player_cards(viewer, [user_id for _, user_id in page.items])
    entries = [
        RankingEntry(position, card) for (position, _), card in zip(page.items, cards, strict=True)
    ]
    return Page(entries, page.next_cursor)


def get_standing(user: User, game_type: GameType, scope: RankingScope) -> RankingStanding:
    positions = select_positions(game_type)
    own_position = func.min(positions.c.position).filter(positions.c.user_id == user.id)
    ranked_player_count, position = db.session.execute(
        select(func.count(), own_position), {"city_ids": list_scope_city_ids(user.city, scope)}
    ).one()
    region_name = user.city.region if scope is RankingScope.REGION else None
    rating = db.session.get(Rating, (user.id, game_type))
    return RankingStanding(
        area_name=region_name or user.city.name,
        ranked_player_count=ranked_player_count,
        position=position,
        rating=rating or build_initial_rating(user.id, game_type),
    )


@cache
def select_own_positions() -> Select[GameType, int]:
    position = select_positions(*GameType).c
    return select(position.game_type, position.position).where(
        position.user_id == bindparam("user_id")
    )


def get_city_positions(user: User) -> dict[GameType, int]:
    """Return the user's position in their city for each game type in which they are ranked."""
    parameters = {"city_ids": [user.city_id], "user_id": user.id}
    return dict(db.session.execute(select_own_positions(), parameters).all())
