"""City and region rankings per game type."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, and_, bindparam, func, select, true
from sqlalchemy.orm import Bundle, aliased

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import City, User
from cueline.core.database import build_id_condition, build_lookup_condition, db
from cueline.core.pagination import ROW_LIMIT, Page, PageQuery
from cueline.players.cards import VIEWER_ID, PlayerCard, fetch_player_cards
from cueline.ratings.models import Rating
from cueline.ratings.service import CurrentRating, list_ratings
from cueline.rules.game_types import GameType

REQUIRED_MATCH_COUNT = 5
REQUIRED_OPPONENT_COUNT = 3
SORT_KEYS = (Rating.value, Rating.user_id)
IS_GAME_TYPE = Rating.game_type == bindparam("game_type")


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


def build_eligible_condition(rating: type[Rating] = Rating) -> ColumnElement[bool]:
    return and_(
        rating.rated_matches >= REQUIRED_MATCH_COUNT,
        rating.rated_opponent_count >= REQUIRED_OPPONENT_COUNT,
    )


def build_ranked_condition(rating: type[Rating] = Rating) -> ColumnElement[bool]:
    """Match the ratings that are ranked in the bound `city_ids`."""
    is_in_scope = build_id_condition(rating.active_city_id, "city_ids")
    return and_(is_in_scope, build_eligible_condition(rating))


def select_ranked_ratings(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Select from the ranking of the bound `city_ids` and `game_type`."""
    return select(*columns).where(build_ranked_condition(), IS_GAME_TYPE)


def select_page_ratings(*conditions: ColumnElement[bool]) -> Select[tuple[int, UUID]]:
    """Select one page from each city, which its index yields without reading the other ratings."""
    city_ids = func.unnest(bindparam("city_ids", type_=ARRAY(Uuid)))
    city = city_ids.table_valued("id").render_derived("city")
    is_visible = Rating.user_id.not_in(select_hidden_user_ids(VIEWER_ID))
    city_page = (
        select(Rating.user_id)
        .where(Rating.active_city_id == city.c.id, IS_GAME_TYPE, build_eligible_condition())
        .where(is_visible, *conditions)
        .order_by(*(key.desc() for key in SORT_KEYS))
        .limit(ROW_LIMIT)
        .correlate(city)
        .lateral()
    )
    user_ids = select(city_page).join_from(city, city_page, true())
    entry = Bundle[tuple[int, UUID]]("entry", *SORT_KEYS)
    return select(entry).where(IS_GAME_TYPE, build_lookup_condition(Rating.user_id, user_ids))


@cache
def build_ranking_query() -> PageQuery[tuple[int, UUID]]:
    return PageQuery(select_page_ratings, SORT_KEYS, descending=True)


@cache
def select_higher_values() -> Select[*tuple[Any, ...]]:
    """Select one array, or null, of the ranked ratings above the bound `value`."""
    return select_ranked_ratings(func.array_agg(Rating.value)).where(
        Rating.value > bindparam("value")
    )


def fetch_ranking(
    viewer: User, game_type: GameType, scope: RankingScope, cursor: str | None, limit: int
) -> Page[RankingEntry]:
    """Fetch a page. Equal ratings share a position; a block hides a row and changes no position."""
    city_ids = list_scope_city_ids(viewer.city, scope)
    parameters = {"viewer_id": viewer.id, "city_ids": city_ids, "game_type": game_type}
    page = build_ranking_query().fetch(cursor, limit, parameters)
    if not page.items:
        return Page([])
    values, user_ids = zip(*page.items, strict=True)
    higher_values = sorted(
        db.session.scalar(select_higher_values(), parameters | {"value": values[-1]}) or []
    )
    entries = [
        RankingEntry(len(higher_values) - bisect_right(higher_values, value) + 1, card)
        for value, card in zip(values, fetch_player_cards(viewer, user_ids), strict=True)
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
