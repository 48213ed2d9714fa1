"""City and region rankings per game type."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, and_, bindparam, func, select
from sqlalchemy.orm import Bundle, aliased

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import City, User
from cueline.core.database import build_id_condition, db
from cueline.core.pagination import Page, PageQuery
from cueline.players.cards import VIEWER_ID, PlayerCard, fetch_player_cards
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


def build_ranked_condition(rating: type[Rating] = Rating) -> ColumnElement[bool]:
    """Match the ratings that are ranked in the bound `city_ids`."""
    return and_(
        build_id_condition(rating.active_city_id, "city_ids"),
        rating.rated_matches >= REQUIRED_MATCH_COUNT,
        rating.rated_opponent_count >= REQUIRED_OPPONENT_COUNT,
    )


def select_ranked_ratings(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Select from the ranking of the bound `city_ids` and `game_type`."""
    return select(*columns).where(
        build_ranked_condition(), Rating.game_type == bindparam("game_type")
    )


@cache
def build_ranking_query() -> PageQuery[tuple[int, UUID]]:
    """List each ranked player's position and id. Equal ratings share a position."""
    position = func.rank(type_=Integer).over(order_by=Rating.value.desc()).label("position")
    entry = select_ranked_ratings(position, Rating.user_id).subquery().c
    sort_keys = (entry.position, entry.user_id)
    statement = select(Bundle[tuple[int, UUID]]("entry", *sort_keys)).where(
        entry.user_id.not_in(select_hidden_user_ids(VIEWER_ID))
    )
    return PageQuery(statement.where, sort_keys)


def fetch_ranking(
    viewer: User, game_type: GameType, scope: RankingScope, cursor: str | None, limit: int
) -> Page[RankingEntry]:
    """Fetch a page of the ranking. A block hides a row and changes no position."""
    city_ids = list_scope_city_ids(viewer.city, scope)
    parameters = {"viewer_id": viewer.id, "city_ids": city_ids, "game_type": game_type}
    page = build_ranking_query().fetch(cursor, limit, parameters)
    cards = fetch_player_cards(viewer, [user_id for _, user_id in page.items])
    entries = [
        RankingEntry(position, card) for (position, _), card in zip(page.items, cards, strict=True)
    ]
    return Page(entries, page.next_cursor)


@cache
def select_own_positions() -> Select[GameType, int]:
    """Count the ratings above those of the bound `user_id`, which needs no sort."""
    other = aliased(Rating)
    position = select(func.count() + 1).where(
        build_ranked_condition(other),
        other.game_type == Rating.game_type,
        other.value > Rating.value,
    )
    return select(Rating.game_type, position.scalar_subquery()).where(
        Rating.user_id == bindparam("user_id"), build_ranked_condition()
    )


def get_positions(user: User, city_ids: Sequence[UUID]) -> dict[GameType, int]:
    """Return the user's position among `city_ids` for each game type in which they are ranked."""
    parameters = {"user_id": user.id, "city_ids": city_ids}
    return dict(db.session.execute(select_own_positions(), parameters).all())


def get_city_positions(user: User) -> dict[GameType, int]:
    return get_positions(user, [user.city_id])


@cache
def select_ranked_count() -> Select[*tuple[Any, ...]]:
    return select_ranked_ratings(func.count())


def get_standing(user: User, game_type: GameType, scope: RankingScope) -> RankingStanding:
    city_ids = list_scope_city_ids(user.city, scope)
    parameters = {"city_ids": city_ids, "game_type": game_type}
    region_name = user.city.region if scope is RankingScope.REGION else None
    return RankingStanding(
        area_name=region_name or user.city.name,
        ranked_player_count=db.session.execute(select_ranked_count(), parameters).scalar_one(),
        position=get_positions(user, city_ids).get(game_type),
        rating=next(rating for rating in list_ratings(user.id) if rating.game_type is game_type),
    )
