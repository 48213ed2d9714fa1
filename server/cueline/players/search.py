"""Player search by name or city, and by similar rating."""

import re
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, case, or_, select

from cueline.accounts.models import City, User
from cueline.core.database import build_id_condition, db
from cueline.core.pagination import Page, PageQuery
from cueline.core.text import build_name_key, normalize_search_text
from cueline.players.cards import PlayerCard, build_player_card, select_other_player_cards
from cueline.players.follows import list_followee_ids
from cueline.players.rating_distance import build_rating_distance, join_ratings
from cueline.rules.game_types import GameType

SIMILAR_RATING_RANGE = 100
TRIGRAM_LENGTH = 3


@dataclass(frozen=True)
class SearchCriteria:
    query: str
    similar_rating_in: GameType | None
    followed_only: bool


class SearchOptions(NamedTuple):
    """Everything that changes the SQL of a search. The other inputs are bind parameters."""

    is_short_by_word_index: tuple[bool, ...]
    has_matching_cities: bool
    has_rating_filter: bool
    followed_only: bool


def search_players(
    viewer: User, criteria: SearchCriteria, cursor: str | None, limit: int
) -> Page[PlayerCard]:
    """Find the players who meet `criteria`.

    Names with a word that starts with the query come first, and the viewer's city before others.
    """
    search_text = normalize_search_text(criteria.query)
    words = search_text.split()
    city_ids = list_matching_city_ids(search_text) if search_text else []
    options = SearchOptions(
        is_short_by_word_index=tuple(len(word) < TRIGRAM_LENGTH for word in words),
        has_matching_cities=bool(city_ids),
        has_rating_filter=criteria.similar_rating_in is not None,
        followed_only=criteria.followed_only,
    )
    parameters = {
        "viewer_id": viewer.id,
        "viewer_city_id": viewer.city_id,
        "city_ids": city_ids,
        "followee_ids": list_followee_ids(viewer.id) if criteria.followed_only else [],
        "game_type": criteria.similar_rating_in,
        **build_patterns("query", search_text),
    }
    for index, word in enumerate(words):
        parameters |= build_patterns(f"word_{index}", word)
    page = build_search_query(options).fetch(cursor, limit, parameters)
    return Page([build_player_card(row) for row in page.items], page.next_cursor)


@lru_cache
def build_search_query(options: SearchOptions) -> PageQuery[Any]:
    statement = select_other_player_cards()
    is_in_viewer_city = User.city_id == bindparam("viewer_city_id")
    if options.is_short_by_word_index:
        statement = statement.where(build_query_condition(options))
    elif not options.followed_only:
        statement = statement.where(is_in_viewer_city)
    if options.followed_only:
        statement = statement.where(build_id_condition(User.id, "followee_ids"))
    if options.has_rating_filter:
        statement = join_ratings(statement).where(build_rating_distance() <= SIMILAR_RATING_RANGE)
    sort_keys = (
        case((build_word_start_condition("query"), 0), else_=1),
        case((is_in_viewer_city, 0), else_=1),
        # The name is already normalized, and a byte comparison is several times faster.
        User.search_name.collate("C"),
        User.id,
    )
    return PageQuery(statement.where, sort_keys)


def build_query_condition(options: SearchOptions) -> ColumnElement[bool]:
    """Match names that contain every word of the query, and the bound `city_ids`.

    A word shorter than a trigram matches only the start of a word.
    """
    is_name_match = and_(
        *(
            build_word_start_condition(f"word_{index}")
            if is_short
            else User.search_name.like(bindparam(f"word_{index}_anywhere"))
            for index, is_short in enumerate(options.is_short_by_word_index)
        )
    )
    if not options.has_matching_cities:
        return is_name_match
    # With bound ids instead of a subquery, PostgreSQL combines the name and city indexes.
    return or_(is_name_match, build_id_condition(User.city_id, "city_ids"))


def build_word_start_condition(parameter_prefix: str) -> ColumnElement[bool]:
    return or_(
        User.search_name.like(bindparam(f"{parameter_prefix}_at_start")),
        User.search_name.like(bindparam(f"{parameter_prefix}_after_space")),
    )


def build_patterns(parameter_prefix: str, text: str) -> dict[str, str]:
    """Return the LIKE patterns that find the literal `text`, by parameter name."""
    escaped_text = re.sub(r"[\\%_]", r"\\\g<0>", text)
    return {
        f"{parameter_prefix}_anywhere": f"%{escaped_text}%",
        f"{parameter_prefix}_at_start": f"{escaped_text}%",
        f"{parameter_prefix}_after_space": f"% {escaped_text}%",
    }


@cache
def select_matching_city_ids() -> Select[UUID]:
    return select(City.id).where(City.name_key.like(bindparam("pattern")))


def list_matching_city_ids(search_text: str) -> list[UUID]:
    """Return the cities that start with `search_text`. Below a trigram, only a whole name does."""
    key = build_name_key(search_text)
    pattern = f"{key}%" if len(key) >= TRIGRAM_LENGTH else key
    return list(db.session.scalars(select_matching_city_ids(), {"pattern": pattern}))
