"""Storage of the per-match rating values that a replay reads and corrects."""

from collections.abc import Collection, Iterable, Iterator, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.sql.compiler import SQLCompiler

from cueline.core.database import db, get_driver_connection
from cueline.matches.models import Match
from cueline.matches.queries import build_player_condition
from cueline.rules.elo import INITIAL_STATE, RatingState
from cueline.rules.game_types import GameType
from cueline.rules.replay import RatedMatch

# Most followed players are dropped within a few dozen matches, so larger batches go unread.
PLAYER_BATCH_SIZE = 40
STREAM_BATCH_SIZE = 10_000

columns = Match.__table__.c


def select_rated_matches(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return select(
        columns.confirmation_sequence,
        columns.player_a_id,
        columns.player_b_id,
        columns.frames_a > columns.frames_b,
        columns.rating_before_a,
        columns.rated_count_before_a,
        columns.rating_before_b,
        columns.rated_count_before_b,
        columns.rating_delta_a,
        columns.rating_delta_b,
    ).where(columns.rated, *conditions)


def parse_rated_match(row: Sequence[Any]) -> RatedMatch:
    """Convert a row of `select_rated_matches`."""
    sequence, id_a, id_b, is_won_by_a, rating_a, count_a, rating_b, count_b, delta_a, delta_b = row
    state_a, state_b = RatingState(rating_a, count_a), RatingState(rating_b, count_b)
    return RatedMatch(sequence, id_a, id_b, is_won_by_a, state_a, state_b, delta_a, delta_b)


def build_rating_values(match: RatedMatch) -> dict[str, int]:
    """Map the rating columns of `Match` to their values in `match`."""
    return {
        "rating_before_a": match.state_a.rating,
        "rating_before_b": match.state_b.rating,
        "rated_count_before_a": match.state_a.rated_count,
        "rated_count_before_b": match.state_b.rated_count,
        "rating_delta_a": match.delta_a,
        "rating_delta_b": match.delta_b,
    }


@cache
def compile_batch_query() -> SQLCompiler:
    """A replay runs this hundreds of times, directly in psycopg, which halves the cost of each."""
    statements = [
        select_rated_matches(
            player_column == bindparam("player_id"),
            columns.game_type == bindparam("game_type"),
            columns.confirmation_sequence > bindparam("after_sequence"),
        )
        .order_by(columns.confirmation_sequence)
        .limit(PLAYER_BATCH_SIZE)
        for player_column in (columns.player_a_id, columns.player_b_id)
    ]
    statement = union_all(*statements).order_by("confirmation_sequence").limit(PLAYER_BATCH_SIZE)
    return statement.compile(db.engine)


def iterate_player_matches(
    game_type: GameType, player_id: UUID, after_sequence: int
) -> Iterator[RatedMatch]:
    """Yield the player's rated matches after `after_sequence`, loading them only as needed."""
    db.session.flush()
    connection, query = get_driver_connection(), compile_batch_query()
    values = query.construct_params(
        {"game_type": game_type.value, "player_id": player_id, "after_sequence": after_sequence}
    )
    while True:
        rows = connection.execute(query.string, values, binary=True).fetchall()
        yield from map(parse_rated_match, rows)
        if len(rows) < PLAYER_BATCH_SIZE:
            return
        values["after_sequence"] = rows[-1][0]


def iterate_all_matches(game_type: GameType) -> Iterator[RatedMatch]:
    statement = select_rated_matches(columns.game_type == game_type)
    statement = statement.order_by(columns.confirmation_sequence)
    rows = db.session.execute(statement.execution_options(yield_per=STREAM_BATCH_SIZE))
    return map(parse_rated_match, rows)


def list_rated_matches(game_type: GameType, match_ids: Collection[UUID]) -> list[RatedMatch]:
    statement = select_rated_matches(columns.game_type == game_type, columns.id.in_(match_ids))
    return [parse_rated_match(row) for row in db.session.execute(statement)]


def find_historic_state(
    game_type: GameType, player_id: UUID, before_sequence: int | None = None
) -> RatingState:
    """Return the player's state after their last rated match that precedes `before_sequence`."""
    statement = select_rated_matches(
        build_player_condition(player_id), columns.game_type == game_type
    )
    if before_sequence is not None:
        statement = statement.where(columns.confirmation_sequence < before_sequence)
    # `+ 0` keeps the planner off the table-wide sequence index, which may be scanned to its end.
    newest_first = (columns.confirmation_sequence + 0).desc()
    row = db.session.execute(statement.order_by(newest_first).limit(1)).first()
    return INITIAL_STATE if row is None else parse_rated_match(row).get_states_after()[player_id]


def store_corrected_matches(matches: Sequence[RatedMatch]) -> None:
    """Overwrite the rating columns of `matches` in one statement."""
    if not matches:
        return
    row_by_sequence = {match.sequence: build_rating_values(match) for match in matches}
    names = list(build_rating_values(matches[0]))
    arrays = [build_array(row[name] for row in row_by_sequence.values()) for name in names]
    corrections = (
        func.unnest(build_array(row_by_sequence), *arrays)
        .table_valued("sequence", *names)
        .render_derived("corrections")
    )
    db.session.execute(
        update(Match)
        .where(Match.confirmation_sequence == corrections.c.sequence)
        .values({name: corrections.c[name] for name in names})
        .execution_options(synchronize_session=False)
    )
    for instance in list(db.session.identity_map.values()):
        if isinstance(instance, Match) and instance.confirmation_sequence in row_by_sequence:
            db.session.expire(instance, names)


def build_array(values: Iterable[int]) -> ColumnElement[Sequence[int]]:
    """Bind `values` as array text, because psycopg converts a list element by element in Python."""
    return cast(literal("{" + ",".join(map(str, values)) + "}"), ARRAY(BigInteger))
