"""Queries on one player's or one pair's matches, each served by an index on the player columns."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    Uuid,
    and_,
    bindparam,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import User, UserStatus
from cueline.core.database import IdOrParameter, db
from cueline.core.pagination import ROW_LIMIT, Page, PageQuery
from cueline.matches.models import Match, MatchStatus
from cueline.matches.records import MatchRecord, select_match_records
from cueline.rules.game_types import GameType

HISTORY_SORT_KEYS = (Match.played_at, Match.id)
NEWEST_FIRST = [key.desc() for key in HISTORY_SORT_KEYS]
RECENT_MATCH_COUNT = 200

# Everything that `MatchSchema` reads.
MATCH_LOAD_OPTIONS = (
    joinedload(Match.player_a, innerjoin=True),
    joinedload(Match.player_b, innerjoin=True),
    joinedload(Match.club),
)


@dataclass(frozen=True)
class HeadToHead:
    wins: int
    losses: int


def build_player_condition(player_id: IdOrParameter) -> ColumnElement[bool]:
    return or_(Match.player_a_id == player_id, Match.player_b_id == player_id)


def build_pair_condition(
    player_id: IdOrParameter, opponent_id: IdOrParameter
) -> ColumnElement[bool]:
    return or_(
        and_(Match.player_a_id == player_id, Match.player_b_id == opponent_id),
        and_(Match.player_a_id == opponent_id, Match.player_b_id == player_id),
    )


def select_player_matches(
    player_id: IdOrParameter,
    *conditions: ColumnElement[bool],
    newest_count: int | None = None,
    sort_keys: Sequence[InstrumentedAttribute[Any]] = HISTORY_SORT_KEYS,
) -> Subquery:
    """Select the matches that meet `conditions`, with columns named from the player's side.

    With `newest_count`, the rows include at least that many newest matches by `sort_keys` and at
    most twice as many, and their cost is independent of the length of the history.
    """
    columns = Match.__table__.c
    statements = []
    for own_side, other_side in ("ab", "ba"):
        statement = select(
            Match.id,
            Match.game_type,
            Match.status,
            Match.played_at,
            Match.confirmation_sequence,
            Match.rated,
            columns[f"player_{other_side}_id"].label("opponent_id"),
            columns[f"frames_{own_side}"].label("frames_won"),
            columns[f"frames_{other_side}"].label("frames_lost"),
            columns[f"rating_before_{own_side}"].label("rating_before"),
            columns[f"rating_delta_{own_side}"].label("rating_delta"),
            columns[f"rating_before_{other_side}"].label("opponent_rating_before"),
        ).where(columns[f"player_{own_side}_id"] == player_id, *conditions)
        if newest_count is not None:
            statement = statement.order_by(*(key.desc() for key in sort_keys))
            statement = statement.limit(newest_count)
        statements.append(statement)
    return union_all(*statements).subquery()


def select_match_records_by_id(*id_statements: Select[UUID]) -> Select[MatchRecord]:
    """Select the matches of all `id_statements`."""
    match_ids = union_all(*(statement.correlate(None) for statement in id_statements))
    return select_match_records().where(Match.id.in_(match_ids))


def build_history_query(*conditions: ColumnElement[bool]) -> PageQuery[MatchRecord]:
    """List the matches of the bound `player_id` that meet `conditions`, newest first."""

    def select_matches(*cursor_conditions: ColumnElement[bool]) -> Select[MatchRecord]:
        return select_match_records_by_id(
            *(
                select(Match.id)
                .where(column == bindparam("player_id"), *conditions, *cursor_conditions)
                .order_by(*NEWEST_FIRST)
                .limit(ROW_LIMIT)
                for column in (Match.player_a_id, Match.player_b_id)
            )
        )

    return PageQuery(select_matches, HISTORY_SORT_KEYS, descending=True)


def fetch_player_matches(
    player_id: UUID, *conditions: ColumnElement[bool], cursor: str | None, limit: int
) -> Page[MatchRecord]:
    """Fetch a page of the player's matches that meet `conditions`, newest first."""
    return build_history_query(*conditions).fetch(cursor, limit, {"player_id": player_id})


@cache
def select_head_to_head() -> Select[int, int]:
    player_id = bindparam("player_id", type_=Uuid)
    is_win = (Match.player_a_id == player_id) == (Match.frames_a > Match.frames_b)
    return select(func.count().filter(is_win), func.count().filter(~is_win)).where(
        build_pair_condition(player_id, bindparam("opponent_id")),
        Match.status == MatchStatus.CONFIRMED,
    )


def get_head_to_head(
    player_id: UUID, opponent_id: UUID, *conditions: ColumnElement[bool]
) -> HeadToHead:
    """Count the player's wins and losses in the pair's confirmed matches that meet `conditions`."""
    parameters = {"player_id": player_id, "opponent_id": opponent_id}
    return HeadToHead(
        *db.session.execute(select_head_to_head().where(*conditions), parameters).one()
    )


@cache
def select_head_to_head_by_game_type() -> Select[*tuple[Any, ...]]:
    return select_head_to_head().add_columns(Match.game_type).group_by(Match.game_type)


def get_head_to_head_by_game_type(player_id: UUID, opponent_id: UUID) -> dict[GameType, HeadToHead]:
    parameters = {"player_id": player_id, "opponent_id": opponent_id}
    rows = db.session.execute(select_head_to_head_by_game_type(), parameters)
    return dict.fromkeys(GameType, HeadToHead(0, 0)) | {
        game_type: HeadToHead(wins, losses) for wins, losses, game_type in rows
    }


@cache
def select_recent_opponent_ids() -> Select[UUID]:
    player_id = bindparam("player_id", type_=Uuid)
    played_statuses = [MatchStatus.CONFIRMED, MatchStatus.PENDING_CONFIRMATION]
    matches = select_player_matches(
        player_id, Match.status.in_(played_statuses), newest_count=RECENT_MATCH_COUNT
    )
    opponent_id = matches.c.opponent_id
    # A join could scan all users.
    status = select(User.status).where(User.id == opponent_id).scalar_subquery()
    return (
        select(opponent_id)
        .where(status == UserStatus.ACTIVE, opponent_id.not_in(select_hidden_user_ids(player_id)))
        .group_by(opponent_id)
        .order_by(func.max(matches.c.played_at).desc(), opponent_id)
        .limit(bindparam("limit"))
    )


def list_recent_opponent_ids(player_id: UUID, limit: int) -> Sequence[UUID]:
    """Return the opponents against whom a friendly can be reported, most recent first."""
    parameters = {"player_id": player_id, "limit": limit}
    return db.session.scalars(select_recent_opponent_ids(), parameters).all()
