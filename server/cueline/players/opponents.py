"""The players that the app stores for opponent search while offline."""

from functools import cache
from typing import Any

from sqlalchemy import ARRAY, CompoundSelect, Select, Uuid, bindparam, func, select, union_all

from cueline.accounts.models import User
from cueline.core.database import build_lookup_condition, db
from cueline.leagues import queries as league_queries
from cueline.matches.queries import list_recent_opponent_ids
from cueline.players.cards import (
    VIEWER_ID,
    PlayerCard,
    build_player_card,
    select_other_player_cards,
)
from cueline.players.models import Follow
from cueline.tournaments import queries as tournament_queries

RECENT_OPPONENT_COUNT = 50
MAX_KNOWN_OPPONENT_COUNT = 500


@cache
def select_known_opponents() -> Select[Any]:
    recent_ids = bindparam("recent_ids", type_=ARRAY(Uuid))
    candidate_ids: CompoundSelect[Any] = union_all(
        select(func.unnest(recent_ids)),
        select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID),
        league_queries.select_fellow_entrant_ids(VIEWER_ID),
        tournament_queries.select_fellow_entrant_ids(VIEWER_ID),
    )
    return (
        select_other_player_cards()
        .where(build_lookup_condition(User.id, candidate_ids))
        .order_by(func.array_position(recent_ids, User.id).nulls_last(), User.search_name, User.id)
        .limit(MAX_KNOWN_OPPONENT_COUNT)
    )


def list_known_opponents(viewer: User) -> list[PlayerCard]:
    """Return recent opponents, latest first, then followed players and fellow entrants by name."""
    recent_ids = list_recent_opponent_ids(viewer.id, RECENT_OPPONENT_COUNT)
    parameters = {"viewer_id": viewer.id, "recent_ids": recent_ids}
    rows = db.session.scalars(select_known_opponents(), parameters)
    return [build_player_card(row) for row in rows]
