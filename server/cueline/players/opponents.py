"""The players that the app stores for opponent search while offline."""

from sqlalchemy import union

from cueline.accounts.models import User
from cueline.core.database import build_id_condition, db
from cueline.leagues import queries as league_queries
from cueline.matches.queries import list_recent_opponent_ids
from cueline.players.cards import PlayerCard, fetch_player_cards, select_other_player_ids
from cueline.players.follows import list_followee_ids
from cueline.tournaments import queries as tournament_queries

RECENT_OPPONENT_COUNT = 50
MAX_KNOWN_OPPONENT_COUNT = 500


def list_known_opponents(viewer: User) -> list[PlayerCard]:
    """Return recent opponents, latest first, then followed players and fellow entrants by name."""
    recent_ids = list_recent_opponent_ids(viewer.id, RECENT_OPPONENT_COUNT)
    index_by_recent_id = {player_id: index for index, player_id in enumerate(recent_ids)}
    is_recent = User.id.in_(recent_ids)
    entrant_ids = db.session.scalars(
        union(
            league_queries.select_fellow_entrant_ids(viewer.id),
            tournament_queries.select_fellow_entrant_ids(viewer),
        )
    ).all()
    candidate_ids = [*recent_ids, *list_followee_ids(viewer.id), *entrant_ids]
    player_ids = db.session.scalars(
        select_other_player_ids(viewer)
        .where(build_id_condition(User.id, "candidate_ids"))
        .order_by(is_recent.desc(), User.search_name, User.id)
        .limit(MAX_KNOWN_OPPONENT_COUNT),
        {"candidate_ids": candidate_ids},
    )
    sorted_ids = sorted(
        player_ids, key=lambda player_id: index_by_recent_id.get(player_id, RECENT_OPPONENT_COUNT)
    )
    return fetch_player_cards(viewer, sorted_ids)
