"""Player search by name or city, and by similar rating."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, case, func, or_, select, true

from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import City, User
from cueline.core.database import db
from cueline.core.pagination import Page, fetch_page
from cueline.core.text import build_name_key, normalize_search_text
from cueline.players.cards import (
    PlayerCard,
    fetch_player_cards,
    select_other_player_ids,
    select_player_rating,
)
from cueline.players.follows import list_followee_ids
from cueline.ratings.service import get_rating_values
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType

SIMILAR_RATING_RANGE = 100
SUGGESTION_COUNT = 8
TRIGRAM_LENGTH = 3


@dataclass(frozen=True)
class SearchCriteria:
    query: str
    similar_rating_in: GameType | None
    followed_only: bool


def search_players(
    viewer: User, criteria: SearchCriteria, cursor: str | None, limit: int
) -> Page[PlayerCard]:
    """Find the players who meet `criteria`.

    Names with a word that starts with the query come first, and the viewer's city before others.
    """
    search_text = normalize_search_text(criteria.query)
    statement = select_other_player_ids(viewer)
    if search_text:
        statement = statement.where(build_query_condition(search_text))
    elif not criteria.followed_only:
        statement = statement.where(User.city_id == viewer.city_id)
    if criteria.followed_only:
        statement = statement.where(User.id.in_(list_followee_ids(viewer.id)))
    if (game_type := criteria.similar_rating_in) is not None:
        rating = select_player_rating(game_type)
        distance = build_rating_distance(viewer, game_type, rating.c.value)
        statement = statement.outerjoin(rating, true()).where(distance <= SIMILAR_RATING_RANGE)
    sort_keys = (
        case((build_word_start_condition(search_text), 0), else_=1),
        case((User.city_id == viewer.city_id, 0), else_=1),
        # The name is already normalized, and a byte comparison is several times faster.
        User.search_name.collate("C"),
        User.id,
    )
    page = fetch_page(statement, sort_keys, cursor, limit)
    return Page(fetch_player_cards(viewer, page.items), page.next_cursor)


def build_word_start_condition(text: str) -> ColumnElement[bool]:
    return or_(
        User.search_name.startswith(text, autoescape=True),
        User.search_name.contains(f" {text}", autoescape=True),
    )


def build_query_condition(search_text: str) -> ColumnElement[bool]:
    """Match names that contain every word of `search_text`, and cities that start with it.

    A word shorter than a trigram matches only the start of a word, and only a whole city name.
    """
    is_name_match = and_(
        *(
            User.search_name.contains(word, autoescape=True)
            if len(word) >= TRIGRAM_LENGTH
            else build_word_start_condition(word)
            for word in search_text.split()
        )
    )
    city_key = build_name_key(search_text)
    is_city_match = (
        City.name_key.startswith(city_key)
        if len(city_key) >= TRIGRAM_LENGTH
        else City.name_key == city_key
    )
    # With literal ids instead of a subquery, PostgreSQL combines the name and city indexes.
    city_ids = db.session.scalars(select(City.id).where(is_city_match)).all()
    return or_(is_name_match, User.city_id.in_(city_ids)) if city_ids else is_name_match


def list_suggested_opponents(viewer: User, game_type: GameType) -> Sequence[PlayerCard]:
    """Return the closest ratings nearby: the city before its region, players of the game first."""
    rating = select_player_rating(game_type)
    statement = (
        select_other_player_ids(viewer)
        .outerjoin(rating, true())
        .order_by(
            func.coalesce(rating.c.rated_matches, 0) == 0,
            build_rating_distance(viewer, game_type, rating.c.value),
            User.id,
        )
        .limit(SUGGESTION_COUNT)
    )
    player_ids = list(db.session.scalars(statement.where(User.city_id == viewer.city_id)))
    if len(player_ids) < SUGGESTION_COUNT:
        player_ids += db.session.scalars(
            statement.where(
                User.city_id.in_(select_region_city_ids(viewer.city)),
                User.city_id != viewer.city_id,
            )
        )
    return fetch_player_cards(viewer, player_ids[:SUGGESTION_COUNT])


def build_rating_distance(
    viewer: User, game_type: GameType, rating_value: ColumnElement[int]
) -> ColumnElement[int]:
    """Return the distance to the viewer's rating. A null `rating_value` is the initial rating."""
    viewer_rating = get_rating_values([viewer.id], game_type)[viewer.id]
    return func.abs(func.coalesce(rating_value, INITIAL_RATING) - viewer_rating)
