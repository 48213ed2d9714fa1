"""Player search by name or city, and by similar rating."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Select, and_, case, func, or_, select

from cueline.accounts.cities import select_region_city_ids
from cueline.accounts.models import City, User
from cueline.core.database import db
from cueline.core.pagination import Page, fetch_page
from cueline.core.text import build_name_key, normalize_search_text
from cueline.players.cards import PlayerCard, build_player_cards, select_other_players
from cueline.players.follows import select_followee_ids
from cueline.ratings.models import Rating
from cueline.ratings.service import get_rating_values
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType

SIMILAR_RATING_RANGE = 100
SUGGESTION_COUNT = 8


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
    statement = select_other_players(viewer)
    if search_text:
        statement = statement.where(build_query_condition(search_text))
    elif not criteria.followed_only:
        statement = statement.where(User.city_id == viewer.city_id)
    if criteria.followed_only:
        statement = statement.where(User.id.in_(select_followee_ids(viewer.id)))
    if (game_type := criteria.similar_rating_in) is not None:
        statement = join_rating(statement, game_type).where(
            build_rating_distance(viewer, game_type) <= SIMILAR_RATING_RANGE
        )
    is_word_start = or_(
        User.search_name.startswith(search_text, autoescape=True),
        User.search_name.contains(f" {search_text}", autoescape=True),
    )
    sort_keys = (
        case((is_word_start, 0), else_=1),
        case((User.city_id == viewer.city_id, 0), else_=1),
        User.search_name,
        User.id,
    )
    page = fetch_page(statement, sort_keys, cursor, limit)
    return Page(build_player_cards(viewer, page.items), page.next_cursor)


def build_query_condition(search_text: str) -> ColumnElement[bool]:
    """Match names that contain every word of `search_text`, and cities that start with it."""
    is_name_match = and_(
        *(User.search_name.contains(word, autoescape=True) for word in search_text.split())
    )
    city_key = build_name_key(search_text)
    if not city_key:
        return is_name_match
    # With literal ids instead of a subquery, PostgreSQL combines the name and city indexes.
    city_ids = db.session.scalars(select(City.id).where(City.name_key.startswith(city_key))).all()
    return or_(is_name_match, User.city_id.in_(city_ids)) if city_ids else is_name_match


def list_suggested_opponents(viewer: User, game_type: GameType) -> Sequence[PlayerCard]:
    """Return the closest ratings nearby: the city before its region, players of the game first."""
    statement = (
        join_rating(select_other_players(viewer), game_type)
        .where(User.city_id.in_(select_region_city_ids(viewer.city)))
        .order_by(
            User.city_id != viewer.city_id,
            func.coalesce(Rating.rated_matches, 0) == 0,
            build_rating_distance(viewer, game_type),
            User.id,
        )
        .limit(SUGGESTION_COUNT)
    )
    return build_player_cards(viewer, db.session.scalars(statement).all())


def join_rating(statement: Select[User], game_type: GameType) -> Select[User]:
    return statement.outerjoin(
        Rating, and_(Rating.user_id == User.id, Rating.game_type == game_type)
    )


def build_rating_distance(viewer: User, game_type: GameType) -> ColumnElement[int]:
    """Return the absolute difference between the viewer's rating and the joined `Rating`."""
    viewer_rating = get_rating_values([viewer.id], game_type)[viewer.id]
    return func.abs(func.coalesce(Rating.value, INITIAL_RATING) - viewer_rating)
