"""City and region rankings per game type."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Subquery,
    and_,
    any_,
    bindparam,
    case,
    func,
    select,
)
from sqlalchemy.orm import Bundle

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import City, User, UserStatus
from cueline.core.database import build_id_condition, db
from cueline.core.pagination import Page, fetch_page
from cueline.players.cards import PlayerCard, fetch_player_cards
from cueline.ratings.models import Rating
from cueline.ratings.service import CurrentRating, list_ratings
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
    rating: CurrentRating
    required_match_count: int = REQUIRED_MATCH_COUNT
    required_opponent_count: int = REQUIRED_OPPONENT_COUNT


def list_scope_city_ids(city: City, scope: RankingScope) -> Sequence[UUID]:
    if scope is RankingScope.CITY:
        return [city.id]
    return db.session.scalars(select_region_city_ids(city)).all()


def build_ranked_condition() -> ColumnElement[bool]:
    """Match the ratings that are ranked in the bound `city_ids`."""
    user_ids = select(User.id).where(
        build_id_condition(User.city_id, "city_ids"), User.status == UserStatus.ACTIVE
    )
    return and_(
        # An array takes one pass over the index, at half the cost of a join.
        Rating.user_id == any_(func.array(user_ids.scalar_subquery())),
        Rating.rated_matches >= REQUIRED_MATCH_COUNT,
        Rating.rated_opponent_count >= REQUIRED_OPPONENT_COUNT,
    )


@cache
def select_positions(game_type: GameType) -> Subquery:
    """Select each ranked player's position. Equal ratings share a position."""
    position = func.rank(type_=Integer).over(order_by=Rating.value.desc())
    return (
        select(Rating.user_id, position.label("position"))
        .where(build_ranked_condition(), Rating.game_type == game_type)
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
    return RankingStanding(
        area_name=region_name or user.city.name,
        ranked_player_count=ranked_player_count,
        position=position,
        rating=next(rating for rating in list_ratings(user.id) if rating.game_type is game_type),
    )


@cache
def select_own_positions() -> Select[GameType, int]:
    """Count the ratings above the user's, which spares sorting the city in every game type."""
    own_value = case(
        *(
            (Rating.game_type == game_type, bindparam(game_type.value, type_=Integer))
            for game_type in GameType
        )
    )
    return (
        select(Rating.game_type, func.count().filter(Rating.value > own_value) + 1)
        .where(build_ranked_condition(), Rating.value >= own_value)
        .group_by(Rating.game_type)
        .having(func.bool_or(Rating.user_id == bindparam("user_id")))
    )


def get_city_positions(user: User) -> dict[GameType, int]:
    """Return the user's position in their city for each game type in which they are ranked."""
    own_values = {rating.game_type.value: rating.value for rating in list_ratings(user.id)}
    parameters = {"city_ids": [user.city_id], "user_id": user.id, **own_values}
    return dict(db.session.execute(select_own_positions(), parameters).all())
